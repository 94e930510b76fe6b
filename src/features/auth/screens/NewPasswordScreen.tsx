import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { confirmPasswordReset } from '../../../api/endpoints/auth';
import { Button } from '../../../components/Button';
import { FormIntro } from '../../../components/form/FormIntro';
import { SubmitFooter } from '../../../components/form/SubmitFooter';
import { TextField } from '../../../components/form/TextField';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { useOnlineForm } from '../../../hooks/useOnlineForm';
import { useAppNavigation, type ScreenProps } from '../../../navigation/routes';
import { useApi, useSession } from '../../../sync/SessionProvider';
import { NewPasswordField } from '../components/NewPasswordField';
import { createNewPasswordRule } from '../credentialRules';

export function NewPasswordScreen({ route }: ScreenProps<'NewPassword'>) {
  const { email } = route.params;
  const { t } = useTranslation('auth');
  const navigation = useAppNavigation();
  const api = useApi();
  const { startSession } = useSession();
  const form = useOnlineForm({
    schema: object({
      code: string().trim().required(t('validation.codeRequired')),
      password: createNewPasswordRule(),
    }),
    defaultValues: { code: '', password: '' },
    onSubmit: async values => startSession(await confirmPasswordReset(api, { email, ...values })),
  });
  const { control, submit } = form;

  return (
    <Screen
      header={<Header title={t('reset.title')} />}
      footer={<SubmitFooter form={form} label={t('reset.confirm')} />}
    >
      <FormIntro
        icon="email-check-outline"
        title={t('reset.confirmTitle')}
        message={t('reset.confirmMessage', { email })}
      />
      <TextField
        control={control}
        name="code"
        label={t('reset.code')}
        icon="numeric"
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <NewPasswordField
        control={control}
        name="password"
        label={t('newPassword')}
        onSubmitEditing={submit}
      />
      <Button
        isCompact
        variant="text"
        label={t('reset.requestAnotherCode')}
        onPress={() => navigation.goBack()}
      />
    </Screen>
  );
}
