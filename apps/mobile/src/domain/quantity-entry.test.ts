import { NUMBER_INPUTS, otherSystem, displayLimits, UNIT_SYSTEMS } from '@gi/clinical';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { entryText, readEntry } from './quantity-entry';

test('changing the unit system never changes the value of a valid entry', () => {
  const codes = fc.constantFrom(...Object.keys(NUMBER_INPUTS));
  fc.assert(
    fc.property(
      codes,
      fc.constantFrom(...UNIT_SYSTEMS),
      fc.integer({ min: 1, max: 99 }),
      (code, system, percent) => {
        const { min, max } = displayLimits(code, system);
        const text = (min + ((max - min) * percent) / 100).toFixed(NUMBER_INPUTS[code].whole ? 0 : 2);
        const entry = { text, typedIn: system };
        const before = readEntry(entry, { code, system });
        expect(before.status).toBe('valid');
        expect(readEntry(entry, { code, system: otherSystem(system) })).toEqual(before);
        expect(entryText(entry, { code, system }, String)).toBe(text);
      },
    ),
    { numRuns: 500 },
  );
});

test('a typed 10 mg/dL is shown as 171 µmol/L, never as 10', () => {
  expect(
    entryText({ text: '10', typedIn: 'conventional' }, { code: 'bilirubin', system: 'SI' }, String),
  ).toBe('171');
});

test('a stored 34 µmol/L is shown rounded in mg/dL and read exactly', () => {
  const context = { code: 'bilirubin', system: 'conventional' };
  expect(entryText({ stored: 34 }, context, String)).toBe('1.99');
  expect(readEntry({ stored: 34 }, context)).toEqual({ status: 'valid', value: 34 });
});

test('text that was refused in one unit is read as it stands in the other', () => {
  const entry = { text: '171', typedIn: 'conventional' };
  expect(readEntry(entry, { code: 'bilirubin', system: 'conventional' }).status).toBe('invalid');
  expect(entryText(entry, { code: 'bilirubin', system: 'SI' }, String)).toBe('171');
  expect(readEntry(entry, { code: 'bilirubin', system: 'SI' })).toEqual({ status: 'valid', value: 171 });
});
