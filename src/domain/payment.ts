import { sumBy } from './collections';
import { isValidDate } from './dates';
import { apportionDeductions, type Deductions, sumDeductions, TAX_FIELDS } from './deductions';
import { createDraft, createEntry } from './entryDraft';
import { MAX_GROSS_CENTS, MAX_RECORDS_PER_REQUEST } from './limits';
import { scaleCents } from './money';
import { sumOpenCents } from './openItems';
import { getReceiptShares } from './ownShare';
import { createReceipt, getOpenCents } from './receipts';
import type { CalendarDate, Entry, Installment, LedgerChange, Receipt, Source } from './types';

/** A payment syncs in one request, which may also carry the entry for its surplus. */
export const MAX_PAYMENT_ITEM_COUNT = MAX_RECORDS_PER_REQUEST - 1;
/** Per installment. The server enforces the same value. */
export const MAX_RECEIPT_COUNT = 100;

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

export interface PaymentLimits {
  /** What is owed on the items that the payment settles. */
  openCents: number;
  /** The most receipts that one of those items already has. */
  receiptCount: number;
  today: CalendarDate;
  isSurplusAllowed: boolean;
  /** Whether to record a surplus. It is undefined until the user chooses. */
  surplusChoice?: boolean;
}

export type PaymentError =
  | 'dateOutOfRange'
  | 'dateInFuture'
  | 'amountRequired'
  | 'amountAboveOpen'
  | 'amountTooLarge'
  | 'deductionsTooLarge'
  | 'tooManyReceipts';

/** Returns how much of `openCents` is left after `payment`. It is negative for a surplus. */
export function getBalanceCents(payment: Payment, openCents: number): number {
  return openCents - payment.arrivedCents - sumDeductions(payment);
}

/** A surplus that only the deductions cause may be a typo, so it is not recorded by default. */
export function shouldRecordSurplus(payment: Payment, limits: PaymentLimits): boolean {
  return limits.surplusChoice ?? payment.arrivedCents > limits.openCents;
}

/** Returns the reasons why `payment` cannot be recorded. */
export function validatePayment(payment: Payment, limits: PaymentLimits): PaymentError[] {
  const { receivedAt, arrivedCents } = payment;
  const { openCents } = limits;
  const deductedCents = sumDeductions(payment);
  const maxDeductedCents = shouldRecordSurplus(payment, limits)
    ? openCents
    : Math.max(0, openCents - arrivedCents);
  const checks: [PaymentError, boolean][] = [
    ['dateOutOfRange', !isValidDate(receivedAt)],
    ['dateInFuture', receivedAt > limits.today],
    ['amountRequired', arrivedCents + deductedCents === 0],
    ['amountAboveOpen', !limits.isSurplusAllowed && arrivedCents > openCents],
    ['amountTooLarge', -getBalanceCents(payment, openCents) > MAX_GROSS_CENTS],
    ['deductionsTooLarge', deductedCents > maxDeductedCents],
    ['tooManyReceipts', limits.receiptCount >= MAX_RECEIPT_COUNT],
  ];
  return checks.filter(([, hasFailed]) => hasFailed).map(([error]) => error);
}

/**
 * Returns `payment` with tax at the rates of `withholding`, which is the tax on `openCents`.
 * An amount that the user typed is kept; a blank or default one becomes the net of `openCents`.
 */
export function applyWithholding(
  payment: Payment,
  openCents: number,
  withholding: Deductions,
): Payment {
  const netCents = openCents - sumDeductions(withholding);
  const result = { ...payment, ...withholding };
  if (payment.arrivedCents === 0 || payment.arrivedCents === openCents || netCents === 0) {
    return { ...result, arrivedCents: netCents };
  }
  for (const field of TAX_FIELDS) {
    result[field] = scaleCents(withholding[field], payment.arrivedCents, netCents);
  }
  return result;
}

/**
 * Returns the part of `payment` above `openCents`, with its proportion of the tax and no
 * write-off. `payment` must pass `validatePayment`.
 */
export function createSurplusReceipt(payment: Payment, openCents: number): Receipt {
  const surplusCents = Math.max(0, -getBalanceCents(payment, openCents));
  const [, surplusTax] = apportionDeductions({ ...payment, writtenOffCents: 0 }, [
    openCents - payment.writtenOffCents,
    surplusCents,
  ]);
  return { ...createReceipt(payment.receivedAt, surplusCents), ...surplusTax };
}

/** Settles `items` in order, as far as `payment` reaches. `payment` must pass `validatePayment`. */
export function settleItems(items: readonly PaymentItem[], payment: Payment): Settlement[] {
  let remainingCents = payment.arrivedCents + sumDeductions(payment);
  const settledAmounts = items.map(({ installment }) => {
    const settledCents = Math.min(remainingCents, getOpenCents(installment));
    remainingCents -= settledCents;
    return settledCents;
  });
  const surplusReceipt = createSurplusReceipt(payment, sumOpenCents(items));
  const itemDeductions = { ...payment };
  for (const field of TAX_FIELDS) {
    itemDeductions[field] -= surplusReceipt[field];
  }
  const deductions = apportionDeductions(itemDeductions, settledAmounts);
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
export function createSurplusChange(source: Source, receipt: Receipt): LedgerChange {
  const entry = createEntry(
    createDraft(source, {
      type: 'occasional',
      serviceDate: receipt.receivedAt,
      firstDueDate: receipt.receivedAt,
      grossCents: receipt.settledCents,
    }),
  );
  const receipts = [receipt];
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
