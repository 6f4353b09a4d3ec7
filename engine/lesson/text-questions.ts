import type { Slip } from "@/schema/constants";
import type { Line, Localized, PairWord, Phrase, Sentence, TextQuestion } from "@/schema/course";
import { ranked } from "../collections";
import { moraeOf } from "../kana";
import { pick, type Random, shuffled } from "../random";
import { readingOf, spellingOf } from "../ruby";
import type { Context } from "./context";
import { choiceOf, japaneseOption, WRONG_OPTIONS } from "./distractors";
import type { Option, TypedQuestion } from "./steps";

/** A sentence with the item that it belongs to and the pack that holds its audio. */
export type Quoted = { itemId: string; sentence: Sentence; pack: string };

const optionOf = (phrase: Phrase): Option => ("tokens" in phrase ? { tokens: phrase.tokens } : { text: phrase });

/** With a pack the lines are heard, and without one they are read. */
export function textQuestion(itemId: string, lines: Line[], question: TextQuestion, random: Random, pack?: string) {
  return choiceOf(
    {
      exercise: pack ? "listening-question" : "reading-question",
      itemId,
      prompt: { lines, pack, ask: question.ask },
      reveal: { evidence: question.evidence },
    },
    optionOf(question.right),
    question.wrong.map(optionOf),
    random,
  );
}

const wordsOf = ({ en }: Localized): string[] => en.toLowerCase().match(/[a-z']+/g) ?? [];

/** Translations that mostly share their words may say the same thing. */
function nearlyTheSame(a: Localized, b: Localized): boolean {
  const [first, second] = [wordsOf(a), wordsOf(b)];
  const shared = first.filter((word) => second.includes(word)).length;
  return (
    shared >= Math.min(first.length, second.length) * 0.7 || (!!a.id && a.id === b.id) || (!!a.my && a.my === b.my)
  );
}

export function sentenceMeaning(
  { itemId, sentence, pack }: Quoted,
  others: Sentence[],
  context: Context,
  byEar: boolean,
) {
  const { translation } = sentence;
  const clip = sentence.audio ? { pack, id: sentence.audio } : undefined;
  if (!translation || (byEar && (!clip || !context.canListen))) return undefined;

  const refs = new Set(sentence.tokens.map((token) => token.ref));
  const isContent = (ref = "") => context.material.glossary[ref]?.kind === "word";
  const likeness = (other: Sentence) =>
    Number(other.tokens.some(({ ref }) => refs.has(ref) && isContent(ref))) -
    Math.abs(Math.log((other.translation?.en.length ?? 1) / translation.en.length)) +
    context.random();
  const wrong: Localized[] = [];
  for (const other of ranked(others, likeness)) {
    const text = other.translation;
    if (text && ![translation, ...wrong].some((chosen) => nearlyTheSame(chosen, text))) wrong.push(text);
    if (wrong.length === WRONG_OPTIONS - 1) break;
  }
  const tokens = sentence.tokens.map(({ text, ref }) => ({ text, ref }));
  return choiceOf(
    {
      exercise: byEar ? "hear-sentence" : "sentence-meaning",
      itemId,
      prompt: byEar ? { clip } : { sentence: { tokens } },
      reveal: { sentence, clip },
    },
    { text: translation },
    wrong.map((text) => ({ text })),
    context.random,
  );
}

/** Blanks one known word, by preference one with a long vowel or a small letter. */
export function dictation(
  { itemId, sentence, pack }: Quoted,
  { knows, canListen, random }: Context,
): TypedQuestion | undefined {
  const { audio, tokens } = sentence;
  const once = (ref: string) => tokens.filter((token) => token.ref === ref).length === 1;
  const words = tokens.filter(({ ref, text }) => {
    const morae = moraeOf(readingOf(text));
    return (
      ref?.startsWith("word:") &&
      knows(ref) &&
      once(ref) &&
      morae.length <= 6 &&
      morae.every((mora) => knows(`kana:${mora}`))
    );
  });
  const target =
    pick(
      words.filter(({ text }) => /[っッーゃゅょう]/.test(readingOf(text))),
      random,
    ) ?? pick(words, random);
  if (!canListen || !audio || !target) return undefined;
  const marked = tokens.map((token) => ({ text: token.text, ref: token.ref, focus: token === target || undefined }));
  const clip = { pack, id: audio };
  return {
    kind: "typed",
    exercise: "dictation",
    itemId,
    prompt: { sentence: { tokens: marked }, gap: true, clip },
    reveal: { sentence: { ...sentence, tokens: marked }, clip },
    accepted: [readingOf(target.text), spellingOf(target.text)],
    rivals: [],
    traps: [],
  };
}

/** Every pair of the slip whose letters the learner can read, in a fresh order. */
export function minimalPairs(slip: Slip, { material, knows, canListen, random }: Context) {
  const readable = ({ text }: PairWord) => moraeOf(readingOf(text)).every((mora) => knows(`kana:${mora}`));
  const pairs = canListen ? (material.contrasts?.[slip].pairs ?? []) : [];
  return shuffled(
    pairs.filter((pair) => pair.every(readable)),
    random,
  ).map(([first, second]) => {
    const [heard, other] = random() < 0.5 ? [first, second] : [second, first];
    const clip = { pack: "contrasts", id: heard.audio };
    return choiceOf(
      {
        exercise: "minimal-pair",
        itemId: `contrast:${slip}`,
        prompt: { clip },
        reveal: { glyph: heard.text, meaning: heard.meaning, clip },
        hidesReading: true,
      },
      japaneseOption(heard.text),
      [{ ...japaneseOption(other.text), slip, belongsTo: { text: other.text, meaning: other.meaning } }],
      random,
    );
  });
}
