import { ask, band, formula, is } from '../../engine/builders';
import type { Calculator } from '../../engine/declaration';
import { FIBROSIS_AGE_SOURCE, FIBROSIS_AGE_WARNINGS } from '../shared';

export const nafldFibrosis: Calculator = {
  id: 'nafld-fibrosis',
  group: 'liver',
  tier: 'pro',
  version: '1',
  reviewDate: '2027-01-06',
  sources: [
    'Angulo P, Hui JM, Marchesini G, et al. Hepatology 2007;45(4):846–854. doi:10.1002/hep.21496.',
    FIBROSIS_AGE_SOURCE,
  ],
  pace: 'routine',
  inputs: [
    ask('age', { symbol: 'Age' }),
    ask('bmi', { symbol: 'BMI' }),
    ask('ast', { symbol: 'AST' }),
    ask('alt', { symbol: 'ALT' }),
    ask('platelets', { symbol: 'Plt' }),
    ask('albumin', { symbol: 'Alb', home: 'conventional' }),
    ask('hyperglycaemia'),
  ],
  steps: [
    formula(
      'score',
      [
        '−1.675',
        '0.037 × Age',
        '0.094 × BMI',
        { expression: '1.13', when: is('hyperglycaemia') },
        '0.99 × AST / ALT',
        '−0.013 × Plt',
        '−0.66 × Alb',
      ],
      { decimals: 3 },
    ),
  ],
  bands: [
    band('low', 'ok', { below: -1.455 }),
    band('indeterminate', 'caution', { from: -1.455, to: 0.676 }),
    band('high', 'danger', { above: 0.676 }),
  ],
  warnings: FIBROSIS_AGE_WARNINGS,
};
