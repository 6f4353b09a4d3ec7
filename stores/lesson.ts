import { createId } from "@paralleldrive/cuid2";
import { create } from "zustand";
import { loadChapter, loadContrasts } from "@/db/course";
import { materialOf } from "@/engine/lesson/context";
import type { Response } from "@/engine/lesson/judge";
import { blockOf, cardsEarned, gradeEarned } from "@/engine/lesson/outcome";
import {
  advance,
  answer,
  beginCheck,
  isAnswered,
  isFinished,
  type LessonRun,
  type Surroundings,
  startRun,
  withoutListening,
} from "@/engine/lesson/run";
import { sourcesOf } from "@/engine/lesson/sources";
import { planDay } from "@/engine/plan";
import { seededRandom } from "@/engine/random";
import { practiseCard } from "@/engine/scheduler";
import { preloadPack } from "@/lib/audio";
import { lap } from "@/lib/stopwatch";
import type { StudyBlock } from "@/schema/records";
import { storeGrade } from "./cards";
import { changeToday, knowsIn, learnerIn, loadReachedCourse } from "./learner";
import { clearPausedLesson, pausedLessonIn, savePausedLesson } from "./paused-lesson";
import { persist, userDb } from "./user-data";

type LessonState =
  | { status: "loading" | "failed" | "nothing" }
  | { status: "open"; run: LessonRun; surroundings: Surroundings; block?: StudyBlock };

export const useLesson = create<LessonState>(() => ({ status: "loading" }));

const replace = (state: LessonState) => useLesson.setState(state, true);

let stepSeconds = 0;

export const closeLesson = () => replace({ status: "loading" });

/** Resumes the paused lesson, or starts the next one in today's plan. */
export async function openLesson(): Promise<void> {
  closeLesson();
  try {
    replace(await prepare());
  } catch {
    replace({ status: "failed" });
  }
  stepSeconds = 0;
  lap();
}

async function prepare(): Promise<LessonState> {
  const [db, course, now] = [userDb(), await loadReachedCourse(), Date.now()];
  const learner = learnerIn(db, course, now);
  const surround = async (chapterIds: string[]): Promise<Surroundings> => {
    if (chapterIds[0]) preloadPack(chapterIds[0]);
    const [chapters, contrasts] = await Promise.all([Promise.all(chapterIds.map(loadChapter)), loadContrasts()]);
    return { material: materialOf(chapters, contrasts), knows: knowsIn(db, course) };
  };

  const paused = pausedLessonIn(db, learner, now);
  if (paused) return { status: "open", run: paused, surroundings: await surround(paused.chapterIds) };

  const id = createId();
  for (const planned of planDay(learner, now).lessons) {
    const sources = sourcesOf(planned, learner, now, seededRandom(id));
    const surroundings = await surround(sources.chapterIds);
    const run = startRun(
      { ...sources, id, planned, pace: learner.history.pace, canListen: learner.canListen },
      surroundings,
    );
    if (isFinished(run)) continue;
    persist(() => savePausedLesson(db, run, now));
    return { status: "open", run, surroundings };
  }
  return { status: "nothing" };
}

function update(change: (run: LessonRun, surroundings: Surroundings) => LessonRun): void {
  const state = useLesson.getState();
  if (state.status !== "open" || isFinished(state.run)) return;
  const run = change(state.run, state.surroundings);
  const now = Date.now();
  let block: StudyBlock | undefined;
  const saved = persist((db) => {
    const graded = isAnswered(state.run) ? undefined : gradeEarned(run);
    const card = graded && db.get("cards", graded.itemId);
    if (graded && card) storeGrade(db, practiseCard(card, graded.grade, now), graded.grade, stepSeconds, now);

    const cards = isFinished(run) ? cardsEarned(run, db.all("cards"), now) : [];
    for (const earned of cards) db.put("cards", earned);
    block = blockOf(run, cards.length, now);
    db.put("studyBlocks", block);
    if (isFinished(run)) clearPausedLesson(db);
    else savePausedLesson(db, run, now);
  });
  if (saved) replace({ ...state, run, block });
}

export function respond(response: Response): void {
  stepSeconds += lap();
  update((run, surroundings) => answer(run, response, surroundings));
}

export function nextStep(): void {
  const seconds = stepSeconds + lap();
  stepSeconds = 0;
  update((run, surroundings) => advance(run, seconds, surroundings));
}

export const checkWhatIKnow = () => update(beginCheck);

/** For the rest of today. A listening lesson gives way to another; any other loses only its heard questions. */
export function stopListening(): void {
  changeToday({ cannotListen: true });
  const state = useLesson.getState();
  if (state.status === "open" && state.run.planned.skill === "listening") {
    persist((db) => {
      clearPausedLesson(db);
      db.remove("studyBlocks", state.run.id);
    });
    void openLesson();
  } else update(withoutListening);
}
