import { and, desc, eq, inArray, sql } from 'drizzle-orm';
import { latestResults } from '@/domain/score-series';
import { labsChanged } from './labs-changed';
import { PAGE_SIZE } from './paging';
import { scores } from './schema';
import type { Database, Store } from './store';

const RESULT = {
  id: scores.id,
  calculatorId: scores.calculatorId,
  result: scores.result,
  band: scores.band,
  asOf: scores.asOf,
};
const NEWEST_FIRST = [desc(scores.asOf), desc(scores.computedAt)];

const selectFlagged = (db: Database) => db.select({ ...RESULT, labsChanged }).from(scores);

export function listScores(store: Store, patientId: string, offset = 0) {
  return store.read((db) =>
    selectFlagged(db)
      .where(eq(scores.patientId, patientId))
      .orderBy(...NEWEST_FIRST)
      .limit(PAGE_SIZE)
      .offset(offset),
  );
}

export type ListedScore = Awaited<ReturnType<typeof listScores>>[number];

/** The newest result of each calculator, with the one to compare it with. */
export async function listLatestResults(store: Store, patientId: string) {
  // Only a band tells a result's variant, so the newest two of each band hold every pair that is needed.
  const candidates = sql`(select id from (
    select id, row_number() over (partition by calculator_id, band order by as_of desc, computed_at desc) as place
    from scores where patient_id = ${patientId}) where place <= 2)`;
  const rows = await store.read((db) =>
    selectFlagged(db)
      .where(inArray(scores.id, candidates))
      .orderBy(...NEWEST_FIRST),
  );
  return latestResults(rows);
}

/** Every result of one calculator, oldest first. */
export function listResults(store: Store, patientId: string, calculatorId: string) {
  return store.read((db) =>
    selectFlagged(db)
      .where(and(eq(scores.patientId, patientId), eq(scores.calculatorId, calculatorId)))
      .orderBy(scores.asOf, scores.computedAt),
  );
}
