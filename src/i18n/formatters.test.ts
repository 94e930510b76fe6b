import { createFormatters } from './formatters';

test.each([
  ['medium', '13 fev 2027', 'Feb 13, 2027'],
  ['shortWithWeekday', 'sáb, 13 fev', 'Sat, Feb 13'],
  ['longHeading', 'Sábado, 13 de fevereiro', 'Saturday, February 13'],
])('formats the %s date style in both languages', (style, portuguese, english) => {
  expect(createFormatters('pt-BR').formatDate('2027-02-13', style)).toBe(portuguese);
  expect(createFormatters('en').formatDate('2027-02-13', style)).toBe(english);
});

test('capitalizes a Portuguese month', () => {
  expect(createFormatters('pt-BR').formatMonth('2027-01')).toBe('Janeiro de 2027');
});

test('shows the minutes of a duration only when there are any', () => {
  const { formatDuration } = createFormatters('en');
  expect([720, 390].map(formatDuration)).toEqual(['12\u00a0h', '6\u00a0h\u00a030']);
});

test('masks money while amounts are hidden', () => {
  expect(createFormatters('pt-BR', true).formatMoney(120000)).not.toMatch(/\d/);
});
