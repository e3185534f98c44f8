import { findCalculator, type Calculator } from '@gi/clinical';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import type { ListedScore } from '@/data/score-history';
import { useUnitSystem } from '@/data/settings';
import { bandOf } from '@/domain/score-series';
import { ListCard } from '@/features/patients/list-card';
import { useClinicalText } from '@/i18n/clinical-text';
import { layout } from '@/ui/layout';
import { Badge } from '@/ui/notice';
import { useSeverity } from '@/ui/severity';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';

interface SummaryProps {
  calculator: Calculator;
  score: ListedScore;
  /** The result before, on the same scale. */
  previous?: ListedScore;
  testID: string;
}

/** A saved result in a line or two. It opens the score with its working. */
export function ScoreSummary({ calculator, score, previous, testID }: SummaryProps) {
  const text = useClinicalText(useUnitSystem());
  const colors = useColors();
  const severity = useSeverity()[bandOf(calculator, score)?.tone ?? 'neutral'];
  return (
    <TouchableRipple
      role="button"
      onPress={() => router.navigate(`/scores/${score.id}`)}
      style={styles.touch}
      testID={testID}
    >
      <View style={styles.summary}>
        <View style={[styles.bar, { backgroundColor: severity.bar }]} />
        <View style={[layout.wrap, styles.line]}>
          <Text variant="strong" style={layout.shrink}>
            {text.name(calculator, score.band)}
          </Text>
          <Text variant="number" style={styles.result}>
            {previous && (
              <Text
                variant="number"
                color={colors.muted}
              >{`${text.result(calculator, previous.result)} → `}</Text>
            )}
            {text.result(calculator, score.result)}
          </Text>
        </View>
        <View style={[layout.wrap, styles.line]}>
          <Text variant="caption">{text.format.date(score.asOf)}</Text>
          <Text variant="captionStrong" color={severity.text} style={layout.shrink}>
            {text.bandName(calculator, score.band)}
          </Text>
        </View>
        {score.labsChanged && (
          <Badge icon="warning" text={text.t('patients.scores.labsChanged')} testID="labs-changed-flag" />
        )}
      </View>
    </TouchableRipple>
  );
}

export function ScoreCard({ score }: { score: ListedScore }) {
  const calculator = findCalculator(score.calculatorId);
  if (!calculator) return null;
  return (
    <ListCard>
      <ScoreSummary calculator={calculator} score={score} testID="score-row" />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  touch: { flexGrow: 1, flexShrink: 1 },
  summary: { paddingHorizontal: 14, paddingVertical: 8, gap: 2 },
  bar: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
  line: { justifyContent: 'space-between', alignItems: 'baseline', rowGap: 0 },
  result: { fontSize: 19 },
});
