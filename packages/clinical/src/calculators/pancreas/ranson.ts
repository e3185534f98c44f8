import { ask, band, byCutOff, cutOffRows, formula, is, summed, table } from '../../engine/builders';
import type { Calculator } from '../../engine/declaration';
import type { NumberCode } from '../../inputs/numbers';
import { AGE_FROM_16, GLUCOSE_IN_WHOLE_MG, IN_MMHG, PAO2_UNIT, UNDER_18 } from '../shared';

const NON_BILIARY = { when: is('pancreatitisCause', 'non-biliary') };
const BILIARY = { when: is('pancreatitisCause', 'biliary') };

function aboveByCause(code: NumberCode, nonBiliary: number, biliary: number) {
  return [
    byCutOff(code, { above: nonBiliary }, 1, NON_BILIARY),
    byCutOff(code, { above: biliary }, 1, BILIARY),
  ];
}

export const ranson: Calculator = {
  id: 'ranson',
  group: 'pancreas',
  tier: 'pro',
  version: '1',
  reviewDate: '2027-01-06',
  sources: [
    'Ranson JH, Rifkind KM, Roses DF, Fink SD, Eng K, Spencer FC. Surg Gynecol Obstet 1974;139:69–81. PMID 4834279.',
    'Ranson JH. Am J Gastroenterol 1982;77:633–638.',
  ],
  pace: 'acute',
  inputs: [
    ask('pancreatitisCause'),
    AGE_FROM_16,
    ask('wbc'),
    GLUCOSE_IN_WHOLE_MG,
    ask('ldh'),
    ask('ast'),
    ask('haematocrit', { symbol: 'Hct₀' }),
    // The two ureas are not rounded; their difference is.
    ask('urea', { symbol: 'BUN₀', home: 'conventional' }),
    ask('haematocrit48h', { symbol: 'Hct₄₈' }),
    ask('urea48h', { symbol: 'BUN₄₈', home: 'conventional' }),
    ask('calcium'),
    ask('pao2', { ...IN_MMHG, ...NON_BILIARY }),
    ask('baseDeficit'),
    ask('fluidSequestration'),
  ],
  sections: [
    { id: 'patient', codes: ['pancreatitisCause', 'age'] },
    { id: 'admission', codes: ['wbc', 'glucose', 'ldh', 'ast', 'haematocrit', 'urea'] },
    {
      id: 'by-48h',
      codes: ['haematocrit48h', 'urea48h', 'calcium', 'pao2', 'baseDeficit', 'fluidSequestration'],
    },
  ],
  timepoints: [
    {
      id: 'admission',
      fills: {
        wbc: 'wbc',
        glucose: 'glucose',
        ldh: 'ldh',
        ast: 'ast',
        haematocrit: 'haematocrit',
        urea: 'urea',
      },
    },
    {
      id: 'by-48h',
      fills: { haematocrit48h: 'haematocrit', urea48h: 'urea', calcium: 'calcium', pao2: 'pao2' },
    },
  ],
  steps: [
    formula('haematocritFall', ['Hct₀ − Hct₄₈'], { decimals: 1 }),
    formula('ureaRise', ['BUN₄₈ − BUN₀'], { decimals: 1 }),
    ...summed('score', [
      ...aboveByCause('age', 55, 70),
      ...aboveByCause('wbc', 16, 18),
      ...aboveByCause('glucose', 200, 220),
      ...aboveByCause('ldh', 350, 400),
      byCutOff('ast', { above: 250 }, 1),
      table('haematocritFallPoints', cutOffRows('haematocritFall', { above: 10 }, 1)),
      table('ureaRisePoints', cutOffRows('ureaRise', { above: 5 }, 1), NON_BILIARY),
      table('ureaRisePoints', cutOffRows('ureaRise', { above: 2 }, 1), BILIARY),
      byCutOff('calcium', { below: 2 }, 1),
      byCutOff('pao2', { below: 60 }, 1, NON_BILIARY),
      ...aboveByCause('baseDeficit', 4, 5),
      ...aboveByCause('fluidSequestration', 6, 4),
    ]),
  ],
  bands: [band('severe-unlikely', 'ok', { from: 0, to: 2 }), band('severe-predicted', 'danger', { from: 3 })],
  warnings: [UNDER_18, PAO2_UNIT],
};
