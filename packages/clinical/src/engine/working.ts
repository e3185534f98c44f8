import { roundTo } from '../rounding';
import { symbolValue, type Score, type StepResult } from './evaluate';
import { replaceSymbols } from './expression';

/** Decimals shown for a value that does not end, such as a converted input. */
export const WORKING_DECIMALS = 4;

export interface WorkedFormula {
  /** `index` is the term's place in the declaration. */
  terms: { index: number; substituted: string; contribution: number }[];
  /** The sum of the contributions as shown. */
  sum: number;
  decimals: number;
}

export function substitute(expression: string, score: Score): string {
  return replaceSymbols(expression, (symbol) => {
    const value = roundTo(symbolValue(score.calculator, score.scope, symbol), WORKING_DECIMALS);
    return value < 0 ? `(−${-value})` : String(value);
  }).replace(/\(\((−?[\d.]+)\)\)/g, '($1)');
}

/** A formula with the patient's values in it, to as many decimals as it takes to add up to the result. */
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

  let decimals = step.decimals === undefined ? target : target + 2;
  while (decimals < 9 && roundTo(sumAt(decimals), target) !== exact) decimals += 1;
  return {
    terms: parts.map(({ index, value }) => ({
      index,
      substituted: substitute(step.terms[index]?.expression ?? '', score),
      contribution: roundTo(value, decimals),
    })),
    sum: sumAt(decimals),
    decimals,
  };
}
