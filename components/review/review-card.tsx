import { useState } from "react";
import { View } from "react-native";
import { Example } from "@/components/item/example";
import { GlyphTile } from "@/components/item/glyph-tile";
import { ItemCard } from "@/components/item/item-card";
import { Japanese } from "@/components/item/japanese";
import { OwnNote, TrickyToggle } from "@/components/item/save-actions";
import { Button } from "@/components/ui/button";
import { Body } from "@/components/ui/screen";
import { type Fill, Surface, Touchable } from "@/components/ui/surface";
import { Caption, Text } from "@/components/ui/text";
import { practiseCard } from "@/engine/scheduler";
import { useTranslate } from "@/hooks/use-translate";
import { buzz } from "@/lib/haptics";
import { formatInterval } from "@/lib/i18n/format";
import { GRADES, type Grade } from "@/schema/constants";
import type { Item } from "@/schema/course";
import type { Card } from "@/schema/records";

const GRADE_FILLS: Record<Grade, Fill> = { again: "fail", hard: "reading", good: "pass", easy: "grammar" };

type Props = { item: Item; pack: string; card: Card; quiet: boolean; onGrade(grade: Grade): void };

export function ReviewCard({ item, pack, card, quiet, onGrade }: Props) {
  const t = useTranslate();
  const [revealed, setRevealed] = useState(false);
  // A different example each time keeps the pattern, not the sentence, being remembered.
  const example = item.type === "grammar" ? item.examples[card.reps % item.examples.length] : undefined;

  if (!revealed) {
    return (
      <Body footer={<Button label={t("review.reveal")} className="min-h-16" onPress={() => setRevealed(true)} />}>
        <Touchable
          accessible={false}
          className="grow items-center justify-center gap-4 p-4"
          onPress={() => setRevealed(true)}
        >
          <GlyphTile itemId={item.id} text={item.text} readings={item.type === "kana" ? "none" : undefined} large />
          {example && <Japanese text={example.tokens} centred inert />}
          <Caption className="text-center">{t(`review.recall.${item.type}`)}</Caption>
        </Touchable>
      </Body>
    );
  }

  function grade(given: Grade) {
    buzz(given !== "again");
    onGrade(given);
  }
  const now = Date.now();
  const grades = (
    <View className="flex-row gap-1.5">
      {GRADES.map((each) => (
        <Touchable
          key={each}
          testID={`grade-${each}`}
          fill={GRADE_FILLS[each]}
          className="min-h-16 flex-1 items-center justify-center rounded-md"
          onPress={() => grade(each)}
        >
          <Text size={14} bold tone="white" className="text-center" maxFontSizeMultiplier={1.3}>
            {t(`grade.${each}`)}
          </Text>
          <Text size={12} tone="white" maxFontSizeMultiplier={1.3}>
            {formatInterval(practiseCard(card, each, now).intervalDays, t)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
  return (
    <Body footer={grades}>
      {example && (
        <Surface className="p-3">
          <Example sentence={example} pack={pack} autoplay={!quiet} />
        </Surface>
      )}
      <ItemCard item={item} pack={pack} autoplay={!quiet} />
      <OwnNote itemId={item.id} />
      <View className="self-end">
        <TrickyToggle itemId={item.id} />
      </View>
    </Body>
  );
}
