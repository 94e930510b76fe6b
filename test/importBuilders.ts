import type { ImportRow } from '../src/domain/importRows';

/** Builds an unpaid row with the source, date, times and gross of `buildEntry()`. */
export function buildImportRow(overrides: Partial<ImportRow> = {}): ImportRow {
  return {
    sheet: null,
    rowNumber: 2,
    date: '2027-01-05',
    source: 'Hospital Santa Clara',
    grossCents: 120000,
    type: 'shift',
    start: '07:00',
    end: '19:00',
    endDayOffset: 0,
    dueDate: null,
    hasStatus: true,
    isReceived: false,
    receivedDate: null,
    colleague: null,
    payoutCents: null,
    note: null,
    ...overrides,
  };
}
