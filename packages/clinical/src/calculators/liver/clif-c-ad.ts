import { ask, band, formula } from '../../engine/builders';
import type { Calculator } from '../../engine/declaration';

export const clifCAd: Calculator = {
  id: 'clif-c-ad',
  group: 'liver',
  tier: 'pro',
  version: '1',
  reviewDate: '2027-01-06',
  sources: [
    'Jalan R, Pavesi M, Saliba F, et al. J Hepatol 2015;62(4):831–840. doi:10.1016/j.jhep.2014.11.012.',
  ],
  pace: 'acute',
  inputs: [
    ask('age', { symbol: 'Age' }),
    ask('creatinine', { symbol: 'Cr', home: 'conventional' }),
    ask('inr', { symbol: 'INR' }),
    ask('wbc', { symbol: 'WBC' }),
    ask('sodium', { symbol: 'Na' }),
  ],
  steps: [
    formula(
      'weightedSum',
      ['0.03 × Age', '0.66 × ln(Cr)', '1.71 × ln(INR)', '0.88 × ln(WBC)', '−0.05 × Na', '8'],
      { symbol: 'S' },
    ),
    formula('score', ['10 × S'], { decimals: 0, floor: 0, cap: 100 }),
  ],
  bands: [
    band('low', 'ok', { from: 0, to: 45 }),
    band('intermediate', 'caution', { from: 46, to: 59 }),
    band('high', 'danger', { from: 60, to: 100 }),
  ],
  warnings: [
    { id: 'kidney-failure', when: ({ numberOf }) => numberOf('creatinine') >= 2, pointsTo: 'clif-c-aclf' },
  ],
};
