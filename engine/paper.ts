import type { Skill, StationId } from "@/schema/constants";
import type { ExamBank } from "@/schema/course";
import { type CourseMap, skillOfItem } from "./course-map";
import type { Context } from "./lesson/context";
import { anyQuestion } from "./lesson/ladder";
import type { ChoiceQuestion, Question } from "./lesson/steps";
import { textQuestion } from "./lesson/text-questions";
import { type Random, shuffled } from "./random";
import { rubyOf } from "./ruby";
import { heightOf, type Knows } from "./stations";

/** How many of a station's chapters one paper draws on. */
export const EXAM_CHAPTERS = 10;
const ROUNDS = 12;

/** A test assumes everything up to its station, so only later kanji get furigana. */
export const knowsUpTo =
  (course: CourseMap, station: StationId): Knows =>
  (id) => {
    const lesson = course.lessonOf.get(id);
    return lesson ? heightOf(lesson.station) <= heightOf(station) : id.startsWith("kana:");
  };

export function drawChapters(course: CourseMap, station: StationId, count: number, random: Random): string[] {
  const chapters = course.stations.find(({ id }) => id === station)?.chapters ?? [];
  return shuffled(chapters, random)
    .slice(0, count)
    .map(({ id }) => id);
}

/** Up to `count` different multiple-choice questions. Reading and listening come from the bank, never the lessons. */
export function drawQuestions(skill: Skill, count: number, bank: ExamBank, context: Context): ChoiceQuestion[] {
  const { material, random } = context;
  if (skill === "reading" || skill === "listening") {
    const pack = skill === "listening" ? bank.id : undefined;
    return shuffled(bank[skill], random)
      .slice(0, count)
      .flatMap(({ id, lines, question }) => textQuestion(id, lines, question, random, pack) ?? []);
  }

  const drawn = new Map<string, ChoiceQuestion>();
  const keyOf = ({ itemId, exercise, reveal }: Question) =>
    `${itemId} ${reveal.sentence ? rubyOf(reveal.sentence.tokens) : exercise}`;
  const suits = (question: Question): question is ChoiceQuestion =>
    question.kind === "choice" && question.options.length > 2 && !drawn.has(keyOf(question));
  const items = shuffled(
    [...material.items.values()].filter(({ item }) => skillOfItem(item.id) === skill),
    random,
  );
  // A station with few items goes round them again with other questions.
  for (let turn = 0; turn < items.length * ROUNDS && drawn.size < count; turn++) {
    const shelved = items[turn % items.length];
    const question = shelved && anyQuestion(shelved, { ...context, canListen: false }, suits);
    if (question) drawn.set(keyOf(question), question);
  }
  return [...drawn.values()];
}
