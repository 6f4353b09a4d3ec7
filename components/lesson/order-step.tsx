import { useState } from "react";
import { View } from "react-native";
import { Japanese } from "@/components/item/japanese";
import { Prompt } from "@/components/item/prompt";
import { Button } from "@/components/ui/button";
import { Body } from "@/components/ui/screen";
import { Touchable } from "@/components/ui/surface";
import { Text } from "@/components/ui/text";
import type { OrderQuestion } from "@/engine/lesson/steps";
import { spellingOf } from "@/engine/ruby";
import { useTranslate } from "@/hooks/use-translate";
import type { StepProps } from "./step-props";

export function OrderStep({ question, verdict, answered, escapes, onRespond }: StepProps<OrderQuestion>) {
  const t = useTranslate();
  const [placed, setPlaced] = useState<number[]>([]);
  const tiles =
    verdict?.response.kind === "order" ? verdict.response.tiles : placed.map((index) => question.tiles[index] ?? "");
  const isComplete = tiles.length === question.tiles.length;
  const toggle = (index: number) =>
    setPlaced(placed.includes(index) ? placed.filter((each) => each !== index) : [...placed, index]);

  const controls = (
    <>
      <Button label={t("lesson.check")} disabled={!isComplete} onPress={() => onRespond({ kind: "order", tiles })} />
      {escapes}
    </>
  );
  return (
    <Body footer={answered ?? controls}>
      <Prompt question={question} filling={tiles.length === 0 ? "" : [...tiles, isComplete ? "" : "＿＿"].join(" ")} />
      {!answered && (
        <View className="flex-row flex-wrap justify-center gap-2">
          {question.tiles.map((tile, index) => {
            const position = placed.indexOf(index) + 1;
            return (
              <Touchable
                key={index}
                testID="tile"
                aria-label={position ? `${spellingOf(tile)}, ${position}` : spellingOf(tile)}
                fill={position ? "soft" : "card"}
                className="min-h-14 min-w-14 max-w-full items-center justify-center rounded-md px-4"
                onPress={() => toggle(index)}
              >
                <Japanese text={tile} tone={position ? "faint" : "ink"} inert />
                {position > 0 && (
                  <Text size={12} bold tone="accent" className="absolute left-1 top-0">
                    {position}
                  </Text>
                )}
              </Touchable>
            );
          })}
        </View>
      )}
    </Body>
  );
}
