import { describe, expect, test } from 'vitest';
import { figuresOf, LIVER_CASES, REFERENCE_CASES, scored } from '../testing/reference-cases';
import { CALCULATORS } from './catalogue';
import { runCalculatorCase } from './run-case';

const titled = (cases) => cases.map((entry) => [`${entry.calculator}: ${entry.why}`, entry]);

test('the 305 reference cases reach every band of every calculator', () => {
  const everyBand = CALCULATORS.flatMap(({ id, bands }) => bands.map((band) => `${id} ${band.id}`));
  expect(REFERENCE_CASES).toHaveLength(305);
  expect(new Set(REFERENCE_CASES.map(({ calculator, band }) => `${calculator} ${band}`))).toEqual(
    new Set(everyBand),
  );
});

describe('value and band', () => {
  test.each(titled(REFERENCE_CASES))('%s', (_, entry) => {
    expect(runCalculatorCase(entry)).toEqual({ value: entry.value, band: entry.band });
  });
});

describe('the warnings and figures that a liver case names', () => {
  const FIGURES = { meld: /original MELD (\d+)/, clifOf: /CLIF-C OF (\d+)/, aclfGrade: /ACLF grade (\d)/ };

  test.each(titled(LIVER_CASES))('%s', (_, entry) => {
    const score = scored(entry);
    const named = [...entry.why.matchAll(/; warning ([\w-]+)/g)].map(([, id]) => id);
    const expected = entry.band === 'no-aclf' ? ['no-aclf', ...named] : named;
    expect(score.warnings.filter(({ when }) => when).map(({ id }) => id)).toEqual(expected);
    for (const [id, pattern] of Object.entries(FIGURES)) {
      expect(figuresOf(score)[id]?.toString()).toBe(pattern.exec(entry.why)?.[1]);
    }
  });
});
