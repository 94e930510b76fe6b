import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { getSource } from '../../../domain/ledger';
import { findOverlappingShifts } from '../../../domain/overlaps';
import { listSeriesDates } from '../../../domain/series';
import { useLedger } from '../../../store/ledgerStore';
import { formatShiftTimes } from '../formatShiftTimes';
import { useShortDate } from '../hooks/useShortDate';
import type { EntryFormState } from './useEntryForm';

/** Warns when the shift, or any of its repeats, overlaps a saved one. */
export function OverlapWarning({ state }: { state: EntryFormState }) {
  const { type, serviceDate, times, repeat } = state.values;
  const { t } = useTranslation('entries');
  const formatShortDate = useShortDate();
  // The form is still visible after saving, when the current ledger holds the shift itself.
  const [ledger] = useState(useLedger());
  if (type !== 'shift') {
    return null;
  }
  const repeatDates = repeat ? listSeriesDates(ledger, repeat, serviceDate, state.entry) : [];
  const dates = repeat && !state.entry ? repeatDates : [serviceDate, ...repeatDates];
  const overlaps = new Set(
    dates.flatMap(date =>
      findOverlappingShifts(ledger, { serviceDate: date, times }, state.entry?.id),
    ),
  );
  const [first] = overlaps;
  return first ? (
    <Banner
      tone="warning"
      icon="calendar-alert"
      title={t('form.overlapTitle', { count: overlaps.size })}
      message={t('form.overlapMessage', {
        source: getSource(ledger, first.sourceId).name,
        date: formatShortDate(first.serviceDate),
        times: formatShiftTimes(first),
      })}
    />
  ) : null;
}
