import fc from 'fast-check';
import { expect, test } from 'vitest';
import { foldText } from './search-text';

test.each([
  ['Müller', 'muller'],
  ['Иван', 'иван'],
  ['Пётр', 'петр'],
  ['IŞIK', 'ışık'],
  ['İpek', 'ipek'],
  ['Straße', 'STRASSE'],
  ['ΟΔΥΣΣΕΥΣ', 'Οδυσσεύς'],
  ['Łukasz Søren', 'lukasz soren'],
  ['O’Neil', "o'neil"],
  ['ＧＩ－１２', 'gi-12'],
  ['ﾔﾏﾀﾞ', 'ヤマダ'],
  ['  Bed \u00a0 12 ', 'bed 12'],
])('"%s" and "%s" are the same to a search', (label, typed) => {
  expect(foldText(label)).toBe(foldText(typed));
});

const text = fc.string({ unit: 'grapheme' });

test('the Unicode form that a keyboard chooses makes no difference', () => {
  fc.assert(
    fc.property(text, (label) => foldText(label.normalize('NFC')) === foldText(label.normalize('NFD'))),
  );
});

test('every start of a label finds it', () => {
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...'aÄßΣσİıЁ山 -%_'), { maxLength: 12 }),
      fc.nat(12),
      (letters, length) => foldText(letters.join('')).startsWith(foldText(letters.slice(0, length).join(''))),
    ),
  );
});
