import { useTranslation } from 'react-i18next';
import type * as english from './locales/en';

/** Puts a schema's message, which is a key under `errors`, into words. */
export function useErrorText() {
  const { t } = useTranslation();
  return (key: string | undefined) => (key ? t(`errors.${key as keyof typeof english.errors}`) : undefined);
}
