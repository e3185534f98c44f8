import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { LANGUAGE_CODES } from '@/domain/languages';
import { flattenTexts } from '../../test/flatten-texts';

const FOLDER = new URL('locales/', import.meta.url);

function textsOf(language) {
  const files = readdirSync(new URL(language, FOLDER)).filter((file) => file.endsWith('.json'));
  const read = (file) => JSON.parse(readFileSync(new URL(`${language}/${file}`, FOLDER), 'utf8'));
  return new Map(files.flatMap((file) => flattenTexts(read(file), [file.replace('.json', '')])));
}

const ENGLISH = textsOf('en');
const PLACEHOLDER = /\{\{.*?\}\}/g;
const UNIT =
  /(?<![A-Za-z])(?:(?:[mµ]?g|[mµ]mol|mEq|mL|U|10⁹)\/(?:[dµ]?L|kg)|mg|mL|mmHg|kPa|°[CF])(?![A-Za-z])/g;

const found = (pattern) => (text) => (text.match(pattern) ?? []).sort();
/** Either decimal separator will do. */
const numbers = (text) => found(/\d+(?:\.\d+)?/g)(text.replace(/(\d),(\d)/g, '$1.$2'));
const ordinaryWords = (text) =>
  text
    .replace(PLACEHOLDER, ' ')
    .replace(UNIT, ' ')
    .match(/\b[A-Z]?[a-z]{2,}\b/g) ?? [];

/** Search words keep their English terms on purpose, and the app's name is a name. */
const MAY_STAY_ENGLISH = /\.keywords$|^common\.appName$/;

function isLeftInEnglish(english, translated) {
  const words = ordinaryWords(english);
  if (translated === english) return words.filter((word) => /^[a-z]/.test(word)).length >= 2;
  const translatedWords = ` ${ordinaryWords(translated).join(' ')} `;
  return words.some(
    (_, at) => at + 5 <= words.length && translatedWords.includes(` ${words.slice(at, at + 5).join(' ')} `),
  );
}

test('no text needs plural rules, which Hermes lacks', () => {
  expect(
    [...ENGLISH].filter(
      ([key, text]) => /_(zero|one|two|few|many|other)$/.test(key) || text.includes('{{count'),
    ),
  ).toEqual([]);
});

describe.each(LANGUAGE_CODES.filter((language) => language !== 'en'))('%s', (language) => {
  const pairs = () =>
    [...textsOf(language)].map(([key, text]) => ({ key, english: ENGLISH.get(key) ?? '', text }));

  test('has exactly the English keys, all filled, and loads every file', async () => {
    const texts = textsOf(language);
    expect([...ENGLISH.keys()].filter((key) => !texts.get(key)?.trim())).toEqual([]);
    expect([...texts.keys()].filter((key) => !ENGLISH.has(key))).toEqual([]);
    expect(new Map(flattenTexts({ ...(await import(`./locales/${language}/index.ts`)) })).size).toBe(
      ENGLISH.size,
    );
  });

  test.each([
    ['placeholders', found(PLACEHOLDER)],
    ['numbers', numbers],
    ['units', found(UNIT)],
    ['comparison signs', found(/[<>≤≥×]/g)],
  ])('keeps the %s of every text', (_, extract) => {
    const compared = pairs().filter(({ key }) => !key.endsWith('.keywords'));
    expect(compared.filter(({ english, text }) => extract(english).join() !== extract(text).join())).toEqual(
      [],
    );
  });

  test('leaves no sentence in English', () => {
    expect(
      pairs().filter(
        ({ key, english, text }) => !MAY_STAY_ENGLISH.test(key) && isLeftInEnglish(english, text),
      ),
    ).toEqual([]);
  });

  test('tells BUN from whole urea', () => {
    const texts = textsOf(language);
    for (const code of ['urea', 'urea48h']) {
      expect(texts.get(`inputs.${code}.label`)).toContain('BUN');
      expect(texts.get(`inputs.${code}.labelSI`)).not.toContain('BUN');
    }
  });
});
