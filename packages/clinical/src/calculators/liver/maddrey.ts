import { ask, band, formula } from '../../engine/builders';
import type { Calculator } from '../../engine/declaration';

export const maddrey: Calculator = {
  id: 'maddrey',
  group: 'liver',
  tier: 'pro',
  version: '1',
  reviewDate: '2027-01-06',
  sources: [
    'Maddrey WC, Boitnott JK, Bedine MS, et al. Gastroenterology 1978;75(2):193–199. PMID 352788.',
    'Carithers RL, Herlong HF, Diehl AM, et al. Ann Intern Med 1989;110(9):685–690. PMID 2648927.',
  ],
  pace: 'acute',
  inputs: [
    ask('prothrombinTime', { symbol: 'PT' }),
    ask('controlProthrombinTime', { symbol: 'Control' }),
    ask('bilirubin', { symbol: 'Bili', home: 'conventional' }),
  ],
  steps: [formula('score', ['4.6 × (PT − Control)', 'Bili'], { decimals: 1 })],
  bands: [band('non-severe', 'caution', { below: 32 }), band('severe', 'danger', { from: 32 })],
  warnings: [
    {
      id: 'pt-below-control',
      when: ({ numberOf }) => numberOf('prothrombinTime') < numberOf('controlProthrombinTime'),
    },
  ],
};
