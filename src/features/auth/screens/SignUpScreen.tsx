import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { signUp } from '../../../api/endpoints/auth';
import { FormIntro } from '../../../components/form/FormIntro';
import { SubmitFooter } from '../../../components/form/SubmitFooter';
import { TextField } from '../../../components/form/TextField';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { useFormatters } from '../../../hooks/useFormatters';
import { useOnlineForm } from '../../../hooks/useOnlineForm';
import type { ScreenProps } from '../../../navigation/routes';
import { useApi, useSession } from '../../../sync/SessionProvider';
import { EmailField } from '../components/EmailField';
import { NewPasswordField } from '../components/NewPasswordField';
import { createEmailRule, createNewPasswordRule } from '../credentialRules';

export function SignUpScreen({ route }: ScreenProps<'SignUp'>) {
  const { t } = useTranslation(['auth', 'common']);
  const { language } = useFormatters();
  const api = useApi();
  const { startSession } = useSession();
  const form = useOnlineForm({
    schema: object({
      email: createEmailRule(),
      password: createNewPasswordRule(),
      referralCode: string().trim().defined(),
    }),
    defaultValues: { email: route.params.email, password: '', referralCode: '' },
    onSubmit: async ({ referralCode, ...credentials }) =>
      startSession(
        await signUp(api, { ...credentials, language, referralCode: referralCode || null }),
      ),
  });
  const { control, setFocus, submit } = form;

  return (
    <Screen
      header={<Header title={t('signUp')} />}
      footer={<SubmitFooter form={form} label={t('signUp')} />}
    >
      <FormIntro icon="gift-outline" title={t('signUpTitle')} message={t('signUpMessage')} />
      <EmailField
        control={control}
        name="email"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <NewPasswordField control={control} name="password" label={t('password')} />
      <TextField
        control={control}
        name="referralCode"
        label={t('referralCode')}
        placeholder={t('common:optional')}
        icon="account-heart-outline"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
    </Screen>
  );
}
