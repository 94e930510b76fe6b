import { addDays, getDatesOfMonth, getYear, isWeekend } from './dates';
import type { CalendarDate, Month } from './types';

const FIXED_HOLIDAYS = ['01-01', '04-21', '05-01', '09-07', '10-12', '11-02', '11-15', '12-25'];
/** Black Consciousness Day, a national holiday by Law 14.759/2023. */
const NOVEMBER_20_FIRST_YEAR = 2024;
/** Days from Easter Sunday to Carnival Monday and Tuesday, Good Friday and Corpus Christi. */
const EASTER_OFFSETS = [-48, -47, -2, 60];

/** The anonymous Gregorian algorithm (Meeus, Jones, Butcher). */
function getEasterSunday(year: number): CalendarDate {
  const cycleYear = year % 19;
  const century = Math.floor(year / 100);
  const centuryYear = year % 100;
  const lunarCorrection = Math.floor((century - Math.floor((century + 8) / 25) + 1) / 3);
  const fullMoonOffset =
    (19 * cycleYear + century - Math.floor(century / 4) - lunarCorrection + 15) % 30;
  const leapCorrection = 2 * (century % 4) + 2 * Math.floor(centuryYear / 4) - (centuryYear % 4);
  const sundayOffset = (32 + leapCorrection - fullMoonOffset) % 7;
  const weekCorrection = Math.floor((cycleYear + 11 * fullMoonOffset + 22 * sundayOffset) / 451);
  return addDays(`${year}-03-22`, fullMoonOffset + sundayOffset - 7 * weekCorrection);
}

/** Returns the national holidays on which banks close, in no particular order. */
function getBankHolidays(year: number): CalendarDate[] {
  const easterSunday = getEasterSunday(year);
  return [
    ...FIXED_HOLIDAYS.map(day => `${year}-${day}`),
    ...(year >= NOVEMBER_20_FIRST_YEAR ? [`${year}-11-20`] : []),
    ...EASTER_OFFSETS.map(offset => addDays(easterSunday, offset)),
  ];
}

export function isBusinessDay(date: CalendarDate): boolean {
  return !isWeekend(date) && !getBankHolidays(getYear(date)).includes(date);
}

export function getBusinessDayOnOrAfter(date: CalendarDate): CalendarDate {
  return isBusinessDay(date) ? date : getBusinessDayOnOrAfter(addDays(date, 1));
}

/** `ordinal` is 1-based, and is clamped to the last business day of `month`. */
export function getBusinessDayOfMonth(month: Month, ordinal: number): CalendarDate {
  const holidays = getBankHolidays(getYear(month));
  const dates = getDatesOfMonth(month).filter(date => !isWeekend(date) && !holidays.includes(date));
  return dates[Math.min(ordinal, dates.length) - 1];
}
