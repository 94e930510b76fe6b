import type { scans as english } from '../en/scans';

export const scans: typeof english = {};
