import { and, desc, eq } from 'drizzle-orm';
import { encounterSchema, type EncounterDraft } from '@/domain/encounter';
import { PAGE_SIZE } from './paging';
import { writeForPatient, type RecordKey } from './patients';
import { encounters, type Encounter } from './schema';
import type { Store } from './store';

const matching = ({ id, patientId }: RecordKey) =>
  and(eq(encounters.id, id), eq(encounters.patientId, patientId));

export function listEncounters(store: Store, patientId: string, offset = 0): Promise<Encounter[]> {
  return store.read((db) =>
    db
      .select()
      .from(encounters)
      .where(eq(encounters.patientId, patientId))
      .orderBy(desc(encounters.date), desc(encounters.createdAt))
      .limit(PAGE_SIZE)
      .offset(offset),
  );
}

export async function getEncounter(store: Store, key: RecordKey): Promise<Encounter | null> {
  return (await store.read((db) => db.select().from(encounters).where(matching(key)).get())) ?? null;
}

export async function saveEncounter(store: Store, key: RecordKey, draft: EncounterDraft): Promise<void> {
  await writeForPatient(store, key, (db, { birthYear }) => {
    const fields = encounterSchema({ today: store.today(), birthYear }).parse(draft);
    return db
      .insert(encounters)
      .values({ ...key, ...fields, createdAt: store.now() })
      .onConflictDoUpdate({ target: encounters.id, set: fields });
  });
}

export async function deleteEncounter(store: Store, key: RecordKey): Promise<void> {
  await writeForPatient(store, key, (db) => db.delete(encounters).where(matching(key)));
}
