import { ask, band, formula, is } from '../../engine/builders';
import type { Calculator } from '../../engine/declaration';

/** The customary strata of the original MELD. */
export const MELD_BANDS = [
  band('low', 'ok', { to: 9 }),
  band('moderate', 'caution', { from: 10, to: 19 }),
  band('high', 'danger', { from: 20, to: 29 }),
  band('very-high', 'danger', { from: 30, to: 39 }),
  band('highest', 'danger', { from: 40 }),
];

export const meld3: Calculator = {
  id: 'meld-3',
  group: 'liver',
  tier: 'free',
  version: '1',
  reviewDate: '2027-01-06',
  sources: [
    'Kim WR, Mannalithara A, Heimbach JK, et al. Gastroenterology 2021;161(6):1887–1895.e4. doi:10.1053/j.gastro.2021.08.050. PMID 34481845.',
  ],
  pace: 'routine',
  inputs: [
    ask('sex'),
    ask('bilirubin', { symbol: 'Bili', home: 'conventional', floor: 1 }),
    ask('sodium', { symbol: 'Na', floor: 125, cap: 137 }),
    ask('inr', { symbol: 'INR', floor: 1 }),
    ask('creatinine', {
      symbol: 'Cr',
      home: 'conventional',
      floor: 1,
      cap: 3,
      override: { when: is('dialysis'), value: 3 },
    }),
    ask('albumin', { symbol: 'Alb', home: 'conventional', floor: 1.5, cap: 3.5 }),
    ask('dialysis'),
  ],
  steps: [
    formula(
      'score',
      [
        { expression: '1.33', when: is('sex', 'F') },
        '4.56 × ln(Bili)',
        '0.82 × (137 − Na)',
        '−0.24 × (137 − Na) × ln(Bili)',
        '9.09 × ln(INR)',
        '11.14 × ln(Cr)',
        '1.85 × (3.5 − Alb)',
        '−1.83 × (3.5 − Alb) × ln(Cr)',
        '6',
      ],
      { decimals: 0 },
    ),
  ],
  bands: MELD_BANDS,
  warnings: [{ id: 'above-optn-cap', when: ({ value }) => value > 40 }, { id: 'adult-formula' }],
};
