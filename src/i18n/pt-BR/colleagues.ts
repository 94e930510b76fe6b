import type { colleagues as english } from '../en/colleagues';

export const colleagues: typeof english = {};
