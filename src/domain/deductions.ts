import { sumBy } from './collections';
import { getIndexedEntries, type Ledger } from './ledger';
import { apportionCents, scaleCents } from './money';
import { getWithheldCents } from './receipts';
import type { Receipt } from './types';

export const TAX_FIELDS = ['irrfCents', 'inssCents', 'otherTaxCents'] as const;
export const DEDUCTION_FIELDS = [...TAX_FIELDS, 'writtenOffCents'] as const;
export type DeductionField = (typeof DEDUCTION_FIELDS)[number];

/** The parts of a settled amount that did not arrive. */
export type Deductions = Pick<Receipt, DeductionField>;

export const NO_DEDUCTIONS: Deductions = {
  irrfCents: 0,
  inssCents: 0,
  otherTaxCents: 0,
  writtenOffCents: 0,
};

export function sumDeductions(deductions: Deductions): number {
  return sumBy(DEDUCTION_FIELDS, field => deductions[field]);
}

/** Returns the amount on which tax was withheld: a write-off was never paid, so it is excluded. */
export function getGrossReceivedCents(receipt: Receipt): number {
  return receipt.settledCents - receipt.writtenOffCents;
}

/** Divides `deductions` over `settledAmounts`, whose sum they must not exceed. */
export function apportionDeductions(
  deductions: Deductions,
  settledAmounts: readonly number[],
): Deductions[] {
  const parts = settledAmounts.map(() => ({ ...NO_DEDUCTIONS }));
  for (const field of DEDUCTION_FIELDS.filter(name => deductions[name] > 0)) {
    // Weighting by what is left keeps four roundings from together exceeding a settled amount.
    const weights = settledAmounts.map((cents, index) => cents - sumDeductions(parts[index]));
    apportionCents(deductions[field], weights).forEach((cents, index) => {
      parts[index][field] = cents;
    });
  }
  return parts;
}

/** Returns the receipts of `sourceId` on the latest date that has any. */
function findLatestReceipts(ledger: Ledger, sourceId: string): Receipt[] {
  for (const month of [...ledger.byReceiptMonth.keys()].sort().reverse()) {
    const receipts = getIndexedEntries(ledger.byReceiptMonth, month)
      .filter(entry => entry.sourceId === sourceId)
      .flatMap(entry => entry.installments.flatMap(installment => installment.receipts));
    const latestDate = receipts
      .map(receipt => receipt.receivedAt)
      .sort()
      .pop();
    if (latestDate) {
      return receipts.filter(receipt => receipt.receivedAt === latestDate);
    }
  }
  return [];
}

/**
 * Returns the tax on `grossCents` in the proportions of the latest payment from `sourceId`, or
 * null if that payment had no tax withheld.
 */
export function suggestWithholding(
  ledger: Ledger,
  sourceId: string,
  grossCents: number,
): Deductions | null {
  const receipts = findLatestReceipts(ledger, sourceId).filter(
    receipt => getWithheldCents(receipt) > 0,
  );
  if (receipts.length === 0) {
    return null;
  }
  const withheldCents = scaleCents(
    grossCents,
    sumBy(receipts, getWithheldCents),
    sumBy(receipts, getGrossReceivedCents),
  );
  const weights = TAX_FIELDS.map(field => sumBy(receipts, receipt => receipt[field]));
  const [irrfCents, inssCents, otherTaxCents] = apportionCents(withheldCents, weights);
  return withheldCents > 0 ? { ...NO_DEDUCTIONS, irrfCents, inssCents, otherTaxCents } : null;
}
