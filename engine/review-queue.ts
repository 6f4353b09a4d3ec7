import type { Card } from "@/schema/records";
import { ranked } from "./collections";
import { addsCards, type CourseMap } from "./course-map";
import { dueTest } from "./scheduler";
import { isSkipped, type Standing } from "./stations";
import { startOfDay, studyDayOf } from "./study-day";

export const SECONDS_PER_REVIEW = 8;
export const REVIEW_SHARE = 0.5;
export const REFRESHERS_PER_DAY = 5;

export const reviewQuota = (minutes: number) => Math.floor((minutes * 60 * REVIEW_SHARE) / SECONDS_PER_REVIEW);

export function dueCards(cards: ReadonlyMap<string, Card>, now: number): Card[] {
  const isDue = dueTest(now);
  const due: Card[] = [];
  for (const card of cards.values()) if (isDue(card)) due.push(card);
  return due;
}

/** Fresh cards and misses fade fastest, so they go before an old backlog; then the shortest intervals. */
export const byUrgency = (due: Card[]): Card[] =>
  ranked(due, (card) => (card.state === "review" ? -card.intervalDays : card.seenAt));

/** Items that placement skipped and that have never been reviewed, from the top down, as the latest are the shakiest. */
export function refresherIds(
  course: CourseMap,
  cards: ReadonlyMap<string, Card>,
  standing: Standing,
  count: number,
): string[] {
  const ids: string[] = [];
  for (const station of course.stations.filter(({ id }) => isSkipped(id, standing)).reverse()) {
    for (const chapter of [...station.chapters].reverse()) {
      if (ids.length >= count) return ids.slice(0, count);
      for (const lesson of chapter.lessons) {
        if (addsCards(lesson.skill)) for (const id of lesson.items) if (!cards.has(id)) ids.push(id);
      }
    }
  }
  return ids.slice(0, count);
}

/** When the next card that is not yet due will be offered. */
export function nextReviewAt(cards: ReadonlyMap<string, Card>, now: number): number | undefined {
  const isDue = dueTest(now);
  let next: Card | undefined;
  for (const card of cards.values()) {
    if (card.state !== "suspended" && !isDue(card) && (!next || card.dueAt < next.dueAt)) next = card;
  }
  return next && (next.intervalDays < 1 ? next.dueAt : startOfDay(studyDayOf(next.dueAt)));
}
