import { evaluate, findCalculator } from '@gi/clinical';
import { expect, test } from 'vitest';
import { contentsOf } from '../../test/backup-files';
import { generateWorkspace } from '../../test/generate-workspace';
import { openSqlJs } from '../../test/sql-js';
import { addPatient, openTestStore } from '../../test/test-store';
import { deleteAssessment, saveAssessment } from './assessments';
import { deleteEncounter, saveEncounter } from './encounters';
import { deletePanel, savePanel } from './lab-panels';
import { deletePatient, savePatient } from './patients';
import { deleteScore, saveScores } from './scores';
import { deleteSession, startSession } from './sessions';

const DATE = '2027-01-05';
const LABS = { bilirubin: 34.2, sodium: 137, inr: 1, creatinine: 88.4, albumin: 35 };
const PANEL = { date: DATE, time: '', values: LABS };
const ENCOUNTER = { date: DATE, type: 'clinic', note: 'Seen' };
const POLYP = { sizeMm: 12, histology: 'tubular-adenoma', dysplasia: 'low', piecemeal: false };
const scored = (id) => ({
  id,
  score: evaluate(findCalculator(id), { ...LABS, sex: 'F', dialysis: false }, 'SI'),
});

/** `keyOf` names a table's existing record of the patient, or with no table a new one. */
const WRITES = {
  'adding a patient': (store) => addPatient(store),
  'editing a patient': (store, keyOf) =>
    savePatient(store, keyOf().patientId, { label: 'B', birthYear: '1950', sex: 'M', notes: '' }),
  'deleting a patient': (store, keyOf) => deletePatient(store, keyOf().patientId),
  'adding an encounter': (store, keyOf) => saveEncounter(store, keyOf(), ENCOUNTER),
  'editing an encounter': (store, keyOf) => saveEncounter(store, keyOf('encounters'), ENCOUNTER),
  'deleting an encounter': (store, keyOf) => deleteEncounter(store, keyOf('encounters')),
  'adding a panel': (store, keyOf) => savePanel(store, keyOf(), PANEL),
  'editing a panel': (store, keyOf) => savePanel(store, keyOf('lab_panels'), PANEL),
  'deleting a panel': (store, keyOf) => deletePanel(store, keyOf('lab_panels')),
  'saving a set with its labs': (store, keyOf) =>
    saveScores(store, {
      patientId: keyOf().patientId,
      asOf: DATE,
      sources: {},
      scores: ['meld-3', 'albi'].map(scored),
      panel: { id: 'panel', values: LABS },
    }),
  'deleting a score': (store, keyOf) => deleteScore(store, keyOf('scores').id),
  'changing an assessment': (store, keyOf) =>
    saveAssessment(
      store,
      keyOf('assessments'),
      { procedureDate: DATE, prepAdequate: true, complete: true, polyps: [POLYP] },
      null,
    ),
  'deleting an assessment': (store, keyOf) => deleteAssessment(store, keyOf('assessments').id),
  'starting a session': (store, keyOf) =>
    startSession(store, keyOf(), { id: 'variceal-bleed', version: 1, steps: [{ id: 'a' }] }, String),
  'deleting a session': (store, keyOf) => deleteSession(store, keyOf('protocol_sessions').id),
};

test.each(Object.entries(WRITES))(
  '%s leaves the store as it was, whichever statement fails',
  async (_name, write) => {
    const real = await openSqlJs();
    let untilFailure = Infinity;
    const query = (statement, parameters) =>
      untilFailure-- === 0 ? Promise.reject(new Error('disk I/O error')) : real.query(statement, parameters);
    const { store } = await openTestStore({ connection: { ...real, query } });
    const [patientId] = await generateWorkspace(store, { patients: 1 });
    const ids = {};
    for (const table of ['encounters', 'lab_panels', 'scores', 'assessments', 'protocol_sessions']) {
      [[ids[table]]] = await real.query(`select id from ${table}`);
    }
    const keyOf = (table) => ({ id: ids[table] ?? 'new', patientId });
    const before = await contentsOf(real);

    let failures = 0;
    for (; ; failures += 1) {
      untilFailure = failures;
      const error = await write(store, keyOf).then(
        () => undefined,
        (thrown) => thrown,
      );
      if (!error) break;
      expect(error.message).toBe('disk I/O error');
      expect(await contentsOf(real)).toEqual(before);
    }
    // At least BEGIN, a statement and COMMIT, and the try that got through did write.
    expect(failures).toBeGreaterThanOrEqual(3);
    expect(await contentsOf(real)).not.toEqual(before);
  },
);
