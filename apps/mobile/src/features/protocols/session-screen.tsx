import { findProtocol } from '@gi/clinical/protocols';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { addNote, closeSession, deleteSession, getSession } from '@/data/sessions';
import type { Store } from '@/data/store';
import { useStoreQuery } from '@/data/workspace';
import { recordedHaptic } from '@/device/haptics';
import { noteSchema } from '@/domain/patient';
import { tickedSteps } from '@/domain/session';
import { PatientStrip } from '@/features/patients/patient-strip';
import { useDeleteAction } from '@/features/shared/use-delete-action';
import { useWrite } from '@/features/shared/use-write';
import { useErrorText } from '@/i18n/error-text';
import { Button } from '@/ui/button';
import { Card, Row } from '@/ui/card';
import { confirm } from '@/ui/confirm';
import { useLeaveGuard } from '@/ui/leave-guard';
import { Badge, Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { UnavailableScreen } from '@/ui/states';
import { SectionLabel, Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { ChecklistStep } from './checklist-step';
import { ProtocolReferences } from './protocol-parts';
import { useProtocolText } from './protocol-text';

function Session({ id }: { id: string }) {
  const text = useProtocolText();
  const { t, format } = text;
  const query = useStoreQuery(['session', id], (store) => getSession(store, id));
  const [note, setNote] = useState('');
  const hasNote = note.trim() !== '';
  const noteError = useErrorText()(noteSchema.safeParse(note).error?.issues[0]?.message);
  const leave = useLeaveGuard(hasNote);
  const { write, busy } = useWrite();
  const deleteAction = useDeleteAction(leave);
  if (!query.data) return <UnavailableScreen title={t('protocols.session.title')} query={query} />;

  const { session, patient, events } = query.data;
  const bundled = findProtocol(session.protocolId);
  // Only the version that the session began with may be shown in today's language.
  const protocol = bundled?.version === session.protocolVersion ? bundled : undefined;
  const steps = session.steps.map((stored) => {
    const step = protocol?.steps.find((candidate) => candidate.id === stored.id);
    return step ? { ...step, text: text.step(session.protocolId, step.id) } : stored;
  });
  const ticked = tickedSteps(events);
  const progress = { ticked: ticked.size, total: steps.length };
  const isOpen = session.closedAt === null;

  async function writeNote(work: (store: Store) => Promise<void>) {
    if (!(await write(work))) return;
    setNote('');
    recordedHaptic();
  }

  async function close() {
    const confirmed = await confirm({
      title: t('protocols.session.closeTitle'),
      message: t('protocols.session.closeMessage', progress),
      confirm: t('protocols.session.close'),
    });
    if (confirmed) await writeNote((store) => closeSession(store, session, note));
  }

  return (
    <Screen
      title={text.title(session.protocolId)}
      pinned={<PatientStrip patient={patient} />}
      actions={[
        deleteAction({
          title: t('protocols.session.deleteTitle'),
          message: t('protocols.session.deleteMessage'),
          remove: (store) => deleteSession(store, id),
          testID: 'session-delete',
        }),
      ]}
      footer={
        isOpen && (
          <Button
            label={t('protocols.session.close')}
            onPress={close}
            disabled={busy || Boolean(noteError)}
            testID="session-close"
          />
        )
      }
    >
      <Badge
        text={t(isOpen ? 'protocols.session.open' : 'protocols.session.closed')}
        testID="session-status"
      />
      {protocol ? (
        <Text>{text.scope(protocol.id)}</Text>
      ) : (
        <Notice text={t('protocols.session.otherVersion', { number: session.protocolVersion })} />
      )}
      <Notice text={t('protocols.caution')} />
      <SectionLabel>{t('protocols.session.progress', progress)}</SectionLabel>
      <Card divided>
        {steps.map((step) => (
          <ChecklistStep key={step.id} session={session} step={step} ticked={ticked.has(step.id)} />
        ))}
      </Card>
      {isOpen && (
        <Card>
          <TextField
            multiline
            label={t('protocols.session.note')}
            hint={t('protocols.session.noteHint')}
            value={note}
            onChangeText={setNote}
            error={noteError}
            testID="session-note"
          />
          <Button
            kind="secondary"
            label={t('protocols.session.addNote')}
            onPress={() => writeNote((store) => addNote(store, session, note))}
            disabled={busy || !hasNote || Boolean(noteError)}
            testID="session-add-note"
          />
        </Card>
      )}
      <SectionLabel>{t('protocols.session.history')}</SectionLabel>
      <Card divided>
        {events.map((event) => (
          <Row
            key={event.id}
            title={t(`protocols.session.actions.${event.action}`)}
            detail={format.instant(event.at)}
            testID="audit-event"
          >
            {event.note ? <Text selectable>{event.note}</Text> : null}
            {event.stepId ? <Text>{steps.find((step) => step.id === event.stepId)?.text}</Text> : null}
          </Row>
        ))}
      </Card>
      {protocol && <ProtocolReferences protocol={protocol} />}
    </Screen>
  );
}

export function SessionScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  // The key keeps a typed note from following a link into another patient's session.
  return <Session key={id} id={id} />;
}
