import type { Entry } from '../../domain/types';

/** Returns "19:00–07:00 (+1)", or null for an entry without times. */
export function formatShiftTimes({
  startTime,
  endTime,
  endDayOffset,
}: Pick<Entry, 'startTime' | 'endTime' | 'endDayOffset'>): string | null {
  if (startTime === null) {
    return null;
  }
  return `${startTime}–${endTime}${endDayOffset > 0 ? `\u00a0(+${endDayOffset})` : ''}`;
}
