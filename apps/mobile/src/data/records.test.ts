import { evaluate, findCalculator } from '@gi/clinical';
import { beforeEach, describe, expect, test } from 'vitest';
import { generateWorkspace } from '../../test/generate-workspace';
import { addPatient, openTestStore } from '../../test/test-store';
import { deleteEncounter, getEncounter, listEncounters, saveEncounter } from './encounters';
import { deletePanel, getPanel, listAnalytes, listAnalyteValues, listPanels, savePanel } from './lab-panels';
import { PAGE_SIZE } from './paging';
import { listLatestResults, listResults, listScores } from './score-history';
import { saveScores } from './scores';

let store, world, patientId;
beforeEach(async () => {
  ({ store, world } = await openTestStore());
  patientId = await addPatient(store);
});

const key = (id) => ({ id, patientId });
const putPanel = (id, date, values, time = '') => savePanel(store, key(id), { date, time, values });
const putScore = (id, calculatorId, asOf, answers, sources = {}) =>
  saveScores(store, {
    patientId,
    asOf,
    sources,
    scores: [{ id, score: evaluate(findCalculator(calculatorId), answers, 'SI') }],
  });
const idsOf = (rows) => rows.map(({ id }) => id);

test('after a lapse an encounter is still added, edited in place and deleted', async () => {
  world.access = 'lapsed';
  await saveEncounter(store, key('a'), { date: '2026-01-01', type: 'clinic', note: 'First' });
  await saveEncounter(store, key('b'), { date: '2026-06-01', type: 'admission', note: '' });
  await saveEncounter(store, key('a'), { date: '2026-07-01', type: 'other', note: ' "Second"\n' });
  expect(await listEncounters(store, patientId)).toMatchObject([
    { id: 'a', note: ' "Second"\n' },
    { id: 'b' },
  ]);
  await deleteEncounter(store, key('a'));
  expect(idsOf(await listEncounters(store, patientId))).toEqual(['b']);
});

test("a record cannot be read or deleted as another patient's", async () => {
  await saveEncounter(store, key('a'), { date: '2026-01-01', type: 'clinic', note: '' });
  await putPanel('a', '2026-01-01', { inr: 1 });
  const wrong = { id: 'a', patientId: await addPatient(store) };
  expect([await getEncounter(store, wrong), await getPanel(store, wrong)]).toEqual([null, null]);
  await deleteEncounter(store, wrong);
  await deletePanel(store, wrong);
  expect([await getEncounter(store, key('a')), await getPanel(store, key('a'))]).toMatchObject([
    key('a'),
    key('a'),
  ]);
});

test.each([
  ['2027-01-07', { inr: 1 }, 'date-future'],
  ['1959-01-01', { inr: 1 }, 'date-before-birth'],
  ['2027-01-06', {}, 'panel-empty'],
  ['2027-01-06', { inr: NaN }, 'panel-invalid'],
])('the write refuses a panel of %s with %j', async (date, values, message) => {
  await expect(putPanel('a', date, values)).rejects.toThrow(message);
  expect(await listPanels(store, patientId)).toEqual([]);
});

test('panels go by date and time, and an analyte by the panels that hold it, zero included', async () => {
  await putPanel('evening', '2026-05-01', { crp: 0, inr: 1.1 }, '1830');
  await putPanel('morning', '2026-05-01', { crp: 12.5 }, '6:00');
  await putPanel('earlier', '2026-04-01', { bilirubin: 34 });
  expect(idsOf(await listPanels(store, patientId))).toEqual(['evening', 'morning', 'earlier']);
  expect(await listAnalytes(store, patientId)).toEqual(['bilirubin', 'inr', 'crp']);
  expect(await listAnalyteValues(store, patientId, 'crp')).toEqual([
    { id: 'evening', date: '2026-05-01', time: '18:30', value: 0 },
    { id: 'morning', date: '2026-05-01', time: '06:00', value: 12.5 },
  ]);
});

describe('a score filled from a panel', () => {
  const LABS = { bilirubin: 34.2, albumin: 35 };
  test.each([
    [
      'is not flagged when another analyte changes',
      () => putPanel('p', '2026-05-01', { ...LABS, inr: 2 }),
      false,
    ],
    [
      'is flagged when its value is corrected',
      () => putPanel('p', '2026-05-01', { ...LABS, bilirubin: 43.2 }),
      true,
    ],
    ['is flagged when its value is removed', () => putPanel('p', '2026-05-01', { albumin: 35 }), true],
    ['is flagged when the panel is re-dated', () => putPanel('p', '2026-05-02', LABS), true],
    ['is flagged when the panel is deleted', () => deletePanel(store, key('p')), true],
  ])('%s, and never rewritten', async (_name, change, labsChanged) => {
    await putPanel('p', '2026-05-01', LABS);
    await putScore('s', 'albi', '2026-05-01', LABS, {
      bilirubin: { panelId: 'p', analyte: 'bilirubin', date: '2026-05-01' },
    });
    await change();
    expect(await listScores(store, patientId)).toMatchObject([
      { result: -1.96, asOf: '2026-05-01', labsChanged },
    ]);
    expect((await listLatestResults(store, patientId))[0].latest.labsChanged).toBe(labsChanged);
  });
});

describe('the latest results', () => {
  const BEFORE = { age: 66, systolicBp: 120, heartRate: 80, comorbidity: 'none', endoscopyDone: false };
  const AFTER = { ...BEFORE, endoscopyDone: true, endoscopicDiagnosis: 'other', stigmata: 'major' };
  const pairs = async () =>
    (await listLatestResults(store, patientId)).map(({ latest, previous }) => [previous?.id, latest.id]);

  test('go by the clinical date, not by when they were saved', async () => {
    await putScore('june', 'albi', '2026-06-01', { bilirubin: 10, albumin: 45 });
    await putScore('may', 'albi', '2026-05-01', { bilirubin: 90, albumin: 25 });
    await putScore('april', 'albi', '2026-04-01', { bilirubin: 10, albumin: 45 });
    expect(await pairs()).toEqual([['may', 'june']]);
  });

  test('never compare Rockall before endoscopy with Rockall after it', async () => {
    await putScore('first-before', 'rockall', '2026-05-01', BEFORE);
    await putScore('first-after', 'rockall', '2026-05-01', AFTER);
    expect(await pairs()).toEqual([[undefined, 'first-after']]);
    await putScore('second-before', 'rockall', '2026-09-01', BEFORE);
    expect(await pairs()).toEqual([['first-before', 'second-before']]);
  });

  test('are the end of each trend, in a history of 500 that is read a page at a time', async () => {
    [patientId] = await generateWorkspace(store, { patients: 1, longHistory: true });
    const latest = await listLatestResults(store, patientId);
    expect(latest).toHaveLength(3);
    for (const result of latest) {
      const trend = await listResults(store, patientId, result.calculator.id);
      expect([result.previous, result.latest]).toEqual(trend.slice(-2));
    }
    expect(await listScores(store, patientId)).toHaveLength(PAGE_SIZE);
    expect(await listPanels(store, patientId, 490)).toHaveLength(10);
  });
});
