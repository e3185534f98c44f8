import { tally, type Findings, type Tally } from './findings';
import { NOTES } from './notes';
import { GATES, RULE_TABLES, type Guideline, type RuleTable, type Verdict } from './rules';

export interface Interval {
  kind: 'interval';
  minMonths: number;
  maxMonths: number;
}

type Outcome = Interval | { kind: Verdict['kind']; minMonths: null; maxMonths: null };

/** One guideline's answer, with the ids of the rules that decided it and of its notes. */
export type GuidelineColumn = Outcome & { rules: string[]; notes: string[] };

export interface Comparison {
  usmstf: GuidelineColumn;
  esge: GuidelineColumn;
  differs: boolean;
}

const withoutInterval = ({ id, kind }: Verdict) => ({ kind, minMonths: null, maxMonths: null, rules: [id] });

function decide({ intervals, verdicts }: RuleTable, found: Tally): Outcome & { rules: string[] } {
  const matching = intervals.filter(({ when }) => when(found));
  const verdict = verdicts.find(({ when }) => when(found, matching));
  if (verdict) return withoutInterval(verdict);

  const minMonths = Math.min(...matching.map((rule) => rule.minMonths));
  const earliest = matching.filter((rule) => rule.minMonths === minMonths);
  const maxMonths = Math.min(...earliest.map((rule) => rule.maxMonths));
  const rules = earliest.filter((rule) => rule.maxMonths === maxMonths).map(({ id }) => id);
  return { kind: 'interval', minMonths, maxMonths, rules };
}

function columnFor(guideline: Guideline, found: Tally): GuidelineColumn {
  const gate = GATES.find(({ when }) => when(found, []));
  const decided = gate ? withoutInterval(gate) : decide(RULE_TABLES[guideline], found);
  const notes = NOTES.filter(
    ({ only = guideline, despiteGate, when }) =>
      only === guideline &&
      (despiteGate || !gate) &&
      when(found, { gated: Boolean(gate), rules: decided.rules }),
  );
  return { ...decided, notes: notes.map(({ id }) => id) };
}

/** Each guideline is applied alone. Nothing is ever combined across the two. */
export function assess(findings: Findings): Comparison {
  const found = tally(findings);
  const usmstf = columnFor('USMSTF', found);
  const esge = columnFor('ESGE', found);
  const differs =
    usmstf.kind !== esge.kind || usmstf.minMonths !== esge.minMonths || usmstf.maxMonths !== esge.maxMonths;
  return { usmstf, esge, differs };
}

export function columnOf({ usmstf, esge }: Comparison, guideline: Guideline): GuidelineColumn {
  return guideline === 'USMSTF' ? usmstf : esge;
}
