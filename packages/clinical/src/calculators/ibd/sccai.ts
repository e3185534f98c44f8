import { ask, band, byChoice, byRange, ifYes, summed } from '../../engine/builders';
import type { Calculator } from '../../engine/declaration';

const EXTRACOLONIC = ['arthritis', 'uveitis', 'erythemaNodosum', 'pyodermaGangrenosum'] as const;

export const sccai: Calculator = {
  id: 'sccai',
  group: 'ibd',
  tier: 'pro',
  version: '1',
  reviewDate: '2027-01-06',
  sources: [
    'Walmsley RS, Ayres RCS, Pounder RE, Allan RN. Gut 1998;43:29–32. doi:10.1136/gut.43.1.29. PMID 9771402.',
    'Scand J Gastroenterol 2003;38:164–171. PMID 12678333.',
  ],
  pace: 'routine',
  inputs: [
    ask('dayStools'),
    ask('nightStools'),
    ask('urgency'),
    ask('bloodInStool'),
    ask('wellBeing'),
    ...EXTRACOLONIC.map((code) => ask(code)),
  ],
  steps: summed('score', [
    byRange('dayStools', [
      [{ from: 0, to: 3 }, 0],
      [{ from: 4, to: 6 }, 1],
      [{ from: 7, to: 9 }, 2],
      [{ from: 10 }, 3],
    ]),
    byRange('nightStools', [
      [{ from: 0, to: 0 }, 0],
      [{ from: 1, to: 3 }, 1],
      [{ from: 4 }, 2],
    ]),
    byChoice('urgency'),
    byChoice('bloodInStool'),
    byChoice('wellBeing'),
    ...EXTRACOLONIC.map((code) => ifYes(code, 1)),
  ]),
  bands: [
    band('remission', 'ok', { from: 0, to: 2 }),
    band('borderline', 'caution', { from: 3, to: 4 }),
    band('active', 'danger', { from: 5, to: 19 }),
  ],
};
