import { EXERCISE_KINDS } from "@/schema/course-source";
import { append } from "../collections";
import { plain } from "../japanese/ruby";
import type { Field } from "./field";

/** People say はい and ありがとう ございます more than once, so a line of a text may repeat up to this length. */
const STOCK_LINE_LETTERS = 12;

const values = (field: Field) => field.entries.map(([, value]) => value);
const letters = (text: string) =>
  plain(text)
    .replace(/^\([a-z-]+\)|=[^\s。、>]+/g, "")
    .replace(/[^\p{L}\p{N}]/gu, "")
    .toLowerCase();

function writingsOf(file: Field): [text: string, field: Field][] {
  const japanese = (field: Field): [string, Field] => [letters(field.entries[0]?.[0] ?? field.text), field];
  const sentences = [
    ...values(file.get("words")).map((word) => word.get(1)),
    ...values(file.get("grammar")).flatMap((point) => [
      ...point.get("examples").items,
      ...point.get("exercises").items.flatMap((exercise) => EXERCISE_KINDS.map((kind) => exercise.get(kind))),
    ]),
  ];
  const texts = [
    ...["passages", "dialogues"].flatMap((section) => values(file.get(section))),
    ...["reading", "listening"].flatMap((section) => file.get(section).items),
  ];
  const lines = texts.flatMap((text) => text.get("lines").items).map(japanese);
  const stories = values(file.get("kanji")).map((kanji) => kanji.get(1));
  return [
    ...sentences.map(japanese),
    ...lines.filter(([text]) => text.length > STOCK_LINE_LETTERS),
    ...stories.map((story): [string, Field] => [letters(story.text.split("|")[0] ?? ""), story]),
  ].filter(([text]) => text);
}

/** Each sentence or story that appears twice, with one other place where it does. */
export function findRepeats(files: Field[]): { field: Field; other: Field }[] {
  const places = new Map<string, Field[]>();
  for (const [text, field] of files.flatMap(writingsOf)) append(places, text, field);
  return [...places.values()].flatMap(([first, ...later]) => {
    if (!first || !later[0]) return [];
    const elsewhere = later.find((field) => field.file !== first.file);
    return [
      ...later.map((field) => ({ field, other: first })),
      ...(elsewhere ? [{ field: first, other: elsewhere }] : []),
    ];
  });
}
