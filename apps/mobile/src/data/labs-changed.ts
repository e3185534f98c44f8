import { sql } from 'drizzle-orm';

/**
 * A column for queries on `scores`: whether a lab value that the score was filled from has since been
 * corrected, re-dated or deleted. It is worked out on reading, so a saved score is never rewritten.
 */
export const labsChanged = sql`exists (
  select 1 from json_each(scores.sources) as source
  left join lab_panels as panel on panel.id = source.value ->> 'panelId'
  where panel.date is not (source.value ->> 'date')
    or (panel.analytes ->> (source.value ->> 'analyte')) is not (scores.inputs ->> source.key)
)`.mapWith(Boolean);
