import { v4 as createUuid } from 'uuid';
import type { Source } from '../../src/domain/types';

export type DemoSources = Record<
  'hospital' | 'emergencyUnit' | 'employer' | 'clinic' | 'college',
  Source
>;

function createSource(
  values: Pick<Source, 'name' | 'kind' | 'color' | 'deadlineRule' | 'deadlineValue'> &
    Partial<Source>,
): Source {
  return {
    id: createUuid(),
    taxId: null,
    incomeCategory: null,
    deadlineMonthOffset: 1,
    cutoffDay: null,
    adjustToBusinessDay: false,
    defaultMethod: 'pix',
    defaultDurationMinutes: 720,
    defaultValueCents: null,
    nightValueCents: null,
    weekendValueCents: null,
    archived: false,
    updatedAt: 0,
    ...values,
  };
}

/** The names are invented, and the tax ids are valid but made up. */
export function createDemoSources(): DemoSources {
  return {
    hospital: createSource({
      name: 'Hospital São Lucas',
      kind: 'hospital',
      color: 'teal',
      taxId: '11222333000181',
      incomeCategory: 'ownCompany',
      deadlineRule: 'dayOfNextMonth',
      deadlineValue: 10,
      defaultValueCents: 120000,
      nightValueCents: 140000,
      weekendValueCents: 150000,
    }),
    emergencyUnit: createSource({
      name: 'UPA Vila Nova',
      kind: 'hospital',
      color: 'indigo',
      taxId: '11444777000161',
      incomeCategory: 'selfEmployed',
      deadlineRule: 'daysAfter',
      deadlineValue: 30,
      defaultValueCents: 110000,
      nightValueCents: 120000,
    }),
    employer: createSource({
      name: 'Prefeitura (CLT)',
      kind: 'employer',
      color: 'sky',
      taxId: '12345678000195',
      incomeCategory: 'employment',
      deadlineRule: 'businessDayOfNextMonth',
      deadlineValue: 5,
      defaultMethod: 'payslip',
    }),
    clinic: createSource({
      name: 'Clínica Aurora',
      kind: 'clinic',
      color: 'pink',
      taxId: '12ABC34501DE35',
      incomeCategory: 'ownCompany',
      deadlineRule: 'dayOfNextMonth',
      deadlineValue: 20,
      cutoffDay: 25,
      adjustToBusinessDay: true,
    }),
    college: createSource({
      name: 'Faculdade Horizonte',
      kind: 'other',
      color: 'amber',
      incomeCategory: 'selfEmployed',
      deadlineRule: 'daysAfter',
      deadlineValue: 0,
      defaultMethod: 'transfer',
    }),
  };
}
