import { SLIPS, type StationId } from "@/schema/constants";
import type {
  BankQuestion,
  Chapter,
  Contrasts,
  ExamBank,
  Explanation,
  Item,
  PairWord,
  WordItem,
} from "@/schema/course";
import { chapterFile, contrastsFile, examFile } from "@/schema/course-source";
import type { Field } from "../content/field";
import { type ChapterPlan, folderOf, type PlannedWord } from "../content/syllabus";
import { readTranslation } from "../content/translation";
import { plain } from "../japanese/ruby";
import { type Course, wordField } from "./course";
import { readGrammar, readMistake } from "./grammar";
import { otherReadingsOf } from "./kanji-readings";
import { readKana, readKanji } from "./letters";
import { SentenceReader } from "./sentence-reader";
import { readLines, readQuestion, readText } from "./texts";

/** The audio's size limit leaves no room for the examples of words above N3. */
const SILENT_EXAMPLES: StationId[] = ["N2", "N1"];

export const kanaLessonId = (chapterId: string, index: number) => `${chapterId}/kana/${index + 1}`;

function readWord(word: PlannedWord, field: Field, reader: SentenceReader): WordItem {
  const { id, text, wordClass, entry, chapter } = word;
  const meaning = readTranslation(field.get(0), "all");
  reader.gloss({ ref: id, kind: "word", text, wordClass, meaning });
  const example = reader.pair(field.get(1), id);
  const tokens = example.tokens.map((token) => ({ ...token, focus: token.ref === id || undefined }));
  if (tokens.length > 0 && !tokens.some(({ focus }) => focus))
    field.get(1).report(`the example needs ${text} as a token of its own`);
  return {
    type: "word",
    id,
    text,
    meaning,
    wordClass,
    sourceRef: `jmdict:${entry.id}`,
    spellings: entry.spellings.filter(({ odd, text: other }) => !odd && other !== plain(text)).map((form) => form.text),
    otherReadings: otherReadingsOf(text),
    audio: id,
    example: { ...example, tokens, audio: SILENT_EXAMPLES.includes(chapter.station) ? undefined : `${id}/example` },
  };
}

const readExplanation = (field: Field, reader: SentenceReader): Explanation => ({
  title: reader.translation(field.get("title")),
  body: reader.translation(field.get("explain")),
  mistake: readMistake(field.get("mistake"), reader),
});

/** Problems gather in `file.problems`. */
export function readChapter(plan: ChapterPlan, file: Field, course: Course): Chapter {
  file.expect(chapterFile);
  const reader = new SentenceReader(course, file, plan.station, plan.order);
  const written = (field: Field, name: string, read: () => Item): Item[] => {
    if (!field.exists) field.report(`${name} is in the syllabus but not here`);
    return field.exists ? [read()] : [];
  };
  const planned = { words: plan.words.length, kanji: plan.kanji.length, grammar: plan.grammar.length };
  for (const [section, count] of Object.entries(planned)) {
    if (file.get(section).entries.length > count)
      file.get(section).report(`${section} has entries that are not in the syllabus`);
  }

  const items = [
    ...plan.kana.flatMap((letters, index) =>
      letters.map((letter) => readKana(letter, file.get("kana").get(index), reader)),
    ),
    ...plan.words.flatMap((word) => {
      const field = wordField(file, word.text);
      return written(field, word.text, () => readWord(word, field, reader));
    }),
    ...plan.kanji.flatMap((char) => {
      const field = file.get("kanji").get(char);
      return written(field, char, () => readKanji(char, field, plan, reader, course));
    }),
    ...plan.grammar.flatMap(({ key, pattern }) => {
      const field = file.get("grammar").get(key);
      return written(field, key, () => readGrammar(key, pattern, field, reader));
    }),
  ];
  const texts = (["passage", "dialogue"] as const).flatMap((type) =>
    file
      .get(`${type}s`)
      .entries.map(([key, field]) => readText(type, `${type}:${plan.id}-${key}`, field, reader, course)),
  );
  const explanations = Object.fromEntries(
    plan.kana.map((_, index) => [kanaLessonId(plan.id, index), readExplanation(file.get("kana").get(index), reader)]),
  );
  reader.reportDisputes();
  return { id: plan.id, station: plan.station, items, texts, explanations, glossary: reader.glossary };
}

export function readExamBank(station: StationId, file: Field, course: Course): ExamBank {
  if (file.exists) file.expect(examFile);
  const order = Math.max(
    ...course.syllabus.chapters.filter((chapter) => chapter.station === station).map((chapter) => chapter.order),
  );
  const reader = new SentenceReader(course, file, station, order);
  const read = (skill: "reading" | "listening") =>
    file.get(skill).items.map((field, index): BankQuestion => {
      const id = `exam:${folderOf(station)}-${skill}-${index + 1}`;
      const lines = readLines(field.get("lines"), id, skill === "listening", reader, course);
      return { id, lines, question: readQuestion(field, lines.length, reader) };
    });
  const bank = {
    id: `${folderOf(station)}-exam`,
    reading: read("reading"),
    listening: read("listening"),
    glossary: reader.glossary,
  };
  reader.reportDisputes();
  return bank;
}

export function readContrasts(file: Field, course: Course): Contrasts {
  file.expect(contrastsFile);
  const reader = new SentenceReader(course, file, "FOOT", 0);
  const readWords = (pair: Field) =>
    pair.entries.map(
      ([text, field]): PairWord => ({
        text: reader.ruby(field, text),
        meaning: reader.translation(field),
        audio: `pair:${plain(text)}`,
      }),
    );
  const lessons = SLIPS.map((slip) => [
    slip,
    { ...readExplanation(file.get(slip), reader), pairs: file.get(slip).get("pairs").items.map(readWords) },
  ]);
  return Object.fromEntries(lessons);
}
