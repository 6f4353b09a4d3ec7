import { join } from "node:path";
import { STATIONS, type StationId } from "@/schema/constants";
import type { Localized, Ruby, WordClass } from "@/schema/course";
import { syllabusFile, WORD_CLASSES } from "@/schema/course-source";
import { plain, rubyFaults, spoken } from "../japanese/ruby";
import { commonVariant, isKana, spellingKey } from "../japanese/script";
import { type Entry, wordClassOf } from "../reference/dictionary";
import { joyoKanji } from "../reference/kanji";
import { resolveWord } from "../reference/resolve-word";
import type { Field } from "./field";
import { readTranslation } from "./translation";
import { readYaml } from "./yaml-file";

export type PlannedWord = { id: string; text: Ruby; wordClass: WordClass; entry: Entry; chapter: ChapterPlan };

export type ChapterPlan = {
  id: string;
  station: StationId;
  /** Position in the whole course. */
  order: number;
  field: Field;
  title: Localized;
  goal: Localized;
  /** A lesson's letters in each row. */
  kana: string[][];
  words: PlannedWord[];
  /** Spellings that the syllabus lists but that name no single entry. */
  unresolved: string[];
  kanji: string[];
  grammar: { key: string; pattern: Ruby }[];
};

export type Syllabus = { files: Map<StationId, Field>; chapters: ChapterPlan[]; words: PlannedWord[] };

export const folderOf = (station: StationId) => station.toLowerCase();

/** Splits off the `#id` and `@class` that may follow a word, in either order. */
export function readWordNotation(written: string, field: Field) {
  const className = /@([^#]*)/.exec(written)?.[1];
  const wordClass = WORD_CLASSES.find((known) => known === className);
  if (className !== undefined && !wordClass) field.report(`${written}: the classes are ${WORD_CLASSES.join(", ")}`);
  const text = written.replace(/[#@].*/, "");
  for (const fault of rubyFaults(text)) field.report(`${written}: ${fault}`);
  return { text, wordClass, entryId: /#(\d+)/.exec(written)?.[1] };
}

/** A word's letters as kana lessons teach them: きゃ is one letter. */
export const lettersOf = (text: Ruby): string[] =>
  spoken(text).match(/[ぁ-ゖァ-ヺー][ぁぃぅぇぉゃゅょァィゥェォャュョ]?/g) ?? [];

class SyllabusReader {
  readonly chapters: ChapterPlan[] = [];
  private readonly taughtIn = new Map<string, string>();
  private readonly charsInWords = new Set<string>();

  read(station: StationId, id: string, field: Field): void {
    if (!new RegExp(`^${folderOf(station)}-\\d\\d$`).test(id))
      field.report(`a chapter id looks like ${folderOf(station)}-01`);
    const chapter: ChapterPlan = {
      id,
      station,
      order: this.chapters.length,
      field,
      title: readTranslation(field.get("title"), "all"),
      goal: readTranslation(field.get("goal"), "all"),
      kana: field.get("kana").items.map((row) => this.readKana(row, id)),
      words: [],
      unresolved: [],
      kanji: [],
      grammar: [],
    };
    this.chapters.push(chapter);
    for (const written of field.get("words").words) this.readWord(written, chapter);
    for (const char of field.get("kanji").words.join("")) this.readKanji(char, chapter);
    for (const [key, pattern] of field.get("grammar").entries) this.readGrammar(key, pattern, chapter);
  }

  private claim(key: string, label: string, field: Field, chapterId: string): boolean {
    const earlier = this.taughtIn.get(key);
    if (earlier) field.report(`${label} is already taught in ${earlier}`);
    else this.taughtIn.set(key, key.startsWith("word:") ? `${chapterId} (${label})` : chapterId);
    return !earlier;
  }

  private readKana(row: Field, chapterId: string): string[] {
    for (const letter of row.words) if (!isKana(letter)) row.report(`${letter} is not kana`);
    return row.words.filter((letter) => this.claim(`kana:${letter}`, letter, row, chapterId));
  }

  private readWord(written: string, chapter: ChapterPlan): void {
    const field = chapter.field.get("words");
    const query = readWordNotation(written, field);
    const { text } = query;
    for (const char of spellingKey(plain(text))) this.charsInWords.add(char);
    if (chapter.station === "FOOT") {
      const untaught = lettersOf(text).filter((letter) => !this.taughtIn.has(`kana:${letter}`));
      if (untaught.length > 0) field.report(`${written}: ${untaught.join(" ")} not taught by ${chapter.id}`);
    }

    const entry = resolveWord(query);
    if (typeof entry === "string") field.report(`${written}: ${entry}`);
    if (typeof entry === "string" || !this.claim(`word:${entry.id}`, written, field, chapter.id)) {
      chapter.unresolved.push(plain(text));
      return;
    }
    const affixClass = /^[〜～]/.test(text) && entry.classes.includes("ctr") ? "counter" : undefined;
    const wordClass = query.wordClass ?? affixClass ?? wordClassOf(entry);
    chapter.words.push({ id: `word:${entry.id}`, text, wordClass, entry, chapter });
  }

  private readKanji(char: string, chapter: ChapterPlan): void {
    const field = chapter.field.get("kanji");
    if (!joyoKanji().has(char)) {
      const official = [...joyoKanji().keys()].find((joyo) => commonVariant(joyo) === char);
      field.report(`${char} is not jōyō${official ? `; its jōyō shape is ${official}` : ""}`);
    } else if (this.claim(`kanji:${char}`, char, field, chapter.id)) {
      if (!this.charsInWords.has(commonVariant(char))) field.report(`${char} is in no word taught by ${chapter.id}`);
      chapter.kanji.push(char);
    }
  }

  private readGrammar(key: string, field: Field, chapter: ChapterPlan): void {
    for (const fault of rubyFaults(field.text, "translation")) field.report(fault);
    this.claim(`pattern:${field.text.replace(/\s/g, "")}`, field.text, field, chapter.id);
    if (this.claim(`grammar:${key}`, key, field, chapter.id)) chapter.grammar.push({ key, pattern: field.text });
  }
}

/** A duplicate is reported in the later station, which is the one that has to give it up. */
export function readSyllabus(content: string): Syllabus {
  const reader = new SyllabusReader();
  const files = new Map(STATIONS.map((id) => [id, readYaml(join(content, folderOf(id), "syllabus.yaml"))]));
  for (const [station, file] of files) {
    if (file.exists) file.expect(syllabusFile);
    for (const [id, field] of file.entries) reader.read(station, id, field);
  }
  return { files, chapters: reader.chapters, words: reader.chapters.flatMap((chapter) => chapter.words) };
}
