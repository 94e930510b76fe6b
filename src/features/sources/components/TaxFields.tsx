import { Controller, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../../components/form/SelectField';
import { TextField } from '../../../components/form/TextField';
import { INCOME_CATEGORIES } from '../../../domain/types';
import type { SourceFormValues } from '../sourceFormValues';

export function TaxFields() {
  const { t } = useTranslation(['sources', 'common']);
  const { control } = useFormContext<SourceFormValues>();
  const categoryOptions = [
    ...INCOME_CATEGORIES.map(value => ({ value, label: t(`common:incomeCategories.${value}`) })),
    { value: null, label: t('form.noCategory') },
  ];
  return (
    <>
      <TextField
        control={control}
        name="taxId"
        label={t('form.taxId')}
        hint={t('form.taxIdHint')}
        placeholder={t('common:optional')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <Controller
        control={control}
        name="incomeCategory"
        render={({ field }) => (
          <SelectField
            label={t('form.incomeCategory')}
            options={categoryOptions}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </>
  );
}
