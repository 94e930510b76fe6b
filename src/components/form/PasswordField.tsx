import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface PasswordFieldProps<Values extends FieldValues> extends TextFieldProps<Values> {
  autoComplete: 'current-password' | 'new-password';
}

export function PasswordField<Values extends FieldValues>(props: PasswordFieldProps<Values>) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      icon="lock-outline"
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isVisible}
      action={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(isVisible ? 'hidePassword' : 'showPassword')}
          color="textSecondary"
          size={20}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
