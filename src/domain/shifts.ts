import { isWeekend, padTwoDigits } from './dates';
import { MAX_SHIFT_MINUTES } from './limits';
import { scaleCents } from './money';
import type { CalendarDate, ClockTime, Entry, Source } from './types';

export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
export const DEFAULT_SHIFT_MINUTES = 12 * MINUTES_PER_HOUR;
export const DAY_SHIFT_START: ClockTime = '07:00';
export const NIGHT_SHIFT_START: ClockTime = '19:00';
/** A shift that starts at or after this time earns the night value. */
const NIGHT_VALUE_START: ClockTime = '18:00';

export interface ShiftTimes {
  startTime: ClockTime;
  endTime: ClockTime;
  endDayOffset: number;
}

type TimeFields = Pick<Entry, 'startTime' | 'endTime' | 'endDayOffset'>;

/** Returns the minutes since midnight. */
export function toMinutes(time: ClockTime): number {
  return Number(time.slice(0, 2)) * MINUTES_PER_HOUR + Number(time.slice(3));
}

/** Takes the minutes since midnight. Whole days are dropped. */
function toClockTime(minutes: number): ClockTime {
  const hour = Math.floor((minutes % MINUTES_PER_DAY) / MINUTES_PER_HOUR);
  return `${padTwoDigits(hour)}:${padTwoDigits(minutes % MINUTES_PER_HOUR)}`;
}

/** An `endTime` at or before `startTime` is on the next day. */
export function createShiftTimes(startTime: ClockTime, endTime: ClockTime): ShiftTimes {
  return { startTime, endTime, endDayOffset: endTime <= startTime ? 1 : 0 };
}

export function createShiftTimesFromDuration(startTime: ClockTime, minutes: number): ShiftTimes {
  const endMinutes = toMinutes(startTime) + minutes;
  return {
    startTime,
    endTime: toClockTime(endMinutes),
    endDayOffset: Math.floor(endMinutes / MINUTES_PER_DAY),
  };
}

export function getShiftTimes({ startTime, endTime, endDayOffset }: TimeFields): ShiftTimes | null {
  return startTime === null || endTime === null ? null : { startTime, endTime, endDayOffset };
}

/** Returns the duration by the clock, or 0 for an entry without times. */
export function getShiftMinutes({ startTime, endTime, endDayOffset }: TimeFields): number {
  if (startTime === null || endTime === null) {
    return 0;
  }
  return endDayOffset * MINUTES_PER_DAY + toMinutes(endTime) - toMinutes(startTime);
}

/** Replaces the end time. A shift of more than a day stays one if the new end allows it. */
export function changeEndTime(times: ShiftTimes, endTime: ClockTime): ShiftTimes {
  const shorter = createShiftTimes(times.startTime, endTime);
  const longer = { ...shorter, endDayOffset: shorter.endDayOffset + 1 };
  const isLonger =
    getShiftMinutes(times) > MINUTES_PER_DAY && getShiftMinutes(longer) <= MAX_SHIFT_MINUTES;
  return isLonger ? longer : shorter;
}

export function isNightShift({ startTime }: Pick<Entry, 'startTime'>): boolean {
  return startTime !== null && startTime >= NIGHT_VALUE_START;
}

/** Returns what `source` pays for a shift, pro-rated by duration, or null if it has no value. */
export function getShiftValueCents(
  source: Source,
  serviceDate: CalendarDate,
  times: ShiftTimes | null,
): number | null {
  const valueCents =
    (isWeekend(serviceDate) ? source.weekendValueCents : null) ??
    (times && isNightShift(times) ? source.nightValueCents : null) ??
    source.defaultValueCents;
  if (valueCents === null || times === null) {
    return valueCents;
  }
  return scaleCents(valueCents, getShiftMinutes(times), source.defaultDurationMinutes);
}
