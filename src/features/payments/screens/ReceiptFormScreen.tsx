import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../components/Card';
import { Header } from '../../../components/Header';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { SourceDot } from '../../../components/SourceDot';
import { Text } from '../../../components/Text';
import { getSource } from '../../../domain/ledger';
import type { PaymentItem } from '../../../domain/payment';
import { getNetCents } from '../../../domain/receipts';
import { createReceiptsChange } from '../../../domain/status';
import type { Receipt } from '../../../domain/types';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useFormatters } from '../../../hooks/useFormatters';
import { useSaveChanges } from '../../../hooks/useSaveChanges';
import { type ScreenProps, useAppNavigation } from '../../../navigation/routes';
import { useLedger } from '../../../store/ledgerStore';
import { MissingRecordScreen } from '../components/MissingRecordScreen';
import { PaymentFields } from '../components/PaymentFields';
import { PaymentFooter } from '../components/PaymentFooter';
import { getItemTitle, listItemDetails } from '../describeItem';
import { useInstallment } from '../hooks/useInstallment';
import { usePaymentForm } from '../hooks/usePaymentForm';

export function ReceiptFormScreen({ route }: ScreenProps<'ReceiptForm'>) {
  const { entryId, installmentId, receiptIndex } = route.params;
  const item = useInstallment(entryId, installmentId);
  const receipt = receiptIndex === undefined ? undefined : item?.installment.receipts[receiptIndex];
  if (!item || (receiptIndex !== undefined && !receipt)) {
    return <MissingRecordScreen />;
  }
  return <ReceiptForm item={item} editedReceipt={receipt} />;
}

function ReceiptForm({ item, editedReceipt }: { item: PaymentItem; editedReceipt?: Receipt }) {
  const { entry, installment } = item;
  const { t } = useTranslation(['payments', 'common']);
  const { formatDate, formatMoney } = useFormatters();
  const navigation = useAppNavigation();
  const saveChanges = useSaveChanges();
  const source = getSource(useLedger(), entry.sourceId);
  const otherReceipts = installment.receipts.filter(receipt => receipt !== editedReceipt);
  const paymentForm = usePaymentForm({
    items: [{ entry, installment: { ...installment, receipts: otherReceipts } }],
    initialPayment: editedReceipt && { ...editedReceipt, arrivedCents: getNetCents(editedReceipt) },
    isSurplusAllowed: false,
  });
  const { form, openCents, settlements } = paymentForm;
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  async function saveReceipt() {
    const [{ receipt }] = settlements;
    const receipts = editedReceipt
      ? installment.receipts.map(other => (other === editedReceipt ? receipt : other))
      : [...installment.receipts, receipt];
    const change = createReceiptsChange(entry, installment, receipts);
    if (await saveChanges([change], { message: t('receipts.saved'), canUndo: true })) {
      allowLeaving();
      navigation.goBack();
    }
  }

  return (
    <Screen
      header={
        <Header
          title={t(editedReceipt ? 'receipts.editTitle' : 'receipts.addTitle')}
          leading="close"
        />
      }
      footer={
        <PaymentFooter
          settlements={settlements}
          saveLabel={t('common:save')}
          onSave={form.handleSubmit(saveReceipt)}
        />
      }
    >
      <ListCard>
        <ListRow
          title={source.name}
          subtitle={[getItemTitle(item, formatDate), ...listItemDetails(item)].join(' · ')}
          leading={<SourceDot color={source.color} />}
          detail={
            <Text variant="strong" color="info" isTabular>
              {t('receipts.owed', { amount: formatMoney(openCents) })}
            </Text>
          }
        />
      </ListCard>
      <PaymentFields sourceId={source.id} paymentForm={paymentForm} />
    </Screen>
  );
}
