import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { getDaysBetween } from '../../../domain/dates';
import type { CalendarDate } from '../../../domain/types';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useToday';

export function DueBadge({ dueDate }: { dueDate: CalendarDate }) {
  const { t } = useTranslation('payments');
  const { formatDate } = useFormatters();
  const daysLate = getDaysBetween(dueDate, useToday());
  return daysLate > 0 ? (
    <Badge tone="danger" label={t('daysLate', { count: daysLate })} />
  ) : (
    <Badge tone="info" label={t('dueOn', { date: formatDate(dueDate, 'short') })} />
  );
}
