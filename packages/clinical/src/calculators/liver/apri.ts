import { ask, band, formula } from '../../engine/builders';
import type { Calculator } from '../../engine/declaration';

export const apri: Calculator = {
  id: 'apri',
  group: 'liver',
  tier: 'pro',
  version: '1',
  reviewDate: '2027-01-06',
  sources: ['Wai CT, Greenson JK, Fontana RJ, et al. Hepatology 2003;38(2):518–526.'],
  pace: 'routine',
  inputs: [
    ask('ast', { symbol: 'AST' }),
    ask('astUln', { symbol: 'ULN' }),
    ask('platelets', { symbol: 'Plt' }),
  ],
  steps: [formula('score', ['(AST / ULN) × 100 / Plt'], { decimals: 2 })],
  bands: [
    band('low', 'ok', { to: 0.5 }),
    band('indeterminate', 'caution', { from: 0.51, to: 1.5 }),
    band('significant-fibrosis', 'danger', { from: 1.51, to: 2 }),
    band('cirrhosis', 'danger', { above: 2 }),
  ],
  warnings: [{ id: 'hepatitis-b' }],
};
