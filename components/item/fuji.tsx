import { LinearGradient } from "expo-linear-gradient";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";
import { usePalette } from "@/hooks/use-palette";
import { DARK } from "@/lib/palette";

export const SCENE = { width: 360, height: 300 };

const DAWN = {
  sky: ["#b9dcf7", "#e6eefb", "#fde3d6", "#fbd0c4"],
  sun: "#f4695c",
  cloud: "#ffffff",
  range: "#b3b9de",
  rock: "#4d69ad",
  shade: "#3a5294",
  snow: "#ffffff",
  snowShade: "#d5dff5",
  hill: "#3f8a7c",
  meadow: "#2d6f66",
  pine: "#1d5450",
  blossom: ["#fbc5d8", "#f79fc0"],
} as const;

const NIGHT = {
  sky: ["#090d24", "#151a44", "#37295e", "#693a63"],
  sun: "#fdf2cf",
  cloud: "#4b4a85",
  range: "#2d2b5c",
  rock: "#33447f",
  shade: "#243262",
  snow: "#e3e9fb",
  snowShade: "#aab7e0",
  hill: "#1c4a4e",
  meadow: "#14383d",
  pine: "#0b262b",
  blossom: ["#c98bad", "#a8638d"],
} as const;

const CONE = "M-20 262C70 226 128 140 158 54L166 49 174 52 183 48 193 51 202 53C232 140 290 226 380 262V300H-20Z";
const CONE_SHADE =
  "M183 48 193 51 202 53C232 140 290 226 380 262V300H236C214 240 222 214 204 170 194 144 200 120 190 96Z";
const SNOW =
  "M158 54 166 49 174 52 183 48 193 51 202 53C210 77 221 101 233 123L219 112 217 132 204 114 197 142 186 116 176 136 168 112 153 138 152 113 138 128 140 110 127 123C139 101 150 77 158 54Z";
const SNOW_SHADE =
  "M183 48 193 51 202 53C210 77 221 101 233 123L219 112 217 132 204 114 197 142C196 124 196 110 190 96Z";
const GULLIES = "M150 146C140 176 122 204 100 228M174 150C170 180 162 206 150 232M222 142C234 174 252 202 276 224";
const RANGE = "M0 214 28 196 52 206 78 190 130 226 250 226 300 188 322 202 344 192 360 200V300H0Z";
const HILL = "M0 246C40 232 84 236 126 250 190 270 280 258 360 246V300H0Z";
const MEADOW = "M0 280C70 268 130 284 190 286 250 288 310 272 360 270V300H0Z";
const PINE = "M0-22 6-11H3L9-2H1.5V2H-1.5V-2H-9L-3-11H-6Z";
const PINES = [
  [128, 294, 0.8],
  [146, 298, 1],
  [222, 298, 0.9],
  [240, 294, 0.7],
  [92, 250, 0.55],
  [80, 247, 0.7],
  [302, 262, 0.6],
];
const STARS = [
  [22, 96],
  [64, 128],
  [108, 92],
  [132, 24],
  [218, 20],
  [246, 62],
  [334, 24],
  [342, 118],
  [286, 140],
  [38, 160],
];
const BLOSSOMS = [
  [322, 262, 13],
  [342, 256, 15],
  [333, 246, 11],
  [352, 268, 10],
  [312, 270, 8],
];

function Cloud({ x, y, width, fill }: { x: number; y: number; width: number; fill: string }) {
  return (
    <G fill={fill} opacity={0.8}>
      <Rect x={x} y={y} width={width} height={9} rx={4.5} />
      <Rect x={x + width * 0.3} y={y - 7} width={width * 0.5} height={10} rx={5} />
    </G>
  );
}

const Landscape = memo(function Landscape({ night }: { night: boolean }) {
  const colors = night ? NIGHT : DAWN;
  return (
    <>
      {night &&
        STARS.map(([x, y], index) => (
          <Circle key={x} cx={x} cy={y} r={index % 3 === 0 ? 1.3 : 0.8} fill="#ffffff" opacity={0.8} />
        ))}
      <Circle cx={292} cy={76} r={40} fill={colors.sun} opacity={0.12} />
      <Circle cx={292} cy={76} r={night ? 20 : 27} fill={colors.sun} />
      <Cloud x={282} y={96} width={70} fill={colors.cloud} />
      <Cloud x={14} y={142} width={64} fill={colors.cloud} />
      <Path d={RANGE} fill={colors.range} />
      <Path d={CONE} fill={colors.rock} />
      <Path d={CONE_SHADE} fill={colors.shade} />
      <Path d={GULLIES} fill="none" stroke={colors.snow} strokeWidth={1.2} strokeLinecap="round" opacity={0.12} />
      <Path d={SNOW} fill={colors.snow} />
      <Path d={SNOW_SHADE} fill={colors.snowShade} />
      <Cloud x={258} y={186} width={74} fill={colors.cloud} />
      <Path d={HILL} fill={colors.hill} />
      <Path d={MEADOW} fill={colors.meadow} />
      {PINES.map(([x, y, scale]) => (
        <Path key={x} d={PINE} fill={colors.pine} transform={`translate(${x} ${y}) scale(${scale})`} />
      ))}
      <Path
        d="M334 294C336 282 334 272 328 262M335 280 345 262"
        fill="none"
        stroke="#3b2a2e"
        strokeWidth={3}
        strokeLinecap="round"
      />
      {BLOSSOMS.map(([x, y, radius], index) => (
        <Circle key={x} cx={x} cy={y} r={radius} fill={colors.blossom[index % 2]} />
      ))}
      <Path
        d="M6 252Q20 256 34 252M9 260H31M13 254V280M27 254V280"
        fill="none"
        stroke="#e8483f"
        strokeWidth={3}
        strokeLinecap="round"
      />
    </>
  );
});

type Props = { /** SVG, in the scene's coordinates. */ drawing?: ReactNode; children?: ReactNode };

/** Fuji at dawn, or by moonlight in the dark scheme. */
export function Fuji({ drawing, children }: Props) {
  const night = usePalette() === DARK;
  return (
    <View className="w-full overflow-hidden rounded-2xl" style={{ aspectRatio: SCENE.width / SCENE.height }}>
      <LinearGradient
        colors={(night ? NIGHT : DAWN).sky}
        locations={[0, 0.35, 0.62, 0.8]}
        style={StyleSheet.absoluteFill}
      />
      <View style={StyleSheet.absoluteFill} aria-hidden>
        <Svg width="100%" height="100%" viewBox={`0 0 ${SCENE.width} ${SCENE.height}`}>
          <Landscape night={night} />
          {drawing}
        </Svg>
      </View>
      {children}
    </View>
  );
}
