import { getFirstDueDate } from '../../../domain/dueDates';
import { type EntryDraft, getDefaultGrossCents, toDraft } from '../../../domain/entryDraft';
import { suggestShiftTimes, suggestSource } from '../../../domain/entrySuggestions';
import type { Language } from '../../../domain/language';
import { getSource, type Ledger } from '../../../domain/ledger';
import { formatAmount, parseMoney } from '../../../domain/money';
import { copyDraft, followsSourceDeadline, followsSourceValue } from '../../../domain/series';
import { hasReceipts } from '../../../domain/status';
import type { CalendarDate, Entry, PaymentMethod, Source } from '../../../domain/types';
import type { RepeatSettings } from './repeatSettings';

export interface EntryFormValues extends Pick<
  EntryDraft,
  'type' | 'serviceDate' | 'times' | 'installmentCount' | 'payouts'
> {
  sourceId: string | null;
  /** Whether choosing a source replaces `times` with its usual ones. */
  followsUsualTimes: boolean;
  /** Null while the value follows the source, as in the next two fields. */
  grossText: string | null;
  firstDueDate: CalendarDate | null;
  method: PaymentMethod | null;
  note: string;
  repeat: RepeatSettings | null;
}

/** Returns the usual shift of the last used source. */
export function getNewValues(ledger: Ledger, serviceDate: CalendarDate): EntryFormValues {
  const source = suggestSource(ledger);
  return {
    type: 'shift',
    sourceId: source?.id ?? null,
    serviceDate,
    times: suggestShiftTimes(ledger, source),
    followsUsualTimes: true,
    grossText: null,
    firstDueDate: null,
    method: null,
    installmentCount: 1,
    payouts: [],
    note: '',
    repeat: null,
  };
}

/** A value that equals the source's follows `source`. Without `source`, none does. */
function toValues(draft: EntryDraft, language: Language, source?: Source): EntryFormValues {
  const { type, sourceId, serviceDate, times, installmentCount, payouts } = draft;
  return {
    type,
    sourceId,
    serviceDate,
    times,
    followsUsualTimes: false,
    grossText:
      source && followsSourceValue(draft, source) ? null : formatAmount(draft.grossCents, language),
    firstDueDate: source && followsSourceDeadline(draft, source) ? null : draft.firstDueDate,
    method: draft.method === source?.defaultMethod ? null : draft.method,
    installmentCount,
    payouts,
    note: draft.note ?? '',
    repeat: null,
  };
}

/** Once money has arrived, correcting the date or times must not change the amounts. */
export function getEditValues(ledger: Ledger, entry: Entry, language: Language): EntryFormValues {
  const source = hasReceipts(entry) ? undefined : ledger.sources.get(entry.sourceId);
  return toValues(toDraft(entry), language, source);
}

export function getDuplicateValues(
  ledger: Ledger,
  entry: Entry,
  serviceDate: CalendarDate,
  language: Language,
): EntryFormValues {
  const source = getSource(ledger, entry.sourceId);
  return toValues(copyDraft(toDraft(entry), source, serviceDate), language, source);
}

/** Returns what the form currently states. A missing or unreadable amount is 0. */
export function toEntryDraft(values: EntryFormValues, source: Source | undefined): EntryDraft {
  const { type, serviceDate, times, installmentCount, payouts, note, grossText } = values;
  const grossCents =
    grossText === null ? source && getDefaultGrossCents(source, values) : parseMoney(grossText);
  return {
    sourceId: source?.id ?? '',
    type,
    serviceDate,
    times,
    grossCents: grossCents ?? 0,
    installmentCount,
    firstDueDate:
      values.firstDueDate ?? (source ? getFirstDueDate(source, serviceDate) : serviceDate),
    method: values.method ?? source?.defaultMethod ?? 'pix',
    note: note || null,
    payouts,
  };
}
