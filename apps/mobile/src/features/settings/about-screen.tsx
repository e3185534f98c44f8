import { CALCULATORS } from '@gi/clinical';
import { PROTOCOLS } from '@gi/clinical/protocols';
import {
  GUIDELINE_SOURCES,
  GUIDELINES,
  POLYPOSIS_SOURCE,
  RULES_REVIEW_DATE,
} from '@gi/clinical/surveillance';
import { useState } from 'react';
import { View } from 'react-native';
import { useUnitSystem } from '@/data/settings';
import { APP_VERSION, LICENCES } from '@/device/app-info';
import { useProtocolText } from '@/features/protocols/protocol-text';
import { useClinicalText } from '@/i18n/clinical-text';
import { Card, Row } from '@/ui/card';
import { layout } from '@/ui/layout';
import { OverdueBadge } from '@/ui/reference-card';
import { Screen } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';
import { SectionLabel, Text } from '@/ui/text';
import { ProfessionalUseStatement } from './first-launch-screen';

export function AboutScreen() {
  const text = useClinicalText(useUnitSystem());
  const { t, format } = text;
  const protocolText = useProtocolText();
  const [licence, setLicence] = useState<keyof typeof LICENCES>();

  const references = {
    calculators: CALCULATORS.map((calculator) => ({ ...calculator, name: text.name(calculator) })),
    surveillance: [
      {
        name: GUIDELINES.join(', '),
        sources: [...Object.values(GUIDELINE_SOURCES), POLYPOSIS_SOURCE],
        reviewDate: RULES_REVIEW_DATE,
      },
    ],
    protocols: PROTOCOLS.map((protocol) => ({ ...protocol, name: protocolText.title(protocol.id) })),
  };

  return (
    <Screen title={t('settings.about.title')}>
      <ProfessionalUseStatement />
      <Card>
        <View style={layout.tight}>
          <Text variant="strong">{t('common.appName')}</Text>
          <Text variant="caption">{t('settings.about.version', { number: APP_VERSION })}</Text>
        </View>
        <Text>{t('settings.about.checked')}</Text>
        <Text>{t('settings.about.translations')}</Text>
      </Card>
      <SectionLabel>{t('settings.about.licences')}</SectionLabel>
      <Card divided>
        {(['fonts', 'icons'] as const).map((name) => (
          <Row
            key={name}
            title={t(`settings.about.${name}`)}
            onPress={() => setLicence(name)}
            testID={`licence-${name}`}
          />
        ))}
      </Card>
      {(['calculators', 'surveillance', 'protocols'] as const).map((kind) => (
        <View key={kind} style={layout.stack}>
          <SectionLabel>{t(`common.tabs.${kind}`)}</SectionLabel>
          <Card divided>
            {references[kind].map(({ name, sources, reviewDate }) => (
              <Row
                key={name}
                title={name}
                detail={t('settings.about.reviewed', { date: format.date(reviewDate) })}
                testID="about-source"
              >
                <OverdueBadge reviewDate={reviewDate} />
                {sources.map((source) => (
                  <Text key={source} variant="caption" selectable>
                    {source}
                  </Text>
                ))}
              </Row>
            ))}
          </Card>
        </View>
      ))}
      {licence && (
        <Sheet title={t(`settings.about.${licence}`)} onClose={() => setLicence(undefined)}>
          <Text variant="caption">{LICENCES[licence]}</Text>
        </Sheet>
      )}
    </Screen>
  );
}
