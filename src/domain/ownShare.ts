import { sumBy } from './collections';
import { apportionCents, scaleCents } from './money';
import { getPayoutTotalCents } from './payouts';
import type { Entry, Installment, Receipt } from './types';

/** The user's part of one installment. */
export interface InstallmentShare {
  entry: Entry;
  installment: Installment;
  /** The own share before write-offs. */
  ownCents: number;
  /** The own share of the settled part, less write-offs. It can be negative. */
  receivedCents: number;
  /** The own share of the part that is still to be settled. */
  openCents: number;
}

/** The user's part of one receipt. */
export interface ReceiptShare {
  entry: Entry;
  installment: Installment;
  receipt: Receipt;
  /** The own share of `receipt.settledCents`, less its write-off. It can be negative. */
  receivedCents: number;
}

/** Returns the gross less payouts. */
export function getOwnShareCents(entry: Pick<Entry, 'grossCents' | 'payouts'>): number {
  return entry.grossCents - getPayoutTotalCents(entry);
}

function sumWriteOffs(receipts: readonly Receipt[]): number {
  return sumBy(receipts, receipt => receipt.writtenOffCents);
}

export function getWrittenOffCents(entry: Entry): number {
  return sumBy(entry.installments, installment => sumWriteOffs(installment.receipts));
}

/** Returns the own share less write-offs, which equals received plus open own share. */
export function getAdjustedOwnShareCents(entry: Entry): number {
  return getOwnShareCents(entry) - getWrittenOffCents(entry);
}

function apportionOwnShare(entry: Entry): number[] {
  if (entry.installments.length === 1) {
    return [getOwnShareCents(entry)];
  }
  const amounts = entry.installments.map(installment => installment.amountCents);
  return entry.payouts.length === 0 ? amounts : apportionCents(getOwnShareCents(entry), amounts);
}

/** Returns the part of `ownCents` that `receipts` settle, before write-offs. */
function getSettledShareCents(ownCents: number, amountCents: number, receipts: Receipt[]): number {
  if (receipts.length === 0) {
    return 0;
  }
  const settledCents = sumBy(receipts, receipt => receipt.settledCents);
  return settledCents >= amountCents ? ownCents : scaleCents(ownCents, settledCents, amountCents);
}

/** Returns one share per installment. Their `ownCents` sum exactly to the entry's own share. */
export function getInstallmentShares(entry: Entry): InstallmentShare[] {
  return apportionOwnShare(entry).map((ownCents, index) => {
    const installment = entry.installments[index];
    const { amountCents, receipts } = installment;
    const settledCents = getSettledShareCents(ownCents, amountCents, receipts);
    return {
      entry,
      installment,
      ownCents,
      receivedCents: settledCents - sumWriteOffs(receipts),
      openCents: ownCents - settledCents,
    };
  });
}

/** Returns one share per receipt. An installment's shares sum exactly to its `receivedCents`. */
export function getReceiptShares(entry: Entry): ReceiptShare[] {
  const shares: ReceiptShare[] = [];
  apportionOwnShare(entry).forEach((ownCents, installmentIndex) => {
    const installment = entry.installments[installmentIndex];
    const { amountCents, receipts } = installment;
    // Rounding the running total means that a later receipt never changes an earlier one's share.
    let previousCents = 0;
    receipts.forEach((receipt, index) => {
      const totalCents = getSettledShareCents(ownCents, amountCents, receipts.slice(0, index + 1));
      const receivedCents = totalCents - previousCents - receipt.writtenOffCents;
      shares.push({ entry, installment, receipt, receivedCents });
      previousCents = totalCents;
    });
  });
  return shares;
}
