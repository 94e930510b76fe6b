import { v4 as createUuid } from 'uuid';

import { getFirstDueDate } from './dueDates';
import { type InstallmentTerms, planInstallments } from './installments';
import { applyPercentages } from './payouts';
import { getShiftTimes, getShiftValueCents, type ShiftTimes } from './shifts';
import type {
  CalendarDate,
  Entry,
  EntryOrigin,
  EntryType,
  Installment,
  PaymentMethod,
  Payout,
  Source,
} from './types';

/** What the user states about an entry. Forms, series, scans and imports all save through it. */
export interface EntryDraft extends InstallmentTerms {
  sourceId: string;
  type: EntryType;
  serviceDate: CalendarDate;
  /** Saved only on a shift. */
  times: ShiftTimes | null;
  method: PaymentMethod;
  note: string | null;
  payouts: Payout[];
}

export type Service = Pick<EntryDraft, 'type' | 'serviceDate' | 'times'>;

/** Returns the amount that `source` suggests, or null. Only shifts have one. */
export function getDefaultGrossCents(source: Source, service: Service): number | null {
  return service.type === 'shift'
    ? getShiftValueCents(source, service.serviceDate, service.times)
    : null;
}

/** Completes `values` from the source. Without an amount from either, `grossCents` is 0. */
export function createDraft(
  source: Source,
  values: Partial<EntryDraft> & Pick<EntryDraft, 'serviceDate'>,
): EntryDraft {
  const { serviceDate, type = 'shift', times = null } = values;
  return {
    sourceId: source.id,
    type,
    serviceDate,
    times,
    grossCents:
      values.grossCents ?? getDefaultGrossCents(source, { type, serviceDate, times }) ?? 0,
    installmentCount: values.installmentCount ?? 1,
    firstDueDate: values.firstDueDate ?? getFirstDueDate(source, serviceDate),
    method: values.method ?? source.defaultMethod,
    note: values.note ?? null,
    payouts: values.payouts ?? [],
  };
}

export function toDraft(entry: Entry): EntryDraft {
  const { sourceId, type, serviceDate, grossCents, method, note, payouts, installments } = entry;
  return {
    sourceId,
    type,
    serviceDate,
    times: getShiftTimes(entry),
    grossCents,
    installmentCount: installments.length,
    firstDueDate: installments[0].dueDate,
    method,
    note,
    payouts,
  };
}

/**
 * Returns the draft's payouts as they would be saved. The paid status comes from `existing`,
 * which sync may have updated since the draft was made.
 */
export function resolvePayouts(draft: EntryDraft, existing?: Entry): Payout[] {
  const payouts = draft.payouts.map(payout => {
    const { paidAt, statusUpdatedAt } =
      existing?.payouts.find(({ id }) => id === payout.id) ?? payout;
    return { ...payout, colleagueName: payout.colleagueName.trim(), paidAt, statusUpdatedAt };
  });
  return applyPercentages(payouts, draft.grossCents);
}

function resolveInstallments(draft: EntryDraft, existing: Installment[] = []): Installment[] {
  return planInstallments(draft, existing).map((planned, index) => ({
    ...(existing[index] ?? {
      id: createUuid(),
      number: index + 1,
      receipts: [],
      statusUpdatedAt: 0,
    }),
    ...planned,
  }));
}

type DraftFields = Omit<Entry, 'id' | 'origin' | 'seriesId' | 'createdAt' | 'updatedAt'>;

function resolveFields(draft: EntryDraft, existing?: Entry): DraftFields {
  const times = draft.type === 'shift' ? draft.times : null;
  return {
    sourceId: draft.sourceId,
    type: draft.type,
    serviceDate: draft.serviceDate,
    startTime: times?.startTime ?? null,
    endTime: times?.endTime ?? null,
    endDayOffset: times?.endDayOffset ?? 0,
    grossCents: draft.grossCents,
    method: draft.method,
    note: draft.note?.trim() || null,
    installments: resolveInstallments(draft, existing?.installments),
    payouts: resolvePayouts(draft, existing),
  };
}

/** Returns an entry whose records all have new ids. `draft` must pass `validateDraft`. */
export function createEntry(draft: EntryDraft, origin: EntryOrigin = 'manual'): Entry {
  const payouts = draft.payouts.map(payout => ({ ...payout, id: createUuid() }));
  const fields = resolveFields({ ...draft, payouts });
  return { id: createUuid(), ...fields, origin, seriesId: null, createdAt: 0, updatedAt: 0 };
}

/** Keeps the entry's ids and receipts. `draft` must pass `validateDraft` with `entry`. */
export function editEntry(entry: Entry, draft: EntryDraft): Entry {
  return { ...entry, ...resolveFields(draft, entry) };
}
