import { join } from "node:path";
import type { StationId } from "@/schema/constants";
import type { KanjiIndex } from "@/schema/course";
import { lazy } from "../collections";
import { readJson } from "../files";
import { DATA } from "../paths";

export type KanjiFacts = {
  level: StationId;
  on: string[];
  /** As KANJIDIC writes them: a dot before the okurigana, and a hyphen on a prefix or suffix. */
  kun: string[];
  meanings: string[];
  parts: string[];
  lookAlikes: string[];
  radicalIds: number[];
};

export type Radical = KanjiIndex["radicals"][number];

const table = <T>(name: string) => lazy(() => new Map(Object.entries(readJson<Record<string, T>>(join(DATA, name)))));

export const joyoKanji = table<KanjiFacts>("kanji.json");
export const strokePaths = table<string[]>("strokes.json");
export const radicals = table<Radical>("radicals.json");
