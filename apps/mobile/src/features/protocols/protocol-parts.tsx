import { findCalculator } from '@gi/clinical';
import { PROTOCOLS, type Protocol } from '@gi/clinical/protocols';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useAccess } from '@/data/billing/subscription';
import { useUnitSystem } from '@/data/settings';
import { isAllowed } from '@/domain/gating';
import { useClinicalText } from '@/i18n/clinical-text';
import { Button } from '@/ui/button';
import { Card, Row } from '@/ui/card';
import { layout } from '@/ui/layout';
import { ReferenceCard } from '@/ui/reference-card';
import { useProtocolText } from './protocol-text';

export function ProtocolList({ onPick }: { onPick: (protocol: Protocol) => void }) {
  const text = useProtocolText();
  return (
    <Card divided>
      {PROTOCOLS.map((protocol) => (
        <Row
          key={protocol.id}
          title={text.title(protocol.id)}
          detail={text.scope(protocol.id)}
          onPress={() => onPick(protocol)}
          testID={`protocol-${protocol.id}`}
        />
      ))}
    </Card>
  );
}

interface LinksProps {
  ids: readonly string[];
  patientId?: string;
  style?: StyleProp<ViewStyle>;
}

/** A calculator's own tier still applies, and its screen enforces that. */
export function CalculatorLinks({ ids, patientId, style }: LinksProps) {
  const text = useClinicalText(useUnitSystem());
  const access = useAccess();
  if (ids.length === 0) return null;
  return (
    <View style={[layout.wrap, style]}>
      {ids
        .flatMap((id) => findCalculator(id) ?? [])
        .map((calculator) => (
          <Button
            key={calculator.id}
            kind="secondary"
            icon={isAllowed(access, { kind: 'compute', tier: calculator.tier }) ? 'calculator' : 'lock'}
            label={text.name(calculator)}
            onPress={() =>
              router.navigate({ pathname: `/calculators/${calculator.id}`, params: { patientId } })
            }
            testID={`link-${calculator.id}`}
          />
        ))}
    </View>
  );
}

export function ProtocolReferences({ protocol }: { protocol: Protocol }) {
  const { t } = useTranslation();
  return (
    <ReferenceCard
      sources={protocol.sources}
      limitations={t('protocols.limitations')}
      reviewDate={protocol.reviewDate}
    />
  );
}
