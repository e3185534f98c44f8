import {
  any,
  ask,
  band,
  byCutOff,
  cutOffRows,
  ifYes,
  OTHERWISE,
  summed,
  table,
  within,
} from '../../engine/builders';
import type { Condition } from '../../engine/conditions';
import type { Calculator } from '../../engine/declaration';
import { AGE_FROM_16, IN_MMHG, UNDER_18, UREA_AS_BUN } from '../shared';

function sirsSign(id: string, present: Condition) {
  return table(id, [
    [present, 1],
    [OTHERWISE, 0],
  ]);
}

export const bisap: Calculator = {
  id: 'bisap',
  group: 'pancreas',
  tier: 'pro',
  version: '1',
  reviewDate: '2027-01-06',
  sources: [
    'Wu BU, Johannes RS, Sun X, Tabak Y, Conwell DL, Banks PA. Gut 2008;57:1698–1703. PMID 18519429.',
  ],
  pace: 'acute',
  inputs: [
    AGE_FROM_16,
    UREA_AS_BUN,
    ask('wbc'),
    ask('bandForms', { optional: true }),
    ask('paco2', { ...IN_MMHG, optional: true }),
    ask('temperature'),
    ask('heartRate'),
    ask('respiratoryRate'),
    ask('impairedMentalStatus'),
    ask('pleuralEffusion'),
  ],
  steps: [
    ...summed('sirsSigns', [
      sirsSign(
        'sirsTemperature',
        any(within('temperature', { below: 36 }), within('temperature', { above: 38 })),
      ),
      sirsSign('sirsPulse', within('heartRate', { above: 90 })),
      sirsSign(
        'sirsBreathing',
        any(within('respiratoryRate', { above: 20 }), within('paco2', { below: 32 })),
      ),
      sirsSign(
        'sirsWhiteCells',
        any(within('wbc', { below: 4 }), within('wbc', { above: 12 }), within('bandForms', { above: 10 })),
      ),
    ]),
    ...summed('score', [
      byCutOff('urea', { above: 25 }, 1),
      ifYes('impairedMentalStatus', 1),
      table('sirs', cutOffRows('sirsSigns', { from: 2 }, 1)),
      byCutOff('age', { above: 60 }, 1),
      ifYes('pleuralEffusion', 1),
    ]),
  ],
  figures: ['sirsSigns'],
  bands: [band('low', 'ok', { from: 0, to: 2 }), band('high', 'danger', { from: 3, to: 5 })],
  warnings: [UNDER_18],
};
