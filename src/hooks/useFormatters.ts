import { useMemo, useSyncExternalStore } from 'react';
import type { Language } from '../domain/language';
import { i18n } from '../i18n';
import { createFormatters, type Formatters } from '../i18n/formatters';
import { usePreferencesStore } from '../store/preferencesStore';

function subscribeToLanguage(listener: () => void): () => void {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

function getLanguage(): Language {
  return i18n.language as Language;
}

/** Formatters for the current language. `formatMoney` masks amounts while they are hidden. */
export function useFormatters(): Formatters {
  // `useTranslation` copies the i18next instance on each mount, which is costly in list rows.
  const language = useSyncExternalStore(subscribeToLanguage, getLanguage);
  const areAmountsHidden = usePreferencesStore(state => state.areAmountsHidden);
  return useMemo(() => createFormatters(language, areAmountsHidden), [language, areAmountsHidden]);
}
