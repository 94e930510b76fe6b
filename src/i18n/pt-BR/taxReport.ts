import type { taxReport as english } from '../en/taxReport';

export const taxReport: typeof english = {};
