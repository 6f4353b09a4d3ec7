import { SKILLS, type Skill } from "@/schema/constants";
import type { Card } from "@/schema/records";
import { recordOf, sum } from "./collections";
import { type CourseMap, skillOfItem } from "./course-map";
import type { History } from "./history";
import { type PlannedLesson, planLessons } from "./plan-lessons";
import {
  byUrgency,
  dueCards,
  REFRESHERS_PER_DAY,
  REVIEW_SHARE,
  refresherIds,
  reviewQuota,
  SECONDS_PER_REVIEW,
} from "./review-queue";
import type { Standing } from "./stations";

export type Learner = {
  course: CourseMap;
  cards: ReadonlyMap<string, Card>;
  history: History;
  standing: Standing;
  /** Skills that fell short in the latest station exam, until it is passed. */
  examWeakSkills: Skill[];
  minutes: number;
  canListen: boolean;
};

/** What is left of today. It is derived afresh after every block, from the time really spent. */
export type Plan = {
  review: {
    /** Due cards within today's quota. The backlog behind them is never shown. */
    dueIds: string[];
    refresherIds: string[];
    seconds: number;
    /** The sitting ends after this long, even with cards left. */
    limitSeconds: number;
  };
  lessons: PlannedLesson[];
  spentSeconds: number;
  complete: boolean;
};

export function planDay(learner: Learner, now: number): Plan {
  const { course, cards, history, standing, minutes } = learner;
  const spentSeconds = sum(history.today.map((block) => block.seconds));
  const secondsLeft = Math.max(0, minutes * 60 - spentSeconds);

  const sittings = history.today.filter((block) => block.kind === "review");
  const reviewed = (field: "seconds" | "asked" | "newCards") => sum(sittings.map((block) => block[field]));
  const limitSeconds = Math.max(0, Math.min(secondsLeft, minutes * 60 * REVIEW_SHARE - reviewed("seconds")));
  const quota = reviewQuota(minutes);
  const room = Math.max(0, Math.min(quota - reviewed("asked"), Math.floor(limitSeconds / SECONDS_PER_REVIEW)));

  const due = byUrgency(dueCards(cards, now));
  const dueIds = due.slice(0, room).map((card) => card.id);
  const spare = Math.max(0, Math.min(room - dueIds.length, REFRESHERS_PER_DAY - reviewed("newCards")));
  const refreshers = refresherIds(course, cards, standing, spare);
  const seconds = (dueIds.length + refreshers.length) * SECONDS_PER_REVIEW;

  const overdue = recordOf(SKILLS, () => 0);
  for (const card of due.slice(room)) overdue[skillOfItem(card.id)]++;
  const lessons = planLessons(learner, { seconds: secondsLeft - seconds, overdue, quota });

  return {
    review: { dueIds, refresherIds: refreshers, seconds, limitSeconds },
    lessons,
    spentSeconds,
    complete: seconds === 0 && lessons.length === 0,
  };
}
