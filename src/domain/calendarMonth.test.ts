import { buildEntry, buildSource } from '../../test/builders';
import { getCalendarWeeks, getInitialDate, summarizeCalendarMonth } from './calendarMonth';
import { createLedger } from './ledger';

const NIGHT = { startTime: '19:00', endTime: '07:00', endDayOffset: 1 };

test('an overnight shift on Dec 31 counts in December with all its hours', () => {
  const ledger = createLedger(
    [buildSource()],
    [buildEntry({ serviceDate: '2026-12-31', ...NIGHT })],
  );
  expect(summarizeCalendarMonth(ledger, '2026-12')).toMatchObject({
    shiftCount: 1,
    shiftMinutes: 720,
  });
  expect(summarizeCalendarMonth(ledger, '2027-01')).toMatchObject({
    shiftCount: 0,
    shiftMinutes: 0,
  });
});

test('a day lists every type of entry by start time, but only shifts are counted', () => {
  const [procedure, night, day] = [
    buildEntry({ type: 'procedure' }),
    buildEntry(NIGHT),
    buildEntry(),
  ];
  const summary = summarizeCalendarMonth(
    createLedger([buildSource()], [procedure, night, day]),
    '2027-01',
  );
  expect(summary.entriesByDate.get('2027-01-05')).toEqual([day, night, procedure]);
  expect(summary.shiftCount).toBe(2);
});

test('weeks start on Sunday and are padded with null', () => {
  const weeks = getCalendarWeeks('2027-01');
  expect(weeks[0]).toEqual([null, null, null, null, null, '2027-01-01', '2027-01-02']);
  expect(weeks[5]).toEqual(['2027-01-31', null, null, null, null, null, null]);
});

test('a 28-day February that starts on Sunday has four weeks', () => {
  expect(getCalendarWeeks('2026-02')).toHaveLength(4);
});

test.each([
  ['2027-01', '2027-01-11'],
  ['2027-02', '2027-02-09'],
  ['2027-03', '2027-03-01'],
])('on Jan 11, month %s opens on %s', (month, expectedDate) => {
  const entries = ['2027-01-05', '2027-02-20', '2027-02-09'].map(serviceDate =>
    buildEntry({ serviceDate }),
  );
  expect(getInitialDate(createLedger([buildSource()], entries), month, '2027-01-11')).toBe(
    expectedDate,
  );
});
