import type { Answer, InputDefinition } from './kinds';
import { NUMBER_INPUTS, type NumberCode } from './numbers';
import { QUESTION_INPUTS, type QuestionCode } from './questions';

export type InputCode = NumberCode | QuestionCode;

/** One code is one quantity or question, in every calculator and in lab panels. */
export const INPUTS: Record<InputCode, InputDefinition> = { ...NUMBER_INPUTS, ...QUESTION_INPUTS };

/** Numbers are in SI. `NaN` stands for a field that holds something unusable. */
export type Answers = Partial<Record<InputCode, Answer>>;

export function isInputCode(code: string): code is InputCode {
  return Object.hasOwn(INPUTS, code);
}

export function isNumberCode(code: string): code is NumberCode {
  return Object.hasOwn(NUMBER_INPUTS, code);
}
