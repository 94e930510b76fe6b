import { useTranslation } from 'react-i18next';
import { AmountCard } from '../../../components/AmountCard';
import { ListCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { getSource } from '../../../domain/ledger';
import { getAdjustedOwnShareCents, getWrittenOffCents } from '../../../domain/ownShare';
import { getPayoutTotalCents } from '../../../domain/payouts';
import { getShiftMinutes } from '../../../domain/shifts';
import type { Entry } from '../../../domain/types';
import { useFormatters } from '../../../hooks/useFormatters';
import { useLedger } from '../../../store/ledgerStore';
import { EntryIcon } from '../components/EntryIcon';
import { formatShiftTimes } from '../formatShiftTimes';

/** The entry's amounts and, for a shift or a series, its schedule. */
export function EntrySummary({ entry }: { entry: Entry }) {
  const { t } = useTranslation(['entries', 'common']);
  const { formatMoney, formatDate, formatDuration } = useFormatters();
  const source = getSource(useLedger(), entry.sourceId);
  const writtenOffCents = getWrittenOffCents(entry);
  const times = formatShiftTimes(entry);
  const schedule = [
    times && `${times} · ${formatDuration(getShiftMinutes(entry))}`,
    entry.seriesId && t('detail.series'),
  ].filter(Boolean);
  return (
    <>
      <AmountCard
        title={`${source.name} · ${formatDate(entry.serviceDate)}`}
        cents={getAdjustedOwnShareCents(entry)}
        caption={
          writtenOffCents > 0
            ? t('detail.captionAfterWriteOff', { amount: formatMoney(writtenOffCents) })
            : t('detail.caption')
        }
        details={[
          { label: t('gross'), value: formatMoney(entry.grossCents) },
          { label: t('detail.payouts'), value: formatMoney(getPayoutTotalCents(entry)) },
          { label: t('method'), value: t(`common:paymentMethods.${entry.method}`) },
        ]}
      />
      {schedule.length > 0 && (
        <ListCard>
          <ListRow
            leading={<EntryIcon entry={entry} color={source.color} />}
            title={formatDate(entry.serviceDate, 'longHeading')}
            subtitle={schedule.join('\n')}
          />
        </ListCard>
      )}
    </>
  );
}
