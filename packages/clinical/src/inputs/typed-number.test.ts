import fc from 'fast-check';
import { expect, test } from 'vitest';
import { UNIT_SYSTEMS } from './kinds';
import { NUMBER_INPUTS } from './numbers';
import { parseQuantity } from './typed-number';
import { isWithinLimits } from './units';

const conventional = (text, code) => parseQuantity(text, code, 'conventional');
const valid = (value) => ({ status: 'valid', value });
const invalid = (problem) => ({ status: 'invalid', problem });

test.each([
  ['2.5', 2.5],
  ['2,5', 2.5],
  [' 2.5 ', 2.5],
  ['２．５', 2.5],
  ['２，５', 2.5],
  ['.8', 0.8],
  [',8', 0.8],
  ['2.', 2],
])('%j is %d', (text, value) => {
  expect(conventional(text, 'inr')).toEqual(valid(value));
});

test.each(['', '  '])('%j is unanswered, not zero', (text) => {
  expect(conventional(text, 'liquidStools')).toEqual({ status: 'empty' });
});

test.each(['2,5,1', '1e3', '1 500', 'abc', '<0.2', '10³', '0x10', 'Infinity', '.', '-'])(
  '%j is not a number',
  (text) => {
    expect(conventional(text, 'ast')).toEqual(invalid({ reason: 'not-a-number' }));
  },
);

test.each(['1,500', '1.500'])('AST %s could be 1.5 or 1500', (text) => {
  expect(conventional(text, 'ast')).toEqual(invalid({ reason: 'ambiguous', decimal: 1.5, thousands: 1500 }));
});

test('a separator is not ambiguous where only one reading is possible', () => {
  expect(conventional('1.250', 'creatinine')).toEqual(valid(110.5));
  expect(conventional('1,500', 'ldh')).toEqual(valid(1500));
});

test('creatinine 1.250 µmol/L is not taken for 1250, since it may be in mg/dL', () => {
  expect(parseQuantity('1.250', 'creatinine', 'SI').problem.reason).toBe('ambiguous');
});

test('platelets 186000 are out of range', () => {
  expect(conventional('186000', 'platelets')).toEqual(invalid({ reason: 'out-of-range' }));
});

test('a value that fits only the other unit is named as such, and never converted', () => {
  expect(conventional('171', 'bilirubin')).toEqual(invalid({ reason: 'out-of-range', looksLike: 'SI' }));
  expect(parseQuantity('3.5', 'albumin', 'SI')).toEqual(
    invalid({ reason: 'out-of-range', looksLike: 'conventional' }),
  );
});

test.each(['-6', '−6', '－６'])('a base deficit can be %s', (text) => {
  expect(conventional(text, 'baseDeficit')).toEqual(valid(-6));
});

test('a count is whole, and a calculator may have its own limits', () => {
  expect(conventional('40.5', 'age')).toEqual(invalid({ reason: 'not-whole' }));
  expect(conventional('12', 'age')).toEqual(invalid({ reason: 'out-of-range' }));
  expect(parseQuantity('12', 'age', 'SI', { min: 1, max: 120 })).toEqual(valid(12));
});

test('a comma and a point mean the same, and whatever is accepted is within limits', () => {
  const anyText = fc.string({ unit: fc.constantFrom(...'0123456789..- e'), maxLength: 6 });
  fc.assert(
    fc.property(
      anyText,
      fc.constantFrom(...Object.keys(NUMBER_INPUTS)),
      fc.constantFrom(...UNIT_SYSTEMS),
      (text, code, system) => {
        const typed = parseQuantity(text, code, system);
        expect(parseQuantity(text.replaceAll('.', ','), code, system)).toEqual(typed);
        expect(typed.status !== 'valid' || isWithinLimits(code, typed.value)).toBe(true);
      },
    ),
    { numRuns: 2000 },
  );
});
