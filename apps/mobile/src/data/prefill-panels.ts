import type { AnalyteCode } from '@gi/clinical';
import { and, desc, eq, inArray, lte, or, sql } from 'drizzle-orm';
import type { CalendarDate } from '@/domain/calendar';
import { labPanels } from './schema';
import type { Store } from './store';

const PANELS_OFFERED = 60;

const holds = (analyte: AnalyteCode) => sql`${labPanels.values} ->> ${analyte} is not null`;
const upTo = (patientId: string, date: CalendarDate) =>
  and(eq(labPanels.patientId, patientId), lte(labPanels.date, date));

/** The panels of each analyte's last day up to `date`: all that a prefill needs, however long the record. */
export async function latestPanels(
  store: Store,
  patientId: string,
  analytes: AnalyteCode[],
  date: CalendarDate,
) {
  if (analytes.length === 0) return [];
  return store.read((db) => {
    const lastDays = analytes.map((analyte) =>
      db
        .select({ date: labPanels.date })
        .from(labPanels)
        .where(and(upTo(patientId, date), holds(analyte)))
        .orderBy(desc(labPanels.date))
        .limit(1),
    );
    return db
      .select()
      .from(labPanels)
      .where(and(eq(labPanels.patientId, patientId), sql`${labPanels.date} in ${lastDays}`));
  });
}

/** The newest panels up to `date` that hold any of the analytes, for the user to choose from. */
export function panelsHolding(store: Store, patientId: string, analytes: AnalyteCode[], date: CalendarDate) {
  return store.read((db) =>
    db
      .select()
      .from(labPanels)
      .where(and(upTo(patientId, date), or(...analytes.map(holds))))
      .orderBy(desc(labPanels.date), desc(labPanels.time), desc(labPanels.createdAt))
      .limit(PANELS_OFFERED),
  );
}

export function panelsById(store: Store, patientId: string, ids: string[]) {
  return store.read((db) =>
    db
      .select()
      .from(labPanels)
      .where(and(eq(labPanels.patientId, patientId), inArray(labPanels.id, ids))),
  );
}
