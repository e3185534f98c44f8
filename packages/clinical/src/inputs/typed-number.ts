import type { Limits, UnitSystem } from './kinds';
import { NUMBER_INPUTS, type NumberCode } from './numbers';
import { isWithinLimits, otherSystem, toCanonical } from './units';

export type NumberProblem =
  | { reason: 'not-a-number' | 'not-whole' }
  | { reason: 'ambiguous'; decimal: number; thousands: number }
  | { reason: 'out-of-range'; looksLike?: UnitSystem };

export type TypedNumber =
  { status: 'empty' } | { status: 'valid'; value: number } | { status: 'invalid'; problem: NumberProblem };

/** What a field accepts. `plausible` is true for a number that would be valid in another unit. */
export interface NumberRule {
  whole?: boolean;
  accepts: (typed: number) => boolean;
  plausible?: (typed: number) => boolean;
}

const DECIMAL = /^[+-]?(\d+\.?\d*|\.\d+)$/;
const COULD_BE_THOUSANDS = /^[+-]?[1-9]\d{0,2}\.\d{3}$/;

function toAscii(text: string): string {
  return (
    text
      // Only the full-width block: normalising everything would turn "10³" into 103.
      .replace(/[\uff01-\uff5e]/g, (character) => character.normalize('NFKC'))
      .replace(/[−–]/g, '-')
      .replace(/,/g, '.')
      .trim()
  );
}

const invalid = (problem: NumberProblem): TypedNumber => ({ status: 'invalid', problem });

/** The one parser for every number field, in every language. */
export function parseNumber(text: string, rule: NumberRule): TypedNumber {
  const ascii = toAscii(text);
  if (ascii === '') return { status: 'empty' };
  if (!DECIMAL.test(ascii)) return invalid({ reason: 'not-a-number' });

  let value = Number(ascii) + 0;
  const thousands = Number(ascii.replace('.', ''));
  if (COULD_BE_THOUSANDS.test(ascii) && rule.accepts(thousands)) {
    if (rule.accepts(value) || rule.plausible?.(value)) {
      return invalid({ reason: 'ambiguous', decimal: value, thousands });
    }
    value = thousands;
  }
  if (rule.whole && !Number.isInteger(value)) return invalid({ reason: 'not-whole' });
  return rule.accepts(value) ? { status: 'valid', value } : invalid({ reason: 'out-of-range' });
}

/** Reads a clinical quantity typed in `system`. A valid value comes back in SI. */
export function parseQuantity(
  text: string,
  code: NumberCode,
  system: UnitSystem,
  limits?: Limits,
): TypedNumber {
  const acceptsIn = (unitSystem: UnitSystem) => (typed: number) =>
    isWithinLimits(code, toCanonical(code, typed, unitSystem), limits);
  const { whole } = NUMBER_INPUTS[code];
  const other = otherSystem(system);

  const typed = parseNumber(text, { whole, accepts: acceptsIn(system), plausible: acceptsIn(other) });
  if (typed.status === 'valid') return { status: 'valid', value: toCanonical(code, typed.value, system) };
  const outOfRange = typed.status === 'invalid' && typed.problem.reason === 'out-of-range';
  if (outOfRange && parseNumber(text, { whole, accepts: acceptsIn(other) }).status === 'valid') {
    return invalid({ reason: 'out-of-range', looksLike: other });
  }
  return typed;
}
