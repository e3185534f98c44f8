import { ask, band, byChoice, formula, ifYes, is, summed } from '../../engine/builders';
import type { Calculator } from '../../engine/declaration';

const COMPLICATIONS = [
  'jointSymptoms',
  'eyeInflammation',
  'skinOrMouthLesions',
  'analDisease',
  'otherFistula',
  'feverPastWeek',
] as const;

export const cdai: Calculator = {
  id: 'cdai',
  group: 'ibd',
  tier: 'pro',
  version: '1',
  reviewDate: '2027-01-06',
  sources: [
    'Best WR, Becktel JM, Singleton JW, Kern F Jr. Gastroenterology 1976;70:439–444. doi:10.1016/S0016-5085(76)80163-1. PMID 1248701.',
  ],
  pace: 'routine',
  inputs: [
    ask('liquidStools7d', { symbol: 'Stools' }),
    ask('painSum7d', { symbol: 'Pain' }),
    ask('wellBeingSum7d', { symbol: 'Wellbeing' }),
    ask('antidiarrhoeal'),
    ...COMPLICATIONS.map((code) => ask(code)),
    ask('cdaiMass'),
    ask('sex'),
    ask('haematocrit', { symbol: 'Hct' }),
    ask('weight', { symbol: 'Weight' }),
    ask('standardWeight', { symbol: 'Standard' }),
  ],
  sections: [
    { id: 'diary', codes: ['liquidStools7d', 'painSum7d', 'wellBeingSum7d', 'antidiarrhoeal'] },
    { id: 'complications', codes: COMPLICATIONS },
    { id: 'examination', codes: ['cdaiMass', 'sex', 'haematocrit', 'weight', 'standardWeight'] },
  ],
  steps: summed(
    'score',
    [
      formula('stoolPoints', ['2 × Stools'], { subject: 'liquidStools7d' }),
      formula('painPoints', ['5 × Pain'], { subject: 'painSum7d' }),
      formula('wellBeingPoints', ['7 × Wellbeing'], { subject: 'wellBeingSum7d' }),
      ifYes('antidiarrhoeal', 30),
      ...COMPLICATIONS.map((code) => ifYes(code, 20)),
      byChoice('cdaiMass', [0, 20, 50]),
      formula('haematocritPoints', ['6 × (47 − Hct)'], { subject: 'haematocrit', when: is('sex', 'M') }),
      formula('haematocritPoints', ['6 × (42 − Hct)'], { subject: 'haematocrit', when: is('sex', 'F') }),
      formula('weightPoints', ['100 × (1 − Weight / Standard)'], { subject: 'weight', floor: -10 }),
    ],
    { decimals: 0 },
  ),
  bands: [
    band('remission', 'ok', { below: 150 }),
    band('mild', 'caution', { from: 150, to: 219 }),
    band('moderate', 'caution', { from: 220, to: 450 }),
    band('severe', 'danger', { above: 450 }),
  ],
  warnings: [
    { id: 'weight-limited', when: ({ wasLimited }) => wasLimited('weightPoints') },
    { id: 'response' },
  ],
};
