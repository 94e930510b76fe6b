import type { entries as english } from '../en/entries';

export const entries: typeof english = {};
