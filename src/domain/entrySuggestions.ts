import { groupBy } from './collections';
import type { Ledger } from './ledger';
import {
  createShiftTimesFromDuration,
  DAY_SHIFT_START,
  DEFAULT_SHIFT_MINUTES,
  getShiftTimes,
  type ShiftTimes,
} from './shifts';
import { compareNames, compareStrings } from './text';
import type { Entry, Source } from './types';

/** The number of a source's latest shifts that decide its usual times. */
const RECENT_SHIFT_COUNT = 10;

function compareNewestFirst(first: Entry, second: Entry): number {
  return (
    second.createdAt - first.createdAt || compareStrings(second.serviceDate, first.serviceDate)
  );
}

function listShiftsNewestFirst(ledger: Ledger): Entry[] {
  return [...ledger.entries.values()]
    .filter(entry => entry.type === 'shift')
    .sort(compareNewestFirst);
}

/** Returns the sources that are not archived, by name. */
export function listActiveSources(ledger: Ledger): Source[] {
  return [...ledger.sources.values()]
    .filter(source => !source.archived)
    .sort((first, second) => compareNames(first.name, second.name));
}

/** Returns the active source of the last shift recorded, or else the first active source. */
export function suggestSource(ledger: Ledger): Source | undefined {
  const lastShift = listShiftsNewestFirst(ledger).find(
    entry => ledger.sources.get(entry.sourceId)?.archived === false,
  );
  return lastShift ? ledger.sources.get(lastShift.sourceId) : listActiveSources(ledger)[0];
}

/** Returns the most frequent times of the source's recent shifts, or else a day shift. */
export function suggestShiftTimes(ledger: Ledger, source: Source | undefined): ShiftTimes {
  const recentTimes = listShiftsNewestFirst(ledger)
    .filter(entry => entry.sourceId === source?.id)
    .map(getShiftTimes)
    .filter(times => times !== null)
    .slice(0, RECENT_SHIFT_COUNT);
  const groups = [...groupBy(recentTimes, times => JSON.stringify(times)).values()];
  const [mostFrequent] = groups.sort((first, second) => second.length - first.length);
  const minutes = source?.defaultDurationMinutes ?? DEFAULT_SHIFT_MINUTES;
  return mostFrequent?.[0] ?? createShiftTimesFromDuration(DAY_SHIFT_START, minutes);
}
