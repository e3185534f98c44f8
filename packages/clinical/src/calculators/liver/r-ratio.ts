import { ask, band, formula } from '../../engine/builders';
import type { Calculator } from '../../engine/declaration';

export const rRatio: Calculator = {
  id: 'r-ratio',
  group: 'liver',
  tier: 'pro',
  version: '1',
  reviewDate: '2027-01-06',
  sources: [
    'Bénichou C. J Hepatol 1990;11(2):272–276.',
    'Aithal GP, Watkins PB, Andrade RJ, et al. Clin Pharmacol Ther 2011;89(6):806–815. doi:10.1038/clpt.2011.58. PMID 21544079.',
  ],
  pace: 'routine',
  inputs: [
    ask('alt', { symbol: 'ALT' }),
    ask('altUln', { symbol: 'ALTuln' }),
    ask('alp', { symbol: 'ALP' }),
    ask('alpUln', { symbol: 'ALPuln' }),
  ],
  steps: [formula('score', ['(ALT / ALTuln) / (ALP / ALPuln)'], { decimals: 2 })],
  bands: [
    band('cholestatic', 'neutral', { to: 2 }),
    band('mixed', 'neutral', { from: 2.01, to: 4.99 }),
    band('hepatocellular', 'neutral', { from: 5 }),
  ],
  warnings: [
    {
      id: 'no-enzyme-elevation',
      when: ({ numberOf }) => numberOf('alt') <= numberOf('altUln') && numberOf('alp') <= numberOf('alpUln'),
    },
  ],
};
