import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../../components/ConfirmationHost';
import { showToast } from '../../../components/Toast';
import { sumDeductions, suggestWithholding } from '../../../domain/deductions';
import { createSettlementChange, MAX_RECEIPT_COUNT } from '../../../domain/payment';
import { createReceipt, getOpenCents } from '../../../domain/receipts';
import { createMarkReceivedChange, findEarliestOpenInstallment } from '../../../domain/status';
import { isReadOnly } from '../../../domain/subscription';
import type { Entry, Installment } from '../../../domain/types';
import { useFormatters } from '../../../hooks/useFormatters';
import { useSaveChanges } from '../../../hooks/useSaveChanges';
import { getCachedSubscription } from '../../../hooks/useSubscription';
import { useToday } from '../../../hooks/useToday';
import { useAppNavigation } from '../../../navigation/routes';
import { useServices } from '../../../services/ServicesContext';
import { useLedgerStore } from '../../../store/ledgerStore';

/** `installment` defaults to the entry's earliest open one. */
export type MarkReceived = (entry: Entry, installment?: Installment) => Promise<void>;

/**
 * Settles an installment in full, dated today, with Undo. If the source last withheld tax, it
 * offers the same proportions first; declining opens the receipt form and saves nothing.
 */
export function useMarkReceived(): MarkReceived {
  const { t } = useTranslation('payments');
  const { formatMoney } = useFormatters();
  const navigation = useAppNavigation();
  const confirm = useConfirmation();
  const saveChanges = useSaveChanges();
  const today = useToday();
  const { clock } = useServices();

  return useCallback(
    async (entry, installment = findEarliestOpenInstallment(entry)) => {
      const openCents = installment ? getOpenCents(installment) : 0;
      if (!installment || openCents === 0) {
        return;
      }
      // `saveChanges` checks this too, but only after the user has answered the tax question.
      if (isReadOnly(getCachedSubscription(), clock.getTime())) {
        navigation.navigate('Subscription');
        return;
      }
      if (installment.receipts.length >= MAX_RECEIPT_COUNT) {
        const message = t('errors.tooManyReceipts', { receiptLimit: MAX_RECEIPT_COUNT });
        showToast({ message, isError: true });
        return;
      }
      const options = { message: t('markReceived.saved'), canUndo: true };
      const { ledger } = useLedgerStore.getState();
      const withholding = suggestWithholding(ledger, entry.sourceId, openCents);
      if (!withholding) {
        await saveChanges([createMarkReceivedChange(entry, installment, today)], options);
        return;
      }

      const taxCents = sumDeductions(withholding);
      const isSameTax = await confirm({
        icon: 'bank-outline',
        title: t('markReceived.title'),
        message: t('markReceived.message', {
          tax: formatMoney(taxCents),
          net: formatMoney(openCents - taxCents),
        }),
        confirmLabel: t('markReceived.confirm'),
        cancelLabel: t('markReceived.cancel'),
      });
      if (isSameTax) {
        const receipt = { ...createReceipt(today, openCents), ...withholding };
        await saveChanges([createSettlementChange([{ entry, installment, receipt }])], options);
      } else {
        navigation.navigate('ReceiptForm', { entryId: entry.id, installmentId: installment.id });
      }
    },
    [t, formatMoney, navigation, confirm, saveChanges, today, clock],
  );
}
