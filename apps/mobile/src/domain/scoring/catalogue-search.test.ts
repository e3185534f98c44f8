import { expect, test } from 'vitest';
import calculators from '../../i18n/locales/en/calculators.json';
import { searchCatalogue } from './catalogue-search';

const ITEMS = Object.entries(calculators).map(([id, { name, keywords, purpose }]) => ({
  id,
  name,
  description: `${keywords} ${purpose}`,
}));
const search = (query) => searchCatalogue(ITEMS, query).map(({ id }) => id);

test.each([
  ['GBS', 'glasgow-blatchford'],
  ['ctp', 'child-pugh'],
  ['child pugh', 'child-pugh'],
  ['CHILDPUGH', 'child-pugh'],
  ['fib4', 'fib-4'],
  [' Méld-na ', 'meld-na'],
  ['crohns diary', 'cdai'],
  ['r', 'r-ratio'],
])('"%s" finds %s first', (query, id) => {
  expect(search(query)[0]).toBe(id);
});

test('a purpose finds every calculator for it', () => {
  expect(search('alcohol')).toEqual(expect.arrayContaining(['maddrey', 'lille', 'abic', 'gahs']));
});

test('pattern characters are just text', () => {
  expect(search('(*')).toEqual([]);
});
