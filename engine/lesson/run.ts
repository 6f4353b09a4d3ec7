import type { Slip } from "@/schema/constants";
import { sum } from "../collections";
import { addsCards } from "../course-map";
import type { PlannedLesson } from "../plan-lessons";
import { seededRandom } from "../random";
import type { Knows } from "../stations";
import { composeCheck, composeLesson } from "./compose";
import type { Context, Material } from "./context";
import { judge, type Response, type Verdict } from "./judge";
import { composeContrast, composePractice } from "./practice";
import { retryOf } from "./retry";
import type { Sources } from "./sources";
import { isQuestion, parSecondsOf, type Question, type Step } from "./steps";

/** A lesson under way. It is plain data, saved after every answer. */
export type LessonRun = Sources & {
  /** Seeds every choice, so the same id and answers give the same steps. */
  id: string;
  planned: PlannedLesson;
  pace: number;
  canListen: boolean;
  phase: "lesson" | "check";
  steps: Step[];
  index: number;
  /** The current step's, once it is answered. */
  verdict?: Verdict;
  /** Passed in the quick check, so not taught. */
  knownIds: string[];
  checked: boolean;
  misses: Record<string, number>;
  retries: Record<string, number>;
  slips: { slip: Slip; itemId: string }[];
  rightInARow: number;
  asked: number;
  right: number;
  seconds: number;
  parSeconds: number;
};

export type Surroundings = { material: Material; knows: Knows };

const MOST_RETRIES = 2;
const STEPS_BEFORE_RETRY = 3;
const RIGHT_IN_A_ROW_TO_SKIP = 4;
// Practice is composed long, so that a quick learner does not run out before the time does.
const PRACTICE_HEADROOM = 1.4;

export function startRun(
  start: Sources & Pick<LessonRun, "id" | "planned" | "pace" | "canListen">,
  surroundings: Surroundings,
): LessonRun {
  const run: LessonRun = {
    ...start,
    phase: "lesson",
    steps: [],
    index: 0,
    knownIds: [],
    checked: false,
    misses: {},
    retries: {},
    slips: [],
    rightInARow: 0,
    asked: 0,
    right: 0,
    seconds: 0,
    parSeconds: 0,
  };
  return { ...run, steps: composeSteps(run, surroundings) };
}

/** A lesson's own items count as known, since its questions come after they are taught. */
export const knowsDuring = (run: LessonRun, knows: Knows): Knows =>
  run.planned.kind === "lesson" ? (id) => run.itemIds.includes(id) || knows(id) : knows;

function contextOf(run: LessonRun, { material, knows }: Surroundings): Context {
  const random = seededRandom(run.id, run.phase, run.index);
  return { material, knows: knowsDuring(run, knows), canListen: run.canListen, random };
}

function composeSteps(run: LessonRun, surroundings: Surroundings): Step[] {
  const { planned, itemIds } = run;
  const context = contextOf(run, surroundings);
  const parSeconds = (planned.limitSeconds / run.pace) * PRACTICE_HEADROOM;
  if (planned.kind === "practice") return composePractice(planned.skill, itemIds, parSeconds, context);
  if (planned.kind === "contrast") return composeContrast(planned.slip, itemIds, parSeconds, context);
  const untaught = itemIds.filter((id) => !run.knownIds.includes(id));
  return untaught.length > 0 ? composeLesson(planned.lessonId, untaught, context) : [];
}

export const isFinished = (run: LessonRun) => run.index >= run.steps.length;

export const offersCheck = (run: LessonRun) =>
  run.planned.kind === "lesson" && addsCards(run.planned.skill) && run.index === 0 && !run.checked;

export function beginCheck(run: LessonRun, surroundings: Surroundings): LessonRun {
  const checking: LessonRun = { ...run, phase: "check", checked: true };
  const steps = composeCheck(run.itemIds, contextOf(checking, surroundings));
  return { ...checking, steps, knownIds: run.itemIds.filter((id) => steps.some((step) => step.itemId === id)) };
}

