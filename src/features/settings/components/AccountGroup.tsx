import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../navigation/routes';
import { useDataDownload } from '../../account/hooks/useDataDownload';
import { useSignOut } from '../../account/hooks/useSignOut';
import { SettingsGroup, SettingsRow } from './SettingsGroup';

export function AccountGroup() {
  const { t } = useTranslation(['settings', 'account']);
  const navigation = useAppNavigation();
  const { downloadData, isDownloading } = useDataDownload();
  const signOut = useSignOut();
  return (
    <SettingsGroup caption={t('groups.account')}>
      <SettingsRow
        icon="star-outline"
        tone="warning"
        title={t('subscription')}
        onPress={() => navigation.navigate('Subscription')}
      />
      <SettingsRow
        icon="lock-outline"
        tone="neutral"
        title={t('account:changePassword.title')}
        onPress={() => navigation.navigate('ChangePassword')}
      />
      <SettingsRow
        icon="download-outline"
        tone="neutral"
        title={t('account:download.title')}
        isBusy={isDownloading}
        onPress={downloadData}
      />
      <SettingsRow
        icon="logout"
        tone="neutral"
        title={t('account:signOut.title')}
        onPress={signOut}
      />
      <SettingsRow
        icon="trash-can-outline"
        tone="danger"
        title={t('account:deleteAccount.title')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </SettingsGroup>
  );
}
