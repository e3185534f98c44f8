import { expect, test } from 'vitest';
import { scoreWith, warningsOf } from '../testing/reference-cases';
import { CALCULATORS } from './catalogue';

const ULCERS = {
  ileumUlcerSize: 'large',
  ileumUlceratedSurface: 'under-10',
  ileumAffectedSurface: 'under-50',
};
const SHOCK = { systolicBp: 89, arterialPh: 7.4 };
const ONE_FAILURE = { pao2: 90, fio2: 21, creatinine: 1.9 };

test.each([
  // Calculator, warning, inputs that raise it, and the nearest that do not.
  ['clif-c-ad', 'kidney-failure', { creatinine: 2 }, { creatinine: 1.99 }],
  ['nafld-fibrosis', 'age-35-or-under', { age: 35 }, { age: 36 }],
  ['nafld-fibrosis', 'age-65-or-over', { age: 65 }, { age: 64 }],
  ['r-ratio', 'no-enzyme-elevation', { alt: 40, altUln: 40, alp: 120, alpUln: 120 }, { alt: 41 }],
  ['r-ratio', 'no-enzyme-elevation', { alt: 40, altUln: 40, alp: 120, alpUln: 120 }, { alp: 121 }],
  ['glasgow-blatchford', 'score-of-1', { melaena: true }, { melaena: false }],
  ['glasgow-blatchford', 'score-of-1', { melaena: true }, { heartRate: 100 }],
  ['rockall', 'before-endoscopy', { endoscopyDone: false }, { endoscopyDone: true }],
  ['aims65', 'age-65', { age: 65 }, { age: 64 }],
  ['aims65', 'age-65', { age: 65 }, { age: 66 }],
  ['oakland', 'unstable', { heartRate: 101, systolicBp: 100 }, { heartRate: 100 }],
  ['oakland', 'pressure-below-table', { systolicBp: 49 }, { systolicBp: 50 }],
  ['oakland', 'haemoglobin-below-table', { haemoglobin: 3.5 }, { haemoglobin: 3.6 }],
  ['glasgow-imrie', 'can-still-rise', { age: 56, wbc: 16 }, { ldh: 601 }],
  ['modified-marshall', 'lungs-failure', { pao2: 150, fio2: 50 }, { pao2: 150.5 }],
  ['modified-marshall', 'kidneys-failure', { creatinine: 1.9 }, { creatinine: 1.8 }],
  [
    'modified-marshall',
    'circulation-failure',
    { ...SHOCK, fluidResponsive: false },
    { fluidResponsive: true },
  ],
  ['modified-marshall', 'multiple-organ-failure', { ...ONE_FAILURE, fio2: 30 }, ONE_FAILURE],
  ['modified-marshall', 'chronic-kidney-disease', { creatinine: 1.4 }, { creatinine: 1.3 }],
  ['cdai', 'weight-limited', { weight: 77.1, standardWeight: 70 }, { weight: 77 }],
  ['ses-cd', 'segment-not-examined', { rectumExamined: false }, { rectumExamined: true }],
  [
    'ses-cd',
    'several-impassable',
    { ileumNarrowing: 'impassable', rectumNarrowing: 'impassable' },
    { ileumExamined: false },
  ],
  ['ses-cd', 'ulcer-mismatch', { ...ULCERS, ileumUlcerSize: 'none' }, ULCERS],
  ['ses-cd', 'ulcer-mismatch', { ...ULCERS, ileumUlceratedSurface: 'none' }, { ileumExamined: false }],
  ['ses-cd', 'ulcers-without-surface', { ...ULCERS, ileumAffectedSurface: 'none' }, ULCERS],
  [
    'partial-mayo',
    'trial-remission',
    { stoolFrequency: '1-to-2-more', physicianGlobal: 'mild' },
    { stoolFrequency: '3-to-4-more', physicianGlobal: 'normal' },
  ],
  ...['rockall', 'aims65', 'abc-score', 'oakland', 'bisap', 'ranson', 'glasgow-imrie'].map((id) => [
    id,
    'under-18',
    { age: 17 },
    { age: 18 },
  ]),
])('%s warns %s', (id, warning, raising, nearMiss) => {
  expect(warningsOf(scoreWith(id, raising))).toContain(warning);
  expect(warningsOf(scoreWith(id, { ...raising, ...nearMiss }))).not.toContain(warning);
});

test.each([
  ['meld-3', 'adult-formula'],
  ['meld-na', 'replaced'],
  ['apri', 'hepatitis-b'],
  ['modified-marshall', 'inotropes'],
])('%s always carries the note %s', (id, note) => {
  expect(scoreWith(id, {}).warnings).toContainEqual({ id: note });
});

test.each(CALCULATORS.filter(({ inputs }) => inputs.some(({ code }) => code === 'pao2')).map(({ id }) => id))(
  '%s doubts a PaO₂ above 40 kPa, in SI only',
  (id) => {
    const warningsAt = (pao2, units) =>
      warningsOf(scoreWith(id, { oxygenMeasure: 'pao2', pancreatitisCause: 'non-biliary', pao2 }, units));
    expect(warningsAt(40.1, 'SI')).toContain('pao2-unit');
    expect(warningsAt(40, 'SI')).not.toContain('pao2-unit');
    expect(warningsAt(400, 'conventional')).not.toContain('pao2-unit');
  },
);

test('a hidden PaO₂ raises no warning', () => {
  expect(warningsOf(scoreWith('ranson', { pancreatitisCause: 'biliary', pao2: 80 }, 'SI'))).toEqual([]);
});

test('each CLIF score points to the other when it is the wrong one', () => {
  expect(scoreWith('clif-c-aclf', {}).warnings).toMatchObject([{ pointsTo: 'clif-c-ad' }]);
  expect(scoreWith('clif-c-ad', { creatinine: 2 }).warnings).toMatchObject([{ pointsTo: 'clif-c-aclf' }]);
});
