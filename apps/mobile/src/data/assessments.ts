import { assess, RULES_VERSION } from '@gi/clinical/surveillance';
import { desc, eq } from 'drizzle-orm';
import { findingsSchema, type Examination } from '@/domain/assessment';
import type { PlanChoice } from '@/domain/recall';
import { writeForPatient } from './patients';
import { putPlan, withStatus } from './plans';
import { assessments, followUpPlans, patients } from './schema';
import type { Database, Store } from './store';

const selectAssessments = (db: Database) =>
  db
    .select({ assessment: assessments, plan: followUpPlans, patient: patients })
    .from(assessments)
    .innerJoin(patients, eq(patients.id, assessments.patientId))
    .leftJoin(followUpPlans, eq(followUpPlans.assessmentId, assessments.id));

type Row = Awaited<ReturnType<typeof selectAssessments>>[number];
const toRecord = (store: Store, row: Row) => ({ ...row, plan: row.plan && withStatus(store, row.plan) });

/** An assessment with its patient, and its plan if it has one. */
export type AssessmentRecord = ReturnType<typeof toRecord>;

export async function getAssessment(store: Store, id: string): Promise<AssessmentRecord | null> {
  const [row] = await store.read((db) => selectAssessments(db).where(eq(assessments.id, id)));
  return row ? toRecord(store, row) : null;
}

export async function listAssessments(store: Store, patientId: string): Promise<AssessmentRecord[]> {
  const rows = await store.read((db) =>
    selectAssessments(db)
      .where(eq(assessments.patientId, patientId))
      .orderBy(desc(assessments.procedureDate), desc(assessments.createdAt)),
  );
  return rows.map((row) => toRecord(store, row));
}

/**
 * Adds the assessment with this id or changes it. Its plan is settled in the same transaction, so that no due
 * date outlives the findings it came from: `choice` sets the plan, and null removes it.
 */
export async function saveAssessment(
  store: Store,
  { id, patientId }: { id: string; patientId: string },
  examination: Examination,
  choice: PlanChoice | null,
): Promise<void> {
  store.require({ kind: 'surveillance' });
  const { procedureDate } = examination;
  const findings = findingsSchema.parse(examination);
  const fields = { procedureDate, ...findings, ...assess(findings), rulesVersion: RULES_VERSION };
  await writeForPatient(store, { patientId, date: procedureDate }, async (db) => {
    const [saved] = await db
      .insert(assessments)
      .values({ id, patientId, ...fields, createdAt: store.now() })
      .onConflictDoUpdate({ target: assessments.id, set: fields })
      .returning();
    if (saved?.patientId !== patientId) throw new Error('The assessment belongs to another patient');
    if (choice) await putPlan(store, db, saved, choice);
    else await db.delete(followUpPlans).where(eq(followUpPlans.assessmentId, id));
  });
}

export async function deleteAssessment(store: Store, id: string): Promise<void> {
  await store.write((db) => db.delete(assessments).where(eq(assessments.id, id)));
}
