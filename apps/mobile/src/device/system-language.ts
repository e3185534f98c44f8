import { getLocales } from 'expo-localization';
import { firstSupportedLanguage, type Language } from '@/domain/languages';

export function systemLanguage(): Language {
  return firstSupportedLanguage(getLocales().map((locale) => locale.languageCode));
}
