import type { NumberCode } from '../inputs/numbers';
import { QUESTION_INPUTS, type QuestionCode } from '../inputs/questions';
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

/** `points` follow the order of the input's options; without them, the options score 0, 1, 2 and so on. */
export function byChoice(code: QuestionCode, points?: number[], options?: StepOptions): TableStep {
  const input = QUESTION_INPUTS[code];
  const answers = input.kind === 'choice' ? input.options : [];
  return table(
    `${code}Points`,
    answers.map((answer, index) => [is(code, answer), points?.[index] ?? index]),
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
