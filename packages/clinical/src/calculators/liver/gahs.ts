import { ask, band, byRange, summed } from '../../engine/builders';
import type { Calculator } from '../../engine/declaration';

export const gahs: Calculator = {
  id: 'gahs',
  group: 'liver',
  tier: 'pro',
  version: '1',
  reviewDate: '2027-01-06',
  sources: [
    'Forrest EH, Evans CDJ, Stewart S, et al. Gut 2005;54(8):1174–1179. doi:10.1136/gut.2004.050781. PMID 16009691.',
    'Forrest EH, Morris AJ, Stewart S, et al. Gut 2007;56(12):1743–1746. PMID 17627961.',
  ],
  pace: 'acute',
  // Rounded as a laboratory reports them, so that the one table also matches the printed conventional limits.
  inputs: [
    ask('age'),
    ask('wbc'),
    ask('urea', { decimals: 1 }),
    ask('inr'),
    ask('bilirubin', { decimals: 0 }),
  ],
  steps: summed('score', [
    byRange('age', [
      [{ below: 50 }, 1],
      [{ from: 50 }, 2],
    ]),
    byRange('wbc', [
      [{ below: 15 }, 1],
      [{ from: 15 }, 2],
    ]),
    byRange('urea', [
      [{ below: 5 }, 1],
      [{ from: 5 }, 2],
    ]),
    byRange('inr', [
      [{ below: 1.5 }, 1],
      [{ from: 1.5, to: 2 }, 2],
      [{ above: 2 }, 3],
    ]),
    byRange('bilirubin', [
      [{ below: 125 }, 1],
      [{ from: 125, to: 250 }, 2],
      [{ above: 250 }, 3],
    ]),
  ]),
  bands: [
    band('lower-risk', 'caution', { from: 5, to: 8 }),
    band('high-risk', 'danger', { from: 9, to: 12 }),
  ],
};
