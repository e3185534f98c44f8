import {
  displayLimits,
  displayValue,
  INPUTS,
  isNumberCode,
  resultDecimals,
  unitOf,
  type Answer,
  type Calculator,
  type InputCode,
  type Limits,
  type NumberCode,
  type NumberProblem,
  type UnitSystem,
} from '@gi/clinical';
import type { i18n as I18n } from 'i18next';
import { useTranslation } from 'react-i18next';
import { inputKey, inputLabelKeys } from './clinical-keys';
import { formatFor } from './format';

export function createClinicalText(i18n: I18n, language: string, system: UnitSystem) {
  const t = i18n.getFixedT(language);
  const format = formatFor(language);

  // A form looks its labels up at every keystroke, and i18next is slow to find that a key is absent.
  const resolved = new Map<string, unknown>();

  /** For keys built from clinical ids, which a test checks in place of the compiler. Empty if none exists. */
  function lookUp(keys: string | string[]): string {
    for (const key of typeof keys === 'string' ? [keys] : keys) {
      if (!resolved.has(key)) resolved.set(key, i18n.getResource(language, 'translation', key));
      const text = resolved.get(key);
      if (typeof text === 'string') return text;
    }
    return '';
  }

  function unit(code: NumberCode, unitSystem = system): string {
    const symbol = unitOf(code, unitSystem);
    return symbol === 'years' ? t('common.years') : symbol;
  }

  /** "9 × 10⁹/L", since "9 10⁹/L" reads as one number. */
  const unitAfterNumber = (code: NumberCode, unitSystem = system) =>
    unit(code, unitSystem).replace(/^10/, '×\u00a010');

  const withUnit = (value: string, code: NumberCode, unitSystem = system) =>
    `${value}\u00a0${unitAfterNumber(code, unitSystem)}`.trim();

  /** Without the part of the bowel, for use under that part's own heading. */
  const question = (code: InputCode, unitSystem = system) => lookUp(inputLabelKeys(code, unitSystem));

  function label(code: InputCode, unitSystem = system): string {
    const part = INPUTS[code].repeated?.part;
    return part ? `${lookUp(`clinical.sections.${part}`)}: ${question(code)}` : question(code, unitSystem);
  }

  /** A stored answer in words, or a stored number in the chosen units. */
  function answer(code: InputCode, value: Answer): string {
    if (typeof value === 'boolean') return t(value ? 'common.yes' : 'common.no');
    if (typeof value === 'number' && isNumberCode(code)) {
      return withUnit(format.number(displayValue(code, value, system)), code);
    }
    return lookUp(`${inputKey(code)}.options.${value}`);
  }

  function limits(code: NumberCode, own?: Limits): string {
    const { min, max } = displayLimits(code, system, own);
    return t('errors.range', {
      min: format.number(min),
      max: format.number(max),
      unit: unitAfterNumber(code),
    }).trim();
  }

  function numberProblem(problem: NumberProblem, code: NumberCode, own?: Limits): string {
    const range = limits(code, own);
    if (problem.reason === 'out-of-range' && problem.looksLike) {
      return t('errors.looks-like', { range, unit: unit(code, problem.looksLike) });
    }
    if (problem.reason === 'ambiguous') {
      return t('errors.ambiguous', { decimal: format.number(problem.decimal), thousands: problem.thousands });
    }
    return t(`errors.${problem.reason}`, { range, example: format.number(2.5) });
  }

  const own = (calculator: Calculator, path: string) => lookUp(`calculators.${calculator.id}.${path}`);

  return {
    t,
    format,
    system,
    lookUp,
    unit,
    withUnit,
    question,
    label,
    answer,
    limits,
    numberProblem,
    own,
    /** With a band, the name of that band's variant where it has one. */
    name(calculator: Calculator, bandId?: string) {
      const variant = calculator.bands.find(({ id }) => id === bandId)?.variant;
      return own(calculator, variant ? `variants.${variant}` : 'name');
    },
    bandName: (calculator: Calculator, bandId: string) => own(calculator, `bands.${bandId}.name`),
    result: (calculator: Calculator, value: number) => format.number(value, resultDecimals(calculator)),
  };
}

export type ClinicalText = ReturnType<typeof createClinicalText>;

const texts = new Map<string, ClinicalText>();

/** The words and numbers of the clinical package, in the current language and the given units. */
export function useClinicalText(system: UnitSystem): ClinicalText {
  const { i18n } = useTranslation();
  const key = `${i18n.language} ${system}`;
  const text = texts.get(key) ?? createClinicalText(i18n, i18n.language, system);
  texts.set(key, text);
  return text;
}
