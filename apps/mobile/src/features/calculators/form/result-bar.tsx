import type { Score } from '@gi/clinical';

import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import type { ClinicalText } from '@/i18n/clinical-text';
import { useIosAnnouncement } from '@/ui/announcement';
import { Button } from '@/ui/button';
import { layout } from '@/ui/layout';
import { Badge, InlineError } from '@/ui/notice';
import { Text } from '@/ui/text';
import { TOUCH_TARGET } from '@/ui/theme';
import { headline } from '../result/copy-line';
import { ResultValue } from '../result/result-card';
import { pendingText } from './pending-text';
import { saveProblemText } from './save-options';
import type { Saving } from './use-save-scores';
import type { ScoreForm } from './use-score-form';

function SetValues({ scores, text }: { scores: Score[]; text: ClinicalText }) {
  return (
    <View style={styles.values}>
      {scores.map(({ calculator, value, band }) => (
        <Text key={calculator.id} variant="caption">
          {`${text.name(calculator, band.id)}\u00a0`}
          <Text variant="number" testID={`result-value-${calculator.id}`}>
            {text.result(calculator, value)}
          </Text>
        </Text>
      ))}
    </View>
  );
}

interface Props {
  scoreForm: ScoreForm;
  saving: Saving;
  isSet: boolean;
  onShowResults: () => void;
  onSave: () => void;
}

/** The live result, or what it still needs. It stays in view above the keyboard. */
export function ResultBar({ scoreForm: { form, text }, saving, isSet, onShowResults, onSave }: Props) {
  const { scores } = saving;
  const pending = pendingText(form.outcomes, form, text);
  const single = isSet ? undefined : scores[0];
  const warning = scores.some(({ warnings }) => warnings.some(({ when }) => when)) && (
    <Badge tone="caution" icon="warning" text={text.t('scoring.form.hasWarning')} />
  );
  useIosAnnouncement(scores.map((score) => headline(score, text)).join('. '));

  return (
    <>
      <InlineError text={saveProblemText(form, text)} testID="save-problem" />
      <View style={layout.wrap}>
        <TouchableRipple role="button" onPress={onShowResults} style={styles.result} testID="result-bar">
          <View aria-live="polite" style={layout.tight}>
            {single ? (
              <ResultValue {...single} text={text} testID="result-value">
                {warning}
              </ResultValue>
            ) : (
              <>
                <SetValues scores={scores} text={text} />
                {warning}
              </>
            )}
            {pending ? (
              <Text variant="caption" testID="result-pending">
                {pending}
              </Text>
            ) : null}
          </View>
        </TouchableRipple>
        {scores.length > 0 && (
          <Button
            label={text.t(saving.allSaved ? 'scoring.save.saved' : 'scoring.save.toPatient')}
            onPress={onSave}
            disabled={!saving.canSave}
            style={styles.save}
            testID="save-score"
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  result: { flexGrow: 1000, flexBasis: '45%', minHeight: TOUCH_TARGET, justifyContent: 'center' },
  values: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
  save: { flexGrow: 1 },
});
