import { useLocalSearchParams } from "expo-router";
import { Absent } from "@/components/item/item-page";
import { WritingPad } from "@/components/item/writing-pad";
import { Screen } from "@/components/ui/screen";
import { useLoaded } from "@/hooks/use-loaded";
import { useTranslate } from "@/hooks/use-translate";
import { findStrokes } from "@/stores/items";

export function HandwritingScreen() {
  const { char } = useLocalSearchParams<{ char: string }>();
  const t = useTranslate();
  const strokes = useLoaded(char, () => findStrokes(char));
  return (
    <Screen title={t("write.title")} scroll={false}>
      {strokes.value ? <WritingPad strokes={strokes.value} /> : <Absent loaded={strokes} />}
    </Screen>
  );
}
