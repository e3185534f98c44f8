import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import type { Form } from '@/domain/scoring/form';
import type { ClinicalText } from '@/i18n/clinical-text';
import { Card } from '@/ui/card';
import { DateField } from '@/ui/date-field';
import { Icon } from '@/ui/icon';
import { layout } from '@/ui/layout';
import { Text } from '@/ui/text';
import { TOUCH_TARGET } from '@/ui/theme';
import type { Saving } from './use-save-scores';
import type { ScoreForm } from './use-score-form';

export function saveProblemText({ saveProblem }: Form, { t }: ClinicalText): string | undefined {
  if (!saveProblem) return undefined;
  const isConflict = saveProblem === 'sex-conflict' || saveProblem === 'age-conflict';
  return t(isConflict ? `scoring.save.${saveProblem}` : `errors.${saveProblem}`);
}

const CHECKBOX = { minHeight: TOUCH_TARGET, justifyContent: 'center' } as const;

export function SaveOptions({ scoreForm, saving }: { scoreForm: ScoreForm; saving: Saving }) {
  const { form, text, setDraft } = scoreForm;
  return (
    <Card>
      <DateField
        label={text.t('scoring.save.date')}
        value={form.asOf}
        onChange={(asOf) => setDraft((draft) => ({ ...draft, asOf, touched: true }))}
        error={form.saveProblem?.startsWith('date') ? saveProblemText(form, text) : undefined}
        testID="score-date"
      />
      {saving.hasTypedLabs && (
        <TouchableRipple
          role="checkbox"
          aria-checked={saving.storeLabs}
          onPress={() => saving.setStoreLabs(!saving.storeLabs)}
          style={CHECKBOX}
          testID="store-labs"
        >
          <View style={layout.row}>
            <Icon name={saving.storeLabs ? 'checked' : 'unchecked'} size={22} />
            <Text style={layout.fill}>{text.t('scoring.save.storeLabs')}</Text>
          </View>
        </TouchableRipple>
      )}
    </Card>
  );
}
