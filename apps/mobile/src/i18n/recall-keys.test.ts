import { createHash } from 'node:crypto';
import { findCalculator } from '@gi/clinical';
import { PROTOCOLS } from '@gi/clinical/protocols';
import { GATES, NOTES, RULE_TABLES } from '@gi/clinical/surveillance';
import { expect, test } from 'vitest';
import protocols from './locales/en/protocols.json';
import surveillance from './locales/en/surveillance.json';

const TABLES = Object.values(RULE_TABLES);
const INTERVALS = TABLES.flatMap(({ intervals }) => intervals);
const idsOf = (items) => items.map(({ id }) => id);

test('every rule and note has its text, and no text is left over', () => {
  const ids = idsOf([...GATES, ...INTERVALS, ...TABLES.flatMap(({ verdicts }) => verdicts), ...NOTES]);
  expect(Object.keys(surveillance.reasons).sort()).toEqual(ids.sort());
});

test('every interval is worded as the months that it stands for', () => {
  const worded = INTERVALS.map(({ minMonths, maxMonths }) => {
    const [perUnit, unit] = minMonths < 12 ? [1, 'months'] : [12, maxMonths === 12 ? 'year' : 'years'];
    const bounds = [...new Set([minMonths / perUnit, maxMonths / perUnit])];
    return [`${minMonths}-${maxMonths}`, `${bounds.join('–')} ${unit}`];
  });
  expect(surveillance.intervals).toEqual(Object.fromEntries(worded));
});

test.each(PROTOCOLS)('$id has a text for each step and links to real calculators', ({ id, steps }) => {
  expect(Object.keys(protocols.library[id].steps)).toEqual(idsOf(steps));
  expect(steps.flatMap((step) => step.calculators).filter((link) => !findCalculator(link))).toEqual([]);
});

// A session shows the bundled text for as long as the versions match, so new text needs a new version.
test('a protocol’s steps change only together with its version', () => {
  const fingerprint = (id) =>
    createHash('sha256').update(JSON.stringify(protocols.library[id].steps)).digest('hex').slice(0, 8);
  expect(PROTOCOLS.map(({ id, version }) => `${id} v${version} ${fingerprint(id)}`)).toEqual([
    'variceal-bleed v1 67a8ec76',
    'acute-pancreatitis v1 5ec40870',
    'non-variceal-upper-gi-bleed v1 59d0722c',
    'lower-gi-bleed v1 2f4bf9fa',
    'acute-severe-uc v1 37e46f14',
    'decompensated-cirrhosis v1 0191dd91',
  ]);
});
