import { useTranslation } from 'react-i18next';
import type { DueItem } from '../../../domain/dueItems';
import { useShortDate } from '../hooks/useShortDate';
import { EntryRow, type EntryRowProps } from './EntryRow';
import { InstallmentBadge } from './StatusBadge';

interface DueItemRowProps extends Pick<EntryRowProps, 'badge' | 'onPress'> {
  item: DueItem;
}

/** One installment of an entry, with its service date and the item's amount. */
export function DueItemRow({ item, badge, onPress }: DueItemRowProps) {
  const { t } = useTranslation(['entries', 'common']);
  const formatShortDate = useShortDate();
  const { entry, installment, cents } = item;
  const total = entry.installments.length;
  const kind =
    total > 1
      ? t('installmentPosition', { number: installment.number, total })
      : t(`common:entryTypes.${entry.type}`);
  return (
    <EntryRow
      entry={entry}
      subtitle={`${kind} · ${formatShortDate(entry.serviceDate)}`}
      cents={cents}
      badge={badge ?? <InstallmentBadge installment={installment} />}
      onPress={onPress}
    />
  );
}
