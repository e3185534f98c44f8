import type { QuestionCode } from '../inputs/questions';
import { holds } from './conditions';
import type { Calculator } from './declaration';

/** The points that an answer earns by itself, for printing beside it. Undefined where that depends on more. */
export function pointsForAnswer(calculator: Calculator, code: QuestionCode, answer: boolean | string) {
  const scope = new Map([[code, answer]]);
  for (const step of calculator.steps) {
    if (step.kind !== 'table') continue;
    const row = step.rows.find(({ when }) => when && holds(when, scope));
    if (row && step.subject === code) return row.points;
  }
  return undefined;
}
