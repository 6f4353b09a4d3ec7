import { useEffect, useMemo, useState } from "react";
import Svg, { Line, Path } from "react-native-svg";
import { Touchable } from "@/components/ui/surface";
import { sum } from "@/engine/collections";
import { GRID, pathLength } from "@/engine/stroke-paths";
import { usePalette } from "@/hooks/use-palette";
import { useReducedMotion } from "@/hooks/use-reduced-motion";
import { useTranslate } from "@/hooks/use-translate";

export const PEN = { fill: "none", strokeWidth: 4.5, strokeLinecap: "round", strokeLinejoin: "round" } as const;

// In grid units. The pen lifts for a moment between strokes.
const UNITS_PER_SECOND = 170;
const LIFT = 25;
const FRAME_MS = 33;

/** The faint character and the cross that a learner writes over. */
export function WritingGuide({ strokes }: { strokes: string[] }) {
  const { line } = usePalette();
  const cross = { stroke: line, strokeWidth: 0.6, strokeDasharray: "2 2" };
  return (
    <>
      <Line x1={GRID / 2} y1={0} x2={GRID / 2} y2={GRID} {...cross} />
      <Line x1={0} y1={GRID / 2} x2={GRID} y2={GRID / 2} {...cross} />
      {strokes.map((path) => (
        <Path key={path} d={path} stroke={line} {...PEN} />
      ))}
    </>
  );
}

/** Draws the character stroke by stroke, and again on a tap. With reduced motion it waits for the tap. */
export function StrokeOrder({ strokes, size }: { strokes: string[]; size: number }) {
  const [t, palette, reducedMotion] = [useTranslate(), usePalette(), useReducedMotion()];
  const lengths = useMemo(() => strokes.map(pathLength), [strokes]);
  const total = sum(lengths) + LIFT * strokes.length;
  const [travelled, setTravelled] = useState(0);
  const [taps, setTaps] = useState(0);

  useEffect(() => {
    if (reducedMotion && taps === 0) return setTravelled(total);
    let distance = 0;
    const timer = setInterval(() => {
      distance += (UNITS_PER_SECOND * FRAME_MS) / 1000;
      setTravelled(distance);
      if (distance >= total) clearInterval(timer);
    }, FRAME_MS);
    return () => clearInterval(timer);
  }, [taps, total, reducedMotion]);

  return (
    <Touchable
      aria-label={t("item.replayStrokes", { count: strokes.length })}
      className="rounded-2xl"
      onPress={() => setTaps(taps + 1)}
    >
      <Svg width={size} height={size} viewBox={`0 0 ${GRID} ${GRID}`}>
        <WritingGuide strokes={strokes} />
        {strokes.map((path, index) => {
          const length = lengths[index] ?? 0;
          const drawn = travelled - sum(lengths.slice(0, index)) - LIFT * index;
          if (drawn <= 0) return null;
          const dash = drawn < length ? [drawn, length] : undefined;
          return (
            <Path key={path} d={path} stroke={dash ? palette.accent : palette.ink} strokeDasharray={dash} {...PEN} />
          );
        })}
      </Svg>
    </Touchable>
  );
}
