import { STATIONS, type StationId } from "@/schema/constants";
import type { StationOutline } from "@/schema/course";
import type { Card, Exam, Placement } from "@/schema/records";
import { type CourseMap, unitsOf } from "./course-map";

export type Standing = {
  /** Where placement put the learner. Everything below is skipped. */
  start: StationId;
  current: StationId;
  /** N1's exam is passed. */
  summit: boolean;
};

export type StationStatus = "locked" | "open" | "passed";

/** Whether the learner has been taught an item or has skipped it. */
export type Knows = (itemId: string) => boolean;

export const heightOf = (station: StationId) => STATIONS.indexOf(station);

export const stationAt = (height: number): StationId => STATIONS[Math.max(0, height)] ?? "N1";

export function standingOf(placements: Iterable<Placement>, exams: Iterable<Exam>): Standing {
  const start = Math.max(0, ...[...placements].map((placement) => heightOf(placement.estimatedStation)));
  const passed = [...exams].filter((exam) => exam.passed).map((exam) => heightOf(exam.stationId) + 1);
  const reached = Math.max(start, ...passed);
  return { start: stationAt(start), current: stationAt(reached), summit: reached === STATIONS.length };
}

export function statusOf(station: StationId, standing: Standing): StationStatus {
  if (standing.summit || heightOf(station) < heightOf(standing.current)) return "passed";
  return station === standing.current ? "open" : "locked";
}

export const isSkipped = (station: StationId, standing: Standing) => heightOf(station) < heightOf(standing.start);

export type Completion = {
  units: number;
  unitsDone: number;
  percent: number;
  examOpen: boolean /** Moves with every lesson, where `percent` waits for a whole unit. */;
  lessonShare: number;
};

export function completionOf(
  station: StationOutline,
  doneLessons: ReadonlySet<string>,
  standing: Standing,
): Completion {
  const units = unitsOf(station);
  const unitsDone = isSkipped(station.id, standing)
    ? units.length
    : units.filter((unit) => unit.lessons.every((lesson) => doneLessons.has(lesson.id))).length;
  const percent = units.length > 0 ? Math.floor((unitsDone * 100) / units.length) : 0;
  const lessons = units.flatMap((unit) => unit.lessons);
  const lessonShare = lessons.filter((lesson) => doneLessons.has(lesson.id)).length / (lessons.length || 1);
  return { units: units.length, unitsDone, percent, examOpen: percent >= 80, lessonShare };
}

/** The chapter that each skill has reached, with the one before and the one after. */
export function chaptersAhead(course: CourseMap, doneLessons: ReadonlySet<string>, standing: Standing): string[] {
  const chapters = course.stations.flatMap((station) => station.chapters);
  const ids = Object.values(course.bySkill).flatMap((lessons) => {
    const next = lessons.find((lesson) => !doneLessons.has(lesson.id) && !isSkipped(lesson.station, standing));
    return next ? chapters.slice(Math.max(0, next.chapterNumber - 2), next.chapterNumber + 1).map(({ id }) => id) : [];
  });
  return [...new Set(ids)];
}

export function knowledgeOf(course: CourseMap, cards: ReadonlyMap<string, Card>, standing: Standing): Knows {
  return (id) => {
    if (cards.has(id)) return true;
    const lesson = course.lessonOf.get(id);
    // Rare combinations such as ヴュ have no lesson, and must not bring romaji back for ever.
    return lesson ? isSkipped(lesson.station, standing) : id.startsWith("kana:");
  };
}
