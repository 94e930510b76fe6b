import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '../../../components/form/TextField';

export function EmailField<Values extends FieldValues>(
  props: Omit<TextFieldProps<Values>, 'label'>,
) {
  const { t } = useTranslation('auth');
  return (
    <TextField
      label={t('email')}
      placeholder={t('emailPlaceholder')}
      icon="email-outline"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
