import fc from 'fast-check';
import { expect, test } from 'vitest';
import { NOTE_MAX_LENGTH } from '@/domain/patient';
import {
  contentsOf,
  decryptFile,
  exportBytes,
  ignoreProgress,
  importBytes,
  PASSPHRASE,
  sourceOf,
  splitFile,
} from '../../../test/backup-files';
import { generateWorkspace } from '../../../test/generate-workspace';
import { addPatient, openTestStore } from '../../../test/test-store';
import { SCHEMA_VERSION } from '../migrate';
import { checkBackup } from './import';
import { countRows, TABLE_NAMES, TABLES } from './tables';
import { UPGRADES } from './upgrades';

async function expectRoundTrip(from) {
  const to = await openTestStore({ access: 'lapsed' });
  await generateWorkspace(to.store, { patients: 3, seed: -1 });
  const backup = await importBytes(to.store, await exportBytes(from.store));
  expect(await contentsOf(to.connection)).toEqual(await contentsOf(from.connection));
  expect(backup.counts).toEqual(await countRows(from.connection));
}

test('the backup holds every table and every column that is not derived', async () => {
  const { connection } = await openTestStore();
  expect([...TABLE_NAMES].sort()).toEqual(Object.keys(await contentsOf(connection)).sort());
  for (const table of TABLE_NAMES) {
    const columns = (await connection.query('SELECT name FROM pragma_table_info(?)', [table])).flat();
    const derived = table === 'patients' ? ['label_key', 'next_recall_date'] : [];
    expect([...Object.keys(TABLES[table].shape), ...derived].sort()).toEqual(columns.sort());
  }
});

test('every older schema version has its upgrade', () => {
  expect(UPGRADES).toHaveLength(SCHEMA_VERSION - 1);
});

test('a generated patient has 20 records, across every table', async () => {
  const { store, connection } = await openTestStore();
  await generateWorkspace(store, { patients: 1 });
  const counts = Object.values(await countRows(connection));
  expect(counts).not.toContain(0);
  expect(counts.reduce((sum, count) => sum + count)).toBe(21);
});

test('export then import replaces a workspace with an equal one, derived columns included', async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(40), fc.nat(), async (patients, seed) => {
      const from = await openTestStore({ access: 'lapsed' });
      await generateWorkspace(from.store, { patients, seed });
      await expectRoundTrip(from);
    }),
    {
      numRuns: 10,
      examples: [
        [0, 1],
        [250, 1],
      ],
    },
  );
});

test('any text that the app accepts comes back as it was', async () => {
  const from = await openTestStore();
  const texts = fc.sample(fc.string({ unit: 'grapheme', maxLength: 12 }), 100);
  for (const text of texts) await addPatient(from.store, { label: `x${text}`, notes: `"\\${text}\n` });
  await addPatient(from.store, { label: '🙂'.repeat(60) });
  await expectRoundTrip(from);
});

test('the longest notes fit in frames', async () => {
  const from = await openTestStore();
  for (const character of '\u0001語語語語語語\u0001語語語語語語語語語語語語語語語語語語') {
    await addPatient(from.store, { notes: character.repeat(NOTE_MAX_LENGTH) });
  }
  await expectRoundTrip(from);
});

test('a file is written and read a frame at a time', async () => {
  const { store } = await openTestStore();
  await generateWorkspace(store, { patients: 100, longHistory: true });
  const file = await exportBytes(store);
  const source = sourceOf(file);
  const reads = [];
  const read = (offset, length) => (reads.push(length), source.read(offset, length));
  await checkBackup({ ...source, read }, PASSPHRASE, ignoreProgress);
  expect(file.length).toBeGreaterThan(1_000_000);
  expect(Math.max(...reads)).toBeLessThan(160 * 1024);
});

test('node:crypto alone decrypts a backup, from the documented format', async () => {
  const { store, connection } = await openTestStore();
  await addPatient(store, { label: 'Zoë-7', notes: 'Ascites' });
  const file = await exportBytes(store, { cost: undefined });

  expect(file.subarray(0, 8).toString()).toBe('GICCBKUP');
  expect([...file.subarray(8, 12)]).toEqual([1, 15, 8, 3]);
  expect(splitFile(file).frames.at(-1)).toHaveLength(4 + 16);
  expect(file.includes('Ascites')).toBe(false);
  const [manifest, { table, columns, rows }] = decryptFile(file);
  expect(manifest).toMatchObject({ schemaVersion: SCHEMA_VERSION, counts: await countRows(connection) });
  expect(table).toBe('patients');
  expect(rows.map((row) => row[columns.indexOf('label')])).toEqual(['Zoë-7']);
});

test('each export has its own salt and nonce prefix', async () => {
  const { store } = await openTestStore();
  const [first, second] = [await exportBytes(store), await exportBytes(store)];
  expect(first.subarray(12, 28)).not.toEqual(second.subarray(12, 28));
  expect(first.subarray(28, 35)).not.toEqual(second.subarray(28, 35));
});

test('a write during an export waits, so the file is consistent', async () => {
  const { store, connection } = await openTestStore();
  await generateWorkspace(store, { patients: 2 });
  const before = await contentsOf(connection);
  let deleting;
  const onProgress = (phase) => {
    if (phase === 'export') deleting ??= store.write(() => connection.query('DELETE FROM patients'));
  };
  const file = await exportBytes(store, { onProgress });
  await deleting;
  expect((await countRows(connection)).scores).toBe(0);
  await importBytes(store, file);
  expect(await contentsOf(connection)).toEqual(before);
});

test('a passphrase is the same from any keyboard, but its case and spaces count', async () => {
  const { store } = await openTestStore();
  const file = await exportBytes(store, { passphrase: 'café 12345 ' });
  await importBytes(store, file, { passphrase: 'cafe\u0301\u3000１２３４５ ' });
  for (const passphrase of ['café 12345', 'Café 12345 ']) {
    await expect(importBytes(store, file, { passphrase })).rejects.toMatchObject({ problem: 'damaged' });
  }
});
