import { isBigPiecemeal, isDysplastic, isLarge, type Tally } from './findings';
import { exceedsSerratedRows, type Guideline } from './rules';

interface Decision {
  gated: boolean;
  /** The ids of the rules that decided the column. */
  rules: string[];
}

interface Note {
  id: string;
  only?: Guideline;
  /** Shown even when a gate has set the column. */
  despiteGate?: boolean;
  when: (found: Tally, decision: Decision) => boolean;
}

const decidedBy =
  (...ids: string[]): Note['when'] =>
  (_found, { rules }) =>
    rules.some((rule) => ids.includes(rule));

function suggestsPolyposis(found: Tally): boolean {
  const sizeable = found.serrated.filter(({ sizeMm }) => sizeMm >= 5);
  return exceedsSerratedRows(found) || (sizeable.length >= 5 && sizeable.filter(isLarge).length >= 2);
}

/** Notes never change an interval. */
export const NOTES: Note[] = [
  { id: 'note-cancer', despiteGate: true, when: ({ has }) => has('cancer') },
  {
    id: 'note-site-check',
    despiteGate: true,
    when: ({ polyps }, { gated }) => gated && polyps.some(isBigPiecemeal),
  },
  {
    id: 'note-us-genetics',
    only: 'USMSTF',
    despiteGate: true,
    when: ({ adenomas }) => adenomas.length >= 11,
  },
  {
    id: 'note-esge-genetics',
    only: 'ESGE',
    despiteGate: true,
    when: ({ adenomas }) => adenomas.length >= 10,
  },
  { id: 'note-serrated-polyposis', despiteGate: true, when: suggestsPolyposis },
  { id: 'note-us-after-piecemeal', when: decidedBy('us-piecemeal') },
  { id: 'note-esge-after-piecemeal', when: decidedBy('esge-piecemeal') },
  {
    id: 'note-us-piecemeal-type',
    when: ({ adenomas, of }, { rules }) =>
      rules.includes('us-piecemeal') && ![...adenomas, ...of('sessile-serrated')].some(isBigPiecemeal),
  },
  {
    id: 'note-piecemeal-under-20',
    when: ({ lesions }) =>
      lesions.some((polyp) => polyp.piecemeal && isLarge(polyp) && !isBigPiecemeal(polyp)),
  },
  { id: 'note-us-hp-large', when: decidedBy('us-hp-large') },
  { id: 'note-mixed', when: ({ adenomas, has }) => adenomas.length > 0 && has('sessile-serrated') },
  { id: 'note-hp-dysplasia', when: ({ of }) => of('hyperplastic').some(isDysplastic) },
  { id: 'note-esge-tsa', when: (_found, { rules }) => rules.every((rule) => rule === 'esge-tsa') },
  {
    id: 'note-esge-serrated-count',
    when: ({ smallSessile }, { rules }) => rules.includes('esge-screening') && smallSessile >= 5,
  },
  { id: 'note-esge-no-programme', when: decidedBy('esge-screening') },
  { id: 'note-us-screening-test', when: decidedBy('us-normal', 'us-hp-small') },
];
