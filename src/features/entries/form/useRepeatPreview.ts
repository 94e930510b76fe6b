import { useTranslation } from 'react-i18next';
import { sumBy } from '../../../domain/collections';
import { resolvePayouts } from '../../../domain/entryDraft';
import { getOwnShareCents } from '../../../domain/ownShare';
import { validateRepeatRule } from '../../../domain/recurrence';
import { listSeriesDates, planSeries } from '../../../domain/series';
import { compareStrings } from '../../../domain/text';
import { useFormatters } from '../../../hooks/useFormatters';
import { useLedger } from '../../../store/ledgerStore';
import { useShortDate } from '../hooks/useShortDate';
import type { RepeatSettings } from './repeatSettings';
import type { EntryFormState } from './useEntryForm';

/** The count and total of a series with its date range, or the reason why it cannot be saved. */
export type RepeatPreview = { error: string } | { error: null; summary: string; range: string };

export function useRepeatPreview(
  { draft, source, entry }: EntryFormState,
  settings: RepeatSettings,
): RepeatPreview {
  const { t } = useTranslation(['entries', 'common']);
  const { formatMoney } = useFormatters();
  const formatShortDate = useShortDate();
  const ledger = useLedger();
  const error = validateRepeatRule(settings, draft.serviceDate);
  if (error) {
    return { error: t(`errors.${error}`) };
  }
  const dates = listSeriesDates(ledger, settings, draft.serviceDate, entry);
  const drafts = source
    ? planSeries({ draft, entry }, source, dates).map(pending => pending.draft)
    : dates.map(serviceDate => ({ ...draft, serviceDate }));
  const totalCents = sumBy(drafts, item =>
    getOwnShareCents({ ...item, payouts: resolvePayouts(item) }),
  );
  drafts.sort((first, second) => compareStrings(first.serviceDate, second.serviceDate));
  return {
    error: null,
    summary: t('repeat.preview', {
      entries: t('common:entryCount', { count: drafts.length }),
      amount: formatMoney(totalCents),
    }),
    range: t('repeat.range', {
      first: formatShortDate(drafts[0].serviceDate),
      last: formatShortDate(drafts[drafts.length - 1].serviceDate),
    }),
  };
}
