import { evaluate, findCalculator } from '@gi/clinical';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { GatedError } from '@/domain/gating';
import { addPatient, openTestStore } from '../../test/test-store';
import { latestPanels } from './prefill-panels';
import { labPanels, scores } from './schema';
import { deleteScore, getScore, saveScores, wasOnDialysis } from './scores';

const LABS = { bilirubin: 34.2, sodium: 137, inr: 1, creatinine: 88.4, albumin: 35 };
const scoreOf = (id, changes = {}) =>
  evaluate(findCalculator(id), { ...LABS, sex: 'F', dialysis: false, ...changes }, 'SI');
const batch = (patientId, scored, more = {}) => ({
  patientId,
  asOf: '2027-01-05',
  sources: {},
  scores: Object.entries(scored).map(([id, score]) => ({ id, score })),
  ...more,
});
const rowsOf = (store, table) => store.read((db) => db.select().from(table));

describe('gating at the write', () => {
  test.each([
    ['none', 'meld-3', 'first', true],
    ['none', 'meld-3', 'second', false],
    ['none', 'albi', 'first', false],
    ['active', 'albi', 'second', true],
    ['lapsed', 'meld-3', 'first', false],
    ['unverified', 'meld-3', 'first', false],
  ])('%s, %s for the %s patient: %s', async (access, calculator, which, allowed) => {
    const { store, world } = await openTestStore();
    const patients = { first: await addPatient(store), second: await addPatient(store) };
    world.access = access;
    const error = await saveScores(store, batch(patients[which], { a: scoreOf(calculator) })).catch(
      (thrown) => thrown,
    );
    expect(error instanceof GatedError).toBe(!allowed);
    expect(await rowsOf(store, scores)).toHaveLength(allowed ? 1 : 0);
  });

  test('after a lapse a paid score can be read and deleted, but not saved again', async () => {
    const { store, world } = await openTestStore();
    const saved = batch(await addPatient(store), { a: scoreOf('albi') });
    await saveScores(store, saved);
    world.access = 'lapsed';
    await expect(saveScores(store, saved)).rejects.toThrow(GatedError);
    expect((await getScore(store, 'a')).result).toBe(-1.96);
    await deleteScore(store, 'a');
    expect(await getScore(store, 'a')).toBeNull();
  });
});

test('one refused score stores none of the set, and no panel', async () => {
  const { store } = await openTestStore();
  const mixed = { a: scoreOf('albi'), b: scoreOf('meld-3', { sex: 'M' }) };
  await expect(
    saveScores(store, batch(await addPatient(store), mixed, { panel: { id: 'p', values: LABS } })),
  ).rejects.toThrow('sex-conflict');
  expect([await rowsOf(store, scores), await rowsOf(store, labPanels)]).toEqual([[], []]);
});

test.each([
  ['corrected', { values: { ...LABS, bilirubin: 43.2 } }, true],
  ['removed', { values: { inr: 1 } }, true],
  ['re-dated', { date: '2027-01-04' }, true],
  ['left alone while another changes', { values: { ...LABS, sodium: 120 } }, false],
])('a lab that is %s: the score is flagged or not, and never rewritten', async (_, change, flagged) => {
  const { store } = await openTestStore();
  const source = (analyte) => ({ panelId: 'p', analyte, date: '2027-01-05' });
  const sources = { bilirubin: source('bilirubin'), sodium: source('sodium') };
  await saveScores(
    store,
    batch(await addPatient(store), { a: scoreOf('albi') }, { sources, panel: { id: 'p', values: LABS } }),
  );
  const before = await getScore(store, 'a');
  expect(before.labsChanged).toBe(false);

  await store.write((db) => db.update(labPanels).set(change).where(eq(labPanels.id, 'p')));
  expect(await getScore(store, 'a')).toEqual({ ...before, labsChanged: flagged });
});

test('the last saved dialysis answer goes by the clinical date', async () => {
  const { store } = await openTestStore();
  const patientId = await addPatient(store);
  expect(await wasOnDialysis(store, patientId)).toBe(false);
  await saveScores(store, batch(patientId, { a: scoreOf('meld-3', { dialysis: true }) }));
  await saveScores(store, batch(patientId, { b: scoreOf('meld-3') }, { asOf: '2026-01-01' }));
  await saveScores(store, batch(patientId, { c: scoreOf('albi') }, { asOf: '2027-01-06' }));
  expect(await wasOnDialysis(store, patientId)).toBe(true);
});

test('a prefill reads only each analyte’s last day, for that patient, up to the date', async () => {
  const { store } = await openTestStore();
  const [patientId, otherId] = [await addPatient(store), await addPatient(store)];
  const panel = (id, date, values, owner = patientId) => ({
    id,
    patientId: owner,
    date,
    values,
    createdAt: id,
  });
  await store.write((db) =>
    db
      .insert(labPanels)
      .values([
        panel('superseded', '2026-01-01', { ast: 1 }),
        panel('alt', '2026-02-01', { ast: 2, alt: 3 }),
        panel('ast', '2026-03-01', { ast: 4 }),
        panel('later', '2026-05-01', { ast: 5 }),
        panel('other', '2026-03-01', { ast: 6 }, otherId),
      ]),
  );
  const found = await latestPanels(store, patientId, ['ast', 'alt', 'platelets'], '2026-04-01');
  expect(found.map(({ id }) => id).sort()).toEqual(['alt', 'ast']);
});
