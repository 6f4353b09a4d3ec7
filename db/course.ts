import { type CourseMap, mapCourse } from "@/engine/course-map";
import { heightOf } from "@/engine/stations";
import { STATIONS, type StationId } from "@/schema/constants";
import type { Chapter, Contrasts, Credit, ExamBank, KanjiDetail, KanjiIndex, StationOutline } from "@/schema/course";
import { courseShards } from "./course-shards";

/** The bundler keeps a shard once it has loaded, and the course build has checked its shape. */
async function loadShard<T>(name: string): Promise<T> {
  const load = courseShards[name];
  if (!load) throw new Error(`The course has no shard ${name}`);
  return (await load()).default as T;
}

export const loadChapter = (id: string) => loadShard<Chapter>(id);
export const loadContrasts = () => loadShard<Contrasts>("contrasts");
export const examPackOf = (station: StationId) => `${station.toLowerCase()}-exam`;
export const loadExamBank = (station: StationId) => loadShard<ExamBank>(examPackOf(station));
export const loadKanjiIndex = () => loadShard<KanjiIndex>("kanji-index");
export const loadKanjiDetails = (shard: string) => loadShard<Record<string, KanjiDetail>>(shard);
export const loadCredits = () => loadShard<Credit[]>("credits");

const maps = new Map<StationId, CourseMap>();

/** The course from the Foot up to `top`. */
export async function loadCourseMap(top: StationId = "N1"): Promise<CourseMap> {
  const stations = STATIONS.slice(0, heightOf(top) + 1);
  const outlines = await Promise.all(stations.map((id) => loadShard<StationOutline>(`outline-${id.toLowerCase()}`)));
  const map = maps.get(top) ?? mapCourse(outlines);
  maps.set(top, map);
  return map;
}
