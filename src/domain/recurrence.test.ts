import { getSeriesEndDate, LAST_ORDINAL, listOccurrences, validateRepeatRule } from './recurrence';

const MONDAY = '2027-01-11';

test.each([
  [
    { frequency: 'weekly', weekdays: [2, 4], intervalWeeks: 1, endDate: '2027-01-19' },
    ['2027-01-12', '2027-01-14', '2027-01-19'],
  ],
  [
    { frequency: 'weekly', weekdays: [0], intervalWeeks: 2, endDate: '2027-02-14' },
    ['2027-01-17', '2027-01-31', '2027-02-14'],
  ],
  [
    { frequency: 'nthWeekdays', weekdays: [6], ordinals: [2, 4], endDate: '2027-02-28' },
    ['2027-01-23', '2027-02-13', '2027-02-27'],
  ],
  [
    { frequency: 'nthWeekdays', weekdays: [6], ordinals: [4, LAST_ORDINAL], endDate: '2027-02-28' },
    ['2027-01-23', '2027-01-30', '2027-02-27'],
  ],
  [
    { frequency: 'everyNDays', intervalDays: 2, endDate: '2027-01-16' },
    ['2027-01-11', '2027-01-13', '2027-01-15'],
  ],
  [
    { frequency: 'pickedDates', dates: ['2027-02-01', '2027-01-20', '2027-02-01'] },
    ['2027-01-20', '2027-02-01'],
  ],
])('lists the dates of %j', (rule, expected) => {
  expect(listOccurrences(rule, MONDAY)).toEqual(expected);
});

test('monthly from January 31 returns to the end of each month', () => {
  expect(listOccurrences({ frequency: 'monthly', endDate: '2027-04-30' }, '2027-01-31')).toEqual([
    '2027-01-31',
    '2027-02-28',
    '2027-03-31',
    '2027-04-30',
  ]);
});

test('the longest series has 52 Tuesdays', () => {
  const rule = {
    frequency: 'weekly',
    weekdays: [2],
    intervalWeeks: 1,
    endDate: getSeriesEndDate(MONDAY),
  };
  expect(validateRepeatRule(rule, MONDAY)).toBeNull();
  expect(listOccurrences(rule, MONDAY)).toHaveLength(52);
});

test.each([
  ['repeatEmpty', { frequency: 'weekly', weekdays: [], intervalWeeks: 1, endDate: '2027-03-01' }],
  ['repeatEmpty', { frequency: 'everyNDays', intervalDays: 2, endDate: '2026-12-01' }],
  ['repeatTooLong', { frequency: 'monthly', endDate: '2028-01-11' }],
  ['repeatTooLong', { frequency: 'pickedDates', dates: ['2028-02-01'] }],
])('reports %s for %j', (expected, rule) => {
  expect(validateRepeatRule(rule, MONDAY)).toBe(expected);
});
