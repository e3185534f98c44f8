import { ask, band, formula } from '../../engine/builders';
import type { Calculator } from '../../engine/declaration';
import { FIBROSIS_AGE_SOURCE, FIBROSIS_AGE_WARNINGS, UNDER_18 } from '../shared';

export const fib4: Calculator = {
  id: 'fib-4',
  group: 'liver',
  tier: 'free',
  version: '1',
  reviewDate: '2027-01-06',
  sources: [
    'Sterling RK, Lissen E, Clumeck N, et al. Hepatology 2006;43:1317–1325. doi:10.1002/hep.21178. PMID 16729309.',
    'Shah AG, Lydecker A, Murray K, et al. Clin Gastroenterol Hepatol 2009;7(10):1104–1112. PMID 19523535.',
    FIBROSIS_AGE_SOURCE,
  ],
  pace: 'routine',
  inputs: [
    ask('age', { symbol: 'Age', limits: { min: 1, max: 120 } }),
    ask('ast', { symbol: 'AST' }),
    ask('alt', { symbol: 'ALT' }),
    ask('platelets', { symbol: 'Plt' }),
  ],
  steps: [formula('score', ['Age × AST / (Plt × √(ALT))'], { decimals: 2 })],
  bands: [
    band('low', 'ok', { below: 1.3 }),
    band('indeterminate', 'caution', { from: 1.3, to: 2.67 }),
    band('high', 'danger', { above: 2.67 }),
  ],
  warnings: [UNDER_18, ...FIBROSIS_AGE_WARNINGS],
};
