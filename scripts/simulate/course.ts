import { addsCards, type CourseMap, mapCourse } from "@/engine/course-map";
import { type Material, materialOf } from "@/engine/lesson/context";
import type { Chapter, Contrasts } from "@/schema/course";
import { readOutlines, readShard } from "../course/built";

export type BuiltCourse = { map: CourseMap; itemCount: number; material(chapterIds: string[]): Material };

/** The built course, read from disk with every station open. */
export function readBuiltCourse(): BuiltCourse {
  const map = mapCourse(readOutlines());
  const contrasts = readShard<Contrasts>("contrasts");
  const chapters = new Map<string, Chapter>();
  function chapter(id: string): Chapter {
    const found = chapters.get(id) ?? readShard<Chapter>(id);
    chapters.set(id, found);
    return found;
  }
  return {
    map,
    itemCount: [...map.lessonOf.values()].filter((lesson) => addsCards(lesson.skill)).length,
    material: (ids) => materialOf(ids.map(chapter), contrasts),
  };
}
