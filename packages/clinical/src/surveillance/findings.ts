const ADENOMAS = ['tubular-adenoma', 'tubulovillous-adenoma', 'villous-adenoma'] as const;
const SERRATED = ['sessile-serrated', 'traditional-serrated', 'hyperplastic'] as const;

export const HISTOLOGIES = [
  ...ADENOMAS,
  ...SERRATED,
  'non-neoplastic',
  'cancer',
  'other',
  'pending',
  'not-retrieved',
] as const;
export type Histology = (typeof HISTOLOGIES)[number];

export const DYSPLASIA_GRADES = ['none', 'low', 'high'] as const;
export const MAX_POLYPS = 200;
export const MAX_SIZE_MM = 200;

export interface Polyp {
  sizeMm: number;
  histology: Histology;
  dysplasia: (typeof DYSPLASIA_GRADES)[number];
  piecemeal: boolean;
}

export interface Findings {
  prepAdequate: boolean;
  complete: boolean;
  polyps: Polyp[];
}

export const isPolypSize = (sizeMm: number) =>
  Number.isInteger(sizeMm) && sizeMm >= 1 && sizeMm <= MAX_SIZE_MM;

const isAmong = (types: readonly Histology[], histology: Histology) => types.includes(histology);

/** Whether a pathology report grades dysplasia for this type. The rules answer for every combination. */
export const isGraded = (histology: Histology) =>
  isAmong([...ADENOMAS, 'sessile-serrated', 'traditional-serrated'], histology);

export const isLarge = (polyp: Polyp) => polyp.sizeMm >= 10;
export const isDysplastic = (polyp: Polyp) => polyp.dysplasia !== 'none';
export const isHighGrade = (polyp: Polyp) => polyp.dysplasia === 'high';
export const isBigPiecemeal = (polyp: Polyp) => polyp.piecemeal && polyp.sizeMm >= 20;

/** The groups and counts that the rules speak of. Adenomas and serrated lesions are never pooled in a count. */
export function tally(findings: Findings) {
  const of = (...types: Histology[]) => findings.polyps.filter(({ histology }) => isAmong(types, histology));
  const countSmall = (type: Histology, isAdvanced: (polyp: Polyp) => boolean) =>
    of(type).filter((polyp) => !isLarge(polyp) && !isAdvanced(polyp)).length;
  return {
    ...findings,
    of,
    has: (...types: Histology[]) => of(...types).length > 0,
    adenomas: of(...ADENOMAS),
    serrated: of(...SERRATED),
    lesions: of(...ADENOMAS, ...SERRATED),
    smallTubular: countSmall('tubular-adenoma', isHighGrade),
    smallSessile: countSmall('sessile-serrated', isDysplastic),
    smallHyperplastic: countSmall('hyperplastic', isDysplastic),
  };
}

export type Tally = ReturnType<typeof tally>;
