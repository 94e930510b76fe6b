import { string, type StringSchema } from 'yup';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../../domain/limits';
import { i18n } from '../../i18n';

export function createEmailRule(): StringSchema<string> {
  return string()
    .trim()
    .required(i18n.t('auth:validation.emailRequired'))
    .email(i18n.t('errors:codes.invalid_email'));
}

export function createCurrentPasswordRule(): StringSchema<string> {
  return string().required(i18n.t('auth:validation.passwordRequired'));
}

export function createNewPasswordRule(): StringSchema<string> {
  const message = i18n.t('auth:validation.passwordLength', {
    min: MIN_PASSWORD_LENGTH,
    max: MAX_PASSWORD_LENGTH,
  });
  return string().defined().min(MIN_PASSWORD_LENGTH, message).max(MAX_PASSWORD_LENGTH, message);
}
