import { sumBy } from './collections';
import type { CalendarDate, Installment, Receipt } from './types';

/** Returns a receipt of which the whole amount arrived. */
export function createReceipt(receivedAt: CalendarDate, settledCents: number): Receipt {
  return {
    receivedAt,
    settledCents,
    irrfCents: 0,
    inssCents: 0,
    otherTaxCents: 0,
    writtenOffCents: 0,
  };
}

export function getWithheldCents(receipt: Receipt): number {
  return receipt.irrfCents + receipt.inssCents + receipt.otherTaxCents;
}

/** Returns the amount that reached the user's account. */
export function getNetCents(receipt: Receipt): number {
  return receipt.settledCents - getWithheldCents(receipt) - receipt.writtenOffCents;
}

export function getSettledCents(installment: Installment): number {
  return sumBy(installment.receipts, receipt => receipt.settledCents);
}

export function getOpenCents(installment: Installment): number {
  return installment.amountCents - getSettledCents(installment);
}

export function isInstallmentOpen(installment: Installment): boolean {
  return getOpenCents(installment) > 0;
}

/** Returns the date of the latest receipt, or null while the installment is open. */
export function getReceivedDate(installment: Installment): CalendarDate | null {
  if (isInstallmentOpen(installment)) {
    return null;
  }
  const dates = installment.receipts.map(receipt => receipt.receivedAt).sort();
  return dates[dates.length - 1];
}
