import { sumBy } from './collections';
import { getMonth, getMonthsBetween } from './dates';
import { type DueItem, findDueItems, getDueShares, listUpcomingItems } from './dueItems';
import { getIndexedEntries, type Ledger } from './ledger';
import type { InstallmentShare } from './ownShare';
import { getOwedToColleaguesCents } from './payouts';
import { getNetCents } from './receipts';
import { compareStrings } from './text';
import type { CalendarDate, Month } from './types';

const UPCOMING_ITEM_COUNT = 5;

export interface SourceTotal {
  sourceId: string;
  cents: number;
}

/** The dashboard's figures. Amounts are own share by due month unless stated otherwise. */
export interface MonthSummary {
  receivedCents: number;
  toReceiveCents: number;
  overdueCents: number;
  /** The sum of the three amounts above. */
  totalCents: number;
  /** `totalCents` by source, largest first. */
  sourceTotals: SourceTotal[];
  earlierOverdueCents: number;
  /** What reached the account, by receipt date: net of tax and write-offs, payouts included. */
  arrivedCents: number;
  /** Unpaid payouts of any month. */
  owedToColleaguesCents: number;
  /** The next open installments from today, of any month. */
  upcomingItems: DueItem[];
}

function getSourceTotals(shares: InstallmentShare[]): SourceTotal[] {
  const totals = new Map<string, number>();
  for (const { entry, receivedCents, openCents } of shares) {
    totals.set(entry.sourceId, (totals.get(entry.sourceId) ?? 0) + receivedCents + openCents);
  }
  return [...totals]
    .map(([sourceId, cents]) => ({ sourceId, cents }))
    .sort((a, b) => b.cents - a.cents || compareStrings(a.sourceId, b.sourceId));
}

function getArrivedCents(ledger: Ledger, month: Month): number {
  return sumBy(getIndexedEntries(ledger.byReceiptMonth, month), entry =>
    sumBy(entry.installments, ({ receipts }) =>
      sumBy(receipts, receipt => (receipt.receivedAt.startsWith(month) ? getNetCents(receipt) : 0)),
    ),
  );
}

export function summarizeMonth(ledger: Ledger, month: Month, today: CalendarDate): MonthSummary {
  const shares = getDueShares(ledger.byDueMonth, month);
  const receivedCents = sumBy(shares, share => share.receivedCents);
  const openCents = sumBy(shares, share => share.openCents);
  const overdueCents = sumBy(shares, share =>
    share.installment.dueDate < today ? share.openCents : 0,
  );
  const earlierItems = findDueItems(ledger, month, 'earlierOverdue', today);
  return {
    receivedCents,
    toReceiveCents: openCents - overdueCents,
    overdueCents,
    totalCents: receivedCents + openCents,
    sourceTotals: getSourceTotals(shares),
    earlierOverdueCents: sumBy(earlierItems, item => item.cents),
    arrivedCents: getArrivedCents(ledger, month),
    owedToColleaguesCents: getOwedToColleaguesCents(ledger),
    upcomingItems: listUpcomingItems(ledger, today, UPCOMING_ITEM_COUNT),
  };
}

/** Returns the current month or, if nothing is due in it, the nearest that has an installment. */
export function getDefaultMonth(ledger: Ledger, today: CalendarDate): Month {
  const currentMonth = getMonth(today);
  const months = [...ledger.byDueMonth.keys()].sort();
  const next = months.find(month => month >= currentMonth);
  const previous = months.filter(month => month < currentMonth).pop();
  if (next === undefined || previous === undefined) {
    return next ?? previous ?? currentMonth;
  }
  // A tie goes to the later month, because the banner there shows what is overdue from earlier.
  const isNextNearer =
    getMonthsBetween(currentMonth, next) <= getMonthsBetween(previous, currentMonth);
  return isNextNearer ? next : previous;
}
