import type { Limits, UnitSystem } from '../inputs/kinds';
import type { AnalyteCode, NumberCode } from '../inputs/numbers';
import type { InputCode } from '../inputs/registry';
import type { Condition, Range, Scope } from './conditions';

export const CALCULATOR_GROUPS = ['liver', 'bleeding', 'pancreas', 'ibd'] as const;
export type CalculatorGroup = (typeof CALCULATOR_GROUPS)[number];
export type Tone = 'ok' | 'caution' | 'danger' | 'neutral';

/** Applied in this order: round, then hold between floor and cap. */
export interface Bounds {
  decimals?: number;
  floor?: number;
  cap?: number;
}

/** How one calculator asks for an input and reads it. */
export interface InputUse extends Bounds {
  code: InputCode;
  /** Asked only while this holds; otherwise ignored. It may read only earlier inputs. */
  when?: Condition;
  optional?: boolean;
  /** Replaces the input's usual limits. */
  limits?: Limits;
  /** The unit that this calculator's terms and cut-offs are in. SI if not given. */
  home?: UnitSystem;
  /** Its name in formulas. */
  symbol?: string;
  /** Counted as `value`, whatever was measured, while `when` holds. */
  override?: { when: Condition; value: number };
}

interface StepBase extends Bounds {
  id: string;
  /** The input whose label names the step, and which its rows need not name again. */
  subject?: InputCode;
  symbol?: string;
  /** The step is left out unless this holds. */
  when?: Condition;
}

export interface PointRow {
  /** Absent on a last "otherwise" row. */
  when?: Condition;
  points: number;
}

/** The first row that holds gives the points. */
export interface TableStep extends StepBase {
  kind: 'table';
  rows: readonly PointRow[];
}

export interface Term {
  expression: string;
  when?: Condition;
}

/** The sum of its terms. */
export interface FormulaStep extends StepBase {
  kind: 'formula';
  terms: readonly Term[];
}

/** Combines earlier steps, skipping those that were left out. */
export interface TotalStep extends StepBase {
  kind: 'sum' | 'highest';
  of: readonly string[];
}

export type Step = TableStep | FormulaStep | TotalStep;

export interface Band {
  id: string;
  tone: Tone;
  range: Range;
  when?: Condition;
  /** Results of different variants are on different scales, and are never compared or joined in a trend. */
  variant?: string;
}

export interface WarningContext {
  scope: Scope;
  /** A number from the scope; `NaN` if it is absent, so that every comparison with it is false. */
  numberOf: (id: string) => number;
  /** An input as stored, in SI and before any rounding; `NaN` if it is absent or hidden. */
  storedOf: (code: NumberCode) => number;
  value: number;
  unitSystem: UnitSystem;
  /** Whether a floor or cap changed this input or step. */
  wasLimited: (id: string) => boolean;
}

/** Never blocks, and never changes the number or the band. */
export interface Warning {
  id: string;
  /** Absent for a note that every result carries. */
  when?: (context: WarningContext) => boolean;
  /** The calculator to use instead. */
  pointsTo?: string;
}

/** One of the dates that a calculator compares. Each is filled from its own lab panel. */
export interface Timepoint {
  id: string;
  fills: Partial<Record<NumberCode, AnalyteCode>>;
  /** "Prefill from latest labs" fills this timepoint and no other. */
  isLatest?: boolean;
}

export interface Section {
  id: string;
  codes: readonly InputCode[];
}

export interface Calculator {
  id: string;
  group: CalculatorGroup;
  tier: 'free' | 'pro';
  /** Raised whenever the same inputs could give another value or band. */
  version: string;
  /** The day the declaration was last checked against its references. */
  reviewDate: string;
  sources: readonly string[];
  /** Acute scores are prefilled only from today's or yesterday's labs. */
  pace: 'acute' | 'routine';
  inputs: readonly InputUse[];
  /** For a long form. Without it, inputs are grouped by kind. */
  sections?: readonly Section[];
  /** In order of time. */
  timepoints?: readonly Timepoint[];
  /** There is no result unless this holds. */
  requires?: { id: string; when: Condition };
  /** In order. The last step is the result, and its `decimals` are the result's. */
  steps: readonly Step[];
  /** Ids of the steps shown beside the result. */
  figures?: readonly string[];
  /** Lowest first. Exactly one holds for any result. */
  bands: readonly Band[];
  warnings?: readonly Warning[];
}

export function resultDecimals(calculator: Calculator): number {
  return calculator.steps.at(-1)?.decimals ?? 0;
}
