import { useLocalSearchParams } from 'expo-router';
import { useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import type { RecordKey } from '@/data/patients';
import type { Patient } from '@/data/schema';
import type { Store } from '@/data/store';
import { useStoreQuery } from '@/data/workspace';
import { recordedHaptic } from '@/device/haptics';
import { newId } from '@/device/ids';
import { useWrite } from '@/features/shared/use-write';
import { confirm } from '@/ui/confirm';
import { useLeaveGuard } from '@/ui/leave-guard';
import { UnavailableScreen } from '@/ui/states';
import { usePatient } from './use-patient';

export interface RecordEditorProps<Saved> {
  title: string;
  patient: Patient;
  recordKey: RecordKey;
  /** Null for a new record. */
  saved: Saved | null;
}

interface LoaderProps<Saved> {
  kind: 'encounters' | 'labs';
  read: (store: Store, key: RecordKey) => Promise<Saved | null>;
  Editor: ComponentType<RecordEditorProps<Saved>>;
}

/** Opens the editor of the route's record once it and its patient are read. The record id `new` makes one. */
export function RecordLoader<Saved>({ kind, read, Editor }: LoaderProps<Saved>) {
  const { t } = useTranslation();
  const { id: patientId, recordId } = useLocalSearchParams<{ id: string; recordId: string }>();
  const [mintedId] = useState(newId);
  const isNew = recordId === 'new';
  const key = { id: isNew ? mintedId : recordId, patientId };
  const title = t(`patients.${kind}.${isNew ? 'new' : 'edit'}`);
  const patient = usePatient(patientId);
  const saved = useStoreQuery([kind, patientId, recordId], async (store) =>
    isNew ? null : read(store, key),
  );

  if (!patient.data) return <UnavailableScreen title={title} query={patient} />;
  if (!isNew && !saved.data) return <UnavailableScreen title={title} query={saved} />;
  return (
    <Editor
      key={`${patientId} ${key.id}`}
      title={title}
      patient={patient.data}
      recordKey={key}
      saved={saved.data ?? null}
    />
  );
}

type Work = (store: Store) => Promise<unknown>;

/** Saving and deleting, each of which closes the editor. Leaving a `changed` form any other way asks first. */
export function useRecordActions(changed: boolean) {
  const { t } = useTranslation();
  const { write, busy } = useWrite();
  const leave = useLeaveGuard(changed);

  async function save(work: Work): Promise<boolean> {
    if (!(await write(work))) return false;
    recordedHaptic();
    leave();
    return true;
  }

  async function remove(title: string, message: string, work: Work) {
    const confirmed = await confirm({ title, message, confirm: t('common.delete'), destructive: true });
    if (confirmed && (await write(work))) leave();
  }

  return { save, remove, busy };
}
