import { router } from "expo-router";
import PenTool from "lucide-react-native/icons/pen-tool";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Section } from "@/components/ui/section";
import { Surface } from "@/components/ui/surface";
import { Caption, Text } from "@/components/ui/text";
import { kanjiIn } from "@/engine/ruby";
import { useStored } from "@/hooks/use-stored";
import { useTranslate } from "@/hooks/use-translate";
import { openItem } from "@/lib/navigation";
import type { GrammarItem, Item, KanaItem, KanjiItem, KanjiPart, WordItem } from "@/schema/course";
import { AudioButton } from "./audio-buttons";
import { Chip, Chips } from "./chips";
import { Example } from "./example";
import { MistakeCallout } from "./explanation-card";
import { GlyphTile } from "./glyph-tile";
import { Japanese } from "./japanese";
import { Prose } from "./prose";
import { useReadingAids } from "./reading-aids";
import { StrokeOrder } from "./stroke-order";

type Props<T> = { item: T; pack: string; autoplay?: boolean };

/** Everything the course says about an item: its glyph, then stacked sections. Empty sections disappear. */
export function ItemCard({ item, ...props }: Props<Item>) {
  switch (item.type) {
    case "word":
      return <WordCard item={item} {...props} />;
    case "kana":
      return <KanaCard item={item} {...props} />;
    case "kanji":
      return <KanjiCard item={item} />;
    case "grammar":
      return <GrammarCard item={item} />;
  }
}

function WordCard({ item, pack, autoplay }: Props<WordItem>) {
  const [t, { knows }] = [useTranslate(), useReadingAids()];
  const learntKanji = [...new Set(kanjiIn(item.text))].filter((char) => knows(`kanji:${char}`));
  return (
    <>
      <GlyphTile itemId={item.id} text={item.text} readings="all" banner large />
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Prose text={item.meaning} size={24} bold />
          {item.wordClass !== "other" && <Caption>{t(`class.${item.wordClass}`)}</Caption>}
        </View>
        <AudioButton clip={{ pack, id: item.audio }} autoplay={autoplay} />
      </View>
      <Surface className="p-3">
        <Example sentence={item.example} pack={pack} />
      </Surface>
      {learntKanji.length > 0 && (
        <Section title={t("item.kanjiUsed")}>
          <Chips>
            {learntKanji.map((char) => (
              <Chip key={char} text={char} onPress={() => openItem(`kanji:${char}`)} />
            ))}
          </Chips>
        </Section>
      )}
    </>
  );
}

export function LetterHead({ itemId, text, strokes }: { itemId: string; text: string; strokes: string[] }) {
  return (
    <View className="flex-row gap-4">
      <Surface fill="kanji" testID={itemId} className="min-h-28 flex-1 items-center justify-center rounded-2xl">
        <Japanese text={text} size={72} tone="white" readings="none" centred inert />
      </Surface>
      {strokes.length > 0 && <StrokeOrder strokes={strokes} size={132} />}
    </View>
  );
}

function KanaCard({ item, pack, autoplay }: Props<KanaItem>) {
  const [t, { knows }] = [useTranslate(), useReadingAids()];
  const lookAlikes = item.lookAlikes.filter((letter) => knows(`kana:${letter}`));
  return (
    <>
      <LetterHead itemId={item.id} text={item.text} strokes={item.strokes} />
      <View className="flex-row items-center justify-between gap-2">
        {item.sample ? (
          <Japanese text={item.sample} size={30} />
        ) : (
          <Prose text={item.meaning} size={36} bold untagged />
        )}
        <AudioButton clip={{ pack, id: item.audio }} autoplay={autoplay} />
      </View>
      <Section title={t("item.hint")}>
        <Prose text={item.hint} size={18} />
      </Section>
      {lookAlikes.length > 0 && (
        <Section title={t("item.lookAlikes")}>
          <Chips>
            {lookAlikes.map((letter) => (
              <Chip key={letter} text={letter} onPress={() => openItem(`kana:${letter}`)} />
            ))}
          </Chips>
        </Section>
      )}
    </>
  );
}

export function Parts({ parts }: { parts: KanjiPart[] }) {
  const t = useTranslate();
  if (parts.length === 0) return null;
  return (
    <Section title={t("item.parts")}>
      <Chips>
        {parts.map(({ part, name }, index) => (
          <Chip key={index} text={part} meaning={name} readings="none" />
        ))}
      </Chips>
    </Section>
  );
}

function KanjiCard({ item }: { item: KanjiItem }) {
  const [t, { glossary, lookUp }] = [useTranslate(), useReadingAids()];
  const ownStory = useStored(["savedItems"], (db) => db.get("savedItems", item.id)?.story, [item.id]);
  return (
    <>
      <LetterHead itemId={item.id} text={item.text} strokes={item.strokes} />
      <Prose text={item.meaning} size={24} bold />
      <Parts parts={item.parts} />
      <Section title={t(ownStory ? "item.ownStory" : "item.story")}>
        {ownStory ? <Text>{ownStory}</Text> : <Prose text={item.story} />}
      </Section>
      {item.readings.map(({ kind, reading, words }) => (
        <Section key={reading} title={`${t(`item.${kind}`)}  ${reading.replace(/\.(.*)/, "($1)")}`}>
          <Chips>
            {words.map((ref) => {
              const word = glossary[ref];
              return (
                word && (
                  <Chip key={ref} text={word.text} meaning={word.meaning} onPress={lookUp && (() => lookUp(ref))} />
                )
              );
            })}
          </Chips>
        </Section>
      ))}
      {item.lookAlikes.length > 0 && (
        <Section title={t("item.lookAlikes")}>
          <Chips>
            {item.lookAlikes.map((char) => (
              <Chip
                key={char}
                text={char}
                meaning={glossary[`kanji:${char}`]?.meaning}
                onPress={() => openItem(`kanji:${char}`)}
              />
            ))}
          </Chips>
        </Section>
      )}
    </>
  );
}

function GrammarCard({ item }: { item: GrammarItem }) {
  const t = useTranslate();
  return (
    <>
      <GlyphTile itemId={item.id} text={item.text} banner />
      <Prose text={item.meaning} size={20} bold />
      <Prose text={item.explanation} />
      <Section title={t("item.formation")}>
        <Prose text={item.formation} />
      </Section>
      <MistakeCallout mistake={item.mistake} />
      <Section title={t("item.compare")}>
        <Japanese text={item.neighbour.text} size={18} />
        <Prose text={item.neighbour.difference} size={14} />
      </Section>
    </>
  );
}

export function Examples({
  sentences,
  pack,
  autoplay,
}: {
  sentences: GrammarItem["examples"];
  pack: string;
  autoplay?: boolean;
}) {
  const t = useTranslate();
  return (
    <Section title={t("item.examples")}>
      {sentences.map((sentence, index) => (
        <Surface key={sentence.audio} className="mb-1 p-3">
          <Example sentence={sentence} pack={pack} autoplay={autoplay && index === 0} />
        </Surface>
      ))}
    </Section>
  );
}

export function WriteButton({ char }: { char: string }) {
  const t = useTranslate();
  return (
    <Button
      icon={PenTool}
      label={t("write.title")}
      onPress={() => router.push({ pathname: "/write/[char]", params: { char } })}
    />
  );
}
