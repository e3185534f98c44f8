import type { Calculator } from '../engine/declaration';
import { findCalculator } from './catalogue';

/** Calculators that read their shared inputs the same way, and so can share one form. */
export interface ScoreSet {
  id: string;
  calculators: readonly Calculator[];
}

function scoreSet(id: string, calculatorIds: string[]): ScoreSet {
  const calculators = calculatorIds.map((calculatorId) => {
    const calculator = findCalculator(calculatorId);
    if (!calculator) throw new Error(`The set ${id} names an unknown calculator: ${calculatorId}`);
    return calculator;
  });
  return { id, calculators };
}

export const SCORE_SETS: readonly ScoreSet[] = [
  scoreSet('cirrhosis', ['meld-3', 'meld-na', 'child-pugh', 'fib-4', 'albi']),
  scoreSet('upper-gi-bleed', ['glasgow-blatchford', 'rockall', 'aims65', 'abc-score']),
  scoreSet('alcohol-hepatitis', ['maddrey', 'abic', 'gahs', 'meld-3']),
  scoreSet('acute-pancreatitis', ['bisap', 'modified-marshall']),
];

export function findScoreSet(id: string): ScoreSet | undefined {
  return SCORE_SETS.find((set) => set.id === id);
}
