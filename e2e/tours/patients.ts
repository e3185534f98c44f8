import { answer, byId, fill, fillPatient, openApp, tap } from '../support/app';
import {
  addEncounter,
  addPanel,
  addPatient,
  daysAgo,
  openPatientList,
  saveScore,
  YEAR_OF_LABS,
} from '../support/patients';

export async function tour(page, { language, stop }) {
  await openApp(page, { language, access: 'active' });
  await byId(page, 'add-patient').waitFor();
  await stop('empty-list');
  await tap(page, 'add-patient');
  await tap(page, 'patient-save');
  await stop('editor-errors');
  await fillPatient(page, { label: 'LIV-0412', birthYear: 1961 });
  await fill(page, 'patient-notes', 'Alcohol-related cirrhosis, abstinent since March.');
  await tap(page, 'patient-save');
  await byId(page, 'add-encounter').waitFor();
  await stop('new-record');

  await addEncounter(page, { date: daysAgo(60), type: 'admission', note: 'Tense ascites; 6 L drained.' });
  await addEncounter(page, { date: daysAgo(30), type: 'endoscopy', note: 'Small varices, no red signs.' });
  await tap(page, 'add-encounter');
  await fill(page, 'encounter-date', daysAgo(-2));
  await tap(page, 'encounter-save');
  await stop('encounter');
  await tap(page, 'back');
  await stop('discard');
  await tap(page, 'confirm-yes');

  for (const { days, values } of YEAR_OF_LABS) {
    await addPanel(page, {
      date: daysAgo(days),
      values: { ...values, ast: 60 + days / 3, alt: 49, platelets: 95 },
    });
    if (days === 3) await stop('offers');
    await tap(page, 'offer-meld-3');
    await saveScore(page);
    await tap(page, 'offer-fib-4');
    await saveScore(page);
  }
  await tap(page, 'close-offers');
  await byId(page, 'toast').waitFor({ state: 'hidden' });
  await tap(page, 'record-tab-labs');
  await stop('labs');
  await tap(page, 'score-from-panel');
  await byId(page, 'from-panel-meld-3').scrollIntoViewIfNeeded();
  await stop('score-from-panel');
  await tap(page, 'open-flow-sheet');
  await byId(page, 'flow-bilirubin').waitFor();
  await stop('flow-sheet');
  await tap(page, 'flow-bilirubin');
  await byId(page, 'trend-chart').waitFor();
  await stop('analyte-trend');
  await tap(page, 'analyte-row');
  await answer(page, { creatinine: 106 });
  await tap(page, 'panel-save');
  await byId(page, 'error-creatinine').waitFor();
  await stop('panel');
  await answer(page, { creatinine: 1.1 });
  await tap(page, 'panel-save');
  await byId(page, 'trend-chart').waitFor();
  await tap(page, 'back');
  await tap(page, 'back');

  await tap(page, 'close-offers');
  await tap(page, 'record-tab-scores');
  await byId(page, 'trend-chart').waitFor();
  await stop('scores');
  await tap(page, 'record-tab-encounters');
  await byId(page, 'encounter-row').first().waitFor();
  await stop('encounters');
  await tap(page, 'edit-patient');
  await tap(page, 'patient-delete');
  await byId(page, 'confirm-no').waitFor();
  await stop('delete');
  await tap(page, 'confirm-no');

  await addPatient(page, { label: 'IBD-0077', birthYear: 1994, sex: 'M' });
  await addPatient(page, { label: 'Müller-Lüdenscheidt, Station 4 West, Zimmer 12', birthYear: 1948 });
  await openPatientList(page);
  await stop('list');
  await fill(page, 'patient-search', 'zz');
  await byId(page, 'patient-row').first().waitFor({ state: 'hidden' });
  await stop('no-match');
}
