import { STATIONS } from "@/schema/constants";
import type { Field } from "../content/field";
import { folderOf } from "../content/syllabus";
import { readChapter, readContrasts, readExamBank } from "./chapter";
import type { Course } from "./course";

/** Every file by the name that the commands take, each read only when it is asked for. */
export function sourcesOf(course: Course): Map<string, () => { file: Field; built?: object }> {
  const sources = new Map<string, () => { file: Field; built?: object }>([
    ["cast", () => ({ file: course.cast })],
    ["function-words", () => ({ file: course.functionWords })],
    ["parts", () => ({ file: course.parts })],
  ]);
  const add = (name: string, open: () => Field, read: (file: Field) => object) =>
    sources.set(name, () => {
      const file = open();
      return { file, built: read(file) };
    });
  add(
    "contrasts",
    () => course.file("contrasts"),
    (file) => readContrasts(file, course),
  );
  for (const [station, file] of course.syllabus.files) sources.set(folderOf(station), () => ({ file }));
  for (const plan of course.syllabus.chapters) {
    const chapter = course.chapterFiles.get(plan.id);
    if (chapter)
      add(
        plan.id,
        () => chapter,
        (file) => readChapter(plan, file, course),
      );
  }
  for (const station of STATIONS) {
    add(
      `${folderOf(station)}-exam`,
      () => course.file(`${folderOf(station)}/exam`),
      (file) => readExamBank(station, file, course),
    );
  }
  return sources;
}

export const describeProblems = ({ problems }: Field): string[] => [
  ...new Set(
    [...problems].sort((a, b) => a.line - b.line).map(({ file, line, message }) => `${file}:${line} ${message}`),
  ),
];
