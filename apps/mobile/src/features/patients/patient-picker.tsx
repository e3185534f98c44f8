import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PAGE_SIZE } from '@/data/paging';
import { listPatients } from '@/data/patients';
import { currentStore } from '@/data/workspace';
import { newId } from '@/device/ids';
import type { PatientDraft } from '@/domain/patient';
import { passGate } from '@/features/subscription/gate';
import { Button } from '@/ui/button';
import { Card, Row } from '@/ui/card';
import { Sheet } from '@/ui/sheet';
import { EmptyState, Unavailable } from '@/ui/states';
import { Text } from '@/ui/text';
import { SearchField } from '@/ui/text-field';
import { PatientFields, usePatientForm } from './patient-form';
import { usePatientSummary } from './patient-strip';
import { useFreePatientId } from './use-patient';

interface Props {
  onPick: (patientId: string) => void;
  onClose: () => void;
  /** What is already known of a new patient, so that it is not typed twice. */
  known?: Partial<PatientDraft>;
}

/** Chooses or creates a patient without leaving the work. Render it beside `Screen`, so that it outlasts the lock. */
export function PatientPicker({ onPick, onClose, known = {} }: Props) {
  const { t } = useTranslation();
  const summary = usePatientSummary();
  const [search, setSearch] = useState('');
  const [creating, setCreating] = useState(false);
  const [id] = useState(newId);
  const { form, submit, busy } = usePatientForm(id, known, () => onPick(id));
  const freePatient = useFreePatientId();
  const matches = useQuery({
    queryKey: ['patient-matches', search],
    queryFn: () => listPatients(currentStore(), search, 'activity'),
    placeholderData: keepPreviousData,
  });

  function startCreating() {
    if (!passGate({ kind: 'add-patient', hasPatients: Boolean(freePatient.data) })) return;
    form.setValue('label', search);
    setCreating(true);
  }

  // A sheet would otherwise cover the paywall that it opened.
  if (!useIsFocused()) return null;

  if (creating) {
    return (
      <Sheet hasFields title={t('common.patient.new')} onClose={() => setCreating(false)}>
        <PatientFields control={form.control} />
        <Button label={t('common.add')} onPress={submit} disabled={busy} testID="picker-save" />
      </Sheet>
    );
  }

  return (
    <Sheet hasFields title={t('common.patient.choose')} onClose={onClose}>
      <SearchField
        label={t('common.patient.search')}
        value={search}
        onChangeText={setSearch}
        testID="picker-search"
      />
      <Button
        kind="secondary"
        icon="add"
        label={t('common.patient.new')}
        onPress={startCreating}
        testID="picker-new"
      />
      {!matches.data && <Unavailable query={matches} />}
      {matches.data?.length === 0 && (
        <EmptyState icon="patients" title={t(search ? 'common.patient.noMatch' : 'common.patient.none')} />
      )}
      <Card divided>
        {matches.data?.map((patient) => (
          <Row
            key={patient.id}
            title={patient.label}
            detail={summary(patient)}
            onPress={() => onPick(patient.id)}
            testID="picker-patient"
          />
        ))}
      </Card>
      {matches.data?.length === PAGE_SIZE && <Text variant="caption">{t('common.patient.more')}</Text>}
    </Sheet>
  );
}
