import { getMonth } from './dates';
import { isInstallmentOpen } from './receipts';
import type { CalendarDate, Entry, Month, Source } from './types';

/** Holds an entry once under each of its months, in no particular order. No list is empty. */
export type MonthIndex = ReadonlyMap<Month, readonly Entry[]>;

/** A user's records. It is immutable, and indexed so that a month's figures read only that month. */
export interface Ledger {
  readonly sources: ReadonlyMap<string, Source>;
  readonly entries: ReadonlyMap<string, Entry>;
  readonly byServiceMonth: MonthIndex;
  /** By the due month of each installment. */
  readonly byDueMonth: MonthIndex;
  /** By the due month of each open installment. */
  readonly openByDueMonth: MonthIndex;
  readonly byReceiptMonth: MonthIndex;
  /** By the month in which each payout was paid. */
  readonly byPayoutMonth: MonthIndex;
  /** Entries with an unpaid payout. */
  readonly owedByServiceMonth: MonthIndex;
}

/** Records to insert or replace, and to delete. An id in both is deleted. */
export interface LedgerUpdate {
  sources?: readonly Source[];
  entries?: readonly Entry[];
  deletedSourceIds?: readonly string[];
  deletedEntryIds?: readonly string[];
}

export const EMPTY_LEDGER: Ledger = {
  sources: new Map(),
  entries: new Map(),
  byServiceMonth: new Map(),
  byDueMonth: new Map(),
  openByDueMonth: new Map(),
  byReceiptMonth: new Map(),
  byPayoutMonth: new Map(),
  owedByServiceMonth: new Map(),
};

function getDueDates(entry: Entry): CalendarDate[] {
  return entry.installments.map(installment => installment.dueDate);
}

function getOpenDueDates(entry: Entry): CalendarDate[] {
  return entry.installments.filter(isInstallmentOpen).map(installment => installment.dueDate);
}

function getReceiptDates(entry: Entry): CalendarDate[] {
  return entry.installments.flatMap(({ receipts }) => receipts.map(receipt => receipt.receivedAt));
}

function getPayoutDates(entry: Entry): CalendarDate[] {
  return entry.payouts.map(payout => payout.paidAt).filter(date => date !== null);
}

function getOwedServiceDates(entry: Entry): CalendarDate[] {
  return entry.payouts.some(payout => payout.paidAt === null) ? [entry.serviceDate] : [];
}

function groupByMonth(
  entries: readonly Entry[],
  getDates: (entry: Entry) => CalendarDate[],
): Map<Month, Entry[]> {
  const groups = new Map<Month, Entry[]>();
  for (const entry of entries) {
    for (const date of getDates(entry)) {
      const month = getMonth(date);
      const group = groups.get(month);
      if (!group) {
        groups.set(month, [entry]);
      } else if (group[group.length - 1] !== entry) {
        group.push(entry);
      }
    }
  }
  return groups;
}

function updateIndex(
  index: MonthIndex,
  removed: readonly Entry[],
  added: readonly Entry[],
  getDates: (entry: Entry) => CalendarDate[],
): MonthIndex {
  const updated = new Map(index);
  for (const [month, group] of groupByMonth(removed, getDates)) {
    const removedEntries = new Set(group);
    const remaining = getIndexedEntries(index, month).filter(entry => !removedEntries.has(entry));
    if (remaining.length > 0) {
      updated.set(month, remaining);
    } else {
      updated.delete(month);
    }
  }
  for (const [month, group] of groupByMonth(added, getDates)) {
    updated.set(month, getIndexedEntries(updated, month).concat(group));
  }
  return updated;
}

function updateRecords<Item extends { id: string }>(
  records: ReadonlyMap<string, Item>,
  upserted: readonly Item[],
  deletedIds: readonly string[],
): ReadonlyMap<string, Item> {
  if (upserted.length === 0 && deletedIds.length === 0) {
    return records;
  }
  // Copying with `forEach` allocates no key-value pairs, unlike `new Map(records)`.
  const updated = new Map<string, Item>();
  records.forEach((record, id) => updated.set(id, record));
  upserted.forEach(record => updated.set(record.id, record));
  deletedIds.forEach(id => updated.delete(id));
  return updated;
}

/** Returns a new ledger. Months that the update does not affect keep their lists. */
export function updateLedger(ledger: Ledger, update: LedgerUpdate): Ledger {
  const { sources = [], entries = [], deletedSourceIds = [], deletedEntryIds = [] } = update;
  const updatedEntries = updateRecords(ledger.entries, entries, deletedEntryIds);
  const changedIds = [...new Set(entries.map(entry => entry.id).concat(deletedEntryIds))];
  const removed = changedIds.map(id => ledger.entries.get(id)).filter(entry => entry !== undefined);
  const added = changedIds.map(id => updatedEntries.get(id)).filter(entry => entry !== undefined);
  return {
    sources: updateRecords(ledger.sources, sources, deletedSourceIds),
    entries: updatedEntries,
    byServiceMonth: updateIndex(ledger.byServiceMonth, removed, added, entry => [
      entry.serviceDate,
    ]),
    byDueMonth: updateIndex(ledger.byDueMonth, removed, added, getDueDates),
    openByDueMonth: updateIndex(ledger.openByDueMonth, removed, added, getOpenDueDates),
    byReceiptMonth: updateIndex(ledger.byReceiptMonth, removed, added, getReceiptDates),
    byPayoutMonth: updateIndex(ledger.byPayoutMonth, removed, added, getPayoutDates),
    owedByServiceMonth: updateIndex(ledger.owedByServiceMonth, removed, added, getOwedServiceDates),
  };
}

export function createLedger(sources: readonly Source[], entries: readonly Entry[]): Ledger {
  return updateLedger(EMPTY_LEDGER, { sources, entries });
}

export function getIndexedEntries(index: MonthIndex, month: Month): readonly Entry[] {
  return index.get(month) ?? [];
}

/** Returns each entry that `index` holds under any of `months`, once. */
export function collectIndexedEntries(
  index: MonthIndex,
  months: Iterable<Month> = index.keys(),
): Entry[] {
  const entries = new Set<Entry>();
  for (const month of months) {
    getIndexedEntries(index, month).forEach(entry => entries.add(entry));
  }
  return [...entries];
}

/** Throws if `sourceId` is unknown. Use `ledger.sources.get` for an id that may be stale. */
export function getSource(ledger: Ledger, sourceId: string): Source {
  const source = ledger.sources.get(sourceId);
  if (!source) {
    throw new Error(`sourceId ${sourceId} is not in the ledger`);
  }
  return source;
}
