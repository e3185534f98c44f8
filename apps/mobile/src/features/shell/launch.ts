import { loadSubscription } from '@/data/billing/subscription';
import { loadSettings, useSettings } from '@/data/settings';
import { systemLanguage } from '@/device/system-language';
import { applyLanguage } from '@/i18n/i18n';
import { loadFonts } from '@/ui/fonts';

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
