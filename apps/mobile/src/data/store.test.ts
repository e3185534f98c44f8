import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { openSqlJs } from '../../test/sql-js';
import { addPatient, openTestStore } from '../../test/test-store';
import { SCHEMA_VERSION } from './migrate';
import { getPatient } from './patients';
import { patients } from './schema';

const pause = () => new Promise((resolve) => setTimeout(resolve));

test("one write's rollback neither shows to a read nor takes another write with it", async () => {
  const { store } = await openTestStore();
  const first = await addPatient(store);
  const failing = store.write(async (db) => {
    await db.delete(patients);
    await pause();
    throw new Error('refused');
  });
  const [refusal, seen, second] = await Promise.all([
    failing.catch(String),
    getPatient(store, first),
    addPatient(store),
  ]);
  expect(refusal).toBe('Error: refused');
  expect(seen.id).toBe(first);
  expect((await getPatient(store, second)).id).toBe(second);
});

test('work runs one at a time, in the order it was asked for, and closing waits its turn', async () => {
  const { store } = await openTestStore();
  const log = [];
  const work = (name) => async (db) => {
    log.push(`${name} starts`);
    await pause();
    await db.select().from(patients);
    log.push(`${name} ends`);
  };
  await Promise.all([store.write(work('a')), store.read(work('b')), store.write(work('c')), store.close()]);
  expect(log).toEqual(['a', 'b', 'c'].flatMap((name) => [`${name} starts`, `${name} ends`]));
});

test('an error does not quote what was being stored', async () => {
  const { store } = await openTestStore();
  const error = await store
    .write((db) => db.run(sql`insert into patients (id) values (${'Müller'})`))
    .catch((thrown) => thrown);
  expect(error.message).toContain('NOT NULL');
  expect(`${error.stack} ${JSON.stringify(error)}`).not.toContain('Müller');
});

test('a store from a newer version is refused untouched', async () => {
  const { store, connection } = await openTestStore();
  await addPatient(store);
  await connection.query(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`);
  const bytes = connection.exportBytes();

  const newer = await openSqlJs(bytes.slice());
  await expect(openTestStore({ connection: newer })).rejects.toMatchObject({ problem: 'newer-version' });
  expect(Buffer.compare(newer.exportBytes(), bytes)).toBe(0);
});

test('a migration that is cut short leaves nothing, and the next launch completes it', async () => {
  const connection = await openSqlJs();
  const query = (statement, parameters) =>
    statement.includes('CREATE TRIGGER')
      ? Promise.reject(new Error('disk I/O error'))
      : connection.query(statement, parameters);
  await expect(openTestStore({ connection: { ...connection, query } })).rejects.toThrow('disk I/O error');
  expect(await connection.query('select name from sqlite_master')).toEqual([]);

  await openTestStore({ connection });
  expect(await connection.query('PRAGMA user_version')).toEqual([[SCHEMA_VERSION]]);
});
