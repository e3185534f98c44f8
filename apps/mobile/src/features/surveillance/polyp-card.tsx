import { DYSPLASIA_GRADES, HISTOLOGIES, isGraded, type Histology } from '@gi/clinical/surveillance';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { typedPolypSchema } from '@/domain/assessment';
import { useErrorText } from '@/i18n/error-text';
import { IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { ChoiceField } from '@/ui/choices';
import { layout } from '@/ui/layout';
import { InlineError } from '@/ui/notice';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import type { ExaminationControl } from './examination-form';
import { useSurveillanceText } from './surveillance-text';

interface FieldsProps {
  control: ExaminationControl;
  index: number;
}

function PolypFields({ control, index }: FieldsProps) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const size = useController({ control, name: `polyps.${index}.sizeMm` });
  const histology = useController({ control, name: `polyps.${index}.histology` });
  const dysplasia = useController({ control, name: `polyps.${index}.dysplasia` });
  const piecemeal = useController({ control, name: `polyps.${index}.piecemeal` });
  const type = histology.field.value;
  // A grade that is recorded always shows, so that no hidden answer can move an interval.
  const asksGrade = type !== null && (isGraded(type) || dysplasia.field.value !== 'none');

  function chooseHistology(chosen: Histology) {
    if (chosen === type) return;
    if (!isGraded(chosen)) dysplasia.field.onChange('none');
    else if (type !== null && !asksGrade) dysplasia.field.onChange(null);
    histology.field.onChange(chosen);
  }

  return (
    <>
      <TextField
        label={t('surveillance.polyp.size')}
        value={size.field.value}
        onChangeText={size.field.onChange}
        error={errorText(size.fieldState.error?.message)}
        inputMode="numeric"

        selectTextOnFocus
        numeric
        testID="polyp-size"
      />
      <ChoiceField
        label={t('surveillance.polyp.histology')}
        options={HISTOLOGIES.map((value) => ({ value, label: t(`surveillance.histology.${value}`) }))}
        value={type}
        onChange={chooseHistology}
        error={errorText(histology.fieldState.error?.message)}
        testID="polyp-histology"
      />
      {asksGrade && (
        <ChoiceField
          label={t('surveillance.polyp.dysplasia')}
          options={DYSPLASIA_GRADES.map((value) => ({ value, label: t(`surveillance.dysplasia.${value}`) }))}
          value={dysplasia.field.value}
          onChange={dysplasia.field.onChange}
          error={errorText(dysplasia.fieldState.error?.message)}
          testID="polyp-dysplasia"
        />
      )}
      <ChoiceField
        label={t('surveillance.polyp.resection')}
        options={[false, true].map((value) => ({ value, label: t(`surveillance.resection.${value}`) }))}
        value={piecemeal.field.value}
        onChange={piecemeal.field.onChange}
        error={errorText(piecemeal.fieldState.error?.message)}
        testID="polyp-piecemeal"
      />
    </>
  );
}

interface Props extends FieldsProps {
  open: boolean;
  onToggle: () => void;
  onDuplicate: () => void;
  onRemove: () => void;
}

/** One polyp: its fields while it is open, and a line that sums it up otherwise. */
export function PolypCard({ control, index, open, onToggle, onDuplicate, onRemove }: Props) {
  const text = useSurveillanceText();
  const { t } = text;
  const polyp = typedPolypSchema.safeParse(useWatch({ control, name: `polyps.${index}` })).data;
  const summary = polyp && text.polyp(polyp);
  const number = index + 1;
  return (
    <Card style={styles.card} testID="polyp">
      <View style={[layout.wrap, styles.header]}>
        <Text variant="section" role="heading">
          {t('surveillance.polyp.number', { number })}
        </Text>
        <View style={styles.actions}>
          <IconButton
            icon={open ? 'collapse' : 'edit'}
            label={t(open ? 'surveillance.polyp.fold' : 'surveillance.polyp.edit', { number })}
            onPress={onToggle}
            testID="polyp-toggle"
          />
          <IconButton
            icon="copy"
            label={t('surveillance.polyp.duplicate', { number })}
            onPress={onDuplicate}
            testID="polyp-duplicate"
          />
          <IconButton
            icon="delete"
            label={t('surveillance.polyp.remove', { number })}
            onPress={onRemove}
            testID="polyp-remove"
          />
        </View>
      </View>
      {open && <PolypFields control={control} index={index} />}
      {!open && summary && (
        <View style={layout.tight}>
          <Text variant="strong">{summary.title}</Text>
          <Text variant="caption">{summary.detail}</Text>
        </View>
      )}
      {!open && !summary && <InlineError text={t('surveillance.polyp.incomplete')} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 2 },
  header: { justifyContent: 'space-between', marginBottom: -10, marginRight: -10 },
  actions: { flexDirection: 'row' },
});
