import { addDays, getDaysBetween, getMonth } from './dates';
import { collectIndexedEntries, type Ledger } from './ledger';
import {
  getShiftMinutes,
  getShiftTimes,
  MINUTES_PER_DAY,
  type ShiftTimes,
  toMinutes,
} from './shifts';
import type { CalendarDate, Entry } from './types';

/** A shift ends at most this many days after its service date. */
const MAX_END_DAY_OFFSET = 2;

export interface ScheduledShift {
  serviceDate: CalendarDate;
  times: ShiftTimes | null;
}

/** Shifts that only touch do not overlap, and neither do shifts without times. */
export function areShiftsOverlapping(first: ScheduledShift, second: ScheduledShift): boolean {
  if (first.times === null || second.times === null) {
    return false;
  }
  const startGapMinutes =
    getDaysBetween(first.serviceDate, second.serviceDate) * MINUTES_PER_DAY +
    toMinutes(second.times.startTime) -
    toMinutes(first.times.startTime);
  return (
    startGapMinutes < getShiftMinutes(first.times) &&
    -startGapMinutes < getShiftMinutes(second.times)
  );
}

/** Returns the saved shifts that overlap `shift`, apart from the entry `excludedId`. */
export function findOverlappingShifts(
  ledger: Ledger,
  shift: ScheduledShift,
  excludedId?: string,
): Entry[] {
  const firstDate = addDays(shift.serviceDate, -MAX_END_DAY_OFFSET);
  const lastDate = addDays(shift.serviceDate, MAX_END_DAY_OFFSET);
  const months = [getMonth(firstDate), getMonth(lastDate)];
  return collectIndexedEntries(ledger.byServiceMonth, months).filter(
    entry =>
      entry.id !== excludedId &&
      entry.serviceDate >= firstDate &&
      entry.serviceDate <= lastDate &&
      areShiftsOverlapping(shift, { serviceDate: entry.serviceDate, times: getShiftTimes(entry) }),
  );
}
