import { ask, band, byChoice, byRange, ifYes, summed } from '../../engine/builders';
import type { Calculator } from '../../engine/declaration';
import { AGE_FROM_16, UNDER_18 } from '../shared';

export const oakland: Calculator = {
  id: 'oakland',
  group: 'bleeding',
  tier: 'pro',
  version: '1',
  reviewDate: '2027-01-06',
  sources: [
    'Oakland K, Jairath V, Uberoi R, et al. Lancet Gastroenterol Hepatol 2017;2:635–643. doi:10.1016/S2468-1253(17)30150-4. PMID 28651935.',
  ],
  pace: 'acute',
  inputs: [
    AGE_FROM_16,
    ask('sex'),
    ask('haemoglobin'),
    ask('heartRate'),
    ask('systolicBp'),
    ask('previousLgibAdmission'),
    ask('bloodOnRectalExam'),
  ],
  steps: summed('score', [
    byRange('age', [
      [{ below: 40 }, 0],
      [{ from: 40, to: 69 }, 1],
      [{ from: 70 }, 2],
    ]),
    byChoice('sex', [0, 1]),
    ifYes('previousLgibAdmission', 1),
    ifYes('bloodOnRectalExam', 1),
    byRange('heartRate', [
      [{ below: 70 }, 0],
      [{ from: 70, to: 89 }, 1],
      [{ from: 90, to: 109 }, 2],
      [{ from: 110 }, 3],
    ]),
    byRange('systolicBp', [
      [{ from: 160 }, 0],
      [{ from: 130, to: 159 }, 2],
      [{ from: 120, to: 129 }, 3],
      [{ from: 90, to: 119 }, 4],
      [{ below: 90 }, 5],
    ]),
    byRange('haemoglobin', [
      [{ from: 160 }, 0],
      [{ from: 130, below: 160 }, 4],
      [{ from: 110, below: 130 }, 8],
      [{ from: 90, below: 110 }, 13],
      [{ from: 70, below: 90 }, 17],
      [{ below: 70 }, 22],
    ]),
  ]),
  bands: [band('low', 'ok', { from: 0, to: 8 }), band('raised', 'caution', { from: 9, to: 35 })],
  warnings: [
    { id: 'unstable', when: ({ numberOf }) => numberOf('heartRate') > numberOf('systolicBp') },
    { id: 'pressure-below-table', when: ({ numberOf }) => numberOf('systolicBp') < 50 },
    { id: 'haemoglobin-below-table', when: ({ numberOf }) => numberOf('haemoglobin') < 36 },
    UNDER_18,
  ],
};
