import { ask, band, byChoice, byRange, summed } from '../../engine/builders';
import type { Calculator } from '../../engine/declaration';
import { AGE_FROM_16 } from '../shared';

export const pageB: Calculator = {
  id: 'page-b',
  group: 'liver',
  tier: 'pro',
  version: '1',
  reviewDate: '2027-01-06',
  sources: [
    'Papatheodoridis G, Dalekos G, Sypsa V, et al. J Hepatol 2016;64(4):800–806. doi:10.1016/j.jhep.2015.11.035. PMID 26678008.',
  ],
  pace: 'routine',
  inputs: [AGE_FROM_16, ask('sex'), ask('platelets')],
  steps: summed('score', [
    byRange('age', [
      [{ from: 16, to: 29 }, 0],
      [{ from: 30, to: 39 }, 2],
      [{ from: 40, to: 49 }, 4],
      [{ from: 50, to: 59 }, 6],
      [{ from: 60, to: 69 }, 8],
      [{ from: 70 }, 10],
    ]),
    byChoice('sex', [0, 6]),
    byRange('platelets', [
      [{ from: 200 }, 0],
      [{ from: 100, below: 200 }, 6],
      [{ below: 100 }, 9],
    ]),
  ]),
  bands: [
    band('low', 'ok', { from: 0, to: 9 }),
    band('intermediate', 'caution', { from: 10, to: 17 }),
    band('high', 'danger', { from: 18, to: 25 }),
  ],
};
