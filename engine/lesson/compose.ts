import type { GrammarItem, KanaItem, KanjiItem, Text, WordItem } from "@/schema/course";
import { present, ranked } from "../collections";
import { pick, shuffled } from "../random";
import { type Context, itemsOfType, type Shelved } from "./context";
import { grammarQuestion } from "./grammar-questions";
import { anyQuestion } from "./ladder";
import { hearKana, kanaSound, kanjiMeaning, kanjiReading, meaningKanji, trace, typeKana } from "./letter-questions";
import { easy, extra, type Step } from "./steps";
import { dictation, minimalPairs, sentenceMeaning, textQuestion } from "./text-questions";
import { fillGap, hearWord, matchPairs, meaningWord, typeWord, wordMeaning } from "./word-questions";

type Draft = (Step | undefined)[];

const meet = ({ item, pack }: Shelved): Step => ({ kind: "meet", itemId: item.id, item, pack });

/** The steps that teach these items. `context.knows` must already count them as known. */
export function composeLesson(lessonId: string, itemIds: string[], context: Context): Step[] {
  const { material } = context;
  const among = <T extends Shelved>(shelf: T[]) =>
    itemIds.map((id) => shelf.find(({ item }) => item.id === id)).filter(present);
  const explanation = material.chapters[0]?.explanations[lessonId];
  const draft: Draft = [
    explanation && { kind: "explain", itemId: itemIds[0] ?? lessonId, explanation },
    ...teachWords(among(itemsOfType(material, "word")), context),
    ...teachKana(among(itemsOfType(material, "kana")), context),
    ...teachKanji(among(itemsOfType(material, "kanji")), context),
    ...among(itemsOfType(material, "grammar")).flatMap((point) => teachGrammar(point, context)),
    ...material.chapters.flatMap((chapter) =>
      chapter.texts.filter((text) => itemIds.includes(text.id)).flatMap((text) => teachText(text, chapter.id, context)),
    ),
  ];
  return draft.filter(present);
}

/** Each item is met, and asked about after the next has been met, so that answering takes a little recall. */
function staggered<T>(items: T[], introduce: (item: T) => Draft, ask: (item: T) => Step | undefined): Draft {
  const previous = (index: number) => items.slice(Math.max(0, index - 1), index).map(ask);
  return [...items.flatMap((item, index) => [...introduce(item), ...previous(index)]), ...previous(items.length)];
}

const pairsOf = (shelved: Shelved<WordItem | KanaItem>[]) =>
  shelved.map(({ item, pack }) => ({
    id: item.id,
    text: item.text,
    meaning: item.meaning,
    clip: { pack, id: item.audio },
  }));

function teachWords(words: Shelved<WordItem>[], context: Context): Draft {
  const order = shuffled(words, context.random);
  // Words alternate between the two ways to produce, and the gap is optional for those that were typed.
  const isTyped = (index: number) => index % 2 === 0;
  return [
    ...staggered(
      words,
      (word) => [meet(word)],
      (word) => wordMeaning(word, context),
    ),
    ...order.map((word, index) => (isTyped(index) ? easy : extra)(hearWord(word, context))),
    easy(matchPairs(pairsOf(words), context)),
    ...order.map((word, index) => (isTyped(index) ? typeWord : meaningWord)(word, context)),
    ...order.map((word, index) => (isTyped(index) ? extra(fillGap(word, context)) : fillGap(word, context))),
  ];
}

function teachKana(letters: Shelved<KanaItem>[], context: Context): Draft {
  const order = shuffled(letters, context.random);
  const sounded = letters.filter(({ item }) => !item.sample);
  // Voiced letters repeat shapes that were traced already.
  const isNewShape = ({ item }: Shelved<KanaItem>) => item.text.normalize("NFD") === item.text;
  return [
    ...staggered(
      letters,
      (letter) => [meet(letter), isNewShape(letter) ? extra(trace(letter)) : undefined],
      (letter) => kanaSound(letter, context),
    ),
    ...order.map((letter) => easy(hearKana(letter, context))),
    extra(matchPairs(pairsOf(sounded), context, true)),
    ...order.map((letter, index) => (index < 3 ? typeKana(letter) : extra(typeKana(letter)))),
  ];
}

function teachKanji(kanji: Shelved<KanjiItem>[], context: Context): Draft {
  return [
    ...kanji.flatMap((each) => [meet(each), trace(each)]),
    ...kanji.map((each) => kanjiMeaning(each, context)),
    ...kanji.map((each) => kanjiReading(each, context)),
    ...kanji.map((each) => easy(meaningKanji(each, context))),
    ...kanji.map((each) => extra(kanjiReading(each, context, 1))),
  ];
}

const GRAMMAR_CLIMB = ["choose", "spot", "order", "type"];
const GRAMMAR_EXERCISES_REQUIRED = 4;

function teachGrammar(point: Shelved<GrammarItem>, context: Context): Draft {
  const { item, pack } = point;
  const climb = ranked(shuffled(item.exercises, context.random), ({ kind }) => -GRAMMAR_CLIMB.indexOf(kind));
  const surplus = Math.max(1, climb.length - GRAMMAR_EXERCISES_REQUIRED);
  return [
    meet(point),
    { kind: "examples", itemId: item.id, sentences: item.examples, pack },
    ...climb.map((exercise, index) => {
      const question = grammarQuestion(item, exercise, context.random);
      return index > 0 && index <= surplus ? easy(question) : question;
    }),
  ];
}

function teachText(text: Text, pack: string, context: Context): Draft {
  const { random } = context;
  const heard = text.type === "dialogue";
  const lines = shuffled(text.lines, random).map((sentence) => ({ itemId: text.id, sentence, pack }));
  const closing: Draft = heard
    ? [
        lines.map((line) => dictation(line, context)).find(present),
        extra(pick(minimalPairs("long-vowel", context), random)),
        extra(pick(minimalPairs("small-tsu", context), random)),
      ]
    : lines.slice(0, 2).map((line) => extra(sentenceMeaning(line, text.lines, context, false)));
  return [
    { kind: "text", itemId: text.id, text, pack },
    ...text.questions.map((question) => textQuestion(text.id, text.lines, question, random, heard ? pack : undefined)),
    ...closing,
  ];
}

/** "I know these": questions that are hard to guess. An item is known if all of its are answered. */
export function composeCheck(itemIds: string[], context: Context): Step[] {
  const draft = itemIds.flatMap((id): Draft => {
    const shelved = context.material.items.get(id);
    if (!shelved) return [];
    const { item, pack } = shelved;
    switch (item.type) {
      case "word":
        return [typeWord({ item, pack }, context)];
      case "kana":
        return [typeKana({ item, pack })];
      case "kanji":
        return [kanjiMeaning({ item, pack }, context), kanjiReading({ item, pack }, context)];
      default:
        return [
          anyQuestion(shelved, context, ({ kind }) => kind === "choice"),
          anyQuestion(shelved, context, ({ kind }) => kind !== "choice"),
        ];
    }
  });
  return draft.filter(present);
}
