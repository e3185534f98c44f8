import type { Score } from '@gi/clinical';
import { StyleSheet, View } from 'react-native';
import type { ClinicalText } from '@/i18n/clinical-text';
import { Icon } from '@/ui/icon';
import { layout } from '@/ui/layout';
import { useSeverity } from '@/ui/severity';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { rangeText } from './condition-text';

export function BandScale({ score, text }: { score: Score; text: ClinicalText }) {
  const severity = useSeverity();
  const colors = useColors();
  const { calculator, scale, band: current } = score;
  if (scale.length < 2) return null;

  const rangeOf = (band: typeof current) =>
    rangeText(band.range, (bound) => text.result(calculator, bound), text);
  const summary = text.t('scoring.result.scale', {
    position: scale.indexOf(current) + 1,
    total: scale.length,
    name: text.bandName(calculator, current.id),
    range: rangeOf(current),
  });
  return (
    <View accessible role="img" aria-label={summary} style={styles.scale} testID="band-scale">
      {scale.map((band) => (
        <View key={band.id} style={styles.band}>
          <View style={styles.pointer}>
            {band === current && <Icon name="expand" size={18} color={colors.text} />}
          </View>
          <View
            style={[
              styles.bar,
              { backgroundColor: severity[band.tone].bar },
              band !== current && styles.faint,
            ]}
          />
          <Text
            variant="numberSmall"
            color={band === current ? colors.text : colors.muted}
            style={layout.centred}
          >
            {rangeOf(band)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { flexDirection: 'row', gap: 3 },
  band: { flexGrow: 1, flexShrink: 1, gap: 3 },
  pointer: { height: 14, alignItems: 'center', justifyContent: 'center' },
  bar: { height: 8, borderRadius: 4 },
  faint: { opacity: 0.3 },
});
