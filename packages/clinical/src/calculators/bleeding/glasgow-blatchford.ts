import { ask, band, byRange, ifYes, is, summed } from '../../engine/builders';
import type { Calculator } from '../../engine/declaration';
import { UREA_AS_BUN } from '../shared';

export const glasgowBlatchford: Calculator = {
  id: 'glasgow-blatchford',
  group: 'bleeding',
  tier: 'free',
  version: '1',
  reviewDate: '2027-01-06',
  sources: [
    'Blatchford O, Murray WR, Blatchford M. Lancet 2000;356:1318–1321. doi:10.1016/S0140-6736(00)02816-6. PMID 11073021.',
  ],
  pace: 'acute',
  inputs: [
    ask('sex'),
    UREA_AS_BUN,
    ask('haemoglobin'),
    ask('systolicBp'),
    ask('heartRate'),
    ask('melaena'),
    ask('syncope'),
    ask('hepaticDisease'),
    ask('cardiacFailure'),
  ],
  steps: summed('score', [
    byRange('urea', [
      [{ below: 18.2 }, 0],
      [{ from: 18.2, below: 22.4 }, 2],
      [{ from: 22.4, below: 28 }, 3],
      [{ from: 28, below: 70 }, 4],
      [{ from: 70 }, 6],
    ]),
    byRange(
      'haemoglobin',
      [
        [{ from: 130 }, 0],
        [{ from: 120, below: 130 }, 1],
        [{ from: 100, below: 120 }, 3],
        [{ below: 100 }, 6],
      ],
      { when: is('sex', 'M') },
    ),
    byRange(
      'haemoglobin',
      [
        [{ from: 120 }, 0],
        [{ from: 100, below: 120 }, 1],
        [{ below: 100 }, 6],
      ],
      { when: is('sex', 'F') },
    ),
    byRange('systolicBp', [
      [{ from: 110 }, 0],
      [{ from: 100, to: 109 }, 1],
      [{ from: 90, to: 99 }, 2],
      [{ below: 90 }, 3],
    ]),
    byRange('heartRate', [
      [{ below: 100 }, 0],
      [{ from: 100 }, 1],
    ]),
    ifYes('melaena', 1),
    ifYes('syncope', 2),
    ifYes('hepaticDisease', 2),
    ifYes('cardiacFailure', 2),
  ]),
  bands: [
    band('low', 'ok', { from: 0, to: 0 }),
    band('intermediate', 'caution', { from: 1, to: 5 }),
    band('high', 'danger', { from: 6, to: 23 }),
  ],
  warnings: [{ id: 'score-of-1', when: ({ value }) => value === 1 }],
};
