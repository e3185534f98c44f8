import { findCalculator, findScoreSet, SCORE_SETS } from '@gi/clinical';
import { describe, expect, test } from 'vitest';
import { EMPTY_DRAFT, withChoice, withEntry, withFills } from './draft';
import { formSections } from './fields';
import { readForm } from './form';

const TODAY = '2027-01-06';
const WOMAN = { birthYear: 1960, sex: 'F', wasOnDialysis: false };

function read(id, draft, context = {}) {
  const calculators = findScoreSet(id)?.calculators ?? [findCalculator(id)];
  const sections = formSections(calculators);
  return readForm(draft, {
    calculators,
    sections,
    system: 'conventional',
    today: TODAY,
    laboratoryConstants: {},
    ...context,
  });
}

const entered = (answers, draft = EMPTY_DRAFT) =>
  Object.entries(answers).reduce(
    (each, [code, value]) =>
      Array.isArray(value)
        ? withChoice(each, code, value[0])
        : withEntry(each, code, { text: String(value), typedIn: 'conventional' }),
    draft,
  );
const filled = (code, value, date) =>
  withFills(EMPTY_DRAFT, [{ code, value, source: { panelId: 'p', analyte: code, date } }]);
const codesOf = (form) => form.sections.flatMap(({ fields }) => fields.map(({ code }) => code));
const statuses = (form) =>
  Object.fromEntries(form.outcomes.map(({ calculator, outcome }) => [calculator.id, outcome.status]));

describe('a set', () => {
  test.each(SCORE_SETS.map(({ id }) => id))('%s asks each input once', (id) => {
    const codes = codesOf(read(id, EMPTY_DRAFT));
    expect(codes).toEqual([...new Set(codes)]);
  });

  test('gives each score as soon as its own inputs are complete', () => {
    expect(statuses(read('cirrhosis', entered({ bilirubin: 2, albumin: 3 })))).toEqual({
      'meld-3': 'incomplete',
      'meld-na': 'incomplete',
      'child-pugh': 'incomplete',
      'fib-4': 'incomplete',
      albi: 'scored',
    });
  });

  test('lets an age through that only some of its calculators accept', () => {
    const form = read('alcohol-hepatitis', entered({ age: 17 }));
    expect(form.answers.age).toBeNaN();
    expect(
      read('cirrhosis', entered({ age: 17, ast: 40, alt: 25, platelets: 200 })).outcomes[3].outcome.value,
    ).toBe(0.68);
  });
});

describe('defaults', () => {
  test('only dialysis is preselected', () => {
    const { answers } = read('cirrhosis', EMPTY_DRAFT);
    expect(Object.entries(answers).filter(([, answer]) => answer !== undefined)).toEqual([
      ['dialysis', false],
    ]);
  });

  test('dialysis starts unanswered for a patient who was on it, and "No to the rest" leaves it so', () => {
    const form = read('meld-3', EMPTY_DRAFT, { patient: { ...WOMAN, wasOnDialysis: true } });
    expect(form.answers.dialysis).toBeUndefined();
    expect(form.openFindings).toEqual([]);
  });

  test('age follows the clinical date', () => {
    expect(read('fib-4', EMPTY_DRAFT, { patient: WOMAN }).answers.age).toBe(67);
    expect(read('fib-4', filled('ast', 40, '2020-06-01'), { patient: WOMAN }).answers.age).toBe(60);
  });

  test('an emptied field stays empty', () => {
    expect(read('fib-4', entered({ age: '' }), { patient: WOMAN }).answers.age).toBeUndefined();
  });

  test('an unreadable optional field blocks the result, where an empty one does not', () => {
    const complete = entered({
      age: 50,
      urea: 10,
      wbc: 8,
      temperature: 37,
      heartRate: 70,
      respiratoryRate: 14,
      impairedMentalStatus: [false],
      pleuralEffusion: [false],
    });
    expect(statuses(read('bisap', complete))).toEqual({ bisap: 'scored' });
    expect(statuses(read('bisap', entered({ bandForms: 'x' }, complete)))).toEqual({ bisap: 'incomplete' });
  });
});

describe('findings', () => {
  test('"No to the rest" leaves out answered findings and questions that shape the form', () => {
    const { openFindings } = read('upper-gi-bleed', entered({ melaena: [true] }));
    expect(openFindings).toContain('syncope');
    expect(openFindings).not.toContain('melaena');
    expect(openFindings).not.toContain('endoscopyDone');
    expect(read('ses-cd', EMPTY_DRAFT).openFindings).toEqual([]);
    expect(read('modified-marshall', entered({ systolicBp: 80 })).openFindings).toEqual([]);
  });

  test('cirrhosis implies liver disease, and no liver disease implies no cirrhosis', () => {
    const withCirrhosis = entered({ hepaticDisease: [false], cirrhosis: [true] });
    expect(withCirrhosis.choices.hepaticDisease).toBe(true);
    expect(entered({ hepaticDisease: [false] }, withCirrhosis).choices.cirrhosis).toBe(false);
  });
});

describe('saving', () => {
  test('the clinical date is that of the newest lab, and a typed lab is today’s', () => {
    const prefilled = filled('ast', 40, '2026-12-01');
    expect(read('fib-4', prefilled).asOf).toBe('2026-12-01');
    expect(read('fib-4', entered({ age: 50 }, prefilled)).asOf).toBe('2026-12-01');
    expect(read('fib-4', entered({ alt: 30 }, prefilled)).asOf).toBe(TODAY);
    expect(read('fib-4', { ...prefilled, asOf: '2026-12-05' }).asOf).toBe('2026-12-05');
  });

  test('only typed labs are offered as a panel, and none from a calculator with two dates', () => {
    expect(
      read('fib-4', entered({ alt: 30, age: 50, platelets: 'x' }, filled('ast', 40, TODAY))).typedLabs,
    ).toEqual({ alt: 30 });
    expect(read('lille', entered({ albumin: 3 })).typedLabs).toEqual({});
  });

  test.each([
    [{ sex: ['M'] }, 'sex-conflict'],
    [{ age: 68 }, 'age-conflict'],
    [{ age: 65 }, 'age-conflict'],
    [{ age: 66 }, undefined],
    [{ age: 67, sex: ['F'] }, undefined],
  ])('%j for a woman born in 1960 gives %s', (answers, problem) => {
    expect(read('page-b', entered(answers), { patient: WOMAN }).saveProblem).toBe(problem);
  });

  test.each([
    ['2027-01-07', 'date-future'],
    ['1959-12-31', 'date-before-birth'],
    ['', 'date-missing'],
  ])('the date "%s" gives %s', (asOf, problem) => {
    expect(read('fib-4', { ...EMPTY_DRAFT, asOf }, { patient: WOMAN }).saveProblem).toBe(problem);
  });
});
