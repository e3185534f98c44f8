import { displayValue, type NumberCode } from '@gi/clinical';
import { zodResolver } from '@hookform/resolvers/zod';
import { Fragment, useRef } from 'react';
import { useController, useForm, type FieldErrors } from 'react-hook-form';
import { Platform, StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { deletePanel, getPanel, savePanel } from '@/data/lab-panels';
import type { LabPanel } from '@/data/schema';
import { useUnitSystem } from '@/data/settings';
import { toCalendarDate } from '@/domain/calendar';
import {
  ANALYTE_GROUPS,
  ANALYTE_ORDER,
  entriesOf,
  listValues,
  panelFormSchema,
  valuesOf,
  type PanelForm,
} from '@/domain/lab-panel';
import type { QuantityEntry } from '@/domain/quantity-entry';
import { EditorFrame } from '@/features/patients/editor-frame';
import { RecordLoader, useRecordActions, type RecordEditorProps } from '@/features/patients/record-editor';
import { useClinicalText } from '@/i18n/clinical-text';
import { useErrorText } from '@/i18n/error-text';
import { Card } from '@/ui/card';
import { DateField } from '@/ui/date-field';
import { useFieldChain } from '@/ui/field-chain';
import { QuantityField } from '@/ui/quantity-field';
import { SectionLabel } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { useJustSaved } from './just-saved';

const FIELD_ORDER = ['time', ...ANALYTE_ORDER];

export function PanelEditorScreen() {
  return <RecordLoader kind="labs" read={getPanel} Editor={PanelEditor} />;
}

function PanelEditor({ title, patient, recordKey, saved }: RecordEditorProps<LabPanel>) {
  const system = useUnitSystem();
  const { t, format } = useClinicalText(system);
  const errorText = useErrorText();
  const chain = useFieldChain(FIELD_ORDER);
  const scroll = useRef<KeyboardAwareScrollViewRef>(null);
  const today = toCalendarDate(new Date());
  const { control, formState, getValues, handleSubmit } = useForm<PanelForm>({
    defaultValues: {
      date: saved?.date ?? today,
      time: saved?.time ?? '',
      values: entriesOf(saved?.values ?? {}),
    },
    resolver: zodResolver(panelFormSchema({ today, birthYear: patient.birthYear }, system), undefined, {
      raw: true,
    }),
  });
  const date = useController({ control, name: 'date' });
  const time = useController({ control, name: 'time' });
  const entries = useController({ control, name: 'values' });
  const { save, remove, busy } = useRecordActions(formState.isDirty);

  function enter(code: NumberCode, entry: QuantityEntry) {
    // A slip that is typed back to what the field showed must not replace 34 µmol/L with its rounding.
    const stored = listValues(saved?.values ?? {}).find((listed) => listed.code === code)?.value;
    const restored =
      stored !== undefined &&
      'text' in entry &&
      entry.text === format.number(displayValue(code, stored, system));
    entries.field.onChange({ ...getValues('values'), [code]: restored ? { stored } : entry });
  }

  async function submit(form: PanelForm) {
    const draft = { ...form, values: valuesOf(form.values, system) };
    if (await save((store) => savePanel(store, recordKey, draft)))
      useJustSaved.setState({ panel: recordKey });
  }

  function showFirstFault(errors: FieldErrors<PanelForm>) {
    if (errors.date || errors.time) return scroll.current?.scrollTo({ y: 0 });
    const invalid = listValues(valuesOf(getValues('values'), system)).find(({ value }) =>
      Number.isNaN(value),
    );
    if (invalid) chain.focus(invalid.code);
  }

  const onDelete = () =>
    remove(t('patients.labs.deleteTitle'), t('patients.labs.deleteMessage'), (store) =>
      deletePanel(store, recordKey),
    );

  return (
    <EditorFrame
      title={title}
      name="panel"
      patient={patient}
      busy={busy}
      onSave={() => handleSubmit(submit, showFirstFault)()}
      onDelete={saved ? onDelete : undefined}
      error={errorText(entries.fieldState.error?.message)}
      scrollRef={scroll}
    >
      <Card style={styles.when}>
        <View style={styles.date}>
          <DateField
            label={t('common.date')}
            value={date.field.value}
            onChange={date.field.onChange}
            error={errorText(date.fieldState.error?.message)}
            testID="panel-date"
          />
        </View>
        <View style={styles.time}>
          <TextField
            {...chain.link('time')}
            label={t('patients.labs.time')}
            placeholder="--:--"
            value={time.field.value}
            onChangeText={time.field.onChange}
            error={errorText(time.fieldState.error?.message)}
            inputMode="numeric"
            numeric
            testID="panel-time"
          />
        </View>
      </Card>
      {ANALYTE_GROUPS.map(({ id, codes }) => (
        <Fragment key={id}>
          <SectionLabel>{t(`patients.labs.groups.${id}`)}</SectionLabel>
          <Card divided>
            {codes.map((code) => (
              <QuantityField
                key={code}
                code={code}
                system={system}
                entry={entries.field.value[code]}
                onChange={enter}
                chain={chain}
              />
            ))}
          </Card>
        </Fragment>
      ))}
    </EditorFrame>
  );
}

const styles = StyleSheet.create({
  when: { flexDirection: 'row', flexWrap: 'wrap' },
  // The iOS calendar opens in place, and needs the card's whole width.
  date: { flexGrow: 3, flexShrink: 1, flexBasis: Platform.OS === 'ios' ? '100%' : 170 },
  time: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
});
