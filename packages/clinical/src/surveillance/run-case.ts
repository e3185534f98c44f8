import { isRecord, quoted, type CaseError } from '../calculators/run-case';
import { assess, type GuidelineColumn } from './assess';
import {
  DYSPLASIA_GRADES,
  HISTOLOGIES,
  isPolypSize,
  MAX_POLYPS,
  MAX_SIZE_MM,
  type Findings,
} from './findings';

type Fields = Record<string, { expected: string; accepts: (value: unknown) => boolean }>;

const oneOf = (values: readonly unknown[]) => ({
  expected: `one of ${values.map(quoted).join(', ')}`,
  accepts: (value: unknown) => values.includes(value),
});

const FINDINGS_FIELDS: Fields = {
  prepAdequate: oneOf([true, false]),
  complete: oneOf([true, false]),
  polyps: { expected: 'an array', accepts: Array.isArray },
};

const POLYP_FIELDS: Fields = {
  sizeMm: {
    expected: `a whole number from 1 to ${MAX_SIZE_MM}`,
    accepts: (value) => typeof value === 'number' && isPolypSize(value),
  },
  histology: oneOf(HISTOLOGIES),
  dysplasia: oneOf(DYSPLASIA_GRADES),
  piecemeal: oneOf([true, false]),
};

function problemsIn(given: unknown, fields: Fields, path: string): string[] {
  if (!isRecord(given)) return [`${path} must be an object`];
  // An ignored "count" or "highGradeDysplasia" would lengthen the interval unnoticed.
  const unknown = Object.keys(given).filter((name) => !Object.keys(fields).includes(name));
  return [
    ...unknown.map((name) => `Unknown field: ${path}.${name}`),
    ...Object.entries(fields)
      .filter(([name, { accepts }]) => !accepts(given[name]))
      .map(([name, { expected }]) => `${path}.${name} must be ${expected}, not ${quoted(given[name])}`),
  ];
}

function polypProblems(polyps: unknown[]): string[] {
  if (polyps.length > MAX_POLYPS) return [`An assessment holds at most ${MAX_POLYPS} polyps`];
  return polyps.flatMap((polyp, index) => problemsIn(polyp, POLYP_FIELDS, `polyps[${index}]`));
}

const outcomeOf = ({ kind, minMonths, maxMonths }: GuidelineColumn) => ({ kind, minMonths, maxMonths });

export function isSurveillanceCase(entry: unknown): entry is { findings: unknown } {
  return isRecord(entry) && 'findings' in entry;
}

/** What `npm run cases` prints for a surveillance case. It may come from anyone's file, so nothing is assumed. */
export function runSurveillanceCase({ findings }: { findings: unknown }) {
  const problems = problemsIn(findings, FINDINGS_FIELDS, 'findings');
  if (problems.length === 0) problems.push(...polypProblems((findings as Findings).polyps));
  if (problems.length > 0) return { error: problems.join('; ') } satisfies CaseError;

  const { usmstf, esge, differs } = assess(findings as Findings);
  return { usmstf: outcomeOf(usmstf), esge: outcomeOf(esge), differs };
}
