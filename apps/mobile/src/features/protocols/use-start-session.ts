import type { Protocol } from '@gi/clinical/protocols';
import { router } from 'expo-router';
import { useState } from 'react';
import { startSession } from '@/data/sessions';
import { newId } from '@/device/ids';
import { useWrite } from '@/features/shared/use-write';
import { passGate } from '@/features/subscription/gate';
import { useProtocolText } from './protocol-text';

/** Drives the sheet that asks for what a new session still lacks: its patient, or its protocol. */
export function useStartSession() {
  const text = useProtocolText();
  const { write } = useWrite();
  // Minted as the sheet opens, so that a double tap starts one session.
  const [id, setId] = useState<string>();
  const dismiss = () => setId(undefined);

  async function start(protocol: Protocol, patientId: string) {
    if (!id) return;
    dismiss();
    const textOf = (stepId: string) => text.step(protocol.id, stepId);
    if (await write((store) => startSession(store, { id, patientId }, protocol, textOf))) {
      router.navigate(`/sessions/${id}`);
    }
  }

  return {
    asking: id !== undefined,
    ask: () => passGate({ kind: 'protocol-session' }) && setId(newId()),
    dismiss,
    start,
  };
}
