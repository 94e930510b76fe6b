import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { ListCard } from '../../../components/Card';
import { Header } from '../../../components/Header';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useAppNavigation } from '../../../navigation/routes';
import { useServices } from '../../../services/ServicesContext';
import { useSessionStore } from '../../../store/sessionStore';
import { AccountGroup } from '../components/AccountGroup';
import { PreferencesGroup } from '../components/PreferencesGroup';
import { SettingsGroup, SettingsRow } from '../components/SettingsGroup';

export function SettingsScreen() {
  const { t } = useTranslation(['settings', 'common']);
  const navigation = useAppNavigation();
  const { deviceInfo } = useServices();
  const account = useSessionStore(state => state.account);
  const displayName = account?.displayName ?? '';
  return (
    <Screen header={<Header title={t('common:tabs.settings')} leading={null} />}>
      <ListCard>
        <ListRow
          aria-label={`${t('editProfile')}: ${displayName}`}
          leading={<Avatar name={displayName} size={52} />}
          title={displayName}
          detail={
            <Text
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              ellipsizeMode="middle"
              style={styles.email}
            >
              {account?.email}
            </Text>
          }
          hasChevron
          onPress={() => navigation.navigate('Profile')}
        />
      </ListCard>
      <SettingsGroup caption={t('groups.income')}>
        <SettingsRow
          icon="hospital-building"
          title={t('sources')}
          onPress={() => navigation.navigate('Sources')}
        />
        <SettingsRow
          icon="account-multiple-outline"
          title={t('colleagues')}
          onPress={() => navigation.navigate('Colleagues')}
        />
        <SettingsRow
          icon="file-document-outline"
          title={t('taxReport')}
          onPress={() => navigation.navigate('TaxReport')}
        />
        <SettingsRow
          icon="table-arrow-down"
          title={t('importSpreadsheet')}
          onPress={() => navigation.navigate('Import')}
        />
      </SettingsGroup>
      <PreferencesGroup />
      <AccountGroup />
      <Text variant="caption" color="textSecondary" align="center">
        {t('version', { version: deviceInfo.appVersion })}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({ email: { maxWidth: '100%' } });
