import { inRange, snap, type Range } from '@gi/clinical';
import { addDays } from 'date-fns/addDays';
import { atNoon, daysBetween, toCalendarDate, type CalendarDate } from './calendar';

export interface Measurement {
  date: CalendarDate;
  /** `HH:MM`. Without one, it stands at the start of its day, where it also sorts. */
  time?: string | null;
  value: number;
}

export interface Plot {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

const STEPS_WANTED = 4;
/** Keeps the first and last points clear of the plot's sides. */
const SIDE_INSET = 12;
/** Enough to tell a label from the line. */
const LABEL_ROOM = 12;
const WIDTH_FOR_THREE_DATES = 280;

const lowerEdge = ({ from, above }: Range) => from ?? above;
const upperEdge = ({ to, below }: Range) => to ?? below;

/** Round values, lowest first, that span the values and the bands they fall in. */
export function valueTicks(
  values: readonly number[],
  bands: readonly { range: Range }[],
  smallestStep: number,
): number[] {
  const edges = bands
    .filter(({ range }) => values.some((value) => inRange(value, range)))
    .flatMap(({ range }) => [lowerEdge(range) ?? [], upperEdge(range) ?? []].flat());
  const lowest = Math.min(...values, ...edges);
  const highest = Math.max(...values, ...edges);
  const margin = (highest - lowest || Math.abs(highest) || 1) * 0.08;
  // The axis never suggests a negative value for something that has none.
  const from = lowest >= 0 ? Math.max(0, lowest - margin) : lowest - margin;
  const to = highest + margin;

  const rough = Math.max((to - from) / STEPS_WANTED, smallestStep);
  const power = 10 ** Math.floor(Math.log10(rough));
  const step = power * ([1, 2, 5].find((multiple) => multiple * power * 1.25 >= rough) ?? 10);
  const first = Math.floor(from / step);
  return Array.from({ length: Math.ceil(to / step) - first + 1 }, (_, index) => snap((first + index) * step));
}

function dayFraction(time: Measurement['time']): number {
  return time ? (Number(time.slice(0, 2)) * 60 + Number(time.slice(3))) / (24 * 60) : 0;
}

/** Places a series, oldest first and not empty, on a true time axis, with its bands (lowest first) behind it. */
export function layOutTrend<Point extends Measurement, Band extends { range: Range }>(
  points: readonly Point[],
  bands: readonly Band[],
  ticks: readonly number[],
  plot: Plot,
) {
  const firstDate = points[0]?.date ?? '';
  const momentOf = ({ date, time }: Measurement) => daysBetween(firstDate, date) + dayFraction(time);
  const moments = points.map(momentOf);
  const [start = 0, end = 0] = [moments[0], moments.at(-1)];
  const width = plot.right - plot.left;
  const x = (moment: number) =>
    plot.left +
    (end > start ? SIDE_INSET + ((moment - start) / (end - start)) * (width - 2 * SIDE_INSET) : width / 2);

  const [lowest = 0, highest = 1] = [ticks[0], ticks.at(-1)];
  const y = (value: number) =>
    plot.bottom - Math.min(1, Math.max(0, (value - lowest) / (highest - lowest))) * (plot.bottom - plot.top);

  // Bands of whole points leave a gap, as from 9 to 10, and meet in the middle of it.
  const borderBelow = (index: number) => {
    const [lower, upper] = [bands[index - 1], bands[index]];
    if (!lower || !upper) return lower ? highest : lowest;
    return ((upperEdge(lower.range) ?? highest) + (lowerEdge(upper.range) ?? lowest)) / 2;
  };
  const stripes = bands
    .map((band, index) => ({ band, top: y(borderBelow(index + 1)), bottom: y(borderBelow(index)) }))
    .filter(({ top, bottom }) => bottom > top);

  const lastDay = Math.floor(end);
  const hasMiddle = width >= WIDTH_FOR_THREE_DATES && (lastDay % 2 === 0 || lastDay > 20);
  const days = [...new Set([0, hasMiddle ? Math.round(lastDay / 2) : 0, lastDay])];

  return {
    dots: points.map((point, index) => ({ point, x: x(moments[index] ?? 0), y: y(point.value) })),
    stripes,
    valueAxis: ticks.map((value) => ({ value, y: y(value) })),
    dateAxis: days.map((day) => ({
      date: toCalendarDate(addDays(atNoon(firstDate), day)),
      x: x(lastDay === 0 ? (start + end) / 2 : day === 0 ? start : day === lastDay ? end : day),
    })),
  };
}

/** The height of the line at `x`, or undefined beyond its ends. */
function lineAt(dots: readonly { x: number; y: number }[], x: number): number | undefined {
  const next = dots.findIndex((dot) => dot.x >= x);
  const [from, to] = [dots[next - 1], dots[next]];
  return from && to && from.y + ((x - from.x) / (to.x - from.x)) * (to.y - from.y);
}

/** Where a label at height `y` is farthest from the line: at the plot's start, middle or end. */
export function clearestPlace(dots: readonly { x: number; y: number }[], y: number, { left, right }: Plot) {
  const third = (right - left) / 3;
  const place = (anchor: 'start' | 'middle' | 'end', index: number, x: number) => {
    const samples = [0.15, 0.5, 0.85].map(
      (share) => lineAt(dots, left + (index + share) * third) ?? Infinity,
    );
    const within = dots.filter((dot) => Math.floor((dot.x - left) / third) === index).map((dot) => dot.y);
    const heights = [...samples, ...within];
    const crosses =
      heights.some((height) => height < y) && heights.some((height) => height > y && height < Infinity);
    return { anchor, x, room: crosses ? 0 : Math.min(...heights.map((height) => Math.abs(height - y))) };
  };
  return [
    place('start', 0, left + 6),
    place('middle', 1, (left + right) / 2),
    place('end', 2, right - 2 * SIDE_INSET),
  ].reduce((best, other) => (best.room < LABEL_ROOM && other.room > best.room ? other : best));
}

/** The dot that a tap means. Height counts for little, so that a tap above or below a dot still finds it. */
export function nearestDot<Dot extends { x: number; y: number }>(
  dots: readonly Dot[],
  x: number,
  y: number,
): Dot {
  const distance = (dot: Dot) => Math.hypot(dot.x - x, (dot.y - y) / 4);
  return dots.reduce((nearest, dot) => (distance(dot) <= distance(nearest) ? dot : nearest));
}
