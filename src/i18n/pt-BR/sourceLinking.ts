import type { sourceLinking as english } from '../en/sourceLinking';

export const sourceLinking: typeof english = {};
