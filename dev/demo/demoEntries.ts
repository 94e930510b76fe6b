import { getDateInMonth, getDatesOfMonth, getWeekday, SATURDAY } from '../../src/domain/dates';
import { createDraft, createEntry, type EntryDraft } from '../../src/domain/entryDraft';
import { createPayout } from '../../src/domain/payouts';
import { createShiftTimes } from '../../src/domain/shifts';
import type { CalendarDate, Entry, Month, Source } from '../../src/domain/types';
import type { DemoSources } from './demoSources';

const TUESDAY = 2;
const THURSDAY = 4;
const DAY_SHIFT = createShiftTimes('07:00', '19:00');
const NIGHT_SHIFT = createShiftTimes('19:00', '07:00');
const PROCEDURES = [
  { note: 'Artroscopia, 1º auxílio incluído.', grossCents: 330000, installmentCount: 3 },
  { note: 'Infiltração guiada por ultrassom', grossCents: 85000, installmentCount: 1 },
  { note: 'Túnel do carpo\nGuia enviada ao convênio.', grossCents: 240000, installmentCount: 2 },
];

function createDemoEntry(
  source: Source,
  serviceDate: CalendarDate,
  values: Partial<EntryDraft>,
): Entry {
  return createEntry(createDraft(source, { serviceDate, ...values }));
}

function listWeekdayDates(month: Month, ...weekdays: number[]): CalendarDate[] {
  return getDatesOfMonth(month).filter(date => weekdays.includes(getWeekday(date)));
}

/** Two day shifts a week at the hospital, and Saturday nights at the emergency unit. */
export function createShifts({ hospital, emergencyUnit }: DemoSources, month: Month): Entry[] {
  const sharedShift: Partial<EntryDraft> = {
    note: 'Dr. Caio cobriu as três primeiras horas.',
    payouts: [
      createPayout({ colleagueName: 'Dr. Caio', amountCents: 0, percentBasisPoints: 2500 }),
    ],
  };
  return [
    ...listWeekdayDates(month, TUESDAY, THURSDAY).map(date =>
      createDemoEntry(hospital, date, { times: DAY_SHIFT }),
    ),
    ...listWeekdayDates(month, SATURDAY).map((date, weekIndex) =>
      createDemoEntry(emergencyUnit, date, {
        times: NIGHT_SHIFT,
        ...(weekIndex === 3 && sharedShift),
      }),
    ),
    createDemoEntry(emergencyUnit, listWeekdayDates(month, THURSDAY)[1], { times: NIGHT_SHIFT }),
  ];
}

export function createSalary({ employer }: DemoSources, month: Month): Entry {
  return createDemoEntry(employer, getDateInMonth(month, 1), {
    type: 'salary',
    grossCents: 720000,
    note: 'Ambulatório, 20 horas semanais',
  });
}

/** A procedure every month and a lecture every fourth. `monthsAgo` varies them. */
export function createExtraWork(
  { clinic, college }: DemoSources,
  month: Month,
  monthsAgo: number,
): Entry[] {
  const terms = PROCEDURES[(monthsAgo + 2) % PROCEDURES.length];
  const assistant = { colleagueName: 'Dra. Marina', amountCents: 55000, percentBasisPoints: null };
  const procedure = createDemoEntry(clinic, getDateInMonth(month, 21), {
    ...terms,
    type: 'procedure',
    payouts: terms.installmentCount === 3 ? [createPayout(assistant)] : [],
  });
  const lecture = createDemoEntry(college, getDateInMonth(month, 17), {
    type: 'occasional',
    grossCents: 60000,
    note: 'Aula na pós-graduação',
  });
  return monthsAgo % 4 === 2 ? [procedure, lecture] : [procedure];
}
