import {
  DRAFT_ERROR_FIELDS,
  type DraftError,
  validateDraft,
} from '../../../domain/entryValidation';
import { parseMoney } from '../../../domain/money';
import { type RepeatError, validateRepeatRule } from '../../../domain/recurrence';
import type { Entry, Source } from '../../../domain/types';
import { type EntryFormValues, toEntryDraft } from './entryFormValues';

export type EntryFormError = DraftError | RepeatError | 'sourceRequired' | 'amountInvalid';
export type EntryFormErrors = Partial<Record<keyof EntryFormValues, EntryFormError>>;

/** Returns the error of each invalid field. `entry` is the entry being edited. */
export function validateEntryForm(
  values: EntryFormValues,
  source: Source | undefined,
  entry?: Entry,
): EntryFormErrors {
  const errors: EntryFormErrors = {};
  for (const error of validateDraft(toEntryDraft(values, source), entry)) {
    const field = DRAFT_ERROR_FIELDS[error];
    errors[field === 'grossCents' ? 'grossText' : field] = error;
  }
  if (values.grossText?.trim() && parseMoney(values.grossText) === null) {
    errors.grossText = 'amountInvalid';
  }
  if (!source) {
    errors.sourceId = 'sourceRequired';
  }
  const repeatError = values.repeat && validateRepeatRule(values.repeat, values.serviceDate);
  if (repeatError) {
    errors.repeat = repeatError;
  }
  return errors;
}
