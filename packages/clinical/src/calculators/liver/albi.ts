import { ask, band, formula } from '../../engine/builders';
import type { Calculator } from '../../engine/declaration';

export const albi: Calculator = {
  id: 'albi',
  group: 'liver',
  tier: 'pro',
  version: '1',
  reviewDate: '2027-01-06',
  sources: [
    'Johnson PJ, Berhane S, Kagebayashi C, et al. J Clin Oncol 2015;33(6):550–558. doi:10.1200/JCO.2014.57.9151.',
  ],
  pace: 'routine',
  inputs: [ask('bilirubin', { symbol: 'Bili' }), ask('albumin', { symbol: 'Alb' })],
  steps: [formula('score', ['0.66 × log10(Bili)', '−0.085 × Alb'], { decimals: 2 })],
  bands: [
    band('grade-1', 'ok', { to: -2.6 }),
    band('grade-2', 'caution', { from: -2.59, to: -1.39 }),
    band('grade-3', 'danger', { above: -1.39 }),
  ],
};
