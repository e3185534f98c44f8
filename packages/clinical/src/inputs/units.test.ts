import fc from 'fast-check';
import { expect, test } from 'vitest';
import { UNIT_SYSTEMS } from './kinds';
import { NUMBER_INPUTS } from './numbers';
import { displayLimits, displayValue, fromCanonical, isWithinLimits, toCanonical } from './units';

const CODES = Object.keys(NUMBER_INPUTS);

test.each([
  ['bilirubin', 2, 34.2],
  ['creatinine', 1.5, 132.6],
  ['albumin', 3.5, 35],
  ['urea', 18.2, 6.4974],
  ['haemoglobin', 12.9, 129],
  ['glucose', 200, 11.1],
  ['calcium', 8, 2],
  ['pao2', 60, 7.998],
  ['platelets', 186, 186],
])('%s %d is %d in SI', (code, conventional, si) => {
  expect(toCanonical(code, conventional, 'conventional')).toBe(si);
  expect(fromCanonical(code, si, 'conventional')).toBe(conventional);
});

test('a value typed to two decimals reads back exactly in its own system', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...CODES),
      fc.constantFrom(...UNIT_SYSTEMS),
      fc.nat(200_000),
      (code, system, hundredths) => {
        const stored = toCanonical(code, hundredths / 100, system);
        expect(fromCanonical(code, stored, system)).toBe(hundredths / 100);
        expect(displayValue(code, stored, system)).toBe(hundredths / 100);
      },
    ),
    { numRuns: 2000 },
  );
});

test('a value shows to two decimals in the other system', () => {
  expect(displayValue('bilirubin', 34, 'conventional')).toBe(1.99);
  expect(displayValue('urea', 6.4974, 'SI')).toBe(6.5);
});

test('limits are shown rounded inwards', () => {
  expect(displayLimits('urea', 'SI')).toEqual({ min: 0.36, max: 107.1 });
  expect(displayLimits('paco2', 'SI')).toEqual({ min: 1.07, max: 19.99 });
  expect(displayLimits('age', 'SI', { min: 1, max: 120 })).toEqual({ min: 1, max: 120 });
});

test.each(UNIT_SYSTEMS)('every limit printed in %s is accepted, and the next value is not', (system) => {
  for (const code of CODES) {
    const { min, max } = displayLimits(code, system);
    const accepted = [min - 0.01, min, max, max + 0.01].map((typed) =>
      isWithinLimits(code, toCanonical(code, typed, system)),
    );
    expect(accepted, code).toEqual([false, true, true, false]);
  }
});
