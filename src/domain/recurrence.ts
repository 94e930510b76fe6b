import { createRange } from './collections';
import {
  addDays,
  addMonths,
  DAYS_PER_WEEK,
  getDayOfMonth,
  getDaysBetween,
  getMonth,
  getWeekday,
} from './dates';
import { MAX_DATE, MAX_SERIES_MONTHS } from './limits';
import type { CalendarDate } from './types';

export const REPEAT_FREQUENCIES = [
  'weekly',
  'nthWeekdays',
  'everyNDays',
  'monthly',
  'pickedDates',
] as const;
export type RepeatFrequency = (typeof REPEAT_FREQUENCIES)[number];

/** The ordinal of a month's last occurrence of a weekday, whether it is the fourth or the fifth. */
export const LAST_ORDINAL = -1;

/** Weekdays run from 0 for Sunday. `endDate` is inclusive. */
export type RepeatRule =
  | { frequency: 'weekly'; weekdays: number[]; intervalWeeks: number; endDate: CalendarDate }
  | { frequency: 'nthWeekdays'; weekdays: number[]; ordinals: number[]; endDate: CalendarDate }
  | { frequency: 'everyNDays'; intervalDays: number; endDate: CalendarDate }
  | { frequency: 'monthly'; endDate: CalendarDate }
  | { frequency: 'pickedDates'; dates: CalendarDate[] };

export type RepeatError = 'repeatEmpty' | 'repeatTooLong';

/** Returns the last day of `monthCount` months from `startDate`. The default is the limit. */
export function getSeriesEndDate(
  startDate: CalendarDate,
  monthCount = MAX_SERIES_MONTHS,
): CalendarDate {
  const endDate = addDays(addMonths(startDate, monthCount), -1);
  return endDate < MAX_DATE ? endDate : MAX_DATE;
}

/** Returns 1 for the first occurrence of the date's weekday in its month, up to 5. */
export function getWeekdayOrdinal(date: CalendarDate): number {
  return Math.ceil(getDayOfMonth(date) / DAYS_PER_WEEK);
}

function matchesOrdinal(date: CalendarDate, ordinal: number): boolean {
  return ordinal === LAST_ORDINAL
    ? getMonth(addDays(date, DAYS_PER_WEEK)) !== getMonth(date)
    : getWeekdayOrdinal(date) === ordinal;
}

function listDays(startDate: CalendarDate, endDate: CalendarDate): CalendarDate[] {
  const limit = getSeriesEndDate(startDate);
  const dayCount = getDaysBetween(startDate, endDate < limit ? endDate : limit) + 1;
  return createRange(dayCount).map(offset => addDays(startDate, offset));
}

/** Returns the dates of `rule` in order. A pattern starts at its first match from `startDate`. */
export function listOccurrences(rule: RepeatRule, startDate: CalendarDate): CalendarDate[] {
  switch (rule.frequency) {
    case 'weekly':
      // Weeks count from `startDate`, so the first match of each weekday is never skipped.
      return listDays(startDate, rule.endDate).filter(
        (date, offset) =>
          rule.weekdays.includes(getWeekday(date)) &&
          Math.floor(offset / DAYS_PER_WEEK) % rule.intervalWeeks === 0,
      );
    case 'nthWeekdays':
      return listDays(startDate, rule.endDate).filter(
        date =>
          rule.weekdays.includes(getWeekday(date)) &&
          rule.ordinals.some(ordinal => matchesOrdinal(date, ordinal)),
      );
    case 'everyNDays':
      return listDays(startDate, rule.endDate).filter(
        (_, offset) => offset % rule.intervalDays === 0,
      );
    case 'monthly':
      return createRange(MAX_SERIES_MONTHS)
        .map(offset => addMonths(startDate, offset))
        .filter(date => date <= rule.endDate);
    case 'pickedDates':
      return [...new Set(rule.dates)].sort();
  }
}

export function validateRepeatRule(rule: RepeatRule, startDate: CalendarDate): RepeatError | null {
  const limit = getSeriesEndDate(startDate);
  const boundDates = rule.frequency === 'pickedDates' ? rule.dates : [rule.endDate];
  if (boundDates.some(date => date > limit)) {
    return 'repeatTooLong';
  }
  return listOccurrences(rule, startDate).length === 0 ? 'repeatEmpty' : null;
}
