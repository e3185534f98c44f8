import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mustLock } from './lock';

const LEFT = { wall: 1_800_000_000_000, monotonic: 5000 };
const locksAfter = (wall, monotonic) =>
  mustLock(LEFT, { wall: LEFT.wall + wall, monotonic: LEFT.monotonic + monotonic }, 60);

test.each([
  ['exactly 60 s', 60_000, 60_000, false],
  ['just over 60 s', 60_001, 60_001, true],
  ['a small clock correction', 9000, 10_000, false],
  ['an hour asleep', 3_600_000, 1000, true],
  ['half a minute, with the clock set back to the start', 0, 30_000, true],
  ['sleep, with the clock set back too far', -60_000, 1000, true],
])('%s', (_, wall, monotonic, locks) => {
  expect(locksAfter(wall, monotonic)).toBe(locks);
});

test('no setting of the clock hides more than 60 s awake', () => {
  fc.assert(fc.property(fc.integer(), fc.integer({ min: 60_001 }), locksAfter));
});
