import { parseNumber } from '@gi/clinical';
import { z } from 'zod/mini';
import { clinicalDateProblem, yearOf, type CalendarDate } from './calendar';

export const SEXES = ['F', 'M'] as const;
export type Sex = (typeof SEXES)[number];

export const LABEL_MAX_LENGTH = 60;
export const NOTE_MAX_LENGTH = 20_000;
export const EARLIEST_BIRTH_YEAR = 1900;

/** A schema's messages are keys under `errors`, which `useErrorText` puts into words. */
export const noteSchema = z.string().check(z.maxLength(NOTE_MAX_LENGTH, 'note-too-long'));

/** The rules of a patient, for the form and for the write. */
export function patientSchema(today: CalendarDate, earliestRecord?: CalendarDate | null) {
  const precedesRecords = (year: number) => year <= yearOf(earliestRecord ?? today);
  const accepts = (year: number) => year >= EARLIEST_BIRTH_YEAR && year <= yearOf(today);
  const readYear = (text: string) => {
    const typed = parseNumber(text, { whole: true, accepts });
    return typed.status === 'valid' ? typed.value : NaN;
  };
  return z.object({
    label: z.string().check(
      z.trim(),
      z.normalize(),
      z.minLength(1, 'label-missing'),
      z.refine((label) => [...label].length <= LABEL_MAX_LENGTH, 'label-too-long'),
    ),
    birthYear: z.pipe(
      z.pipe(z.string(), z.transform(readYear)),
      z.number('birth-year').check(z.refine(precedesRecords, 'birth-year-after-record')),
    ),
    sex: z.enum(SEXES, 'sex-missing'),
    notes: noteSchema,
  });
}

export type PatientDraft = z.input<ReturnType<typeof patientSchema>>;

/** What decides whether a date can belong to a patient's record. */
export interface DateBounds {
  today: CalendarDate;
  birthYear: number;
}

export function recordDateSchema({ today, birthYear }: DateBounds) {
  const problem = (date: unknown) => clinicalDateProblem(String(date), today, birthYear);
  return z.string().check(z.refine((date) => !problem(date), { error: ({ input }) => problem(input) }));
}

/** Only the year of birth is kept, so this is a year too high until the birthday. */
export function ageOn(date: CalendarDate, birthYear: number): number {
  return yearOf(date) - birthYear;
}
