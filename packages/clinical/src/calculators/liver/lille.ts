import { ask, band, formula, within } from '../../engine/builders';
import type { Calculator } from '../../engine/declaration';

export const lille: Calculator = {
  id: 'lille',
  group: 'liver',
  tier: 'pro',
  version: '1',
  reviewDate: '2027-01-06',
  sources: [
    'Louvet A, Naveau S, Abdelnour M, et al. Hepatology 2007;45(6):1348–1354. doi:10.1002/hep.21607. PMID 17518367.',
  ],
  pace: 'acute',
  inputs: [
    ask('age', { symbol: 'Age' }),
    ask('albumin', { symbol: 'Alb' }),
    ask('bilirubinDay0', { symbol: 'Bili₀' }),
    ask('creatinine'),
    ask('prothrombinTime', { symbol: 'PT' }),
    ask('bilirubinDay7', { symbol: 'Bili₇' }),
  ],
  sections: [
    { id: 'patient', codes: ['age'] },
    { id: 'day-0', codes: ['albumin', 'bilirubinDay0', 'creatinine', 'prothrombinTime'] },
    { id: 'day-7', codes: ['bilirubinDay7'] },
  ],
  timepoints: [
    {
      id: 'day-0',
      fills: {
        albumin: 'albumin',
        bilirubinDay0: 'bilirubin',
        creatinine: 'creatinine',
        prothrombinTime: 'prothrombinTime',
      },
    },
    { id: 'day-7', fills: { bilirubinDay7: 'bilirubin' }, isLatest: true },
  ],
  steps: [
    formula(
      'weightedSum',
      [
        '3.19',
        '−0.101 × Age',
        '0.147 × Alb',
        '0.0165 × (Bili₀ − Bili₇)',
        { expression: '−0.206', when: within('creatinine', { above: 115 }) },
        '−0.0065 × Bili₀',
        '−0.0096 × PT',
      ],
      { symbol: 'R' },
    ),
    formula('score', ['1 / (1 + exp(R))'], { decimals: 3 }),
  ],
  bands: [band('responder', 'ok', { below: 0.45 }), band('non-responder', 'danger', { from: 0.45 })],
};
