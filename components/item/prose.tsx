import { View } from "react-native";
import { Tag } from "@/components/ui/section";
import { type Span, Text, type TextStyleProps } from "@/components/ui/text";
import { kanjiIn, parseRuby } from "@/engine/ruby";
import type { Knows } from "@/engine/stations";
import { useLanguage, useTranslate } from "@/hooks/use-translate";
import type { Localized } from "@/schema/course";
import { useReadingAids } from "./reading-aids";

function spansOf(text: string, knows: Knows): Span[] {
  const withReadings = parseRuby(text)
    .map(({ text: base, reading }) =>
      reading && !kanjiIn(base).every((char) => knows(`kanji:${char}`)) ? `${base}(${reading})` : base,
    )
    .join("");
  return withReadings.split(/<([^<>]*)>/).map((piece, index) => ({ text: piece, marked: index % 2 === 1 }));
}

type Props = TextStyleProps & {
  text: Localized;
  /** For text that is the same in every language, or that sits where a tag would be noise. */
  untagged?: boolean;
};

/** Course text in the learner's language, or in English with a tag. */
export function Prose({ text, untagged, ...style }: Props) {
  const [language, t, { knows }] = [useLanguage(), useTranslate(), useReadingAids()];
  const translated = text[language];
  const body = <Text {...style}>{spansOf(translated ?? text.en, knows)}</Text>;
  if (translated || untagged) return body;
  return (
    <View className="shrink gap-1">
      {body}
      <View className={style.className?.includes("text-center") ? "self-center" : undefined}>
        <Tag label={t("item.untranslated")} />
      </View>
    </View>
  );
}
