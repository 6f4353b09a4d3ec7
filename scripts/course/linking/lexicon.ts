import type { Gloss, Localized, Ruby, WordClass } from "@/schema/course";
import { append, unique } from "../collections";
import { type Derivation, deinflect, type Inflection } from "../japanese/deinflect";
import { annotate, plain, reading } from "../japanese/ruby";
import { hasKanji, hiragana, isKana, kanjiIn, spellingKey } from "../japanese/script";
import { type Entry, lookUp, readingsOf, wordClassOf } from "../reference/dictionary";
import { withoutAffixMark } from "../reference/resolve-word";

/** Anything that a token can link to. */
export type Lexeme = {
  ref: string;
  source: "course" | "function" | "name" | "number" | "grammar" | "pattern" | "gloss" | "dictionary";
  text: Ruby;
  meaning: () => Localized;
  /** How it is written in a sentence, where that is not `text`. */
  forms?: Ruby[];
  wordClass?: WordClass;
  entry?: Entry;
  /** Position of the chapter that teaches it. */
  order?: number;
};

export type Match = Derivation & {
  lexeme: Lexeme;
  /** False for a word in kana that is normally in kanji, and for its other dictionary spellings. */
  usual: boolean;
  /** The token has an お or ご that the word lacks. */
  polite?: boolean;
};

const GLOSS_KINDS: Record<Lexeme["source"], Gloss["kind"]> = {
  course: "word",
  function: "function",
  grammar: "function",
  pattern: "function",
  name: "name",
  number: "number",
  gloss: "extra",
  dictionary: "extra",
};

export const glossOf = ({ source, text, meaning, wordClass }: Lexeme): Gloss => ({
  kind: GLOSS_KINDS[source],
  text,
  meaning: meaning(),
  wordClass,
});

export const isSuffix = ({ text, wordClass }: Lexeme) => /^[〜～]/.test(text) || wordClass === "counter";
export const isAffix = (lexeme: Lexeme) => isSuffix(lexeme) || /[〜～]$/.test(lexeme.text);
export const spellingOf = (text: Ruby) => spellingKey(plain(withoutAffixMark(text)));

const CODES: Record<Inflection, string[]> = {
  ichidan: ["v1"],
  godan: ["v5"],
  kuru: ["vk"],
  suru: ["vs-i", "vs-s", "vz"],
  i: ["adj-i"],
  na: ["adj-na"],
  "suru-noun": ["vs"],
  masu: [],
};
const CLASSES: Partial<Record<WordClass, Inflection[]>> = {
  ichidan: ["ichidan"],
  godan: ["godan"],
  irregular: ["kuru", "suru"],
  "i-adjective": ["i"],
  "na-adjective": ["na"],
  suru: ["suru-noun"],
};

export function inflectsAs({ source, wordClass, entry }: Lexeme, inflection: Derivation["inflection"]): boolean {
  if (inflection === "whole") return true;
  if (inflection === "masu") return source === "course" || source === "function";
  if (wordClass && CLASSES[wordClass]?.includes(inflection)) return true;
  return entry ? entry.classes.some((code) => CODES[inflection].includes(code)) : source === "gloss" && !wordClass;
}

export const isVerb = (lexeme: Lexeme) =>
  (["ichidan", "godan", "kuru", "suru"] as const).some((inflection) => inflectsAs(lexeme, inflection));

/** Whether a spelling with the right reading is one way to write the word. */
function spelledAs(lexeme: Lexeme, spelling: string): "usual" | "other" | undefined {
  const forms = (lexeme.forms ?? [lexeme.text]).map(spellingOf);
  if (forms.includes(spelling)) return "usual";
  if (lexeme.source !== "course" && lexeme.source !== "gloss") return undefined;
  const spellings = [...forms, ...(lexeme.entry?.spellings ?? []).map((form) => form.text)];
  if (isKana(spelling)) return lexeme.entry?.usuallyKana && !forms.some(isKana) ? "usual" : "other";
  if (spellings.includes(spelling)) return "other";
  if (/\d/.test(spelling)) return forms.some((form) => /^[一二三四五六七八九十百千]/.test(form)) ? "other" : undefined;
  const kanji = kanjiIn(spelling);
  const partlyKana = kanji.length > 0 && forms.some((form) => kanji.every((char) => form.includes(char)));
  return partlyKana ? "other" : undefined;
}

