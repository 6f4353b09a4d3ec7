import { readFileSync } from "node:fs";
import { addsCards, type CourseMap, mapCourse } from "@/engine/course-map";
import { type Material, materialOf } from "@/engine/lesson/context";
import { STATIONS } from "@/schema/constants";
import type { Chapter, Contrasts, StationOutline } from "@/schema/course";

export type BuiltCourse = { map: CourseMap; itemCount: number; material(chapterIds: string[]): Material };

const readShard = <T>(name: string): T => JSON.parse(readFileSync(`assets/course/${name}.json`, "utf8"));

/** The built course, read from disk with every station open. */
export function readBuiltCourse(): BuiltCourse {
  const map = mapCourse(STATIONS.map((id) => readShard<StationOutline>(`outline-${id.toLowerCase()}`)));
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
