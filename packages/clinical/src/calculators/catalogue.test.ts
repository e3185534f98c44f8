import { describe, expect, test } from 'vitest';
import { subjectsOf } from '../engine/conditions';
import { INPUT_GROUPS } from '../inputs/kinds';
import { INPUTS } from '../inputs/registry';
import { CALCULATORS, findCalculator } from './catalogue';
import { SCORE_SETS } from './sets';

const idsOf = (items) => items.map(({ id }) => id);
const codesOf = (inputs) => inputs.map(({ code }) => code);
const groupedByKind = (inputs) =>
  INPUT_GROUPS.flatMap((group) => codesOf(inputs).filter((code) => INPUTS[code].group === group));

/** The conditional inputs that a form in this order would show above a question that reveals them. */
function shownTooEarly(inputs, order) {
  return inputs.filter(({ code, when }) =>
    subjectsOf(when).some((subject) => !order.slice(0, order.indexOf(code)).includes(subject)),
  );
}

test('there are 30 calculators, and the five core ones are free', () => {
  expect(new Set(idsOf(CALCULATORS)).size).toBe(30);
  expect(idsOf(CALCULATORS.filter(({ tier }) => tier === 'free'))).toEqual([
    'meld-3',
    'child-pugh',
    'fib-4',
    'glasgow-blatchford',
    'harvey-bradshaw',
  ]);
});

test('the acute scores are those of bleeding, the pancreas, ACLF and alcohol-associated hepatitis', () => {
  const acuteGroups = CALCULATORS.filter(({ group }) => group === 'bleeding' || group === 'pancreas');
  expect(idsOf(CALCULATORS.filter(({ pace }) => pace === 'acute'))).toEqual([
    'clif-c-aclf',
    'clif-c-ad',
    'maddrey',
    'lille',
    'abic',
    'gahs',
    ...idsOf(acuteGroups),
  ]);
});

test('the latest labs fill only day 7 of Lille, and neither time of Ranson', () => {
  const latestOf = (id) => findCalculator(id).timepoints.filter(({ isLatest }) => isLatest);
  expect(latestOf('lille')).toMatchObject([{ fills: { bilirubinDay7: 'bilirubin' } }]);
  expect(latestOf('ranson')).toEqual([]);
});

describe.each(CALCULATORS)('$id', ({ inputs, sections, timepoints = [], steps, bands, figures = [] }) => {
  const formOrder = sections?.flatMap(({ codes }) => codes) ?? groupedByKind(inputs);

  test('its form has each input once, below the question that reveals it', () => {
    expect([...formOrder].sort()).toEqual([...new Set(codesOf(inputs))].sort());
    expect(shownTooEarly(inputs, formOrder)).toEqual([]);
    expect(shownTooEarly(inputs, codesOf(inputs))).toEqual([]);
  });

  // A condition on a misspelt name would never hold, and fail silently.
  test('it reads only its own inputs and earlier steps', () => {
    const known = codesOf(inputs);
    const expectKnown = (names) => expect(names.filter((name) => !known.includes(name))).toEqual([]);
    expectKnown(timepoints.flatMap(({ fills }) => Object.keys(fills)));
    for (const step of steps) {
      expectKnown([step, ...(step.rows ?? step.terms ?? [])].flatMap(({ when }) => subjectsOf(when)));
      expectKnown(step.of ?? []);
      expect(codesOf(inputs)).not.toContain(step.id);
      known.push(step.id);
    }
    expectKnown([...figures, ...bands.flatMap(({ when }) => subjectsOf(when))]);
  });
});

test.each(SCORE_SETS)('the set $id shows no input above the question that reveals it', ({ calculators }) => {
  const inputs = calculators.flatMap((calculator) => calculator.inputs);
  expect(shownTooEarly(inputs, groupedByKind(inputs))).toEqual([]);
});
