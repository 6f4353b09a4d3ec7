import { clsx } from "clsx";
import { View } from "react-native";
import { Surface } from "@/components/ui/surface";
import { Heading } from "@/components/ui/text";
import type { Question } from "@/engine/lesson/steps";
import { useTranslate } from "@/hooks/use-translate";
import { clipsOf, ListenButtons } from "./audio-buttons";
import { NewWords } from "./example";
import { GlyphTile } from "./glyph-tile";
import { Japanese } from "./japanese";
import { Lines } from "./lines";
import { Prose } from "./prose";

type Props = {
  question: Question;
  /** What the learner has put in the gap so far. */
  filling?: string;
  /** Lights the line that holds the answer. */
  showsEvidence?: boolean;
};

export function Prompt({ question, filling = "", showsEvidence }: Props) {
  const t = useTranslate();
  const { glyph, meaning, sentence, gap, from, clip, lines, pack, ask } = question.prompt;
  const evidence = showsEvidence ? question.reveal.evidence : undefined;
  return (
    <View className="grow gap-3">
      <Heading size={16}>{t(`ask.${question.exercise}`)}</Heading>
      <Surface fill={lines ? "none" : "card"} className={clsx("grow justify-center gap-3", !lines && "p-3")}>
        {glyph && <GlyphTile itemId={question.itemId} text={glyph} readings={question.hidesReading && "none"} large />}
        {meaning && (
          <Prose
            text={meaning}
            size={glyph || question.exercise === "pick-correct" ? 18 : 24}
            bold
            className="text-center"
            untagged
          />
        )}
        {clip && <ListenButtons clips={[clip]} autoplay />}
        {lines && pack && <ListenButtons clips={clipsOf(lines, pack)} />}
        {lines && (!pack || showsEvidence) && (
          <Surface className="p-3">
            <Lines lines={lines} pack={pack} evidence={evidence} />
          </Surface>
        )}
        {sentence && (
          <View className="gap-2">
            <Japanese text={sentence.tokens} size={24} gap={gap && filling} />
            {sentence.translation && <Prose text={sentence.translation} tone="faint" untagged />}
            <NewWords tokens={sentence.tokens.filter((token) => !token.focus || question.kind === "order" || !!from)} />
          </View>
        )}
        {from && (
          <Surface fill="soft" className="self-start px-3 py-1">
            <Japanese text={from} readings="all" />
          </Surface>
        )}
        {ask && ("tokens" in ask ? <Japanese text={ask.tokens} /> : <Prose text={ask} size={18} bold />)}
      </Surface>
    </View>
  );
}
