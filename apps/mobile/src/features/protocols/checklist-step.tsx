import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import type { ProtocolSession } from '@/data/schema';
import { toggleStep } from '@/data/sessions';
import { recordedHaptic } from '@/device/haptics';
import type { SessionStep } from '@/domain/session';
import { useWrite } from '@/features/shared/use-write';
import { Icon } from '@/ui/icon';
import { layout } from '@/ui/layout';
import { Text } from '@/ui/text';
import { CalculatorLinks } from './protocol-parts';

interface Props {
  session: ProtocolSession;
  step: SessionStep & { calculators?: string[] };
  ticked: boolean;
}

/** Each step has its own write, so that ticking one never swallows a tap on the next. */
export function ChecklistStep({ session, step, ticked }: Props) {
  const { write } = useWrite();

  async function toggle() {
    if (await write((store) => toggleStep(store, session, step.id))) recordedHaptic();
  }

  return (
    <View>
      <TouchableRipple
        role="checkbox"
        aria-checked={ticked}
        disabled={session.closedAt !== null}
        onPress={toggle}
        testID={`step-${step.id}`}
      >
        <View style={styles.step}>
          <Icon name={ticked ? 'checked' : 'unchecked'} size={22} />
          <Text style={layout.fill}>{step.text}</Text>
        </View>
      </TouchableRipple>
      <CalculatorLinks ids={step.calculators ?? []} patientId={session.patientId} style={styles.links} />
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: 12, padding: 14 },
  links: { paddingLeft: 48, paddingRight: 14, paddingBottom: 14 },
});
