/** Some rows of one table, not yet validated. */
export interface Batch {
  table: string;
  rows: Record<string, unknown>[];
}

/**
 * One step for each migration after the first: the step at index 0 turns rows of schema version 1 into rows of
 * version 2. A migration that changes no row has the step `(batch) => batch`.
 */
export const UPGRADES: ((batch: Batch) => Batch)[] = [];

export function upgrade(batch: Batch, schemaVersion: number): Batch {
  return UPGRADES.slice(schemaVersion - 1).reduce((older, step) => step(older), batch);
}
