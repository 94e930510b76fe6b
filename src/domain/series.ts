import { v4 as createUuid } from 'uuid';

import { addDays, addMonths, getDaysBetween, getMonth, getMonthsBetween } from './dates';
import { getFirstDueDate } from './dueDates';
import {
  createEntry,
  editEntry,
  type EntryDraft,
  getDefaultGrossCents,
  toDraft,
} from './entryDraft';
import { getSource, type Ledger } from './ledger';
import { createPayout } from './payouts';
import { listOccurrences, type RepeatRule } from './recurrence';
import { hasReceipts } from './status';
import { compareStrings } from './text';
import type { CalendarDate, Entry, Source } from './types';

/** A draft to save as an edit of `entry`, or as a new entry without one. */
export interface PendingEntry {
  draft: EntryDraft;
  entry?: Entry;
}

/** The fields that a series edit copies as they are. The others depend on each entry's date. */
const COPIED_FIELDS = ['sourceId', 'type', 'times', 'installmentCount', 'method', 'note'] as const;

export function followsSourceValue(draft: EntryDraft, source: Source): boolean {
  return draft.grossCents === getDefaultGrossCents(source, draft);
}

export function followsSourceDeadline(draft: EntryDraft, source: Source): boolean {
  return draft.firstDueDate === getFirstDueDate(source, draft.serviceDate);
}

/** An overridden due date keeps its day of the month if payment is monthly, or else its delay. */
function moveDueDate(draft: EntryDraft, source: Source, date: CalendarDate): CalendarDate {
  if (followsSourceDeadline(draft, source)) {
    return getFirstDueDate(source, date);
  }
  const serviceMonth = getMonth(draft.serviceDate);
  const monthCount = getMonthsBetween(serviceMonth, getMonth(date));
  const isMonthly =
    date === addMonths(draft.serviceDate, monthCount) ||
    (source.deadlineRule !== 'daysAfter' && getMonth(draft.firstDueDate) > serviceMonth);
  return isMonthly
    ? addMonths(draft.firstDueDate, monthCount)
    : addDays(draft.firstDueDate, getDaysBetween(draft.serviceDate, date));
}

/** Copies `draft` to `serviceDate`, with that date's value and due date and with unpaid payouts. */
export function copyDraft(
  draft: EntryDraft,
  source: Source,
  serviceDate: CalendarDate,
): EntryDraft {
  const sourceCents = followsSourceValue(draft, source)
    ? getDefaultGrossCents(source, { ...draft, serviceDate })
    : null;
  return {
    ...draft,
    serviceDate,
    grossCents: sourceCents ?? draft.grossCents,
    firstDueDate: moveDueDate(draft, source, serviceDate),
    payouts: draft.payouts.map(createPayout),
  };
}

function listOtherSeriesEntries(ledger: Ledger, entry: Entry): Entry[] {
  if (entry.seriesId === null) {
    return [];
  }
  return [...ledger.entries.values()].filter(
    other => other.seriesId === entry.seriesId && other.id !== entry.id,
  );
}

/** Returns the dates of `rule`, less those that the current series of `entry` already has. */
export function listSeriesDates(
  ledger: Ledger,
  rule: RepeatRule,
  startDate: CalendarDate,
  entry?: Entry,
): CalendarDate[] {
  const others = entry ? listOtherSeriesEntries(ledger, entry) : [];
  const existingDates = new Set(others.map(other => other.serviceDate));
  return listOccurrences(rule, startDate).filter(date => !existingDates.has(date));
}

/** Plans a copy of `first.draft` on each of `dates`. A saved `first.entry` stays on its own date. */
export function planSeries(
  first: PendingEntry,
  source: Source,
  dates: CalendarDate[],
): PendingEntry[] {
  const copies = dates
    .filter(date => !first.entry || date !== first.draft.serviceDate)
    .map(date => ({ draft: copyDraft(first.draft, source, date) }));
  return first.entry ? [first, ...copies] : copies;
}

export function resolveEntry({ draft, entry }: PendingEntry): Entry {
  return entry ? editEntry(entry, draft) : createEntry(draft);
}

/** Returns the planned entries under one new `seriesId`. */
export function createSeries(plan: PendingEntry[]): Entry[] {
  const seriesId = createUuid();
  return plan.map(pending => ({ ...resolveEntry(pending), seriesId }));
}

/** Returns the later entries of the series, by date, except those with a receipt or paid payout. */
export function listFollowingEntries(ledger: Ledger, entry: Entry): Entry[] {
  return listOtherSeriesEntries(ledger, entry)
    .filter(other => other.serviceDate > entry.serviceDate)
    .filter(other => !hasReceipts(other) && other.payouts.every(payout => payout.paidAt === null))
    .sort((first, second) => compareStrings(first.serviceDate, second.serviceDate));
}

/** Moves each of `dates` as `oldDate` moved to `newDate`. Monthly dates stay one a month. */
function moveDates(
  dates: CalendarDate[],
  oldDate: CalendarDate,
  newDate: CalendarDate,
): CalendarDate[] {
  const getMonthCount = (date: CalendarDate) => getMonthsBetween(getMonth(oldDate), getMonth(date));
  const isMonthly = dates.every(date => date === addMonths(oldDate, getMonthCount(date)));
  return dates.map(date =>
    isMonthly
      ? addMonths(newDate, getMonthCount(date))
      : addDays(date, getDaysBetween(oldDate, newDate)),
  );
}

/** Plans the edit of `entry`, and applies only the fields that it changes to the following ones. */
export function planSeriesEdit(ledger: Ledger, entry: Entry, draft: EntryDraft): PendingEntry[] {
  const original = toDraft(entry);
  const isChanged = (field: keyof EntryDraft) =>
    JSON.stringify(original[field]) !== JSON.stringify(draft[field]);
  const hasSourceValue = (item: EntryDraft) =>
    followsSourceValue(item, getSource(ledger, item.sourceId));
  const hasSourceDeadline = (item: EntryDraft) =>
    followsSourceDeadline(item, getSource(ledger, item.sourceId));
  // A value that only followed its source to a new date or time is not an edit of that value.
  const isValueEdited = isChanged('grossCents') && ![original, draft].every(hasSourceValue);
  const isDueDateEdited = isChanged('firstDueDate') && ![original, draft].every(hasSourceDeadline);
  const copiedValues = Object.fromEntries(
    COPIED_FIELDS.filter(isChanged).map(field => [field, draft[field]]),
  );
  const followingEntries = listFollowingEntries(ledger, entry);
  const oldDates = followingEntries.map(following => following.serviceDate);
  const newDates = moveDates(oldDates, entry.serviceDate, draft.serviceDate);

  const edits = followingEntries.map((following, index) => {
    const current = toDraft(following);
    const serviceDate = newDates[index];
    const merged: EntryDraft = { ...current, ...copiedValues, serviceDate };
    const source = getSource(ledger, merged.sourceId);
    const valueBasis = isValueEdited ? draft : current;
    const sourceCents = hasSourceValue(valueBasis) ? getDefaultGrossCents(source, merged) : null;
    const dueBasis = isDueDateEdited ? draft : current;
    const firstDueDate = hasSourceDeadline(dueBasis)
      ? getFirstDueDate(source, serviceDate)
      : moveDueDate(dueBasis, source, serviceDate);
    const payouts = isChanged('payouts') ? draft.payouts.map(createPayout) : current.payouts;
    const grossCents = sourceCents ?? valueBasis.grossCents;
    return { entry: following, draft: { ...merged, grossCents, firstDueDate, payouts } };
  });
  return [{ entry, draft }, ...edits];
}
