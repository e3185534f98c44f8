import { z } from 'zod/mini';
import { noteSchema, recordDateSchema, type DateBounds } from './patient';

export const ENCOUNTER_TYPES = ['clinic', 'endoscopy', 'admission', 'other'] as const;

export function encounterSchema(bounds: DateBounds) {
  return z.object({ date: recordDateSchema(bounds), type: z.enum(ENCOUNTER_TYPES), note: noteSchema });
}

export type EncounterDraft = z.input<ReturnType<typeof encounterSchema>>;
