import { answersTo, type QuestionCode } from '../inputs/questions';
import { holds } from './conditions';
import type { Calculator, TableStep } from './declaration';

/**
 * The points that an answer earns by itself, for printing beside it. Undefined unless every answer to the
 * question picks a row of one table: vasopressors, say, replace a sub-score and add no fixed amount.
 */
export function pointsForAnswer(calculator: Calculator, code: QuestionCode, answer: boolean | string) {
  const rowFor = (step: TableStep, given: boolean | string) =>
    step.rows.find(({ when }) => when && holds(when, new Map([[code, given]])));
  const table = calculator.steps
    .filter((step) => step.kind === 'table')
    .find((step) => answersTo(code).every((given) => rowFor(step, given)));
  return table && rowFor(table, answer)?.points;
}
