import { all, ask, band, byChoice, byRange, is, table, total, within } from '../../engine/builders';
import type { Calculator } from '../../engine/declaration';
import { AGE_FROM_16, UNDER_18 } from '../shared';

const AFTER_ENDOSCOPY = { when: is('endoscopyDone') };
const BEFORE_ENDOSCOPY = { when: is('endoscopyDone', false), variant: 'pre-endoscopy' };

const CLINICAL_ITEMS = [
  byRange('age', [
    [{ below: 60 }, 0],
    [{ from: 60, to: 79 }, 1],
    [{ from: 80 }, 2],
  ]),
  table('shock', [
    [all(within('systolicBp', { from: 100 }), within('heartRate', { below: 100 })), 0],
    [all(within('systolicBp', { from: 100 }), within('heartRate', { from: 100 })), 1],
    [within('systolicBp', { below: 100 }), 2],
  ]),
  byChoice('comorbidity', [0, 2, 3]),
];

const ENDOSCOPIC_ITEMS = [
  byChoice('endoscopicDiagnosis', [0, 1, 2], AFTER_ENDOSCOPY),
  byChoice('stigmata', [0, 2], AFTER_ENDOSCOPY),
];

export const rockall: Calculator = {
  id: 'rockall',
  group: 'bleeding',
  tier: 'pro',
  version: '1',
  reviewDate: '2027-01-06',
  sources: [
    'Rockall TA, Logan RF, Devlin HB, Northfield TC. Gut 1996;38:316–321. doi:10.1136/gut.38.3.316. PMID 8675081.',
  ],
  pace: 'acute',
  inputs: [
    AGE_FROM_16,
    ask('systolicBp'),
    ask('heartRate'),
    ask('comorbidity'),
    ask('endoscopyDone'),
    ask('endoscopicDiagnosis', AFTER_ENDOSCOPY),
    ask('stigmata', AFTER_ENDOSCOPY),
  ],
  steps: [
    ...CLINICAL_ITEMS,
    total('sum', 'preEndoscopy', CLINICAL_ITEMS, AFTER_ENDOSCOPY),
    ...ENDOSCOPIC_ITEMS,
    total('sum', 'score', [...CLINICAL_ITEMS, ...ENDOSCOPIC_ITEMS]),
  ],
  figures: ['preEndoscopy'],
  bands: [
    band('low', 'ok', { from: 0, to: 2 }, AFTER_ENDOSCOPY),
    band('intermediate', 'caution', { from: 3, to: 4 }, AFTER_ENDOSCOPY),
    band('high', 'danger', { from: 5, to: 11 }, AFTER_ENDOSCOPY),
    band('pre-endoscopy-low', 'ok', { from: 0, to: 0 }, BEFORE_ENDOSCOPY),
    band('pre-endoscopy-raised', 'caution', { from: 1, to: 2 }, BEFORE_ENDOSCOPY),
    band('pre-endoscopy-high', 'danger', { from: 3, to: 7 }, BEFORE_ENDOSCOPY),
  ],
  warnings: [UNDER_18, { id: 'before-endoscopy', when: ({ scope }) => scope.get('endoscopyDone') === false }],
};
