import { createInstance, type i18n as I18n } from 'i18next';
import type { Language } from '../domain/settings';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    resources: {
      en: { translation: en },
      fr: { translation: fr },
      es: { translation: es },
    },
    // Strings go into native text views, not HTML.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
