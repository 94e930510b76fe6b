import { useMemo } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../../components/Chip';
import { DateField } from '../../../components/form/DateField';
import { MoneyField } from '../../../components/form/MoneyField';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { DEDUCTION_FIELDS, type Deductions, suggestWithholding } from '../../../domain/deductions';
import { applyWithholding } from '../../../domain/payment';
import { useFormatters } from '../../../hooks/useFormatters';
import { useLedger } from '../../../store/ledgerStore';
import type { PaymentForm } from '../hooks/usePaymentForm';
import { toPaymentValues } from '../paymentSchema';
import { DifferenceFields } from './DifferenceFields';
import { NegativeShareBanner } from './NegativeShareBanner';

interface PaymentFieldsProps {
  sourceId: string;
  paymentForm: PaymentForm;
}

/** The date and amount of a payment and, when that differs from what was owed, its deductions. */
export function PaymentFields({ sourceId, paymentForm }: PaymentFieldsProps) {
  const { form, payment, openCents, settlements, surplusOffer } = paymentForm;
  const { t } = useTranslation('payments');
  const { language } = useFormatters();
  const ledger = useLedger();
  const withholding = useMemo(
    () => suggestWithholding(ledger, sourceId, openCents),
    [ledger, sourceId, openCents],
  );
  const hasDeductions = DEDUCTION_FIELDS.some(field => form.watch(field) !== '');

  function fillTaxFields(deductions: Deductions) {
    const values = toPaymentValues(applyWithholding(payment, openCents, deductions), language);
    for (const field of ['arrivedCents', ...DEDUCTION_FIELDS] as const) {
      form.setValue(field, values[field], { shouldDirty: true });
    }
  }

  return (
    <>
      <Row minColumnWidth={160}>
        <Controller
          control={form.control}
          name="receivedAt"
          render={({ field, fieldState }) => (
            <DateField
              hasIcon
              label={t('form.date')}
              value={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
        <MoneyField control={form.control} name="arrivedCents" label={t('form.arrived')} />
      </Row>
      {withholding && !hasDeductions && (
        <ChipRow>
          <Chip
            icon="history"
            label={t('form.sameTax')}
            onPress={() => fillTaxFields(withholding)}
          />
        </ChipRow>
      )}
      {hasDeductions || surplusOffer || payment.arrivedCents < openCents ? (
        <DifferenceFields paymentForm={paymentForm} />
      ) : (
        <Text variant="caption" color="textSecondary">
          {t('form.arrivedHint')}
        </Text>
      )}
      <NegativeShareBanner settlements={settlements} />
    </>
  );
}
