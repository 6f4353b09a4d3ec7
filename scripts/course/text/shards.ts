import { STATIONS } from "@/schema/constants";
import type { Chapter, StationOutline } from "@/schema/course";
import { folderOf } from "../content/syllabus";
import type { Course } from "./course";
import { readCredits } from "./credits";
import { kanjiBrowserShards } from "./kanji-browser";
import { StationOutliner } from "./outline";
import { describeProblems, sourcesOf } from "./sources";

/** Everything in assets/course/, by file name. */
export function buildShards(course: Course): { shards: Record<string, unknown>; problems: string[] } {
  const shards: Record<string, unknown> = { credits: readCredits(course) };
  const problems: string[] = [];
  for (const [name, read] of sourcesOf(course)) {
    const { file, built } = read();
    problems.push(...describeProblems(file));
    if (built) shards[name] = built;
  }

  const plans = course.syllabus.chapters.filter(({ id }) => id in shards);
  const chapterOf = (id: string) => shards[id] as Chapter;
  for (const station of STATIONS) {
    const outliner = new StationOutliner();
    for (const plan of plans) if (plan.station === station) outliner.add(plan, chapterOf(plan.id));
    shards[`outline-${folderOf(station)}`] = { id: station, chapters: outliner.chapters } satisfies StationOutline;
  }
  Object.assign(
    shards,
    kanjiBrowserShards(
      course,
      plans.map(({ id }) => chapterOf(id)),
    ),
  );
  return { shards, problems };
}
