import type { NumberCode } from '../inputs/numbers';
import { answersTo, type QuestionCode } from '../inputs/questions';
import type { InputCode } from '../inputs/registry';
import { is, within, type Condition, type Range } from './conditions';
import type { Band, FormulaStep, InputUse, Step, TableStep, Term, Tone, TotalStep } from './declaration';

export { all, any, is, within } from './conditions';

type StepOptions = Partial<Omit<TableStep, 'kind' | 'rows'>>;

/** Stands for the condition of a table's last row. */
export const OTHERWISE = undefined;

export function ask(code: InputCode, options: Omit<InputUse, 'code'> = {}): InputUse {
  return { code, ...options };
}

export function table(id: string, rows: [Condition | undefined, number][], options?: StepOptions): TableStep {
  return { kind: 'table', id, rows: rows.map(([when, points]) => ({ when, points })), ...options };
}

export function byRange(code: NumberCode, rows: [Range, number][], options?: StepOptions): TableStep {
  return table(
    `${code}Points`,
    rows.map(([range, points]) => [within(code, range), points]),
    { subject: code, ...options },
  );
}

/** A range with one end. */
type CutOff = { from: number } | { above: number } | { to: number } | { below: number };

function otherSideOf(cutOff: CutOff): Range {
  if ('from' in cutOff) return { below: cutOff.from };
  if ('above' in cutOff) return { to: cutOff.above };
  return 'to' in cutOff ? { above: cutOff.to } : { from: cutOff.below };
}

/** Both sides of a cut-off, so that the printed table says which side the cut-off itself is on. */
export function cutOffRows(of: string, scoring: CutOff, points: number): [Condition, number][] {
  return [
    [within(of, otherSideOf(scoring)), 0],
    [within(of, scoring), points],
  ];
}

export function byCutOff(
  code: NumberCode,
  scoring: CutOff,
  points: number,
  options?: StepOptions,
): TableStep {
  return table(`${code}Points`, cutOffRows(code, scoring, points), { subject: code, ...options });
}

/** `points` follow the order of the input's options; without them, the options score 0, 1, 2 and so on. */
export function byChoice(code: QuestionCode, points?: number[], options?: StepOptions): TableStep {
  return table(
    `${code}Points`,
    answersTo(code).map((answer, index) => [is(code, answer), points?.[index] ?? index]),
    { subject: code, ...options },
  );
}

export function ifYes(code: QuestionCode, points: number, options?: StepOptions): TableStep {
  return table(
    `${code}Points`,
    [
      [is(code, false), 0],
      [is(code, true), points],
    ],
    { subject: code, ...options },
  );
}

export function formula(id: string, terms: (string | Term)[], options?: StepOptions): FormulaStep {
  return {
    kind: 'formula',
    id,
    terms: terms.map((term) => (typeof term === 'string' ? { expression: term } : term)),
    ...options,
  };
}

export function total(kind: TotalStep['kind'], id: string, of: Step[], options?: StepOptions): TotalStep {
  return { kind, id, of: [...new Set(of.map((step) => step.id))], ...options };
}

/** The parts, followed by their sum. */
export function summed(id: string, parts: Step[], options?: StepOptions): Step[] {
  return [...parts, total('sum', id, parts, options)];
}

export function band(id: string, tone: Tone, range: Range, options?: Pick<Band, 'when' | 'variant'>): Band {
  return { id, tone, range, ...options };
}
