export const UNIT_SYSTEMS = ['conventional', 'SI'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

/** The section an input sits in when its calculator declares none. */
export const INPUT_GROUPS = ['patient', 'labs', 'vitals', 'assessment', 'findings'] as const;
export type InputGroup = (typeof INPUT_GROUPS)[number];

interface InputBase {
  group: InputGroup;
  /** For a question asked once for each part of the bowel: the part, and the texts that all parts share. */
  repeated?: { part: string; question: string };
}

/** Inclusive, in the conventional unit. */
export interface Limits {
  min: number;
  max: number;
}

export interface NumberInput extends InputBase, Limits {
  kind: 'number';
  units: Record<UnitSystem, string>;
  /** conventional × factor = SI */
  factor: number;
  whole?: boolean;
  /** Belongs to the laboratory and not to the patient, so the app remembers it. */
  laboratoryConstant?: boolean;
}

export interface ChoiceInput extends InputBase {
  kind: 'choice';
  options: readonly string[];
}

export interface YesNoInput extends InputBase {
  kind: 'yes-no';
  /** Decides what else is asked or scored, so "No to the rest" leaves it alone. */
  shapesForm?: boolean;
}

export type InputDefinition = NumberInput | ChoiceInput | YesNoInput;
export type Answer = number | boolean | string;
