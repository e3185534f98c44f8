import fc from 'fast-check';
import { expect, test } from 'vitest';
import { decimalsOf, roundTo, snap } from './rounding';

test('snapping removes conversion noise', () => {
  expect(snap(3 * 17.1)).toBe(51.3);
  expect(snap(205.2 / 17.1)).toBe(12);
  expect(snap(41.2 - 31.2)).toBe(10);
  expect(snap(-1e-12)).toBe(0);
});

test.each([
  [1.005, 2, 1.01],
  [0.575, 2, 0.58],
  [-2.655, 2, -2.66],
  [-1.5, 0, -2],
  [149.4999, 0, 149],
  [-0.4, 0, 0],
])('%d to %i decimals is %d', (value, decimals, rounded) => {
  expect(roundTo(value, decimals)).toBe(rounded);
});

test('every tie goes away from zero', () => {
  fc.assert(
    fc.property(fc.nat(100_000), fc.nat(3), fc.constantFrom(1, -1), (units, decimals, sign) => {
      const tie = Number(`${units}5e-${decimals + 1}`);
      expect(roundTo(sign * tie, decimals)).toBe(sign * Number(`${units + 1}e-${decimals}`));
    }),
  );
});

test('rounding moves a value by at most half a step, and only once', () => {
  fc.assert(
    fc.property(fc.double({ min: -1e5, max: 1e5, noNaN: true }), fc.nat(4), (value, decimals) => {
      const rounded = roundTo(value, decimals);
      expect(Math.abs(rounded - value)).toBeLessThanOrEqual(0.5 / 10 ** decimals + 1e-9);
      expect(roundTo(rounded, decimals)).toBe(rounded);
      expect(rounded).not.toBe(-0);
    }),
  );
});

test('decimals are counted without noise', () => {
  expect([0, 100, 2.5, -0.125, 0.1 + 0.2].map(decimalsOf)).toEqual([0, 0, 1, 3, 1]);
});
