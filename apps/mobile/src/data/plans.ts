import { asc, desc, eq, sql } from 'drizzle-orm';
import type { CalendarDate } from '@/domain/calendar';
import {
  dueDateOf,
  firstReminderDay,
  LEAD_DAYS,
  MAX_PENDING_REMINDERS,
  planChoiceSchema,
  reminderDayOf,
  shiftDays,
  statusOn,
  type PlanChoice,
  type StoredStatus,
} from '@/domain/recall';
import { PAGE_SIZE } from './paging';
import { writeForPatient } from './patients';
import { assessments, followUpPlans, patients, type Assessment, type FollowUpPlan } from './schema';
import type { Database, Store } from './store';

export const withStatus = (store: Store, plan: FollowUpPlan) => ({
  ...plan,
  status: statusOn(store.today(), plan),
});

/** A plan with its status as of today. */
export type Plan = ReturnType<typeof withStatus>;

/** A page of plans across patients. Open ones come by due date, so overdue first; closed ones, latest first. */
export async function listPlans(store: Store, status: StoredStatus, offset = 0) {
  const direction = status === 'scheduled' ? asc : desc;
  const rows = await store.read((db) =>
    db
      .select({ plan: followUpPlans, label: patients.label })
      .from(followUpPlans)
      .innerJoin(patients, eq(patients.id, followUpPlans.patientId))
      .where(eq(followUpPlans.status, status))
      // The index ends in the row id, which keeps the pages in one order without a sort.
      .orderBy(direction(followUpPlans.dueDate), direction(sql`${followUpPlans}.rowid`))
      .limit(PAGE_SIZE)
      .offset(offset),
  );
  return rows.map(({ plan, label }) => ({ plan: withStatus(store, plan), label }));
}

export async function getPlan(store: Store, id: string) {
  const [row] = await store.read((db) =>
    db
      .select({ plan: followUpPlans, patient: patients, procedureDate: assessments.procedureDate })
      .from(followUpPlans)
      .innerJoin(patients, eq(patients.id, followUpPlans.patientId))
      .innerJoin(assessments, eq(assessments.id, followUpPlans.assessmentId))
      .where(eq(followUpPlans.id, id)),
  );
  return row ? { ...row, plan: withStatus(store, row.plan) } : null;
}

/** Sets an assessment's one plan. Choosing again revives a cancelled plan, but a recall that took place stays done. */
export async function putPlan(store: Store, db: Database, assessment: Assessment, given: PlanChoice) {
  const choice = planChoiceSchema(assessment).parse(given);
  const fields = { ...choice, dueDate: dueDateOf(assessment.procedureDate, choice.months) };
  await db
    .insert(followUpPlans)
    .values({
      id: store.newId(),
      patientId: assessment.patientId,
      assessmentId: assessment.id,
      ...fields,
      status: 'scheduled',
      createdAt: store.now(),
    })
    .onConflictDoUpdate({
      target: followUpPlans.assessmentId,
      set: { ...fields, status: sql`iif(${followUpPlans.status} = 'done', 'done', 'scheduled')` },
    });
}

/** Plans from the columns as they were stored, whatever today's rules would say. */
export async function planAssessment(
  store: Store,
  { id, patientId }: { id: string; patientId: string },
  choice: PlanChoice,
): Promise<void> {
  store.require({ kind: 'surveillance' });
  await writeForPatient(store, { patientId }, async (db) => {
    const [assessment] = await db.select().from(assessments).where(eq(assessments.id, id));
    if (!assessment) throw new Error('The assessment no longer exists');
    await putPlan(store, db, assessment, choice);
  });
}

/** Never gated: a recall can always be closed, reopened or given another lead time. */
export async function changePlan(
  store: Store,
  { id, patientId }: { id: string; patientId: string },
  changes: Partial<Pick<FollowUpPlan, 'status' | 'leadDays'>>,
): Promise<void> {
  await writeForPatient(store, { patientId }, (db) =>
    db.update(followUpPlans).set(changes).where(eq(followUpPlans.id, id)),
  );
}

export async function deletePlan(store: Store, id: string): Promise<void> {
  await store.write((db) => db.delete(followUpPlans).where(eq(followUpPlans.id, id)));
}

/** The nearest days that still need a reminder. One reminder covers every plan of its day. */
export function nextReminderDays(store: Store): Promise<CalendarDate[]> {
  const first = firstReminderDay(new Date(store.now()));
  return store.read(async (db) => {
    const days = new Set<CalendarDate>();
    for (const leadDays of LEAD_DAYS) {
      // Steps from one due date to the next through the index, however many plans share a date.
      const dueDates = await db.values<[CalendarDate]>(sql`
        with recursive upcoming(day) as (
          select ${shiftDays(first, leadDays - 1)}
          union all
          select (
            select min(due_date) from follow_up_plans
            where status = 'scheduled' and lead_days = ${leadDays} and due_date > upcoming.day
          ) from upcoming where day is not null
          limit ${MAX_PENDING_REMINDERS} offset 1
        )
        select day from upcoming where day is not null`);
      for (const [dueDate] of dueDates) days.add(reminderDayOf({ dueDate, leadDays }));
    }
    return [...days].sort().slice(0, MAX_PENDING_REMINDERS);
  });
}
