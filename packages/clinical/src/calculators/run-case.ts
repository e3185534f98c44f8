import type { Calculator } from '../engine/declaration';
import { evaluate, type Score } from '../engine/evaluate';
import { UNIT_SYSTEMS, type UnitSystem } from '../inputs/kinds';
import { NUMBER_INPUTS } from '../inputs/numbers';
import { answersTo } from '../inputs/questions';
import { isInputCode, isNumberCode, type Answers, type InputCode } from '../inputs/registry';
import { displayLimits, toCanonical, unitOf } from '../inputs/units';
import { findCalculator } from './catalogue';

export type CaseError = { error: string };

export function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export const quoted = (value: unknown) => JSON.stringify(value) ?? 'none given';

function toAnswers(inputs: Record<string, unknown>, system: UnitSystem): Answers {
  // As on screen, the one answer that has a default.
  const answers: Answers = { dialysis: false };
  for (const [code, given] of Object.entries(inputs)) {
    if (!isInputCode(code)) continue;
    if (isNumberCode(code))
      answers[code] = typeof given === 'number' ? toCanonical(code, given, system) : NaN;
    else answers[code] = typeof given === 'string' || typeof given === 'boolean' ? given : NaN;
  }
  return answers;
}

function expectedOf(calculator: Calculator, code: InputCode, system: UnitSystem): string {
  if (!isNumberCode(code)) return `one of ${answersTo(code).map(quoted).join(', ')}`;
  const { min, max } = displayLimits(
    code,
    system,
    calculator.inputs.find((use) => use.code === code)?.limits,
  );
  const kind = NUMBER_INPUTS[code].whole ? 'whole number' : 'number';
  return `a ${kind} from ${min} to ${max} ${unitOf(code, system)}`.trim();
}

/** Scores a case in the format of `cases/*.json`. It may come from anyone's file, so nothing is assumed of it. */
export function scoreCase(entry: unknown): Score | CaseError {
  if (!isRecord(entry)) return { error: 'A case must be an object' };
  const calculator = typeof entry.calculator === 'string' ? findCalculator(entry.calculator) : undefined;
  if (!calculator) return { error: `Unknown calculator: ${quoted(entry.calculator)}` };
  const system = UNIT_SYSTEMS.find((known) => known === entry.units);
  if (!system) return { error: `Unknown units: ${quoted(entry.units)}. Use "conventional" or "SI"` };
  const { inputs } = entry;
  if (!isRecord(inputs)) return { error: '"inputs" must be an object' };
  // A misspelt optional input would otherwise lower the score unnoticed.
  const unknown = Object.keys(inputs).filter((code) => !isInputCode(code));
  if (unknown.length > 0) return { error: `Unknown input: ${unknown.join(', ')}` };

  const outcome = evaluate(calculator, toAnswers(inputs, system), system);
  if (outcome.status === 'scored') return outcome;
  if (outcome.status === 'unmet') return { error: `Requirement not met: ${outcome.requirement}` };
  const problems = outcome.invalid.map(
    (code) => `${code} must be ${expectedOf(calculator, code, system)}, not ${quoted(inputs[code])}`,
  );
  if (outcome.missing.length > 0) problems.push(`Missing input: ${outcome.missing.join(', ')}`);
  return { error: problems.join('; ') };
}

/** What `npm run cases` prints for a calculator case. */
export function runCalculatorCase(entry: unknown): { value: number; band: string } | CaseError {
  const score = scoreCase(entry);
  return 'error' in score ? score : { value: score.value, band: score.band.id };
}
