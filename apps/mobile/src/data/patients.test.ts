import { describe, expect, test } from 'vitest';
import { GatedError } from '@/domain/gating';
import { generateWorkspace } from '../../test/generate-workspace';
import { openSqlJs } from '../../test/sql-js';
import { addPatient, openTestStore } from '../../test/test-store';
import { listEncounters, saveEncounter } from './encounters';
import { listAnalytes, listAnalyteValues, listPanels } from './lab-panels';
import { PAGE_SIZE } from './paging';
import {
  countRecords,
  deletePatient,
  earliestRecordDate,
  getPatient,
  isLabelTaken,
  listPatients,
  savePatient,
} from './patients';
import { listLatestResults, listResults, listScores } from './score-history';

const DRAFT = { label: 'A-1', birthYear: '1960', sex: 'F', notes: '' };
const labelsOf = async (store, search, order = 'label') =>
  (await listPatients(store, search, order)).map(({ label }) => label);
const visit = (store, patientId, date) =>
  saveEncounter(store, { id: store.newId(), patientId }, { date, type: 'clinic', note: '' });

test.each([
  ['m', ['Müller']],
  ['MULLER', ['Müller']],
  ['иван', ['Иван']],
  ['%', ['100%']],
  ['_', ['a_b']],
  ["'", ["O'Neil"]],
  ['"', []],
])('a search for %s finds %j', async (search, found) => {
  const { store } = await openTestStore();
  for (const label of ['Müller', 'Иван', '100%', 'a_b', 'axb', "O'Neil"]) await addPatient(store, { label });
  expect(await labelsOf(store, search)).toEqual(found);
});

test('a record moves its patient to the top, and the list shows the latest encounter', async () => {
  const { store } = await openTestStore();
  const first = await addPatient(store, { label: 'b' });
  await addPatient(store, { label: 'Ä' });
  await addPatient(store, { label: 'C' });
  await visit(store, first, '2026-12-01');
  await visit(store, first, '2025-01-01');
  expect(await labelsOf(store, '', 'activity')).toEqual(['b', 'C', 'Ä']);
  expect(await labelsOf(store, '', 'label')).toEqual(['Ä', 'b', 'C']);
  expect((await listPatients(store, 'b', 'label'))[0].lastEncounterDate).toBe('2026-12-01');
});

test('pages hold every patient once, with the nearest recall first and those with none last', async () => {
  const { store } = await openTestStore();
  const ids = await generateWorkspace(store, { patients: 2.5 * PAGE_SIZE });
  const pages = await Promise.all(
    [0, 1, 2].map((page) => listPatients(store, '', 'recall', page * PAGE_SIZE)),
  );
  expect(
    pages
      .flat()
      .map(({ id }) => id)
      .sort(),
  ).toEqual(ids.sort());
  const recalls = pages.flat().map(({ nextRecallDate }) => nextRecallDate ?? 'none');
  expect(recalls).toEqual([...recalls].sort());
  expect(recalls.at(-1)).toBe('none');
});

test('a label is taken whatever its case or accents, but not by its own patient', async () => {
  const { store } = await openTestStore();
  const id = await addPatient(store, { label: 'Müller' });
  expect(await isLabelTaken(store, 'muller ', 'other')).toBe(true);
  expect(await isLabelTaken(store, 'Müller', id)).toBe(false);
});

describe('saving', () => {
  test('the same form twice makes one patient, on the free tier too', async () => {
    const { store } = await openTestStore({ access: 'none' });
    await Promise.all([savePatient(store, 'a', DRAFT), savePatient(store, 'a', DRAFT)]);
    await expect(savePatient(store, 'b', DRAFT)).rejects.toThrow(GatedError);
    expect(await labelsOf(store, '')).toEqual(['A-1']);
  });

  test('after a lapse edits a patient and adds none', async () => {
    const { store, world } = await openTestStore();
    const id = await addPatient(store);
    world.access = 'lapsed';
    await savePatient(store, id, { ...DRAFT, label: 'B' });
    expect(await labelsOf(store, '')).toEqual(['B']);
    await deletePatient(store, id);
    await expect(addPatient(store)).rejects.toThrow(GatedError);
  });

  test('refuses a year of birth after the earliest record', async () => {
    const { store } = await openTestStore();
    const id = await addPatient(store);
    await visit(store, id, '1990-06-01');
    await expect(savePatient(store, id, { ...DRAFT, birthYear: '1991' })).rejects.toThrow(
      'birth-year-after-record',
    );
    await savePatient(store, id, { ...DRAFT, birthYear: '1990' });
    expect((await getPatient(store, id)).birthYear).toBe(1990);
  });
});

test('deleting a patient counts their records, leaves no orphan in any table, and spares the others', async () => {
  const { store, connection } = await openTestStore();
  const [gone, kept] = await generateWorkspace(store, { patients: 2 });
  const tables = (await connection.query("select name from sqlite_master where type = 'table'")).flat();
  const sizes = () =>
    Promise.all(tables.map(async (table) => (await connection.query(`select * from ${table}`)).length));
  const before = await sizes();
  expect(before).not.toContain(0);
  const counts = await countRecords(store, gone);
  expect(Object.fromEntries(counts.map(({ kind, number }) => [kind, number]))).toEqual({
    encounters: 4,
    labPanels: 5,
    scores: 5,
    assessments: 1,
    followUpPlans: 1,
    protocolSessions: 1,
  });

  await deletePatient(store, gone);
  expect(await sizes()).toEqual(before.map((size) => size / 2));
  expect(await countRecords(store, kept)).toEqual(counts);
  expect(await connection.query('PRAGMA foreign_key_check')).toEqual([]);
  await expect(visit(store, gone, '2027-01-01')).rejects.toThrow('no longer exists');
});

test('the list is read in the order of an index, and no read of a record scans a table', async () => {
  const real = await openSqlJs();
  let steps;
  const query = async (statement, parameters) => {
    steps?.push(...(await real.query(`explain query plan ${statement}`, parameters)).map((step) => step[3]));
    return real.query(statement, parameters);
  };
  const { store } = await openTestStore({ connection: { ...real, query } });
  const [id] = await generateWorkspace(store, { patients: 50 });

  for (const order of ['activity', 'label', 'recall']) {
    for (const search of ['', 'mu']) {
      steps = [];
      await listPatients(store, search, order);
      expect(steps[0]).toBe(`SCAN patients USING INDEX patients_by_${order}`);
      expect(steps.slice(1).join()).not.toMatch(/SCAN|TEMP B-TREE/);
    }
  }

  steps = [];
  for (const page of [listEncounters, listPanels, listScores]) await page(store, id);
  expect(steps.join()).not.toContain('TEMP B-TREE');
  for (const read of [getPatient, listAnalytes, listLatestResults, countRecords]) await read(store, id);
  await listResults(store, id, 'meld-3');
  await listAnalyteValues(store, id, 'inr');
  await store.read((db) => earliestRecordDate(db, id));
  expect(steps.filter((step) => /^SCAN (?!\(|source|analyte|CONSTANT)/.test(step))).toEqual([]);
});
