/** Input limits. The server enforces the same values. */

export const MAX_GROSS_CENTS = 1_000_000_000;
export const MIN_DATE = '2000-01-01';
export const MAX_DATE = '2099-12-31';
export const MAX_INSTALLMENT_COUNT = 24;
export const MAX_SHIFT_MINUTES = 36 * 60;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_NAME_LENGTH = 80;
export const MAX_PAYOUT_COUNT = 20;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
export const MAX_RECORDS_PER_REQUEST = 500;
export const MAX_SERIES_MONTHS = 12;
