import { useEffect, useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import type { EntryDraft } from '../../../domain/entryDraft';
import { suggestShiftTimes } from '../../../domain/entrySuggestions';
import type { Entry, Source } from '../../../domain/types';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useToday';
import { useAppNavigation } from '../../../navigation/routes';
import { useLedger } from '../../../store/ledgerStore';
import { useRefusedOperation } from '../../../store/syncStatusStore';
import type { EntryFormParams } from '../routes';
import {
  type EntryFormValues,
  getDuplicateValues,
  getEditValues,
  getNewValues,
  toEntryDraft,
} from './entryFormValues';
import { validateEntryForm } from './validateEntryForm';

export interface EntryFormState {
  form: UseFormReturn<EntryFormValues>;
  values: EntryFormValues;
  /** `values` completed from the source. */
  draft: EntryDraft;
  source: Source | undefined;
  /** The entry being edited. */
  entry: Entry | undefined;
  getError(field: keyof EntryFormValues): string | undefined;
  setValues(changes: Partial<EntryFormValues>): void;
  selectSource(sourceId: string): void;
  /** Opens the source form, and selects the source if the user saves it. */
  createSource(): void;
}

export function useEntryForm({
  entryId,
  duplicateId,
  serviceDate,
}: EntryFormParams): EntryFormState {
  const { t } = useTranslation('entries');
  const { language } = useFormatters();
  const navigation = useAppNavigation();
  const ledger = useLedger();
  const today = useToday();
  const findEntry = (id?: string) => (id ? ledger.entries.get(id) : undefined);
  const findSource = (id: string | null) => (id ? ledger.sources.get(id) : undefined);

  // If another device deletes the entry meanwhile, saving restores it with the user's changes.
  const [initialEntry] = useState(() => findEntry(entryId));
  const entry = findEntry(entryId) ?? initialEntry;
  const refused = useRefusedOperation(entryId)?.operation;
  const [defaultValues] = useState(() => {
    if (entry) {
      // The ledger leaves out an edit that conflicts with a receipt, but the user must not lose it.
      const edited = refused?.type === 'upsertEntry' ? refused.entry : entry;
      return getEditValues(ledger, edited, language);
    }
    const original = findEntry(duplicateId);
    const date = serviceDate ?? today;
    return original
      ? getDuplicateValues(ledger, original, date, language)
      : getNewValues(ledger, date);
  });

  const form = useForm<EntryFormValues>({
    defaultValues,
    resolver(values) {
      const errors = Object.entries(
        validateEntryForm(values, findSource(values.sourceId), entry),
      ).map(([field, error]) => [field, { type: error, message: t(`errors.${error}`) }]);
      return errors.length > 0
        ? { values: {}, errors: Object.fromEntries(errors) }
        : { values, errors: {} };
    },
  });
  const values = form.watch();
  const { errors, isSubmitted } = form.formState;
  const source = findSource(values.sourceId);

  function setValues(changes: Partial<EntryFormValues>) {
    for (const [field, value] of Object.entries(changes)) {
      form.setValue(field as keyof EntryFormValues, value, { shouldDirty: true });
    }
    // Fields depend on one another, so one change can fix or cause the error of another.
    if (isSubmitted) {
      void form.trigger();
    } else if (changes.payouts || errors.payouts) {
      void form.trigger('payouts');
    }
  }

  function selectSource(sourceId: string) {
    const times = values.followsUsualTimes
      ? suggestShiftTimes(ledger, findSource(sourceId))
      : values.times;
    setValues({ sourceId, times });
  }

  const newSourceIdRef = useRef<string | null>(null);
  useEffect(() => {
    const newSourceId = newSourceIdRef.current;
    if (newSourceId && ledger.sources.has(newSourceId)) {
      newSourceIdRef.current = null;
      selectSource(newSourceId);
    }
  });

  function createSource() {
    const id = createUuid();
    newSourceIdRef.current = id;
    navigation.navigate('SourceForm', { newSourceId: id });
  }

  return {
    form,
    values,
    draft: toEntryDraft(values, source),
    source,
    entry,
    getError: field => errors[field]?.message,
    setValues,
    selectSource,
    createSource,
  };
}
