import { useTranslation } from 'react-i18next';
import { DateField } from '../../../components/form/DateField';
import { FieldError } from '../../../components/form/Field';
import { SelectField } from '../../../components/form/SelectField';
import { StepperField } from '../../../components/form/StepperField';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { planInstallments } from '../../../domain/installments';
import { MAX_INSTALLMENT_COUNT } from '../../../domain/limits';
import { PAYMENT_METHODS } from '../../../domain/types';
import { useFormatters } from '../../../hooks/useFormatters';
import type { EntryFormState } from './useEntryForm';

/** Methods whose name fits the narrowest column. */
const MAX_SHORT_METHOD_LENGTH = 4;

function InstallmentPreview({ state: { draft, entry } }: { state: EntryFormState }) {
  const { t } = useTranslation('entries');
  const { formatMoney } = useFormatters();
  const amounts = planInstallments(draft, entry?.installments).map(item => item.amountCents);
  const count = amounts.length;
  if (count === 1 || amounts.some(cents => cents <= 0)) {
    return null;
  }
  const first = formatMoney(amounts[0]);
  return (
    <Text variant="caption" color="textSecondary">
      {amounts.every(cents => cents === amounts[0])
        ? t('form.installmentAmounts', { count, amount: first })
        : t('form.installmentAmountsUneven', {
            count,
            first,
            last: formatMoney(amounts[count - 1]),
          })}
    </Text>
  );
}

/** When, in how many installments and how the entry is paid. */
export function PaymentFields({ state }: { state: EntryFormState }) {
  const { draft, getError, setValues } = state;
  const { t } = useTranslation(['entries', 'common']);
  const methodName = t(`common:paymentMethods.${draft.method}`);
  const methodWidth = methodName.length > MAX_SHORT_METHOD_LENGTH ? 200 : 94;
  const countError = getError('installmentCount');
  return (
    <>
      <Row minColumnWidth={[132, 112, methodWidth]}>
        <DateField
          label={t('form.firstDueDate')}
          value={draft.firstDueDate}
          error={getError('firstDueDate')}
          onChange={firstDueDate => setValues({ firstDueDate })}
        />
        <StepperField
          label={t('installments')}
          value={draft.installmentCount}
          min={1}
          max={MAX_INSTALLMENT_COUNT}
          onChange={installmentCount => setValues({ installmentCount })}
        />
        <SelectField
          label={t('method')}
          options={PAYMENT_METHODS.map(value => ({
            value,
            label: t(`common:paymentMethods.${value}`),
          }))}
          value={draft.method}
          onChange={method => setValues({ method })}
        />
      </Row>
      {countError ? <FieldError message={countError} /> : <InstallmentPreview state={state} />}
    </>
  );
}
