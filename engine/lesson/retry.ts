import { SLIPS } from "@/schema/constants";
import { present } from "../collections";
import { rubyOf } from "../ruby";
import type { Context } from "./context";
import { pickCorrectExercise, pickCorrectMistake } from "./grammar-questions";
import { anyQuestion } from "./ladder";
import type { Question } from "./steps";
import { dictation, minimalPairs, sentenceMeaning } from "./text-questions";

/** Asks again about what was missed, in another form. */
export function retryOf(missed: Question, itemId: string, context: Context): Question | undefined {
  const { material, random } = context;
  const differs = (question: Question | undefined): question is Question =>
    present(question) && question.exercise !== missed.exercise;

  const slip = SLIPS.find((each) => itemId === `contrast:${each}`);
  // Another pair of the same kind is the only other form that a sound has.
  if (slip) return minimalPairs(slip, context).find((pair) => pair && pair.reveal.glyph !== missed.reveal.glyph);

  for (const { id: pack, texts } of material.chapters) {
    const text = texts.find(({ id }) => id === itemId);
    if (!text) continue;
    const sentence = text.lines[missed.reveal.evidence ?? -1] ?? missed.reveal.sentence;
    if (!sentence) return undefined;
    const quote = { itemId, sentence, pack };
    const heard = text.type === "dialogue";
    const byEar = heard ? [sentenceMeaning(quote, text.lines, context, true), dictation(quote, context)] : [];
    return [...byEar, sentenceMeaning(quote, text.lines, context, false)].find(differs);
  }

  const shelved = material.items.get(itemId);
  if (!shelved) return undefined;
  const { item } = shelved;
  if (item.type === "grammar") {
    const missedSentence = rubyOf(missed.reveal.sentence?.tokens ?? []);
    const exercise = item.exercises.find(({ sentence }) => rubyOf(sentence.tokens) === missedSentence);
    const twin =
      (exercise && pickCorrectExercise(item, exercise, random)) ?? pickCorrectMistake(itemId, item.mistake, random);
    if (differs(twin)) return twin;
  }
  // What has just been missed comes back in a form that is no harder, where there is one.
  const isGentle = (question: Question) =>
    differs(question) && question.kind === "choice" && question.exercise !== "fill-gap";
  return anyQuestion(shelved, context, isGentle) ?? anyQuestion(shelved, context, differs);
}
