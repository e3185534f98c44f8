import i18next from 'i18next';
import { loadSubscription } from '@/data/billing/subscription';
import { loadSettings, useSettings } from '@/data/settings';
import { setPageLanguage } from '@/device/page-language';
import { systemLanguage } from '@/device/system-language';
import { applyLanguage } from '@/i18n/i18n';
import { loadFonts } from '@/ui/fonts';

i18next.on('languageChanged', setPageLanguage);

async function loadPreferences() {
  try {
    await loadSettings();
  } finally {
    // Even a failure has to be told in some language.
    await applyLanguage(useSettings.getState().language ?? systemLanguage());
  }
}

/** Everything that the first screen needs, apart from the store. */
export async function launch(): Promise<true> {
  await Promise.all([loadPreferences(), loadSubscription(), loadFonts()]);
  return true;
}
