import type { UnitSystem } from '@gi/clinical';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { applyLanguage } from '@/i18n/i18n';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { layout } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { LanguageChoices, UnitChoices, useLanguage } from './preference-choices';
import { saveSettings } from './save-settings';

export function ProfessionalUseStatement() {
  const { t } = useTranslation();
  return (
    <Card>
      <Text variant="title" role="heading">
        {t('settings.statement.title')}
      </Text>
      <Text>{t('settings.statement.text')}</Text>
      <Notice icon="shield" text={t('settings.onDevice')} />
    </Card>
  );
}

export function FirstLaunchScreen() {
  const { t } = useTranslation();
  const language = useLanguage();
  const [unitSystem, setUnitSystem] = useState<UnitSystem | null>(null);
  const accept = () => saveSettings({ unitSystem, language, disclaimerAcceptedAt: new Date().toISOString() });

  return (
    <Screen
      root
      title={t('common.appName')}
      footer={
        <>
          <Text variant="caption" style={layout.centred}>
            {t(unitSystem ? 'settings.accept' : 'settings.chooseUnits')}
          </Text>
          <Button label={t('settings.continue')} disabled={!unitSystem} onPress={accept} testID="continue" />
        </>
      }
    >
      <ProfessionalUseStatement />
      <UnitChoices value={unitSystem} onChange={setUnitSystem} />
      <LanguageChoices onChange={applyLanguage} />
    </Screen>
  );
}
