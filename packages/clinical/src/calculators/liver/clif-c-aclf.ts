import { all, any, ask, band, formula, is, OTHERWISE, summed, table, within } from '../../engine/builders';
import type { Condition } from '../../engine/conditions';
import type { Calculator } from '../../engine/declaration';
import { PAO2_UNIT } from '../shared';

const BY_PAO2 = is('oxygenMeasure', 'pao2');
const BY_SPO2 = is('oxygenMeasure', 'spo2');
const WITH_ACLF = { when: within('aclfGrade', { from: 1 }) };

/** The sub-score at which each organ counts as failed. */
const FAILS_AT = { liver: 3, kidneys: 2, brain: 3, coagulation: 3, circulation: 3, lungs: 3 };

function lungs(when: Condition, ratio: string, failed: number, impaired: number) {
  return table(
    'lungs',
    [
      [any(within(ratio, { to: failed }), is('ventilation', 'for-respiratory-failure')), 3],
      [within(ratio, { above: failed, to: impaired }), 2],
      [within(ratio, { above: impaired }), 1],
    ],
    { when },
  );
}

/** Worst row first, because organ support overrides a normal measurement. */
const ORGAN_SCORES = [
  table('liver', [
    [within('bilirubin', { from: 12 }), 3],
    [within('bilirubin', { from: 6, below: 12 }), 2],
    [within('bilirubin', { below: 6 }), 1],
  ]),
  table('kidneys', [
    [any(within('creatinine', { from: 3.5 }), is('renalReplacement')), 3],
    [within('creatinine', { from: 2, below: 3.5 }), 2],
    [within('creatinine', { below: 2 }), 1],
  ]),
  table('brain', [
    [any(is('encephalopathy', 'grade-3-4'), is('ventilation', 'for-encephalopathy')), 3],
    [is('encephalopathy', 'grade-1-2'), 2],
    [is('encephalopathy', 'none'), 1],
  ]),
  table('coagulation', [
    [within('inr', { from: 2.5 }), 3],
    [within('inr', { from: 2, below: 2.5 }), 2],
    [within('inr', { below: 2 }), 1],
  ]),
  table('circulation', [
    [is('vasopressors'), 3],
    [within('meanArterialPressure', { below: 70 }), 2],
    [within('meanArterialPressure', { from: 70 }), 1],
  ]),
  lungs(BY_PAO2, 'pao2Ratio', 200, 300),
  lungs(BY_SPO2, 'spo2Ratio', 214, 357),
];

const exactly = (id: string, value: number) => within(id, { from: value, to: value });

const ACLF_GRADE = table('aclfGrade', [
  [within('failures', { from: 3 }), 3],
  [exactly('failures', 2), 2],
  [all(exactly('failures', 1), within('kidneys', { from: FAILS_AT.kidneys })), 1],
  [all(exactly('failures', 1), within('creatinine', { from: 1.5 })), 1],
  [all(exactly('failures', 1), exactly('brain', 2)), 1],
  [OTHERWISE, 0],
]);

export const clifCAclf: Calculator = {
  id: 'clif-c-aclf',
  group: 'liver',
  tier: 'pro',
  version: '1',
  reviewDate: '2027-01-06',
  sources: [
    'Jalan R, Saliba F, Pavesi M, et al. J Hepatol 2014;61(5):1038–1047. doi:10.1016/j.jhep.2014.06.012. PMID 24950482.',
    'Engelmann C, Thomsen KL, Zakeri N, et al. Crit Care 2018;22:254. PMID 30305132.',
  ],
  pace: 'acute',
  inputs: [
    ask('age', { symbol: 'Age' }),
    ask('bilirubin', { home: 'conventional' }),
    ask('creatinine', { home: 'conventional' }),
    ask('inr'),
    ask('wbc', { symbol: 'WBC' }),
    ask('encephalopathy'),
    ask('meanArterialPressure'),
    ask('renalReplacement'),
    ask('vasopressors'),
    ask('ventilation'),
    ask('oxygenMeasure'),
    ask('pao2', { symbol: 'PaO₂', home: 'conventional', when: BY_PAO2 }),
    ask('spo2', { symbol: 'SpO₂', when: BY_SPO2 }),
    ask('fio2', { symbol: 'FiO₂' }),
  ],
  sections: [
    { id: 'patient', codes: ['age'] },
    { id: 'labs', codes: ['bilirubin', 'creatinine', 'inr', 'wbc'] },
    { id: 'assessment', codes: ['encephalopathy', 'meanArterialPressure'] },
    { id: 'support', codes: ['renalReplacement', 'vasopressors', 'ventilation'] },
    { id: 'oxygenation', codes: ['oxygenMeasure', 'pao2', 'spo2', 'fio2'] },
  ],
  steps: [
    formula('pao2Ratio', ['PaO₂ / (FiO₂ / 100)'], { when: BY_PAO2 }),
    formula('spo2Ratio', ['SpO₂ / (FiO₂ / 100)'], { when: BY_SPO2 }),
    ...summed('clifOf', ORGAN_SCORES, { symbol: 'OF' }),
    formula(
      'failures',
      Object.entries(FAILS_AT).map(([organ, from]) => ({ expression: '1', when: within(organ, { from }) })),
      { decimals: 0 },
    ),
    ACLF_GRADE,
    formula('weightedSum', ['0.33 × OF', '0.04 × Age', '0.63 × ln(WBC)', '−2'], { symbol: 'S' }),
    formula('score', ['10 × S'], { decimals: 0, floor: 0, cap: 100 }),
  ],
  figures: [...Object.keys(FAILS_AT), 'clifOf', 'aclfGrade'],
  bands: [
    band('no-aclf', 'neutral', { from: 0, to: 100 }, { when: within('aclfGrade', { below: 1 }) }),
    band('lower', 'caution', { from: 0, to: 44 }, WITH_ACLF),
    band('intermediate', 'danger', { from: 45, to: 64 }, WITH_ACLF),
    band('high', 'danger', { from: 65, to: 100 }, WITH_ACLF),
  ],
  warnings: [
    { id: 'no-aclf', when: ({ numberOf }) => numberOf('aclfGrade') === 0, pointsTo: 'clif-c-ad' },
    PAO2_UNIT,
  ],
};
