import {
  INPUT_GROUPS,
  INPUTS,
  isNumberCode,
  NUMBER_INPUTS,
  type Calculator,
  type InputCode,
  type Limits,
  type Section,
} from '@gi/clinical';

/** An input, asked once for all the calculators on a form. */
export interface Field {
  code: InputCode;
  /** The widest that any of them accepts. A stricter one then says so in place of its result. */
  limits?: Limits;
  optional: boolean;
  askedBy: Calculator[];
}

export interface FormSection {
  id: string;
  fields: Field[];
}

function mergedField(code: InputCode, calculators: readonly Calculator[]): Field {
  const usesOf = (calculator: Calculator) => calculator.inputs.filter((use) => use.code === code);
  const uses = calculators.flatMap(usesOf);
  const each = isNumberCode(code) ? uses.map((use) => use.limits ?? NUMBER_INPUTS[code]) : [];
  return {
    code,
    limits:
      each.length > 0
        ? { min: Math.min(...each.map(({ min }) => min)), max: Math.max(...each.map(({ max }) => max)) }
        : undefined,
    optional: uses.every((use) => use.optional),
    askedBy: calculators.filter((calculator) => usesOf(calculator).length > 0),
  };
}

/** Every field that the form could ask, conditional ones included. */
export function formSections(calculators: readonly Calculator[]): FormSection[] {
  const codes = [...new Set(calculators.flatMap(({ inputs }) => inputs.map(({ code }) => code)))];
  const declared = calculators.length === 1 ? calculators[0]?.sections : undefined;
  const sections: readonly Section[] =
    declared ?? INPUT_GROUPS.map((id) => ({ id, codes: codes.filter((code) => INPUTS[code].group === id) }));
  return sections.map(({ id, codes }) => ({
    id,
    fields: codes.map((code) => mergedField(code, calculators)),
  }));
}
