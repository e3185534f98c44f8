import { byId, fill, tap } from './app';

/** Fills the polyp that is open. */
export async function fillPolyp(page, polyp = {}) {
  const { size = 5, histology = 'tubular-adenoma', dysplasia = 'low', piecemeal = false } = polyp;
  await fill(page, 'polyp-size', size);
  await tap(page, `polyp-histology-${histology}`);
  if (dysplasia) await tap(page, `polyp-dysplasia-${dysplasia}`);
  await tap(page, `polyp-piecemeal-${piecemeal}`);
}

/** Enters a clean, complete examination with one polyp into a new assessment. */
export async function fillFindings(page, { date = undefined, ...polyp } = {}) {
  if (date) await fill(page, 'procedure-date', date);
  for (const name of ['prepAdequate', 'complete', 'polypsFound']) await tap(page, `input-${name}-true`);
  await fillPolyp(page, polyp);
}

/** Starts on the patient's screen and ends on a plan that is due three years after `date`. */
export async function addPlan(page, { date = undefined } = {}) {
  await tap(page, 'record-tab-plans');
  await tap(page, 'assessment-add');
  await fillFindings(page, { date, size: 12 });
  await tap(page, 'choose-USMSTF');
  await tap(page, 'plan-save');
  await byId(page, 'plan-due-date').waitFor();
}

/** Starts on the patient's screen and ends on the session. */
export async function addSession(page, protocolId = 'variceal-bleed') {
  await tap(page, 'record-tab-plans');
  await tap(page, 'session-add');
  await tap(page, `protocol-${protocolId}`);
  await byId(page, 'session-close').waitFor();
}
