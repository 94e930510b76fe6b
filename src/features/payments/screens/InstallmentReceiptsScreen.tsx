import { useTranslation } from 'react-i18next';
import { AmountCard } from '../../../components/AmountCard';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { sumBy } from '../../../domain/collections';
import { getSource } from '../../../domain/ledger';
import { getNetCents, getOpenCents, isInstallmentOpen } from '../../../domain/receipts';
import { createReceiptsChange } from '../../../domain/status';
import type { Receipt } from '../../../domain/types';
import { useFormatters } from '../../../hooks/useFormatters';
import { useSaveChanges } from '../../../hooks/useSaveChanges';
import { type ScreenProps, useAppNavigation } from '../../../navigation/routes';
import { useLedger } from '../../../store/ledgerStore';
import { MissingRecordScreen } from '../components/MissingRecordScreen';
import { ReceiptCard } from '../components/ReceiptCard';
import { getItemTitle, listItemDetails } from '../describeItem';
import { useInstallment } from '../hooks/useInstallment';

export function InstallmentReceiptsScreen({
  route: { params },
}: ScreenProps<'InstallmentReceipts'>) {
  const { t } = useTranslation('payments');
  const { formatDate, formatMoney } = useFormatters();
  const navigation = useAppNavigation();
  const saveChanges = useSaveChanges();
  const ledger = useLedger();
  const item = useInstallment(params.entryId, params.installmentId);
  if (!item) {
    return <MissingRecordScreen />;
  }
  const { entry, installment } = item;
  const { receipts } = installment;

  function reverseReceipt(receipt: Receipt) {
    const remaining = receipts.filter(other => other !== receipt);
    return saveChanges([createReceiptsChange(entry, installment, remaining)], {
      message: t('receipts.reversed'),
      canUndo: true,
    });
  }

  return (
    <Screen
      header={<Header title={t('receipts.title')} />}
      footer={
        isInstallmentOpen(installment) && (
          <Button
            icon="plus"
            label={t('receipts.add')}
            onPress={() => navigation.navigate('ReceiptForm', params)}
          />
        )
      }
    >
      <AmountCard
        title={getSource(ledger, entry.sourceId).name}
        cents={installment.amountCents}
        caption={[getItemTitle(item, formatDate), ...listItemDetails(item)].join(' · ')}
        details={[
          { label: t('receipts.arrived'), value: formatMoney(sumBy(receipts, getNetCents)) },
          { label: t('receipts.open'), value: formatMoney(getOpenCents(installment)) },
        ]}
      />
      {receipts.length === 0 && (
        <EmptyState
          isCompact
          icon="cash-clock"
          title={t('receipts.emptyTitle')}
          message={t('receipts.emptyMessage')}
        />
      )}
      {receipts.map((receipt, receiptIndex) => (
        <ReceiptCard
          key={receiptIndex}
          receipt={receipt}
          onEdit={() => navigation.navigate('ReceiptForm', { ...params, receiptIndex })}
          onReverse={() => reverseReceipt(receipt)}
        />
      ))}
    </Screen>
  );
}
