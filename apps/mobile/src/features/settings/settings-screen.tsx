import type { UnitSystem } from '@gi/clinical';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useUnitSystem } from '@/data/settings';
import type { Language } from '@/domain/languages';
import { PrivacySettings } from '@/features/privacy/privacy-settings';
import { SubscriptionSettings } from '@/features/subscription/subscription-settings';
import { applyLanguage } from '@/i18n/i18n';
import { Card, Row } from '@/ui/card';
import { confirm } from '@/ui/confirm';
import { Screen } from '@/ui/screen';
import { exampleUnits, LanguageChoices, UnitChoices } from './preference-choices';
import { saveSettings } from './save-settings';

export function SettingsScreen() {
  const { t } = useTranslation();
  const current = useUnitSystem();

  async function changeUnits(unitSystem: UnitSystem) {
    if (unitSystem === current) return;
    const confirmed = await confirm({
      title: t('settings.units.confirmTitle', { name: t(`settings.units.${unitSystem}`) }),
      message: t('settings.units.confirmMessage', { units: exampleUnits(unitSystem) }),
      confirm: t('settings.units.confirm'),
    });
    if (confirmed) await saveSettings({ unitSystem });
  }

  async function changeLanguage(language: Language) {
    if (await saveSettings({ language })) await applyLanguage(language);
  }

  return (
    <Screen root title={t('common.tabs.settings')}>
      <UnitChoices value={current} onChange={changeUnits} />
      <SubscriptionSettings />
      <PrivacySettings />
      <LanguageChoices onChange={changeLanguage} />
      <Card divided>
        <Row
          icon="info"
          title={t('settings.about.title')}
          onPress={() => router.navigate('/settings/about')}
          testID="about"
        />
      </Card>
    </Screen>
  );
}
