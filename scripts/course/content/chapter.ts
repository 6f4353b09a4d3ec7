import type { StationId } from "@/schema/constants";
import type { ExamBank, Glossary, GrammarItem, Text, WordItem } from "@/schema/course";
import { chapterFile, examFile } from "@/schema/course-source";
import type { Analyser } from "../japanese/analyser";
import type { Course } from "./course";
import type { Problem } from "./field";
import { readGrammar } from "./grammar";
import { type KanaLesson, readKana } from "./kana";
import { readKanji, type WrittenKanji } from "./kanji";
import { type ChapterPlan, folderOf } from "./syllabus";
import { readBank, readTexts } from "./texts";
import { readWords } from "./words";
import { Writing } from "./writing";

export type WrittenChapter = {
  plan: ChapterPlan;
  kana: KanaLesson[];
  words: WordItem[];
  kanji: WrittenKanji[];
  grammar: GrammarItem[];
  texts: Text[];
  glossary: Glossary;
  problems: Problem[];
};

/** The syllabus's problems that lie within this chapter's entry. */
function planProblems(course: Course, { field, order }: ChapterPlan): Problem[] {
  const next = course.syllabus.chapters[order + 1]?.field;
  const end = next?.file === field.file ? next.line : Infinity;
  return field.problems.filter(({ line }) => line >= field.line && line < end);
}

export function readChapter(course: Course, analyser: Analyser, plan: ChapterPlan): WrittenChapter {
  const file = course.chapterFile(plan);
  file.expect(chapterFile);
  const writing = new Writing(course, analyser, file, plan.station, plan.order);
  const chapter = {
    plan,
    kana: readKana(plan, file.get("kana")),
    words: readWords(plan, writing),
    kanji: readKanji(plan, writing),
    grammar: readGrammar(plan, writing),
    texts: [...readTexts(plan.id, "passage", writing), ...readTexts(plan.id, "dialogue", writing)],
    glossary: writing.glossary,
  };
  writing.finish();
  return { ...chapter, problems: [...planProblems(course, plan), ...file.problems] };
}

export function readExam(
  course: Course,
  analyser: Analyser,
  station: StationId,
): { bank: ExamBank; problems: Problem[] } {
  const file = course.examFile(station);
  file.expect(examFile);
  const writing = new Writing(course, analyser, file, station, course.chaptersOf(station).at(-1)?.order ?? 0);
  const name = folderOf(station);
  const bank = {
    id: `${name}-exam`,
    reading: readBank(name, "reading", writing),
    listening: readBank(name, "listening", writing),
    glossary: writing.glossary,
  };
  writing.finish();
  return { bank, problems: file.problems };
}
