import { sumBy } from './collections';
import { getMonth, getMonthsBetween } from './dates';
import { type DueItem, findDueItems, getDueShares, listUpcomingItems } from './dueItems';
import { getIndexedEntries, type Ledger } from './ledger';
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
}

/** The dashboard's figures that do not depend on the selected month. */
export interface OutstandingSummary {
  /** Unpaid payouts of any month. */
  owedToColleaguesCents: number;
  /** The next open installments from today, of any month. */
  upcomingItems: DueItem[];
}

type DueTotals = Pick<
  MonthSummary,
  'receivedCents' | 'toReceiveCents' | 'overdueCents' | 'totalCents' | 'sourceTotals'
>;

function getDueTotals(ledger: Ledger, month: Month, today: CalendarDate): DueTotals {
  const totals = { receivedCents: 0, toReceiveCents: 0, overdueCents: 0, totalCents: 0 };
  const centsBySource = new Map<string, number>();
  getDueShares(ledger.byDueMonth, month).forEach(share => {
    const { entry, installment, receivedCents, openCents } = share;
    const cents = receivedCents + openCents;
    totals.receivedCents += receivedCents;
    totals[installment.dueDate < today ? 'overdueCents' : 'toReceiveCents'] += openCents;
    totals.totalCents += cents;
    centsBySource.set(entry.sourceId, (centsBySource.get(entry.sourceId) ?? 0) + cents);
  });
  const sourceTotals = [...centsBySource]
    .map(([sourceId, cents]) => ({ sourceId, cents }))
    .sort((a, b) => b.cents - a.cents || compareStrings(a.sourceId, b.sourceId));
  return { ...totals, sourceTotals };
}

function getArrivedCents(ledger: Ledger, month: Month): number {
  return sumBy(getIndexedEntries(ledger.byReceiptMonth, month), entry =>
    sumBy(entry.installments, ({ receipts }) =>
      sumBy(receipts, receipt =>
        getMonth(receipt.receivedAt) === month ? getNetCents(receipt) : 0,
      ),
    ),
  );
}

export function summarizeMonth(ledger: Ledger, month: Month, today: CalendarDate): MonthSummary {
  const earlierItems = findDueItems(ledger, month, 'earlierOverdue', today);
  return {
    ...getDueTotals(ledger, month, today),
    earlierOverdueCents: sumBy(earlierItems, item => item.cents),
    arrivedCents: getArrivedCents(ledger, month),
  };
}

export function summarizeOutstanding(ledger: Ledger, today: CalendarDate): OutstandingSummary {
  return {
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
