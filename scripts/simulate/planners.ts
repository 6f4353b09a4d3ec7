import { recordOf, sum } from "@/engine/collections";
import { type Learner, type Plan, planDay } from "@/engine/plan";
import { planLessons } from "@/engine/plan-lessons";
import { dueCards, SECONDS_PER_REVIEW } from "@/engine/review-queue";
import { gradeCard, practiseCard } from "@/engine/scheduler";
import { type Grade, SKILLS } from "@/schema/constants";
import type { Card } from "@/schema/records";

export type Planner = { plan(learner: Learner, now: number): Plan; grade(card: Card, grade: Grade, now: number): Card };

/** Oldest due first within `reviewShare` of the day, and new lessons with the rest whatever the backlog. */
function oldestFirst(reviewShare: number): Planner["plan"] {
  return (learner, now) => {
    const { history, minutes, cards } = learner;
    const spentSeconds = sum(history.today.map((block) => block.seconds));
    const secondsLeft = Math.max(0, minutes * 60 - spentSeconds);
    const reviewed = sum(history.today.filter((block) => block.kind === "review").map((block) => block.seconds));
    const limitSeconds = Math.max(0, Math.min(secondsLeft, minutes * 60 * reviewShare - reviewed));
    const dueIds = dueCards(cards, now)
      .sort((a, b) => a.dueAt - b.dueAt)
      .slice(0, Math.floor(limitSeconds / SECONDS_PER_REVIEW))
      .map((card) => card.id);
    const seconds = dueIds.length * SECONDS_PER_REVIEW;
    const room = { seconds: secondsLeft - seconds, overdue: recordOf(SKILLS, () => 0), quota: 0 };
    const lessons = room.seconds >= SECONDS_PER_REVIEW ? planLessons(learner, room) : [];
    const review = { dueIds, refresherIds: [], seconds, limitSeconds };
    return { review, lessons, spentSeconds, complete: seconds === 0 && lessons.length === 0 };
  };
}

export const PLANNERS = {
  fujimichi: { plan: planDay, grade: practiseCard },
  // Treating every card as being in review applies the bare multipliers, with no learning floors.
  naive: { plan: oldestFirst(0.5), grade: (card, grade, now) => gradeCard({ ...card, state: "review" }, grade, now) },
  anki: { plan: oldestFirst(1), grade: practiseCard },
} satisfies Record<string, Planner>;
