import { findProtocol } from '@gi/clinical/protocols';
import { useLocalSearchParams } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { PatientPicker } from '@/features/patients/patient-picker';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { layout } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { UnavailableScreen } from '@/ui/states';
import { SectionLabel, Text } from '@/ui/text';
import { CalculatorLinks, ProtocolReferences } from './protocol-parts';
import { useProtocolText } from './protocol-text';
import { useStartSession } from './use-start-session';

export function ProtocolScreen() {
  const text = useProtocolText();
  const { t } = text;
  const protocol = findProtocol(useLocalSearchParams<{ id: string }>().id);
  const session = useStartSession();
  if (!protocol) return <UnavailableScreen title={t('protocols.protocol')} />;

  return (
    <>
      <Screen
        title={text.title(protocol.id)}
        footer={<Button label={t('protocols.start')} onPress={session.ask} testID="session-start" />}
      >
        <Text>{text.scope(protocol.id)}</Text>
        <Notice text={t('protocols.caution')} />
        <SectionLabel>{t('protocols.steps')}</SectionLabel>
        <Card divided>
          {protocol.steps.map((step, index) => (
            <View key={step.id} style={styles.step} testID="protocol-step">
              <Text variant="number">{String(index + 1).padStart(2, '\u00a0')}</Text>
              <View style={[layout.fill, layout.stack]}>
                <Text selectable>{text.step(protocol.id, step.id)}</Text>
                <CalculatorLinks ids={step.calculators} />
              </View>
            </View>
          ))}
        </Card>
        <ProtocolReferences protocol={protocol} />
        <Text variant="caption">{t('protocols.version', { number: protocol.version })}</Text>
      </Screen>
      {session.asking && (
        <PatientPicker onPick={(patientId) => session.start(protocol, patientId)} onClose={session.dismiss} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ step: { flexDirection: 'row', gap: 12, padding: 14 } });
