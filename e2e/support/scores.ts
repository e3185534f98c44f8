import { byId, fillPatient, tap } from './app';

export const MELD_AT_ITS_FLOORS = {
  sex: 'F',
  bilirubin: 1,
  sodium: 137,
  inr: 1,
  creatinine: 1,
  albumin: 3.5,
};

/** Conventional units. */
export const CIRRHOSIS_LABS = {
  bilirubin: 2.5,
  sodium: 131,
  inr: 1.6,
  creatinine: 1.4,
  albumin: 3,
  ast: 80,
  alt: 49,
  platelets: 95,
};

export const result = (page) => byId(page, 'result-value');

export async function openCalculator(page, id) {
  await tap(page, 'tab-calculators');
  if (!(await byId(page, 'catalogue-search').isVisible())) await tap(page, 'tab-calculators');
  await tap(page, `catalogue-${id}`);
}

/** From a patient's record. */
export async function startForPatient(page, id) {
  await tap(page, 'start-calculator');
  await tap(page, `catalogue-${id}`);
}

/** With the picker open. */
export async function createInPicker(page, patient) {
  await tap(page, 'picker-new');
  await fillPatient(page, patient);
  await tap(page, 'picker-save');
  await byId(page, 'score-date').waitFor();
}

export async function switchPatient(page, label) {
  await tap(page, 'choose-patient');
  await byId(page, 'picker-patient').filter({ hasText: label }).click();
}

export function daysAgo(days) {
  const date = new Date();
  date.setDate(date.getDate() - days);
  return date.toLocaleDateString('sv');
}
