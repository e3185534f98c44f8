import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAccess } from '@/data/billing/subscription';
import { countRecords, deletePatient, earliestRecordDate } from '@/data/patients';
import type { Patient } from '@/data/schema';
import { useStoreQuery } from '@/data/workspace';
import { recordedHaptic } from '@/device/haptics';
import { newId } from '@/device/ids';
import { isAllowed } from '@/domain/gating';
import { useWrite } from '@/features/shared/use-write';
import { Paywall } from '@/features/subscription/paywall';
import { useErrorText } from '@/i18n/error-text';
import { Card } from '@/ui/card';
import { confirm } from '@/ui/confirm';
import { useLeaveGuard } from '@/ui/leave-guard';
import { UnavailableScreen } from '@/ui/states';
import { TextField } from '@/ui/text-field';
import { EditorFrame } from './editor-frame';
import { PatientFields, usePatientForm } from './patient-form';
import { useFreePatientId, usePatient } from './use-patient';

export function NewPatientScreen() {
  const { t } = useTranslation();
  const access = useAccess();
  const freePatient = useFreePatientId();
  // Once open, the form stays: a lapse must not take away what is typed. The write has its own gate.
  const [admitted, setAdmitted] = useState(false);
  if (admitted) return <PatientEditor />;
  if (freePatient.data === undefined)
    return <UnavailableScreen title={t('common.patient.new')} query={freePatient} />;
  if (!isAllowed(access, { kind: 'add-patient', hasPatients: freePatient.data !== null })) {
    return <Paywall inPlace reason="add-patient" />;
  }
  setAdmitted(true);
  return null;
}

export function EditPatientScreen() {
  const { t } = useTranslation();
  const patient = usePatient(useLocalSearchParams<{ id: string }>().id);
  if (!patient.data) return <UnavailableScreen title={t('patients.editor.title')} query={patient} />;
  return <PatientEditor key={patient.data.id} patient={patient.data} />;
}

function PatientEditor({ patient }: { patient?: Patient }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { write } = useWrite();
  const [id] = useState(() => patient?.id ?? newId());
  const earliest = useStoreQuery(['earliest-record', id], (store) =>
    store.read((db) => earliestRecordDate(db, id)),
  );
  const initial = patient
    ? { label: patient.label, birthYear: String(patient.birthYear), sex: patient.sex, notes: patient.notes }
    : {};
  const { form, submit, busy } = usePatientForm(id, initial, showSaved, earliest.data);
  const leave = useLeaveGuard(form.formState.isDirty);

  function showSaved() {
    recordedHaptic();
    leave(patient ? undefined : () => router.replace(`/patients/${id}`));
  }

  async function remove() {
    const deleted = await write(async (store) => {
      const lines = (await countRecords(store, id))
        .filter(({ number }) => number > 0)
        .map(({ kind, number }) => t(`patients.delete.counts.${kind}`, { number }));
      const confirmed = await confirm({
        title: t('patients.delete.title', { label: patient?.label }),
        message:
          lines.length > 0
            ? [t('patients.delete.withRecords'), ...lines].join('\n')
            : t('patients.delete.alone'),
        confirm: t('common.delete'),
        destructive: true,
      });
      return confirmed && deletePatient(store, id);
    });
    if (deleted) leave(() => router.dismissTo('/patients'));
  }

  return (
    <EditorFrame
      title={t(patient ? 'patients.editor.title' : 'common.patient.new')}
      name="patient"
      patient={patient}
      busy={busy}
      onSave={submit}
      onDelete={patient && remove}
    >
      <Card>
        <PatientFields control={form.control} />
      </Card>
      <Card>
        <Controller
          control={form.control}
          name="notes"
          render={({ field, fieldState }) => (
            <TextField
              multiline
              label={t('common.patient.notes')}
              value={field.value}
              onChangeText={field.onChange}
              error={errorText(fieldState.error?.message)}
              testID="patient-notes"
            />
          )}
        />
      </Card>
    </EditorFrame>
  );
}
