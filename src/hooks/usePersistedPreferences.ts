import { useEffect, useState } from 'react';
import { chooseLanguage, i18n } from '../i18n';
import { useServices } from '../services/ServicesContext';
import { loadPreferences, savePreferences, usePreferencesStore } from '../store/preferencesStore';

/** Loads the preferences, saves each change and applies the language. Returns whether they are loaded. */
export function usePersistedPreferences(): boolean {
  const { storage, deviceInfo, crashReporter } = useServices();
  const language = usePreferencesStore(state => state.language);
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    loadPreferences(storage)
      .catch(crashReporter.reportError)
      .finally(() => setIsLoaded(true));
  }, [storage, crashReporter]);

  useEffect(() => {
    if (isLoaded) {
      return usePreferencesStore.subscribe(preferences =>
        savePreferences(storage, preferences).catch(crashReporter.reportError),
      );
    }
  }, [isLoaded, storage, crashReporter]);

  useEffect(() => {
    i18n.changeLanguage(
      language === 'system' ? chooseLanguage(deviceInfo.getLanguageTags()) : language,
    );
  }, [language, deviceInfo]);

  return isLoaded;
}
