import type { Localized, Ruby, WordClass } from "@/schema/course";
import { memoised, ranked } from "../collections";
import { soundOf } from "../kana";
import { type Random, shuffled } from "../random";
import { readingOf, spellingOf } from "../ruby";
import type { ChoiceQuestion, Option } from "./steps";

export type Candidate = { id: string; text: Ruby; meaning: Localized; wordClass?: WordClass };

export const WRONG_OPTIONS = 3;
const CANDIDATES_WEIGHED = 24;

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

const termsOf = memoised(({ en, id = "", my = "" }: Localized) => ({
  senses: [en, id, my].flatMap((text, language) => sensesOf(text).map((sense) => `${language} ${sense}`)),
  keywords: [en, id].flatMap((text, language) => keywordsOf(text).map((word) => `${language} ${word}`)),
  burmese: sensesOf(my),
}));

/** Whether either meaning could pass for the other in any interface language. */
export function meaningsOverlap(a: Localized, b: Localized): boolean {
  const [first, second] = [termsOf(a), termsOf(b)];
  return (
    first.keywords.some((word) => second.keywords.includes(word)) ||
    // Burmese has no spaces between words, so one sense inside another is the sign.
    first.burmese.some((x) => second.burmese.some((y) => x.includes(y) || y.includes(x)))
  );
}

/** Stricter than `meaningsOverlap`: a whole sense is the same. */
export const areSynonyms = (a: Localized, b: Localized) =>
  termsOf(a).senses.some((sense) => termsOf(b).senses.includes(sense));

/** A cheap first sieve, which saves splitting hundreds of meanings to find one synonym. */
export function containsASenseOf({ en, id = "", my = "" }: Localized): (other: Localized) => boolean {
  const senses = [en, id, my].flatMap(sensesOf);
  return (other) => {
    const text = `${other.en} ${other.id} ${other.my}`.toLowerCase();
    return senses.some((sense) => text.includes(sense));
  };
}

const shapeOf = memoised(({ text }: Candidate) => {
  const spelling = spellingOf(text);
  return { spelling, script: scriptOf(spelling) };
});
const heard = memoised(({ text }: Candidate) => soundOf(readingOf(text)));

export const couldBeConfused = (a: Candidate, b: Candidate) =>
  shapeOf(a).spelling === shapeOf(b).spelling || heard(a) === heard(b) || meaningsOverlap(a.meaning, b.meaning);

const FAMILIES: Partial<Record<WordClass, string>> = {
  godan: "verb",
  ichidan: "verb",
  irregular: "verb",
  suru: "noun",
};
const familyOf = ({ wordClass = "other" }: Candidate) => FAMILIES[wordClass] ?? wordClass;

const byFamily = memoised((pool: readonly Candidate[]) => {
  const families: Record<string, Candidate[]> = {};
  for (const candidate of pool) {
    const family = familyOf(candidate);
    families[family] ??= [];
    families[family].push(candidate);
  }
  return families;
});

/** Wrong options that cannot be right and that look enough like `target` to give nothing away. */
export function distractorsFor(
  target: Candidate,
  pool: readonly Candidate[],
  random: Random,
  isBarred: (candidate: Candidate) => boolean = () => false,
): Candidate[] {
  const { spelling, script } = shapeOf(target);
  const likeness = (candidate: Candidate) => {
    const other = shapeOf(candidate);
    const sameEnding = other.spelling.at(-1) === spelling.at(-1);
    const lengthGap = Math.abs(other.spelling.length - spelling.length) / 2;
    const meaningGap = Math.abs(Math.log(candidate.meaning.en.length / target.meaning.en.length));
    return Number(other.script === script) * 2 + Number(sameEnding) - lengthGap - meaningGap;
  };

  const chosen: Candidate[] = [];
  const takeFrom = (candidates: readonly Candidate[]) => {
    for (const candidate of ranked(sampleOf(candidates, random), (each) => likeness(each) + random() * 1.5)) {
      if (chosen.length >= WRONG_OPTIONS) return;
      if (!isBarred(candidate) && ![target, ...chosen].some((other) => couldBeConfused(other, candidate)))
        chosen.push(candidate);
    }
  };
  takeFrom(byFamily(pool)[familyOf(target)] ?? []);
  // Two options of the same class give away less than three of mixed ones.
  if (chosen.length < WRONG_OPTIONS - 1) takeFrom(pool);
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
