import { assignField, getColumnLetters } from './columnMapping';

it('takes a field from the column that had it', () => {
  expect(assignField(['date', 'gross', null], 2, 'gross')).toEqual(['date', null, 'gross']);
});

it('names columns as a spreadsheet does', () => {
  expect([0, 25, 26, 99].map(getColumnLetters)).toEqual(['A', 'Z', 'AA', 'CV']);
});
