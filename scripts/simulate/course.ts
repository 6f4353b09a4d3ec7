import { sum } from "@/engine/collections";
import { addsCards, type CourseMap, mapCourse } from "@/engine/course-map";
import { type Material, materialOf } from "@/engine/lesson/context";
import type { Chapter, ChapterOutline, Contrasts } from "@/schema/course";
import { readOutlines, readShard } from "../course/built";

export type BuiltCourse = {
  map: CourseMap;
  itemCount: number;
  writtenCount: number;
  material(chapterIds: string[]): Material;
};

const MATERIALS_KEPT = 50;

const itemsIn = (chapters: ChapterOutline[]) =>
  sum(
    chapters.flatMap((chapter) => chapter.lessons).map((lesson) => (addsCards(lesson.skill) ? lesson.items.length : 0)),
  );

/** A chapter's twin: the same data, with `~copy` after each id that the chapter defines. */
function twinOf<T>(data: T, { id, lessons }: ChapterOutline, copy: string): T {
  const own = new Set([id, ...lessons.flatMap((lesson) => [lesson.id, ...lesson.items])]);
  return JSON.parse(
    JSON.stringify(data).replace(/"([^"\\]*(?:\\.[^"\\]*)*)"/g, (whole, text) =>
      own.has(text) ? `"${text}~${copy}"` : whole,
    ),
  );
}

/** The built course with every station open. If it has fewer items than `least`, its upper chapters repeat at the top. */
export function readCourseOfSize(least: number): BuiltCourse {
  const stations = readOutlines();
  const written = stations.flatMap((station) => station.chapters);
  const repeatable = stations.slice(3).flatMap((station) => station.chapters);
  const extra: ChapterOutline[] = [];
  while (itemsIn([...written, ...extra]) < least) {
    const original = repeatable[extra.length % repeatable.length];
    if (!original) throw new Error("The course has no chapters to repeat");
    extra.push(twinOf(original, original, `${extra.length}`));
  }
  stations.at(-1)?.chapters.push(...extra);

  const chapters = new Map<string, Chapter>();
  function chapter(id: string): Chapter {
    const [name = id, copy] = id.split("~");
    const original = written.find((each) => each.id === name);
    const found =
      chapters.get(id) ?? (copy && original ? twinOf(chapter(name), original, copy) : readShard<Chapter>(id));
    chapters.set(id, found);
    return found;
  }

  const contrasts = readShard<Contrasts>("contrasts");
  const materials = new Map<string, Material>();
  function material(ids: string[]): Material {
    if (materials.size > MATERIALS_KEPT) materials.clear();
    const found = materials.get(ids.join()) ?? materialOf(ids.map(chapter), contrasts);
    materials.set(ids.join(), found);
    return found;
  }
  return {
    map: mapCourse(stations),
    itemCount: itemsIn([...written, ...extra]),
    writtenCount: itemsIn(written),
    material,
  };
}
