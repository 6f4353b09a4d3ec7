import { type Point, pointAlong, type Stroke } from "@/engine/strokes";

/** The six stations from the Foot up, and then the summit. */
export const STOPS: Point[] = [
  [58, 268],
  [276, 238],
  [112, 198],
  [232, 160],
  [148, 120],
  [203, 84],
  [180, 49],
];

const POINTS_PER_LEG = 16;

/** Each leg sags a little, as a path does where it crosses a slope. */
const LEGS: Stroke[] = STOPS.slice(1).map(([x2, y2], index) => {
  const [x1, y1] = STOPS[index] ?? [x2, y2];
  return Array.from({ length: POINTS_PER_LEG + 1 }, (_, step) => {
    const share = step / POINTS_PER_LEG;
    const sag = Math.sin(share * Math.PI) * Math.abs(x2 - x1) * 0.06;
    return [x1 + (x2 - x1) * share, y1 + (y2 - y1) * share + sag];
  });
});

const asPoints = (points: Point[]) => points.map((point) => point.join(",")).join(" ");

export const WHOLE_TRAIL = asPoints(LEGS.flat());

// The climber keeps this far from each stop, so as not to stand behind its marker.
const CLEARANCE = 38;

/** Where a climber `share` of the way up from the stop at `height` stands, and the path behind them. */
export function climbTo(height: number, share: number): { at: Point; walked: string; facesLeft: boolean } {
  const leg = LEGS[height];
  const from: Point = STOPS[height] ?? [0, 0];
  const to = STOPS[height + 1];
  if (!leg || !to) return { at: [from[0] - 12, from[1]], walked: WHOLE_TRAIL, facesLeft: false };
  const margin = Math.min(0.5, CLEARANCE / Math.hypot(to[0] - from[0], to[1] - from[1]));
  const along = margin + share * (1 - 2 * margin);
  const at = pointAlong(leg, along);
  const behind = [...LEGS.slice(0, height).flat(), ...leg.slice(0, Math.ceil(along * POINTS_PER_LEG)), at];
  return { at, walked: asPoints(behind), facesLeft: to[0] < from[0] };
}
