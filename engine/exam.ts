import { SKILLS, type Skill, type StationId } from "@/schema/constants";
import type { Exam } from "@/schema/records";
import { ranked, recordOf, sum } from "./collections";
import { DAY_MS, MINUTE_MS } from "./study-day";

export const BLOCK_SIZE = 30;
export const BLOCK_MINUTES: Record<Skill, number> = { vocab: 8, kanji: 8, grammar: 15, reading: 35, listening: 25 };
const SKILL_PASS = 18;
const TOTAL_PASS = 105;
const WEAK_BELOW_PERCENT = 70;

export type ExamStage =
  | { kind: "pause"; skill: Skill }
  | { kind: "question"; skill: Skill; index: number; deadline: number }
  | { kind: "over" };

export const newExam = (id: string, stationId: StationId, seed: number, now: number): Exam => ({
  id,
  stationId,
  seed,
  startedAt: now,
  blocks: [],
  finishedAt: null,
  scores: {},
  passed: null,
  retakeAt: null,
});

export function stageOf(exam: Exam, now: number): ExamStage {
  if (exam.finishedAt !== null) return { kind: "over" };
  const block = exam.blocks.at(-1);
  if (block && block.answers.length < BLOCK_SIZE && now < block.deadline) {
    return { kind: "question", skill: block.skill, index: block.answers.length, deadline: block.deadline };
  }
  const skill = SKILLS[exam.blocks.length];
  return skill ? { kind: "pause", skill } : { kind: "over" };
}

export function beginBlock(exam: Exam, now: number): Exam {
  const stage = stageOf(exam, now);
  if (stage.kind !== "pause") return exam;
  const deadline = now + BLOCK_MINUTES[stage.skill] * MINUTE_MS;
  return { ...exam, blocks: [...exam.blocks, { skill: stage.skill, deadline, answers: [] }] };
}

export function withAnswer(exam: Exam, right: boolean, now: number): Exam {
  const block = exam.blocks.at(-1);
  if (!block || stageOf(exam, now).kind !== "question") return exam;
  return { ...exam, blocks: [...exam.blocks.slice(0, -1), { ...block, answers: [...block.answers, right] }] };
}

const rightIn = (exam: Exam, skill: Skill) =>
  exam.blocks.find((block) => block.skill === skill)?.answers.filter(Boolean).length ?? 0;

const rightInAll = (exam: Exam) => sum(SKILLS.map((skill) => rightIn(exam, skill)));

export const totalPercent = (exam: Exam) => Math.floor((rightInAll(exam) * 100) / (BLOCK_SIZE * SKILLS.length));

/** Judged on raw counts, so that rounding never decides a pass. Unanswered questions are wrong. */
export function finishExam(exam: Exam, now: number): Exam {
  const passed = SKILLS.every((skill) => rightIn(exam, skill) >= SKILL_PASS) && rightInAll(exam) >= TOTAL_PASS;
  const scores = recordOf(SKILLS, (skill) => Math.floor((rightIn(exam, skill) * 100) / BLOCK_SIZE));
  return { ...exam, finishedAt: now, scores, passed, retakeAt: passed ? null : now + DAY_MS };
}

export const latestExam = (exams: Iterable<Exam>, station: StationId): Exam | undefined =>
  ranked(
    [...exams].filter((exam) => exam.stationId === station),
    (exam) => exam.startedAt,
  )[0];

/** Weakest first. */
export const weakSkillsOf = (exam: Exam | undefined): Skill[] =>
  exam?.passed === false
    ? ranked(SKILLS, (skill) => -(exam.scores[skill] ?? 0)).filter(
        (skill) => (exam.scores[skill] ?? 0) < WEAK_BELOW_PERCENT,
      )
    : [];

/** A wait of more than the day itself was set under a wrong clock. */
export const mustWait = ({ retakeAt }: Exam, now: number) =>
  retakeAt !== null && retakeAt > now && retakeAt - now <= DAY_MS + MINUTE_MS;
