import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { holds, inRange } from '../engine/conditions';
import { resultDecimals } from '../engine/declaration';
import { evaluate } from '../engine/evaluate';
import { takeReadings } from '../engine/readings';
import { workFormula } from '../engine/working';
import { answersTo } from '../inputs/questions';
import { INPUTS, isNumberCode } from '../inputs/registry';
import { parseQuantity } from '../inputs/typed-number';
import { roundTo } from '../rounding';
import { REFERENCE_CASES, scored } from '../testing/reference-cases';
import { CALCULATORS } from './catalogue';

const limitsOf = ({ code, limits }) => limits ?? INPUTS[code];

/** In SI: typed in either unit system, or from a reference case, since those sit on the cut-offs. */
function anyAnswer(use, examples) {
  if (!isNumberCode(use.code)) return fc.constantFrom(...answersTo(use.code));
  const { min, max } = limitsOf(use);
  const { whole, factor } = INPUTS[use.code];
  const steps = (from, to, scale) =>
    fc.integer({ min: Math.ceil(from * scale), max: Math.floor(to * scale) }).map((count) => count / scale);
  const scale = whole ? 1 : 100;
  const number = fc.oneof(
    steps(min, max, scale).map((typed) => typed * factor),
    steps(min * factor, max * factor, scale),
    fc.constantFrom(min * factor, max * factor, ...examples.flatMap((inputs) => inputs[use.code] ?? [])),
  );
  return use.optional ? fc.option(number, { nil: undefined }) : number;
}

/** Answers to every input, the hidden ones too. */
function anyAnswers(calculator) {
  const examples = REFERENCE_CASES.filter((entry) => entry.calculator === calculator.id).map(
    (entry) => scored(entry).inputs,
  );
  return fc
    .record(Object.fromEntries(calculator.inputs.map((use) => [use.code, anyAnswer(use, examples)])))
    .filter((answers) => holds(calculator.requires?.when, takeReadings(calculator, answers).scope));
}

/** Reads the printed text as JavaScript, so that the engine's parser does not check itself. */
function calculate(printed) {
  const source = printed.replaceAll('−', '-').replaceAll('×', '*').replaceAll('√', 'sqrt');
  return new Function('ln', 'log10', 'exp', 'sqrt', `return ${source}`)(
    Math.log,
    Math.log10,
    Math.exp,
    Math.sqrt,
  );
}

const sumOf = (values) => values.reduce((sum, value) => sum + value, 0);

/** What a reader gets from a step's working, before its rounding, floor and cap. */
function workThrough(result, score, earlier) {
  const { step, parts } = result;
  if (step.kind === 'table') return step.rows[parts[0].index].points;
  if (step.kind === 'formula') {
    const { terms, sum, decimals } = workFormula(result, score);
    for (const term of terms) expect(roundTo(calculate(term.substituted), decimals)).toBe(term.contribution);
    expect(sumOf(terms.map(({ contribution }) => contribution))).toBeCloseTo(sum, 8);
    return sum;
  }
  const values = step.of.flatMap((id) => earlier.get(id) ?? []);
  return step.kind === 'sum' ? sumOf(values) : Math.max(...values);
}

describe.each(CALCULATORS)('$id', (calculator) => {
  const forAnyAnswers = (check, numRuns = 150) =>
    fc.assert(fc.property(anyAnswers(calculator), check), { numRuns });
  const scoreOf = (answers) => evaluate(calculator, answers, 'SI');
  const verdictOf = ({ status, value, band, figures }) => ({
    status,
    value,
    band,
    figures: figures?.map((figure) => figure.value),
  });

  test('the unit system never changes a result', () => {
    const typedIn = (system, answers) =>
      Object.fromEntries(
        calculator.inputs.map(({ code, limits }) => {
          const answer = answers[code];
          if (typeof answer !== 'number') return [code, answer];
          const text = (system === 'SI' ? answer : answer / INPUTS[code].factor).toFixed(12);
          return [code, parseQuantity(text, code, system, limits).value];
        }),
      );
    forAnyAnswers((answers) => {
      const [conventional, si] = ['conventional', 'SI'].map((system) =>
        verdictOf(evaluate(calculator, typedIn(system, answers), system)),
      );
      expect(si.status).toBe('scored');
      expect(conventional).toEqual(si);
    });
  });

  // The engine throws if no row of a table holds, so this also finds gaps between rows.
  test('every valid input gives a finite, rounded value in exactly one band', () => {
    forAnyAnswers((answers) => {
      const { value, band, scope } = scoreOf(answers);
      expect(Number.isFinite(value)).toBe(true);
      expect(value).toBe(Number(value.toFixed(resultDecimals(calculator))) + 0);
      expect(
        calculator.bands.filter(({ range, when }) => holds(when, scope) && inRange(value, range)),
      ).toEqual([band]);
    }, 400);
  });

  test('the working reproduces the value', () => {
    forAnyAnswers((answers) => {
      const score = scoreOf(answers);
      const worked = new Map();
      for (const result of score.steps) {
        const { id, decimals = 9, floor = -Infinity, cap = Infinity } = result.step;
        const value = Math.min(Math.max(roundTo(workThrough(result, score, worked), decimals), floor), cap);
        expect(roundTo(value, 4)).toBe(roundTo(result.value, 4));
        worked.set(id, value);
      }
      expect([...worked.values()].at(-1)).toBe(score.value);
    });
  });

  test('an input that is missing, or just outside its limits, blocks computing', () => {
    forAnyAnswers((answers) => {
      for (const use of takeReadings(calculator, answers).asked) {
        const outcomeWith = (answer) => scoreOf({ ...answers, [use.code]: answer });
        expect(outcomeWith(undefined).missing).toEqual(use.optional ? undefined : [use.code]);
        const { min, max } = limitsOf(use);
        const { whole, factor } = INPUTS[use.code];
        const margin = whole ? 1 : 0.001;
        const refused = isNumberCode(use.code)
          ? [(min - margin) * factor, (max + margin) * factor, NaN]
          : ['maybe', 1];
        for (const answer of whole ? [...refused, min + 0.5] : refused) {
          expect(outcomeWith(answer)).toEqual({ status: 'incomplete', missing: [], invalid: [use.code] });
        }
      }
    }, 15);
  });

  test('hidden inputs, and those of other calculators, are ignored', () => {
    const unusable = Object.fromEntries(Object.keys(INPUTS).map((code) => [code, NaN]));
    forAnyAnswers((answers) => {
      const { asked } = takeReadings(calculator, answers);
      const visible = Object.fromEntries(asked.map(({ code }) => [code, answers[code]]));
      for (const withHidden of [answers, { ...unusable, ...visible }]) {
        expect(scoreOf(withHidden)).toEqual(scoreOf(visible));
      }
    }, 30);
  });
});
