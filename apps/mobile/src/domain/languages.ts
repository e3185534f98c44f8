/** Each language by its own name, with the locale that its dates and decimals follow. */
export const LANGUAGES = {
  en: { name: 'English', locale: 'en-GB' },
  es: { name: 'Español', locale: 'es' },
  pt: { name: 'Português', locale: 'pt' },
  fr: { name: 'Français', locale: 'fr' },
  de: { name: 'Deutsch', locale: 'de' },
  it: { name: 'Italiano', locale: 'it' },
  ru: { name: 'Русский', locale: 'ru' },
  tr: { name: 'Türkçe', locale: 'tr' },
  ja: { name: '日本語', locale: 'ja' },
  zh: { name: '简体中文', locale: 'zh-Hans' },
};

export type Language = keyof typeof LANGUAGES;
export const LANGUAGE_CODES = Object.keys(LANGUAGES) as Language[];

export function firstSupportedLanguage(preferred: (string | null)[]): Language {
  return preferred.flatMap((code) => LANGUAGE_CODES.filter((language) => language === code))[0] ?? 'en';
}
