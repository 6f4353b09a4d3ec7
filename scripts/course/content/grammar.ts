import { SLIPS, type Slip } from "@/schema/constants";
import type { Exercise, GrammarItem, Sentence } from "@/schema/course";
import { EXERCISE_KINDS, exerciseShapes } from "@/schema/course-source";
import { unique } from "../collections";
import { compact, plain, reading, spoken } from "../japanese/ruby";
import { isKana } from "../japanese/script";
import type { Lexeme } from "../linking/lexicon";
import { entriesFor, type Field } from "./field";
import type { ChapterPlan } from "./syllabus";
import { readTranslation } from "./translation";
import type { Writing } from "./writing";

const TILES = { least: 3, most: 6 };
const CHOICE_EXERCISES = 2;

export const answerOf = ({ tokens }: Sentence) => tokens.flatMap(({ text, focus }) => (focus ? [text] : [])).join("");

function readSentence(field: Field, point: Lexeme, writing: Writing, role: "example" | "exercise"): Sentence {
  const { source, translation } = writing.pair(field);
  const { tokens, focus } = writing.example(field, source.replace(/\//g, " "), point);
  if (source && focus.length === 0) field.report("mark the focus with < and >");
  if (role === "exercise" && focus.length > 1) field.report("an exercise has one focus");
  return { tokens, translation };
}

function readOrder(field: Field): { tiles: string[]; orders: number[][] } {
  const source = field.get("order").entries[0]?.[0] ?? "";
  const tiles = (/<(.*)>/.exec(source)?.[1] ?? "").split("/").map((tile) => compact(tile.replace(/=\S+/g, "")));
  if (tiles.length < TILES.least || tiles.length > TILES.most || tiles.includes(""))
    field.report(`needs ${TILES.least} to ${TILES.most} tiles between < and >, split by slashes`);
  if (/\/.*<|>.*\//.test(source)) field.report("a slash is outside < and >");

  const written = tiles.map((_, n) => n + 1).join("");
  const also = field.get("also");
  for (const order of also.words)
    if ([...order].sort().join("") !== written) also.report(`${order} must use each digit of ${written} once`);
  return {
    tiles,
    orders: unique([written, ...also.words]).map((order) => [...order].map((digit) => Number(digit) - 1)),
  };
}

function readExercise(field: Field, point: Lexeme, writing: Writing, slip?: Slip): Exercise[] {
  const kind = EXERCISE_KINDS.find((each) => field.get(each).exists);
  if (!kind) {
    field.report(`an exercise is one of ${EXERCISE_KINDS.join(", ")}`);
    return [];
  }
  field.expect(exerciseShapes[kind]);
  const sentence = readSentence(field.get(kind), point, writing, "exercise");
  const answer = answerOf(sentence);
  const why = () => writing.translation(field.get("why"));

  switch (kind) {
    case "choose": {
      const wrong = field
        .get("wrong")
        .entries.map(([text, reason]) => ({ text: writing.ruby(reason, text), why: writing.translation(reason) }));
      const options = [answer, ...wrong.map(({ text }) => text)];
      if (unique(options).length < options.length) field.get("wrong").report("two options are the same");
      return [{ kind, sentence, slip, wrong }];
    }
    case "order":
      return [{ kind, sentence, slip: "word-order", ...readOrder(field) }];
    case "type": {
      const accepted = unique([answer, ...field.get("also").words].map((text) => spoken(text).replace(/[、。]/g, "")));
      for (const text of accepted.slice(1)) if (!isKana(text)) field.get("also").report(`${text} must be in kana`);
      return [{ kind, sentence, slip, from: writing.ruby(field.get("from")), accepted, why: why() }];
    }
    case "spot": {
      const error = writing.ruby(field.get("error"));
      if (plain(error) === plain(answer) && reading(error) === reading(answer))
        field.get("error").report("the error is the same as the focus");
      return [{ kind, sentence, slip, error, why: why() }];
    }
  }
}

function readPoint(field: Field, point: Lexeme, writing: Writing): GrammarItem {
  const slip = SLIPS.find((each) => each === field.get("slip").text);
  const exercises = field.get("exercises").items.flatMap((exercise) => readExercise(exercise, point, writing, slip));
  if (exercises.filter(({ kind }) => kind === "choose").length < CHOICE_EXERCISES)
    field.get("exercises").report(`needs ${CHOICE_EXERCISES} choose exercises`);
  const neighbour = writing.pair(field.get("neighbour"));
  writing.ruby(field.get("forms"));
  return {
    type: "grammar",
    id: point.ref,
    text: point.text,
    meaning: readTranslation(field.get("means"), "all"),
    formation: writing.translation(field.get("formation")),
    explanation: writing.translation(field.get("explain")),
    mistake: writing.mistake(field.get("mistake")),
    neighbour: { text: writing.ruby(field.get("neighbour"), neighbour.source), difference: neighbour.translation },
    examples: field.get("examples").items.map((example, n) => ({
      ...readSentence(example, point, writing, "example"),
      audio: `${point.ref}/example/${n}`,
    })),
    exercises,
  };
}

export function readGrammar(plan: ChapterPlan, writing: Writing): GrammarItem[] {
  const patterns = new Map(plan.grammar.map(({ key, pattern }) => [key, pattern]));
  return entriesFor([...patterns.keys()], writing.file.get("grammar")).map(([key, field]) =>
    readPoint(field, writing.course.grammarLexeme(plan, key, patterns.get(key) ?? ""), writing),
  );
}
