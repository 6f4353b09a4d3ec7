import { join } from "node:path";
import type { StationId } from "@/schema/constants";
import type { KanjiPart, Localized } from "@/schema/course";
import { castFile, functionWordsFile, partsFile } from "@/schema/course-source";
import type { Field } from "../content/field";
import { folderOf, readSyllabus, readWordNotation } from "../content/syllabus";
import { readTranslation, splitTranslation } from "../content/translation";
import { readYaml } from "../content/yaml-file";
import { plain } from "../japanese/ruby";
import { CONTENT } from "../paths";
import { joyoKanji } from "../reference/kanji";
import { type Analyser, loadAnalyser } from "./analyser";
import { type Lexeme, Lexicon } from "./lexicon";
import { bareRuby } from "./notation";

export const isTrilingual = (station: StationId) => station === "FOOT" || station === "N5" || station === "N4";

/** Everything under content/, with what chapters need to know of each other. */
export class Course {
  readonly syllabus;
  readonly cast;
  readonly functionWords;
  readonly parts;
  /** Only chapters that have a file. */
  readonly chapterFiles = new Map<string, Field>();
  readonly lexicon = new Lexicon();
  readonly lexemes = new Map<string, Lexeme>();
  /** Of every written word and kanji, by item id. */
  readonly meanings = new Map<string, Localized>();
  private readonly firstUse = new Map<string, string>();

  static async load(folder = CONTENT): Promise<Course> {
    return new Course(folder, await loadAnalyser());
  }

  private constructor(
    private readonly folder: string,
    readonly analyse: Analyser,
  ) {
    this.syllabus = readSyllabus(folder);
    this.cast = this.file("cast");
    this.functionWords = this.file("function-words");
    this.parts = this.file("parts");
    this.cast.expect(castFile);
    this.functionWords.expect(functionWordsFile);
    this.parts.expect(partsFile);
    for (const [, name] of this.parts.get("names").entries) readTranslation(name, "all");

    for (const planned of this.syllabus.words) {
      const { id: ref, text, wordClass, entry } = planned;
      this.add({ ref, kind: "word", text, wordClass, entry, planned });
    }
    for (const [written, field] of this.functionWords.entries) {
      const { text, wordClass } = readWordNotation(written, field);
      this.add({
        ref: `function:${plain(text)}`,
        kind: "function",
        text,
        wordClass,
        meaning: readTranslation(field, "all"),
      });
    }
    for (const [id, member] of this.cast.entries) {
      const lexeme: Lexeme = {
        ref: `name:${id}`,
        kind: "name",
        text: member.get("name").text,
        meaning: readTranslation(member.get("means"), "all"),
      };
      this.add(lexeme);
      for (const also of member.get("also").words) this.lexicon.add(lexeme, also);
    }
    for (const { id, station } of this.syllabus.chapters) this.survey(id, this.file(`${folderOf(station)}/${id}`));
  }

  file(name: string): Field {
    return readYaml(join(this.folder, `${name}.yaml`));
  }

  partsOf(char: string): KanjiPart[] {
    const split = this.parts.get("splits").get(char);
    const parts = split.exists ? split.words : (joyoKanji().get(char)?.parts ?? []);
    return parts.map((part) => ({ part, name: splitTranslation(this.parts.get("names").get(part).text) }));
  }

  /** Where the same example, exercise or story already stands, if not at `field` itself. */
  earlierUse(text: string, field: Field): string | undefined {
    const key = plain(bareRuby(text)).replace(/[\s/]/g, "");
    const first = this.firstUse.get(key) ?? field.place;
    this.firstUse.set(key, first);
    return first === field.place ? undefined : first;
  }

  private add(lexeme: Lexeme): void {
    this.lexemes.set(lexeme.ref, lexeme);
    this.lexicon.add(lexeme);
  }

  private survey(id: string, file: Field): void {
    if (!file.exists) return;
    this.chapterFiles.set(id, file);
    const plan = this.syllabus.chapters.find((chapter) => chapter.id === id);
    const note = (pair: Field) => pair.entries.map(([sentence, field]) => this.earlierUse(sentence, field));
    for (const word of plan?.words ?? []) {
      const field = wordField(file, word.text);
      if (field.exists) this.meanings.set(word.id, splitTranslation(field.get(0).text));
      note(field.get(1));
    }
    for (const [char, field] of file.get("kanji").entries) {
      this.meanings.set(`kanji:${char}`, splitTranslation(field.get(0).text));
      this.earlierUse(field.get(1).text, field.get(1));
    }
    for (const [key, point] of file.get("grammar").entries) {
      for (const example of point.get("examples").items) note(example);
      for (const exercise of point.get("exercises").items) note(exercise.entries[0]?.[1] ?? exercise);
      const text = plan?.grammar.find((each) => each.key === key)?.pattern ?? "";
      const ref = `grammar:${key}`;
      const lexeme: Lexeme = {
        ref,
        kind: "function",
        text,
        meaning: splitTranslation(point.get("means").text),
        grammarId: ref,
      };
      this.lexemes.set(ref, lexeme);
      for (const form of point.get("forms").words) {
        const { text: formText, wordClass } = readWordNotation(form, point.get("forms"));
        this.lexicon.add({ ...lexeme, wordClass }, formText);
      }
    }
  }
}

/** A chapter lists a word by its spelling, or with its readings where two words are spelt alike. */
export function wordField(chapter: Field, text: string): Field {
  const words = chapter.get("words");
  return (
    [text, plain(text), plain(text).replace(/〜/g, "")].map((key) => words.get(key)).find((field) => field.exists) ??
    words.get(text)
  );
}
