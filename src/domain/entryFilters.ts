import { getIndexedEntries, type Ledger } from './ledger';
import { getEntryStatus, type PaymentStatus } from './status';
import { compareStrings, foldText, normalizeText } from './text';
import type { CalendarDate, Entry, EntryType, Month } from './types';

/** An absent criterion matches every entry. */
export interface EntryFilter {
  /** The service month. */
  month?: Month;
  type?: EntryType;
  sourceId?: string;
  status?: PaymentStatus;
  /** Words that the note must all contain, ignoring case and accents. */
  query?: string;
}

function containsWords(note: string | null, words: string[]): boolean {
  if (note === null) {
    return false;
  }
  const foldedNote = foldText(note);
  return words.every(word => foldedNote.includes(word));
}

/** Orders by start time within a day. Entries without times come last. */
export function compareStartTimes(first: Entry, second: Entry): number {
  return (
    compareStrings(first.startTime ?? '24:00', second.startTime ?? '24:00') ||
    first.createdAt - second.createdAt ||
    compareStrings(first.id, second.id)
  );
}

/** Returns the matching entries, latest service date first. */
export function filterEntries(ledger: Ledger, filter: EntryFilter, today: CalendarDate): Entry[] {
  const { month, type, sourceId, status, query = '' } = filter;
  const words = normalizeText(query).split(' ').filter(Boolean);
  const entries = month
    ? getIndexedEntries(ledger.byServiceMonth, month)
    : [...ledger.entries.values()];
  return entries
    .filter(
      entry =>
        (!type || entry.type === type) &&
        (!sourceId || entry.sourceId === sourceId) &&
        (!status || getEntryStatus(entry, today) === status) &&
        (words.length === 0 || containsWords(entry.note, words)),
    )
    .sort((a, b) => compareStrings(b.serviceDate, a.serviceDate) || compareStartTimes(a, b));
}
