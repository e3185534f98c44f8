import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import cases from '../../cases/surveillance.json';
import { assess, DYSPLASIA_GRADES, HISTOLOGIES, RULE_TABLES, runSurveillanceCase } from '.';

const polyp = (sizeMm, histology, changes = {}) => ({
  sizeMm,
  histology,
  dysplasia: 'none',
  piecemeal: false,
  ...changes,
});
const times = (count, one) => Array(count).fill(one);
const clean = (polyps) => ({ prepAdequate: true, complete: true, polyps });

test('there are 52 reference cases', () => expect(cases).toHaveLength(52));

test.each(cases)('$why', ({ findings, usmstf, esge, differs }) => {
  expect(runSurveillanceCase({ findings })).toEqual({ usmstf, esge, differs });
});

describe('properties', () => {
  const anyPolyp = (histologies) =>
    fc.record({
      sizeMm: fc.oneof(fc.integer({ min: 1, max: 9 }), fc.constantFrom(9, 10, 19, 20, 200)),
      histology: fc.constantFrom(...histologies),
      dysplasia: fc.constantFrom('none', 'none', ...DYSPLASIA_GRADES),
      piecemeal: fc.boolean(),
    });
  // Runs of one polyp reach the rules that count.
  const runsOf = (histologies) =>
    fc
      .array(fc.tuple(fc.integer({ min: 1, max: 12 }), anyPolyp(histologies)), { maxLength: 4 })
      .map((runs) => runs.flatMap(([count, one]) => times(count, one)));
  const LESIONS = HISTOLOGIES.slice(0, 6);
  const polypLists = fc.oneof(runsOf(LESIONS), runsOf(HISTOLOGIES));
  const RUNS = { numRuns: 1000 };

  test('the order of the polyps never matters', () => {
    const shuffled = polypLists.chain((list) =>
      fc.tuple(fc.constant(list), fc.shuffledSubarray(list, { minLength: list.length })),
    );
    fc.assert(
      fc.property(shuffled, ([list, other]) => {
        expect(assess(clean(other))).toEqual(assess(clean(list)));
      }),
      RUNS,
    );
  });

  test('an interval is always one that its own guideline prints', () => {
    fc.assert(
      fc.property(polypLists, (list) => {
        const { usmstf, esge } = assess(clean(list));
        for (const [column, table] of [
          [usmstf, RULE_TABLES.USMSTF],
          [esge, RULE_TABLES.ESGE],
        ]) {
          expect(column.rules).not.toEqual([]);
          if (column.kind !== 'interval') continue;
          const { minMonths, maxMonths } = column;
          expect(table.intervals.find(({ id }) => id === column.rules[0])).toMatchObject({
            minMonths,
            maxMonths,
          });
        }
      }),
      RUNS,
    );
  });

  test('one more lesion never lengthens an interval', () => {
    const monthsOf = ({ kind, minMonths }) => (kind === 'screening' ? Infinity : minMonths);
    fc.assert(
      fc.property(runsOf(LESIONS), anyPolyp(LESIONS), (list, extra) => {
        const [before, after] = [list, [...list, extra]].map((polyps) => assess(clean(polyps)));
        for (const name of ['usmstf', 'esge']) {
          if (before[name].kind === 'out-of-scope' || after[name].kind === 'out-of-scope') continue;
          expect(monthsOf(after[name])).toBeLessThanOrEqual(monthsOf(before[name]));
        }
      }),
      RUNS,
    );
  });
});

test('every rule that ties for the shortest is given', () => {
  expect(assess(clean([polyp(12, 'villous-adenoma'), polyp(12, 'hyperplastic')])).usmstf.rules).toEqual([
    'us-adenoma-large',
    'us-adenoma-villous',
  ]);
});

const PIECEMEAL = { piecemeal: true };
test.each([
  ['nothing', [], ['us-screening-test'], []],
  [
    'cancer beside a big piecemeal lesion',
    [polyp(8, 'cancer'), polyp(20, 'tubular-adenoma', PIECEMEAL)],
    ['cancer', 'site-check'],
    ['cancer', 'site-check'],
  ],
  ['10 adenomas', times(10, polyp(4, 'tubular-adenoma')), [], ['esge-genetics']],
  [
    '11 adenomas and one pending',
    [...times(11, polyp(4, 'tubular-adenoma')), polyp(4, 'pending')],
    ['us-genetics'],
    ['esge-genetics'],
  ],
  [
    'a big piecemeal adenoma',
    [polyp(20, 'tubular-adenoma', PIECEMEAL)],
    ['us-after-piecemeal'],
    ['esge-after-piecemeal'],
  ],
  [
    'a big piecemeal hyperplastic polyp',
    [polyp(20, 'hyperplastic', PIECEMEAL)],
    ['us-after-piecemeal', 'us-piecemeal-type'],
    ['esge-after-piecemeal'],
  ],
  [
    'piecemeal at 19 mm',
    [polyp(19, 'tubular-adenoma', PIECEMEAL)],
    ['piecemeal-under-20'],
    ['piecemeal-under-20'],
  ],
  ['a large hyperplastic polyp', [polyp(10, 'hyperplastic')], ['us-hp-large'], []],
  [
    'mixed findings',
    [polyp(4, 'tubular-adenoma'), polyp(4, 'sessile-serrated')],
    ['mixed'],
    ['mixed', 'esge-no-programme'],
  ],
  [
    'a dysplastic hyperplastic polyp',
    [polyp(4, 'hyperplastic', { dysplasia: 'low' })],
    ['hp-dysplasia'],
    ['hp-dysplasia'],
  ],
  ['a small traditional serrated adenoma', [polyp(4, 'traditional-serrated')], [], ['esge-tsa']],
  ['a large traditional serrated adenoma', [polyp(10, 'traditional-serrated')], [], []],
  [
    'five small sessile serrated lesions',
    times(5, polyp(5, 'sessile-serrated')),
    [],
    ['esge-serrated-count', 'esge-no-programme'],
  ],
  [
    'five serrated lesions, two large',
    [...times(3, polyp(5, 'hyperplastic')), ...times(2, polyp(10, 'sessile-serrated'))],
    ['serrated-polyposis'],
    ['serrated-polyposis'],
  ],
])('the notes for %s', (_, polyps, usmstfNotes, esgeNotes) => {
  const { usmstf, esge } = assess(clean(polyps));
  expect([usmstf.notes, esge.notes]).toEqual(
    [usmstfNotes, esgeNotes].map((ids) => ids.map((id) => `note-${id}`)),
  );
});

test.each([
  [null, /findings must be an object/],
  [{ complete: true, polyps: [] }, /prepAdequate must be one of true, false, not none given/],
  ...[0, 201, 5.5, '5'].map((size) => [
    clean([polyp(size, 'hyperplastic')]),
    /sizeMm must be a whole number from 1 to 200/,
  ]),
  [clean([polyp(5, 'adenoma')]), /polyps\[0\].histology must be one of/],
  [clean([polyp(5, 'tubular-adenoma', { count: 6 })]), /Unknown field: polyps\[0\].count/],
  [clean(times(201, polyp(5, 'hyperplastic'))), /at most 200 polyps/],
])('bad case %# is refused with its cause', (findings, message) => {
  expect(runSurveillanceCase({ findings })).toEqual({ error: expect.stringMatching(message) });
});
