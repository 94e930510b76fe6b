import { addDays as addDaysToDate } from 'date-fns/addDays';
import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';

import { createRange } from './collections';
import { MAX_DATE, MIN_DATE } from './limits';
import type { CalendarDate, Month } from './types';

const SUNDAY = 0;
export const SATURDAY = 6;
export const DAYS_PER_WEEK = 7;
const MONTHS_PER_YEAR = 12;

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns the date that the device's calendar shows at the instant `date`. */
export function toCalendarDate(date: Date): CalendarDate {
  return `${date.getFullYear()}-${padTwoDigits(date.getMonth() + 1)}-${padTwoDigits(date.getDate())}`;
}

/** Returns local noon, which exists on every day, whatever the daylight-saving rules. */
export function toLocalDate(date: CalendarDate): Date {
  return new Date(getYear(date), Number(date.slice(5, 7)) - 1, getDayOfMonth(date), 12);
}

/** Whether `text` names an existing date from `MIN_DATE` to `MAX_DATE`. */
export function isValidDate(text: string): boolean {
  return text >= MIN_DATE && text <= MAX_DATE && toCalendarDate(toLocalDate(text)) === text;
}

/** Whether `year` is within the limits of a date. */
export function isValidYear(year: number): boolean {
  return year >= getYear(MIN_DATE) && year <= getYear(MAX_DATE);
}

export function isValidMonth(month: Month): boolean {
  return isValidYear(getYear(month));
}

export function getYear(date: CalendarDate | Month): number {
  return Number(date.slice(0, 4));
}

export function getMonth(date: CalendarDate): Month {
  return date.slice(0, 7);
}

export function getDayOfMonth(date: CalendarDate): number {
  return Number(date.slice(8));
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: CalendarDate): number {
  return toLocalDate(date).getDay();
}

export function isWeekend(date: CalendarDate): boolean {
  const weekday = getWeekday(date);
  return weekday === SATURDAY || weekday === SUNDAY;
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDaysToDate(toLocalDate(date), dayCount));
}

/** Keeps the day of the month, clamped to the last day of a shorter month. */
export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return toCalendarDate(addMonthsToDate(toLocalDate(date), monthCount));
}

export function addMonthsToMonth(month: Month, monthCount: number): Month {
  return getMonth(addMonths(`${month}-01`, monthCount));
}

/** Negative when `end` precedes `start`. */
export function getDaysBetween(start: CalendarDate, end: CalendarDate): number {
  return differenceInCalendarDays(toLocalDate(end), toLocalDate(start));
}

/** Negative when `end` precedes `start`. */
export function getMonthsBetween(start: Month, end: Month): number {
  return differenceInCalendarMonths(toLocalDate(`${end}-01`), toLocalDate(`${start}-01`));
}

export function getDaysInMonth(month: Month): number {
  return lastDayOfMonth(toLocalDate(`${month}-01`)).getDate();
}

/** Clamps `day` to the last day of `month`. */
export function getDateInMonth(month: Month, day: number): CalendarDate {
  return `${month}-${padTwoDigits(Math.min(day, getDaysInMonth(month)))}`;
}

export function getDatesOfMonth(month: Month): CalendarDate[] {
  return createRange(getDaysInMonth(month)).map(index => `${month}-${padTwoDigits(index + 1)}`);
}

export function getMonthsOfYear(year: number): Month[] {
  return createRange(MONTHS_PER_YEAR).map(index => `${year}-${padTwoDigits(index + 1)}`);
}
