import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { getDaysBetween } from '../../../domain/dates';
import {
  countReceivedInstallments,
  findEarliestOpenInstallment,
  getInstallmentStatus,
} from '../../../domain/status';
import type { Entry, Installment } from '../../../domain/types';
import { useToday } from '../../../hooks/useToday';
import { useShortDate } from '../hooks/useShortDate';

export function InstallmentBadge({ installment }: { installment: Installment }) {
  const { t } = useTranslation(['entries', 'common']);
  const today = useToday();
  const formatShortDate = useShortDate();
  const { dueDate } = installment;
  switch (getInstallmentStatus(installment, today)) {
    case 'received':
      return <Badge tone="primary" label={t('common:statuses.received')} />;
    case 'overdue':
      return (
        <Badge
          tone="danger"
          label={t('status.daysLate', { count: getDaysBetween(dueDate, today) })}
        />
      );
    case 'toReceive':
      return (
        <Badge
          tone="info"
          label={
            dueDate === today
              ? t('status.dueToday')
              : t('status.dueOn', { date: formatShortDate(dueDate) })
          }
        />
      );
  }
}

function ProgressBadge({ count, total }: { count: number; total: number }) {
  const { t } = useTranslation('entries');
  return <Badge tone="info" label={t('status.receivedCount', { count, total })} />;
}

/** Shows progress for an entry that is partly received and on time, or else its next installment. */
export function StatusBadge({ entry }: { entry: Entry }) {
  const today = useToday();
  const installment = findEarliestOpenInstallment(entry) ?? entry.installments[0];
  const count = countReceivedInstallments(entry);
  return count > 0 && getInstallmentStatus(installment, today) === 'toReceive' ? (
    <ProgressBadge count={count} total={entry.installments.length} />
  ) : (
    <InstallmentBadge installment={installment} />
  );
}
