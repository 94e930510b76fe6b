import { isValidDate } from './dates';
import { type EntryDraft, resolvePayouts } from './entryDraft';
import { planInstallments } from './installments';
import {
  MAX_GROSS_CENTS,
  MAX_INSTALLMENT_COUNT,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PAYOUT_COUNT,
  MAX_SHIFT_MINUTES,
} from './limits';
import { getPayoutTotalCents } from './payouts';
import { getSettledCents } from './receipts';
import { getShiftMinutes } from './shifts';
import type { Entry } from './types';

/** The draft field at fault for each error. */
export const DRAFT_ERROR_FIELDS = {
  serviceDateOutOfRange: 'serviceDate',
  shiftNotPositive: 'times',
  shiftTooLong: 'times',
  grossRequired: 'grossCents',
  grossTooLarge: 'grossCents',
  grossBelowInstallments: 'grossCents',
  grossBelowReceipts: 'grossCents',
  installmentCountOutOfRange: 'installmentCount',
  installmentHasReceipts: 'installmentCount',
  dueDateOutOfRange: 'firstDueDate',
  tooManyPayouts: 'payouts',
  payoutNameInvalid: 'payouts',
  payoutNotPositive: 'payouts',
  payoutsExceedGross: 'payouts',
  noteTooLong: 'note',
} as const satisfies Record<string, keyof EntryDraft>;

export type DraftError = keyof typeof DRAFT_ERROR_FIELDS;

function validateTimes({ type, times }: EntryDraft): DraftError | null {
  if (type !== 'shift' || times === null) {
    return null;
  }
  const minutes = getShiftMinutes(times);
  if (minutes <= 0) {
    return 'shiftNotPositive';
  }
  return minutes > MAX_SHIFT_MINUTES ? 'shiftTooLong' : null;
}

function validateGross({ grossCents }: EntryDraft): DraftError | null {
  if (grossCents <= 0) {
    return 'grossRequired';
  }
  return grossCents > MAX_GROSS_CENTS ? 'grossTooLarge' : null;
}

function validateInstallments(draft: EntryDraft, entry?: Entry): DraftError | null {
  const existing = entry?.installments ?? [];
  if (draft.installmentCount < 1 || draft.installmentCount > MAX_INSTALLMENT_COUNT) {
    return 'installmentCountOutOfRange';
  }
  if (existing.slice(draft.installmentCount).some(({ receipts }) => receipts.length > 0)) {
    return 'installmentHasReceipts';
  }
  if (!isValidDate(draft.firstDueDate)) {
    return 'dueDateOutOfRange';
  }
  const planned = planInstallments(draft, existing);
  const isBelowReceipts = planned.some(
    ({ amountCents }, index) =>
      amountCents < (existing[index] ? getSettledCents(existing[index]) : 0),
  );
  if (isBelowReceipts) {
    return 'grossBelowReceipts';
  }
  if (planned.some(({ amountCents }) => amountCents === 0)) {
    return 'grossBelowInstallments';
  }
  return planned.every(({ dueDate }) => isValidDate(dueDate)) ? null : 'dueDateOutOfRange';
}

function validatePayouts(draft: EntryDraft, entry?: Entry): DraftError | null {
  const payouts = resolvePayouts(draft, entry);
  if (payouts.length > MAX_PAYOUT_COUNT) {
    return 'tooManyPayouts';
  }
  if (
    payouts.some(({ colleagueName }) => !colleagueName || colleagueName.length > MAX_NAME_LENGTH)
  ) {
    return 'payoutNameInvalid';
  }
  if (payouts.some(({ amountCents }) => amountCents <= 0)) {
    return 'payoutNotPositive';
  }
  return getPayoutTotalCents({ payouts }) > draft.grossCents ? 'payoutsExceedGross' : null;
}

/** Returns the reasons why `draft` cannot be saved, as a new entry or as an edit of `entry`. */
export function validateDraft(draft: EntryDraft, entry?: Entry): DraftError[] {
  // Installments and payouts are derived from the gross, so they are checked only if it is valid.
  const grossError = validateGross(draft);
  const errors: (DraftError | null)[] = [
    isValidDate(draft.serviceDate) ? null : 'serviceDateOutOfRange',
    validateTimes(draft),
    ...(grossError
      ? [grossError]
      : [validateInstallments(draft, entry), validatePayouts(draft, entry)]),
    (draft.note ?? '').trim().length > MAX_NOTE_LENGTH ? 'noteTooLong' : null,
  ];
  return errors.filter(error => error !== null);
}
