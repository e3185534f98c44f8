import { any, ask, band, byChoice, is, summed, total } from '../../engine/builders';
import type { Bounds, Calculator, WarningContext } from '../../engine/declaration';
import { BOWEL_SEGMENTS, type BowelSegment } from '../../inputs/questions';

const ITEMS = ['UlcerSize', 'UlceratedSurface', 'AffectedSurface', 'Narrowing'] as const;
type Item = (typeof ITEMS)[number];

const examined = (segment: BowelSegment) => is(`${segment}Examined`);

function inputsOf(segment: BowelSegment) {
  return [
    ask(`${segment}Examined`),
    ...ITEMS.map((item) => ask(`${segment}${item}`, { when: examined(segment) })),
  ];
}

function pointsOf(segment: BowelSegment, item: Item) {
  return byChoice(`${segment}${item}`, [0, 1, 2, 3], { when: examined(segment) });
}

function subtotal(item: Item, bounds?: Bounds) {
  const parts = BOWEL_SEGMENTS.map((segment) => pointsOf(segment, item));
  return total('sum', `total${item}`, parts, bounds);
}

/** `has` tells whether an item is present in the segment; nothing is, in one that was not examined. */
function inSomeSegment(test: (has: (item: Item) => boolean) => boolean) {
  return ({ numberOf }: WarningContext) =>
    BOWEL_SEGMENTS.some((segment) => test((item) => numberOf(pointsOf(segment, item).id) > 0));
}

export const sesCd: Calculator = {
  id: 'ses-cd',
  group: 'ibd',
  tier: 'pro',
  version: '1',
  reviewDate: '2027-01-06',
  sources: [
    "Daperno M, D'Haens G, Van Assche G, et al. Gastrointest Endosc 2004;60:505–512. doi:10.1016/S0016-5107(04)01878-4.",
  ],
  pace: 'routine',
  inputs: BOWEL_SEGMENTS.flatMap(inputsOf),
  sections: BOWEL_SEGMENTS.map((segment) => ({
    id: segment,
    codes: inputsOf(segment).map(({ code }) => code),
  })),
  requires: { id: 'one-segment', when: any(...BOWEL_SEGMENTS.map(examined)) },
  steps: [
    ...BOWEL_SEGMENTS.flatMap((segment) => ITEMS.map((item) => pointsOf(segment, item))),
    ...summed('score', [
      subtotal('UlcerSize'),
      subtotal('UlceratedSurface'),
      subtotal('AffectedSurface'),
      // An impassable narrowing ends the examination, so at most 3 + 2 + 2 + 2 + 2.
      subtotal('Narrowing', { cap: 11 }),
    ]),
  ],
  bands: [
    band('remission', 'ok', { from: 0, to: 2 }),
    band('mild', 'caution', { from: 3, to: 6 }),
    band('moderate', 'caution', { from: 7, to: 15 }),
    band('severe', 'danger', { from: 16, to: 56 }),
  ],
  warnings: [
    {
      id: 'segment-not-examined',
      when: ({ scope }) => BOWEL_SEGMENTS.some((segment) => !scope.get(`${segment}Examined`)),
    },
    {
      id: 'several-impassable',
      when: ({ scope }) =>
        BOWEL_SEGMENTS.filter((segment) => scope.get(`${segment}Narrowing`) === 'impassable').length > 1,
    },
    { id: 'ulcer-mismatch', when: inSomeSegment((has) => has('UlcerSize') !== has('UlceratedSurface')) },
    {
      id: 'ulcers-without-surface',
      when: inSomeSegment((has) => (has('UlcerSize') || has('UlceratedSurface')) && !has('AffectedSurface')),
    },
    { id: 'response' },
  ],
};
