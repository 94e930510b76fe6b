import fc from 'fast-check';

import {
  addDays,
  addMonths,
  addMonthsToMonth,
  getDateInMonth,
  getDaysBetween,
  getWeekday,
  isValidDate,
  isValidMonth,
  toCalendarDate,
  toLocalDate,
} from './dates';

test('toCalendarDate returns the local date late in the evening', () => {
  expect(toCalendarDate(new Date(2027, 0, 31, 22, 30))).toBe('2027-01-31');
});

test.each([
  ['2027-01-31', 1, '2027-02-28'],
  ['2028-01-31', 1, '2028-02-29'],
  ['2027-01-31', 2, '2027-03-31'],
  ['2027-01-15', -1, '2026-12-15'],
])('addMonths(%s, %d) is %s', (date, monthCount, expected) => {
  expect(addMonths(date, monthCount)).toBe(expected);
});

test.each([
  ['1999-12', false],
  ['2000-01', true],
  ['2099-12', true],
  ['2100-01', false],
])('isValidMonth(%s) is %s', (month, expected) => {
  expect(isValidMonth(month)).toBe(expected);
});

test('addMonthsToMonth crosses a year', () => {
  expect(addMonthsToMonth('2026-12', 1)).toBe('2027-01');
});

test('getDateInMonth clamps to the last day', () => {
  expect(getDateInMonth('2027-02', 31)).toBe('2027-02-28');
});

test('getWeekday counts from Sunday', () => {
  expect(getWeekday('2027-01-10')).toBe(0);
});

test.each([
  ['2000-01-01', true],
  ['2099-12-31', true],
  ['1999-12-31', false],
  ['2100-01-01', false],
  ['2027-02-29', false],
  ['2027-1-5', false],
])('isValidDate(%s) is %s', (text, expected) => {
  expect(isValidDate(text)).toBe(expected);
});

test('every date survives day arithmetic and conversion to a Date', () => {
  const property = fc.property(fc.nat(36524), dayCount => {
    const date = addDays('2000-01-01', dayCount);
    expect(getDaysBetween('2000-01-01', date)).toBe(dayCount);
    expect(toCalendarDate(toLocalDate(date))).toBe(date);
  });
  fc.assert(property, { seed: 1 });
});
