import { isBigPiecemeal, isDysplastic, isHighGrade, isLarge, type Tally } from './findings';

/** Raise it with any change to a rule. Stored assessments name rules by id, so an id never changes its meaning. */
export const RULES_VERSION = '1';
export const RULES_REVIEW_DATE = '2027-01-06';

export const GUIDELINES = ['USMSTF', 'ESGE'] as const;
export type Guideline = (typeof GUIDELINES)[number];

export const GUIDELINE_SOURCES: Record<Guideline, string> = {
  USMSTF:
    'Gupta S, Lieberman D, Anderson JC, et al. US Multi-Society Task Force consensus update on follow-up after colonoscopy and polypectomy. Gastroenterology 2020;158:1131–1153. doi:10.1053/j.gastro.2019.10.026',
  ESGE: 'Hassan C, Antonelli G, Dumonceau JM, et al. ESGE post-polypectomy surveillance guideline, 2020 update. Endoscopy 2020;52:687–700. doi:10.1055/a-1185-3109',
};
export const POLYPOSIS_SOURCE =
  'Dekker E, Bleijenberg A, Balaguer F. WHO criteria for serrated polyposis. Gastroenterology 2020;158:1520–1523.';

export const KINDS_WITHOUT_INTERVAL = ['screening', 'repeat', 'out-of-scope'] as const;

type Condition = (found: Tally) => boolean;

export interface IntervalRule {
  id: string;
  minMonths: number;
  maxMonths: number;
  when: Condition;
}

/** A rule that gives no interval. */
export interface Verdict {
  id: string;
  kind: (typeof KINDS_WITHOUT_INTERVAL)[number];
  when: (found: Tally, matching: IntervalRule[]) => boolean;
}

export interface RuleTable {
  /** Every row is tested, and the shortest wins. */
  intervals: IntervalRule[];
  /** The first that holds takes the place of any interval. */
  verdicts: Verdict[];
}

const row = (id: string, minMonths: number, maxMonths: number, when: Condition): IntervalRule => ({
  id,
  minMonths,
  maxMonths,
  when,
});
const between = (count: number, min: number, max: number) => count >= min && count <= max;

export const exceedsSerratedRows: Condition = (found) =>
  found.smallSessile >= 11 || found.serrated.length >= 21;

/** Tried in order before either table. The first that holds sets both columns. */
export const GATES: Verdict[] = [
  { id: 'gate-repeat', kind: 'repeat', when: (found) => !found.prepAdequate || !found.complete },
  { id: 'gate-cancer', kind: 'out-of-scope', when: (found) => found.has('cancer') },
  {
    id: 'gate-other',
    kind: 'out-of-scope',
    when: (found) => found.has('other') || found.of('non-neoplastic').some(isDysplastic),
  },
  { id: 'gate-pending', kind: 'out-of-scope', when: (found) => found.has('pending') },
  { id: 'gate-not-retrieved', kind: 'out-of-scope', when: (found) => found.has('not-retrieved') },
];

const USMSTF: RuleTable = {
  intervals: [
    row('us-piecemeal', 6, 6, ({ lesions }) => lesions.some(isBigPiecemeal)),
    row('us-adenomas-over-10', 12, 12, ({ adenomas }) => adenomas.length >= 11),
    row('us-adenoma-large', 36, 36, ({ adenomas }) => adenomas.some(isLarge)),
    row('us-adenoma-villous', 36, 36, ({ has }) => has('tubulovillous-adenoma', 'villous-adenoma')),
    row('us-adenoma-high-grade', 36, 36, ({ adenomas }) => adenomas.some(isHighGrade)),
    row('us-adenomas-5-10', 36, 36, ({ smallTubular }) => between(smallTubular, 5, 10)),
    row('us-ssl-large', 36, 36, ({ of }) => of('sessile-serrated').some(isLarge)),
    row('us-ssl-dysplasia', 36, 36, ({ of }) => of('sessile-serrated', 'hyperplastic').some(isDysplastic)),
    row('us-tsa', 36, 36, ({ has }) => has('traditional-serrated')),
    row('us-ssl-5-10', 36, 36, ({ smallSessile }) => between(smallSessile, 5, 10)),
    row('us-adenomas-3-4', 36, 60, ({ smallTubular }) => between(smallTubular, 3, 4)),
    row('us-ssl-3-4', 36, 60, ({ smallSessile }) => between(smallSessile, 3, 4)),
    row('us-hp-large', 36, 60, ({ of }) => of('hyperplastic').some(isLarge)),
    row('us-ssl-1-2', 60, 120, ({ smallSessile }) => between(smallSessile, 1, 2)),
    row('us-adenomas-1-2', 84, 120, ({ smallTubular }) => between(smallTubular, 1, 2)),
    row('us-hp-small', 120, 120, ({ smallHyperplastic }) => between(smallHyperplastic, 1, 20)),
    row('us-normal', 120, 120, ({ lesions }) => lesions.length === 0),
  ],
  verdicts: [
    {
      id: 'us-beyond-table',
      kind: 'out-of-scope',
      when: (found, matching) => exceedsSerratedRows(found) && matching.every((rule) => rule.maxMonths > 36),
    },
  ],
};

const otherwise =
  (when: Condition): Verdict['when'] =>
  (found, matching) =>
    matching.length === 0 && when(found);

const ESGE: RuleTable = {
  intervals: [
    row('esge-piecemeal', 3, 6, ({ lesions }) => lesions.some(isBigPiecemeal)),
    row('esge-adenoma-large', 36, 36, ({ adenomas }) => adenomas.some(isLarge)),
    row('esge-adenoma-high-grade', 36, 36, ({ adenomas }) => adenomas.some(isHighGrade)),
    row('esge-adenomas-5', 36, 36, ({ adenomas }) => adenomas.length >= 5),
    row('esge-serrated-large', 36, 36, ({ serrated }) => serrated.some(isLarge)),
    row('esge-serrated-dysplasia', 36, 36, ({ serrated }) => serrated.some(isDysplastic)),
    row('esge-tsa', 36, 36, ({ has }) => has('traditional-serrated')),
  ],
  verdicts: [
    {
      id: 'esge-beyond-scope',
      kind: 'out-of-scope',
      when: otherwise(({ serrated }) => serrated.length >= 21),
    },
    { id: 'esge-no-polyps', kind: 'screening', when: otherwise(({ lesions }) => lesions.length === 0) },
    { id: 'esge-screening', kind: 'screening', when: otherwise(() => true) },
  ],
};

export const RULE_TABLES: Record<Guideline, RuleTable> = { USMSTF, ESGE };
