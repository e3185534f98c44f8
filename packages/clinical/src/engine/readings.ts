import type { Answer } from '../inputs/kinds';
import { INPUTS, isNumberCode, type Answers, type InputCode } from '../inputs/registry';
import { fromCanonical, isWithinLimits } from '../inputs/units';
import { roundTo, snap } from '../rounding';
import { holds } from './conditions';
import type { Bounds, Calculator, InputUse } from './declaration';

export interface Adjustment {
  kind: 'rounded' | 'floor' | 'cap' | 'override';
  from: number;
  to: number;
}

/** An input as the calculator counts it. */
export interface Reading {
  use: InputUse;
  /** As stored: numbers in SI. */
  given: Answer;
  /** In the home unit, after the adjustments. */
  counted: Answer;
  adjustments: Adjustment[];
}

export interface Readings {
  /** The inputs that the answers so far leave visible. */
  asked: InputUse[];
  readings: Reading[];
  missing: InputCode[];
  invalid: InputCode[];
  scope: Map<string, Answer>;
}

export function applyBounds(raw: number, { decimals, floor = -Infinity, cap = Infinity }: Bounds) {
  const exact = snap(raw);
  const rounded = decimals === undefined ? exact : roundTo(exact, decimals);
  const value = Math.min(Math.max(rounded, floor), cap);
  const adjustments: Adjustment[] = [];
  if (rounded !== exact) adjustments.push({ kind: 'rounded', from: exact, to: rounded });
  if (value !== rounded)
    adjustments.push({ kind: value > rounded ? 'floor' : 'cap', from: rounded, to: value });
  return { value, adjustments };
}

function isAcceptable({ code, limits }: InputUse, answer: Answer): boolean {
  const input = INPUTS[code];
  if (input.kind === 'yes-no') return typeof answer === 'boolean';
  if (input.kind === 'choice') return typeof answer === 'string' && input.options.includes(answer);
  if (typeof answer !== 'number' || (input.whole && !Number.isInteger(answer))) return false;
  return isNumberCode(code) && isWithinLimits(code, answer, limits);
}

function read(use: InputUse, given: Answer, scope: Map<string, Answer>): Reading {
  if (!isNumberCode(use.code) || typeof given !== 'number') {
    return { use, given, counted: given, adjustments: [] };
  }
  const measured = fromCanonical(use.code, given, use.home ?? 'SI');
  if (use.override && holds(use.override.when, scope)) {
    const to = use.override.value;
    return { use, given, counted: to, adjustments: [{ kind: 'override', from: measured, to }] };
  }
  const { value, adjustments } = applyBounds(measured, use);
  return { use, given, counted: value, adjustments };
}

export function takeReadings(calculator: Calculator, answers: Answers): Readings {
  const result: Readings = { asked: [], readings: [], missing: [], invalid: [], scope: new Map() };
  const usable: [InputUse, Answer][] = [];
  for (const use of calculator.inputs) {
    if (!holds(use.when, result.scope)) continue;
    result.asked.push(use);
    const answer = answers[use.code];
    if (answer === undefined) {
      if (!use.optional) result.missing.push(use.code);
    } else if (isAcceptable(use, answer)) {
      result.scope.set(use.code, read(use, answer, result.scope).counted);
      usable.push([use, answer]);
    } else {
      result.invalid.push(use.code);
    }
  }
  // A second pass, because an override may depend on a question that the form asks later.
  result.readings = usable.map(([use, answer]) => read(use, answer, result.scope));
  for (const { use, counted } of result.readings) result.scope.set(use.code, counted);
  return result;
}
