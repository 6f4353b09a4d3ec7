import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleX from "lucide-react-native/icons/circle-x";
import { useMemo, useRef, useState } from "react";
import { type GestureResponderEvent, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Surface } from "@/components/ui/surface";
import { Text } from "@/components/ui/text";
import { GRID, pathOfStroke, strokeOfPath } from "@/engine/stroke-paths";
import { lastStrokePasses, type Point, type Stroke } from "@/engine/strokes";
import { usePalette } from "@/hooks/use-palette";
import { useTranslate } from "@/hooks/use-translate";
import { buzz } from "@/lib/haptics";
import { PEN, WritingGuide } from "./stroke-order";

type Props = { strokes: string[] /** Marks where each stroke starts. */; guided?: boolean; onComplete?(): void };

/** Fills the room that it is given. It must not sit in a scroll view, which would fight the finger. */
export function WritingPad({ strokes, guided, onComplete }: Props) {
  const [t, palette] = [useTranslate(), usePalette()];
  const reference = useMemo(() => strokes.map(strokeOfPath), [strokes]);
  const [side, setSide] = useState(0);
  const [passed, setPassed] = useState<Stroke[]>([]);
  const [failed, setFailed] = useState<Stroke>();
  const [hinted, setHinted] = useState(false);
  const [ink, setInk] = useState<Stroke>([]);
  const pen = useRef({ origin: [0, 0] as Point, points: [] as Stroke });
  const isComplete = passed.length === strokes.length;

  function extend({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    const { origin, points } = pen.current;
    pen.current.points = [...points, [(pageX - origin[0]) / side, (pageY - origin[1]) / side]];
    setInk(pen.current.points);
  }

  function begin(event: GestureResponderEvent) {
    // `locationX` jumps on Android once the finger leaves the view, so only its first value is trusted.
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    pen.current = { origin: [pageX - locationX, pageY - locationY], points: [] };
    setFailed(undefined);
    extend(event);
  }

  function lift() {
    const drawn = [...passed, pen.current.points];
    const passes = lastStrokePasses(drawn, reference);
    setInk([]);
    setFailed(passes ? undefined : pen.current.points);
    if (!passes) return buzz(false);
    setPassed(drawn);
    setHinted(false);
    if (drawn.length < strokes.length) return;
    buzz(true);
    onComplete?.();
  }

  function retry() {
    if (!failed) setPassed([]);
    setFailed(undefined);
  }

  const number = passed.length + 1;
  const next = strokes[passed.length];
  const start = (hinted || guided) && reference[passed.length]?.[0];
  const status = failed
    ? t("write.failed", { number })
    : isComplete
      ? t("write.complete")
      : t(passed.length > 0 ? "write.passed" : "write.begin", { number: passed.length, total: strokes.length });

  return (
    <View className="flex-1 gap-2">
      <View
        className="flex-1 items-center justify-center"
        testID="pad-room"
        onLayout={({ nativeEvent: { layout } }) => setSide(Math.floor(Math.min(layout.width, layout.height, 360)))}
      >
        <Surface
          testID="pad"
          aria-label={t("write.canvas")}
          className="absolute rounded-2xl web:touch-none web:select-none"
          style={{ width: side, height: side }}
          onStartShouldSetResponder={() => !isComplete}
          onResponderTerminationRequest={() => false}
          onResponderGrant={begin}
          onResponderMove={extend}
          onResponderRelease={lift}
          onResponderTerminate={() => setInk([])}
        >
          <Svg width="100%" height="100%" viewBox={`0 0 ${GRID} ${GRID}`} pointerEvents="none">
            <WritingGuide strokes={strokes} />
            {strokes.slice(0, passed.length).map((path) => (
              <Path key={path} d={path} stroke={isComplete ? palette.good : palette.ink} {...PEN} />
            ))}
            {next && hinted && <Path testID="hint" d={next} stroke={palette.accent} opacity={0.5} {...PEN} />}
            {start && <Circle cx={start[0] * GRID} cy={start[1] * GRID} r={3.2} fill={palette.accent} />}
            {failed && <Path d={pathOfStroke(failed)} stroke={palette.wrong} strokeDasharray="1 6" {...PEN} />}
            {ink.length > 0 && <Path d={pathOfStroke(ink)} stroke={palette.ink} {...PEN} />}
          </Svg>
        </Surface>
      </View>
      {/* Room for two lines, or the canvas would move when the message wraps. */}
      <View className="min-h-14 flex-row items-center justify-center gap-2" aria-live="polite">
        {(failed || passed.length > 0) && (
          <Icon shape={failed ? CircleX : CircleCheck} tone={failed ? "wrong" : "good"} />
        )}
        <Text size={14} tone={failed ? "wrong" : "ink"} className="shrink">
          {status}
        </Text>
      </View>
      <View className="flex-row gap-2">
        <Button
          label={t("common.retry")}
          variant="outline"
          className="px-3"
          disabled={!failed && passed.length === 0}
          onPress={retry}
        />
        <Button
          label={t("write.hint")}
          variant="outline"
          className="flex-1 px-1"
          disabled={isComplete}
          onPress={() => setHinted(true)}
        />
      </View>
    </View>
  );
}
