import { buildEntry, buildSource } from '../../test/builders';
import { suggestShiftTimes, suggestSource } from './entrySuggestions';
import { createLedger } from './ledger';
import { createShiftTimes } from './shifts';

const clinic = buildSource({ id: 'clinic', name: 'Clínica', defaultDurationMinutes: 360 });
const hospital = buildSource({ id: 'hospital', name: 'Hospital' });
const entries = [
  buildEntry({ sourceId: 'clinic', createdAt: 1, serviceDate: '2027-06-01' }),
  buildEntry({ sourceId: 'hospital', createdAt: 2, ...createShiftTimes('19:00', '07:00') }),
  buildEntry({ sourceId: 'hospital', createdAt: 3, ...createShiftTimes('19:00', '07:00') }),
  buildEntry({ sourceId: 'hospital', createdAt: 4 }),
];

test('suggests the source of the last shift recorded', () => {
  expect(suggestSource(createLedger([clinic, hospital], entries))).toBe(hospital);
});

test('never suggests an archived source', () => {
  expect(suggestSource(createLedger([clinic, { ...hospital, archived: true }], entries))).toBe(
    clinic,
  );
});

test("suggests the source's most frequent times", () => {
  expect(suggestShiftTimes(createLedger([hospital], entries), hospital)).toEqual(
    createShiftTimes('19:00', '07:00'),
  );
});

test("suggests a day shift of the source's duration before its first shift", () => {
  expect(suggestShiftTimes(createLedger([clinic], []), clinic)).toEqual(
    createShiftTimes('07:00', '13:00'),
  );
});
