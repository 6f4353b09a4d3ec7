import { clsx } from "clsx";
import { useWindowDimensions } from "react-native";
import { Surface } from "@/components/ui/surface";
import { skillOfItem } from "@/engine/course-map";
import { spellingOf } from "@/engine/ruby";
import type { Ruby } from "@/schema/course";
import { Japanese } from "./japanese";

type Props = { itemId: string; text: Ruby; readings?: "all" | "none"; large?: boolean; banner?: boolean };

const SHORT_SCREEN = 640;

export function GlyphTile({ itemId, text, readings, large, banner }: Props) {
  const { width, height } = useWindowDimensions();
  const isShort = height < SHORT_SCREEN;
  const fitting = Math.floor((Math.min(width, 576) - 80) / [...spellingOf(text)].length);
  const size = Math.max(22, Math.min(large && !isShort ? 72 : 48, fitting));
  return (
    <Surface
      fill={skillOfItem(itemId)}
      testID="glyph"
      className={clsx(
        "items-center justify-center rounded-2xl px-5",
        isShort ? "py-2" : "py-5",
        !banner && "min-w-36 max-w-full self-center",
      )}
    >
      <Japanese text={text} size={size} tone="white" readings={readings} centred inert />
    </Surface>
  );
}
