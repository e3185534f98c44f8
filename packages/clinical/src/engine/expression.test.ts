import fc from 'fast-check';
import { expect, test } from 'vitest';
import { evaluateExpression, replaceSymbols } from './expression';

const valueOf = (symbol) => ({ Na: 130, 'Bili₀': 4 })[symbol];

test.each([
  ['1 + 2 × 3', 7],
  ['(1 + 2) × 3', 9],
  ['10 − 4 − 3', 3],
  ['24 / 4 / 3', 2],
  ['−0.5 × (137 − Na)', -3.5],
  ['√(Bili₀)', 2],
  ['log10(1000)', 3],
  ['ln(exp(−2))', -2],
])('%s is %d', (expression, value) => {
  expect(evaluateExpression(expression, valueOf)).toBeCloseTo(value, 12);
});

test.each(['', '1 +', '(1', '1)', '2 3', 'ln 2', '2 * 3', '2 - 1'])('%j is malformed', (expression) => {
  expect(() => evaluateExpression(expression, valueOf)).toThrow('Malformed formula');
});

test('precedence is that of ordinary arithmetic', () => {
  const JAVASCRIPT = { '+': '+', '−': '-', '×': '*', '/': '/' };
  const operand = fc.integer({ min: 1, max: 999 }).map((tenths) => tenths / 10);
  const rest = fc.array(fc.tuple(fc.constantFrom(...Object.keys(JAVASCRIPT)), operand));
  fc.assert(
    fc.property(operand, rest, (first, pairs) => {
      const tokens = [first, ...pairs.flat()];
      const expected = new Function(
        `return ${tokens.map((token) => JAVASCRIPT[token] ?? token).join(' ')}`,
      )();
      expect(evaluateExpression(tokens.join(' '), valueOf)).toBe(expected);
    }),
  );
});

test('symbols are replaced and functions are not', () => {
  expect(replaceSymbols('log10(Bili₀) + ln(Na)', valueOf)).toBe('log10(4) + ln(130)');
});
