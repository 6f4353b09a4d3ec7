import { LANGUAGES } from "@/schema/constants";
import type { Localized, Ruby, WordClass } from "@/schema/course";
import { ranked } from "../collections";
import { soundOf } from "../kana";
import { type Random, shuffled } from "../random";
import { readingOf, spellingOf } from "../ruby";
import type { ChoiceQuestion, Option } from "./steps";

export type Candidate = { id: string; text: Ruby; meaning: Localized; wordClass?: WordClass };

export const WRONG_OPTIONS = 3;
const CANDIDATES_WEIGHED = 40;

const FILLER_WORDS = new Set(
  "to a an the of be in on at for one's someone something and or with up yang di ke dan untuk dengan".split(" "),
);

const sensesOf = (text: string) =>
  text
    .toLowerCase()
    .replace(/\([^)]*\)/g, "")
    .split(/[;,၊/]/)
    .map((sense) => sense.trim())
    .filter(Boolean);

const keywordsOf = (text: string) =>
  sensesOf(text).flatMap((sense) => {
    const words = sense.split(/[\s.!?…]+/).filter((word) => word && !FILLER_WORDS.has(word));
    return words.length > 0 ? words : [sense];
  });

/** Whether either meaning could pass for the other in any interface language. */
export function meaningsOverlap(a: Localized, b: Localized): boolean {
  return LANGUAGES.some((language) => {
    const [first, second] = [a[language], b[language]];
    if (!first || !second) return false;
    // Burmese has no spaces between words, so one sense inside another is the sign.
    if (language === "my") {
      return sensesOf(first).some((x) => sensesOf(second).some((y) => x.includes(y) || y.includes(x)));
    }
    const keywords = keywordsOf(first);
    return keywordsOf(second).some((word) => keywords.includes(word));
  });
}

/** Stricter than `meaningsOverlap`: a whole sense is the same. */
export const areSynonyms = (a: Localized, b: Localized) =>
  LANGUAGES.some((language) => {
    const senses = sensesOf(a[language] ?? "");
    return senses.length > 0 && sensesOf(b[language] ?? "").some((sense) => senses.includes(sense));
  });

export const couldBeConfused = (a: Candidate, b: Candidate) =>
  spellingOf(a.text) === spellingOf(b.text) ||
  soundOf(readingOf(a.text)) === soundOf(readingOf(b.text)) ||
  meaningsOverlap(a.meaning, b.meaning);

const VERBS: (WordClass | undefined)[] = ["godan", "ichidan", "irregular"];
export const familyOf = ({ wordClass }: Candidate) =>
  VERBS.includes(wordClass) ? "verb" : wordClass === "suru" ? "noun" : wordClass;

/** Wrong options that cannot be right and that look enough like `target` to give nothing away. */
export function distractorsFor<T extends Candidate>(target: Candidate, pool: readonly T[], random: Random): T[] {
  const family = familyOf(target);
  const kin = pool.filter((candidate) => familyOf(candidate) === family);
  const spelling = spellingOf(target.text);
  const likeness = (candidate: Candidate) => {
    const other = spellingOf(candidate.text);
    const sameScript = scriptOf(other) === scriptOf(spelling);
    const sameEnding = other.at(-1) === spelling.at(-1);
    const meaningGap = Math.abs(Math.log(candidate.meaning.en.length / target.meaning.en.length));
    return Number(sameScript) * 2 + Number(sameEnding) - Math.abs(other.length - spelling.length) / 2 - meaningGap;
  };
  const best = (candidates: readonly T[]) =>
    ranked(sampleOf(candidates, random), (candidate) => likeness(candidate) + random() * 1.5);

  const chosen: T[] = [];
  const take = (candidates: T[], upTo: number) => {
    for (const candidate of candidates) {
      if (chosen.length >= upTo) return;
      if (![target, ...chosen].some((other) => couldBeConfused(other, candidate))) chosen.push(candidate);
    }
  };
  take(best(kin), WRONG_OPTIONS);
  // Two options of the same class give away less than three of mixed ones.
  if (chosen.length < WRONG_OPTIONS - 1) take(best(pool), WRONG_OPTIONS);
  return chosen;
}

/** A run from a random start, which costs the same however large the pool is. */
function sampleOf<T>(pool: readonly T[], random: Random): T[] {
  const start = Math.floor(random() * pool.length);
  return [
    ...pool.slice(start, start + CANDIDATES_WEIGHED),
    ...pool.slice(0, Math.min(start, CANDIDATES_WEIGHED)),
  ].slice(0, CANDIDATES_WEIGHED);
}

function scriptOf(spelling: string): string {
  if (/^[ァ-ヺー]+$/.test(spelling)) return "katakana";
  if (/^[ぁ-ゖ]+$/.test(spelling)) return "hiragana";
  return /[ぁ-ゖ]$/.test(spelling) ? "okurigana" : "kanji";
}

export const japaneseOption = (text: Ruby): Option => ({ tokens: [{ text }] });

/** Shuffles the options. There is no question if nothing could stand beside the right one. */
export function choiceOf(
  question: Omit<ChoiceQuestion, "kind" | "options" | "answer">,
  right: Option,
  wrong: Option[],
  random: Random,
): ChoiceQuestion | undefined {
  if (wrong.length === 0) return undefined;
  const options = shuffled([right, ...wrong], random);
  return { ...question, kind: "choice", options, answer: options.indexOf(right) };
}

const belongingTo = ({ text, meaning }: Candidate) => ({ belongsTo: { text, meaning } });

export const meaningOptions = (candidates: Candidate[]): Option[] =>
  candidates.map((candidate) => ({ text: candidate.meaning, ...belongingTo(candidate) }));

export const japaneseOptions = (candidates: Candidate[]): Option[] =>
  candidates.map((candidate) => ({ ...japaneseOption(candidate.text), ...belongingTo(candidate) }));
