import type { UnitSystem } from '../inputs/kinds';
import type { Answers, InputCode } from '../inputs/registry';
import { holds, inRange, type Scope } from './conditions';
import type { Band, Calculator, Step, Warning, WarningContext } from './declaration';
import { evaluateExpression } from './expression';
import { applyBounds, takeReadings, type Adjustment, type Reading } from './readings';

export interface StepResult {
  step: Step;
  /** What the step added or compared: its terms, its earlier steps, or its one matching row. */
  parts: { index: number; value: number }[];
  value: number;
  adjustments: Adjustment[];
}

export interface Score {
  status: 'scored';
  calculator: Calculator;
  value: number;
  band: Band;
  /** The bands that this result could have fallen in, lowest first. */
  scale: Band[];
  warnings: Warning[];
  figures: StepResult[];
  /** The answers that were used, and so the ones to save. */
  inputs: Answers;
  readings: Reading[];
  steps: StepResult[];
  scope: Scope;
}

export type Outcome =
  | Score
  | { status: 'incomplete'; missing: InputCode[]; invalid: InputCode[] }
  | { status: 'unmet'; requirement: string };

export function symbolValue(calculator: Calculator, scope: Scope, symbol: string): number {
  const ids = [
    ...calculator.inputs.filter((use) => use.symbol === symbol).map((use) => use.code),
    ...calculator.steps.filter((step) => step.symbol === symbol).map((step) => step.id),
  ];
  const value = ids.map((id) => scope.get(id)).find((found) => typeof found === 'number');
  if (value === undefined) throw new Error(`${calculator.id} has no value for ${symbol}`);
  return value;
}

function partsOf(calculator: Calculator, step: Step, scope: Scope): StepResult['parts'] {
  switch (step.kind) {
    case 'table': {
      const row = step.rows.find(({ when }) => holds(when, scope));
      if (!row) throw new Error(`No row of ${step.id} in ${calculator.id} holds`);
      return [{ index: step.rows.indexOf(row), value: row.points }];
    }
    case 'formula':
      return step.terms.flatMap(({ expression, when }, index) =>
        holds(when, scope)
          ? { index, value: evaluateExpression(expression, (name) => symbolValue(calculator, scope, name)) }
          : [],
      );
    default:
      return step.of.flatMap((id, index) => {
        const value = scope.get(id);
        return typeof value === 'number' ? { index, value } : [];
      });
  }
}

/** The unit system reaches only warnings about units. It never changes a value or a band. */
export function evaluate(calculator: Calculator, answers: Answers, unitSystem: UnitSystem): Outcome {
  const { readings, missing, invalid, scope } = takeReadings(calculator, answers);
  if (missing.length > 0 || invalid.length > 0) return { status: 'incomplete', missing, invalid };
  if (calculator.requires && !holds(calculator.requires.when, scope)) {
    return { status: 'unmet', requirement: calculator.requires.id };
  }

  const steps: StepResult[] = [];
  for (const step of calculator.steps) {
    if (!holds(step.when, scope)) continue;
    const parts = partsOf(calculator, step, scope);
    const values = parts.map((part) => part.value);
    const raw = step.kind === 'highest' ? Math.max(...values) : values.reduce((sum, part) => sum + part, 0);
    const result = { step, parts, ...applyBounds(raw, step) };
    scope.set(step.id, result.value);
    steps.push(result);
  }

  const value = steps.at(-1)?.value ?? NaN;
  const scale = calculator.bands.filter(({ when }) => holds(when, scope));
  const band = scale.find(({ range }) => inRange(value, range));
  if (!band) throw new Error(`No band of ${calculator.id} holds`);

  const inputs: Answers = Object.fromEntries(readings.map(({ use, given }) => [use.code, given]));
  const context: WarningContext = {
    scope,
    value,
    unitSystem,
    numberOf: (id) => Number(scope.get(id)),
    storedOf: (code) => Number(inputs[code]),
    wasLimited: (id) =>
      [...readings.filter(({ use }) => use.code === id), ...steps.filter(({ step }) => step.id === id)]
        .flatMap(({ adjustments }) => adjustments)
        .some(({ kind }) => kind === 'floor' || kind === 'cap'),
  };
  return {
    status: 'scored',
    calculator,
    value,
    band,
    scale,
    warnings: (calculator.warnings ?? []).filter(({ when }) => when?.(context) ?? true),
    figures: (calculator.figures ?? []).flatMap((id) => steps.filter(({ step }) => step.id === id)),
    inputs,
    readings,
    steps,
    scope,
  };
}
