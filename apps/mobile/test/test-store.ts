import { randomUUID } from 'node:crypto';
import { savePatient } from '@/data/patients';
import { openStore } from '@/data/store';
import { openSqlJs } from './sql-js';

/** A real store in memory. Change `world` to move the clock or the subscription. */
export async function openTestStore({ access = 'active', connection = undefined } = {}) {
  connection ??= await openSqlJs();
  const world = { access, now: new Date(2027, 0, 6, 12) };
  const store = await openStore(connection, {
    access: () => world.access,
    // Each reading is a millisecond later, so that records keep the order they were made in.
    clock: () => (world.now = new Date(world.now.getTime() + 1)),
    newId: randomUUID,
  });
  return { store, connection, world };
}

export async function addPatient(store, fields = {}) {
  const id = store.newId();
  await savePatient(store, id, { label: 'A-1', birthYear: '1960', sex: 'F', notes: '', ...fields });
  return id;
}
