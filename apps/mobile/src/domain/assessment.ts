import { parseNumber } from '@gi/clinical';
import {
  DYSPLASIA_GRADES,
  HISTOLOGIES,
  isPolypSize,
  KINDS_WITHOUT_INTERVAL,
  MAX_POLYPS,
  type Findings,
} from '@gi/clinical/surveillance';
import { z } from 'zod/mini';
import { clinicalDateProblem, type CalendarDate } from './calendar';

const sizeSchema = z.number('polyp-size').check(z.refine(isPolypSize, 'polyp-size'));
const answerSchema = z.boolean('answer-missing');

const polypSchema = z.object({
  sizeMm: sizeSchema,
  histology: z.enum(HISTOLOGIES, 'answer-missing'),
  dysplasia: z.enum(DYSPLASIA_GRADES, 'answer-missing'),
  piecemeal: answerSchema,
});

const withinPolypLimit = z.maxLength(MAX_POLYPS, 'too-many-polyps');
export const polypsSchema = z.array(polypSchema).check(withinPolypLimit);

export const findingsSchema = z.object({
  prepAdequate: answerSchema,
  complete: answerSchema,
  polyps: polypsSchema,
});

// Any id is accepted, because an assessment outlives the rules that made it.
const idsSchema = z.array(z.string().check(z.regex(/^[a-z0-9-]{1,60}$/))).check(z.maxLength(50));
const monthsSchema = z.int().check(z.gte(1), z.lte(1200));
const reasons = { rules: idsSchema, notes: idsSchema };

/** A guideline's column as it is stored. */
export const guidelineColumnSchema = z.union([
  z
    .object({ kind: z.literal('interval'), minMonths: monthsSchema, maxMonths: monthsSchema, ...reasons })
    .check(z.refine(({ minMonths, maxMonths }) => minMonths <= maxMonths)),
  z.object({ kind: z.enum(KINDS_WITHOUT_INTERVAL), minMonths: z.null(), maxMonths: z.null(), ...reasons }),
]);

export interface Examination extends Findings {
  procedureDate: CalendarDate;
}

/** NaN unless the text is a whole number that `accepts` allows. */
export function readWholeNumber(text: string, accepts: (value: number) => boolean): number {
  const typed = parseNumber(text, { whole: true, accepts });
  return typed.status === 'valid' ? typed.value : NaN;
}

export const typedPolypSchema = z.extend(polypSchema, {
  sizeMm: z.pipe(
    z.pipe(
      z.string(),
      z.transform((text) => readWholeNumber(text, isPolypSize)),
    ),
    sizeSchema,
  ),
});

/** The form's findings. An empty list is a normal colonoscopy, so it counts only once the user has said so. */
export function examinationFormSchema(today: CalendarDate, birthYear: number) {
  const dateProblem = (date: unknown) => clinicalDateProblem(String(date), today, birthYear);
  return z.extend(findingsSchema, {
    procedureDate: z
      .string()
      .check(z.refine((date) => !dateProblem(date), { error: ({ input }) => dateProblem(input) })),
    polypsFound: answerSchema,
    polyps: z.array(typedPolypSchema).check(withinPolypLimit),
  });
}
