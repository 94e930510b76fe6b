import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Language } from '../domain/language';
import { createFormatters, type Formatters } from '../i18n/formatters';
import { usePreferencesStore } from '../store/preferencesStore';

/** Formatters for the current language. `formatMoney` masks amounts while they are hidden. */
export function useFormatters(): Formatters {
  const language = useTranslation().i18n.language as Language;
  const areAmountsHidden = usePreferencesStore(state => state.areAmountsHidden);
  return useMemo(() => createFormatters(language, areAmountsHidden), [language, areAmountsHidden]);
}
