import { ask, formula, is, within } from '../../engine/builders';
import type { Calculator } from '../../engine/declaration';
import { MELD_BANDS } from './meld-3';

const SODIUM_COUNTS = within('meld', { above: 11 });

export const meldNa: Calculator = {
  id: 'meld-na',
  group: 'liver',
  tier: 'pro',
  version: '1',
  reviewDate: '2027-01-06',
  sources: [
    'OPTN Policy 9.1.D (January 2016).',
    'Kim WR, Biggins SW, Kremers WK, et al. N Engl J Med 2008;359(10):1018–1026. doi:10.1056/NEJMoa0801209. PMID 18768945.',
    'Kamath PS, Wiesner RH, Malinchoc M, et al. Hepatology 2001;33(2):464–470. PMID 11172350.',
  ],
  pace: 'routine',
  inputs: [
    ask('bilirubin', { symbol: 'Bili', home: 'conventional', floor: 1 }),
    ask('inr', { symbol: 'INR', floor: 1 }),
    ask('creatinine', {
      symbol: 'Cr',
      home: 'conventional',
      floor: 1,
      cap: 4,
      override: { when: is('dialysis'), value: 4 },
    }),
    ask('sodium', { symbol: 'Na', floor: 125, cap: 137 }),
    ask('dialysis'),
  ],
  steps: [
    formula('meld', ['9.57 × ln(Cr)', '3.78 × ln(Bili)', '11.2 × ln(INR)', '6.43'], {
      symbol: 'MELD',
      decimals: 0,
      cap: 40,
    }),
    formula(
      'score',
      [
        'MELD',
        { expression: '1.32 × (137 − Na)', when: SODIUM_COUNTS },
        { expression: '−0.033 × MELD × (137 − Na)', when: SODIUM_COUNTS },
      ],
      { decimals: 0 },
    ),
  ],
  figures: ['meld'],
  bands: MELD_BANDS,
  warnings: [{ id: 'capped-at-40', when: ({ wasLimited }) => wasLimited('meld') }, { id: 'replaced' }],
};
