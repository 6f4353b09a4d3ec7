import type { WordItem } from "@/schema/course";
import { memoised } from "../collections";
import { shuffled } from "../random";
import { kanjiIn, readingOf, spellingOf } from "../ruby";
import type { Context, Shelved } from "./context";
import {
  areSynonyms,
  choiceOf,
  containsASenseOf,
  couldBeConfused,
  distractorsFor,
  japaneseOption,
  japaneseOptions,
  meaningOptions,
} from "./distractors";
import { onKunMisreadings, stemOf } from "./misreadings";
import type { MatchPair, MatchQuestion, Reveal, Rival, TypedQuestion } from "./steps";

type Word = Shelved<WordItem>;

const clipOf = ({ item, pack }: Word) => ({ pack, id: item.audio });

const revealOf = (word: Word): Reveal => ({ glyph: word.item.text, meaning: word.item.meaning, clip: clipOf(word) });

const knownWords = memoised(({ material, knows }: Context) => material.words.filter((word) => knows(word.id)));

function askMeaning(word: Word, context: Context, byEar: boolean) {
  const { item } = word;
  return choiceOf(
    {
      exercise: byEar ? "hear-word" : "word-meaning",
      itemId: item.id,
      prompt: byEar ? { clip: clipOf(word) } : { glyph: item.text },
      reveal: revealOf(word),
    },
    { text: item.meaning },
    meaningOptions(distractorsFor(item, knownWords(context), context.random)),
    context.random,
  );
}

export const wordMeaning = (word: Word, context: Context) => askMeaning(word, context, false);

export const hearWord = (word: Word, context: Context) =>
  context.canListen ? askMeaning(word, context, true) : undefined;

export function meaningWord(word: Word, context: Context) {
  const { item } = word;
  return choiceOf(
    { exercise: "meaning-word", itemId: item.id, prompt: { meaning: item.meaning }, reveal: revealOf(word) },
    japaneseOption(item.text),
    japaneseOptions(distractorsFor(item, knownWords(context), context.random)),
    context.random,
  );
}

/** Options are all in dictionary form, since an ending that fits the gap would give the answer away. */
export function fillGap({ item, pack }: Word, context: Context) {
  const sentence = item.example;
  const inSentence = new Set(sentence.tokens.map((token) => token.ref));
  // The word may come twice, and the second would show the answer.
  const tokens = sentence.tokens.map((token) => (token.ref === item.id ? { ...token, focus: true as const } : token));
  return choiceOf(
    {
      exercise: "fill-gap",
      itemId: item.id,
      prompt: { sentence: { ...sentence, tokens }, gap: true },
      reveal: { sentence, clip: sentence.audio ? { pack, id: sentence.audio } : undefined },
    },
    japaneseOption(item.text),
    japaneseOptions(distractorsFor(item, knownWords(context), context.random, ({ id }) => inSentence.has(id))),
    context.random,
  );
}

export function typeWord(word: Word, { material, knows }: Context): TypedQuestion {
  const { item } = word;
  const [reading, spelling] = [readingOf(item.text), spellingOf(item.text)];
  const kanji = kanjiIn(spelling);
  const showsKanji = kanji.length > 0 && kanji.every((char) => knows(`kanji:${char}`));
  const taughtKanji = kanji.flatMap((char) => {
    const found = material.items.get(`kanji:${char}`)?.item;
    return found?.type === "kanji" ? [found] : [];
  });
  const standsAlone = spelling === kanji[0];
  const otherReadings = [
    ...item.otherReadings,
    ...(standsAlone ? taughtKanji.flatMap(({ allReadings }) => [...allReadings.on, ...allReadings.kun]) : []),
  ];
  const mayShareASense = containsASenseOf(item.meaning);
  const rivals: Rival[] = [
    ...otherReadings.map((answer): Rival => ({ answer, reason: "other-reading" })),
    ...material.words
      .filter(
        (other) => other.id !== item.id && mayShareASense(other.meaning) && areSynonyms(other.meaning, item.meaning),
      )
      .map((other): Rival => ({ answer: readingOf(other.text), reason: "synonym" })),
  ];
  return {
    kind: "typed",
    exercise: "type-word",
    itemId: item.id,
    prompt: { meaning: item.meaning, glyph: showsKanji ? item.text : undefined },
    reveal: revealOf(word),
    hidesReading: true,
    accepted: [reading, spelling, ...item.spellings],
    rivals,
    traps: taughtKanji.flatMap((each) =>
      each.readings
        .filter((used) => reading.includes(stemOf(used)))
        .flatMap((used) => onKunMisreadings(reading, each, used)),
    ),
  };
}

const MOST_PAIRS = 5;

export function matchPairs(
  candidates: MatchPair[],
  { random }: Context,
  hidesReading?: true,
): MatchQuestion | undefined {
  const pairs: MatchPair[] = [];
  for (const candidate of shuffled(candidates, random)) {
    if (pairs.length < MOST_PAIRS && !pairs.some((pair) => couldBeConfused(pair, candidate))) pairs.push(candidate);
  }
  const [first] = pairs;
  if (!first || pairs.length < 3) return undefined;
  const meaningOrder = shuffled([...pairs.keys()], random);
  return {
    kind: "match",
    exercise: "match",
    itemId: first.id,
    prompt: {},
    reveal: {},
    hidesReading,
    pairs,
    meaningOrder,
  };
}
