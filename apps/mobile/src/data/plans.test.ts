import fc from 'fast-check';
import { beforeEach, expect, test, vi } from 'vitest';
import { guidelineColumnSchema } from '@/domain/assessment';
import { GatedError } from '@/domain/gating';
import { dueDateOf, LEAD_DAYS, reminderDayOf, shiftDays } from '@/domain/recall';
import { addPlan, examinationOn, THREE_YEARS } from '../../test/recall';
import { addPatient, openTestStore } from '../../test/test-store';
import { deleteAssessment, getAssessment, listAssessments, saveAssessment } from './assessments';
import { getPatient } from './patients';
import { changePlan, deletePlan, getPlan, listPlans, nextReminderDays, planAssessment } from './plans';
import { PAGE_SIZE } from './paging';

let store, connection, world, patientId;
beforeEach(async () => {
  ({ store, connection, world } = await openTestStore());
  patientId = await addPatient(store);
});

const assessmentOf = (plan) => ({ id: plan.assessmentId, patientId });
const reread = async (plan) => (await getPlan(store, plan.id))?.plan;
const nextRecall = async () => (await getPatient(store, patientId)).nextRecallDate;

test.each([
  ['2024-02-29', 36, '2027-02-28'],
  ['2024-02-29', 96, '2032-02-29'],
  ['2025-08-31', 6, '2026-02-28'],
  ['2026-11-30', 3, '2027-02-28'],
])('%s plus %i months is %s', (date, months, due) => expect(dueDateOf(date, months)).toBe(due));

test('a plan becomes due on its day', async () => {
  const plan = await addPlan(store, patientId, '2024-02-29');
  expect(await nextRecall()).toBe('2027-02-28');
  world.now = new Date(2027, 1, 27, 23, 59);
  expect(await reread(plan)).toMatchObject({ dueDate: '2027-02-28', status: 'scheduled' });
  world.now = new Date(2027, 1, 28, 0, 0);
  expect(await reread(plan)).toMatchObject({ status: 'due' });
});

test('an edit moves the one plan or removes it, and a refused edit changes nothing', async () => {
  const plan = await addPlan(store, patientId, '2024-02-29');
  const normal = { ...examinationOn('2025-01-01'), polyps: [] };
  for (const choice of [THREE_YEARS, { ...THREE_YEARS, guideline: 'ESGE', months: 120 }]) {
    await expect(saveAssessment(store, assessmentOf(plan), normal, choice)).rejects.toThrow();
  }
  expect(await listAssessments(store, patientId)).toMatchObject([
    { assessment: { procedureDate: '2024-02-29' }, plan },
  ]);

  await saveAssessment(store, assessmentOf(plan), normal, { ...THREE_YEARS, months: 120 });
  expect(await listPlans(store, 'scheduled')).toMatchObject([
    { plan: { id: plan.id, dueDate: '2035-01-01' } },
  ]);
  await saveAssessment(store, assessmentOf(plan), normal, null);
  expect(await reread(plan)).toBeUndefined();
  expect(await nextRecall()).toBeNull();
});

test.each([
  ['done', 'done'],
  ['cancelled', 'scheduled'],
])('choosing again for a %s plan leaves it %s', async (status, after) => {
  const plan = await addPlan(store, patientId, '2025-01-01');
  await changePlan(store, plan, { status });
  await planAssessment(store, assessmentOf(plan), { ...THREE_YEARS, guideline: 'ESGE' });
  expect(await reread(plan)).toMatchObject({ guideline: 'ESGE', status: after });
});

test('an assessment made under other rules is read and planned from as it was stored', async () => {
  const plan = await addPlan(store, patientId, '2025-01-01');
  const esge = guidelineColumnSchema.parse({
    kind: 'interval',
    minMonths: 24,
    maxMonths: 24,
    rules: ['retired'],
    notes: [],
  });
  await connection.query("update assessments set esge = ?, rules_version = '0'", [JSON.stringify(esge)]);
  await planAssessment(store, assessmentOf(plan), { guideline: 'ESGE', months: 24, leadDays: 7 });
  expect(await getAssessment(store, plan.assessmentId)).toMatchObject({
    assessment: { esge, rulesVersion: '0' },
    plan: { dueDate: '2027-01-01' },
  });
});

test('bad findings, a bad date and another patient’s assessment are refused', async () => {
  const plan = await addPlan(store, patientId, '2025-01-01');
  const good = examinationOn('2025-02-02');
  const [polyp] = good.polyps;
  for (const changes of [
    { procedureDate: '2027-01-07' },
    { procedureDate: '1959-12-31' },
    { polyps: [{ ...polyp, sizeMm: 0 }] },
    { polyps: Array(201).fill(polyp) },
  ]) {
    await expect(saveAssessment(store, assessmentOf(plan), { ...good, ...changes }, null)).rejects.toThrow();
  }
  const other = { id: plan.assessmentId, patientId: await addPatient(store) };
  await expect(saveAssessment(store, other, good, null)).rejects.toThrow('another patient');
  expect(await getPlan(store, plan.id)).toMatchObject({ plan, procedureDate: '2025-01-01' });
});

