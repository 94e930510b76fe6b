import fc from 'fast-check';

import { buildSource } from '../../test/builders';
import { isBusinessDay } from './businessDays';
import { addDays } from './dates';
import { getFirstDueDate } from './dueDates';
import { DEADLINE_RULES } from './types';

test.each([
  [{ deadlineRule: 'daysAfter', deadlineValue: 0 }, '2027-01-15', '2027-01-15'],
  [{ deadlineRule: 'daysAfter', deadlineValue: 30 }, '2027-01-14', '2027-02-13'],
  [{ deadlineValue: 10 }, '2027-01-31', '2027-02-10'],
  [{ deadlineValue: 31 }, '2027-01-05', '2027-02-28'],
  [{ deadlineValue: 10, deadlineMonthOffset: 2 }, '2026-12-05', '2027-02-10'],
  [{ deadlineValue: 10, cutoffDay: 15 }, '2027-01-15', '2027-02-10'],
  [{ deadlineValue: 10, cutoffDay: 15 }, '2027-01-16', '2027-03-10'],
  [{ deadlineRule: 'businessDayOfNextMonth', deadlineValue: 5 }, '2026-12-20', '2027-01-08'],
  [{ deadlineValue: 10 }, '2026-12-20', '2027-01-10'],
  [{ deadlineValue: 10, adjustToBusinessDay: true }, '2026-12-20', '2027-01-11'],
])('%j pays a service of %s on %s', (deadline, serviceDate, expected) => {
  expect(getFirstDueDate(buildSource(deadline), serviceDate)).toBe(expected);
});

test('an adjusted due date is a business day that does not precede the service', () => {
  const deadlines = fc.record({
    deadlineRule: fc.constantFrom(...DEADLINE_RULES),
    deadlineValue: fc.integer({ min: 1, max: 20 }),
    cutoffDay: fc.option(fc.integer({ min: 1, max: 31 })),
  });
  const property = fc.property(deadlines, fc.nat(36000), (deadline, dayCount) => {
    const serviceDate = addDays('2000-01-01', dayCount);
    const source = buildSource({ ...deadline, adjustToBusinessDay: true });
    const dueDate = getFirstDueDate(source, serviceDate);
    expect(dueDate >= serviceDate && isBusinessDay(dueDate)).toBe(true);
  });
  fc.assert(property, { seed: 1 });
});
