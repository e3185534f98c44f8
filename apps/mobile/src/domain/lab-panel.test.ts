import { ANALYTE_CODES, displayLimits, toCanonical, UNIT_SYSTEMS } from '@gi/clinical';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { ANALYTE_ORDER, entriesOf, labValuesSchema, panelFormSchema, valuesOf } from './lab-panel';
import { offersFor } from './panel-offers';
import { parseTimeOfDay } from './time-of-day';

const typed = (text, typedIn = 'conventional') => ({ text, typedIn });
const read = (changes) =>
  panelFormSchema({ today: '2027-01-06', birthYear: 1960 }, 'conventional').safeParse({
    date: '2027-01-06',
    time: '',
    values: { bilirubin: typed('2') },
    ...changes,
  });

test('the editor shows every analyte once', () => {
  expect([...ANALYTE_ORDER].sort()).toEqual([...ANALYTE_CODES].sort());
});

test('typed values are stored in SI, and empty fields are left out', () => {
  const values = { bilirubin: typed('2,0'), crp: typed('0'), inr: typed(' ') };
  expect(read({ values }).data).toEqual({
    date: '2027-01-06',
    time: null,
    values: { bilirubin: 34.2, crp: 0 },
  });
});

test.each([
  [{ values: {} }, 'panel-empty'],
  [{ values: { inr: typed('') } }, 'panel-empty'],
  [{ values: { inr: typed('1'), bilirubin: typed('171') } }, 'panel-invalid'],
  [{ date: '2027-01-07' }, 'date-future'],
  [{ date: '1959-12-31' }, 'date-before-birth'],
  [{ date: '' }, 'date-missing'],
  [{ time: '25:00' }, 'time-of-day'],
])('%j is refused with %s', (changes, message) => {
  expect(read(changes).error.issues.map((issue) => issue.message)).toEqual([message]);
});

test.each([null, [], { age: 40 }, { inr: '1' }, { inr: NaN }, { inr: 99 }])(
  '%j is not what a panel holds',
  (values) => {
    expect(labValuesSchema.safeParse(values).success).toBe(false);
  },
);

test('an untouched value is saved exactly, whichever units it is shown in', () => {
  const system = fc.constantFrom(...UNIT_SYSTEMS);
  fc.assert(
    fc.property(
      fc.constantFrom(...ANALYTE_CODES),
      system,
      system,
      fc.nat(1000),
      (code, typedIn, shownIn, share) => {
        const { min, max } = displayLimits(code, typedIn);
        const values = {
          [code]: toCanonical(code, Number((min + ((max - min) * share) / 1000).toFixed(2)), typedIn),
        };
        expect(valuesOf(entriesOf(values), shownIn)).toEqual(values);
      },
    ),
  );
});

describe('a time of day', () => {
  test.each([
    ['8:30', '08:30'],
    ['830', '08:30'],
    ['8', '08:00'],
    ['8h', '08:00'],
    ['8.30 PM', '20:30'],
    ['12:05 a.m.', '00:05'],
    ['12 pm', '12:00'],
    ['２３：３０', '23:30'],
    ['24:00', undefined],
    ['8:60', undefined],
    ['8:3', undefined],
    ['13 pm', undefined],
    ['noon', undefined],
  ])('"%s" is %s', (text, time) => {
    expect(parseTimeOfDay(text)).toBe(time);
  });

  test('is the same with any separator', () => {
    const padded = (max) => fc.nat(max).map((value) => String(value).padStart(2, '0'));
    fc.assert(
      fc.property(
        padded(23),
        fc.constantFrom('', ':', '.', ',', 'h', ' '),
        padded(59),
        (hour, separator, minute) => parseTimeOfDay(hour + separator + minute) === `${hour}:${minute}`,
      ),
    );
  });
});

describe('the scores that a panel can feed', () => {
  const panelOf = (...codes) => Object.fromEntries(codes.map((code) => [code, 1]));

  test('need every one of their labs', () => {
    const meld = ['bilirubin', 'creatinine', 'inr', 'sodium', 'albumin'];
    expect(offersFor(panelOf(...meld))).toEqual(
      expect.arrayContaining(['cirrhosis', 'meld-3', 'child-pugh']),
    );
    expect(offersFor(panelOf(...meld))).not.toContain('fib-4');
    for (const missing of meld) {
      expect(offersFor(panelOf(...meld.filter((code) => code !== missing)))).not.toContain('meld-3');
    }
    expect(offersFor(panelOf('crp', 'calprotectin'))).toEqual([]);
  });

  test('include Lille for its day 7, and never Ranson, whose panels the user must place', () => {
    expect(offersFor(panelOf('bilirubin'))).toEqual(['lille']);
    expect(offersFor(panelOf(...ANALYTE_CODES))).not.toContain('ranson');
  });
});
