import {
  applyBounds,
  fromCanonical,
  isNumberCode,
  roundTo,
  toCanonical,
  type Calculator,
  type Condition,
  type InputCode,
  type InputUse,
  type NumberCode,
  type Range,
  type Step,
} from '@gi/clinical';
import { stepLabelKeys } from '@/i18n/clinical-keys';
import type { ClinicalText } from '@/i18n/clinical-text';

export function rangeText(
  { from, above, to, below }: Range,
  show: (bound: number) => string,
  text: ClinicalText,
) {
  if (from !== undefined && from === to) return show(from);
  // A dash between negative numbers would read as a minus.
  if (from !== undefined && to !== undefined && from >= 0) return `${show(from)}–${show(to)}`;
  const bounds = [
    ['≥', from],
    ['>', above],
    ['≤', to],
    ['<', below],
  ] as const;
  return bounds
    .flatMap(([sign, bound]) => (bound === undefined ? [] : `${sign}\u00a0${show(bound)}`))
    .join(` ${text.t('scoring.working.and')} `);
}

export function stepLabel(calculator: Calculator, step: Step, text: ClinicalText): string {
  return step.subject ? text.label(step.subject) : text.lookUp(stepLabelKeys(calculator, step, text.system));
}

/** The shortest number in the user's unit that the calculator reads as this cut-off: BUN 70 is urea 25, not 24.99. */
function inUserUnit(
  cutOff: number,
  code: NumberCode,
  { home = 'SI', decimals }: InputUse,
  text: ClinicalText,
) {
  const exact = fromCanonical(code, toCanonical(code, cutOff, home), text.system);
  const readsBack = (typed: number) =>
    applyBounds(fromCanonical(code, toCanonical(code, typed, text.system), home), { decimals }).value ===
    cutOff;
  return [0, 1].map((places) => roundTo(exact, places)).find(readsBack) ?? roundTo(exact, 2);
}

interface Wording {
  calculator: Calculator;
  text: ClinicalText;
  /** The input that the heading already names. */
  subject?: InputCode;
  /** In the unit that the cut-offs are applied in, and not the user's. */
  inHomeUnits?: boolean;
}

function rangeCondition(
  of: string,
  range: Range,
  { calculator, text, subject, inHomeUnits }: Wording,
): string {
  const use = calculator.inputs.find(({ code }) => code === of);
  if (!use || !isNumberCode(of)) {
    const step = calculator.steps.find(({ id }) => id === of);
    const equals = range.from !== undefined && range.from === range.to ? '= ' : '';
    return `${step ? stepLabel(calculator, step, text) : of} ${equals}${rangeText(range, text.format.number, text)}`;
  }
  const system = inHomeUnits ? (use.home ?? 'SI') : text.system;
  const show = (cutOff: number) =>
    text.format.number(inHomeUnits ? cutOff : inUserUnit(cutOff, of, use, text));
  const amount = text.withUnit(rangeText(range, show, text), of, system);
  const label = text.label(of, system);
  return of === subject && label === text.label(of) ? amount : `${label} ${amount}`;
}

export function conditionText(condition: Condition, wording: Wording): string {
  const { text, subject } = wording;
  switch (condition.kind) {
    case 'range':
      return rangeCondition(condition.of, condition.range, wording);
    case 'is': {
      const answer = text.answer(condition.of, condition.answer);
      return condition.of === subject ? answer : `${text.label(condition.of)}: ${answer}`;
    }
    default:
      return condition.parts
        .map((part) => conditionText(part, wording))
        .join(` ${text.t(condition.kind === 'all' ? 'scoring.working.and' : 'scoring.working.or')} `);
  }
}
