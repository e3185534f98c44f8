import { INPUTS, type Calculator, type InputCode, type Step, type UnitSystem } from '@gi/clinical';

/** Where the texts of the clinical package live. In a list of keys, the first that exists is used. */

export function inputKey(code: InputCode): string {
  return `inputs.${INPUTS[code].repeated?.question ?? code}`;
}

export function inputLabelKeys(code: InputCode, system: UnitSystem): string[] {
  const label = `${inputKey(code)}.label`;
  return system === 'SI' ? [`${label}SI`, label] : [label];
}

export function inputHintKeys(code: InputCode, calculator?: Calculator): string[] {
  return [...(calculator ? [`calculators.${calculator.id}.hints.${code}`] : []), `${inputKey(code)}.hint`];
}

type SharedKind = 'steps' | 'warnings' | 'sections';

/** A calculator's own text, or else the one that several calculators share. */
export function ownOrSharedKeys(calculator: Calculator, kind: SharedKind, id: string): string[] {
  return [`calculators.${calculator.id}.${kind}.${id}`, `clinical.${kind}.${id}`];
}

export function stepLabelKeys(calculator: Calculator, step: Step, system: UnitSystem): string[] {
  return step.subject ? inputLabelKeys(step.subject, system) : ownOrSharedKeys(calculator, 'steps', step.id);
}
