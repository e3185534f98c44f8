import { expect, test } from 'vitest';
import { BOWEL_SEGMENTS } from '../inputs/questions';
import { runCalculatorCase } from './run-case';

const INPUTS = { sex: 'F', bilirubin: 1, sodium: 137, inr: 1, creatinine: 1, albumin: 3.5 };
const meld = (changes, units = 'conventional') => ({
  calculator: 'meld-3',
  units,
  inputs: { ...INPUTS, ...changes },
});
const NOTHING_EXAMINED = Object.fromEntries(BOWEL_SEGMENTS.map((segment) => [`${segment}Examined`, false]));

test('an absent dialysis answer means no', () => {
  expect(runCalculatorCase(meld({}))).toEqual({ value: 7, band: 'low' });
  expect(runCalculatorCase(meld({ dialysis: true }))).toEqual({ value: 20, band: 'high' });
});

test.each([
  [null, 'A case must be an object'],
  [[], 'A case must be an object'],
  [{}, 'Unknown calculator: none given'],
  [{ ...meld({}), calculator: 'apache' }, 'Unknown calculator: "apache"'],
  [meld({}, 'metric'), 'Unknown units: "metric". Use "conventional" or "SI"'],
  [{ ...meld({}), inputs: 3 }, '"inputs" must be an object'],
  [meld({ dialisis: true, toString: 1 }), 'Unknown input: dialisis, toString'],
  [{ calculator: 'albi', units: 'SI', inputs: {} }, 'Missing input: bilirubin, albumin'],
  [meld({ bilirubin: 171 }), 'bilirubin must be a number from 0.1 to 90 mg/dL, not 171'],
  [meld({ inr: '1.2' }), 'inr must be a number from 0.5 to 20, not "1.2"'],
  [meld({ sex: 'female' }), 'sex must be one of "F", "M", not "female"'],
  [meld({ dialysis: null }), 'dialysis must be one of false, true, not null'],
  [
    { calculator: 'page-b', units: 'SI', inputs: { age: 40.5, sex: 'M' } },
    'age must be a whole number from 16 to 120 years, not 40.5; Missing input: platelets',
  ],
  [{ calculator: 'ses-cd', units: 'SI', inputs: NOTHING_EXAMINED }, 'Requirement not met: one-segment'],
])('refusal %# says why', (entry, error) => {
  expect(runCalculatorCase(entry)).toEqual({ error });
});
