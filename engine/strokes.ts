import { memoised, sum } from "./collections";

/** From 0 to 1 across the canvas. */
export type Point = [x: number, y: number];
export type Stroke = Point[];

const TOLERANCE = 0.15;
const ANGLE = Math.PI / 4;
/** A hand cannot aim a dot as well as a line. */
const SHORT_STROKE_ANGLE = (Math.PI * 5) / 12;
const SHORTEST_SHARE = 0.25;
const SAMPLES = 12;

const minus = (a: Point, b: Point): Point => [a[0] - b[0], a[1] - b[1]];
const distance = (a: Point, b: Point) => ((a[0] - b[0]) ** 2 + (a[1] - b[1]) ** 2) ** 0.5;
const mean = (values: number[]) => sum(values) / (values.length || 1);
const centreOf = (points: Point[]): Point => [
  mean(points.map((point) => point[0])),
  mean(points.map((point) => point[1])),
];
const segmentLengths = (stroke: Stroke) => stroke.map((point, index) => distance(stroke[index - 1] ?? point, point));
const lengthOf = (stroke: Stroke) => sum(segmentLengths(stroke));

/** The point that lies `share` of the way along the stroke. */
export function pointAlong(stroke: Stroke, share: number, lengths = segmentLengths(stroke)): Point {
  let left = sum(lengths) * share;
  for (let index = 1; index < stroke.length; index++) {
    const from = stroke[index - 1];
    const to = stroke[index];
    const length = lengths[index];
    if (!from || !to || !length) continue;
    if (left <= length)
      return [from[0] + ((to[0] - from[0]) * left) / length, from[1] + ((to[1] - from[1]) * left) / length];
    left -= length;
  }
  return stroke.at(-1) ?? [0, 0];
}

// Every check compares against the same guide strokes again.
const resampled = memoised((stroke: Stroke) => {
  const lengths = segmentLengths(stroke);
  return Array.from({ length: SAMPLES }, (_, index) => pointAlong(stroke, index / (SAMPLES - 1), lengths));
});

function withinTolerance(drawn: Stroke, guide: Stroke): boolean {
  const [start, end, guideStart, guideEnd] = [drawn[0], drawn.at(-1), guide[0], guide.at(-1)];
  if (!start || !end || !guideStart || !guideEnd) return false;
  if (distance(start, guideStart) > TOLERANCE || distance(end, guideEnd) > TOLERANCE) return false;
  if (lengthOf(drawn) < lengthOf(guide) * SHORTEST_SHARE) return false;

  // A ring ends where it starts, so its direction is that of its first quarter.
  const isRing = distance(guideStart, guideEnd) < lengthOf(guide) / 5;
  const a = minus(isRing ? pointAlong(drawn, 0.25) : end, start);
  const b = minus(isRing ? pointAlong(guide, 0.25) : guideEnd, guideStart);
  const angle = Math.abs(Math.atan2(a[0] * b[1] - a[1] * b[0], a[0] * b[0] + a[1] * b[1]));
  return angle <= (Math.hypot(...b) < TOLERANCE ? SHORT_STROKE_ANGLE : ANGLE);
}

/** How far apart two strokes lie, plus how far apart they lie once centred, which measures shape alone. */
function misfit(drawn: Point[], guide: Point[]): number {
  const gaps = drawn.map((point, index) => minus(point, guide[index] ?? point));
  const shift = centreOf(gaps);
  return mean(gaps.map((gap) => distance(gap, [0, 0]) + distance(gap, shift)));
}

/**
 * Judges the last of the `drawn` strokes against the stroke due at that position. Start, end and direction
 * alone would accept many strokes drawn out of order, so it also fails if a later stroke fits it better.
 */
export function lastStrokePasses(drawn: Stroke[], reference: Stroke[]): boolean {
  const index = drawn.length - 1;
  const [stroke, due] = [drawn[index], reference[index]];
  if (!stroke || !due || !withinTolerance(stroke, due)) return false;

  // A writer whose earlier strokes sat to one side will put this one there too.
  const offsets = drawn
    .slice(0, -1)
    .map((earlier, at) => minus(centreOf(resampled(earlier)), centreOf(resampled(reference[at] ?? earlier))));
  const drift = centreOf([...offsets.slice(-3), [0, 0]]);
  const points = resampled(stroke).map((point) => minus(point, drift));
  const fit = misfit(points, resampled(due));
  return !reference.slice(index + 1).some((later) => misfit(points, resampled(later)) < fit);
}
