import { useTranslation } from 'react-i18next';
import { ListRow, type ListRowProps } from '../../../components/ListRow';
import { Money } from '../../../components/Money';
import type { PaymentItem } from '../../../domain/payment';
import { getOpenCents } from '../../../domain/receipts';
import { useFormatters } from '../../../hooks/useFormatters';
import { InstallmentBadge } from '../../entries/components/StatusBadge';
import { listItemDetails } from '../describeItem';

interface OpenItemRowProps extends Pick<
  ListRowProps,
  'role' | 'aria-checked' | 'leading' | 'onPress'
> {
  item: PaymentItem;
  /** The amount to show. Where it is not the open gross, the row names that too. */
  cents: number;
}

/** An open installment in a list that already names its source. */
export function OpenItemRow({ item, cents, ...rowProps }: OpenItemRowProps) {
  const { entry, installment } = item;
  const { t } = useTranslation(['payments', 'common']);
  const { formatDate, formatMoney } = useFormatters();
  const grossCents = getOpenCents(installment);
  const details = [t(`common:entryTypes.${entry.type}`), ...listItemDetails(item)];
  if (grossCents !== cents) {
    details.push(t('late.gross', { amount: formatMoney(grossCents) }));
  }
  return (
    <ListRow
      {...rowProps}
      title={formatDate(entry.serviceDate)}
      subtitle={details.join(' · ')}
      detail={<InstallmentBadge installment={installment} />}
      trailing={<Money cents={cents} />}
    />
  );
}
