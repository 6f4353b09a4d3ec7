import type { Grade } from "@/schema/constants";
import type { Card } from "@/schema/records";
import { DAY_MS, MINUTE_MS, startOfNextDay, studyDayOf } from "./study-day";

type Pass = Exclude<Grade, "again">;

const START_EASE = 2.5;
const MIN_EASE = 1.3;
const EASE_CHANGE: Record<Grade, number> = { again: -0.2, hard: -0.15, good: 0, easy: 0.15 };
const HARD_FACTOR = 1.2;
const EASY_BONUS = 1.3;
const AGAIN_DAYS = (10 * MINUTE_MS) / DAY_MS;
// From ten minutes the multipliers alone would need 6 to 19 passes to reach a day.
const GRADUATION_DAYS: Record<Pass, number> = { hard: 2, good: 4, easy: 6 };
const KEPT_AFTER_LAPSE = 0.25;
const MAX_DAYS = 36_500;
const ALREADY_KNOWN_DAYS = 30;
const SKIPPED_DAYS = 7;

const GRADES_REMEMBERED = 8;
const MISSES_TO_BE_TRICKY = 3;
const RUN_THAT_CLEARS_TRICKY = /[ge]{3}$/;

/** First due on the next study day. */
export function newCard(id: string, now: number): Card {
  return {
    id,
    state: "new",
    dueAt: startOfNextDay(now),
    intervalDays: 1,
    ease: START_EASE,
    reps: 0,
    lapses: 0,
    recentGrades: "",
    tricky: false,
    seenAt: now,
  };
}

/** For an item that passed the quick check and was never taught. */
export const knownCard = (id: string, now: number): Card =>
  scheduled(newCard(id, now), "review", ALREADY_KNOWN_DAYS, now);

/** For an item skipped by placement. It is stored only once it has been graded. */
export const skippedCard = (id: string, now: number): Card => ({
  ...newCard(id, now),
  state: "review",
  intervalDays: SKIPPED_DAYS,
  dueAt: now,
});

export const recentMisses = (card: Card) => card.recentGrades.split("a").length - 1;

/** Returns a test for "can be reviewed now". Intervals of a day or more count from the start of their day. */
export function dueTest(now: number): (card: Card) => boolean {
  const tomorrow = startOfNextDay(now);
  return (card) =>
    card.state !== "suspended" &&
    // A card scheduled under a clock that ran far ahead would otherwise vanish until then.
    (card.seenAt > now + DAY_MS || (card.intervalDays < 1 ? card.dueAt <= now : card.dueAt < tomorrow));
}

export function gradeCard(card: Card, grade: Grade, now: number): Card {
  const graded: Card = {
    ...rememberGrade(card, grade),
    reps: card.reps + 1,
    ease: Math.max(MIN_EASE, Math.round((card.ease + EASE_CHANGE[grade]) * 100) / 100),
  };
  if (grade === "again") {
    const lapsedFromDays = card.state === "review" ? card.intervalDays : card.lapsedFromDays;
    return scheduled({ ...graded, lapses: card.lapses + 1, lapsedFromDays }, "learning", AGAIN_DAYS, now);
  }
  if (card.state === "review") {
    const factor = { hard: HARD_FACTOR, good: card.ease, easy: card.ease * EASY_BONUS }[grade];
    return scheduled(graded, "review", Math.min(MAX_DAYS, card.intervalDays * factor), now);
  }
  if (studyDayOf(card.seenAt) === studyDayOf(now)) {
    return { ...scheduled(graded, "learning", 1, now), dueAt: startOfNextDay(now) };
  }
  const days = Math.max(GRADUATION_DAYS[grade], (card.lapsedFromDays ?? 0) * KEPT_AFTER_LAPSE);
  return scheduled({ ...graded, lapsedFromDays: undefined }, "review", days, now);
}

/** Like `gradeCard`, but a pass before the card is due proves little and leaves its schedule alone. */
export function practiseCard(card: Card, grade: Grade, now: number): Card {
  const counts = grade === "again" || card.intervalDays < 1 || dueTest(now)(card);
  return counts ? gradeCard(card, grade, now) : rememberGrade(card, grade);
}

/** Moves a card in or out of the tricky deck without touching its schedule. */
export function rememberGrade(card: Card, grade: Grade): Card {
  const next = { ...card, recentGrades: (card.recentGrades + grade[0]).slice(-GRADES_REMEMBERED) };
  if (card.tricky) return RUN_THAT_CLEARS_TRICKY.test(next.recentGrades) ? setTricky(next, false) : next;
  return { ...next, tricky: recentMisses(next) >= MISSES_TO_BE_TRICKY };
}

/** Forgets the recent grades, or old misses would put the card back and old passes take it straight out. */
export const setTricky = (card: Card, tricky: boolean): Card => ({ ...card, tricky, recentGrades: "" });

function scheduled(card: Card, state: Card["state"], intervalDays: number, now: number): Card {
  return { ...card, state, intervalDays, dueAt: now + Math.round(intervalDays * DAY_MS), seenAt: now };
}
