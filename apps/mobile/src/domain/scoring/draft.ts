import {
  IMPLICATIONS,
  isNumberCode,
  type Answers,
  type InputCode,
  type NumberCode,
  type QuestionCode,
} from '@gi/clinical';
import type { CalendarDate } from '../calendar';
import type { LabSource, LabSources } from '../lab-source';
import type { QuantityEntry } from '../quantity-entry';

/** What the user has put into a score form. Defaults, such as the patient's age, are worked out and never kept here. */
export interface ScoreDraft {
  entries: Partial<Record<NumberCode, QuantityEntry>>;
  choices: Partial<Record<QuestionCode, boolean | string>>;
  sources: LabSources;
  /** Set once the user, a chosen panel or a saved score has fixed the clinical date. */
  asOf?: CalendarDate;
  /** Holds something entered by hand that has not been saved. */
  touched: boolean;
}

export const EMPTY_DRAFT: ScoreDraft = { entries: {}, choices: {}, sources: {}, touched: false };

/** A lab value on its way into a field. */
export interface Fill {
  code: NumberCode;
  value: number;
  source: LabSource;
}

export function sourcesOf(draft: Pick<ScoreDraft, 'sources'>): [NumberCode, LabSource][] {
  return Object.entries(draft.sources) as [NumberCode, LabSource][];
}

export function panelIdsOf(draft: ScoreDraft): string[] {
  return [...new Set(sourcesOf(draft).map(([, { panelId }]) => panelId))].sort();
}

function without<Value>(record: Partial<Record<NumberCode, Value>>, codes: readonly string[]) {
  return Object.fromEntries(Object.entries(record).filter(([code]) => !codes.includes(code)));
}

export function isEmpty(draft: ScoreDraft, code: NumberCode): boolean {
  const entry = draft.entries[code];
  return !entry || ('text' in entry && entry.text.trim() === '');
}

export function withEntry(draft: ScoreDraft, code: NumberCode, entry: QuantityEntry): ScoreDraft {
  return {
    ...draft,
    entries: { ...draft.entries, [code]: entry },
    sources: without(draft.sources, [code]),
    touched: true,
  };
}

export function withChoice(draft: ScoreDraft, code: QuestionCode, answer: boolean | string): ScoreDraft {
  const choices = { ...draft.choices, [code]: answer };
  for (const { premise, conclusion } of IMPLICATIONS) {
    if (code === premise && answer === true) choices[conclusion] = true;
    if (code === conclusion && answer === false) choices[premise] = false;
  }
  return { ...draft, choices, touched: true };
}

export function withFills(draft: ScoreDraft, fills: readonly Fill[]): ScoreDraft {
  const entries = { ...draft.entries };
  const sources = { ...draft.sources };
  for (const { code, value, source } of fills) {
    entries[code] = { stored: value };
    sources[code] = source;
  }
  return { ...draft, entries, sources };
}

/** Empties those of the fields that were filled from labs. What was typed stays. */
export function withoutFills(draft: ScoreDraft, codes: readonly string[]): ScoreDraft {
  const filled = codes.filter((code) => code in draft.sources);
  return { ...draft, entries: without(draft.entries, filled), sources: without(draft.sources, filled) };
}

export function draftOfSaved(saved: {
  inputs: Answers;
  sources: LabSources;
  asOf: CalendarDate;
}): ScoreDraft {
  const draft: ScoreDraft = {
    ...EMPTY_DRAFT,
    entries: {},
    choices: {},
    sources: saved.sources,
    asOf: saved.asOf,
  };
  for (const [code, answer] of Object.entries(saved.inputs) as [InputCode, Answers[InputCode]][]) {
    if (isNumberCode(code)) draft.entries[code] = { stored: Number(answer) };
    else if (typeof answer !== 'number') draft.choices[code] = answer;
  }
  return draft;
}
