// The shape of the YAML under content/, which docs/course.md describes. The build checks what the values say.
import { z } from "zod";
import { SLIPS } from "./constants";
import type { WordClass } from "./course";

export const WORD_CLASSES = [
  "noun",
  "suru",
  "godan",
  "ichidan",
  "irregular",
  "i-adjective",
  "na-adjective",
  "adverb",
  "pronoun",
  "counter",
  "expression",
  "other",
] as const satisfies WordClass[];

const SCENES = [
  "home",
  "street",
  "station",
  "shop",
  "restaurant",
  "office",
  "factory",
  "care-home",
  "clinic",
  "classroom",
  "counter",
  "park",
  "phone",
] as const;

const SOUND_SLIPS = ["long-vowel", "small-tsu", "small-y", "voicing"] as const;
export const EXERCISE_KINDS = ["choose", "order", "type", "spot"] as const;
const BANK_MINIMUM = 45;

const text = z.string().min(1, "is empty");
const optionalText = z.string().optional();
const key = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, "an id is lower-case words joined by hyphens");
const needs = (least: number, most: number) =>
  `needs ${least}${most === least ? "" : most === Infinity ? " or more" : ` to ${most}`}`;

/** An empty key such as `kanji:` stands for a section with nothing in it. */
const section = <T extends z.ZodType>(schema: T) =>
  z.preprocess((value) => (value === "" ? undefined : value), schema.optional());

const list = (item: z.ZodType, least: number, most = Infinity) =>
  z.array(item).refine(({ length }) => length >= least && length <= most, needs(least, most));

const pairs = (least: number, most: number, message = needs(least, most)) =>
  z.record(z.string(), text).refine((map) => {
    const { length } = Object.keys(map);
    return length >= least && length <= most;
  }, message);

const translated = pairs(1, 1, 'expected one "Japanese: translation"');
const mistake = z.strictObject({ wrong: text, right: text, why: text });
const explanation = { title: text, explain: text, mistake };
const extras = { glosses: section(z.record(z.string(), text)), checked: optionalText };

export const syllabusFile = z.record(
  z.string(),
  z.strictObject({
    title: text,
    goal: text,
    kana: section(z.array(text)),
    words: text,
    kanji: optionalText,
    grammar: section(z.record(key, text)),
  }),
);

export const exerciseShapes = {
  choose: z.strictObject({ choose: translated, wrong: pairs(2, 3) }),
  order: z.strictObject({ order: translated, also: optionalText }),
  type: z.strictObject({ type: translated, from: text, also: optionalText, why: text }),
  spot: z.strictObject({ spot: translated, error: text, why: text }),
} satisfies Record<(typeof EXERCISE_KINDS)[number], z.ZodType>;

const grammarPoint = z.strictObject({
  means: text,
  forms: optionalText,
  formation: text,
  explain: text,
  mistake,
  neighbour: translated,
  slip: z.enum(SLIPS).optional(),
  examples: list(translated, 3),
  exercises: list(z.unknown(), 4),
});

const question = { ask: text, right: text, wrong: list(text, 2, 3), evidence: text };
const story = (least: number, most: number) => ({
  title: text,
  lines: list(translated, 1),
  questions: list(z.strictObject(question), least, most),
});

export const chapterFile = z.strictObject({
  kana: section(
    z.array(z.strictObject({ ...explanation, letters: pairs(1, Infinity), samples: section(pairs(0, 3)) })),
  ),
  words: z.record(z.string(), z.tuple([text, translated], "expected a meaning, then an example")),
  kanji: section(z.record(z.string(), z.tuple([text, text], "expected a meaning, then a story"))),
  grammar: section(z.record(z.string(), grammarPoint)),
  passages: z.record(key, z.strictObject(story(2, 4))),
  dialogues: z.record(key, z.strictObject({ ...story(2, 3), scene: z.enum(SCENES) })),
  ...extras,
});

const bank = list(z.strictObject({ ...question, lines: list(text, 1), wrong: list(text, 3, 3) }), BANK_MINIMUM);
export const examFile = z.strictObject({ reading: bank, listening: bank, ...extras });

export const contrastsFile = z.strictObject(
  Object.fromEntries(
    SLIPS.map((slip) => [
      slip,
      z.strictObject(
        SOUND_SLIPS.some((sound) => sound === slip) ? { ...explanation, pairs: list(pairs(2, 2), 1) } : explanation,
      ),
    ]),
  ),
);

export const partsFile = z.strictObject({
  names: z.record(z.string(), text),
  splits: section(z.record(z.string(), z.string())),
});

export const castFile = z.record(
  key,
  z.strictObject({
    name: text,
    also: optionalText,
    means: text,
    voice: z.enum(["female", "male"]).optional(),
    about: optionalText,
  }),
);

export const functionWordsFile = z.record(z.string(), text);
