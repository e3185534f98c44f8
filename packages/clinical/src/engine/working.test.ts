import { expect, test } from 'vitest';
import { scoreWith } from '../testing/reference-cases';
import { substitute, workFormula } from './working';

const lastWorking = (score) => workFormula(score.steps.at(-1), score);

test('a formula shows the values as counted, and each contribution', () => {
  const score = scoreWith('meld-3', { sex: 'M', creatinine: 4.2 });
  const { terms, sum } = lastWorking(score);
  expect(score.readings.find(({ use }) => use.code === 'creatinine').adjustments).toEqual([
    { kind: 'cap', from: 4.2, to: 3 },
  ]);
  expect(terms).toContainEqual({ index: 5, substituted: '11.14 × ln(3)', contribution: 12.24 });
  expect(terms.map(({ index }) => index)).not.toContain(0);
  expect(sum).toBe(18.24);
});

test('a converted value gains decimals only where four would not give the contribution', () => {
  const bilirubinTerm = (bilirubin) => lastWorking(scoreWith('maddrey', { bilirubin }, 'SI')).terms[1];
  expect(bilirubinTerm(100)).toMatchObject({ substituted: '5.848', contribution: 5.848 });
  expect(bilirubinTerm(101)).toMatchObject({ substituted: '5.9064', contribution: 5.906 });
  expect(bilirubinTerm(149)).toMatchObject({ substituted: '8.71345', contribution: 8.713 });
});

test('a negative value has one pair of brackets', () => {
  const score = scoreWith('lille', { bilirubinDay7: 60 });
  expect(substitute('exp(R)', score)).toMatch(/^exp\(−[\d.]+\)$/);
  expect(substitute('2 × R', score)).toMatch(/^2 × \(−[\d.]+\)$/);
});

test('a table has no worked formula', () => {
  const score = scoreWith('child-pugh', {});
  expect(workFormula(score.steps[0], score)).toBeUndefined();
});
