import { withoutVoicing } from "@/engine/kana";
import type { KanjiReading, Ruby } from "@/schema/course";
import { append, lazy, unique } from "../collections";
import { annotations, plain, reading } from "../japanese/ruby";
import { commonVariant, hiragana, kanjiIn } from "../japanese/script";
import { commonEntries, lookUp, readingsOf } from "../reference/dictionary";
import { joyoKanji } from "../reference/kanji";
import type { Course } from "./course";
import { dictionaryLexeme, type Lexeme } from "./lexicon";

export type Use = Omit<KanjiReading, "words">;

const MOST_READINGS = 4;
const WORDS_PER_READING = 3;
const STEM_VOWEL: Record<string, string> = {
  う: "い",
  く: "き",
  ぐ: "ぎ",
  す: "し",
  つ: "ち",
  ぶ: "び",
  む: "み",
  る: "り",
};

const factsByVariant = lazy(() => new Map([...joyoKanji()].map(([char, facts]) => [commonVariant(char), facts])));

function usesOf(char: string): Use[] {
  const { on = [], kun = [] } = factsByVariant().get(commonVariant(char)) ?? {};
  const listed = (kind: Use["kind"], readings: string[]) =>
    unique(readings.map((each) => each.replace(/-/g, ""))).map((each) => ({ kind, reading: each }));
  return [...listed("on", on), ...listed("kun", kun)];
}

/** How a reading may sound inside a word: with its okurigana swallowed as in 受付, or doubled as in 学校. */
function soundsOf({ reading: listed }: Use): string[] {
  const [stem = "", okurigana = ""] = hiragana(listed).split(".");
  const swallowed = okurigana && [
    stem + okurigana.slice(0, -1),
    stem + okurigana.slice(0, -1) + (STEM_VOWEL[okurigana.slice(-1)] ?? ""),
  ];
  return [stem, stem.replace(/(?<=.)[つちくき]$/, "っ"), ...(swallowed || [])];
}

function align(chars: string[], kana: string, isFirst: boolean): Use[][] | undefined {
  const [char, ...rest] = chars;
  if (!char) return kana === "" ? [] : undefined;
  const uses = usesOf(char);
  for (let length = kana.length - rest.length; length > 0; length--) {
    const heard = kana.slice(0, length);
    const voiceless = withoutVoicing(heard.slice(0, 1)) + heard.slice(1);
    const exact = uses.filter((use) => soundsOf(use).includes(heard));
    const fitting = exact.length > 0 || isFirst ? exact : uses.filter((use) => soundsOf(use).includes(voiceless));
    const others = fitting.length > 0 && align(rest, kana.slice(length), false);
    if (others) return [fitting, ...others];
  }
  return undefined;
}

/** Which of the kanji's readings the word uses. A word read as a whole, such as 今日, uses none. */
export function useIn(word: Ruby, char: string): Use | undefined {
  const run = annotations(word).find(({ base }) => commonVariant(base).includes(commonVariant(char)));
  if (!run) return undefined;
  const chars = [...commonVariant(run.base)].map((each, index, all) =>
    each === "々" ? (all[index - 1] ?? each) : each,
  );
  const at = chars.indexOf(commonVariant(char));
  const fitting = align(chars, run.kana, word.startsWith(run.base))?.[at] ?? [];
  const okurigana =
    at === chars.length - 1 ? (/^[ぁ-ゖ]*/.exec(word.split(`${run.base}[${run.kana}]`)[1] ?? "")?.[0] ?? "") : "";
  const ending = (use: Use) => use.reading.split(".")[1] ?? "";
  return (
    fitting.find((use) => ending(use) === okurigana) ??
    fitting.find((use) => okurigana && ending(use).startsWith(okurigana[0] ?? "")) ??
    fitting.find((use) => okurigana && ending(use)) ??
    fitting[0]
  );
}

const byKanji = (lexemes: Lexeme[]) => {
  const index = new Map<string, Lexeme[]>();
  for (const lexeme of lexemes)
    for (const char of unique(kanjiIn(commonVariant(lexeme.text)))) append(index, char, lexeme);
  return index;
};

const dictionaryWords = lazy(() =>
  byKanji(
    [...commonEntries()]
      .sort((a, b) => a.priority - b.priority)
      .flatMap((entry) => {
        const spelling = entry.spellings[0]?.text;
        const kana = spelling && !entry.usuallyKana && readingsOf(entry, spelling)[0]?.text;
        return spelling && kana ? [dictionaryLexeme(entry, spelling, kana)] : [];
      }),
  ),
);

const courseWords = new WeakMap<Course, Map<string, Lexeme[]>>();

/** Course words with the kanji, in teaching order. */
export function courseWordsWith(char: string, course: Course): Lexeme[] {
  const index = courseWords.get(course) ?? byKanji([...course.lexemes.values()].filter(({ planned }) => planned));
  courseWords.set(course, index);
  return index.get(commonVariant(char)) ?? [];
}

export const dictionaryWordsWith = (char: string) => dictionaryWords().get(commonVariant(char)) ?? [];

/** The readings that matter: those of the first words with the kanji, among the words that `mayShow` allows. */
export function readingsToTeach(
  char: string,
  course: Course,
  mayShow: (word: Lexeme) => boolean,
): (Use & { words: Lexeme[] })[] {
  const group = (words: Lexeme[]) => {
    const groups = new Map<string, Use & { words: Lexeme[] }>();
    for (const word of words) {
      const use = useIn(word.text, char);
      const key = use?.reading.replace(/\..*/, "") ?? "";
      if (use) groups.set(key, groups.get(key) ?? { ...use, words: [] });
      groups.get(key)?.words.push(word);
    }
    return [...groups.values()]
      .slice(0, MOST_READINGS)
      .map((each) => ({ ...each, words: each.words.slice(0, WORDS_PER_READING) }));
  };
  const taught = group(courseWordsWith(char, course).filter(mayShow));
  return taught.length > 0 ? taught : group(dictionaryWordsWith(char).filter(mayShow).slice(0, 2));
}

/** Every other way that the dictionary reads this spelling, in any entry. */
export function otherReadingsOf(word: Ruby): string[] {
  const spelling = plain(word).replace(/〜/g, "");
  if (kanjiIn(spelling).length === 0) return [];
  const all = lookUp(spelling).flatMap((entry) => readingsOf(entry, spelling).map(({ text }) => hiragana(text)));
  return unique(all).filter((kana) => kana !== reading(word).replace(/〜/g, ""));
}
