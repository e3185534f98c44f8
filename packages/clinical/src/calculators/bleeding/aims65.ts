import { ask, band, byCutOff, ifYes, summed } from '../../engine/builders';
import type { Calculator } from '../../engine/declaration';
import { AGE_FROM_16, UNDER_18 } from '../shared';

export const aims65: Calculator = {
  id: 'aims65',
  group: 'bleeding',
  tier: 'pro',
  version: '1',
  reviewDate: '2027-01-06',
  sources: [
    'Saltzman JR, Tabak YP, Hyett BH, Sun X, Travis AC, Johannes RS. Gastrointest Endosc 2011;74:1215–1224. doi:10.1016/j.gie.2011.06.024. PMID 21907980.',
  ],
  pace: 'acute',
  inputs: [AGE_FROM_16, ask('albumin'), ask('inr'), ask('systolicBp'), ask('alteredMentalStatus')],
  steps: summed('score', [
    byCutOff('albumin', { below: 30 }, 1),
    byCutOff('inr', { above: 1.5 }, 1),
    ifYes('alteredMentalStatus', 1),
    byCutOff('systolicBp', { to: 90 }, 1),
    byCutOff('age', { above: 65 }, 1),
  ]),
  bands: [band('low', 'ok', { from: 0, to: 1 }), band('high', 'danger', { from: 2, to: 5 })],
  warnings: [UNDER_18, { id: 'age-65', when: ({ numberOf }) => numberOf('age') === 65 }],
};
