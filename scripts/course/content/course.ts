import { join } from "node:path";
import type { StationId } from "@/schema/constants";
import type { Localized } from "@/schema/course";
import { castFile, functionWordsFile } from "@/schema/course-source";
import { lazy } from "../collections";
import { compact, plain } from "../japanese/ruby";
import { dictionaryLexeme, type Lexeme, Lexicon } from "../linking/lexicon";
import { withoutAffixMark } from "../reference/resolve-word";
import { findRepeats } from "./duplicates";
import type { Field } from "./field";
import { Parts } from "./parts";
import {
  type ChapterPlan,
  folderOf,
  type PlannedWord,
  readSyllabus,
  readWordNotation,
  type Syllabus,
} from "./syllabus";
import { readTranslation, splitTranslation } from "./translation";
import { readYaml } from "./yaml-file";

export type Speaker = { lexeme: Lexeme; voice?: string };

/** Everything under content/, read as far as it can be, whatever state each file is in. */
export class Course {
  readonly syllabus: Syllabus;
  private readonly files = new Map<string, Field>();

  constructor(private readonly folder: string) {
    this.syllabus = readSyllabus(folder);
  }

  file(name: string): Field {
    const file = this.files.get(name) ?? readYaml(join(this.folder, `${name}.yaml`));
    this.files.set(name, file);
    return file;
  }

  chapterFile = (plan: ChapterPlan) => this.file(`${folderOf(plan.station)}/${plan.id}`);
  examFile = (station: StationId) => this.file(`${folderOf(station)}/exam`);
  chaptersOf = (station: StationId) => this.syllabus.chapters.filter((plan) => plan.station === station);

  readonly parts = lazy(() => new Parts(this.file("parts")));

  readonly repeats = lazy(() =>
    findRepeats([
      ...this.syllabus.chapters.map(this.chapterFile),
      ...[...this.syllabus.files.keys()].map(this.examFile),
    ]),
  );

  readonly cast = lazy(() => {
    const file = this.file("cast");
    file.expect(castFile);
    const speakers = file.entries.map(([key, field]): [string, Speaker] => {
      const text = field.get("name").text;
      const meaning = readTranslation(field.get("means"), "all");
      const forms = [text, ...field.get("also").words];
      return [
        key,
        {
          lexeme: { ref: `name:${key}`, source: "name", text, forms, meaning: () => meaning },
          voice: field.get("voice").text,
        },
      ];
    });
    return new Map(speakers);
  });

  readonly functionWords = lazy(() => {
    const file = this.file("function-words");
    file.expect(functionWordsFile);
    return file.entries.map(([written, field]): Lexeme => {
      const { text, wordClass } = readWordNotation(written, field);
      const meaning = readTranslation(field, "all");
      return { ref: `function:${text}`, source: "function", text, wordClass, meaning: () => meaning };
    });
  });

  readonly lexicon = lazy(
    () =>
      new Lexicon([
        ...this.syllabus.words.map((word) => this.wordLexeme(word)),
        ...this.functionWords(),
        ...[...this.cast().values()].map(({ lexeme }) => lexeme),
        ...this.syllabus.chapters.flatMap((plan) =>
          plan.grammar.flatMap(({ key, pattern }): Lexeme[] => {
            const point = this.grammarLexeme(plan, key, pattern);
            return [
              point,
              { ...point, source: "pattern", forms: pattern.split(/[\s〜～・、/（）()]+/).filter(Boolean) },
            ];
          }),
        ),
      ]),
  );

  /** A word's entry is under its spelling; two words that share one add their reading or `#id`. */
  wordField({ text, entry, chapter }: PlannedWord): Field {
    const words = this.chapterFile(chapter).get("words");
    const keys = [
      `${plain(text)}#${entry.id}`,
      `${text}#${entry.id}`,
      text,
      plain(text),
      withoutAffixMark(plain(text)),
    ];
    return words.get(keys.find((key) => words.get(key).exists) ?? plain(text));
  }

  /** Until its chapter is written, a word has the dictionary's meaning. */
  wordLexeme(word: PlannedWord): Lexeme {
    const { id, text, wordClass, entry, chapter } = word;
    const meaning = lazy((): Localized => {
      const written = this.wordField(word).get(0).text;
      return written ? splitTranslation(written) : dictionaryLexeme(entry, text).meaning();
    });
    return { ref: id, source: "course", text, wordClass, entry, order: chapter.order, meaning };
  }

  grammarLexeme(plan: ChapterPlan, key: string, pattern: string): Lexeme {
    const field = this.chapterFile(plan).get("grammar").get(key);
    const text = compact(pattern);
    const meaning = () => splitTranslation(field.get("means").text || text);
    return {
      ref: `grammar:${key}`,
      source: "grammar",
      text,
      forms: field.get("forms").words,
      order: plan.order,
      meaning,
    };
  }
}
