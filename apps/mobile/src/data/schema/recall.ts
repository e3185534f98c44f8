import type { GuidelineColumn, Polyp } from '@gi/clinical/surveillance';
import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import type { LeadDays } from '../../domain/recall';
import { ownedByPatient } from './patients';

export const assessments = sqliteTable(
  'assessments',
  {
    ...ownedByPatient(),
    procedureDate: text('procedure_date').notNull(),
    prepAdequate: integer('prep_adequate', { mode: 'boolean' }).notNull(),
    complete: integer('complete', { mode: 'boolean' }).notNull(),
    polyps: text('polyps', { mode: 'json' }).$type<Polyp[]>().notNull(),
    /** Each guideline's column as it was assessed: kind, months, deciding rules and notes. */
    usmstf: text('usmstf', { mode: 'json' }).$type<GuidelineColumn>().notNull(),
    esge: text('esge', { mode: 'json' }).$type<GuidelineColumn>().notNull(),
    differs: integer('differs', { mode: 'boolean' }).notNull(),
    rulesVersion: text('rules_version').notNull(),
    createdAt: text('created_at').notNull(),
  },
  (table) => [index('assessments_by_patient').on(table.patientId, table.procedureDate)],
);

export const followUpPlans = sqliteTable(
  'follow_up_plans',
  {
    ...ownedByPatient(),
    assessmentId: text('assessment_id')
      .notNull()
      .references(() => assessments.id, { onDelete: 'cascade' }),
    guideline: text('guideline', { enum: ['USMSTF', 'ESGE'] }).notNull(),
    months: integer('months').notNull(),
    dueDate: text('due_date').notNull(),
    leadDays: integer('lead_days').$type<LeadDays>().notNull(),
    /** "Due" is a scheduled plan whose day has come, so it is worked out and never stored. */
    status: text('status', { enum: ['scheduled', 'done', 'cancelled'] }).notNull(),
    createdAt: text('created_at').notNull(),
  },
  (table) => [
    index('follow_up_plans_by_patient').on(table.patientId, table.status, table.dueDate),
    uniqueIndex('follow_up_plans_by_assessment').on(table.assessmentId),
    index('follow_up_plans_by_due_date').on(table.status, table.dueDate),
    index('follow_up_plans_by_lead').on(table.status, table.leadDays, table.dueDate),
  ],
);

export type Assessment = typeof assessments.$inferSelect;
export type FollowUpPlan = typeof followUpPlans.$inferSelect;
