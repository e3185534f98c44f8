import { answersTo, INPUTS, pointsForAnswer, type Answer, type QuestionCode } from '@gi/clinical';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Field } from '@/domain/scoring/fields';
import { inputHintKeys, inputKey } from '@/i18n/clinical-keys';
import type { ClinicalText } from '@/i18n/clinical-text';
import { Choices } from '@/ui/choices';
import { layout } from '@/ui/layout';
import { Text } from '@/ui/text';

/** Labels longer than this, together, get a line each. */
const INLINE_LETTERS = 34;

export function hintOf({ code, askedBy, optional }: Field, text: ClinicalText): string {
  const own = askedBy.map((calculator) => text.lookUp(inputHintKeys(code, calculator))).find(Boolean);
  return [optional && text.t('scoring.form.optional'), own].filter(Boolean).join(' · ');
}

interface Props {
  code: QuestionCode;
  field: Field;
  value: Answer | undefined;
  onChange: (code: QuestionCode, answer: boolean | string) => void;
  text: ClinicalText;
}

export const QuestionField = memo(function QuestionField({ code, field, value, onChange, text }: Props) {
  const answers = INPUTS[code].kind === 'yes-no' ? [false, true] : answersTo(code);
  const options = answers.map((answer) => {
    // Calculators that share a question may score it differently; then no points are printed.
    const [points, ...others] = new Set(
      field.askedBy.map((calculator) => pointsForAnswer(calculator, code, answer)),
    );
    return {
      value: answer,
      label: text.answer(code, answer),
      detail: text.lookUp(`${inputKey(code)}.details.${answer}`),
      points: points === undefined || others.length > 0 ? undefined : points > 0 ? `+${points}` : '0',
    };
  });
  const stacked =
    options.some(({ detail }) => detail) ||
    options.map(({ label }) => label).join('').length > INLINE_LETTERS;
  const beside = !stacked && options.length === 2;
  const hint = hintOf(field, text);

  return (
    <View style={styles.field}>
      <View style={beside ? layout.wrap : styles.above}>
        <View style={[layout.tight, beside && styles.label]}>
          <Text variant="strong">{text.question(code)}</Text>
          {hint && !beside ? <Text variant="caption">{hint}</Text> : null}
        </View>
        <Choices
          snug={beside}
          label={text.label(code)}
          options={options}
          value={answers.find((answer) => answer === value)}
          onChange={(answer) => onChange(code, answer)}
          stacked={stacked}
          testID={`input-${code}`}
        />
      </View>
      {hint && beside ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
});

const styles = StyleSheet.create({
  field: { paddingHorizontal: 14, paddingVertical: 9, gap: 3 },
  above: { gap: 6 },
  label: { flexGrow: 1, flexShrink: 1 },
});
