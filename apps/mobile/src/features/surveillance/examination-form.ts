import type { Histology, Polyp } from '@gi/clinical/surveillance';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch, type Control, type Resolver } from 'react-hook-form';
import { examinationFormSchema, type Examination } from '@/domain/assessment';
import { toCalendarDate } from '@/domain/calendar';

/** Null is unanswered. */
export interface PolypDraft {
  sizeMm: string;
  histology: Histology | null;
  dysplasia: Polyp['dysplasia'] | null;
  piecemeal: boolean | null;
}

export interface ExaminationDraft {
  procedureDate: string;
  prepAdequate: boolean | null;
  complete: boolean | null;
  polypsFound: boolean | null;
  polyps: PolypDraft[];
}

export type ExaminationControl = Control<ExaminationDraft>;

export const BLANK_POLYP: PolypDraft = { sizeMm: '', histology: null, dysplasia: null, piecemeal: null };

function draftOf({ procedureDate, prepAdequate, complete, polyps }: Examination): ExaminationDraft {
  return {
    procedureDate,
    prepAdequate,
    complete,
    polypsFound: polyps.length > 0,
    polyps: polyps.map((polyp) => ({ ...polyp, sizeMm: String(polyp.sizeMm) })),
  };
}

/** `examination` is there only while every answer is given and valid. No finding is ever assumed. */
export function useExaminationForm(stored: Examination | undefined, birthYear: number) {
  const today = toCalendarDate(new Date());
  const schema = examinationFormSchema(today, birthYear);
  const form = useForm<ExaminationDraft>({
    mode: 'onChange',
    defaultValues: stored
      ? draftOf(stored)
      : { procedureDate: today, prepAdequate: null, complete: null, polypsFound: null, polyps: [] },
    // The schema's input has no nulls, since refusing them is its job.
    resolver: zodResolver(schema, undefined, { raw: true }) as unknown as Resolver<ExaminationDraft>,
  });
  const examination: Examination | undefined = schema.safeParse(useWatch({ control: form.control })).data;
  return { form, examination };
}
