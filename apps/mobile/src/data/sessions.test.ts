import { PROTOCOLS } from '@gi/clinical/protocols';
import { beforeEach, expect, test } from 'vitest';
import { GatedError } from '@/domain/gating';
import { tickedSteps } from '@/domain/session';
import { addPatient, openTestStore } from '../../test/test-store';
import {
  addNote,
  closeSession,
  deleteSession,
  getSession,
  listSessions,
  startSession,
  toggleStep,
} from './sessions';

let store, connection, world, key;
const start = (sessionKey) => startSession(store, sessionKey, PROTOCOLS[0], (stepId) => `Text of ${stepId}`);
const history = async () => (await getSession(store, key.id)).events;
const actions = async () => (await history()).map(({ action }) => action);

beforeEach(async () => {
  ({ store, connection, world } = await openTestStore());
  key = { id: store.newId(), patientId: await addPatient(store) };
  await start(key);
});

test('starting twice makes one session, which keeps its step text', async () => {
  await start(key);
  expect(await listSessions(store, key.patientId)).toHaveLength(1);
  expect(await actions()).toEqual(['start']);
  expect((await getSession(store, key.id)).session.steps[1]).toEqual({
    id: 'airway',
    text: 'Text of airway',
  });
});

test('ticks follow the order of the taps, even when the clock goes back', async () => {
  await Promise.all(['airway', 'rescue'].map((step) => toggleStep(store, key, step)));
  world.now = new Date(2020, 0, 1);
  await toggleStep(store, key, 'airway');
  expect(await actions()).toEqual(['start', 'check', 'check', 'uncheck']);
  expect([...tickedSteps(await history())]).toEqual(['rescue']);
});

test('an unknown step, an overlong note and anything after the close are refused', async () => {
  await expect(toggleStep(store, key, 'nonsense')).rejects.toThrow('no such step');
  await expect(closeSession(store, key, 'x'.repeat(20_001))).rejects.toThrow('note-too-long');
  await closeSession(store, key, '  ');
  for (const write of [toggleStep, addNote, closeSession]) {
    await expect(write(store, key, 'airway')).rejects.toThrow('not open');
  }
  expect(await actions()).toEqual(['start', 'close']);
});

test.each([
  "update audit_events set action = 'note'",
  "delete from audit_events where action = 'check'",
  'delete from audit_events',
  "replace into audit_events select id, session_id, position, at, 'note', null, 'forged' from audit_events",
])('direct SQL cannot %s', async (statement) => {
  await toggleStep(store, key, 'airway');
  const before = await history();
  await expect(connection.query(statement)).rejects.toThrow('append-only');
  expect(await history()).toEqual(before);
});

test.each([
  ['session', () => deleteSession(store, key.id)],
  ['patient', () => connection.query('delete from patients')],
])('the history goes with its %s', async (_, remove) => {
  await remove();
  expect(await connection.query('select count(*) from audit_events')).toEqual([[0]]);
});

test.each(['none', 'lapsed', 'unverified'])(
  'access "%s" can finish a session but not start one',
  async (access) => {
    world.access = access;
    await expect(start({ ...key, id: store.newId() })).rejects.toThrow(GatedError);
    await toggleStep(store, key, 'airway');
    await addNote(store, key, 'First');
    await closeSession(store, key, 'Last');
    expect(await actions()).toEqual(['start', 'check', 'note', 'note', 'close']);
  },
);
