import { buildEntry, buildSource } from '../../test/builders';
import { createLedger } from './ledger';
import { findOverlappingShifts } from './overlaps';
import { createShiftTimes } from './shifts';

const nightShift = buildEntry({ serviceDate: '2026-12-31', ...createShiftTimes('19:00', '07:00') });
const ledger = createLedger(
  [buildSource()],
  [nightShift, buildEntry({ type: 'salary', serviceDate: '2027-01-01' })],
);

test.each([
  ['starts before it ends, in the next month', '2027-01-01', '06:00', '12:00', [nightShift]],
  ['ends after it starts', '2026-12-31', '08:00', '20:00', [nightShift]],
  ['starts as it ends', '2027-01-01', '07:00', '19:00', []],
  ['ends as it starts', '2026-12-31', '07:00', '19:00', []],
])('checks a night shift against one that %s', (_name, serviceDate, start, end, expected) => {
  const shift = { serviceDate, times: createShiftTimes(start, end) };
  expect(findOverlappingShifts(ledger, shift)).toEqual(expected);
});

test('a shift being edited does not overlap itself', () => {
  const shift = { serviceDate: '2026-12-31', times: createShiftTimes('19:00', '07:00') };
  expect(findOverlappingShifts(ledger, shift, nightShift.id)).toEqual([]);
});