export class Lexicon {
  private readonly byReading = new Map<string, Lexeme[]>();
  private readonly bySpelling = new Map<string, Lexeme[]>();

  constructor(lexemes: Lexeme[]) {
    for (const lexeme of lexemes) {
      const forms = (lexeme.forms ?? [lexeme.text]).map(withoutAffixMark);
      const others = (list: Entry["readings"] = []) => list.filter((form) => !form.odd).map((form) => form.text);
      const readings = [...forms.map(reading), ...others(lexeme.entry?.readings).map(hiragana)];
      const spellings = [...forms.map(spellingOf), ...others(lexeme.entry?.spellings)];
      for (const key of unique(readings)) append(this.byReading, key, lexeme);
      for (const key of unique(spellings)) append(this.bySpelling, key, lexeme);
    }
  }

  spelled(spelling: string): Lexeme[] {
    return this.bySpelling.get(spelling) ?? [];
  }

  /** Words that are written and read as this dictionary form. */
  find(base: Ruby): { lexeme: Lexeme; usual: boolean }[] {
    const kana = reading(base);
    const spelling = spellingOf(base);
    return (this.byReading.get(kana) ?? []).flatMap((lexeme) => {
      const fit = spelledAs(lexeme, spelling);
      const ownReading = (lexeme.forms ?? [lexeme.text]).some((form) => reading(withoutAffixMark(form)) === kana);
      if (!fit || (!ownReading && !hasReading(lexeme.entry, spelling, kana))) return [];
      return [{ lexeme, usual: fit === "usual" && (ownReading || hasKanji(spelling)) }];
    });
  }
}

const hasReading = (entry: Entry | undefined, spelling: string, kana: string) =>
  (entry ? (isKana(spelling) ? entry.readings : readingsOf(entry, spelling)) : []).some(
    (form) => hiragana(form.text) === kana,
  );

export function dictionaryLexeme(entry: Entry, text: Ruby): Lexeme {
  const meaning = () => ({
    en: unique(entry.senses.slice(0, 3).flatMap((sense, n) => sense.split("; ").slice(0, n === 0 ? 2 : 1))).join("; "),
  });
  return { ref: `extra:${entry.id}`, source: "dictionary", text, meaning, wordClass: wordClassOf(entry), entry };
}

export function findInDictionary(base: Ruby): { lexeme: Lexeme; usual: boolean }[] {
  const spelling = spellingOf(base);
  const kana = reading(base);
  return lookUp(spelling)
    .filter((entry) => hasReading(entry, spelling, kana))
    .map((entry) => {
      const form = entry.readings.find(({ text }) => text === spelling);
      const writtenInKana = form !== undefined && (entry.usuallyKana || form.only?.[0] === "");
      return {
        lexeme: dictionaryLexeme(entry, annotate(plain(base), kana)),
        usual: !isKana(spelling) || (writtenInKana && (form.common || !entry.common)),
      };
    });
}

/** Every word that a token could be a form of, each by its shortest derivation. */
export function matchesOf(text: Ruby, lexicons: Lexicon[]): Match[] {
  const found = new Map<string, Match>();
  const bare = text.replace(/^(お|ご|御\[[おご]\])(?=..)/, "");
  for (const polite of bare === text ? [false] : [false, true]) {
    for (const derivation of deinflect(polite ? bare : text)) {
      const listed = lexicons.flatMap((lexicon) => lexicon.find(derivation.base));
      const unlisted = findInDictionary(derivation.base).filter(
        ({ lexeme }) => !listed.some((other) => other.lexeme.entry === lexeme.entry),
      );
      for (const { lexeme, usual } of [...listed, ...unlisted]) {
        const key = `${lexeme.source} ${lexeme.ref} ${derivation.path[0]?.endsWith("-stem")}`;
        const takesPrefix = !polite || lexeme.entry !== undefined || lexeme.source === "gloss";
        if (!found.has(key) && takesPrefix && inflectsAs(lexeme, derivation.inflection))
          found.set(key, { ...derivation, lexeme, usual, polite });
      }
    }
  }
  return [...found.values()];
}

export const exactly = (lexeme: Lexeme, base: Ruby): Match => ({
  lexeme,
  base,
  inflection: "whole",
  path: [],
  usual: true,
});
