import type { AnalyteCode } from '@gi/clinical';
import { and, desc, eq, sql } from 'drizzle-orm';
import { ANALYTE_ORDER, panelSchema, type PanelDraft } from '@/domain/lab-panel';
import { PAGE_SIZE } from './paging';
import { writeForPatient, type RecordKey } from './patients';
import { labPanels, type LabPanel } from './schema';
import type { Store } from './store';

const NEWEST_FIRST = [desc(labPanels.date), desc(labPanels.time), desc(labPanels.createdAt)];

const matching = ({ id, patientId }: RecordKey) =>
  and(eq(labPanels.id, id), eq(labPanels.patientId, patientId));

export function listPanels(
  store: Store,
  patientId: string,
  offset = 0,
  limit = PAGE_SIZE,
): Promise<LabPanel[]> {
  return store.read((db) =>
    db
      .select()
      .from(labPanels)
      .where(eq(labPanels.patientId, patientId))
      .orderBy(...NEWEST_FIRST)
      .limit(limit)
      .offset(offset),
  );
}

/** The analytes that any of the patient's panels holds, in the order of the editor. */
export async function listAnalytes(store: Store, patientId: string): Promise<AnalyteCode[]> {
  const rows = await store.read((db) =>
    db.values<
      [string]
    >(sql`select distinct analyte.key from lab_panels, json_each(lab_panels.analytes) as analyte
      where patient_id = ${patientId}`),
  );
  return ANALYTE_ORDER.filter((code) => rows.some(([key]) => key === code));
}

/** Every value of one analyte, newest first, each with its panel's id. */
export function listAnalyteValues(store: Store, patientId: string, code: AnalyteCode) {
  const value = sql<number>`${labPanels.values} ->> ${code}`;
  return store.read((db) =>
    db
      .select({ id: labPanels.id, date: labPanels.date, time: labPanels.time, value })
      .from(labPanels)
      .where(and(eq(labPanels.patientId, patientId), sql`${value} is not null`))
      .orderBy(...NEWEST_FIRST),
  );
}

export async function getPanel(store: Store, key: RecordKey): Promise<LabPanel | null> {
  return (await store.read((db) => db.select().from(labPanels).where(matching(key)).get())) ?? null;
}

export async function savePanel(store: Store, key: RecordKey, draft: PanelDraft): Promise<void> {
  await writeForPatient(store, key, (db, { birthYear }) => {
    const fields = panelSchema({ today: store.today(), birthYear }).parse(draft);
    return db
      .insert(labPanels)
      .values({ ...key, ...fields, createdAt: store.now() })
      .onConflictDoUpdate({ target: labPanels.id, set: fields });
  });
}

/** The scores that were filled from it stay as they are, and `labsChanged` flags them. */
export async function deletePanel(store: Store, key: RecordKey): Promise<void> {
  await writeForPatient(store, key, (db) => db.delete(labPanels).where(matching(key)));
}
