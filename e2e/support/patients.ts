import { lightFormat } from 'date-fns/lightFormat';
import { subDays } from 'date-fns/subDays';
import { byId, fill, fillPatient, tap } from './app';

/** Goes to the list from any tab. A second tap on the open tab returns to its first screen. */
export async function openPatientList(page) {
  await tap(page, 'tab-patients');
  await tap(page, 'tab-patients');
  await byId(page, 'add-patient').waitFor();
}

/** Starts from any tab, ends on the patient's screen, and returns their id. */
export async function addPatient(page, patient = {}) {
  await openPatientList(page);
  await tap(page, 'add-patient');
  await fillPatient(page, patient);
  await tap(page, 'patient-save');
  await page.waitForURL(/\/patients\/[0-9a-f-]{36}$/);
  await byId(page, 'record-tab-labs').waitFor();
  return new URL(page.url()).pathname.split('/').at(-1);
}

/** Starts and ends on the patient's screen. The values are typed in the current units. */
export async function addPanel(page, { date = undefined, time = undefined, values }) {
  await tap(page, 'record-tab-labs');
  await tap(page, 'add-panel');
  if (date) await fill(page, 'panel-date', date);
  if (time) await fill(page, 'panel-time', time);
  for (const [code, value] of Object.entries(values)) await fill(page, `input-${code}`, value);
  await tap(page, 'panel-save');
  await byId(page, 'add-panel').waitFor();
}

/** Starts and ends on the patient's screen. */
export async function addEncounter(page, { date = undefined, type = 'clinic', note = '' } = {}) {
  await tap(page, 'record-tab-encounters');
  await tap(page, 'add-encounter');
  if (date) await fill(page, 'encounter-date', date);
  await tap(page, `encounter-type-${type}`);
  await fill(page, 'encounter-note', note);
  await tap(page, 'encounter-save');
  await byId(page, 'add-encounter').waitFor();
}

/** A calendar date, on this machine's clock. */
export const daysAgo = (days) => lightFormat(subDays(new Date(), days), 'yyyy-MM-dd');

/** With a score form complete: saves it, and waits to be back on the patient's screen. */
export async function saveScore(page) {
  await tap(page, 'save-score');
  await byId(page, 'start-calculator').waitFor();
}

/** Cirrhosis that decompensates and recovers, in conventional units. */
export const YEAR_OF_LABS = [
  { days: 360, values: { bilirubin: 1, creatinine: 1, inr: 1, sodium: 137, albumin: 3.5 } },
  { days: 270, values: { bilirubin: 2.5, creatinine: 1, inr: 1, sodium: 137, albumin: 3.5 } },
  { days: 60, values: { bilirubin: 6, creatinine: 1.5, inr: 1.8, sodium: 131, albumin: 2.8 } },
  { days: 3, values: { bilirubin: 2, creatinine: 1.2, inr: 1.3, sodium: 137, albumin: 3.5 } },
];

/** The texts of a list's rows from top to bottom. A recycling list does not keep the page in that order. */
export const rowTexts = (page, testId) =>
  byId(page, testId).evaluateAll((rows) =>
    rows
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((row) => row.innerText.replace(/\s+/g, ' ').trim()),
  );
