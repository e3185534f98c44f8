import bleeding from '../../cases/bleeding.json';
import ibd from '../../cases/ibd.json';
import liver from '../../cases/liver.json';
import pancreas from '../../cases/pancreas.json';
import { scoreCase } from '../calculators/run-case';
import type { Score } from '../engine/evaluate';
import type { Answers } from '../inputs/registry';

export const LIVER_CASES = liver;
export const REFERENCE_CASES = [...liver, ...bleeding, ...pancreas, ...ibd];

export function scored(entry: unknown): Score {
  const score = scoreCase(entry);
  if ('error' in score) throw new Error(score.error);
  return score;
}

/** A calculator's first reference case in `units`, with some inputs changed. */
export function scoreWith(calculator: string, changes: Answers, units = 'conventional'): Score {
  const base = REFERENCE_CASES.find((entry) => entry.calculator === calculator && entry.units === units);
  return scored({ calculator, units, inputs: { ...base?.inputs, ...changes } });
}

export function figuresOf({ figures }: Score): Record<string, number> {
  return Object.fromEntries(figures.map(({ step, value }) => [step.id, value]));
}

export function warningsOf({ warnings }: Score): string[] {
  return warnings.map(({ id }) => id);
}
