import { createReceipt } from '../src/domain/receipts';
import type { Entry, Installment, Payout, Receipt, Source } from '../src/domain/types';

/** The id of `buildSource()`, which `buildEntry()` refers to. */
export const SOURCE_ID = '00000000-0000-4000-8000-000000000000';

let idCount = 0;

/** Returns a distinct UUID on each call, in a repeatable sequence. */
export function createTestId(): string {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

export function buildSource(overrides: Partial<Source> = {}): Source {
  return {
    id: SOURCE_ID,
    name: 'Hospital Santa Clara',
    kind: 'hospital',
    color: 'teal',
    taxId: null,
    incomeCategory: null,
    deadlineRule: 'dayOfNextMonth',
    deadlineValue: 10,
    deadlineMonthOffset: 1,
    cutoffDay: null,
    adjustToBusinessDay: false,
    defaultMethod: 'pix',
    defaultDurationMinutes: 720,
    defaultValueCents: 120000,
    nightValueCents: null,
    weekendValueCents: null,
    archived: false,
    updatedAt: 0,
    ...overrides,
  };
}

export function buildReceipt(overrides: Partial<Receipt> = {}): Receipt {
  return { ...createReceipt('2027-02-10', 120000), ...overrides };
}

export function buildInstallment(overrides: Partial<Installment> = {}): Installment {
  return {
    id: createTestId(),
    number: 1,
    dueDate: '2027-02-10',
    amountCents: 120000,
    receipts: [],
    statusUpdatedAt: 0,
    ...overrides,
  };
}

export function buildPayout(overrides: Partial<Payout> = {}): Payout {
  return {
    id: createTestId(),
    colleagueName: 'Dra. Ana Lima',
    amountCents: 30000,
    percentBasisPoints: null,
    paidAt: null,
    statusUpdatedAt: 0,
    ...overrides,
  };
}

type EntryOverrides = Partial<Entry> & Partial<Pick<Installment, 'dueDate' | 'receipts'>>;

/** Builds a day shift. `dueDate` and `receipts` apply to its default, single installment. */
export function buildEntry({
  dueDate = '2027-02-10',
  receipts = [],
  ...overrides
}: EntryOverrides = {}): Entry {
  const { grossCents = 120000, type = 'shift' } = overrides;
  return {
    id: createTestId(),
    sourceId: SOURCE_ID,
    type,
    serviceDate: '2027-01-05',
    startTime: type === 'shift' ? '07:00' : null,
    endTime: type === 'shift' ? '19:00' : null,
    endDayOffset: 0,
    grossCents,
    method: 'pix',
    note: null,
    origin: 'manual',
    seriesId: null,
    installments: [buildInstallment({ amountCents: grossCents, dueDate, receipts })],
    payouts: [],
    createdAt: 0,
    updatedAt: 0,
    ...overrides,
  };
}
