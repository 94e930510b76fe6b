import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PasswordField } from '../../../components/form/PasswordField';
import type { TextFieldProps } from '../../../components/form/TextField';
import { MIN_PASSWORD_LENGTH } from '../../../domain/limits';

export function NewPasswordField<Values extends FieldValues>(props: TextFieldProps<Values>) {
  const { t } = useTranslation('auth');
  return (
    <PasswordField
      hint={t('passwordHint', { min: MIN_PASSWORD_LENGTH })}
      enterKeyHint="done"
      {...props}
      autoComplete="new-password"
    />
  );
}
