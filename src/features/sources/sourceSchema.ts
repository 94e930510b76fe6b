import type { TFunction } from 'i18next';
import { boolean, mixed, number, object, string, type ObjectSchema } from 'yup';
import type { Language } from '../../domain/language';
import type { Ledger } from '../../domain/ledger';
import { MAX_GROSS_CENTS, MAX_NAME_LENGTH, MAX_SHIFT_MINUTES } from '../../domain/limits';
import { formatMoney, parseMoney } from '../../domain/money';
import { MINUTES_PER_HOUR } from '../../domain/shifts';
import { DEADLINE_VALUES, findSourceByName, MAX_DAY_OF_MONTH } from '../../domain/sources';
import { isValidTaxId } from '../../domain/taxId';
import { normalizeText } from '../../domain/text';
import {
  PAYMENT_METHODS,
  SOURCE_COLORS,
  SOURCE_KINDS,
  type DeadlineRule,
  type IncomeCategory,
  DEADLINE_RULES,
  type Source,
} from '../../domain/types';
import type { SourceFormValues } from './sourceFormValues';

type Translate = TFunction<'sources'>;

interface IntegerRange {
  min: number;
  max: number;
}

const CUTOFF_DAY_RANGE = { min: 1, max: MAX_DAY_OF_MONTH };
const DURATION_HOURS_RANGE = { min: 1, max: MAX_SHIFT_MINUTES / MINUTES_PER_HOUR };

const textSchema = string().trim().defined();

function isIntegerInRange(text: string, { min, max }: IntegerRange): boolean {
  return /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max;
}

function createIntegerSchema(range: IntegerRange, t: Translate, isOptional = false) {
  return textSchema.test(
    'range',
    t('errors.outOfRange', { min: range.min, max: range.max }),
    text => (isOptional && text === '') || isIntegerInRange(text, range),
  );
}

function createShiftValueSchema(t: Translate, language: Language) {
  return textSchema
    .test('amount', t('errors.invalidAmount'), text => text === '' || Boolean(parseMoney(text)))
    .test(
      'limit',
      t('errors.amountTooLarge', { max: formatMoney(MAX_GROSS_CENTS, language) }),
      text => (parseMoney(text) ?? 0) <= MAX_GROSS_CENTS,
    );
}

function createNameSchema(ledger: Ledger, source: Source, t: Translate) {
  return textSchema
    .required(t('errors.nameRequired'))
    .max(MAX_NAME_LENGTH, t('errors.nameTooLong', { max: MAX_NAME_LENGTH }))
    .test('unique', (name, context) => {
      // Two offline devices can create the same name, and both sources must stay editable.
      const isUnchanged = normalizeText(name) === normalizeText(source.name);
      const duplicate = isUnchanged ? undefined : findSourceByName(ledger, name);
      const message = t(duplicate?.archived ? 'errors.nameArchived' : 'errors.nameTaken');
      return !duplicate || context.createError({ message });
    });
}

/** Validates the form of `source`, which is not in `ledger` while it is new. */
export function createSourceSchema(
  ledger: Ledger,
  source: Source,
  t: Translate,
  language: Language,
): ObjectSchema<SourceFormValues> {
  const shiftValueSchema = createShiftValueSchema(t, language);
  return object({
    name: createNameSchema(ledger, source, t),
    kind: string().oneOf(SOURCE_KINDS).required(),
    color: string().oneOf(SOURCE_COLORS).required(),
    taxId: textSchema.test('taxId', t('errors.invalidTaxId'), text => !text || isValidTaxId(text)),
    incomeCategory: mixed<IncomeCategory>().nullable().defined(),
    deadlineRule: string().oneOf(DEADLINE_RULES).required(),
    deadlineValue: textSchema.when('deadlineRule', ([rule]: DeadlineRule[]) =>
      createIntegerSchema(DEADLINE_VALUES[rule], t),
    ),
    deadlineMonthOffset: number().required(),
    cutoffDay: textSchema.when('deadlineRule', ([rule]: DeadlineRule[]) =>
      rule === 'daysAfter' ? textSchema : createIntegerSchema(CUTOFF_DAY_RANGE, t, true),
    ),
    adjustToBusinessDay: boolean().required(),
    defaultMethod: string().oneOf(PAYMENT_METHODS).required(),
    durationHours: createIntegerSchema(DURATION_HOURS_RANGE, t),
    defaultValue: shiftValueSchema,
    nightValue: shiftValueSchema,
    weekendValue: shiftValueSchema,
  });
}

/** Whether `values` describe a deadline, whatever the state of the other fields. */
export function hasValidDeadline({
  deadlineRule,
  deadlineValue,
  cutoffDay,
}: SourceFormValues): boolean {
  const isCutoffUnused = deadlineRule === 'daysAfter' || cutoffDay.trim() === '';
  return (
    isIntegerInRange(deadlineValue.trim(), DEADLINE_VALUES[deadlineRule]) &&
    (isCutoffUnused || isIntegerInRange(cutoffDay.trim(), CUTOFF_DAY_RANGE))
  );
}
