import { groupBy, sumBy } from './collections';
import { getDaysBetween, getMonthsOfYear, getYear } from './dates';
import { collectIndexedEntries, type Ledger } from './ledger';
import {
  getInstallmentShares,
  getOwnShareCents,
  getReceiptShares,
  type ReceiptShare,
} from './ownShare';
import { getWithheldCents } from './receipts';
import { getShiftMinutes, MINUTES_PER_HOUR } from './shifts';
import { compareNames } from './text';
import type { CalendarDate, Month, Source } from './types';

/** What a source paid in one year, by receipt date. */
export interface SourceYield {
  source: Source;
  /** Own share, less write-offs. Tax withheld is included, since it is the user's income. */
  receivedCents: number;
  /** `receivedCents` for each month of the year. */
  monthTotals: { month: Month; cents: number }[];
  /** The duration of the shifts received, pro-rated where only part of one was settled. */
  shiftMinutes: number;
  /** Own share of the shifts in `shiftMinutes`, per hour. Null without such shifts. */
  hourlyCents: number | null;
  withheldCents: number;
  writtenOffCents: number;
  /** The mean over the receipts, with an early one counted as 0. Null without receipts. */
  averageDaysLate: number | null;
}

export type YieldRanking = 'total' | 'hourly';

/** The own share that a source has yet to pay, of any month. */
export interface SourceBalance {
  toReceiveCents: number;
  overdueCents: number;
  /** True also when all that is open belongs to colleagues. */
  hasOpenInstallments: boolean;
}

function listReceiptSharesOfYear(ledger: Ledger, year: number): ReceiptShare[] {
  return collectIndexedEntries(ledger.byReceiptMonth, getMonthsOfYear(year))
    .flatMap(getReceiptShares)
    .filter(share => getYear(share.receipt.receivedAt) === year);
}

/** A shift passed whole to a colleague was not worked, so it has no minutes. */
function getSettledMinutes({ entry, receipt }: ReceiptShare): number {
  const minutes = getOwnShareCents(entry) > 0 ? getShiftMinutes(entry) : 0;
  return (minutes * receipt.settledCents) / entry.grossCents;
}

function getDaysLate({ installment, receipt }: ReceiptShare): number {
  return Math.max(0, getDaysBetween(installment.dueDate, receipt.receivedAt));
}

function sumReceived(shares: ReceiptShare[]): number {
  return sumBy(shares, share => share.receivedCents);
}

function summarizeYield(source: Source, year: number, shares: ReceiptShare[]): SourceYield {
  // Income without hours stays out of the hourly rate, which it would otherwise inflate.
  const timedShares = shares.filter(share => getSettledMinutes(share) > 0);
  const minutes = sumBy(timedShares, getSettledMinutes);
  return {
    source,
    receivedCents: sumReceived(shares),
    monthTotals: getMonthsOfYear(year).map(month => ({
      month,
      cents: sumReceived(shares.filter(share => share.receipt.receivedAt.startsWith(month))),
    })),
    shiftMinutes: Math.round(minutes),
    hourlyCents:
      minutes > 0 ? Math.round((sumReceived(timedShares) * MINUTES_PER_HOUR) / minutes) : null,
    withheldCents: sumBy(shares, share => getWithheldCents(share.receipt)),
    writtenOffCents: sumBy(shares, share => share.receipt.writtenOffCents),
    averageDaysLate:
      shares.length > 0 ? Math.round(sumBy(shares, getDaysLate) / shares.length) : null,
  };
}

export function getSourceYield(ledger: Ledger, source: Source, year: number): SourceYield {
  const shares = listReceiptSharesOfYear(ledger, year);
  const sourceShares = shares.filter(share => share.entry.sourceId === source.id);
  return summarizeYield(source, year, sourceShares);
}

/** Returns the yield of every source, archived or not, in no particular order. */
export function listSourceYields(ledger: Ledger, year: number): SourceYield[] {
  const shares = groupBy(listReceiptSharesOfYear(ledger, year), share => share.entry.sourceId);
  return [...ledger.sources.values()].map(source =>
    summarizeYield(source, year, shares.get(source.id) ?? []),
  );
}

/** Returns the figure by which `ranking` orders sources. */
export function getRankedCents(sourceYield: SourceYield, ranking: YieldRanking): number | null {
  return ranking === 'total' ? sourceYield.receivedCents : sourceYield.hourlyCents;
}

/** Sorts highest first. Sources without an hourly rate are last in that ranking, by total. */
export function rankSourceYields(yields: SourceYield[], ranking: YieldRanking): SourceYield[] {
  const getScore = (sourceYield: SourceYield) =>
    getRankedCents(sourceYield, ranking) ?? Number.MIN_SAFE_INTEGER;
  return [...yields].sort(
    (a, b) =>
      getScore(b) - getScore(a) ||
      b.receivedCents - a.receivedCents ||
      compareNames(a.source.name, b.source.name),
  );
}

/** Returns the latest year that has a receipt, or else the current one. */
export function getDefaultYieldYear(ledger: Ledger, today: CalendarDate): number {
  return getYear([...ledger.byReceiptMonth.keys()].sort().pop() ?? today);
}

export function getSourceBalance(
  ledger: Ledger,
  sourceId: string,
  today: CalendarDate,
): SourceBalance {
  const shares = collectIndexedEntries(ledger.openByDueMonth)
    .filter(entry => entry.sourceId === sourceId)
    .flatMap(getInstallmentShares);
  const overdueShares = shares.filter(share => share.installment.dueDate < today);
  const overdueCents = sumBy(overdueShares, share => share.openCents);
  return {
    toReceiveCents: sumBy(shares, share => share.openCents) - overdueCents,
    overdueCents,
    hasOpenInstallments: shares.length > 0,
  };
}
