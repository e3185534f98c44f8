import { and, asc, desc, eq, ne, sql } from 'drizzle-orm';
import { clinicalDateProblem, type CalendarDate } from '@/domain/calendar';
import { patientSchema, type PatientDraft } from '@/domain/patient';
import { foldText } from '@/domain/search-text';
import { PAGE_SIZE } from './paging';
import {
  assessments,
  encounters,
  followUpPlans,
  labPanels,
  patients,
  protocolSessions,
  scores,
  type Patient,
} from './schema';
import type { Database, Store } from './store';

const ORDERS = {
  activity: [desc(patients.lastActivityAt), desc(patients.labelKey)],
  label: [asc(patients.labelKey)],
  recall: [sql`${patients.nextRecallDate} is null`, asc(patients.nextRecallDate), asc(patients.labelKey)],
};
export type PatientOrder = keyof typeof ORDERS;

export function listPatients(store: Store, search: string, order: PatientOrder, offset = 0) {
  const key = foldText(search);
  return store.read((db) =>
    db
      .select({
        id: patients.id,
        label: patients.label,
        birthYear: patients.birthYear,
        sex: patients.sex,
        nextRecallDate: patients.nextRecallDate,
        lastEncounterDate: sql<CalendarDate | null>`(select max(date) from encounters where patient_id = patients.id)`,
      })
      .from(patients)
      // `instr` has no wildcards, so % and _ are just text.
      .where(key ? sql`instr(${patients.labelKey}, ${key}) > 0` : undefined)
      .orderBy(...ORDERS[order])
      .limit(PAGE_SIZE)
      .offset(offset),
  );
}

export type ListedPatient = Awaited<ReturnType<typeof listPatients>>[number];

export async function getPatient(store: Store, id: string): Promise<Patient | null> {
  return (await store.read((db) => db.select().from(patients).where(eq(patients.id, id)).get())) ?? null;
}

/** The oldest record is the one that the free tier covers. Null when there is no patient. */
export async function freePatientId(db: Database): Promise<string | null> {
  const oldest = await db
    .select({ id: patients.id })
    .from(patients)
    .orderBy(patients.createdAt)
    .limit(1)
    .get();
  return oldest?.id ?? null;
}

export async function isLabelTaken(store: Store, label: string, exceptId: string): Promise<boolean> {
  const sameLabel = and(eq(patients.labelKey, foldText(label)), ne(patients.id, exceptId));
  const rows = await store.read((db) =>
    db.select({ id: patients.id }).from(patients).where(sameLabel).limit(1),
  );
  return rows.length > 0;
}

/** A year of birth cannot be later than this. Null for a patient with no dated record. */
export async function earliestRecordDate(db: Database, id: string): Promise<CalendarDate | null> {
  const [earliest] = await db.get<[CalendarDate | null]>(sql`select min(date) from (
    select min(date) as date from encounters where patient_id = ${id}
    union all select min(date) from lab_panels where patient_id = ${id}
    union all select min(as_of) from scores where patient_id = ${id}
    union all select min(procedure_date) from assessments where patient_id = ${id})`);
  return earliest;
}

const RECORD_TABLES = { encounters, labPanels, scores, assessments, followUpPlans, protocolSessions };
type RecordKind = keyof typeof RECORD_TABLES;

/** How many records of each kind would go with the patient. */
export function countRecords(store: Store, id: string) {
  return store.read(async (db) => {
    const counts: { kind: RecordKind; number: number }[] = [];
    for (const [kind, table] of Object.entries(RECORD_TABLES)) {
      counts.push({ kind: kind as RecordKind, number: await db.$count(table, eq(table.patientId, id)) });
    }
    return counts;
  });
}

/** The foreign keys take every record of theirs along. */
export async function deletePatient(store: Store, id: string): Promise<void> {
  await store.write((db) => db.delete(patients).where(eq(patients.id, id)));
}

/** Adds the patient with this id or changes them, so saving the same form twice makes one record. */
export async function savePatient(store: Store, id: string, draft: PatientDraft): Promise<void> {
  await store.write(async (db) => {
    const fields = patientSchema(store.today(), await earliestRecordDate(db, id)).parse(draft);
    const now = store.now();
    const changes = { ...fields, labelKey: foldText(fields.label), updatedAt: now, lastActivityAt: now };
    const updated = await db
      .update(patients)
      .set(changes)
      .where(eq(patients.id, id))
      .returning({ id: patients.id });
    if (updated.length > 0) return;
    store.require({ kind: 'add-patient', hasPatients: (await freePatientId(db)) !== null });
    await db.insert(patients).values({ id, ...changes, createdAt: now });
  });
}

/**
 * Writes to a patient's record in one transaction, and notes the activity. It refuses a patient who has been
 * deleted, and a `date` that cannot be theirs.
 */
export function writeForPatient<Result>(
  store: Store,
  { patientId, date }: { patientId: string; date?: CalendarDate },
  work: (db: Database, patient: Patient) => PromiseLike<Result>,
): Promise<Result> {
  return store.write(async (db) => {
    const [patient] = await db
      .update(patients)
      .set({ lastActivityAt: store.now() })
      .where(eq(patients.id, patientId))
      .returning();
    if (!patient) throw new Error('The patient no longer exists');
    const problem = date !== undefined && clinicalDateProblem(date, store.today(), patient.birthYear);
    if (problem) throw new Error(`The date was refused: ${problem}`);
    return work(db, patient);
  });
}

/** Names one record of one patient, so that a link cannot show it under another's label. */
export interface RecordKey {
  id: string;
  patientId: string;
}
