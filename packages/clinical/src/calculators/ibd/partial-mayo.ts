import { ask, band, byChoice, summed } from '../../engine/builders';
import type { Calculator } from '../../engine/declaration';

const ITEMS = ['stoolFrequency', 'rectalBleeding', 'physicianGlobal'] as const;
const POINTS = ITEMS.map((code) => byChoice(code));

export const partialMayo: Calculator = {
  id: 'partial-mayo',
  group: 'ibd',
  tier: 'pro',
  version: '1',
  reviewDate: '2027-01-06',
  sources: [
    'Schroeder KW, Tremaine WJ, Ilstrup DM. N Engl J Med 1987;317:1625–1629. doi:10.1056/NEJM198712243172603.',
    'Lewis JD, Chuai S, Nessel L, Lichtenstein GR, Aberra FN, Ellenberg JH. Inflamm Bowel Dis 2008;14:1660–1666.',
  ],
  pace: 'routine',
  inputs: ITEMS.map((code) => ask(code)),
  steps: summed('score', POINTS),
  bands: [
    band('remission', 'ok', { from: 0, to: 1 }),
    band('mild', 'caution', { from: 2, to: 4 }),
    band('moderate', 'caution', { from: 5, to: 6 }),
    band('severe', 'danger', { from: 7, to: 9 }),
  ],
  warnings: [
    {
      id: 'trial-remission',
      when: ({ value, numberOf }) => value === 2 && POINTS.every(({ id }) => numberOf(id) <= 1),
    },
  ],
};
