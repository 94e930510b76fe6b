import { createReceipt, getOpenCents, isInstallmentOpen } from './receipts';
import type { CalendarDate, Entry, Installment, LedgerChange, Payout, Receipt } from './types';

export const PAYMENT_STATUSES = ['received', 'toReceive', 'overdue'] as const;
export type PaymentStatus = (typeof PAYMENT_STATUSES)[number];

export function getInstallmentStatus(installment: Installment, today: CalendarDate): PaymentStatus {
  if (!isInstallmentOpen(installment)) {
    return 'received';
  }
  return installment.dueDate < today ? 'overdue' : 'toReceive';
}

/** Returns the open installment with the earliest due date. */
export function findEarliestOpenInstallment(entry: Entry): Installment | undefined {
  const installments = entry.installments.filter(isInstallmentOpen);
  return installments.find(({ dueDate }) => installments.every(other => dueDate <= other.dueDate));
}

/** An entry has the status of its earliest open installment. */
export function getEntryStatus(entry: Entry, today: CalendarDate): PaymentStatus {
  const installment = findEarliestOpenInstallment(entry);
  return installment ? getInstallmentStatus(installment, today) : 'received';
}

export function countReceivedInstallments(entry: Entry): number {
  return entry.installments.filter(installment => !isInstallmentOpen(installment)).length;
}

export function hasReceipts(entry: Entry): boolean {
  return entry.installments.some(installment => installment.receipts.length > 0);
}

/** Replaces an installment's receipts. An empty list reverses them all. */
export function createReceiptsChange(
  entry: Entry,
  installment: Installment,
  receipts: Receipt[],
): LedgerChange {
  const update = { entryId: entry.id, installmentId: installment.id, receipts };
  return { type: 'setReceipts', updates: [update] };
}

/** Adds one receipt for the open amount of `installment`. */
export function createMarkReceivedChange(
  entry: Entry,
  installment: Installment,
  receivedAt: CalendarDate,
): LedgerChange {
  const receipt = createReceipt(receivedAt, getOpenCents(installment));
  return createReceiptsChange(entry, installment, [...installment.receipts, receipt]);
}

/** Marks `payout` paid, or reverses its payment when `paidAt` is null. */
export function createPayoutStatusChange(
  entry: Entry,
  payout: Payout,
  paidAt: CalendarDate | null,
): LedgerChange {
  return {
    type: 'setPayoutStatuses',
    updates: [{ entryId: entry.id, payoutId: payout.id, paidAt }],
  };
}
