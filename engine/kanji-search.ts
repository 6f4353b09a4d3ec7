import type { Language } from "@/schema/constants";
import type { KanjiIndexEntry } from "@/schema/course";
import { foldKatakana } from "./kana";
import { kanjiIn } from "./ruby";
import { kanaSpellings } from "./typing";

export const QUERY_LIMIT = 60;

type Searchable = { entry: KanjiIndexEntry; taught: string; meanings: string; readings: string };

// Each list is one string of "|a|b|", so that a search is a few `includes` for each kanji.
const listed = (values: string[]) => `|${values.join("|")}|`;
const senses = (text: string) =>
  text
    .toLowerCase()
    .split(/[;,၊] ?/)
    .map((sense) => sense.replace(/^to /, ""));

export function searchableKanji(entries: KanjiIndexEntry[], language: Language): Searchable[] {
  return entries.map((entry) => {
    const taught = senses(`${entry.meaning[language] ?? entry.meaning.en}`);
    const readings = foldKatakana(listed([...entry.on, ...entry.kun]).replace(/-/g, ""));
    return {
      entry,
      taught: listed(taught),
      meanings: listed([...taught, entry.meaning.en, ...entry.dictionaryMeanings]).toLowerCase(),
      readings: readings.replace(/\./g, "") + readings.replace(/\.[^|]*/g, ""),
    };
  });
}

/** Kanji that have every chosen radical and match the query: exact matches first, otherwise in teaching order. */
export function searchKanji(kanji: Searchable[], query: string, radicalIds: number[]): KanjiIndexEntry[] {
  const pool = kanji.filter(({ entry }) => radicalIds.every((id) => entry.radicalIds.includes(id)));
  const text = query
    .slice(0, QUERY_LIMIT)
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[\s|\u200b]+/g, " ")
    .trim()
    .replace(/^to /, "");
  if (!text) return pool.map(({ entry }) => entry);

  const chars = kanjiIn(text.replace(/叱/g, "叱𠮟"));
  if (chars.length > 0)
    return [...new Set(chars)].flatMap((char) => pool.find(({ entry }) => entry.char === char)?.entry ?? []);

  const kana = kanaSpellings(text).map(foldKatakana);
  const [whole, start, word] = [`|${text}|`, `|${text}`, /[a-z]/.test(text) ? ` ${text}` : text];
  const [wholeKana, startKana] = [kana.map((each) => `|${each}|`), kana.map((each) => `|${each}`)];
  const tiers: KanjiIndexEntry[][] = [[], [], [], []];
  for (const { entry, taught, meanings, readings } of pool) {
    const has = (part: string) => readings.includes(part);
    if (taught.includes(whole)) tiers[0]?.push(entry);
    else if (meanings.includes(whole) || wholeKana.some(has)) tiers[1]?.push(entry);
    else if (meanings.includes(start) || meanings.includes(word)) tiers[2]?.push(entry);
    else if (startKana.some(has)) tiers[3]?.push(entry);
  }
  return tiers.flat();
}
