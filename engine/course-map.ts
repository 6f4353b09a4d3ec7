import { SKILLS, type Skill, type StationId } from "@/schema/constants";
import type { ChapterOutline, LessonOutline, StationOutline } from "@/schema/course";
import { recordOf } from "./collections";

export type MappedLesson = LessonOutline & {
  station: StationId;
  chapter: ChapterOutline;
  /** Counts through all stations. */
  chapterNumber: number;
};

/** The outlines of the stations that a learner has reached, indexed for look-up. */
export type CourseMap = {
  stations: StationOutline[];
  lessons: Map<string, MappedLesson>;
  bySkill: Record<Skill, MappedLesson[]>;
  /** By item or text id. */
  lessonOf: Map<string, MappedLesson>;
};

export function mapCourse(stations: StationOutline[]): CourseMap {
  const map: CourseMap = { stations, lessons: new Map(), bySkill: recordOf(SKILLS, () => []), lessonOf: new Map() };
  let chapterNumber = 0;
  for (const station of stations) {
    for (const chapter of station.chapters) {
      chapterNumber++;
      for (const outline of chapter.lessons) {
        const lesson = { ...outline, station: station.id, chapter, chapterNumber };
        map.lessons.set(lesson.id, lesson);
        map.bySkill[lesson.skill].push(lesson);
        for (const id of lesson.items) map.lessonOf.set(id, lesson);
      }
    }
  }
  return map;
}

export const addsCards = (skill: Skill) => skill !== "reading" && skill !== "listening";

const SKILL_BY_ID_PREFIX: Record<string, Skill> = {
  word: "vocab",
  kana: "kanji",
  kanji: "kanji",
  grammar: "grammar",
  passage: "reading",
  dialogue: "listening",
  contrast: "grammar",
};

export const skillOfItem = (id: string): Skill => SKILL_BY_ID_PREFIX[id.slice(0, id.indexOf(":"))] ?? "vocab";

export const unitsOf = (station: StationOutline) =>
  station.chapters.flatMap((chapter) =>
    SKILLS.map((skill) => ({
      id: `${chapter.id}/${skill}`,
      skill,
      lessons: chapter.lessons.filter((lesson) => lesson.skill === skill),
    })).filter((unit) => unit.lessons.length > 0),
  );
