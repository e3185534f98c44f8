import { describe, expect, test } from 'vitest';
import { figuresOf, scoreWith } from '../testing/reference-cases';

describe('CLIF-C ACLF', () => {
  const WELL = { oxygenMeasure: 'pao2', pao2: 90, fio2: 21 };
  const figuresWith = (changes) => figuresOf(scoreWith('clif-c-aclf', { ...WELL, ...changes }));

  test('shows six sub-scores, their sum and the grade', () => {
    expect(
      figuresWith({ bilirubin: 12, creatinine: 2, encephalopathy: 'grade-1-2', meanArterialPressure: 69 }),
    ).toEqual({
      liver: 3,
      kidneys: 2,
      brain: 2,
      coagulation: 1,
      circulation: 2,
      lungs: 1,
      clifOf: 11,
      aclfGrade: 2,
    });
  });

  test.each([
    [{ renalReplacement: true }, { kidneys: 3, aclfGrade: 1 }],
    [{ vasopressors: true }, { circulation: 3, aclfGrade: 0 }],
    [{ vasopressors: true, encephalopathy: 'grade-1-2' }, { aclfGrade: 1 }],
    [{ ventilation: 'for-encephalopathy' }, { brain: 3, lungs: 1, aclfGrade: 0 }],
    [{ ventilation: 'for-respiratory-failure' }, { brain: 1, lungs: 3, aclfGrade: 0 }],
    [{ creatinine: 1.9, encephalopathy: 'grade-1-2' }, { aclfGrade: 0 }],
    [{ oxygenMeasure: 'spo2', spo2: 89.25, fio2: 25 }, { lungs: 2 }],
    [{ oxygenMeasure: 'spo2', spo2: 89.5, fio2: 25 }, { lungs: 1 }],
    [{ oxygenMeasure: 'spo2', spo2: 85.6, fio2: 40 }, { lungs: 3 }],
  ])('%j gives %j', (changes, figures) => {
    expect(figuresWith(changes)).toMatchObject(figures);
  });
});

describe('Rockall', () => {
  const PATIENT = {
    age: 80,
    systolicBp: 120,
    heartRate: 80,
    comorbidity: 'major',
    endoscopicDiagnosis: 'malignancy',
    stigmata: 'major',
  };

  test('shows the pre-endoscopy score beside the complete one', () => {
    const score = scoreWith('rockall', { ...PATIENT, endoscopyDone: true });
    expect([score.value, score.band.variant, figuresOf(score)]).toEqual([8, undefined, { preEndoscopy: 4 }]);
  });

  test('is a variant on its own scale before endoscopy', () => {
    const score = scoreWith('rockall', { ...PATIENT, endoscopyDone: false });
    expect([score.value, figuresOf(score)]).toEqual([4, {}]);
    expect(score.scale.map(({ variant }) => variant)).toEqual(Array(3).fill('pre-endoscopy'));
  });
});

test('modified Marshall shows its three systems and takes the highest', () => {
  const score = scoreWith('modified-marshall', {
    pao2: 80,
    fio2: 21,
    creatinine: 2,
    systolicBp: 80,
    fluidResponsive: true,
    arterialPh: 7.25,
  });
  expect([score.value, figuresOf(score)]).toEqual([3, { lungs: 1, kidneys: 2, circulation: 3 }]);
});

test.each([
  [{}, 0],
  [{ respiratoryRate: 30, paco2: 25 }, 1],
  [{ temperature: 35.9, bandForms: 11 }, 2],
  [{ temperature: 39, heartRate: 120, respiratoryRate: 30, wbc: 20 }, 4],
])('BISAP with %j counts %i SIRS signs', (changes, sirsSigns) => {
  expect(figuresOf(scoreWith('bisap', changes))).toEqual({ sirsSigns });
});
