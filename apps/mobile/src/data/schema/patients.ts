import type { Answers } from '@gi/clinical';
import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { ENCOUNTER_TYPES } from '../../domain/encounter';
import type { LabSources, LabValues } from '../../domain/lab-source';

export const patients = sqliteTable(
  'patients',
  {
    id: text('id').primaryKey(),
    label: text('label').notNull(),
    /** The label as `foldText` gives it, for searching and sorting. */
    labelKey: text('label_key').notNull(),
    birthYear: integer('birth_year').notNull(),
    sex: text('sex', { enum: ['F', 'M'] }).notNull(),
    notes: text('notes').notNull(),
    createdAt: text('created_at').notNull(),
    updatedAt: text('updated_at').notNull(),
    lastActivityAt: text('last_activity_at').notNull(),
    /** The earliest due date of the open plans. Triggers keep it, so that an index can sort by it. */
    nextRecallDate: text('next_recall_date'),
  },
  // Each sort order's index also holds the label, so that a search reads only the rows it returns.
  (table) => [
    index('patients_by_label').on(table.labelKey),
    index('patients_by_activity').on(table.lastActivityAt, table.labelKey),
    index('patients_by_recall').on(
      sql`${table.nextRecallDate} is null`,
      table.nextRecallDate,
      table.labelKey,
    ),
    index('patients_by_creation').on(table.createdAt),
  ],
);

export const ownedByPatient = () => ({
  id: text('id').primaryKey(),
  patientId: text('patient_id')
    .notNull()
    .references(() => patients.id, { onDelete: 'cascade' }),
});

export const encounters = sqliteTable(
  'encounters',
  {
    ...ownedByPatient(),
    date: text('date').notNull(),
    type: text('type', { enum: ENCOUNTER_TYPES }).notNull(),
    note: text('note').notNull(),
    createdAt: text('created_at').notNull(),
  },
  (table) => [index('encounters_by_patient').on(table.patientId, table.date, table.createdAt)],
);

export const labPanels = sqliteTable(
  'lab_panels',
  {
    ...ownedByPatient(),
    date: text('date').notNull(),
    /** `HH:MM` on the local clock. */
    time: text('time'),
    values: text('analytes', { mode: 'json' }).$type<LabValues>().notNull(),
    createdAt: text('created_at').notNull(),
  },
  (table) => [index('lab_panels_by_patient').on(table.patientId, table.date, table.time, table.createdAt)],
);

export const scores = sqliteTable(
  'scores',
  {
    ...ownedByPatient(),
    calculatorId: text('calculator_id').notNull(),
    calculatorVersion: text('calculator_version').notNull(),
    inputs: text('inputs', { mode: 'json' }).$type<Answers>().notNull(),
    sources: text('sources', { mode: 'json' }).$type<LabSources>().notNull(),
    result: real('result').notNull(),
    band: text('band').notNull(),
    /** The clinical date, which history and trends go by. */
    asOf: text('as_of').notNull(),
    computedAt: text('computed_at').notNull(),
  },
  (table) => [index('scores_by_patient').on(table.patientId, table.asOf, table.computedAt)],
);

export type Patient = typeof patients.$inferSelect;
export type Encounter = typeof encounters.$inferSelect;
export type LabPanel = typeof labPanels.$inferSelect;
export type SavedScore = typeof scores.$inferSelect;
