import { createRange, groupBy, sumBy } from './collections';
import { DAYS_PER_WEEK, getDatesOfMonth, getWeekday } from './dates';
import { compareStartTimes } from './entryFilters';
import { getIndexedEntries, type Ledger } from './ledger';
import { getShiftMinutes } from './shifts';
import type { CalendarDate, Entry, Month } from './types';

export interface CalendarMonth {
  /** Entries of every type, by start time. A day without entries has no key. */
  entriesByDate: ReadonlyMap<CalendarDate, Entry[]>;
  shiftCount: number;
  shiftMinutes: number;
}

export function isShift(entry: Entry): boolean {
  return entry.type === 'shift';
}

/** A shift belongs to its start day, with all of its hours. */
export function summarizeCalendarMonth(ledger: Ledger, month: Month): CalendarMonth {
  const entries = [...getIndexedEntries(ledger.byServiceMonth, month)].sort(compareStartTimes);
  const shifts = entries.filter(isShift);
  return {
    entriesByDate: groupBy(entries, entry => entry.serviceDate),
    shiftCount: shifts.length,
    shiftMinutes: sumBy(shifts, getShiftMinutes),
  };
}

/** Returns rows of seven days from Sunday, with null for a day of another month. */
export function getCalendarWeeks(month: Month): (CalendarDate | null)[][] {
  const dates = getDatesOfMonth(month);
  const offset = getWeekday(dates[0]);
  return createRange(Math.ceil((offset + dates.length) / DAYS_PER_WEEK)).map(weekIndex =>
    createRange(DAYS_PER_WEEK).map(
      weekday => dates[weekIndex * DAYS_PER_WEEK + weekday - offset] ?? null,
    ),
  );
}

/** Returns the day to select on opening `month`: today, or else its first day with an entry. */
export function getInitialDate(ledger: Ledger, month: Month, today: CalendarDate): CalendarDate {
  if (today.startsWith(month)) {
    return today;
  }
  const dates = getIndexedEntries(ledger.byServiceMonth, month).map(entry => entry.serviceDate);
  return dates.sort()[0] ?? `${month}-01`;
}
