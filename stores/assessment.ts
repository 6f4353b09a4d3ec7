import { createId } from "@paralleldrive/cuid2";
import { loadChapter, loadCourseMap, loadExamBank } from "@/db/course";
import { addsCards, unitsOf } from "@/engine/course-map";
import { BLOCK_SIZE, finishExam, newExam, stageOf } from "@/engine/exam";
import { materialOf } from "@/engine/lesson/context";
import { drawChapters, drawQuestions, EXAM_CHAPTERS, knowsUpTo } from "@/engine/paper";
import { seededRandom } from "@/engine/random";
import { heightOf } from "@/engine/stations";
import type { Skill, StationId } from "@/schema/constants";
import type { Exam, Placement } from "@/schema/records";
import { persist } from "./user-data";

const PLACEMENT_CHAPTERS = 2;
/** More than a placement can ask of one skill at one level. */
const PLACEMENT_QUESTIONS = 8;

async function drawPaper(
  station: StationId,
  skill: Skill,
  size: { chapters: number; questions: number },
  seed: string | number,
) {
  const course = await loadCourseMap(station);
  const chapterIds = addsCards(skill) ? drawChapters(course, station, size.chapters, seededRandom(seed, station)) : [];
  const [bank, chapters] = await Promise.all([loadExamBank(station), Promise.all(chapterIds.map(loadChapter))]);
  const knows = knowsUpTo(course, station);
  const material = materialOf(chapters);
  const questions = drawQuestions(skill, size.questions, bank, {
    material,
    knows,
    canListen: true,
    random: seededRandom(seed, skill),
  });
  return { questions, knows, glossary: { ...bank.glossary, ...material.glossary } };
}

export type Paper = Awaited<ReturnType<typeof drawPaper>>;

export const drawExamBlock = (station: StationId, skill: Skill, seed: number) =>
  drawPaper(station, skill, { chapters: EXAM_CHAPTERS, questions: BLOCK_SIZE }, seed);

export const drawPlacementPaper = (station: StationId, skill: Skill, id: string) =>
  drawPaper(station, skill, { chapters: PLACEMENT_CHAPTERS, questions: PLACEMENT_QUESTIONS }, id);

export function saveExam(exam: Exam): void {
  const now = Date.now();
  const isOver = exam.finishedAt === null && stageOf(exam, now).kind === "over";
  persist((db) => db.put("exams", isOver ? finishExam(exam, now) : exam));
}

export const startExam = (station: StationId) =>
  saveExam(newExam(createId(), station, Math.floor(Math.random() * 2 ** 31), Date.now()));

export async function savePlacement(
  id: string,
  answered: number,
  estimatedStation: StationId,
): Promise<Placement | undefined> {
  const { stations } = await loadCourseMap(estimatedStation);
  const skippedUnitIds = stations
    .slice(0, heightOf(estimatedStation))
    .flatMap(unitsOf)
    .map((unit) => unit.id);
  const placement = { id, takenAt: Date.now(), answered, estimatedStation, skippedUnitIds };
  return persist((db) => db.put("placements", placement)) ? placement : undefined;
}
