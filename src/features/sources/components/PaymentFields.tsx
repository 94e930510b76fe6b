import { Controller, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MoneyField } from '../../../components/form/MoneyField';
import { SelectField } from '../../../components/form/SelectField';
import { TextField } from '../../../components/form/TextField';
import { Row } from '../../../components/Row';
import { PAYMENT_METHODS } from '../../../domain/types';
import type { SourceFormValues } from '../sourceFormValues';
import { Disclosure } from './Disclosure';

const MIN_FIELD_WIDTH = 150;

export function PaymentFields() {
  const { t } = useTranslation(['sources', 'common']);
  const { control, getValues } = useFormContext<SourceFormValues>();
  const durationHours = useWatch({ control, name: 'durationHours' });
  const methodOptions = PAYMENT_METHODS.map(value => ({
    value,
    label: t(`common:paymentMethods.${value}`),
  }));
  return (
    <>
      <Row minColumnWidth={MIN_FIELD_WIDTH}>
        <Controller
          control={control}
          name="defaultMethod"
          render={({ field }) => (
            <SelectField
              label={t('form.method')}
              options={methodOptions}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <MoneyField
          control={control}
          name="defaultValue"
          label={t('form.shiftValue')}
          placeholder={t('common:optional')}
          hint={t('form.shiftValueHint', { hours: durationHours })}
        />
      </Row>
      <Disclosure
        label={t('form.showShiftValues')}
        isInitiallyOpen={getValues(['nightValue', 'weekendValue']).some(Boolean)}
      >
        <Row minColumnWidth={MIN_FIELD_WIDTH}>
          <MoneyField
            control={control}
            name="nightValue"
            label={t('form.nightValue')}
            placeholder={t('common:optional')}
            hint={t('form.nightValueHint')}
          />
          <MoneyField
            control={control}
            name="weekendValue"
            label={t('form.weekendValue')}
            placeholder={t('common:optional')}
            hint={t('form.weekendValueHint')}
          />
        </Row>
        <TextField
          control={control}
          name="durationHours"
          label={t('form.duration')}
          hint={t('form.durationHint')}
          inputMode="numeric"
          selectTextOnFocus
        />
      </Disclosure>
    </>
  );
}
