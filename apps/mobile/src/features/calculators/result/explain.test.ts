import { CALCULATORS, findCalculator, roundTo, UNIT_SYSTEMS } from '@gi/clinical';
import i18next from 'i18next';
import { beforeAll, expect, test } from 'vitest';
import { createClinicalText } from '@/i18n/clinical-text';
import { applyLanguage } from '@/i18n/i18n';
import {
  REFERENCE_CASES,
  scored,
  scoreWith,
} from '../../../../../../packages/clinical/src/testing/reference-cases';
import { copyLine } from './copy-line';
import { explain } from './explain';

beforeAll(() => applyLanguage('en'));

const textIn = (system) => createClinicalText(i18next, 'en', system);
const printed = (calculator, score, system) =>
  JSON.stringify(explain(calculator, score, textIn(system))).replace(/\u00a0/g, ' ');
const working = (id, changes, system = 'conventional') =>
  printed(findCalculator(id), scoreWith(id, changes, system), system);

test.each(UNIT_SYSTEMS)('in %s units, every case’s working is in words and ends at its value', (system) => {
  for (const entry of REFERENCE_CASES) {
    const score = scored(entry);
    const blocks = explain(score.calculator, score, textIn(system));
    expect(Number(blocks.at(-1).value)).toBe(entry.value);
    expect(JSON.stringify(blocks)).not.toMatch(/undefined|NaN|\{\{|"(text|title)":""|\de[-+]\d/);

    for (const { lines, value } of blocks) {
      const applying = lines.filter(({ applies }) => applies);
      if (lines.some(({ applies }) => applies !== undefined))
        expect(applying.map((line) => line.value)).toEqual([value]);
      if (lines.at(-1)?.text !== 'Sum') continue;
      const terms = lines.slice(0, -1).reduce((sum, line) => sum + Number(line.value), 0);
      expect(roundTo(terms, 8)).toBe(roundTo(Number(lines.at(-1).value), 8));
    }
  }
});

test.each(CALCULATORS)('the formula of $id reads without a result too', (calculator) => {
  expect(printed(calculator, undefined, 'SI')).not.toMatch(
    /undefined|NaN|\{\{|"(text|title)":""|"applies":true/,
  );
});

test('every conversion, floor and cap is told', () => {
  expect(working('meld-3', { creatinine: 4.2 })).toContain('Creatinine 4.2 counted as 3.0, the cap');
  expect(working('meld-3', { inr: 0.9 })).toContain('INR 0.9 counted as 1.0, the floor');
  expect(working('meld-3', { creatinine: 0.7, dialysis: true })).toContain(
    'Creatinine 0.7 counted as 3.0 (Dialysis: Yes)',
  );
  expect(working('meld-3', { bilirubin: 34.2 }, 'SI')).toContain('34.2 µmol/L = 2 mg/dL');
  expect(working('cdai', { weight: 120, standardWeight: 60 })).toContain('-100 counted as -10, the floor');
});

test('cut-offs are printed in the user’s units, as the calculator reads them', () => {
  expect(printed(findCalculator('child-pugh'), undefined, 'SI')).toContain('34.2–51.3 µmol/L');
  const blatchford = printed(findCalculator('glasgow-blatchford'), undefined, 'SI');
  expect(blatchford).toContain('≥ 10 and < 25 mmol/L');
  expect(blatchford).toContain('BUN (urea nitrogen) ≥ 28 and < 70 mg/dL');
  expect(printed(findCalculator('glasgow-imrie'), undefined, 'SI')).toContain('> 10 mmol/L');
});

test('the copied line holds the score, band, inputs with units and date', () => {
  expect(copyLine(scoreWith('meld-3', {}), '2027-01-06', textIn('SI'))).toBe(
    'MELD 3.0: 7 (Low); Sex at birth: Female; Total bilirubin: 17.1 µmol/L; Sodium: 137 mmol/L; INR: 1; ' +
      'Creatinine: 88.4 µmol/L; Albumin: 35 g/L; Dialysis: No; 6 Jan 2027',
  );
});
