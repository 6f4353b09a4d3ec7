import type { Grade } from "@/schema/constants";
import type { Card, StudyBlock } from "@/schema/records";
import { addsCards } from "../course-map";
import { knownCard, newCard, rememberGrade } from "../scheduler";
import { studyDayOf } from "../study-day";
import { isAnswered, isFinished, type LessonRun } from "./run";

const XP_FOR_FINISHING = 10;
const XP_PER_RIGHT_ANSWER = 1;
const MOST_SLIPS_KEPT = 20;

/** The cards that a finished lesson adds. Its misses count toward the tricky deck. */
export function cardsEarned(run: LessonRun, cards: ReadonlyMap<string, Card>, now: number): Card[] {
  if (run.planned.kind !== "lesson" || !addsCards(run.planned.skill)) return [];
  return run.itemIds
    .filter((id) => !cards.has(id))
    .map((id) => {
      let card = run.knownIds.includes(id) ? knownCard(id, now) : newCard(id, now);
      for (let miss = 0; miss < (run.misses[id] ?? 0); miss++) card = rememberGrade(card, "again");
      return card;
    });
}

/** Practice on cards is a review of them. This is the grade of the answer just given, if it is one. */
export function gradeEarned(run: LessonRun): { itemId: string; grade: Grade } | undefined {
  const step = run.steps[run.index];
  if (!step || !isAnswered(run) || run.planned.kind === "lesson" || !addsCards(run.planned.skill)) return undefined;
  return { itemId: step.itemId, grade: run.verdict?.correct ? "good" : "again" };
}

export function blockOf(run: LessonRun, newCards: number, now: number): StudyBlock {
  const { planned } = run;
  const finished = isFinished(run);
  return {
    id: run.id,
    day: studyDayOf(now),
    at: now,
    kind: planned.kind,
    skill: planned.skill,
    subject: planned.kind === "lesson" ? planned.lessonId : planned.kind === "contrast" ? planned.slip : undefined,
    finished,
    seconds: Math.round(run.seconds),
    parSeconds: Math.round(run.parSeconds),
    asked: run.asked,
    right: run.right,
    newCards,
    xp: finished ? XP_FOR_FINISHING + (run.right + run.knownIds.length) * XP_PER_RIGHT_ANSWER : 0,
    slips: run.slips.length > 0 ? run.slips.slice(0, MOST_SLIPS_KEPT) : undefined,
  };
}
