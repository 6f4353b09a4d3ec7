import type { Gloss, Localized, Ruby, WordClass } from "@/schema/course";
import { append } from "../collections";
import type { PlannedWord } from "../content/syllabus";
import { annotate, plain, reading, spoken } from "../japanese/ruby";
import { hiragana, isKana, spellingKey } from "../japanese/script";
import { type Entry, lookUp, readingsOf, wordClassOf } from "../reference/dictionary";
import { withoutAffixMark } from "../reference/resolve-word";
import { deinflect, type Shape } from "./deinflect";

/** Anything that a token can link to. */
export type Lexeme = Omit<Gloss, "meaning"> & {
  ref: string;
  /** A course word's comes from its chapter. */
  meaning?: Localized;
  entry?: Entry;
  planned?: PlannedWord;
  /** The grammar point whose `forms` list it. */
  grammarId?: string;
};

/** `oddness` is 0 for the listed spelling, 1 for another of the dictionary's, and 3 for a kanji word in kana. */
export type Match = { lexeme: Lexeme; steps: number; oddness: number; base: { spelling: string; kana: string } };

type Form = { lexeme: Lexeme; kana: string; oddness: number };

const CLASSES: Partial<Record<Shape, { wordClass: WordClass; codes: string[] }>> = {
  v1: { wordClass: "ichidan", codes: ["v1"] },
  v5: { wordClass: "godan", codes: ["v5"] },
  vk: { wordClass: "irregular", codes: ["vk"] },
  vs: { wordClass: "irregular", codes: ["vs-i", "vs-s", "vz"] },
  adj: { wordClass: "i-adjective", codes: ["adj-i"] },
};
const INFLECTING: (WordClass | undefined)[] = ["ichidan", "godan", "irregular", "i-adjective"];

export const inflects = (lexeme: Lexeme) => INFLECTING.includes(lexeme.wordClass);

function fits(lexeme: Lexeme, shape: Shape): boolean {
  const wanted = CLASSES[shape];
  if (shape === "noun") return !inflects(lexeme) && lexeme.kind !== "function";
  // A gloss with no class is taken at its word.
  if (!wanted || (lexeme.kind === "extra" && !lexeme.wordClass)) return true;
  return lexeme.wordClass === wanted.wordClass || wanted.codes.some((code) => lexeme.entry?.classes.includes(code));
}

/** The dictionary forms of a token, each as it is spelt and as it is read. */
function basesOf(token: Ruby) {
  const [spelling, kana] = [spellingKey(plain(token)), reading(token)];
  return deinflect(kana).flatMap(({ kana: base, shape, steps }) => {
    let shared = 0;
    while (shared < base.length && base[shared] === kana[shared]) shared++;
    const cut = kana.length - shared;
    const okurigana = /[ぁ-ゖ]*$/.exec(spelling)?.[0].length ?? 0;
    if (cut <= okurigana)
      return [{ spelling: spelling.slice(0, spelling.length - cut) + base.slice(shared), kana: base, shape, steps }];
    // 来る alone changes the reading of its kanji.
    return shape === "vk" ? [{ spelling: spelling.replace(/来[ぁ-ゖ]*$/, "来る"), kana: base, shape, steps }] : [];
  });
}

export class Lexicon {
  private readonly forms = new Map<string, Form[]>();

  add(lexeme: Lexeme, text: Ruby = lexeme.text): void {
    const bare = withoutAffixMark(text).replace(/ /g, "");
    const kana = reading(bare);
    const put = (spelling: string, formKana: string, oddness: number) =>
      append(this.forms, spellingKey(spelling), { lexeme, kana: formKana, oddness });
    put(plain(bare), kana, 0);
    if (!isKana(plain(bare))) put(spoken(bare), kana, lexeme.entry?.usuallyKana ? 1 : 3);
    // いい conjugates as よい.
    if (kana.endsWith("いい") && lexeme.wordClass === "i-adjective")
      put(plain(bare).replace(/いい$/, "よい"), kana.replace(/いい$/, "よい"), 0);

    const { entry } = lexeme;
    for (const { text: spelling } of entry?.spellings ?? []) {
      for (const form of entry ? readingsOf(entry, spelling) : []) put(spelling, hiragana(form.text), 1);
    }
    for (const { text: form, common } of entry?.readings ?? [])
      if (common) put(form, hiragana(form), entry?.usuallyKana ? 1 : 3);
  }

  spelt(spelling: string): Lexeme[] {
    return (this.forms.get(spellingKey(spelling)) ?? []).map(({ lexeme }) => lexeme);
  }

  match(token: Ruby): Match[] {
    return basesOf(token).flatMap(({ shape, steps, ...base }) =>
      (this.forms.get(base.spelling) ?? [])
        .filter(({ lexeme, kana }) => kana === base.kana && fits(lexeme, shape))
        .map(({ lexeme, oddness }) => ({ lexeme, steps, oddness, base })),
    );
  }
}

export const shortSense = (entry: Entry) =>
  (entry.senses[0] ?? "")
    .replace(/ ?\([^)]*\)/g, "")
    .split("; ")
    .slice(0, 2)
    .join("; ") ||
  (entry.senses[0] ?? "");

export function dictionaryLexeme(entry: Entry, spelling: string, kana: string): Lexeme {
  const text = annotate(spelling, kana);
  return {
    ref: `extra:${entry.id}:${spelling}`,
    kind: "extra",
    text,
    meaning: { en: shortSense(entry) },
    wordClass: wordClassOf(entry),
    entry,
  };
}

export function matchDictionary(token: Ruby): Match[] {
  return basesOf(token).flatMap(({ shape, steps, ...base }) =>
    lookUp(base.spelling)
      .filter(
        (entry) =>
          isKana(base.spelling) || readingsOf(entry, base.spelling).some(({ text }) => hiragana(text) === base.kana),
      )
      .map((entry) => ({
        lexeme: dictionaryLexeme(entry, base.spelling, base.kana),
        steps,
        oddness: (isKana(base.spelling) && !entry.usuallyKana ? 3 : 0) + (entry.common ? 0 : 1.5),
        base,
      }))
      .filter(({ lexeme }) => fits(lexeme, shape)),
  );
}
