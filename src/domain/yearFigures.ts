import { getMonthsOfYear } from './dates';
import { getGrossReceivedCents } from './deductions';
import { getIndexedEntries, type Ledger } from './ledger';
import { getReceiptShares } from './ownShare';
import { getPayoutTotalCents } from './payouts';
import { getNetCents } from './receipts';
import type { Month } from './types';

export interface Figures {
  /** By service date. */
  grossCents: number;
  /** By service date. */
  payoutCents: number;
  /** By service date. The fields below are by receipt date. */
  ownCents: number;
  ownReceivedCents: number;
  receiptCount: number;
  /** Settled, less write-offs. */
  grossReceivedCents: number;
  irrfCents: number;
  inssCents: number;
  otherTaxCents: number;
  netCents: number;
}

export interface YearFigures {
  /** January to December. */
  months: { month: Month; figures: Figures }[];
  total: Figures;
}

function createFigures(): Figures {
  return {
    grossCents: 0,
    payoutCents: 0,
    ownCents: 0,
    ownReceivedCents: 0,
    receiptCount: 0,
    grossReceivedCents: 0,
    irrfCents: 0,
    inssCents: 0,
    otherTaxCents: 0,
    netCents: 0,
  };
}

function sumFigures(parts: readonly Figures[]): Figures {
  const total = createFigures();
  for (const part of parts) {
    total.grossCents += part.grossCents;
    total.payoutCents += part.payoutCents;
    total.ownCents += part.ownCents;
    total.ownReceivedCents += part.ownReceivedCents;
    total.receiptCount += part.receiptCount;
    total.grossReceivedCents += part.grossReceivedCents;
    total.irrfCents += part.irrfCents;
    total.inssCents += part.inssCents;
    total.otherTaxCents += part.otherTaxCents;
    total.netCents += part.netCents;
  }
  return total;
}

function createYearFigures(months: Month[], monthly: Figures[]): YearFigures {
  return {
    months: months.map((month, index) => ({ month, figures: monthly[index] })),
    total: sumFigures(monthly),
  };
}

export function sumYearFigures(year: number, parts: readonly YearFigures[]): YearFigures {
  const months = getMonthsOfYear(year);
  const monthly = months.map((_, index) =>
    sumFigures(parts.map(part => part.months[index].figures)),
  );
  return createYearFigures(months, monthly);
}

/** Returns the months that have a service or a receipt. */
export function listActiveMonths({ months }: YearFigures): YearFigures['months'] {
  return months.filter(({ figures }) => figures.grossCents > 0 || figures.receiptCount > 0);
}

/** Returns the figures of each source that has a service or a receipt in `year`, by source id. */
export function getFiguresBySource(ledger: Ledger, year: number): Map<string, YearFigures> {
  const months = getMonthsOfYear(year);
  const monthlyBySource = new Map<string, Figures[]>();

  function getFigures(sourceId: string, monthIndex: number): Figures {
    let monthly = monthlyBySource.get(sourceId);
    if (!monthly) {
      monthly = months.map(createFigures);
      monthlyBySource.set(sourceId, monthly);
    }
    return monthly[monthIndex];
  }

  months.forEach((month, monthIndex) => {
    for (const entry of getIndexedEntries(ledger.byServiceMonth, month)) {
      const figures = getFigures(entry.sourceId, monthIndex);
      const payoutCents = getPayoutTotalCents(entry);
      figures.grossCents += entry.grossCents;
      figures.payoutCents += payoutCents;
      figures.ownCents += entry.grossCents - payoutCents;
    }
    for (const entry of getIndexedEntries(ledger.byReceiptMonth, month)) {
      const figures = getFigures(entry.sourceId, monthIndex);
      for (const { receipt, receivedCents } of getReceiptShares(entry)) {
        if (receipt.receivedAt.startsWith(month)) {
          figures.ownReceivedCents += receivedCents;
          figures.receiptCount += 1;
          figures.grossReceivedCents += getGrossReceivedCents(receipt);
          figures.irrfCents += receipt.irrfCents;
          figures.inssCents += receipt.inssCents;
          figures.otherTaxCents += receipt.otherTaxCents;
          figures.netCents += getNetCents(receipt);
        }
      }
    }
  });

  return new Map(
    [...monthlyBySource].map(([sourceId, monthly]) => [
      sourceId,
      createYearFigures(months, monthly),
    ]),
  );
}
