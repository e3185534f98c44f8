import type { Score } from '@gi/clinical';
import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import type { CalendarDate } from '@/domain/calendar';
import { labValuesSchema } from '@/domain/lab-panel';
import type { LabSources, LabValues } from '@/domain/lab-source';
import { sourcesOf, type Fill } from '@/domain/scoring/draft';
import { saveProblem } from '@/domain/scoring/form';
import { labsChanged } from './labs-changed';
import { freePatientId, writeForPatient } from './patients';
import { labPanels, scores } from './schema';
import type { Store } from './store';

export interface ScoresToSave {
  patientId: string;
  asOf: CalendarDate;
  /** Saving under an id that exists replaces that score. */
  scores: { id: string; score: Score }[];
  sources: LabSources;
  /** Typed labs, stored as a panel of the same date, or added to the one with this id. */
  panel?: { id: string; values: LabValues };
  /** New values for the panels that they came from. */
  corrections?: Fill[];
}

const mergedWith = (values: LabValues) =>
  sql`json_patch(${labPanels.values}, ${JSON.stringify(labValuesSchema.parse(values))})`;

/** Stores every score, and its labs, in one transaction. */
export function saveScores(store: Store, { patientId, asOf, sources, panel, ...batch }: ScoresToSave) {
  return writeForPatient(store, { patientId, date: asOf }, async (db, patient) => {
    const forFreePatient = (await freePatientId(db)) === patientId;
    const now = store.now();
    for (const { id, score } of batch.scores) {
      const { calculator, inputs } = score;
      store.require({ kind: 'save-score', tier: calculator.tier, forFreePatient });
      const problem = saveProblem(inputs, asOf, patient, store.today());
      if (problem) throw new Error(`The score was refused: ${problem}`);
      const fields = {
        calculatorId: calculator.id,
        calculatorVersion: calculator.version,
        inputs,
        sources: Object.fromEntries(sourcesOf({ sources }).filter(([code]) => code in inputs)),
        result: score.value,
        band: score.band.id,
        asOf,
        computedAt: now,
      };
      await db
        .insert(scores)
        .values({ id, patientId, ...fields })
        .onConflictDoUpdate({ target: scores.id, set: fields });
    }
    if (panel) {
      await db
        .insert(labPanels)
        .values({
          id: panel.id,
          values: labValuesSchema.parse(panel.values),
          patientId,
          date: asOf,
          createdAt: now,
        })
        .onConflictDoUpdate({ target: labPanels.id, set: { date: asOf, values: mergedWith(panel.values) } });
    }
    for (const { source, value } of batch.corrections ?? []) {
      await db
        .update(labPanels)
        .set({ values: mergedWith({ [source.analyte]: value }) })
        .where(and(eq(labPanels.id, source.panelId), eq(labPanels.patientId, patientId)));
    }
  });
}

export async function getScore(store: Store, id: string) {
  const columns = { ...getTableColumns(scores), labsChanged };
  return (await store.read((db) => db.select(columns).from(scores).where(eq(scores.id, id)).get())) ?? null;
}

export async function deleteScore(store: Store, id: string): Promise<void> {
  await store.write((db) => db.delete(scores).where(eq(scores.id, id)));
}

export async function wasOnDialysis(store: Store, patientId: string): Promise<boolean> {
  const dialysis = sql<number>`${scores.inputs} ->> 'dialysis'`;
  const last = await store.read((db) =>
    db
      .select({ dialysis })
      .from(scores)
      .where(and(eq(scores.patientId, patientId), sql`${dialysis} is not null`))
      .orderBy(desc(scores.asOf), desc(scores.computedAt))
      .limit(1)
      .get(),
  );
  return last?.dialysis === 1;
}
