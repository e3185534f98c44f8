import { decimalsOf, roundTo, snap } from '../rounding';
import type { Limits, UnitSystem } from './kinds';
import { NUMBER_INPUTS, type NumberCode } from './numbers';

export function otherSystem(system: UnitSystem): UnitSystem {
  return system === 'SI' ? 'conventional' : 'SI';
}

export function unitOf(code: NumberCode, system: UnitSystem): string {
  return NUMBER_INPUTS[code].units[system];
}

export function toCanonical(code: NumberCode, value: number, system: UnitSystem): number {
  return snap(system === 'SI' ? value : value * NUMBER_INPUTS[code].factor);
}

export function fromCanonical(code: NumberCode, canonical: number, system: UnitSystem): number {
  return snap(system === 'SI' ? canonical : canonical / NUMBER_INPUTS[code].factor);
}

/** For reading only, never for scoring: exact in the system it was typed in, two decimals in the other. */
export function displayValue(code: NumberCode, canonical: number, system: UnitSystem): number {
  const here = fromCanonical(code, canonical, system);
  const there = fromCanonical(code, canonical, otherSystem(system));
  return decimalsOf(here) <= decimalsOf(there) ? here : roundTo(here, 2);
}

export function isWithinLimits(code: NumberCode, canonical: number, limits: Limits = NUMBER_INPUTS[code]) {
  const conventional = fromCanonical(code, canonical, 'conventional');
  return conventional >= limits.min && conventional <= limits.max;
}

/** Rounded inwards, so that typing a printed limit is always accepted. */
export function displayLimits(code: NumberCode, system: UnitSystem, limits: Limits = NUMBER_INPUTS[code]) {
  const hundredths = (limit: number) =>
    snap(100 * fromCanonical(code, toCanonical(code, limit, 'conventional'), system));
  return { min: Math.ceil(hundredths(limits.min)) / 100, max: Math.floor(hundredths(limits.max)) / 100 };
}
