import { getAssessment, saveAssessment } from '@/data/assessments';

const LARGE_ADENOMA = { sizeMm: 12, histology: 'tubular-adenoma', dysplasia: 'low', piecemeal: false };

/** Three years under both guidelines. */
export const examinationOn = (procedureDate) => ({
  procedureDate,
  prepAdequate: true,
  complete: true,
  polyps: [LARGE_ADENOMA],
});

export const THREE_YEARS = { guideline: 'USMSTF', months: 36, leadDays: 0 };

/** Returns the plan. */
export async function addPlan(store, patientId, procedureDate, choice = {}) {
  const id = store.newId();
  await saveAssessment(store, { id, patientId }, examinationOn(procedureDate), { ...THREE_YEARS, ...choice });
  return (await getAssessment(store, id)).plan;
}
