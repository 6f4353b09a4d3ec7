import type { Grade } from "@/schema/constants";
import type { StudyBlock } from "@/schema/records";
import { SECONDS_PER_REVIEW } from "./review-queue";
import { studyDayOf } from "./study-day";

/** A sitting of review, or of the tricky deck. */
export type ReviewRun = {
  id: string;
  kind: "review" | "tricky";
  queue: string[];
  /** How often each card has been sent to the back of the queue. */
  repeats: Record<string, number>;
  limitSeconds: number;
  seconds: number;
  asked: number;
  right: number;
  /** Skipped items graded for the first time. */
  newCards: number;
};

const MOST_REPEATS = 2;
// A phone put down on a card is not study.
const LONGEST_CARD_SECONDS = 45;

export const startReview = (id: string, kind: ReviewRun["kind"], queue: string[], limitSeconds: number): ReviewRun => ({
  id,
  kind,
  queue,
  repeats: {},
  limitSeconds,
  seconds: 0,
  asked: 0,
  right: 0,
  newCards: 0,
});

export function afterGrade(run: ReviewRun, grade: Grade, seconds: number, wasRefresher: boolean): ReviewRun {
  const [id, ...queue] = run.queue;
  if (!id) return run;
  const repeats = run.repeats[id] ?? 0;
  const comesBack = grade === "again" && repeats < MOST_REPEATS;
  const spent = run.seconds + Math.min(seconds, LONGEST_CARD_SECONDS);
  return {
    ...run,
    queue: spent >= run.limitSeconds ? [] : comesBack ? [...queue, id] : queue,
    repeats: comesBack ? { ...run.repeats, [id]: repeats + 1 } : run.repeats,
    seconds: spent,
    asked: run.asked + 1,
    right: run.right + Number(grade !== "again"),
    newCards: run.newCards + Number(wasRefresher),
  };
}

export function blockOfReview(run: ReviewRun, now: number): StudyBlock {
  return {
    id: run.id,
    day: studyDayOf(now),
    at: now,
    kind: run.kind,
    finished: run.queue.length === 0,
    seconds: Math.round(run.seconds),
    parSeconds: run.asked * SECONDS_PER_REVIEW,
    asked: run.asked,
    right: run.right,
    newCards: run.newCards,
    xp: run.asked,
  };
}
