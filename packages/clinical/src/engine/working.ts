import { decimalsOf, roundTo } from '../rounding';
import { symbolValue, type Score, type StepResult } from './evaluate';
import { evaluateExpression, replaceSymbols } from './expression';

/** Decimals shown for a value that does not end, such as a converted input. */
export const WORKING_DECIMALS = 4;

/** Values are stored to this many decimals, so showing more explains nothing. */
const MOST_DECIMALS = 9;

export interface WorkedFormula {
  /** `index` is the term's place in the declaration. */
  terms: { index: number; substituted: string; contribution: number }[];
  /** The sum of the contributions as shown. */
  sum: number;
  decimals: number;
}

function shownValue(symbol: string, score: Score, decimals: number): number {
  return roundTo(symbolValue(score.calculator, score.scope, symbol), decimals);
}

function fewestDecimals(least: number, areEnough: (decimals: number) => boolean): number {
  let decimals = least;
  while (decimals < MOST_DECIMALS && !areEnough(decimals)) decimals += 1;
  return decimals;
}

export function substitute(expression: string, score: Score, decimals = WORKING_DECIMALS): string {
  return replaceSymbols(expression, (symbol) => {
    const value = shownValue(symbol, score, decimals);
    const digits = Math.abs(value).toFixed(decimalsOf(value));
    return value < 0 ? `(−${digits})` : digits;
  }).replace(/\(\((−?[\d.]+)\)\)/g, '($1)');
}

/**
 * A formula with the patient's values in it, to as many decimals as it takes for each term to give its
 * contribution, and for the contributions to add up to the result.
 */
export function workFormula({ step, parts }: StepResult, score: Score): WorkedFormula | undefined {
  if (step.kind !== 'formula') return undefined;
  const target = step.decimals ?? WORKING_DECIMALS;
  const exact = roundTo(
    parts.reduce((sum, part) => sum + part.value, 0),
    target,
  );
  const sumAt = (decimals: number) =>
    roundTo(
      parts.reduce((sum, part) => sum + roundTo(part.value, decimals), 0),
      decimals,
    );

  const decimals = fewestDecimals(
    step.decimals === undefined ? target : target + 2,
    (shown) => roundTo(sumAt(shown), target) === exact,
  );
  const terms = parts.map(({ index, value }) => ({
    index,
    expression: step.terms[index]?.expression ?? '',
    contribution: roundTo(value, decimals),
  }));
  const valueDecimals = fewestDecimals(WORKING_DECIMALS, (shown) =>
    terms.every(({ expression, contribution }) => {
      const value = evaluateExpression(expression, (symbol) => shownValue(symbol, score, shown));
      return roundTo(value, decimals) === contribution;
    }),
  );
  return {
    terms: terms.map(({ index, expression, contribution }) => ({
      index,
      substituted: substitute(expression, score, valueDecimals),
      contribution,
    })),
    sum: sumAt(decimals),
    decimals,
  };
}