export function answer(run: LessonRun, response: Response, surroundings: Surroundings): LessonRun {
  const question = run.steps[run.index];
  if (!question || !isQuestion(question) || isAnswered(run)) return run;
  const verdict = judge(question, response);
  if (verdict.anotherTry) return { ...run, verdict };
  // Not knowing something that has not been taught is no mistake.
  if (run.phase === "check") {
    return { ...run, verdict, knownIds: run.knownIds.filter((id) => !verdict.missedIds.includes(id)) };
  }

  const { slip } = verdict;
  const next: LessonRun = {
    ...run,
    verdict,
    asked: run.asked + 1,
    right: run.right + Number(verdict.correct),
    rightInARow: verdict.correct ? run.rightInARow + 1 : 0,
    slips: slip && slip !== "spelling" ? [...run.slips, { slip, itemId: question.itemId }] : run.slips,
  };
  return verdict.missedIds.reduce((each, itemId) => bringBack(each, question, itemId, surroundings), next);
}

export const isAnswered = (run: LessonRun) => run.verdict !== undefined && !run.verdict.anotherTry;

function bringBack(run: LessonRun, missed: Question, itemId: string, surroundings: Surroundings): LessonRun {
  const counted = { ...run, misses: { ...run.misses, [itemId]: (run.misses[itemId] ?? 0) + 1 } };
  const retry = (run.retries[itemId] ?? 0) + 1;
  const question = retry <= MOST_RETRIES ? retryOf(missed, itemId, contextOf(run, surroundings)) : undefined;
  if (!question) return counted;
  const steps = [...run.steps];
  const isRequired = retry === 1 && (run.planned.kind === "lesson" || run.seconds < run.planned.limitSeconds / 2);
  steps.splice(run.index + 1 + STEPS_BEFORE_RETRY, 0, { ...question, retry, spare: isRequired ? undefined : "extra" });
  return { ...counted, steps, retries: { ...run.retries, [itemId]: retry } };
}

/** Leaves the current step, which took `seconds`, for the next one that is worth the learner's time. */
export function advance(run: LessonRun, seconds: number, surroundings: Surroundings): LessonRun {
  const step = run.steps[run.index];
  if (!step) return run;
  const par = parSecondsOf(step);
  // A phone put down in mid-step is not study.
  const spent = Math.min(seconds, Math.max(45, par * 4));
  let next: LessonRun = {
    ...run,
    verdict: undefined,
    index: run.index + 1,
    seconds: run.seconds + spent,
    parSeconds: run.parSeconds + par,
  };
  if (next.phase === "check" && isFinished(next)) {
    next = { ...next, phase: "lesson", index: 0 };
    return { ...next, steps: composeSteps(next, surroundings) };
  }
  if (isTooEasy(next)) next = { ...next, index: next.index + 1 };
  while (isOutOfTimeFor(next)) next = { ...next, index: next.index + 1 };
  return next;
}

function isTooEasy(run: LessonRun): boolean {
  const step = run.steps[run.index];
  return step?.spare === "easy" && run.rightInARow >= RIGHT_IN_A_ROW_TO_SKIP && !run.misses[step.itemId];
}

function isOutOfTimeFor(run: LessonRun): boolean {
  const [step, ...later] = run.steps.slice(run.index);
  if (!step?.spare) return false;
  const needed = parSecondsOf(step) + sum(later.filter((each) => !each.spare).map(parSecondsOf));
  return run.seconds + needed * run.pace > run.planned.limitSeconds;
}

/** The same lesson for someone who cannot play sound now. */
export function withoutListening(run: LessonRun): LessonRun {
  const isHeard = (step: Step) => isQuestion(step) && step.prompt.clip !== undefined;
  const steps = run.steps.filter((step, index) => index < run.index || !isHeard(step));
  return { ...run, steps, canListen: false, verdict: undefined };
}
