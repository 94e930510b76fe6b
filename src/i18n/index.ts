import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { Language } from '../domain/language';
import { en } from './en';
import { ptBR } from './pt-BR';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { en, 'pt-BR': ptBR },
  lng: 'pt-BR',
  fallbackLng: false,
  defaultNS: 'common',
  initAsync: false,
  // React Native renders text, not HTML.
  interpolation: { escapeValue: false },
});

/** Returns the first supported language in `languageTags`, or Portuguese. */
export function chooseLanguage(languageTags: string[]): Language {
  const supportedTag = languageTags.find(tag => /^(pt|en)\b/.test(tag));
  return supportedTag?.startsWith('en') ? 'en' : 'pt-BR';
}
