import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { atNoon, clinicalDateProblem, daysBetween, isCalendarDate, toCalendarDate } from './calendar';

const DAY_MS = 24 * 60 * 60 * 1000;
const dayNumber = fc.integer({ min: -25_567, max: 25_000 });
const dateOf = (day) => new Date(day * DAY_MS).toISOString().slice(0, 10);

afterEach(() => vi.unstubAllEnvs());

describe.each(['America/Los_Angeles', 'Pacific/Auckland', 'America/Sao_Paulo', 'Asia/Kathmandu'])(
  'in %s',
  (zone) => {
    test('a date comes back from the picker as it went in', () => {
      vi.stubEnv('TZ', zone);
      fc.assert(fc.property(dayNumber, (day) => toCalendarDate(atNoon(dateOf(day))) === dateOf(day)));
    });

    test('days are counted whole across daylight saving', () => {
      vi.stubEnv('TZ', zone);
      fc.assert(fc.property(dayNumber, dayNumber, (a, b) => daysBetween(dateOf(a), dateOf(b)) === b - a));
    });
  },
);

test.each([
  ['America/Los_Angeles', '2027-01-06T07:30:00Z', '2027-01-05'],
  ['Pacific/Auckland', '2027-01-05T11:30:00Z', '2027-01-06'],
])('today in %s at %s is %s', (zone, instant, date) => {
  vi.stubEnv('TZ', zone);
  expect(toCalendarDate(new Date(instant))).toBe(date);
});

test.each(['', '2027-02-29', '2027-13-01', '2027-1-6', '06/01/2027', '0027-01-06', '2027-01-06T00:00'])(
  '"%s" is not a date',
  (text) => {
    expect(isCalendarDate(text)).toBe(false);
  },
);

test.each([
  ['2027-01-06', undefined],
  ['2024-02-29', undefined],
  ['1960-01-01', undefined],
  ['2027-01-07', 'date-future'],
  ['1959-12-31', 'date-before-birth'],
  ['', 'date-missing'],
])('on 6 January 2027, for a patient born in 1960, "%s" gives %s', (date, problem) => {
  expect(clinicalDateProblem(date, '2027-01-06', 1960)).toBe(problem);
});
