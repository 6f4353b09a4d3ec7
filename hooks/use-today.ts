import { useEffect } from "react";
import { planDay } from "@/engine/plan";
import type { PlannedLesson } from "@/engine/plan-lessons";
import { MINUTE_MS, studyDayOf } from "@/engine/study-day";
import { learnerIn } from "@/stores/learner";
import { pausedLessonIn } from "@/stores/paused-lesson";
import { useReminders } from "@/stores/reminders";
import { useNow } from "./use-now";
import { useReachedCourse } from "./use-reached-course";
import { useStored } from "./use-stored";

/** A paused lesson is not done, so the plan may hold it too. */
function withFirst(paused: PlannedLesson | undefined, lessons: PlannedLesson[]): PlannedLesson[] {
  if (!paused) return lessons;
  const twin = lessons.find(({ skill, kind }) => skill === paused.skill && kind === paused.kind);
  return [paused, ...lessons.filter((lesson) => lesson !== twin)];
}

/** The learner and what is left of their day, replanned whenever either changes. */
export function useToday() {
  const { course, failed, retry } = useReachedCourse();
  const now = useNow(MINUTE_MS);
  const today = useStored(
    ["cards", "studyBlocks", "dailyPlans", "profile", "placements", "exams"],
    (db) => {
      if (!course) return undefined;
      const learner = learnerIn(db, course, now);
      const plan = planDay(learner, now);
      const paused = pausedLessonIn(db, learner, now)?.planned;
      return { learner, now, plan, isPaused: !!paused, lessons: withFirst(paused, plan.lessons) };
    },
    [course, Math.floor(now / MINUTE_MS)],
  );

  useEffect(() => {
    if (today) useReminders.setState({ doneOn: today.plan.complete ? studyDayOf(today.now) : undefined });
  }, [today]);

  return { today, failed, retry };
}

export type Today = NonNullable<ReturnType<typeof useToday>["today"]>;
