import type { UserDb } from "@/db/user-db";
import type { LessonRun } from "@/engine/lesson/run";
import type { Learner } from "@/engine/plan";
import { isSkipped } from "@/engine/stations";
import { type StudyDay, studyDayOf } from "@/engine/study-day";

const KEY = "pausedLesson";

type Paused = { day: StudyDay; run: LessonRun };

export const savePausedLesson = (db: UserDb, run: LessonRun, now: number) =>
  db.local.set(KEY, { day: studyDayOf(now), run } satisfies Paused);

export const clearPausedLesson = (db: UserDb) => db.local.remove(KEY);

/** A lesson left on an earlier day starts over, since its first half is no longer fresh. */
export function pausedLessonIn(db: UserDb, learner: Learner, now: number): LessonRun | undefined {
  const paused = db.local.get<Paused>(KEY);
  if (paused?.day !== studyDayOf(now)) return undefined;
  const { planned, index, verdict, checked } = paused.run;
  // One that was only glanced at gives way to the plan as it now stands.
  if (index === 0 && !verdict && !checked && planned.kind === "lesson") return undefined;
  if (planned.kind !== "lesson") return paused.run;
  // Another device may have finished it, or a placement skipped it.
  const lesson = learner.course.lessons.get(planned.lessonId);
  const isBehind = !lesson || learner.history.doneLessons.has(lesson.id) || isSkipped(lesson.station, learner.standing);
  return isBehind ? undefined : paused.run;
}
