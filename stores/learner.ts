import { create } from "zustand";
import { loadCourseMap } from "@/db/course";
import type { UserDb } from "@/db/user-db";
import type { CourseMap } from "@/engine/course-map";
import { latestExam, weakSkillsOf } from "@/engine/exam";
import { summarise } from "@/engine/history";
import type { Learner } from "@/engine/plan";
import { type Knows, knowledgeOf, standingOf } from "@/engine/stations";
import { studyDayOf } from "@/engine/study-day";
import { LONGEST_DAY_MINUTES } from "@/schema/constants";
import type { DailyPlan } from "@/schema/records";
import { DEFAULT_PROFILE } from "./settings";
import { persist, userDb } from "./user-data";

/** The stations that the learner has reached. */
export const useCourse = create<{ course?: CourseMap }>(() => ({}));

export const standingIn = (db: UserDb) => standingOf(db.all("placements").values(), db.all("exams").values());

export async function loadReachedCourse(): Promise<CourseMap> {
  const course = await loadCourseMap(standingIn(userDb()).current);
  useCourse.setState({ course });
  return course;
}

export function todayIn(db: UserDb, now: number): DailyPlan {
  const id = studyDayOf(now);
  const { dailyMinutes } = db.get("profile", "me") ?? DEFAULT_PROFILE;
  return db.get("dailyPlans", id) ?? { id, minutes: dailyMinutes, cannotListen: false };
}

export function changeToday(changes: Partial<DailyPlan>): void {
  persist((db) => db.put("dailyPlans", { ...todayIn(db, Date.now()), ...changes }));
}

export function addFiveMinutes(spentSeconds: number): void {
  changeToday({ minutes: Math.min(LONGEST_DAY_MINUTES, Math.round(spentSeconds / 60) + 5) });
}

export function learnerIn(db: UserDb, course: CourseMap, now: number): Learner {
  const standing = standingIn(db);
  const today = todayIn(db, now);
  return {
    course,
    standing,
    cards: db.all("cards"),
    history: summarise(db.all("studyBlocks").values(), today.id),
    examWeakSkills: weakSkillsOf(latestExam(db.all("exams").values(), standing.current)),
    minutes: today.minutes,
    canListen: !today.cannotListen,
  };
}

export const knowsIn = (db: UserDb, course: CourseMap): Knows => knowledgeOf(course, db.all("cards"), standingIn(db));
