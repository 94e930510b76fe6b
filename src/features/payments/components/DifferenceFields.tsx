import { useTranslation } from 'react-i18next';
import { Card, ListCard } from '../../../components/Card';
import { MoneyField } from '../../../components/form/MoneyField';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { SwitchRow } from '../../../components/SwitchRow';
import { Text } from '../../../components/Text';
import { ValueRow } from '../../../components/ValueRow';
import { DEDUCTION_FIELDS, type DeductionField } from '../../../domain/deductions';
import { getBalanceCents } from '../../../domain/payment';
import { useFormatters } from '../../../hooks/useFormatters';
import type { PaymentForm } from '../hooks/usePaymentForm';

/** Assigns the difference to tax withheld or a write-off. The remainder is owed, or a surplus. */
export function DifferenceFields({ paymentForm }: { paymentForm: PaymentForm }) {
  const { form, payment, openCents, surplusOffer } = paymentForm;
  const { t } = useTranslation('payments');
  const { formatAmount, formatMoney } = useFormatters();
  const differenceCents = Math.abs(openCents - payment.arrivedCents);
  const owedCents = Math.max(0, getBalanceCents(payment, openCents));

  function assignRemainder(field: DeductionField) {
    form.setValue(field, formatAmount(owedCents), { shouldDirty: true });
  }

  return (
    <Section title={t('form.difference')} summary={formatMoney(differenceCents)}>
      <Card>
        <Text variant="caption" color="textSecondary">
          {t(payment.arrivedCents > openCents ? 'form.surplusTaxHint' : 'form.differenceHint')}
        </Text>
        <Row minColumnWidth={150}>
          {DEDUCTION_FIELDS.map(field => (
            <MoneyField
              key={field}
              control={form.control}
              name={field}
              label={t(`deductions.${field}`)}
              action={
                owedCents > 0 &&
                form.watch(field) === '' && (
                  <IconButton
                    icon="auto-fix"
                    color="primary"
                    size={20}
                    label={t('form.assignRemainder', { label: t(`deductions.${field}`) })}
                    onPress={() => assignRemainder(field)}
                  />
                )
              }
            />
          ))}
        </Row>
        {!surplusOffer && (
          <ValueRow
            isTotal
            label={t('form.stillOwed')}
            value={formatMoney(owedCents)}
            color={owedCents > 0 ? 'info' : 'primary'}
          />
        )}
      </Card>
      {surplusOffer && (
        <ListCard>
          <SwitchRow
            title={t('form.surplus', { amount: formatMoney(surplusOffer.cents) })}
            subtitle={t('form.surplusHint')}
            value={surplusOffer.isAccepted}
            onChange={surplusOffer.setIsAccepted}
          />
        </ListCard>
      )}
    </Section>
  );
}
