import {
  displayValue,
  isWithinLimits,
  parseQuantity,
  type Limits,
  type NumberCode,
  type TypedNumber,
  type UnitSystem,
} from '@gi/clinical';

/**
 * What a number field holds: an untouched SI value, or text with the unit system it was typed in.
 * Either way, changing the unit system changes what is shown and never the value.
 */
export type QuantityEntry = { stored: number } | { text: string; typedIn: UnitSystem };

export interface QuantityContext {
  code: NumberCode;
  system: UnitSystem;
  limits?: Limits;
}

export function readEntry(
  entry: QuantityEntry | undefined,
  { code, system, limits }: QuantityContext,
): TypedNumber {
  if (!entry) return { status: 'empty' };
  if ('stored' in entry) {
    return isWithinLimits(code, entry.stored, limits)
      ? { status: 'valid', value: entry.stored }
      : { status: 'invalid', problem: { reason: 'out-of-range' } };
  }
  const asTyped = parseQuantity(entry.text, code, entry.typedIn, limits);
  // Text that never was a value has nothing to convert, so it is read in the unit that stands beside it now.
  return asTyped.status === 'invalid' ? parseQuantity(entry.text, code, system, limits) : asTyped;
}

export function entryText(
  entry: QuantityEntry | undefined,
  { code, system, limits }: QuantityContext,
  formatNumber: (value: number) => string,
): string {
  if (!entry) return '';
  const shown = (canonical: number) => formatNumber(displayValue(code, canonical, system));
  if ('stored' in entry) return shown(entry.stored);
  if (entry.typedIn === system) return entry.text;
  const asTyped = parseQuantity(entry.text, code, entry.typedIn, limits);
  return asTyped.status === 'valid' ? shown(asTyped.value) : entry.text;
}
