import type { Ruby, WordClass } from "@/schema/course";
import { narrow } from "../collections";
import { annotate, plain, reading } from "../japanese/ruby";
import { hiragana, isKana, kanjiIn, spellingKey } from "../japanese/script";
import { describeEntry, type Entry, lookUp, readingsOf, wordClassOf } from "./dictionary";

export type WordQuery = { text: Ruby; entryId?: string; wordClass?: WordClass };

const PREFIX_CODES = ["pref", "n-pref"];
const SUFFIX_CODES = ["ctr", "suf", "n-suf"];
const CANDIDATES_SHOWN = 6;

export const withoutAffixMark = (text: string) => text.replace(/[〜～]/g, "");

const list = (entries: Entry[]) =>
  [...entries]
    .sort((a, b) => a.priority - b.priority)
    .slice(0, CANDIDATES_SHOWN)
    .map(describeEntry)
    .join(", ");

/** A writer who names the entry may use a spelling that is newer than the dictionary, but only with its kanji. */
function confirm(entryId: string, spelling: string, kana: string): Entry | string {
  const [entry] = lookUp(entryId);
  if (!entry) return `JMdict has no #${entryId}`;
  const kanji = entry.spellings.map((form) => form.text).join("");
  const fits =
    entry.readings.some((form) => hiragana(form.text) === kana) &&
    kanjiIn(spelling).every((char) => kanji.includes(char));
  return fits ? entry : `that id is ${describeEntry(entry)}, read ${entry.readings.map((form) => form.text).join("/")}`;
}

function explainMiss(spelling: string, kana: string): string {
  const readings = lookUp(spelling).flatMap((entry) => readingsOf(entry, spelling));
  if (readings.length > 0) return `JMdict has ${readings.map((form) => annotate(spelling, form.text)).join(" ")}`;
  const homophones = lookUp(kana);
  if (homophones.length > 0) return `JMdict lacks this spelling; with that reading it has ${list(homophones)}`;
  const stem = spelling.replace(/^[おご]|(する|な|に|と)$/, "");
  return stem !== spelling && lookUp(stem).length > 0 ? `not in JMdict; list it as ${stem}` : "not in JMdict (2016)";
}

function chooseForKana(entries: Entry[], spelling: string): Entry[] {
  const written = (entry: Entry) => entry.readings.find((form) => form.text === spelling);
  const sameScript = narrow(entries, (entry) => written(entry) !== undefined);
  const common = narrow(sameScript, (entry) => written(entry)?.common);
  if (common.length > 1 || common[0]?.usuallyKana) return common;
  // The one common word is written in kanji, so a rarer word that is written in kana may be the one meant.
  return sameScript.filter((entry) => common.includes(entry) || entry.usuallyKana);
}

/** The one JMdict entry that a syllabus word means, or the reason why there is not exactly one. */
export function resolveWord({ text, entryId, wordClass }: WordQuery): Entry | string {
  const spelling = spellingKey(plain(withoutAffixMark(text)));
  const kana = reading(withoutAffixMark(text));
  if (entryId) return confirm(entryId, spelling, kana);

  const matches = lookUp(spelling).filter(
    (entry) => isKana(spelling) || readingsOf(entry, spelling).some((form) => hiragana(form.text) === kana),
  );
  if (matches.length === 0) return explainMiss(spelling, kana);

  const affixCodes = /^[〜～]/.test(text) ? SUFFIX_CODES : /[〜～]$/.test(text) ? PREFIX_CODES : undefined;
  const fitting = narrow(matches, (entry) =>
    affixCodes
      ? entry.classes.some((code) => affixCodes.includes(code))
      : !entry.classes.every((code) => [...SUFFIX_CODES, ...PREFIX_CODES, "prt"].includes(code)),
  );
  const chosen = isKana(spelling)
    ? chooseForKana(fitting, spelling)
    : narrow(
        fitting,
        (entry) => entry.spellings.some((form) => form.text === spelling && form.common),
        (entry) => readingsOf(entry, spelling).some((form) => hiragana(form.text) === kana && form.common),
        (entry) => wordClassOf(entry) === wordClass,
        (entry) => entry.spellings[0]?.text === spelling,
        (entry) => entry.priority < 99,
      );
  return chosen.length === 1 && chosen[0] ? chosen[0] : `add the #id of ${list(chosen)}`;
}
