import { useTranslation } from 'react-i18next';
import { IconCircle } from '../../../components/IconCircle';
import { SwitchRow } from '../../../components/SwitchRow';
import { LANGUAGES } from '../../../domain/language';
import { useAppNavigation } from '../../../navigation/routes';
import { setPreferences, usePreferencesStore } from '../../../store/preferencesStore';
import { ChoiceRow } from './ChoiceRow';
import { SETTINGS_ICON_SIZE, SettingsGroup, SettingsRow } from './SettingsGroup';

export function PreferencesGroup() {
  const { t } = useTranslation(['settings', 'common', 'reminders']);
  const navigation = useAppNavigation();
  const preferences = usePreferencesStore();
  return (
    <SettingsGroup caption={t('groups.preferences')}>
      <SettingsRow
        icon="bell-outline"
        tone="info"
        title={t('reminders:title')}
        onPress={() => navigation.navigate('Reminders')}
      />
      <ChoiceRow
        icon="theme-light-dark"
        tone="info"
        title={t('appearance')}
        values={['system', 'light', 'dark']}
        value={preferences.appearance}
        getLabel={appearance => t(`appearances.${appearance}`)}
        onChange={appearance => setPreferences({ appearance })}
      />
      <ChoiceRow
        icon="translate"
        tone="info"
        title={t('language')}
        values={['system', ...LANGUAGES]}
        value={preferences.language}
        getLabel={language => t(`languages.${language}`)}
        onChange={language => setPreferences({ language })}
      />
      <SwitchRow
        leading={<IconCircle icon="eye-off-outline" tone="info" size={SETTINGS_ICON_SIZE} />}
        title={t('common:hideAmounts')}
        value={preferences.areAmountsHidden}
        onChange={areAmountsHidden => setPreferences({ areAmountsHidden })}
      />
    </SettingsGroup>
  );
}
