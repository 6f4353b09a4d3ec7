import { clsx } from "clsx";
import { View } from "react-native";
import { Surface } from "@/components/ui/surface";
import { Heading } from "@/components/ui/text";
import type { Question } from "@/engine/lesson/steps";
import { useTranslate } from "@/hooks/use-translate";
import type { Phrase } from "@/schema/course";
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

const LONG_TEXT_TOKENS = 50;

export const Wording = ({ phrase }: { phrase: Phrase }) =>
  "tokens" in phrase ? <Japanese text={phrase.tokens} /> : <Prose text={phrase} size={18} bold />;

export function Prompt({ question, filling = "", showsEvidence }: Props) {
  const t = useTranslate();
  const { glyph, meaning, sentence, gap, from, clip, lines, pack, ask } = question.prompt;
  // The question comes before a text, so that it is read with a purpose, and again beside the options after a long one.
  const isLong = ask && lines && lines.flatMap((line) => line.tokens).length > LONG_TEXT_TOKENS;
  const evidence = showsEvidence ? question.reveal.evidence : undefined;
  return (
    <View className="grow gap-3">
      <Heading size={16}>{t(`ask.${question.exercise}`)}</Heading>
      <Surface fill={lines ? "none" : "card"} className={clsx("grow justify-center gap-3", !lines && "p-3")}>
        {ask && <Wording phrase={ask} />}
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
        {!pack && isLong && <Wording phrase={ask} />}
      </Surface>
    </View>
  );
}
