import fc from 'fast-check';
import { expect, test } from 'vitest';
import { patientSchema } from './patient';

const VALID = { label: 'A-1', birthYear: '1960', sex: 'F', notes: '' };
const read = (changes, earliestRecord = undefined) =>
  patientSchema('2027-01-06', earliestRecord).safeParse({ ...VALID, ...changes });
const faults = (...args) => read(...args).error?.issues.map(({ message }) => message) ?? [];

test.each([
  [{ label: '   ' }, 'label-missing'],
  [{ label: 'x'.repeat(61) }, 'label-too-long'],
  [{ birthYear: '' }, 'birth-year'],
  [{ birthYear: '60' }, 'birth-year'],
  [{ birthYear: '1960.5' }, 'birth-year'],
  [{ sex: undefined }, 'sex-missing'],
  [{ notes: 'x'.repeat(20_001) }, 'note-too-long'],
])('fault %#: its message names the cause', (changes, message) => {
  expect(faults(changes)).toEqual([message]);
});

test('a label is counted in characters, and stored trimmed and composed', () => {
  expect(faults({ label: '𠮷'.repeat(60) })).toEqual([]);
  expect(read({ label: ' Mu\u0308ller ' }).data.label).toBe('Müller');
});

test('a year is read as people type it', () => {
  expect(read({ birthYear: ' １９６０ ' }).data.birthYear).toBe(1960);
});

test('a year of birth lies from 1900 to this year, and never after the earliest record', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1890, max: 2035 }),
      fc.integer({ min: 1900, max: 2026 }),
      (year, recorded) => {
        const expected =
          year < 1900 || year > 2027 ? ['birth-year'] : year > recorded ? ['birth-year-after-record'] : [];
        expect(faults({ birthYear: String(year) }, `${recorded}-12-31`)).toEqual(expected);
      },
    ),
  );
  expect(faults({ birthYear: '2027' })).toEqual([]);
});
