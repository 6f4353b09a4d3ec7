import { readFileSync } from "node:fs";
import { join } from "node:path";
import { gunzipSync } from "node:zlib";
import type { WordClass } from "@/schema/course";
import { append, lazy, unique } from "../collections";
import { hiragana, spellingKey } from "../japanese/script";
import { DATA } from "../paths";

export type Form = {
  text: string;
  common: boolean;
  /** Irregular or out of date. */
  odd: boolean;
  /** The only spellings that this reading belongs to. */
  only?: string[];
};

export type Entry = {
  id: string;
  spellings: Form[];
  readings: Form[];
  /** JMdict's codes for the first sense, and for all of them. */
  mainClasses: string[];
  classes: string[];
  /** 1 is the most frequent, and 99 is rare. */
  priority: number;
  common: boolean;
  usuallyKana: boolean;
  senses: string[];
};

function parseForm(field: string): Form {
  const [, text = "", only, mark] = /^(.*?)(?:\((.*)\))?([*!]?)$/.exec(field) ?? [];
  return { text: spellingKey(text), common: mark === "*", odd: mark === "!", only: only?.split(",").map(spellingKey) };
}

function parseEntry(row: string): Entry {
  const [id = "", spellings = "", readings = "", classes = "", priority, kana, senses = ""] = row.split("\t");
  return {
    id,
    spellings: spellings ? spellings.split(";").map(parseForm) : [],
    readings: readings.split(";").map(parseForm),
    mainClasses: classes.split(";")[0]?.split(",") ?? [],
    classes: unique(classes.split(/[;,]/)),
    priority: Number(priority),
    common: `${spellings}${readings}`.includes("*"),
    usuallyKana: kana === "uk" || !spellings,
    senses: senses.split("|"),
  };
}

const indexKey = (text: string) => hiragana(spellingKey(text));

// A check touches a few thousand of the 170,000 rows, so a row is parsed only when it is asked for.
const table = lazy(() => {
  const rows = gunzipSync(readFileSync(join(DATA, "jmdict.tsv.gz")))
    .toString()
    .trimEnd()
    .split("\n");
  const index = new Map<string, number[]>();
  rows.forEach((row, position) => {
    const keys = indexKey(
      row
        .split("\t", 3)
        .join(";")
        .replace(/\(.*?\)|[*!]/g, ""),
    );
    for (const key of keys.split(";")) if (key) append(index, key, position);
  });
  return { rows, index, parsed: new Map<number, Entry>() };
});

function entryAt(position: number): Entry {
  const { rows, parsed } = table();
  const entry = parsed.get(position) ?? parseEntry(rows[position] ?? "");
  parsed.set(position, entry);
  return entry;
}

/** Entries with this id, spelling or reading, in either kana script. */
export const lookUp = (text: string): Entry[] => unique(table().index.get(indexKey(text)) ?? []).map(entryAt);

export const commonEntries = lazy(() =>
  table().rows.flatMap((row, position) => (row.split("\t", 3).join("").includes("*") ? [entryAt(position)] : [])),
);

export const readingsOf = (entry: Entry, spelling: string): Form[] =>
  entry.readings.filter(({ only }) => !only || only.includes(spellingKey(spelling)));

export const describeEntry = (entry: Entry) =>
  `#${entry.id} ${(entry.spellings[0] ?? entry.readings[0])?.text} "${entry.senses[0]?.slice(0, 40)}"`;

const WORD_CLASSES: Record<string, WordClass> = {
  v1: "ichidan",
  vz: "irregular",
  v5: "godan",
  vk: "irregular",
  "vs-i": "irregular",
  "vs-s": "irregular",
  "adj-i": "i-adjective",
  "adj-na": "na-adjective",
  adv: "adverb",
  pn: "pronoun",
  ctr: "counter",
  exp: "expression",
  int: "expression",
  n: "noun",
  "n-adv": "noun",
  num: "noun",
  "adj-no": "noun",
};
const INFLECTING: WordClass[] = ["ichidan", "godan", "irregular", "i-adjective"];

/** A class that inflects wins, so that 気をつける is a verb; otherwise JMdict lists the main one first. */
export function wordClassOf({ mainClasses }: Entry): WordClass {
  const classes = mainClasses.flatMap((code) => WORD_CLASSES[code] ?? []);
  const main = classes.find((wordClass) => INFLECTING.includes(wordClass)) ?? classes[0] ?? "other";
  if (main !== "noun") return main;
  if (mainClasses.includes("vs")) return "suru";
  return mainClasses[0] === "conj" ? "other" : main;
}
