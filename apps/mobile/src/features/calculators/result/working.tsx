import type { Calculator, Score } from '@gi/clinical';
import { memo } from 'react';
import { View } from 'react-native';
import type { ClinicalText } from '@/i18n/clinical-text';
import { Icon } from '@/ui/icon';
import { layout } from '@/ui/layout';
import { ReferenceCard } from '@/ui/reference-card';
import { Text } from '@/ui/text';
import { RADIUS, themedStyles, useColors } from '@/ui/theme';
import { explain, type Block, type Line } from './explain';

function Adjustments({ adjustments = [] }: { adjustments?: string[] }) {
  const colors = useColors();
  return adjustments.map((adjustment) => (
    <Text key={adjustment} variant="captionStrong" color={colors.brand}>
      {adjustment}
    </Text>
  ));
}

function WorkingLine({ line, text }: { line: Line; text: ClinicalText }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={[styles.line, line.applies && styles.applies]}>
      <View style={styles.pair}>
        <Text variant={line.arithmetic ? 'numberSmall' : 'caption'} color={colors.text} style={styles.words}>
          {line.text}
        </Text>
        {line.applies && (
          <View accessible role="img" aria-label={text.t('scoring.working.applies')}>
            <Icon name="check" size={15} />
          </View>
        )}
        <Text variant="numberSmall" style={styles.value}>
          {line.value}
        </Text>
      </View>
      {line.detail ? <Text variant="caption">{line.detail}</Text> : null}
      <Adjustments adjustments={line.adjustments} />
    </View>
  );
}

function WorkingBlock({ block, text }: { block: Block; text: ClinicalText }) {
  const styles = useStyles();
  return (
    <View style={layout.tight}>
      <View style={styles.pair}>
        <Text variant="strong" style={styles.words}>
          {block.title}
        </Text>
        <Text variant="number">{block.value}</Text>
      </View>
      {block.notes.length > 0 && <Text variant="caption">{block.notes.join(' · ')}</Text>}
      {block.formula ? (
        <Text variant="numberSmall" selectable style={styles.formula}>
          {block.formula}
        </Text>
      ) : null}
      {block.lines.map((line, index) => (
        <WorkingLine key={index} line={line} text={text} />
      ))}
      <Adjustments adjustments={block.adjustments} />
    </View>
  );
}

interface Props {
  calculator: Calculator;
  /** Without one, the formula stands alone. */
  score: Score | undefined;
  text: ClinicalText;
}

/** Formula with its working, Source, Limitations and Review date. */
export const CalculatorReference = memo(function CalculatorReference({ calculator, score, text }: Props) {
  const styles = useStyles();
  const note = text.own(calculator, 'formulaNote');
  return (
    <ReferenceCard
      formula={
        <View style={styles.blocks} testID="working">
          {explain(calculator, score, text).map((block, index) => (
            <WorkingBlock key={index} block={block} text={text} />
          ))}
          {note ? <Text variant="caption">{note}</Text> : null}
        </View>
      }
      sources={calculator.sources}
      limitations={text.own(calculator, 'limitations')}
      reviewDate={calculator.reviewDate}
    />
  );
});

const useStyles = themedStyles((colors) => ({
  blocks: { gap: 14 },
  line: { paddingVertical: 3, paddingHorizontal: 6, marginHorizontal: -6, borderRadius: RADIUS.control },
  applies: { backgroundColor: colors.brandWash },
  pair: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    columnGap: 8,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: '45%' },
  value: { flexShrink: 1, textAlign: 'right' },
  formula: { backgroundColor: colors.ground, borderRadius: RADIUS.control, padding: 10, marginVertical: 4 },
}));
