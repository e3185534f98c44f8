import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Patient } from '@/data/schema';
import { Button } from '@/ui/button';
import { InlineError } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { PatientStrip } from './patient-strip';

interface Props extends Pick<ComponentProps<typeof Screen>, 'title' | 'scrollRef'> {
  /** Absent while they are being created. */
  patient?: Patient;
  /** Begins the test ids of Save and Delete. */
  name: string;
  busy: boolean;
  onSave: () => void;
  /** Absent for a record that does not exist yet. */
  onDelete?: () => void;
  /** A fault of the form as a whole, shown beside Save. */
  error?: string;
  children: ReactNode;
}

/** The screen around the form of a patient, an encounter or a lab panel. */
export function EditorFrame({ patient, name, busy, onSave, onDelete, error, ...screen }: Props) {
  const { t } = useTranslation();
  return (
    <Screen
      {...screen}
      pinned={patient && <PatientStrip patient={patient} />}
      actions={
        onDelete && [
          { icon: 'delete', label: t('common.delete'), onPress: onDelete, testID: `${name}-delete` },
        ]
      }
      footer={
        <>
          <InlineError text={error} testID={`${name}-error`} />
          <Button label={t('common.save')} onPress={onSave} disabled={busy} testID={`${name}-save`} />
        </>
      }
    />
  );
}
