import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isLabelTaken, savePatient } from '@/data/patients';
import { toCalendarDate, type CalendarDate } from '@/domain/calendar';
import { patientSchema, SEXES, type PatientDraft } from '@/domain/patient';
import { foldText } from '@/domain/search-text';
import { useWrite } from '@/features/shared/use-write';
import { useErrorText } from '@/i18n/error-text';
import { ChoiceField } from '@/ui/choices';
import { confirm } from '@/ui/confirm';
import { useFieldChain } from '@/ui/field-chain';
import { TextField } from '@/ui/text-field';

const FIELD_ORDER = ['label', 'birthYear'];

/** The form of the patient with this id, whether or not they exist yet. */
export function usePatientForm(
  id: string,
  initial: Partial<PatientDraft>,
  onSaved: () => void,
  earliestRecord?: CalendarDate | null,
) {
  const { t } = useTranslation();
  const { write, busy } = useWrite();
  const form = useForm<PatientDraft>({
    defaultValues: { label: '', birthYear: '', notes: '', ...initial },
    resolver: zodResolver(patientSchema(toCalendarDate(new Date()), earliestRecord), undefined, {
      raw: true,
    }),
  });

  const submit = form.handleSubmit(async (draft) => {
    const saved = await write(async (store) => {
      const relabelled = foldText(draft.label) !== foldText(initial.label ?? '');
      if (relabelled && (await isLabelTaken(store, draft.label, id))) {
        const saveAnyway = await confirm({
          title: t('common.patient.duplicateTitle'),
          message: t('common.patient.duplicateMessage', { label: draft.label.trim() }),
          confirm: t('common.patient.duplicateConfirm'),
        });
        if (!saveAnyway) return false;
      }
      return savePatient(store, id, draft);
    });
    if (saved) onSaved();
  });

  return { form, submit, busy };
}

export function PatientFields({ control }: { control: Control<PatientDraft> }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const chain = useFieldChain(FIELD_ORDER);
  return (
    <>
      <Controller
        control={control}
        name="label"
        render={({ field, fieldState }) => (
          <TextField
            {...chain.link('label')}
            label={t('common.patient.label')}
            hint={t('common.patient.labelHint')}
            value={field.value}
            onChangeText={field.onChange}
            error={errorText(fieldState.error?.message)}
            testID="patient-label"
          />
        )}
      />
      <Controller
        control={control}
        name="birthYear"
        render={({ field, fieldState }) => (
          <TextField
            {...chain.link('birthYear')}
            label={t('common.patient.birthYear')}
            value={field.value}
            onChangeText={field.onChange}
            error={errorText(fieldState.error?.message)}
            inputMode="numeric"
            numeric
            testID="patient-birth-year"
          />
        )}
      />
      <Controller
        control={control}
        name="sex"
        render={({ field, fieldState }) => (
          <ChoiceField
            label={t('inputs.sex.label')}
            options={SEXES.map((value) => ({ value, label: t(`inputs.sex.options.${value}`) }))}
            value={field.value}
            onChange={field.onChange}
            error={errorText(fieldState.error?.message)}
            testID="patient-sex"
          />
        )}
      />
    </>
  );
}
