import type { PaymentDeadline } from '../../domain/dueDates';
import type { Language } from '../../domain/language';
import { formatAmount, parseMoney } from '../../domain/money';
import { MINUTES_PER_HOUR } from '../../domain/shifts';
import { formatTaxId, normalizeTaxId } from '../../domain/taxId';
import type { Source } from '../../domain/types';

type ChosenField =
  | 'kind'
  | 'color'
  | 'incomeCategory'
  | 'deadlineRule'
  | 'deadlineMonthOffset'
  | 'adjustToBusinessDay'
  | 'defaultMethod';
type TypedField =
  | 'name'
  | 'taxId'
  | 'deadlineValue'
  | 'cutoffDay'
  | 'durationHours'
  | 'defaultValue'
  | 'nightValue'
  | 'weekendValue';

/** Text inputs hold what the user typed. An empty one stands for null. */
export type SourceFormValues = Pick<Source, ChosenField> & Record<TypedField, string>;

export function toFormValues(source: Source, language: Language): SourceFormValues {
  const formatValue = (cents: number | null) =>
    cents === null ? '' : formatAmount(cents, language);
  return {
    name: source.name,
    kind: source.kind,
    color: source.color,
    taxId: formatTaxId(source.taxId ?? ''),
    incomeCategory: source.incomeCategory,
    deadlineRule: source.deadlineRule,
    deadlineValue: String(source.deadlineValue),
    deadlineMonthOffset: source.deadlineMonthOffset,
    cutoffDay: String(source.cutoffDay ?? ''),
    adjustToBusinessDay: source.adjustToBusinessDay,
    defaultMethod: source.defaultMethod,
    durationHours: String(source.defaultDurationMinutes / MINUTES_PER_HOUR),
    defaultValue: formatValue(source.defaultValueCents),
    nightValue: formatValue(source.nightValueCents),
    weekendValue: formatValue(source.weekendValueCents),
  };
}

/** Resets the options that the chosen rule hides. `values` must have passed validation. */
export function toDeadline(values: SourceFormValues): PaymentDeadline {
  const { deadlineRule, cutoffDay } = values;
  const isMonthly = deadlineRule !== 'daysAfter';
  return {
    deadlineRule,
    deadlineValue: Number(values.deadlineValue),
    deadlineMonthOffset: isMonthly ? values.deadlineMonthOffset : 1,
    cutoffDay: isMonthly && cutoffDay.trim() ? Number(cutoffDay) : null,
    adjustToBusinessDay: deadlineRule !== 'businessDayOfNextMonth' && values.adjustToBusinessDay,
  };
}

/** `values` must have passed validation. */
export function applyFormValues(source: Source, values: SourceFormValues): Source {
  return {
    ...source,
    ...toDeadline(values),
    name: values.name.trim(),
    kind: values.kind,
    color: values.color,
    taxId: normalizeTaxId(values.taxId) || null,
    incomeCategory: values.incomeCategory,
    defaultMethod: values.defaultMethod,
    defaultDurationMinutes: Number(values.durationHours) * MINUTES_PER_HOUR,
    defaultValueCents: parseMoney(values.defaultValue),
    nightValueCents: parseMoney(values.nightValue),
    weekendValueCents: parseMoney(values.weekendValue),
  };
}
