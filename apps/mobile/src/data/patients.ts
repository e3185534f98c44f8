import { and, asc, desc, eq, ne, sql } from 'drizzle-orm';
import { clinicalDateProblem, type CalendarDate } from '@/domain/calendar';
import { patientSchema, type PatientDraft } from '@/domain/patient';
import { foldText } from '@/domain/search-text';
import { patients, type Patient } from './schema';
import type { Database, Store } from './store';

export const PATIENT_PAGE_SIZE = 30;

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
      .limit(PATIENT_PAGE_SIZE)
      .offset(offset),
  );
}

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

/** Adds the patient with this id or changes them, so saving the same form twice makes one record. */
export async function savePatient(store: Store, id: string, draft: PatientDraft): Promise<void> {
  const fields = patientSchema(store.today()).parse(draft);
  const now = store.now();
  const changes = { ...fields, labelKey: foldText(fields.label), updatedAt: now, lastActivityAt: now };
  await store.write(async (db) => {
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
