import {
  evaluate,
  INPUTS,
  isAnalyte,
  isNumberCode,
  takeReadings,
  type Answers,
  type Calculator,
  type NumberCode,
  type Outcome,
  type QuestionCode,
  type UnitSystem,
} from '@gi/clinical';
import {
  clinicalDateProblem,
  isCalendarDate,
  type CalendarDate,
  type ClinicalDateProblem,
} from '../calendar';
import type { LabValues } from '../lab-source';
import { ageOn, type Sex } from '../patient';
import { readEntry } from '../quantity-entry';
import { isEmpty, sourcesOf, type ScoreDraft } from './draft';
import type { FormSection } from './fields';

export interface FormPatient {
  birthYear: number;
  sex: Sex;
  /** The last saved answer to the dialysis question was yes. */
  wasOnDialysis: boolean;
}

export interface FormContext {
  calculators: readonly Calculator[];
  sections: readonly FormSection[];
  system: UnitSystem;
  today: CalendarDate;
  laboratoryConstants: Partial<Record<NumberCode, number>>;
  patient?: FormPatient;
}

export type SaveProblem = 'sex-conflict' | 'age-conflict' | ClinicalDateProblem;

/** A score form as it stands: the draft with its defaults, and all that follows from it. */
export interface Form {
  asOf: CalendarDate;
  entries: ScoreDraft['entries'];
  answers: Answers;
  /** Only the fields that the answers so far leave visible. */
  sections: FormSection[];
  outcomes: { calculator: Calculator; outcome: Outcome }[];
  /** What "No to the rest" would answer. */
  openFindings: QuestionCode[];
  /** The labs that came from no panel, and so could be stored as one. */
  typedLabs: LabValues;
  saveProblem?: SaveProblem;
}

/** The date of the newest lab used. One that was typed counts as today's. */
function clinicalDate(draft: ScoreDraft, codes: readonly NumberCode[], { calculators, today }: FormContext) {
  if (draft.asOf !== undefined) return draft.asOf;
  const timed = calculators.flatMap(({ timepoints = [] }) =>
    timepoints.flatMap(({ fills }) => Object.keys(fills)),
  );
  const labs = codes.filter((code) => (isAnalyte(code) || timed.includes(code)) && !isEmpty(draft, code));
  return (
    labs
      .map((code) => draft.sources[code]?.date ?? today)
      .sort()
      .at(-1) ?? today
  );
}

function defaultEntries(
  asOf: CalendarDate,
  { patient, laboratoryConstants }: FormContext,
): ScoreDraft['entries'] {
  const age = patient && isCalendarDate(asOf) ? { age: ageOn(asOf, patient.birthYear) } : {};
  return Object.fromEntries(
    Object.entries({ ...laboratoryConstants, ...age }).flatMap(([code, stored]) =>
      stored === undefined ? [] : [[code, { stored }]],
    ),
  );
}

export function saveProblem(
  { sex, age }: Answers,
  asOf: CalendarDate,
  patient: Pick<FormPatient, 'birthYear' | 'sex'>,
  today: CalendarDate,
): SaveProblem | undefined {
  const dateProblem = clinicalDateProblem(asOf, today, patient.birthYear);
  if (dateProblem) return dateProblem;
  if (sex !== undefined && sex !== patient.sex) return 'sex-conflict';
  // The record holds only a year of birth, so one year less is the same person before their birthday.
  const recorded = ageOn(asOf, patient.birthYear);
  return typeof age === 'number' && (age > recorded || age < recorded - 1) ? 'age-conflict' : undefined;
}

export function readForm(draft: ScoreDraft, context: FormContext): Form {
  const { calculators, system, patient } = context;
  const fields = context.sections.flatMap((section) => section.fields);
  const asOf = clinicalDate(draft, fields.map(({ code }) => code).filter(isNumberCode), context);
  const entries = { ...defaultEntries(asOf, context), ...draft.entries };
  const choices: ScoreDraft['choices'] = {
    sex: patient?.sex,
    dialysis: patient?.wasOnDialysis ? undefined : false,
    ...draft.choices,
  };

  const answers: Answers = {};
  for (const { code, limits } of fields) {
    if (!isNumberCode(code)) {
      answers[code] = choices[code];
      continue;
    }
    const typed = readEntry(entries[code], { code, system, limits });
    if (typed.status !== 'empty') answers[code] = typed.status === 'valid' ? typed.value : NaN;
  }

  const asked = new Set(
    calculators.flatMap((each) => takeReadings(each, answers).asked.map(({ code }) => code)),
  );
  const openFindings = [...asked].filter((code): code is QuestionCode => {
    const input = INPUTS[code];
    // Dialysis is open only for a patient who was on it, and that deserves its own answer.
    return input.kind === 'yes-no' && !input.shapesForm && code !== 'dialysis' && answers[code] === undefined;
  });
  // A calculator that compares dates has no one date to give a panel.
  const oneDate = calculators.every(({ timepoints }) => !timepoints);
  const filled = sourcesOf(draft).map(([code]) => code);
  const typedLabs = [...asked].filter(
    (code) => oneDate && isAnalyte(code) && !filled.includes(code) && Number.isFinite(answers[code]),
  );

  return {
    asOf,
    entries,
    answers,
    sections: context.sections
      .map(({ id, fields }) => ({ id, fields: fields.filter(({ code }) => asked.has(code)) }))
      .filter((section) => section.fields.length > 0),
    outcomes: calculators.map((calculator) => ({
      calculator,
      outcome: evaluate(calculator, answers, system),
    })),
    openFindings,
    typedLabs: Object.fromEntries(typedLabs.map((code) => [code, answers[code]])),
    saveProblem: patient && saveProblem(answers, asOf, patient, context.today),
  };
}
