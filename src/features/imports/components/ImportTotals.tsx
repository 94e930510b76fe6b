import { useTranslation } from 'react-i18next';
import { AmountCard } from '../../../components/AmountCard';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { ValueRow } from '../../../components/ValueRow';
import { type PlannedEntry, summarizeImport } from '../../../domain/importPlan';
import { PAYMENT_STATUSES } from '../../../domain/status';
import { useFormatters } from '../../../hooks/useFormatters';

export const STATUS_TONES = { received: 'primary', toReceive: 'info', overdue: 'danger' } as const;

/** `entries` must not be empty. */
export function ImportTotals({ entries }: { entries: readonly PlannedEntry[] }) {
  const { t } = useTranslation(['imports', 'common']);
  const { formatMoney, formatDate } = useFormatters();
  const summary = summarizeImport(entries);
  return (
    <>
      <AmountCard
        title={t('common:entryCount', { count: entries.length })}
        cents={summary.grossCents}
        caption={t('preview.period', {
          first: formatDate(summary.firstDate),
          last: formatDate(summary.lastDate),
        })}
      />
      <Card>
        {PAYMENT_STATUSES.map(status => (
          <ValueRow
            key={status}
            label={t(`common:statuses.${status}`)}
            value={formatMoney(summary.ownShareCents[status])}
            color={STATUS_TONES[status]}
          />
        ))}
        {summary.payoutCents > 0 && (
          <ValueRow
            label={t('preview.payouts')}
            value={formatMoney(summary.payoutCents)}
            color="warning"
          />
        )}
      </Card>
      {summary.overdueCount > 0 && (
        <Banner
          tone="warning"
          icon="clock-alert-outline"
          message={t('preview.overdue', { count: summary.overdueCount })}
        />
      )}
    </>
  );
}
