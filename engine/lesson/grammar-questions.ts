import type { Exercise, GrammarItem, Mistake, Ruby, Sentence } from "@/schema/course";
import { uniqueBy } from "../collections";
import { type Random, shuffled } from "../random";
import { focusOf, replaceFocus, spellingOf } from "../ruby";
import { choiceOf, japaneseOption } from "./distractors";
import type { ChoiceQuestion, Question } from "./steps";

export function grammarQuestion(item: GrammarItem, exercise: Exercise, random: Random): Question | undefined {
  const { sentence, slip } = exercise;
  const asked = { itemId: item.id, prompt: { sentence, gap: true as const }, reveal: { sentence } };
  switch (exercise.kind) {
    case "choose":
      return choiceOf(
        { ...asked, exercise: "choose-form" },
        japaneseOption(focusOf(sentence)),
        exercise.wrong.map(({ text, why }) => ({ ...japaneseOption(text), why, slip })),
        random,
      );
    case "type":
      return {
        ...asked,
        kind: "typed",
        exercise: "type-form",
        prompt: { ...asked.prompt, from: exercise.from },
        reveal: { sentence, why: exercise.why },
        accepted: [...exercise.accepted, spellingOf(focusOf(sentence))],
        rivals: [],
        traps: [],
        slip,
      };
    case "order": {
      const accepted = exercise.orders.map((order) => order.map((index) => exercise.tiles[index] ?? ""));
      const reveal = { sentence, why: item.formation };
      return { ...asked, kind: "order", exercise: "order", reveal, accepted, tiles: scrambled(accepted, random) };
    }
    case "spot":
      return spotError(item, exercise, random);
  }
}

export const isAcceptedOrder = (accepted: Ruby[][], tiles: Ruby[]) =>
  accepted.some((order) => spellingOf(order.join("")) === spellingOf(tiles.join("")));

function scrambled(accepted: Ruby[][], random: Random): Ruby[] {
  const tries = Array.from({ length: 8 }, () => shuffled(accepted[0] ?? [], random));
  return tries.find((tiles) => !isAcceptedOrder(accepted, tiles)) ?? accepted[0] ?? [];
}

function spotError(item: GrammarItem, exercise: Exercise & { kind: "spot" }, random: Random) {
  const faulty = replaceFocus(exercise.sentence, exercise.error);
  const at = faulty.tokens.findIndex((token) => token.focus);
  const count = (text: Ruby) => faulty.tokens.filter((token) => spellingOf(token.text) === spellingOf(text)).length;
  // A neighbour of the error could be blamed as fairly as the error itself.
  const innocent = faulty.tokens.filter(
    (token, index) => token.ref && Math.abs(index - at) > 1 && count(token.text) === 1,
  );
  if (innocent.length < 2 || count(exercise.error) > 1) return pickCorrectExercise(item, exercise, random);
  const tokens = faulty.tokens.map(({ text, ref }) => ({ text, ref }));
  return choiceOf(
    {
      exercise: "spot-error",
      itemId: item.id,
      prompt: { sentence: { ...faulty, tokens } },
      reveal: { sentence: exercise.sentence, why: exercise.why },
    },
    // A space would show that this option is the writer's insertion.
    japaneseOption(exercise.error.replace(/ /g, "")),
    shuffled(innocent, random)
      .slice(0, 2)
      .map((token) => ({ ...japaneseOption(token.text), slip: exercise.slip })),
    random,
  );
}

/** The whole sentence against its faulty twins, for the exercises that have any. */
export function pickCorrectExercise(item: GrammarItem, exercise: Exercise, random: Random): ChoiceQuestion | undefined {
  const { sentence, slip } = exercise;
  const twins =
    exercise.kind === "choose"
      ? exercise.wrong
      : exercise.kind === "spot"
        ? [{ text: exercise.error, why: exercise.why }]
        : [];
  const option = ({ tokens }: Sentence) => ({ tokens });
  return choiceOf(
    { exercise: "pick-correct", itemId: item.id, prompt: { meaning: sentence.translation }, reveal: { sentence } },
    option(replaceFocus(sentence, focusOf(sentence))),
    uniqueBy(twins, ({ text }) => text)
      .slice(0, 2)
      .map(({ text, why }) => ({ ...option(replaceFocus(sentence, text)), why, slip })),
    random,
  );
}

/** Recalls the callout that the lesson showed. */
export function pickCorrectMistake(itemId: string, mistake: Mistake, random: Random) {
  return choiceOf(
    { exercise: "pick-correct", itemId, prompt: {}, reveal: { sentence: { tokens: [{ text: mistake.right }] } } },
    japaneseOption(mistake.right),
    [{ ...japaneseOption(mistake.wrong), why: mistake.why }],
    random,
  );
}
