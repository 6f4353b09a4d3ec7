import type { ReactNode } from "react";
import { View } from "react-native";
import { Surface, Touchable } from "@/components/ui/surface";
import type { Localized, Ruby } from "@/schema/course";
import { Japanese } from "./japanese";
import { Prose } from "./prose";

export const Chips = ({ children }: { children: ReactNode }) => (
  <View className="shrink flex-row flex-wrap gap-2">{children}</View>
);

type Props = { text: Ruby; meaning?: Localized; readings?: "all" | "none"; onPress?(): void };

export function Chip({ text, meaning, readings = "all", onPress }: Props) {
  const Container = onPress ? Touchable : Surface;
  return (
    <Container
      className="min-h-11 max-w-full flex-row flex-wrap content-center items-center gap-x-2 px-3 py-1"
      {...(onPress && { onPress })}
    >
      <Japanese text={text} readings={readings} inert />
      {meaning && <Prose text={meaning} size={14} tone="faint" className="shrink" untagged />}
    </Container>
  );
}
