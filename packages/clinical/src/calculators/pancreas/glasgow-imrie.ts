import { ask, band, byCutOff, summed } from '../../engine/builders';
import type { Calculator } from '../../engine/declaration';
import { AGE_FROM_16, GLUCOSE_IN_WHOLE_MG, IN_MMHG, PAO2_UNIT, UNDER_18, UREA_AS_BUN } from '../shared';

export const glasgowImrie: Calculator = {
  id: 'glasgow-imrie',
  group: 'pancreas',
  tier: 'pro',
  version: '1',
  reviewDate: '2027-01-06',
  sources: [
    "Blamey SL, Imrie CW, O'Neill J, Gilmour WH, Carter DC. Gut 1984;25:1340–1346. doi:10.1136/gut.25.12.1340. PMID 6510766.",
  ],
  pace: 'acute',
  inputs: [
    AGE_FROM_16,
    ask('pao2', IN_MMHG),
    ask('wbc'),
    ask('calcium'),
    UREA_AS_BUN,
    ask('ldh'),
    ask('albumin'),
    GLUCOSE_IN_WHOLE_MG,
  ],
  steps: summed('score', [
    byCutOff('pao2', { below: 60 }, 1),
    byCutOff('age', { above: 55 }, 1),
    byCutOff('wbc', { above: 15 }, 1),
    byCutOff('calcium', { below: 2 }, 1),
    byCutOff('urea', { above: 44.8 }, 1),
    byCutOff('ldh', { above: 600 }, 1),
    byCutOff('albumin', { below: 32 }, 1),
    byCutOff('glucose', { above: 180 }, 1),
  ]),
  bands: [
    band('severe-unlikely', 'ok', { from: 0, to: 2 }),
    band('severe-predicted', 'danger', { from: 3, to: 8 }),
  ],
  warnings: [UNDER_18, PAO2_UNIT, { id: 'can-still-rise', when: ({ value }) => value < 3 }],
};
