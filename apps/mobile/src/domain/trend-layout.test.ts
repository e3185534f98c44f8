import { CALCULATORS, findCalculator, inRange, resultDecimals, roundTo } from '@gi/clinical';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { byVariant, sharedScale } from './score-series';
import { clearestPlace, layOutTrend, nearestDot, valueTicks } from './trend-layout';

const PLOT = { left: 30, right: 330, top: 10, bottom: 170 };
const layOut = (points, bands = [], step = 0.01) =>
  layOutTrend(
    points,
    bands,
    valueTicks(
      points.map(({ value }) => value),
      bands,
      step,
    ),
    PLOT,
  );
const dateOf = (day) => new Date(Date.UTC(2020, 0, 1 + day)).toISOString().slice(0, 10);
const scoreIn = (calculatorId, band) => ({ calculatorId, band });

const series = fc
  .array(fc.tuple(fc.nat(3000), fc.integer({ min: -200_000, max: 200_000 })), {
    minLength: 1,
    maxLength: 500,
    size: 'max',
  })
  .map((pairs) =>
    pairs.sort(([a], [b]) => a - b).map(([day, value]) => ({ date: dateOf(day), value: value / 100 })),
  );

test('every point of any series lies inside the plot, in the order of time', () => {
  fc.assert(
    fc.property(series, (points) => {
      const { dots } = layOut(points);
      return dots.every(
        ({ x, y }, index) =>
          x > (dots[index - 1]?.x ?? PLOT.left) - 1e-9 && x < PLOT.right && y > PLOT.top && y <= PLOT.bottom,
      );
    }),
  );
});

test('the value axis is a few even steps that span the values', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: -1e6, max: 1e6 }), { minLength: 1 }),
      fc.constantFrom(1, 100),
      (wholes, divisor) => {
        const values = wholes.map((value) => value / divisor);
        const ticks = valueTicks(values, [], 1 / divisor);
        expect(ticks.length).toBeGreaterThanOrEqual(2);
        expect(ticks.length).toBeLessThanOrEqual(8);
        expect(ticks[0]).toBeLessThanOrEqual(Math.min(...values));
        expect(ticks.at(-1)).toBeGreaterThan(Math.max(...values));
        if (Math.min(...values) >= 0) expect(ticks[0]).toBeGreaterThanOrEqual(0);
        if (divisor === 1) expect(ticks.every(Number.isInteger)).toBe(true);
      },
    ),
  );
});

test('distance along the axis is time, not order', () => {
  const { dots, dateAxis } = layOut([0, 10, 100].map((day) => ({ date: dateOf(day), value: 1 })));
  expect((dots[1].x - dots[0].x) / (dots[2].x - dots[0].x)).toBeCloseTo(0.1);
  expect(dateAxis.map(({ date }) => date)).toEqual([0, 50, 100].map(dateOf));
  expect(dateAxis[1].x).toBeCloseTo(180);
});

test('a lone zero stands in the middle, above its date', () => {
  const { dots, dateAxis, valueAxis } = layOut([{ date: '2027-01-06', value: 0 }], [], 1);
  expect(dots[0]).toMatchObject({ x: 180, y: PLOT.bottom });
  expect(dateAxis).toEqual([{ date: '2027-01-06', x: 180 }]);
  expect(valueAxis.map(({ value }) => value)).toEqual([0, 1]);
});

test('values of one day share a place unless they have times, and a tap tells them apart by height', () => {
  const sameDay = [4, 9, 6].map((value) => ({ date: '2027-01-06', value }));
  const { dots } = layOut(sameDay);
  expect(dots.map(({ x }) => x)).toEqual([180, 180, 180]);
  for (const dot of dots) expect(nearestDot(dots, 40, dot.y + 2)).toBe(dot);

  const timed = layOut(
    sameDay.map((point, index) => ({ ...point, time: ['06:00', '09:00', '18:00'][index] })),
  ).dots;
  expect((timed[1].x - timed[0].x) / (timed[2].x - timed[0].x)).toBeCloseTo(0.25);
});

test.each(CALCULATORS)('$id: a result is drawn on the stripe of its own band', (calculator) => {
  const decimals = resultDecimals(calculator);
  for (const band of calculator.bands) {
    const scale = sharedScale(calculator, [scoreIn(calculator.id, band.id)]);
    const edges = Object.values(band.range);
    const step = 10 ** -decimals;
    const values = edges
      .flatMap((edge) => [-step, 0, step].map((offset) => roundTo(edge + offset, decimals)))
      .filter((value) => inRange(value, band.range));
    expect(values).not.toEqual([]);
    for (const value of values) {
      const { dots, stripes } = layOut([{ date: '2027-01-06', value }], scale, step);
      const stripe = stripes.find((each) => each.band === band);
      expect(dots[0].y).toBeGreaterThanOrEqual(stripe.top - 1e-9);
      expect(dots[0].y).toBeLessThanOrEqual(stripe.bottom + 1e-9);
      expect([stripes[0].bottom, stripes.at(-1).top]).toEqual([PLOT.bottom, PLOT.top]);
    }
  }
});

test('Rockall before and after endoscopy are two series, each with its own bands', () => {
  const rockall = findCalculator('rockall');
  const scores = ['pre-endoscopy-high', 'high', 'pre-endoscopy-low'].map((band) => scoreIn('rockall', band));
  const [before, after] = byVariant(rockall, scores);
  expect([before, after]).toEqual([[scores[0], scores[2]], [scores[1]]]);
  expect(sharedScale(rockall, after).map(({ id }) => id)).toEqual(['low', 'intermediate', 'high']);
});

test('results judged on different scales get no shading', () => {
  const scores = ['no-aclf', 'intermediate'].map((band) => scoreIn('clif-c-aclf', band));
  expect(sharedScale(findCalculator('clif-c-aclf'), scores)).toEqual([]);
});

test("a band's name moves out of the line's way", () => {
  const rising = [
    { x: 42, y: 150 },
    { x: 318, y: 30 },
  ];
  expect(clearestPlace(rising, 30, PLOT).anchor).toBe('start');
  expect(clearestPlace(rising, 140, PLOT).anchor).toBe('middle');
});
