import { CALCULATOR_GROUPS, CALCULATORS, INPUT_GROUPS, INPUTS, SCORE_SETS, UNIT_SYSTEMS } from '@gi/clinical';
import { expect, test } from 'vitest';
import { flattenTexts } from '../../test/flatten-texts';
import { inputHintKeys, inputKey, inputLabelKeys, ownOrSharedKeys, stepLabelKeys } from './clinical-keys';
import calculators from './locales/en/calculators.json';
import clinical from './locales/en/clinical.json';
import inputs from './locales/en/inputs.json';

const ENGLISH = new Map(flattenTexts({ calculators, clinical, inputs }));

// A look-up lists its keys in the order that they are tried.
const required = (keys) => ({ keys: [keys].flat(), isRequired: true });
const optional = (keys) => ({ keys: [keys].flat(), isRequired: false });
const found = ({ keys }) => keys.find((key) => ENGLISH.has(key));

function inputLookUps([code, { options = [], repeated }]) {
  return [
    ...UNIT_SYSTEMS.map((system) => required(inputLabelKeys(code, system))),
    ...options.map((option) => required(`${inputKey(code)}.options.${option}`)),
    ...options.map((option) => optional(`${inputKey(code)}.details.${option}`)),
    ...(repeated ? [required(`clinical.sections.${repeated.part}`)] : []),
  ];
}

function calculatorLookUps(calculator) {
  const { bands, requires, timepoints = [] } = calculator;
  const own = [
    'name',
    'purpose',
    'keywords',
    'limitations',
    ...bands.flatMap(({ id }) => [`bands.${id}.name`, `bands.${id}.meaning`]),
    ...bands.flatMap(({ variant }) => (variant ? `variants.${variant}` : [])),
    ...timepoints.map(({ id }) => `timepoints.${id}`),
    ...(requires ? [`requirements.${requires.id}`] : []),
  ];
  return [
    ...own.map((key) => required(`calculators.${calculator.id}.${key}`)),
    optional(`calculators.${calculator.id}.formulaNote`),
    ...calculator.inputs.map(({ code }) => optional(inputHintKeys(code, calculator))),
    ...calculator.steps.map((step) => required(stepLabelKeys(calculator, step, 'SI'))),
    ...['warnings', 'sections'].flatMap((kind) =>
      (calculator[kind] ?? []).map(({ id }) => required(ownOrSharedKeys(calculator, kind, id))),
    ),
  ];
}

const LOOK_UPS = [
  ...CALCULATOR_GROUPS.map((group) => required(`clinical.groups.${group}`)),
  ...INPUT_GROUPS.map((group) => required(`clinical.sections.${group}`)),
  ...SCORE_SETS.map(({ id }) => required(`clinical.sets.${id}`)),
  ...Object.entries(INPUTS).flatMap(inputLookUps),
  ...CALCULATORS.flatMap(calculatorLookUps),
];

test('every text that a declaration needs exists in English', () => {
  expect(LOOK_UPS.filter((lookUp) => lookUp.isRequired && !found(lookUp))).toEqual([]);
});

test('every English clinical text is used', () => {
  const used = new Set(LOOK_UPS.map(found));
  expect([...ENGLISH.keys()].filter((key) => !used.has(key))).toEqual([]);
});

test('no clinical text is blank or has a placeholder', () => {
  expect([...ENGLISH].filter(([, text]) => text.trim() === '' || text.includes('{{'))).toEqual([]);
});

test.each(['urea', 'urea48h'])('%s is labelled BUN in conventional units only', (code) => {
  const labelIn = (system) => ENGLISH.get(found({ keys: inputLabelKeys(code, system) }));
  expect(labelIn('conventional')).toContain('BUN (urea nitrogen)');
  expect(labelIn('SI')).toMatch(/^Urea/);
});
