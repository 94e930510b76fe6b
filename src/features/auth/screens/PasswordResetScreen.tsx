import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { requestPasswordReset } from '../../../api/endpoints/auth';
import { Button } from '../../../components/Button';
import { FormError } from '../../../components/form/FormError';
import { FormIntro } from '../../../components/form/FormIntro';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { useFormatters } from '../../../hooks/useFormatters';
import { useOnlineForm } from '../../../hooks/useOnlineForm';
import { useAppNavigation, type ScreenProps } from '../../../navigation/routes';
import { useApi } from '../../../sync/SessionProvider';
import { EmailField } from '../components/EmailField';
import { createEmailRule } from '../credentialRules';

export function PasswordResetScreen({ route }: ScreenProps<'PasswordReset'>) {
  const { t } = useTranslation('auth');
  const { language } = useFormatters();
  const navigation = useAppNavigation();
  const api = useApi();
  const { control, isSubmitting, submit } = useOnlineForm({
    schema: object({ email: createEmailRule() }),
    defaultValues: { email: route.params.email },
    async onSubmit({ email }) {
      await requestPasswordReset(api, { email, language });
      navigation.navigate('NewPassword', { email });
    },
  });

  return (
    <Screen header={<Header title={t('reset.title')} />}>
      <FormIntro
        icon="lock-reset"
        title={t('reset.requestTitle')}
        message={t('reset.requestMessage')}
      />
      <EmailField control={control} name="email" enterKeyHint="send" onSubmitEditing={submit} />
      <FormError control={control} />
      <Button label={t('reset.sendCode')} isBusy={isSubmitting} onPress={submit} />
    </Screen>
  );
}
