import { svgPathProperties } from "svg-path-properties";
import type { Stroke } from "./strokes";

/** KanjiVG draws on a square of this side. */
export const GRID = 109;
const POINTS = 16;

export function strokeOfPath(path: string): Stroke {
  const curve = new svgPathProperties(path);
  return Array.from({ length: POINTS }, (_, index) => {
    const { x, y } = curve.getPointAtLength((curve.getTotalLength() * index) / (POINTS - 1));
    return [x / GRID, y / GRID];
  });
}

export const pathLength = (path: string) => new svgPathProperties(path).getTotalLength();

export const pathOfStroke = (stroke: Stroke) =>
  stroke.map(([x, y], index) => `${index === 0 ? "M" : "L"}${(x * GRID).toFixed(1)} ${(y * GRID).toFixed(1)}`).join("");
