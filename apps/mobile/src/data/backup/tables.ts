import { GUIDELINES } from '@gi/clinical/surveillance';
import { z } from 'zod/mini';
import { guidelineColumnSchema, polypsSchema } from '@/domain/assessment';
import { EARLIEST_BIRTH_YEAR, LABEL_MAX_LENGTH, noteSchema, SEXES } from '@/domain/patient';
import { LEAD_DAYS } from '@/domain/recall';
import type { SqlConnection, SqlValue } from '@/domain/sql-connection';
import { auditEvents, encounters, followUpPlans } from '../schema';

// These rules hold a row to its shape, and never to today's date, limits or catalogue: a record that was
// right when it was saved has to come back.
const id = z.string().check(z.minLength(1), z.maxLength(200));
const date = z.iso.date();
const instant = z.iso.datetime();
const flag = z.literal([0, 1]);
const natural = z.int().check(z.gte(0));
const owned = { id, patient_id: id };

/** A column of JSON text, which is checked and then stored as it came. */
const json = (content: z.ZodMiniType) =>
  z.string().check(
    z.refine((text) => {
      try {
        return content.safeParse(JSON.parse(text)).success;
      } catch {
        return false;
      }
    }),
  );

/** Every table by its SQL names, parents first, without the derived `label_key` and `next_recall_date`. */
export const TABLES = {
  patients: z.strictObject({
    id,
    label: z.string().check(z.refine((label) => label !== '' && [...label].length <= LABEL_MAX_LENGTH)),
    birth_year: z.int().check(z.gte(EARLIEST_BIRTH_YEAR), z.lte(9999)),
    sex: z.enum(SEXES),
    notes: noteSchema,
    created_at: instant,
    updated_at: instant,
    last_activity_at: instant,
  }),
  encounters: z.strictObject({
    ...owned,
    date,
    type: z.enum(encounters.type.enumValues),
    note: noteSchema,
    created_at: instant,
  }),
  lab_panels: z.strictObject({
    ...owned,
    date,
    time: z.nullable(z.iso.time({ precision: -1 })),
    analytes: json(z.record(id, z.number())),
    created_at: instant,
  }),
  scores: z.strictObject({
    ...owned,
    calculator_id: id,
    calculator_version: id,
    inputs: json(z.record(id, z.union([z.number(), z.boolean(), id]))),
    sources: json(z.record(id, z.object({ panelId: id, analyte: id, date }))),
    result: z.number(),
    band: id,
    as_of: date,
    computed_at: instant,
  }),
  assessments: z.strictObject({
    ...owned,
    procedure_date: date,
    prep_adequate: flag,
    complete: flag,
    polyps: json(polypsSchema),
    usmstf: json(guidelineColumnSchema),
    esge: json(guidelineColumnSchema),
    differs: flag,
    rules_version: id,
    created_at: instant,
  }),
  follow_up_plans: z.strictObject({
    ...owned,
    assessment_id: id,
    guideline: z.enum(GUIDELINES),
    months: natural,
    due_date: date,
    lead_days: z.literal(LEAD_DAYS),
    status: z.enum(followUpPlans.status.enumValues),
    created_at: instant,
  }),
  protocol_sessions: z.strictObject({
    ...owned,
    protocol_id: id,
    protocol_version: natural,
    steps: json(z.array(z.object({ id, text: noteSchema }))),
    started_at: instant,
    closed_at: z.nullable(instant),
  }),
  audit_events: z.strictObject({
    id,
    session_id: id,
    position: natural,
    at: instant,
    action: z.enum(auditEvents.action.enumValues),
    step_id: z.nullable(id),
    note: z.nullable(noteSchema),
  }),
};

export type TableName = keyof typeof TABLES;
export const TABLE_NAMES = Object.keys(TABLES) as TableName[];
export type Counts = Record<TableName, number>;
export type Row = Record<string, SqlValue>;

export const noRows = () => Object.fromEntries(TABLE_NAMES.map((table) => [table, 0])) as Counts;
export const columnList = (columns: string[]) => columns.map((column) => `"${column}"`).join();

export async function countRows(connection: SqlConnection): Promise<Counts> {
  const counts = noRows();
  for (const table of TABLE_NAMES) {
    counts[table] = Number((await connection.query(`SELECT count(*) FROM ${table}`))[0]?.[0]);
  }
  return counts;
}

const INSERT_BATCH = 500;

/** The rows share their keys, which become SQL and so must be the table's own columns. */
export async function insertRows(connection: SqlConnection, table: TableName, rows: Row[]): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const places = `(${columns.map(() => '?').join()})`;
  for (let start = 0; start < rows.length; start += INSERT_BATCH) {
    const batch = rows.slice(start, start + INSERT_BATCH);
    await connection.query(
      `INSERT INTO ${table} (${columnList(columns)}) VALUES ${batch.map(() => places).join()}`,
      batch.flatMap((row) => columns.map((column) => row[column] ?? null)),
    );
  }
}