test.each(['none', 'lapsed', 'unverified'])(
  'access "%s" gates only new surveillance work',
  async (access) => {
    const plan = await addPlan(store, patientId, '2025-01-01');
    world.access = access;
    await expect(addPlan(store, patientId, '2025-01-01')).rejects.toThrow(GatedError);
    await expect(
      saveAssessment(store, assessmentOf(plan), examinationOn('2025-02-02'), null),
    ).rejects.toThrow(GatedError);
    await expect(planAssessment(store, assessmentOf(plan), THREE_YEARS)).rejects.toThrow(GatedError);
    expect(await nextReminderDays(store)).toEqual(['2028-01-01']);

    for (const changes of [{ leadDays: 30 }, { status: 'done' }, { status: 'cancelled' }]) {
      await changePlan(store, plan, changes);
      expect(await reread(plan)).toMatchObject(changes);
    }
    await deletePlan(store, plan.id);
    await deleteAssessment(store, plan.assessmentId);
    expect(await listAssessments(store, patientId)).toEqual([]);
  },
);

test.each([
  ['done', (plan) => changePlan(store, plan, { status: 'done' })],
  ['cancelled', (plan) => changePlan(store, plan, { status: 'cancelled' })],
  ['deleted', (plan) => deletePlan(store, plan.id)],
  ['deleted with its assessment', (plan) => deleteAssessment(store, plan.assessmentId)],
  ['deleted with its patient', () => connection.query('delete from patients')],
])('a plan that is %s has no reminder and leaves the due list', async (_, end) => {
  await end(await addPlan(store, patientId, '2025-01-01'));
  expect(await nextReminderDays(store)).toEqual([]);
  expect(await listPlans(store, 'scheduled')).toEqual([]);
});

test('today’s reminder counts only until its hour', async () => {
  await addPlan(store, patientId, '2024-01-13', { leadDays: 7 });
  world.now = new Date(2027, 0, 6, 8, 59);
  expect(await nextReminderDays(store)).toEqual(['2027-01-06']);
  world.now = new Date(2027, 0, 6, 9, 0);
  expect(await nextReminderDays(store)).toEqual([]);
});

test('the reminder days are the nearest 64 that lie ahead, whatever the lead times', async () => {
  const anyPlan = fc.tuple(fc.integer({ min: -20, max: 200 }), fc.constantFrom(...LEAD_DAYS));
  await fc.assert(
    fc.asyncProperty(fc.array(anyPlan, { maxLength: 200, size: 'max' }), async (wanted) => {
      await connection.query('delete from assessments');
      const days = new Set();
      for (const [offset, leadDays] of wanted) {
        days.add(
          reminderDayOf(await addPlan(store, patientId, shiftDays('2024-01-06', offset), { leadDays })),
        );
      }
      const ahead = [...days].filter((day) => day > '2027-01-06').sort();
      expect(await nextReminderDays(store)).toEqual(ahead.slice(0, 64));
    }),
    { numRuns: 10 },
  );
});

test('the due list pages through every plan once, overdue first', async () => {
  for (let index = 0; index < PAGE_SIZE + 5; index++) {
    await addPlan(store, patientId, index % 2 ? '2020-01-01' : '2025-01-01');
  }
  const rows = [
    ...(await listPlans(store, 'scheduled')),
    ...(await listPlans(store, 'scheduled', PAGE_SIZE)),
  ];
  expect(new Set(rows.map(({ plan }) => plan.id)).size).toBe(35);
  expect(rows.map(({ plan }) => plan.status)).toEqual([
    ...Array(17).fill('due'),
    ...Array(18).fill('scheduled'),
  ]);
});

test('the due list and the reminders seek through an index, and never scan or sort the plans', async () => {
  const query = vi.spyOn(connection, 'query');
  await listPlans(store, 'scheduled');
  await listPlans(store, 'done');
  await nextReminderDays(store);
  for (const [statement, parameters] of [...query.mock.calls]) {
    const steps = (await connection.query(`explain query plan ${statement}`, parameters)).join('\n');
    expect(steps).toMatch(
      /INDEX follow_up_plans_by_(due_date \(status=\?\)|lead \(status=\? AND lead_days=\? AND due_date>\?\))/,
    );
    expect(steps).not.toMatch(/SCAN (follow_up_plans|patients)|TEMP B-TREE/);
  }
});
