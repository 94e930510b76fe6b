import { groupBy } from './collections';
import type { Ledger } from './ledger';
import type { CalendarDate, ClockTime, Entry, EntryType } from './types';

export interface RowLocation {
  /** Null in a CSV file. */
  sheet: string | null;
  rowNumber: number;
}

/** A spreadsheet row, as the server read it. */
export interface ImportRow extends RowLocation {
  date: CalendarDate;
  /** The source's name as written. Empty if the file has none. */
  source: string;
  grossCents: number;
  type: EntryType;
  start: ClockTime | null;
  end: ClockTime | null;
  endDayOffset: number;
  dueDate: CalendarDate | null;
  /** False if the row's table does not say what was received. */
  hasStatus: boolean;
  isReceived: boolean;
  receivedDate: CalendarDate | null;
  colleague: string | null;
  payoutCents: number | null;
  note: string | null;
}

function getMatchKey(date: CalendarDate, grossCents: number, sourceId = ''): string {
  return `${date} ${grossCents} ${sourceId}`;
}

/**
 * Returns the rows that the ledger already has: same source, date and gross, and no conflicting
 * start time. An entry matches one row at most, so two identical rows need two entries.
 */
export function findExistingRows(
  rows: readonly ImportRow[],
  ledger: Ledger,
  getSourceId: (row: ImportRow) => string | undefined,
): Set<ImportRow> {
  const unmatchedEntries = groupBy(ledger.entries.values(), entry =>
    getMatchKey(entry.serviceDate, entry.grossCents, entry.sourceId),
  );
  const existingRows = new Set<ImportRow>();

  function matchRows(isMatch: (row: ImportRow, entry: Entry) => boolean) {
    for (const row of rows.filter(candidate => !existingRows.has(candidate))) {
      const entries = unmatchedEntries.get(getMatchKey(row.date, row.grossCents, getSourceId(row)));
      const index = entries?.findIndex(entry => isMatch(row, entry)) ?? -1;
      if (index >= 0) {
        entries?.splice(index, 1);
        existingRows.add(row);
      }
    }
  }

  matchRows((row, entry) => row.start === entry.startTime);
  matchRows((row, entry) => row.start === null || entry.startTime === null);
  return existingRows;
}

/**
 * Maps source names to the source that an earlier import gave to most of their rows. This finds
 * a source that was linked by hand or renamed since, which no comparison of names can.
 */
export function inferImportedSourceIds(
  rows: readonly ImportRow[],
  ledger: Ledger,
): Map<string, string> {
  const importedEntries = [...ledger.entries.values()].filter(({ origin }) => origin === 'import');
  const entriesByKey = groupBy(importedEntries, entry =>
    getMatchKey(entry.serviceDate, entry.grossCents),
  );
  const sourceIds = new Map<string, string>();
  for (const [name, sourceRows] of groupBy(rows, row => row.source)) {
    const candidateIds = sourceRows.flatMap(row => {
      const entries = entriesByKey.get(getMatchKey(row.date, row.grossCents)) ?? [];
      return [...new Set(entries.map(entry => entry.sourceId))];
    });
    const [mostFrequent = []] = [...groupBy(candidateIds, id => id).values()].sort(
      (first, second) => second.length - first.length,
    );
    if (mostFrequent.length > sourceRows.length / 2) {
      sourceIds.set(name, mostFrequent[0]);
    }
  }
  return sourceIds;
}
