import type { ChoiceInput, YesNoInput } from './kinds';

function choice(...options: string[]): ChoiceInput {
  return { kind: 'choice', group: 'assessment', options };
}

const finding: YesNoInput = { kind: 'yes-no', group: 'findings' };
const branch: YesNoInput = { kind: 'yes-no', group: 'assessment', shapesForm: true };

export const BOWEL_SEGMENTS = ['ileum', 'rightColon', 'transverseColon', 'leftColon', 'rectum'] as const;
export type BowelSegment = (typeof BOWEL_SEGMENTS)[number];

const SEGMENT_QUESTIONS = {
  Examined: branch,
  UlcerSize: choice('none', 'aphthous', 'large', 'very-large'),
  UlceratedSurface: choice('none', 'under-10', '10-to-30', 'over-30'),
  AffectedSurface: choice('none', 'under-50', '50-to-75', 'over-75'),
  Narrowing: choice('none', 'single-passable', 'multiple-passable', 'impassable'),
};

const segmentInputs = Object.fromEntries(
  BOWEL_SEGMENTS.flatMap((part) =>
    Object.entries(SEGMENT_QUESTIONS).map(([name, input]) => [
      `${part}${name}`,
      { ...input, repeated: { part, question: `segment${name}` } },
    ]),
  ),
) as Record<`${BowelSegment}${keyof typeof SEGMENT_QUESTIONS}`, ChoiceInput | YesNoInput>;

export const QUESTION_INPUTS = {
  sex: { ...choice('F', 'M'), group: 'patient' } satisfies ChoiceInput,

  ascites: choice('none', 'mild', 'moderate-severe'),
  encephalopathy: choice('none', 'grade-1-2', 'grade-3-4'),
  ventilation: choice('none', 'for-encephalopathy', 'for-respiratory-failure'),
  oxygenMeasure: choice('pao2', 'spo2'),
  dialysis: finding,
  renalReplacement: finding,
  vasopressors: finding,
  hyperglycaemia: finding,

  comorbidity: choice('none', 'major', 'organ-failure-or-metastatic'),
  asaClass: choice('asa-1', 'asa-2', 'asa-3', 'asa-4', 'asa-5'),
  endoscopyDone: branch,
  endoscopicDiagnosis: choice('none-or-mallory-weiss', 'other', 'malignancy'),
  stigmata: choice('none-or-dark-spot', 'major'),
  melaena: finding,
  syncope: finding,
  hepaticDisease: finding,
  cardiacFailure: finding,
  alteredMentalStatus: finding,
  cirrhosis: finding,
  disseminatedMalignancy: finding,
  previousLgibAdmission: finding,
  bloodOnRectalExam: finding,

  pancreatitisCause: choice('non-biliary', 'biliary'),
  fluidResponsive: branch,
  impairedMentalStatus: finding,
  pleuralEffusion: finding,

  wellBeing: choice('very-well', 'slightly-below-par', 'poor', 'very-poor', 'terrible'),
  abdominalPain: choice('none', 'mild', 'moderate', 'severe'),
  abdominalMass: choice('none', 'dubious', 'definite', 'definite-tender'),
  cdaiMass: choice('none', 'questionable', 'definite'),
  stoolFrequency: choice('normal', '1-to-2-more', '3-to-4-more', '5-or-more'),
  rectalBleeding: choice('none', 'streaks', 'obvious', 'blood-alone'),
  physicianGlobal: choice('normal', 'mild', 'moderate', 'severe'),
  urgency: choice('none', 'hurry', 'immediately', 'incontinence'),
  bloodInStool: choice('none', 'trace', 'occasionally-frank', 'usually-frank'),
  vascularPattern: choice('normal', 'patchy-obliteration', 'obliterated'),
  endoscopicBleeding: choice('none', 'mucosal', 'luminal-mild', 'luminal-moderate-severe'),
  erosionsUlcers: choice('none', 'erosions', 'superficial-ulcer', 'deep-ulcer'),
  arthralgia: finding,
  arthritis: finding,
  uveitis: finding,
  erythemaNodosum: finding,
  aphthousUlcers: finding,
  pyodermaGangrenosum: finding,
  analFissure: finding,
  newFistula: finding,
  abscess: finding,
  jointSymptoms: finding,
  eyeInflammation: finding,
  skinOrMouthLesions: finding,
  analDisease: finding,
  otherFistula: finding,
  feverPastWeek: finding,
  antidiarrhoeal: finding,
  ...segmentInputs,
};

export type QuestionCode = keyof typeof QUESTION_INPUTS;

export function answersTo(code: QuestionCode): readonly (boolean | string)[] {
  const input = QUESTION_INPUTS[code];
  return input.kind === 'choice' ? input.options : [false, true];
}

/** A yes to `premise` is also a yes to `conclusion`, so a no to `conclusion` is a no to `premise`. */
export const IMPLICATIONS: readonly { premise: QuestionCode; conclusion: QuestionCode }[] = [
  { premise: 'cirrhosis', conclusion: 'hepaticDisease' },
];
