import { byId, fill, fillPatient, openApp, tap } from '../support/app';
import { openPatientList } from '../support/patients';

export async function tour(page, { language, stop }) {
  await openApp(page, { path: '/protocols', access: 'active', language });
  await stop('library');
  await tap(page, 'protocol-decompensated-cirrhosis');
  await byId(page, 'session-start').waitFor();
  await stop('reader');
  await tap(page, 'session-start');
  await tap(page, 'picker-new');
  await fillPatient(page, { label: 'GI-0412' });
  await tap(page, 'picker-save');
  await tap(page, 'step-bloods');
  await tap(page, 'step-precipitant');
  await fill(page, 'session-note', 'Tap done at 02:10, fluid clear.');
  await tap(page, 'session-add-note');
  await byId(page, 'audit-event').nth(3).waitFor();
  await byId(page, 'step-bloods').scrollIntoViewIfNeeded();
  await stop('session');
  await tap(page, 'session-close');
  await stop('close-session');
  await tap(page, 'confirm-yes');
  await byId(page, 'audit-event').nth(4).scrollIntoViewIfNeeded();
  await stop('history');

  await openPatientList(page);
  await tap(page, 'patient-row');
  await tap(page, 'record-tab-plans');
  await byId(page, 'session-row').waitFor();
  await stop('patient-sessions');
  await tap(page, 'session-add');
  await stop('choose-protocol');
}
