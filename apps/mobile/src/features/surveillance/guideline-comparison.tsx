import {
  columnOf,
  GUIDELINE_SOURCES,
  GUIDELINES,
  POLYPOSIS_SOURCE,
  RULES_REVIEW_DATE,
  type Comparison,
  type Guideline,
} from '@gi/clinical/surveillance';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { layout } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { ReferenceCard } from '@/ui/reference-card';
import { Text } from '@/ui/text';
import { useSurveillanceText } from './surveillance-text';

/** Two fit on a 360 pt phone. On a narrower one, or with large text, they stack. */
const COLUMN_WIDTH = 160;

interface Props {
  comparison: Comparison;
  onChoose: (guideline: Guideline) => void;
}

export function GuidelineComparison({ comparison, onChoose }: Props) {
  const { t, outcome, reason } = useSurveillanceText();
  const flexBasis = COLUMN_WIDTH * useWindowDimensions().fontScale;
  const sharedNotes = comparison.usmstf.notes.filter((note) => comparison.esge.notes.includes(note));
  return (
    <>
      {comparison.differs && (
        <Notice icon="warning" tone="caution" text={t('surveillance.differ')} testID="guidelines-differ" />
      )}
      {sharedNotes.map((note) => (
        <Notice
          key={note}
          tone={note === 'note-cancer' ? 'danger' : undefined}
          text={reason(note)}
          testID={note}
        />
      ))}
      <View style={styles.columns}>
        {GUIDELINES.map((guideline) => {
          const column = columnOf(comparison, guideline);
          const ownNotes = column.notes.filter((note) => !sharedNotes.includes(note));
          return (
            <Card key={guideline} style={[styles.column, { flexBasis }]} testID={`column-${guideline}`}>
              <View style={layout.tight}>
                <Text variant="section" role="heading">
                  {t(`surveillance.guidelines.${guideline}`)}
                </Text>
                <Text variant="title" testID={`interval-${guideline}`}>
                  {outcome(column)}
                </Text>
              </View>
              <View style={[layout.stack, styles.reasons]}>
                {column.rules.map((rule) => (
                  <Text key={rule}>{reason(rule)}</Text>
                ))}
                {ownNotes.map((note) => (
                  <Text key={note} variant="caption">
                    {reason(note)}
                  </Text>
                ))}
                <Text variant="caption">{t(`surveillance.shortSources.${guideline}`)}</Text>
              </View>
              {column.kind === 'interval' && (
                <Button
                  label={t('surveillance.planWith', { guideline })}
                  onPress={() => onChoose(guideline)}
                  testID={`choose-${guideline}`}
                />
              )}
            </Card>
          );
        })}
      </View>
      <Text variant="caption">{t('surveillance.scope')}</Text>
    </>
  );
}

export function GuidelineReferences() {
  const { t } = useTranslation();
  return (
    <ReferenceCard
      sources={[...Object.values(GUIDELINE_SOURCES), POLYPOSIS_SOURCE]}
      limitations={t('surveillance.limitations')}
      reviewDate={RULES_REVIEW_DATE}
    />
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  column: { flexGrow: 1, flexShrink: 1 },
  reasons: { flexGrow: 1 },
});
