import { buildEntry, buildReceipt, buildSource } from '../../test/builders';
import { createRange } from './collections';
import { addDays } from './dates';
import { createLedger } from './ledger';
import { DEFAULT_REMINDER_SETTINGS, planReminders } from './reminders';

const NOW = new Date(2027, 0, 15, 8).getTime();
const SHIFT_SETTINGS = { shiftLeadMinutes: 120, isOverdueEnabled: false };
const OVERDUE_SETTINGS = { shiftLeadMinutes: null, isOverdueEnabled: true };

function getTriggerDates(entries, settings) {
  return planReminders(createLedger([buildSource()], entries), settings, NOW).map(
    reminder => new Date(reminder.triggerAt),
  );
}

test('plans nothing until the user opts in', () => {
  const entries = [buildEntry({ serviceDate: '2027-01-20' })];
  expect(getTriggerDates(entries, DEFAULT_REMINDER_SETTINGS)).toEqual([]);
});

test('reminds of a shift by the lead time before it starts', () => {
  const entries = [buildEntry({ serviceDate: '2027-02-01', startTime: '01:00' })];
  expect(getTriggerDates(entries, SHIFT_SETTINGS)).toEqual([new Date(2027, 0, 31, 23)]);
});

test('skips a reminder whose time has passed', () => {
  const entries = [buildEntry({ serviceDate: '2027-01-15', startTime: '09:00' })];
  expect(getTriggerDates(entries, SHIFT_SETTINGS)).toEqual([]);
});

test('reminds of a payment on the morning after it was due', () => {
  const entries = [buildEntry({ dueDate: '2027-01-14' })];
  expect(getTriggerDates(entries, OVERDUE_SETTINGS)).toEqual([new Date(2027, 0, 15, 9)]);
});

test('reminds once of everything that a source owes on one date', () => {
  expect(getTriggerDates([buildEntry(), buildEntry()], OVERDUE_SETTINGS)).toHaveLength(1);
});

test('does not remind of a received payment', () => {
  const entries = [buildEntry({ receipts: [buildReceipt()] })];
  expect(getTriggerDates(entries, OVERDUE_SETTINGS)).toEqual([]);
});

test('keeps the earliest 64 reminders', () => {
  const entries = createRange(100).map(index =>
    buildEntry({ serviceDate: addDays('2027-01-16', 99 - index) }),
  );
  expect(getTriggerDates(entries, SHIFT_SETTINGS)).toEqual(
    createRange(64).map(index => new Date(2027, 0, 16 + index, 5)),
  );
});
