import { all, ask, band, formula, is, table, total, within } from '../../engine/builders';
import type { Calculator, Warning, WarningContext } from '../../engine/declaration';
import { CREATININE_IN_WHOLE_MICROMOL, IN_MMHG, PAO2_UNIT } from '../shared';

const FAILS_AT = 2;
const HYPOTENSIVE = within('systolicBp', { below: 90 });

const SYSTEMS = [
  table('lungs', [
    [within('pao2Ratio', { above: 400 }), 0],
    [within('pao2Ratio', { from: 301, to: 400 }), 1],
    [within('pao2Ratio', { from: 201, to: 300 }), 2],
    [within('pao2Ratio', { from: 101, to: 200 }), 3],
    [within('pao2Ratio', { to: 100 }), 4],
  ]),
  // The published µmol/L and mg/dL rows disagree; each step here is the lower of the two.
  table('kidneys', [
    [within('creatinine', { below: 124 }), 0],
    [within('creatinine', { from: 124, to: 167 }), 1],
    [within('creatinine', { from: 168, to: 310 }), 2],
    [within('creatinine', { from: 311, to: 439 }), 3],
    [within('creatinine', { from: 440 }), 4],
  ]),
  table('circulation', [
    [within('systolicBp', { from: 90 }), 0],
    [all(HYPOTENSIVE, within('arterialPh', { from: 7.3 }), is('fluidResponsive')), 1],
    [all(HYPOTENSIVE, within('arterialPh', { from: 7.3 }), is('fluidResponsive', false)), 2],
    [all(HYPOTENSIVE, within('arterialPh', { from: 7.2, below: 7.3 })), 3],
    [all(HYPOTENSIVE, within('arterialPh', { below: 7.2 })), 4],
  ]),
];
const SYSTEM_IDS = SYSTEMS.map(({ id }) => id);

const failedSystems = ({ numberOf }: WarningContext) => SYSTEM_IDS.filter((id) => numberOf(id) >= FAILS_AT);

export const modifiedMarshall: Calculator = {
  id: 'modified-marshall',
  group: 'pancreas',
  tier: 'pro',
  version: '1',
  reviewDate: '2027-01-06',
  sources: ['Banks PA, Bollen TL, Dervenis C, et al. Gut 2013;62:102–111. doi:10.1136/gutjnl-2012-302779.'],
  pace: 'acute',
  inputs: [
    ask('pao2', { ...IN_MMHG, symbol: 'PaO₂' }),
    ask('fio2', { symbol: 'FiO₂' }),
    CREATININE_IN_WHOLE_MICROMOL,
    ask('systolicBp'),
    ask('fluidResponsive', { when: HYPOTENSIVE }),
    ask('arterialPh', { when: HYPOTENSIVE }),
  ],
  sections: [
    { id: 'lungs', codes: ['pao2', 'fio2'] },
    { id: 'kidneys', codes: ['creatinine'] },
    { id: 'circulation', codes: ['systolicBp', 'fluidResponsive', 'arterialPh'] },
  ],
  steps: [
    formula('pao2Ratio', ['PaO₂ / (FiO₂ / 100)'], { decimals: 0 }),
    ...SYSTEMS,
    total('highest', 'score', SYSTEMS),
  ],
  figures: SYSTEM_IDS,
  bands: [
    band('no-organ-failure', 'ok', { from: 0, to: 1 }),
    band('organ-failure', 'danger', { from: FAILS_AT, to: 4 }),
  ],
  warnings: [
    { id: 'multiple-organ-failure', when: (context) => failedSystems(context).length >= 2 },
    ...SYSTEM_IDS.map((id): Warning => ({
      id: `${id}-failure`,
      when: (context) => failedSystems(context).includes(id),
    })),
    { id: 'chronic-kidney-disease', when: ({ numberOf }) => numberOf('kidneys') >= 1 },
    PAO2_UNIT,
    { id: 'inotropes' },
  ],
};
