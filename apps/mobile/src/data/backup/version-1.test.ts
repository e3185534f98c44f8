import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { contentsOf, importBytes } from '../../../test/backup-files';
import { openSqlJs } from '../../../test/sql-js';
import { openTestStore } from '../../../test/test-store';
import { listPatients } from '../patients';

// One workspace as version 1 of the app stored it and exported it. These two files are never regenerated.
const fixture = (name) => readFileSync(`apps/mobile/test/fixtures/${name}`);
const openOldStore = async () => openTestStore({ connection: await openSqlJs(fixture('version-1.db')) });

test('a version 1 store opens with every value that it held', async () => {
  const untouched = await openSqlJs(fixture('version-1.db'));
  const { store, connection } = await openOldStore();
  for (const [table, rows] of Object.entries(await contentsOf(untouched))) {
    const columns = (await untouched.query('SELECT name FROM pragma_table_info(?)', [table])).flat();
    expect(rows).not.toEqual([]);
    expect(await connection.query(`SELECT ${columns} FROM ${table} ORDER BY rowid`)).toEqual(rows);
  }
  expect(await listPatients(store, '', 'recall')).toMatchObject([
    { label: 'Hep-00001', birthYear: 1981, nextRecallDate: '2025-08-22' },
    { label: '山田-00002', birthYear: 1977, nextRecallDate: '2025-10-10' },
  ]);
});

test('a migrated version 1 store has the tables, indexes and triggers of a new one', async () => {
  const schemaOf = ({ connection }) => connection.query('SELECT name, sql FROM sqlite_master ORDER BY name');
  expect(await schemaOf(await openOldStore())).toEqual(await schemaOf(await openTestStore()));
});

test('a version 1 backup, at the real key cost, imports to the same contents', async () => {
  const { store, connection } = await openTestStore();
  await importBytes(store, fixture('version-1.gibackup'), { passphrase: 'café version one ' });
  expect(await contentsOf(connection)).toEqual(await contentsOf((await openOldStore()).connection));
});
