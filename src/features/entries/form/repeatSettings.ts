import { getWeekday } from '../../../domain/dates';
import type { EntryDraft } from '../../../domain/entryDraft';
import {
  getSeriesEndDate,
  getWeekdayOrdinal,
  LAST_ORDINAL,
  type RepeatFrequency,
} from '../../../domain/recurrence';
import type { CalendarDate } from '../../../domain/types';

const INITIAL_MONTH_COUNT = 3;
/** The interval of a 12x36 rota. */
const INITIAL_INTERVAL_DAYS = 2;
const MAX_NUMBERED_ORDINAL = 4;

/** A `RepeatRule` with the fields of every frequency, so that switching between them loses nothing. */
export interface RepeatSettings {
  frequency: RepeatFrequency;
  weekdays: number[];
  intervalWeeks: number;
  ordinals: number[];
  intervalDays: number;
  endDate: CalendarDate;
  dates: CalendarDate[];
}

/** Returns settings under which every frequency includes the draft's own date. */
export function createRepeatSettings({ type, serviceDate }: EntryDraft): RepeatSettings {
  const ordinal = getWeekdayOrdinal(serviceDate);
  return {
    frequency: type === 'salary' ? 'monthly' : 'weekly',
    weekdays: [getWeekday(serviceDate)],
    intervalWeeks: 1,
    ordinals: [ordinal > MAX_NUMBERED_ORDINAL ? LAST_ORDINAL : ordinal],
    intervalDays: INITIAL_INTERVAL_DAYS,
    endDate: getSeriesEndDate(serviceDate, INITIAL_MONTH_COUNT),
    dates: [serviceDate],
  };
}

export function toggleItem<Item>(items: Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter(other => other !== item) : [...items, item];
}
