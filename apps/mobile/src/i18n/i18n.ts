import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { Language } from '@/domain/languages';
import type * as english from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

/** Loaded on demand, so that a launch parses only the language in use. */
const LOCALES: Record<Language, () => Promise<object>> = {
  en: () => import('./locales/en'),
  es: () => import('./locales/es'),
  pt: () => import('./locales/pt'),
  fr: () => import('./locales/fr'),
  de: () => import('./locales/de'),
  it: () => import('./locales/it'),
  ru: () => import('./locales/ru'),
  tr: () => import('./locales/tr'),
  ja: () => import('./locales/ja'),
  zh: () => import('./locales/zh'),
};

const i18n = i18next.use(initReactI18next);
void i18n.init({
  resources: {},
  initAsync: false,
  // A test holds every language to the English keys, so there is nothing to fall back for.
  fallbackLng: false,
  // Texts are never markup, and a patient's label must come out as it was typed.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

export async function applyLanguage(language: Language): Promise<void> {
  i18n.addResourceBundle(language, 'translation', { ...(await LOCALES[language]()) });
  await i18n.changeLanguage(language);
}
