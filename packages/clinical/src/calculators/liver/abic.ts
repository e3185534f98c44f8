import { ask, band, formula } from '../../engine/builders';
import type { Calculator } from '../../engine/declaration';

export const abic: Calculator = {
  id: 'abic',
  group: 'liver',
  tier: 'pro',
  version: '1',
  reviewDate: '2027-01-06',
  sources: [
    'Dominguez M, Rincón D, Abraldes JG, et al. Am J Gastroenterol 2008;103(11):2747–2756. doi:10.1111/j.1572-0241.2008.02104.x. PMID 18721242.',
  ],
  pace: 'acute',
  inputs: [
    ask('age', { symbol: 'Age' }),
    ask('bilirubin', { symbol: 'Bili', home: 'conventional' }),
    ask('inr', { symbol: 'INR' }),
    ask('creatinine', { symbol: 'Cr', home: 'conventional' }),
  ],
  steps: [formula('score', ['0.1 × Age', '0.08 × Bili', '0.3 × Cr', '0.8 × INR'], { decimals: 2 })],
  bands: [
    band('low', 'ok', { below: 6.71 }),
    band('intermediate', 'caution', { from: 6.71, to: 8.99 }),
    band('high', 'danger', { from: 9 }),
  ],
};
