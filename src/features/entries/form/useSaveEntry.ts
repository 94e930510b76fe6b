import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { validateDraft } from '../../../domain/entryValidation';
import {
  createSeries,
  listSeriesDates,
  type PendingEntry,
  planSeries,
  planSeriesEdit,
  resolveEntry,
} from '../../../domain/series';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useFormatters } from '../../../hooks/useFormatters';
import { useSaveChanges } from '../../../hooks/useSaveChanges';
import { useLedger } from '../../../store/ledgerStore';
import type { SeriesScope } from '../components/SeriesScopeSheet';
import type { EntryFormState } from './useEntryForm';
import { useReturnToList } from './useReturnToList';

/** Returns the function that saves a valid form and closes it. Until then, leaving asks first. */
export function useSaveEntry(state: EntryFormState): (scope: SeriesScope) => Promise<void> {
  const { form, values, draft, source, entry } = state;
  const { t } = useTranslation('entries');
  const { formatDate } = useFormatters();
  const returnToList = useReturnToList();
  const ledger = useLedger();
  const saveChanges = useSaveChanges();
  const allowLeaving = useDiscardGuard(form.formState.isDirty);
  // Stays set after a save, because the form can still be tapped while it closes.
  const isSavingRef = useRef(false);

  function planEntries(scope: SeriesScope): PendingEntry[] {
    if (values.repeat && source) {
      const dates = listSeriesDates(ledger, values.repeat, draft.serviceDate, entry);
      return planSeries({ draft, entry }, source, dates);
    }
    return entry && scope === 'following'
      ? planSeriesEdit(ledger, entry, draft)
      : [{ draft, entry }];
  }

  /** Each entry of a series has its own amount, so one can be invalid although the form is valid. */
  function describeFirstError(plan: PendingEntry[]): string | undefined {
    for (const pending of plan) {
      const [error] = validateDraft(pending.draft, pending.entry);
      if (error) {
        const date = formatDate(pending.draft.serviceDate);
        return t('series.invalidEntry', { date, message: t(`errors.${error}`) });
      }
    }
  }

  return async function saveEntry(scope) {
    if (isSavingRef.current) {
      return;
    }
    const plan = planEntries(scope);
    const message = describeFirstError(plan);
    if (message) {
      form.setError('root', { message });
      return;
    }
    const entries = values.repeat ? createSeries(plan) : plan.map(resolveEntry);
    isSavingRef.current = true;
    const isSaved = await saveChanges(
      entries.map(saved => ({ type: 'upsertEntry', entry: saved })),
      { message: t('toasts.saved', { count: entries.length }), canUndo: entries.length > 1 },
    );
    isSavingRef.current = isSaved;
    if (isSaved) {
      allowLeaving();
      returnToList(entries[0]);
    }
  };
}
