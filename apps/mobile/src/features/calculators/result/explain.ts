import {
  fromCanonical,
  isNumberCode,
  NUMBER_INPUTS,
  roundTo,
  subjectsOf,
  workFormula,
  WORKING_DECIMALS,
  type Adjustment,
  type Bounds,
  type Calculator,
  type Condition,
  type FormulaStep,
  type InputUse,
  type Score,
  type Step,
  type StepResult,
  type TableStep,
  type TotalStep,
  type WorkedFormula,
} from '@gi/clinical';
import type { ClinicalText } from '@/i18n/clinical-text';
import { conditionText, stepLabel } from './condition-text';

export interface Line {
  text: string;
  /** The text is arithmetic. */
  arithmetic?: boolean;
  detail?: string;
  value?: string;
  /** The point row that applies to this patient. */
  applies?: boolean;
  /** Floors, caps and rounding, as they were applied. */
  adjustments?: string[];
}

export interface Block {
  title: string;
  /** What the step comes to. */
  value?: string;
  notes: string[];
  formula?: string;
  lines: Line[];
  adjustments?: string[];
}

/** The Formula section as plain text: the rules alone, or with a score the rules and this patient's way through them. */
export function explain(calculator: Calculator, score: Score | undefined, text: ClinicalText): Block[] {
  const { t, format } = text;
  const number = (value: number) => format.number(roundTo(value, WORKING_DECIMALS));
  const inWords = (condition: Condition) => conditionText(condition, { calculator, text });
  const onlyIf = (when: Condition | undefined) =>
    when && t('scoring.working.if', { condition: inWords(when) });
  const present = (parts: (string | false | undefined)[]) =>
    parts.filter((part): part is string => Boolean(part));

  function boundRules({ decimals, floor, cap }: Bounds): string[] {
    return present([
      decimals === 0 && t('scoring.working.roundedToWhole'),
      decimals ? t('scoring.working.roundedToStep', { step: number(10 ** -decimals) }) : undefined,
      floor !== undefined && t('scoring.working.atLeast', { value: number(floor) }),
      cap !== undefined && t('scoring.working.atMost', { value: number(cap) }),
    ]);
  }

  function adjustmentText(
    { kind, from, to }: Adjustment,
    { decimals = 0 }: Bounds,
    label: string,
    condition?: string,
  ) {
    // Enough decimals to show that the value was changed, and on which side of a half it fell.
    const explains = (shown: number) =>
      shown !== to && (kind !== 'rounded' || roundTo(shown, decimals) === to);
    const before = [decimals + 2, decimals + 4].map((places) => roundTo(from, places)).find(explains) ?? from;
    const limit = kind !== 'rounded' && Number.isInteger(to) && !Number.isInteger(before);
    const after = format.number(to, limit ? 1 : kind === 'rounded' ? decimals : undefined);
    return t(`scoring.working.${kind}`, { label, condition, from: format.number(before), to: after });
  }

  function inputLine(use: InputUse): Line[] {
    const { code, symbol, home = 'SI', override } = use;
    const reading = score?.readings.find((each) => each.use === use);
    if (!isNumberCode(code)) {
      const hasOwnTable = calculator.steps.some(({ subject }) => subject === code);
      return reading && !hasOwnTable
        ? [{ text: text.label(code), value: text.answer(code, reading.given) }]
        : [];
    }
    const condition = override && inWords(override.when);
    const rules = present([
      ...boundRules(use),
      override && t('scoring.working.overrideRule', { value: number(override.value), condition }),
    ]);
    if (score ? !reading : !symbol && rules.length === 0) return [];

    const converted = NUMBER_INPUTS[code].factor !== 1 && home !== text.system;
    const homeLabel = text.label(code, home);
    const inHomeUnit =
      reading &&
      converted &&
      text.withUnit(number(fromCanonical(code, Number(reading.given), home)), code, home);
    const conversion =
      inHomeUnit &&
      present([
        text.answer(code, reading.given),
        '=',
        homeLabel !== text.label(code) && homeLabel,
        inHomeUnit,
      ]).join(' ');
    const label = reading ? text.label(code) : homeLabel;
    return [
      {
        text: symbol && symbol !== label ? `${symbol} = ${label}` : label,
        value: reading ? text.answer(code, reading.given) : text.unit(code, converted ? home : text.system),
        detail: present([conversion, ...rules]).join(' · ') || undefined,
        adjustments: reading?.adjustments.map((each) => adjustmentText(each, use, homeLabel, condition)),
      },
    ];
  }

  function tableLines({ rows, subject }: TableStep, result?: StepResult): Line[] {
    return rows.map(({ when, points }, index) => {
      const row = { value: number(points), applies: result?.parts[0]?.index === index };
      if (!when) return { ...row, text: t('scoring.working.otherwise') };
      const shown = conditionText(when, { calculator, text, subject });
      const applied = conditionText(when, { calculator, text, subject, inHomeUnits: true });
      const converts = subjectsOf(when).some(
        (code) => isNumberCode(code) && NUMBER_INPUTS[code].factor !== 1,
      );
      return { ...row, text: shown, detail: converts && applied !== shown ? applied : undefined };
    });
  }

  function formulaText({ terms, symbol }: FormulaStep): string {
    const sum = terms.map(({ expression, when }, index) => {
      const signed = index === 0 ? expression : expression.replace(/^(−)?/, (minus) => `${minus || '+'} `);
      return present([format.decimalsIn(signed), when && `[${onlyIf(when)}]`]).join(' ');
    });
    return present([symbol && `${symbol} =`, sum.join('\n')]).join('\n');
  }

  function formulaLines(step: FormulaStep, worked?: WorkedFormula): Line[] {
    if (!worked) return [];
    const terms = worked.terms.map(({ index, substituted, contribution }) => ({
      text: format.decimalsIn(substituted),
      arithmetic: true,
      detail: onlyIf(step.terms[index]?.when),
      value: format.number(contribution, worked.decimals),
    }));
    const sum = { text: t('scoring.working.sum'), value: format.number(worked.sum, worked.decimals) };
    return terms.length > 1 ? [...terms, sum] : terms;
  }

  function totalLines({ kind, of }: TotalStep, result?: StepResult): Line[] {
    if (!result) {
      const steps = of.flatMap((id) => calculator.steps.find((step) => step.id === id) ?? []);
      return [
        {
          text: t(`scoring.working.${kind}Of`, {
            parts: steps.map((step) => stepLabel(calculator, step, text)).join('; '),
          }),
        },
      ];
    }
    const parts = result.parts.map(({ value }) => (value < 0 ? `(${number(value)})` : number(value)));
    const unbounded = result.adjustments[0]?.from ?? result.value;
    return [
      {
        text: parts.join(kind === 'sum' ? ' + ' : '; '),
        arithmetic: true,
        detail: t(`scoring.working.${kind}`),
        value: number(unbounded),
      },
    ];
  }

  function stepBlock(step: Step): Block[] {
    const result = score?.steps.find((each) => each.step === step);
    if (score && !result) return [];
    const label = stepLabel(calculator, step, text);
    const worked = result && score && workFormula(result, score);
    // Rows about different things can hold at once.
    const overlapping =
      step.kind === 'table' &&
      step.rows.length > 2 &&
      new Set(step.rows.flatMap(({ when }) => subjectsOf(when))).size > 1;
    return [
      {
        title: step.kind !== 'formula' && step.symbol ? `${step.symbol} = ${label}` : label,
        value:
          result &&
          (step.decimals === undefined ? number(result.value) : format.number(result.value, step.decimals)),
        notes: present([
          onlyIf(step.when),
          overlapping && t('scoring.working.firstRow'),
          ...boundRules(step),
        ]),
        formula: step.kind === 'formula' ? formulaText(step) : undefined,
        lines:
          step.kind === 'table'
            ? tableLines(step, result)
            : step.kind === 'formula'
              ? formulaLines(step, worked)
              : totalLines(step, result),
        adjustments: result?.adjustments.map((each) =>
          // What is rounded is the sum as it is printed above.
          adjustmentText(
            each.kind === 'rounded' && worked ? { ...each, from: worked.sum } : each,
            step,
            label,
          ),
        ),
      },
    ];
  }

  const inputs: Block = {
    title: t('scoring.working.inputs'),
    notes: [],
    lines: calculator.inputs.flatMap(inputLine),
  };
  return [...(inputs.lines.length > 0 ? [inputs] : []), ...calculator.steps.flatMap(stepBlock)];
}
