import { ask, band, byChoice, byRange, summed } from '../../engine/builders';
import type { Calculator } from '../../engine/declaration';

export const childPugh: Calculator = {
  id: 'child-pugh',
  group: 'liver',
  tier: 'free',
  version: '1',
  reviewDate: '2027-01-06',
  sources: [
    'Pugh RNH, Murray-Lyon IM, Dawson JL, et al. Br J Surg 1973;60(8):646–649. doi:10.1002/bjs.1800600817. PMID 4541913.',
  ],
  pace: 'routine',
  inputs: [
    ask('bilirubin', { home: 'conventional' }),
    ask('albumin', { home: 'conventional' }),
    ask('inr'),
    ask('ascites'),
    ask('encephalopathy'),
  ],
  steps: summed('score', [
    byRange('bilirubin', [
      [{ below: 2 }, 1],
      [{ from: 2, to: 3 }, 2],
      [{ above: 3 }, 3],
    ]),
    byRange('albumin', [
      [{ above: 3.5 }, 1],
      [{ from: 2.8, to: 3.5 }, 2],
      [{ below: 2.8 }, 3],
    ]),
    byRange('inr', [
      [{ below: 1.7 }, 1],
      [{ from: 1.7, to: 2.3 }, 2],
      [{ above: 2.3 }, 3],
    ]),
    byChoice('ascites', [1, 2, 3]),
    byChoice('encephalopathy', [1, 2, 3]),
  ]),
  bands: [
    band('class-a', 'ok', { from: 5, to: 6 }),
    band('class-b', 'caution', { from: 7, to: 9 }),
    band('class-c', 'danger', { from: 10, to: 15 }),
  ],
};
