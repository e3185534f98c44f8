import type { Answer } from '../inputs/kinds';
import type { QuestionCode } from '../inputs/questions';

/** `from` and `to` include their end; `above` and `below` do not. */
export interface Range {
  from?: number;
  above?: number;
  to?: number;
  below?: number;
}

/** Data and not a function, so that the rule that is printed is the rule that is applied. */
export type Condition =
  | { kind: 'range'; of: string; range: Range }
  | { kind: 'is'; of: QuestionCode; answer: boolean | string }
  | { kind: 'all' | 'any'; parts: readonly Condition[] };

/** Inputs in their home units and finished steps, by input code or step id. */
export type Scope = ReadonlyMap<string, Answer>;

export const within = (of: string, range: Range): Condition => ({ kind: 'range', of, range });
export const is = (of: QuestionCode, answer: boolean | string = true): Condition => ({
  kind: 'is',
  of,
  answer,
});
export const all = (...parts: Condition[]): Condition => ({ kind: 'all', parts });
export const any = (...parts: Condition[]): Condition => ({ kind: 'any', parts });

export function inRange(value: number, { from, above, to, below }: Range): boolean {
  return (
    value >= (from ?? -Infinity) &&
    value > (above ?? -Infinity) &&
    value <= (to ?? Infinity) &&
    value < (below ?? Infinity)
  );
}

/** No condition always holds. A condition on something unanswered never does. */
export function holds(condition: Condition | undefined, scope: Scope): boolean {
  switch (condition?.kind) {
    case undefined:
      return true;
    case 'range': {
      const value = scope.get(condition.of);
      return typeof value === 'number' && inRange(value, condition.range);
    }
    case 'is':
      return scope.get(condition.of) === condition.answer;
    case 'all':
      return condition.parts.every((part) => holds(part, scope));
    case 'any':
      return condition.parts.some((part) => holds(part, scope));
  }
}

/** The input codes and step ids that a condition reads. */
export function subjectsOf(condition: Condition | undefined): string[] {
  if (!condition) return [];
  return 'parts' in condition ? condition.parts.flatMap(subjectsOf) : [condition.of];
}
