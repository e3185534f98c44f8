import { ask, band, byChoice, byCutOff, byRange, ifYes, summed } from '../../engine/builders';
import type { Calculator } from '../../engine/declaration';
import { AGE_FROM_16, CREATININE_IN_WHOLE_MICROMOL, UNDER_18, UREA_AS_BUN } from '../shared';

export const abcScore: Calculator = {
  id: 'abc-score',
  group: 'bleeding',
  tier: 'pro',
  version: '1',
  reviewDate: '2027-01-06',
  sources: [
    'Laursen SB, Oakland K, Laine L, et al. Gut 2021;70:707–716. doi:10.1136/gutjnl-2019-320002. PMID 32723845.',
  ],
  pace: 'acute',
  inputs: [
    AGE_FROM_16,
    UREA_AS_BUN,
    ask('albumin'),
    CREATININE_IN_WHOLE_MICROMOL,
    ask('asaClass'),
    ask('alteredMentalStatus'),
    ask('cirrhosis'),
    ask('disseminatedMalignancy'),
  ],
  steps: summed('score', [
    byRange('age', [
      [{ below: 60 }, 0],
      [{ from: 60, to: 74 }, 1],
      [{ from: 75 }, 2],
    ]),
    byCutOff('urea', { above: 28 }, 1),
    byCutOff('albumin', { below: 30 }, 2),
    byRange('creatinine', [
      [{ below: 100 }, 0],
      [{ from: 100, to: 150 }, 1],
      [{ above: 150 }, 2],
    ]),
    ifYes('alteredMentalStatus', 2),
    ifYes('cirrhosis', 2),
    ifYes('disseminatedMalignancy', 4),
    byChoice('asaClass', [0, 0, 1, 3, 3]),
  ]),
  bands: [
    band('low', 'ok', { from: 0, to: 3 }),
    band('medium', 'caution', { from: 4, to: 7 }),
    band('high', 'danger', { from: 8, to: 18 }),
  ],
  warnings: [UNDER_18],
};
