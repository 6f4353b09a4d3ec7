import type { ComponentType } from "react";
import { usePalette } from "@/hooks/use-palette";
import type { Tone } from "./text";

export type IconShape = ComponentType<{ size?: number; color?: string; fill?: string }>;

type Props = { shape: IconShape; tone?: Tone; size?: number; filled?: boolean };

export function Icon({ shape: Shape, tone = "ink", size = 20, filled }: Props) {
  const palette = usePalette();
  const color = tone === "white" ? "#ffffff" : palette[tone];
  return <Shape size={size} color={color} fill={filled ? color : "none"} />;
}
