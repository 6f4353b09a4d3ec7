import { focusOf, readingOf } from "@/engine/ruby";
import { SLIPS, type Slip } from "@/schema/constants";
import type { Exercise, GrammarItem, Mistake, Sentence } from "@/schema/course";
import { EXERCISE_KINDS, exerciseShapes } from "@/schema/course-source";
import type { Field } from "../content/field";
import { readTranslation } from "../content/translation";
import { plain } from "../japanese/ruby";
import { bareRuby } from "./notation";
import type { SentenceReader } from "./sentence-reader";

const squashed = (ruby: string) => plain(ruby).replace(/\s/g, "");

export function readMistake(field: Field, reader: SentenceReader): Mistake {
  const [wrong, right] = [reader.ruby(field.get("wrong")), reader.ruby(field.get("right"))];
  if (wrong && wrong === right) field.report("the wrong and the right sentence are the same");
  return { wrong, right, why: reader.translation(field.get("why")) };
}

function readFocused(field: Field, id: string, reader: SentenceReader): Sentence {
  const sentence = reader.pair(field, id);
  if (sentence.tokens.length > 0 && !sentence.tokens.some((token) => token.focus))
    field.report("mark the focus with < and >");
  return sentence;
}

function readOrders(field: Field, size: number): number[][] {
  const written = [...Array(size).keys()];
  const others = field.words.map((word) => [...word].map((digit) => Number(digit) - 1));
  if (others.some((order) => [...order].sort().join() !== written.join()))
    field.report(`each order uses the digits 1 to ${size} once`);
  return [written, ...others];
}

function readExercise(field: Field, id: string, slip: Slip | undefined, reader: SentenceReader): Exercise | undefined {
  const kind = EXERCISE_KINDS.find((each) => field.get(each).exists);
  if (!kind) return void field.report(`an exercise is one of ${EXERCISE_KINDS.join(", ")}`);
  field.expect(exerciseShapes[kind]);
  const source = field.get(kind).entries[0]?.[0] ?? "";
  if (source.split("<").length > 2) field.report("an exercise has one focus");
  const sentence = readFocused(field.get(kind), id, reader);
  const answer = focusOf(sentence);
  const why = () => reader.translation(field.get("why"));

  switch (kind) {
    case "choose": {
      const wrong = field
        .get("wrong")
        .entries.map(([text, reason]) => ({ text: reader.ruby(reason, text), why: reader.translation(reason) }));
      const options = [answer, ...wrong.map(({ text }) => text)];
      if (new Set(options.map(squashed)).size < options.length && new Set(options.map(readingOf)).size < options.length)
        field.report("two options are the same");
      return { kind, sentence, slip, wrong };
    }
    case "order": {
      const tiles = (/<(.*)>/.exec(source)?.[1] ?? "").split("/").map(bareRuby);
      if (tiles.length < 3 || tiles.length > 6)
        field.report("an ordering has three to six tiles, split by slashes inside < >");
      return { kind, sentence, slip, tiles, orders: readOrders(field.get("also"), tiles.length) };
    }
    case "type": {
      const also = field.get("also").words.map(readingOf);
      return {
        kind,
        sentence,
        slip,
        from: reader.ruby(field.get("from")),
        accepted: [readingOf(answer), ...also],
        why: why(),
      };
    }
    case "spot": {
      const error = reader.ruby(field.get("error"));
      if (error.replace(/\s/g, "") === answer.replace(/\s/g, "")) field.report("the error is the same as the focus");
      return { kind, sentence, slip, error, why: why() };
    }
  }
}

export function readGrammar(key: string, text: string, field: Field, reader: SentenceReader): GrammarItem {
  const id = `grammar:${key}`;
  const slip = SLIPS.find((each) => each === field.get("slip").text);
  const [neighbour = "", difference = field] = field.get("neighbour").entries[0] ?? [];
  const exercises = field.get("exercises").items.flatMap((exercise) => readExercise(exercise, id, slip, reader) ?? []);
  if (exercises.filter(({ kind }) => kind === "choose").length < 2) field.report(`${key} needs two choose exercises`);
  return {
    type: "grammar",
    id,
    text,
    meaning: readTranslation(field.get("means"), "all"),
    formation: reader.translation(field.get("formation")),
    explanation: reader.translation(field.get("explain")),
    mistake: readMistake(field.get("mistake"), reader),
    neighbour: { text: bareRuby(neighbour), difference: reader.translation(difference) },
    examples: field
      .get("examples")
      .items.map((example, index) => ({ ...readFocused(example, id, reader), audio: `${id}/example/${index}` })),
    exercises,
  };
}
