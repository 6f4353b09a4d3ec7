import { shuffled } from "../random";
import type { Context, Shelved } from "./context";
import { grammarQuestion } from "./grammar-questions";
import { hearKana, kanaSound, kanjiMeaning, kanjiReading, meaningKanji, typeKana } from "./letter-questions";
import type { Question } from "./steps";
import { fillGap, hearWord, meaningWord, typeWord, wordMeaning } from "./word-questions";

type Rung = () => Question | undefined;

/** Every way to ask about an item, from recognising it to using it. A rung is built only when it is called. */
function ladderOf({ item, pack }: Shelved, context: Context): Rung[] {
  switch (item.type) {
    case "word":
      return [wordMeaning, hearWord, meaningWord, typeWord, fillGap].map((ask) => () => ask({ item, pack }, context));
    case "kana":
      return [kanaSound, hearKana, typeKana].map((ask) => () => ask({ item, pack }, context));
    case "kanji":
      return [kanjiMeaning, meaningKanji, kanjiReading].map((ask) => () => ask({ item, pack }, context));
    case "grammar":
      return item.exercises.map((exercise) => () => grammarQuestion(item, exercise, context.random));
  }
}

/** A question about the item, of a random kind among those that `suits` accepts. */
export function anyQuestion<T extends Question = Question>(
  shelved: Shelved,
  context: Context,
  suits: ((question: Question) => question is T) | ((question: Question) => boolean) = () => true,
): T | undefined {
  for (const rung of shuffled(ladderOf(shelved, context), context.random)) {
    const question = rung();
    if (question && suits(question)) return question as T;
  }
  return undefined;
}
