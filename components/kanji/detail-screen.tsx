import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { View } from "react-native";
import { Chip, Chips } from "@/components/item/chips";
import { LetterHead, Parts, WriteButton } from "@/components/item/item-card";
import { ItemPage } from "@/components/item/item-page";
import { NoteEditor } from "@/components/item/note-editor";
import { Prose } from "@/components/item/prose";
import { useSavedItem } from "@/components/item/save-actions";
import { Button } from "@/components/ui/button";
import { Section } from "@/components/ui/section";
import { Caption, Text } from "@/components/ui/text";
import { useLoaded } from "@/hooks/use-loaded";
import { useTranslate } from "@/hooks/use-translate";
import { openItem } from "@/lib/navigation";
import { findKanji } from "@/stores/items";

export function KanjiDetailScreen() {
  const { char } = useLocalSearchParams<{ char: string }>();
  const t = useTranslate();
  const itemId = `kanji:${char}`;
  const loaded = useLoaded(char, () => findKanji(char));
  const kanji = loaded.value;
  const ownStory = useSavedItem(itemId)?.story;
  const [editing, setEditing] = useState(false);

  return (
    <ItemPage itemId={itemId} loaded={loaded} footer={kanji && <WriteButton char={char} />}>
      {kanji && (
        <>
          <LetterHead itemId={itemId} text={char} strokes={kanji.strokes} />
          <View>
            <Prose text={kanji.meaning} size={24} bold />
            <Caption>
              {[
                t(`station.${kanji.station}`),
                t("kanji.strokes", { count: kanji.strokeCount }),
                kanji.dictionaryMeanings.join(", "),
              ].join(" · ")}
            </Caption>
          </View>
          {(["on", "kun"] as const).map(
            (kind) =>
              kanji[kind].length > 0 && (
                <Section key={kind} title={t(`item.${kind}`)}>
                  <Text size={18}>{kanji[kind].map((reading) => reading.replace(/\.(.*)/, "($1)")).join("、")}</Text>
                </Section>
              ),
          )}
          <Parts parts={kanji.parts} />
          {kanji.story && (
            <Section title={t("item.story")}>
              <Prose text={kanji.story} />
            </Section>
          )}
          <Section title={t("item.ownStory")}>
            {ownStory ? <Text>{ownStory}</Text> : null}
            <Button
              variant="outline"
              label={t(ownStory ? "story.edit" : "story.add")}
              onPress={() => setEditing(true)}
            />
          </Section>
          {kanji.words.length > 0 && (
            <Section title={t("kanji.words")}>
              <Chips>
                {kanji.words.map(({ id, text, meaning }) => (
                  <Chip key={text} text={text} meaning={meaning} onPress={id ? () => openItem(id) : undefined} />
                ))}
              </Chips>
            </Section>
          )}
          {editing && <NoteEditor itemId={itemId} field="story" initial={ownStory} onClose={() => setEditing(false)} />}
        </>
      )}
    </ItemPage>
  );
}
