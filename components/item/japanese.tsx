import { memo, useCallback } from "react";
import { Text as NativeText, Pressable, StyleSheet, View } from "react-native";
import type { Tone } from "@/components/ui/text";
import { annotate, unbreakableRuns } from "@/engine/annotation";
import { kanjiIn, rubyOf, spellingOf } from "@/engine/ruby";
import { usePalette } from "@/hooks/use-palette";
import { fontFamily, scriptOf } from "@/lib/fonts";
import type { Ruby, Token } from "@/schema/course";
import { useReadingAids } from "./reading-aids";

type Props = {
  text: Ruby | Token[];
  size?: number;
  tone?: Tone;
  centred?: boolean;
  /** By default readings show only over what is not learnt yet. */
  readings?: "all" | "none";
  /** Replaces the focus: with a blank if empty, or else with what has been put there. */
  gap?: string;
  /** For text inside something that is itself tapped. */
  inert?: boolean;
};

const BLANK = "＿＿＿";
const FEW_KANJI = 0.25;
const KNOWS_ALL = () => true;

/** Japanese with its furigana or romaji. Plain styles, not classes, since a passage has hundreds of these views. */
export const Japanese = memo(function Japanese({
  text,
  size = 20,
  tone = "ink",
  centred,
  readings,
  gap,
  inert,
}: Props) {
  const palette = usePalette();
  const { knows, glossary, lookUp } = useReadingAids();
  const knowsKanaOnly = useCallback((id: string) => id.startsWith("kana:") && knows(id), [knows]);
  const tokens = typeof text === "string" ? [{ text }] : gap === undefined ? text : withGap(text, gap);
  const runs = unbreakableRuns(tokens);
  const partsOf = (token: Token) =>
    readings === "none"
      ? annotate(spellingOf(token.text), KNOWS_ALL, false)
      : annotate(token.text, readings === "all" ? knowsKanaOnly : knows, runs.flat().length > 1);
  const annotated = runs.map((run) => run.map((token) => ({ token, parts: partsOf(token) })));
  const above = annotated.flat().flatMap(({ parts }) => parts.flatMap((part) => part.reading ?? []));
  const spelling = spellingOf(rubyOf(tokens));

  const color = tone === "white" ? "#ffffff" : palette[tone];
  const readingSize = Math.round(Math.min(18, Math.max(11, size * 0.52)));
  const base = { fontFamily: fontFamily("japanese"), fontSize: size, lineHeight: Math.round(size * 1.35), color };
  const reading = {
    ...base,
    fontSize: readingSize,
    lineHeight: readingSize + 3,
    color: tone === "ink" ? palette.faint : color,
  };
  const focus = { color: palette.accent, textDecorationLine: gap === "" ? "none" : "underline" } as const;
  const hasRomaji = above.some((each) => scriptOf(each) === "latin");
  // With few kanji to mark where words begin, a beginner needs spaces between phrases.
  const isSpaced = hasRomaji || kanjiIn(spelling).length < spelling.length * FEW_KANJI;
  const line = { columnGap: isSpaced ? size * 0.35 : 0, justifyContent: centred ? "center" : "flex-start" } as const;
  const phrase = hasRomaji ? [styles.word, { columnGap: size * 0.2 }] : styles.word;
  const roomAbove = { paddingTop: above.length > 0 ? reading.lineHeight : 0 };

  return (
    <View style={[styles.line, line]} accessible={!lookUp || inert} aria-label={spelling} accessibilityLanguage="ja">
      {annotated.map((run, runIndex) => (
        <View key={runIndex} style={phrase}>
          {run.map(({ token, parts }, tokenIndex) => {
            const drawn = parts.map((part, partIndex) => (
              <View key={`${tokenIndex} ${partIndex}`} style={part.reading ? styles.part : [styles.part, roomAbove]}>
                {part.reading ? <NativeText style={reading}>{part.reading}</NativeText> : null}
                <NativeText
                  style={token.focus ? [base, focus] : base}
                  maxFontSizeMultiplier={size > 30 ? 1 : undefined}
                >
                  {part.text}
                </NativeText>
              </View>
            ));
            const { ref } = token;
            if (inert || !lookUp || !ref || !glossary[ref]) return drawn;
            return (
              <Pressable
                key={tokenIndex}
                role="link"
                aria-label={spellingOf(token.text)}
                style={styles.word}
                hitSlop={6}
                onPress={() => lookUp(ref)}
              >
                {drawn}
              </Pressable>
            );
          })}
        </View>
      ))}
    </View>
  );
});

function withGap(tokens: Token[], filling: string): Token[] {
  return tokens.flatMap((token, index): Token[] => {
    if (!token.focus) return [token];
    return tokens[index - 1]?.focus ? [] : [{ text: filling || BLANK, focus: true }];
  });
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-end", rowGap: 2, flexShrink: 1 },
  word: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-end", maxWidth: "100%" },
  part: { alignItems: "center", maxWidth: "100%" },
});
