import type { Protocol } from '@gi/clinical/protocols';
import { desc, eq, sql } from 'drizzle-orm';
import { noteSchema } from '@/domain/patient';
import { tickedSteps } from '@/domain/session';
import { writeForPatient } from './patients';
import { auditEvents, patients, protocolSessions, type AuditEvent, type ProtocolSession } from './schema';
import type { Database, Store } from './store';

type SessionKey = Pick<ProtocolSession, 'id' | 'patientId'>;
type NewEvent = Pick<AuditEvent, 'action'> & Partial<Pick<AuditEvent, 'at' | 'stepId' | 'note'>>;

const historyOf = (db: Database, sessionId: string) =>
  db.select().from(auditEvents).where(eq(auditEvents.sessionId, sessionId)).orderBy(auditEvents.position);

export function getSession(store: Store, id: string) {
  return store.read(async (db) => {
    const [row] = await db
      .select({ session: protocolSessions, patient: patients })
      .from(protocolSessions)
      .innerJoin(patients, eq(patients.id, protocolSessions.patientId))
      .where(eq(protocolSessions.id, id));
    return row ? { ...row, events: await historyOf(db, id) } : null;
  });
}

export function listSessions(store: Store, patientId: string) {
  const { id, protocolId, startedAt, closedAt } = protocolSessions;
  return store.read((db) =>
    db
      .select({ id, protocolId, startedAt, closedAt })
      .from(protocolSessions)
      .where(eq(protocolSessions.patientId, patientId))
      .orderBy(desc(startedAt)),
  );
}

function append(store: Store, db: Database, sessionId: string, event: NewEvent) {
  const position = sql`(select coalesce(max(position) + 1, 0) from audit_events where session_id = ${sessionId})`;
  return db.insert(auditEvents).values({ id: store.newId(), sessionId, position, at: store.now(), ...event });
}

/** Keeps each step as `textOf` words it now. Starting the same id twice makes one session. */
export async function startSession(
  store: Store,
  { id, patientId }: SessionKey,
  protocol: Protocol,
  textOf: (stepId: string) => string,
): Promise<void> {
  store.require({ kind: 'protocol-session' });
  const steps = protocol.steps.map((step) => ({ id: step.id, text: textOf(step.id) }));
  await writeForPatient(store, { patientId }, async (db) => {
    const startedAt = store.now();
    const started = await db
      .insert(protocolSessions)
      .values({ id, patientId, protocolId: protocol.id, protocolVersion: protocol.version, steps, startedAt })
      .onConflictDoNothing()
      .returning({ id: protocolSessions.id });
    if (started.length > 0) await append(store, db, id, { action: 'start', at: startedAt });
  });
}

/** Never gated: a session that is open can always be finished. */
function writeToOpenSession(
  store: Store,
  { id, patientId }: SessionKey,
  work: (db: Database, session: ProtocolSession) => PromiseLike<unknown>,
): Promise<void> {
  return writeForPatient(store, { patientId }, async (db) => {
    const [session] = await db.select().from(protocolSessions).where(eq(protocolSessions.id, id));
    if (!session || session.closedAt !== null) throw new Error('The session is not open');
    await work(db, session);
  });
}

/** Goes by the stored history and not by the screen, so two quick taps are a tick and an untick. */
export function toggleStep(store: Store, key: SessionKey, stepId: string): Promise<void> {
  return writeToOpenSession(store, key, async (db, { steps }) => {
    if (!steps.some(({ id }) => id === stepId)) throw new Error('The session has no such step');
    const ticked = tickedSteps(await historyOf(db, key.id)).has(stepId);
    await append(store, db, key.id, { action: ticked ? 'uncheck' : 'check', stepId });
  });
}

async function appendNote(store: Store, db: Database, sessionId: string, typed: string) {
  const note = noteSchema.parse(typed).trim();
  if (note !== '') await append(store, db, sessionId, { action: 'note', note });
}

export function addNote(store: Store, key: SessionKey, note: string): Promise<void> {
  return writeToOpenSession(store, key, (db) => appendNote(store, db, key.id, note));
}

/** A note that was typed but not yet added is recorded first, since nothing can follow the close. */
export function closeSession(store: Store, key: SessionKey, lastNote: string): Promise<void> {
  return writeToOpenSession(store, key, async (db) => {
    await appendNote(store, db, key.id, lastNote);
    const closedAt = store.now();
    await append(store, db, key.id, { action: 'close', at: closedAt });
    await db.update(protocolSessions).set({ closedAt }).where(eq(protocolSessions.id, key.id));
  });
}

export async function deleteSession(store: Store, id: string): Promise<void> {
  await store.write((db) => db.delete(protocolSessions).where(eq(protocolSessions.id, id)));
}
