import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { deleteEncounter, getEncounter, saveEncounter } from '@/data/encounters';
import type { Encounter } from '@/data/schema';
import { toCalendarDate } from '@/domain/calendar';
import { ENCOUNTER_TYPES, encounterSchema, type EncounterDraft } from '@/domain/encounter';
import { EditorFrame } from '@/features/patients/editor-frame';
import { RecordLoader, useRecordActions, type RecordEditorProps } from '@/features/patients/record-editor';
import { useErrorText } from '@/i18n/error-text';
import { Card } from '@/ui/card';
import { ChoiceField } from '@/ui/choices';
import { DateField } from '@/ui/date-field';
import { TextField } from '@/ui/text-field';

export function EncounterEditorScreen() {
  return <RecordLoader kind="encounters" read={getEncounter} Editor={EncounterEditor} />;
}

function EncounterEditor({ title, patient, recordKey, saved }: RecordEditorProps<Encounter>) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const today = toCalendarDate(new Date());
  const { control, formState, handleSubmit } = useForm<EncounterDraft>({
    defaultValues: { date: saved?.date ?? today, type: saved?.type ?? 'clinic', note: saved?.note ?? '' },
    resolver: zodResolver(encounterSchema({ today, birthYear: patient.birthYear })),
  });
  const date = useController({ control, name: 'date' });
  const type = useController({ control, name: 'type' });
  const note = useController({ control, name: 'note' });
  const { save, remove, busy } = useRecordActions(formState.isDirty);

  const onDelete = () =>
    remove(t('patients.encounters.deleteTitle'), t('patients.delete.final'), (store) =>
      deleteEncounter(store, recordKey),
    );

  return (
    <EditorFrame
      title={title}
      name="encounter"
      patient={patient}
      busy={busy}
      onSave={handleSubmit((draft) => save((store) => saveEncounter(store, recordKey, draft)))}
      onDelete={saved ? onDelete : undefined}
    >
      <Card>
        <DateField
          label={t('common.date')}
          value={date.field.value}
          onChange={date.field.onChange}
          error={errorText(date.fieldState.error?.message)}
          testID="encounter-date"
        />
        <ChoiceField
          label={t('patients.encounters.type')}
          options={ENCOUNTER_TYPES.map((value) => ({
            value,
            label: t(`patients.encounters.types.${value}`),
          }))}
          value={type.field.value}
          onChange={type.field.onChange}
          testID="encounter-type"
        />
        <TextField
          multiline
          label={t('patients.encounters.note')}
          value={note.field.value}
          onChangeText={note.field.onChange}
          error={errorText(note.fieldState.error?.message)}
          testID="encounter-note"
        />
      </Card>
    </EditorFrame>
  );
}
