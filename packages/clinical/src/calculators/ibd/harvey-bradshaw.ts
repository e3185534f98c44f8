import { ask, band, byChoice, formula, ifYes, summed } from '../../engine/builders';
import type { Calculator } from '../../engine/declaration';

const COMPLICATIONS = [
  'arthralgia',
  'uveitis',
  'erythemaNodosum',
  'aphthousUlcers',
  'pyodermaGangrenosum',
  'analFissure',
  'newFistula',
  'abscess',
] as const;

export const harveyBradshaw: Calculator = {
  id: 'harvey-bradshaw',
  group: 'ibd',
  tier: 'free',
  version: '1',
  reviewDate: '2027-01-06',
  sources: ['Harvey RF, Bradshaw JM. Lancet 1980;1(8167):514. doi:10.1016/S0140-6736(80)92767-1.'],
  pace: 'routine',
  inputs: [
    ask('wellBeing'),
    ask('abdominalPain'),
    ask('liquidStools', { symbol: 'n' }),
    ask('abdominalMass'),
    ...COMPLICATIONS.map((code) => ask(code)),
  ],
  steps: summed('score', [
    byChoice('wellBeing'),
    byChoice('abdominalPain'),
    formula('liquidStoolsPoints', ['1 × n'], { subject: 'liquidStools' }),
    byChoice('abdominalMass'),
    ...COMPLICATIONS.map((code) => ifYes(code, 1)),
  ]),
  bands: [
    band('remission', 'ok', { from: 0, to: 4 }),
    band('mild', 'caution', { from: 5, to: 7 }),
    band('moderate', 'caution', { from: 8, to: 16 }),
    band('severe', 'danger', { from: 17 }),
  ],
  warnings: [{ id: 'response' }],
};
