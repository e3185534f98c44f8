import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isReviewOverdue } from './review';

test.each([
  ['2027-01-06', '2026-12-31', false],
  ['2027-01-06', '2029-01-06', false],
  ['2027-01-06', '2029-01-07', true],
  ['2028-02-29', '2030-02-28', false],
  ['2028-02-29', '2030-03-01', true],
])('reviewed %s, on %s overdue is %s', (reviewDate, today, overdue) => {
  expect(isReviewOverdue(reviewDate, today)).toBe(overdue);
});

test('any review holds for 729 days and is overdue after 732', () => {
  const dayAfter2020 = (days) => new Date(Date.UTC(2020, 0, days)).toISOString().slice(0, 10);
  fc.assert(
    fc.property(fc.nat(20_000), (day) => {
      expect(isReviewOverdue(dayAfter2020(day), dayAfter2020(day + 729))).toBe(false);
      expect(isReviewOverdue(dayAfter2020(day), dayAfter2020(day + 732))).toBe(true);
    }),
  );
});
