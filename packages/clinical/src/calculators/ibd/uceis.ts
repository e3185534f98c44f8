import { ask, band, byChoice, summed } from '../../engine/builders';
import type { Calculator } from '../../engine/declaration';

export const uceis: Calculator = {
  id: 'uceis',
  group: 'ibd',
  tier: 'pro',
  version: '1',
  reviewDate: '2027-01-06',
  sources: ['Travis SPL, Schnell D, Krzeski P, et al. Gut 2012;61:535–542. doi:10.1136/gutjnl-2011-300486.'],
  pace: 'routine',
  inputs: [ask('vascularPattern'), ask('endoscopicBleeding'), ask('erosionsUlcers')],
  steps: summed('score', [
    byChoice('vascularPattern'),
    byChoice('endoscopicBleeding'),
    byChoice('erosionsUlcers'),
  ]),
  bands: [
    band('remission', 'ok', { from: 0, to: 1 }),
    band('mild', 'caution', { from: 2, to: 4 }),
    band('moderate', 'caution', { from: 5, to: 6 }),
    band('severe', 'danger', { from: 7, to: 8 }),
  ],
};
