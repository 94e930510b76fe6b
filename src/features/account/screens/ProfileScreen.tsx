import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { SubmitFooter } from '../../../components/form/SubmitFooter';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { showToast } from '../../../components/Toast';
import { ValueRow } from '../../../components/ValueRow';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useAppNavigation } from '../../../navigation/routes';
import { useSessionStore } from '../../../store/sessionStore';
import { ProfileFields } from '../components/ProfileFields';
import { useProfileForm } from '../hooks/useProfileForm';

export function ProfileScreen() {
  const { t } = useTranslation(['account', 'auth', 'common']);
  const navigation = useAppNavigation();
  const email = useSessionStore(state => state.account?.email ?? '');
  const form = useProfileForm(() => {
    allowLeaving();
    navigation.goBack();
    showToast({ message: t('profile.saved') });
  });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);
  return (
    <Screen
      header={<Header title={t('profile.title')} />}
      footer={<SubmitFooter form={form} label={t('common:save')} />}
    >
      <ProfileFields control={form.control} />
      <Card>
        <ValueRow label={t('auth:email')} value={email} />
      </Card>
    </Screen>
  );
}
