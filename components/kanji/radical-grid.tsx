import { FlashList } from "@shopify/flash-list";
import { memo } from "react";
import { useWindowDimensions, View } from "react-native";
import { Surface, Touchable } from "@/components/ui/surface";
import { Caption, Text } from "@/components/ui/text";
import { useTranslate } from "@/hooks/use-translate";
import type { KanjiIndex } from "@/schema/course";

type Props = {
  radicals: KanjiIndex["radicals"];
  chosenIds: number[];
  possibleIds: Set<number>;
  onToggle(id: number): void;
};

const CELL = 46;

/** Radicals by stroke count. Those that no remaining kanji has are left out. */
export const RadicalGrid = memo(function RadicalGrid({ radicals, chosenIds, possibleIds, onToggle }: Props) {
  const [t, { width }] = [useTranslate(), useWindowDimensions()];
  const shown = radicals.filter(({ id }) => possibleIds.has(id)).sort((a, b) => a.strokeCount - b.strokeCount);
  const cells = shown.flatMap((radical, index) =>
    radical.strokeCount === shown[index - 1]?.strokeCount ? [radical] : [radical.strokeCount, radical],
  );
  return (
    <Surface className="flex-1 overflow-hidden" testID="radicals">
      <FlashList
        data={cells}
        numColumns={Math.floor((Math.min(width, 576) - 34) / CELL)}
        maintainVisibleContentPosition={{ disabled: true }}
        getItemType={(cell) => typeof cell}
        drawDistance={CELL}
        renderItem={({ item: cell }) => {
          if (typeof cell === "number") {
            return (
              <View
                className="h-12 items-center justify-center"
                accessible
                aria-label={t("kanji.strokes", { count: cell })}
              >
                <Caption bold tone="accent">
                  {cell}
                </Caption>
              </View>
            );
          }
          const isChosen = chosenIds.includes(cell.id);
          return (
            <Touchable
              role="checkbox"
              aria-checked={isChosen}
              aria-label={cell.forms.join(" ")}
              fill={isChosen ? "primary" : "none"}
              className="h-12 items-center justify-center"
              onPress={() => onToggle(cell.id)}
            >
              <Text
                size={cell.forms.length > 1 ? 18 : 22}
                tone={isChosen ? "on-primary" : "ink"}
                maxFontSizeMultiplier={1}
                numberOfLines={1}
              >
                {cell.forms.slice(0, 2).join("")}
              </Text>
            </Touchable>
          );
        }}
      />
    </Surface>
  );
});
