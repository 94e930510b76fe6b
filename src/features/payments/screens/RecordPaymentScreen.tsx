import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { LedgerGate } from '../../../components/LedgerGate';
import { Screen } from '../../../components/Screen';
import { showToast } from '../../../components/Toast';
import {
  createSettlementChange,
  createSurplusChange,
  MAX_PAYMENT_ITEM_COUNT,
} from '../../../domain/payment';
import type { Source } from '../../../domain/types';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useSaveChanges } from '../../../hooks/useSaveChanges';
import { type ScreenProps, useAppNavigation } from '../../../navigation/routes';
import { useLedgerStore } from '../../../store/ledgerStore';
import { ItemChecklist } from '../components/ItemChecklist';
import { PayerField } from '../components/PayerField';
import { PaymentFields } from '../components/PaymentFields';
import { PaymentFooter } from '../components/PaymentFooter';
import { useItemSelection } from '../hooks/useItemSelection';
import { usePaymentForm } from '../hooks/usePaymentForm';

export function RecordPaymentScreen({ route }: ScreenProps<'RecordPayment'>) {
  const { t } = useTranslation(['payments', 'common']);
  const navigation = useAppNavigation();
  const saveChanges = useSaveChanges();
  const isLedgerReady = useLedgerStore(state => state.status === 'ready');
  const scrollRef = useRef<ScrollView>(null);
  const selection = useItemSelection(route.params?.sourceId);
  const { groups, group, selectedItems } = selection;
  const paymentForm = usePaymentForm({ items: selectedItems, isSurplusAllowed: true });
  const { form, settlements, surplusReceipt } = paymentForm;
  const allowLeaving = useDiscardGuard(form.formState.isDirty || selection.isEdited);

  async function savePayment(source: Source) {
    const changes = [createSettlementChange(settlements)];
    if (surplusReceipt) {
      changes.push(createSurplusChange(source, surplusReceipt));
    }
    if (await saveChanges(changes, { message: t('record.saved'), canUndo: true, isAtomic: true })) {
      allowLeaving();
      navigation.goBack();
    }
  }

  async function submitPayment(source: Source) {
    if (selectedItems.length === 0 || selectedItems.length > MAX_PAYMENT_ITEM_COUNT) {
      const key = selectedItems.length === 0 ? 'errors.noItems' : 'errors.tooManyItems';
      showToast({ message: t(key, { limit: MAX_PAYMENT_ITEM_COUNT }), isError: true });
      return;
    }
    await form.handleSubmit(
      () => savePayment(source),
      // The other fields come into view by taking the focus.
      errors => errors.receivedAt && scrollRef.current?.scrollTo({ y: 0 }),
    )();
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <Header
          title={t('recordPayment')}
          leading="close"
          actions={
            <IconButton
              icon="clock-alert-outline"
              label={t('late.title')}
              onPress={() => navigation.navigate('LatePayments')}
            />
          }
        />
      }
      footer={
        isLedgerReady &&
        group && (
          <PaymentFooter
            settlements={settlements}
            surplusCents={surplusReceipt?.settledCents}
            saveLabel={t('record.save')}
            onSave={() => submitPayment(group.source)}
          />
        )
      }
    >
      <LedgerGate skeletonHeights={[72, 72, 280]}>
        {groups.length === 0 ? (
          <EmptyState
            icon="cash-check"
            title={t('record.emptyTitle')}
            message={t('record.emptyMessage')}
          >
            <Button
              icon="plus"
              label={t('common:addEntry')}
              onPress={() => navigation.navigate('EntryForm')}
            />
          </EmptyState>
        ) : (
          <PayerField selection={selection} />
        )}
        {group && (
          <>
            <PaymentFields sourceId={group.source.id} paymentForm={paymentForm} />
            <ItemChecklist
              items={group.items}
              selectedItems={selectedItems}
              onChange={selection.selectItems}
            />
          </>
        )}
      </LedgerGate>
    </Screen>
  );
}
