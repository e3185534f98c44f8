import { t } from 'i18next';
import { changeSettings, type Settings } from '@/data/settings';
import { toast } from '@/ui/toast';

/** Resolves true if the change was stored, and says so if it was not. */
export async function saveSettings(changes: Partial<Settings>): Promise<boolean> {
  try {
    await changeSettings(changes);
    return true;
  } catch {
    toast(t('common.saveFailed'));
    return false;
  }
}
