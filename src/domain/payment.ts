import { sumBy } from './collections';
import { isValidDate } from './dates';
import { apportionDeductions, type Deductions, sumDeductions } from './deductions';
import { createDraft, createEntry } from './entryDraft';
import { MAX_GROSS_CENTS, MAX_RECORDS_PER_REQUEST } from './limits';
import { getReceiptShares } from './ownShare';
import { createReceipt, getOpenCents } from './receipts';
import type { CalendarDate, Entry, Installment, LedgerChange, Receipt, Source } from './types';

/** A payment syncs in one request, which may also carry the entry for its surplus. */
export const MAX_PAYMENT_ITEM_COUNT = MAX_RECORDS_PER_REQUEST - 1;

/** One line of the bank statement, with the deductions that explain it. */
export interface Payment extends Deductions {
  receivedAt: CalendarDate;
  arrivedCents: number;
}

export interface PaymentItem {
  entry: Entry;
  installment: Installment;
}

/** An item with the receipt that a payment adds to it. */
export interface Settlement extends PaymentItem {
  receipt: Receipt;
}

export type PaymentError =
  'dateOutOfRange' | 'dateInFuture' | 'amountRequired' | 'amountTooLarge' | 'deductionsTooLarge';

/** Returns how much of `openCents` is left after `payment`. It is negative for a surplus. */
export function getBalanceCents(payment: Payment, openCents: number): number {
  return openCents - payment.arrivedCents - sumDeductions(payment);
}

/** Returns the reasons why `payment` cannot be recorded against items totalling `openCents`. */
export function validatePayment(
  payment: Payment,
  openCents: number,
  today: CalendarDate,
): PaymentError[] {
  const { receivedAt, arrivedCents } = payment;
  const deductedCents = sumDeductions(payment);
  const checks: [PaymentError, boolean][] = [
    ['dateOutOfRange', !isValidDate(receivedAt)],
    ['dateInFuture', receivedAt > today],
    ['amountRequired', arrivedCents + deductedCents === 0],
    ['amountTooLarge', arrivedCents - openCents > MAX_GROSS_CENTS],
    ['deductionsTooLarge', deductedCents > 0 && getBalanceCents(payment, openCents) < 0],
  ];
  return checks.filter(([, hasFailed]) => hasFailed).map(([error]) => error);
}

/** Settles `items` in order, as far as `payment` reaches. `payment` must pass `validatePayment`. */
export function settleItems(items: readonly PaymentItem[], payment: Payment): Settlement[] {
  let remainingCents = payment.arrivedCents + sumDeductions(payment);
  const settledAmounts = items.map(({ installment }) => {
    const settledCents = Math.min(remainingCents, getOpenCents(installment));
    remainingCents -= settledCents;
    return settledCents;
  });
  const deductions = apportionDeductions(payment, settledAmounts);
  return items
    .map(({ entry, installment }, index) => ({
      entry,
      installment,
      receipt: {
        ...createReceipt(payment.receivedAt, settledAmounts[index]),
        ...deductions[index],
      },
    }))
    .filter(({ receipt }) => receipt.settledCents > 0);
}

/** Returns one change, so that the settlements apply together or not at all. */
export function createSettlementChange(settlements: readonly Settlement[]): LedgerChange {
  return {
    type: 'setReceipts',
    updates: settlements.map(({ entry, installment, receipt }) => ({
      entryId: entry.id,
      installmentId: installment.id,
      receipts: [...installment.receipts, receipt],
    })),
  };
}

/** Returns an occasional entry, already received, for an amount above the selected items. */
export function createSurplusChange(
  source: Source,
  receivedAt: CalendarDate,
  surplusCents: number,
): LedgerChange {
  const entry = createEntry(
    createDraft(source, {
      type: 'occasional',
      serviceDate: receivedAt,
      firstDueDate: receivedAt,
      grossCents: surplusCents,
    }),
  );
  const receipts = [createReceipt(receivedAt, surplusCents)];
  const installments = entry.installments.map(installment => ({ ...installment, receipts }));
  return { type: 'upsertEntry', entry: { ...entry, installments } };
}

/** Returns the own share that `settlement` adds. A write-off can make it negative. */
export function getSettlementShareCents({ entry, installment, receipt }: Settlement): number {
  const installments = entry.installments.map(other =>
    other.id === installment.id
      ? { ...installment, receipts: [...installment.receipts, receipt] }
      : other,
  );
  return sumBy(getReceiptShares({ ...entry, installments }), share =>
    share.receipt === receipt ? share.receivedCents : 0,
  );
}
