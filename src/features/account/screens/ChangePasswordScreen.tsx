import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { changePassword } from '../../../api/endpoints/auth';
import { Banner } from '../../../components/Banner';
import { PasswordField } from '../../../components/form/PasswordField';
import { SubmitFooter } from '../../../components/form/SubmitFooter';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { showToast } from '../../../components/Toast';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useOnlineForm } from '../../../hooks/useOnlineForm';
import { useAppNavigation } from '../../../navigation/routes';
import { useApi } from '../../../sync/SessionProvider';
import { NewPasswordField } from '../../auth/components/NewPasswordField';
import { createCurrentPasswordRule, createNewPasswordRule } from '../../auth/credentialRules';

export function ChangePasswordScreen() {
  const { t } = useTranslation(['account', 'auth', 'common']);
  const navigation = useAppNavigation();
  const api = useApi();
  const form = useOnlineForm({
    schema: object({
      currentPassword: createCurrentPasswordRule(),
      newPassword: createNewPasswordRule(),
    }),
    defaultValues: { currentPassword: '', newPassword: '' },
    async onSubmit(passwords): Promise<void> {
      await changePassword(api, passwords);
      allowLeaving();
      navigation.goBack();
      showToast({ message: t('changePassword.saved') });
    },
  });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);
  return (
    <Screen
      header={<Header title={t('changePassword.title')} />}
      footer={<SubmitFooter form={form} label={t('common:save')} />}
    >
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('changePassword.currentPassword')}
        autoComplete="current-password"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <NewPasswordField
        control={form.control}
        name="newPassword"
        label={t('auth:newPassword')}
        onSubmitEditing={form.submit}
      />
      <Banner tone="info" icon="information-outline" message={t('changePassword.otherDevices')} />
    </Screen>
  );
}
