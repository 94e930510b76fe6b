import { groupBy, sumBy } from './collections';
import { addMonthsToMonth, getDaysBetween, getMonth } from './dates';
import { type DueItem, listDueItems, listUpcomingItems } from './dueItems';
import { getSource, type Ledger } from './ledger';
import { getOpenCents } from './receipts';
import type { CalendarDate, Source } from './types';

/** One source's open installments, oldest first. */
export interface SourceItems {
  source: Source;
  items: DueItem[];
}

/** Returns what the payer still owes on `items`, payouts included. */
export function sumOpenCents(items: readonly Pick<DueItem, 'installment'>[]): number {
  return sumBy(items, item => getOpenCents(item.installment));
}

export function getDaysLate({ installment }: DueItem, today: CalendarDate): number {
  return getDaysBetween(installment.dueDate, today);
}

function listOverdueItems(ledger: Ledger, today: CalendarDate): DueItem[] {
  return listDueItems(ledger, addMonthsToMonth(getMonth(today), 1), 'earlierOverdue', today);
}

function groupBySource(ledger: Ledger, allItems: DueItem[]): SourceItems[] {
  return [...groupBy(allItems, item => item.entry.sourceId)].map(([sourceId, items]) => ({
    source: getSource(ledger, sourceId),
    items,
  }));
}

/** Returns everything overdue, of any month. The source with the oldest item comes first. */
export function listOverdueBySource(ledger: Ledger, today: CalendarDate): SourceItems[] {
  return groupBySource(ledger, listOverdueItems(ledger, today));
}

/** Returns every open installment. The source with the oldest item comes first. */
export function listOpenBySource(ledger: Ledger, today: CalendarDate): SourceItems[] {
  return groupBySource(ledger, [
    ...listOverdueItems(ledger, today),
    ...listUpcomingItems(ledger, today, Infinity),
  ]);
}

/**
 * Returns the items that a payment most likely covers: those due by `today` or, for an early
 * payment, those with the next due date. `items` must be ordered oldest first.
 */
export function preselectItems(items: readonly DueItem[], today: CalendarDate): DueItem[] {
  return items.filter(
    ({ installment: { dueDate } }) => dueDate <= today || dueDate === items[0].installment.dueDate,
  );
}
