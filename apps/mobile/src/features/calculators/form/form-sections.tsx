import { INPUTS, isNumberCode, NUMBER_INPUTS, type NumberCode } from '@gi/clinical';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import type { Field } from '@/domain/scoring/fields';
import type { Form } from '@/domain/scoring/form';
import { ownOrSharedKeys } from '@/i18n/clinical-keys';
import type { ClinicalText } from '@/i18n/clinical-text';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { useFieldChain } from '@/ui/field-chain';
import { FoldHeader } from '@/ui/foldable';
import { layout } from '@/ui/layout';
import { QuantityField } from '@/ui/quantity-field';
import { Text } from '@/ui/text';
import { hintOf, QuestionField } from './question-field';
import type { ScoreForm } from './use-score-form';

function progressOf(fields: Field[], { answers }: Form, text: ClinicalText) {
  const needed = fields.filter(({ optional }) => !optional);
  const answered = needed.filter(
    ({ code }) => answers[code] !== undefined && !Number.isNaN(answers[code]),
  ).length;
  return {
    share: answered / needed.length,
    label: text.t('scoring.form.progress', { answered, total: needed.length }),
  };
}

const Progress = memo(function Progress({ share, label }: { share: number; label: string }) {
  return (
    <View style={layout.row} testID="form-progress">
      <Text variant="numberSmall">{label}</Text>
      <View style={layout.fill} aria-hidden>
        <ProgressBar animatedValue={share} style={styles.progress} />
      </View>
    </View>
  );
});

export function FormSections({ scoreForm }: { scoreForm: ScoreForm }) {
  const { form, draft, text, calculators, type, choose, answerNo } = scoreForm;
  const [folded, setFolded] = useState<Record<string, boolean>>({});
  const fields = form.sections.flatMap((section) => section.fields);
  const chain = useFieldChain(fields.map(({ code }) => code));
  const findings = fields.filter(({ code }) => INPUTS[code].group === 'findings');
  const lastFinding = findings.length > 1 && form.openFindings.length > 0 ? findings.at(-1) : undefined;

  function originOf(code: NumberCode): string | undefined {
    const source = draft.sources[code];
    if (source) return text.t('scoring.form.fromLabs', { date: text.format.date(source.date) });
    if (draft.entries[code] || !form.entries[code]) return undefined;
    return text.t(
      NUMBER_INPUTS[code].laboratoryConstant ? 'scoring.form.remembered' : 'scoring.form.fromBirthYear',
    );
  }

  function renderField(field: Field) {
    const { code } = field;
    if (isNumberCode(code)) {
      return (
        <QuantityField
          key={code}
          code={code}
          system={text.system}
          entry={form.entries[code]}
          onChange={type}
          chain={chain}
          limits={field.limits}
          hint={hintOf(field, text)}
          origin={originOf(code)}
        />
      );
    }
    return (
      <QuestionField
        key={code}
        code={code}
        field={field}
        value={form.answers[code]}
        onChange={choose}
        text={text}
      />
    );
  }

  const rowsOf = (shown: Field[]) => [
    ...shown.map(renderField),
    lastFinding && shown.includes(lastFinding) && (
      <Button
        key="no-to-rest"
        kind="secondary"
        label={text.t('scoring.form.noToRest')}
        onPress={() => answerNo(form.openFindings)}
        style={styles.noToRest}
        testID="no-to-rest"
      />
    ),
  ];

  // Without headings, a short form fits on one screen.
  if (calculators.length === 1 && !calculators[0]?.sections) return <Card divided>{rowsOf(fields)}</Card>;

  return (
    <>
      <Progress {...progressOf(fields, form, text)} />
      {form.sections.map(({ id, fields }) => (
        <Card key={id} divided>
          <FoldHeader
            title={text.lookUp(
              calculators.flatMap((calculator) => ownOrSharedKeys(calculator, 'sections', id)),
            )}
            aside={progressOf(fields, form, text).label}
            open={!folded[id]}
            onPress={() => setFolded({ ...folded, [id]: !folded[id] })}
            testID={`form-section-${id}`}
          />
          {!folded[id] && rowsOf(fields)}
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ progress: { height: 4, borderRadius: 2 }, noToRest: { margin: 10 } });
