import { getBusinessDayOfMonth, getBusinessDayOnOrAfter, isBusinessDay } from './businessDays';

test.each([
  ['Carnival Monday', '2027-02-08'],
  ['Carnival Tuesday', '2027-02-09'],
  ['Good Friday', '2027-03-26'],
  ['Good Friday before the latest Easter', '2038-04-23'],
  ['Good Friday in a year with the week correction', '2049-04-16'],
  ['Corpus Christi', '2027-05-27'],
  ['Tiradentes', '2027-04-21'],
  ['Black Consciousness Day', '2026-11-20'],
  ['Saturday', '2027-01-09'],
])('%s is not a business day', (_name, date) => {
  expect(isBusinessDay(date)).toBe(false);
});

test('November 20 is a business day before 2024', () => {
  expect(isBusinessDay('2023-11-20')).toBe(true);
});

test('the business day after Carnival weekend is Ash Wednesday', () => {
  expect(getBusinessDayOnOrAfter('2027-02-06')).toBe('2027-02-10');
});

test('an ordinal beyond the month is its last business day', () => {
  expect(getBusinessDayOfMonth('2027-02', 20)).toBe('2027-02-26');
});
