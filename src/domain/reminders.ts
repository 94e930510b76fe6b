import { addDays, getMonth, toCalendarDate } from './dates';
import { collectIndexedEntries, type Ledger, type MonthIndex } from './ledger';
import { isInstallmentOpen } from './receipts';
import { DAY_SHIFT_START } from './shifts';
import type { CalendarDate, ClockTime, Entry, Timestamp } from './types';

/** iOS keeps at most this many pending notifications of an app. */
export const MAX_REMINDER_COUNT = 64;
const OVERDUE_REMINDER_TIME: ClockTime = '09:00';
const MILLISECONDS_PER_MINUTE = 60_000;

export interface ReminderSettings {
  /** How long before a shift to remind, or null for no shift reminders. */
  shiftLeadMinutes: number | null;
  isOverdueEnabled: boolean;
}

export const DEFAULT_REMINDER_SETTINGS: ReminderSettings = {
  shiftLeadMinutes: null,
  isOverdueEnabled: false,
};

export interface Reminder {
  id: string;
  kind: 'shift' | 'overdue';
  sourceId: string;
  /** The shift's date, or the due date. */
  date: CalendarDate;
  startTime: ClockTime | null;
  triggerAt: Timestamp;
}

function toLocalTimestamp(date: CalendarDate, time: ClockTime): Timestamp {
  return new Date(`${date}T${time}:00`).getTime();
}

function collectEntriesFrom(index: MonthIndex, date: CalendarDate): Entry[] {
  return collectIndexedEntries(
    index,
    [...index.keys()].filter(month => month >= getMonth(date)),
  );
}

/** A shift without times is treated as a day shift. */
function planShiftReminders(ledger: Ledger, today: CalendarDate, leadMinutes: number): Reminder[] {
  return collectEntriesFrom(ledger.byServiceMonth, today)
    .filter(entry => entry.type === 'shift')
    .map(({ id, sourceId, serviceDate, startTime }) => ({
      id: `shift:${id}`,
      kind: 'shift',
      sourceId,
      date: serviceDate,
      startTime,
      triggerAt:
        toLocalTimestamp(serviceDate, startTime ?? DAY_SHIFT_START) -
        leadMinutes * MILLISECONDS_PER_MINUTE,
    }));
}

/** One reminder covers everything that a source owes on one due date. */
function planOverdueReminders(ledger: Ledger, today: CalendarDate): Reminder[] {
  const reminders = new Map<string, Reminder>();
  const entries = collectEntriesFrom(ledger.openByDueMonth, addDays(today, -1));
  for (const { sourceId, installments } of entries) {
    for (const { dueDate } of installments.filter(isInstallmentOpen)) {
      const id = `overdue:${sourceId}:${dueDate}`;
      const triggerAt = toLocalTimestamp(addDays(dueDate, 1), OVERDUE_REMINDER_TIME);
      reminders.set(id, {
        id,
        kind: 'overdue',
        sourceId,
        date: dueDate,
        startTime: null,
        triggerAt,
      });
    }
  }
  return [...reminders.values()];
}

/** Returns the earliest reminders after `now`, in order. */
export function planReminders(
  ledger: Ledger,
  settings: ReminderSettings,
  now: Timestamp,
): Reminder[] {
  const today = toCalendarDate(new Date(now));
  const { shiftLeadMinutes, isOverdueEnabled } = settings;
  return [
    ...(shiftLeadMinutes === null ? [] : planShiftReminders(ledger, today, shiftLeadMinutes)),
    ...(isOverdueEnabled ? planOverdueReminders(ledger, today) : []),
  ]
    .filter(reminder => reminder.triggerAt > now)
    .sort((first, second) => first.triggerAt - second.triggerAt)
    .slice(0, MAX_REMINDER_COUNT);
}
