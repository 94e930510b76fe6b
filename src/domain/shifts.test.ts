import { buildEntry, buildSource } from '../../test/builders';
import {
  changeEndTime,
  createShiftTimes,
  createShiftTimesFromDuration,
  getShiftMinutes,
  getShiftValueCents,
} from './shifts';

test.each([
  ['07:00', '19:00', 720],
  ['19:00', '07:00', 720],
  ['07:00', '07:00', 1440],
])('%s to %s lasts %d minutes', (start, end, expected) => {
  expect(getShiftMinutes(createShiftTimes(start, end))).toBe(expected);
});

test('36 hours from 19:00 end two days later', () => {
  expect(createShiftTimesFromDuration('19:00', 2160)).toEqual({
    startTime: '19:00',
    endTime: '07:00',
    endDayOffset: 2,
  });
});

test.each([
  [720, '13:00', 360],
  [2160, '13:00', 1800],
  [2160, '20:00', 780],
])('a shift of %d minutes from 07:00 moved to end at %s lasts %d', (minutes, end, expected) => {
  const times = changeEndTime(createShiftTimesFromDuration('07:00', minutes), end);
  expect(getShiftMinutes(times)).toBe(expected);
});

test('an entry without times has no duration', () => {
  expect(getShiftMinutes(buildEntry({ type: 'salary' }))).toBe(0);
});

describe('getShiftValueCents', () => {
  const source = buildSource({ nightValueCents: 140000, weekendValueCents: 160000 });

  test.each([
    ['a weekday', '2027-01-12', '17:59', 720, 120000],
    ['a start from 18:00', '2027-01-12', '18:00', 720, 140000],
    ['a Saturday night', '2027-01-16', '19:00', 720, 160000],
    ['a Sunday', '2027-01-17', '07:00', 720, 160000],
    ['half the default duration', '2027-01-12', '07:00', 360, 60000],
    ['twice the default duration', '2027-01-12', '19:00', 1440, 280000],
  ])('prices %s', (_name, date, start, minutes, expected) => {
    const times = createShiftTimesFromDuration(start, minutes);
    expect(getShiftValueCents(source, date, times)).toBe(expected);
  });

  test('uses the night value on a weekend night when there is no weekend value', () => {
    const times = createShiftTimes('19:00', '07:00');
    expect(getShiftValueCents({ ...source, weekendValueCents: null }, '2027-01-16', times)).toBe(
      140000,
    );
  });

  test('returns null for a source without values', () => {
    expect(
      getShiftValueCents(buildSource({ defaultValueCents: null }), '2027-01-12', null),
    ).toBeNull();
  });
});
