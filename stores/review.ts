import { createId } from "@paralleldrive/cuid2";
import { create } from "zustand";
import { planDay } from "@/engine/plan";
import { afterGrade, blockOfReview, type ReviewRun, startReview } from "@/engine/review-run";
import { practiseCard } from "@/engine/scheduler";
import { preloadPack } from "@/lib/audio";
import { lap } from "@/lib/stopwatch";
import type { Grade } from "@/schema/constants";
import type { Card, ReviewLog } from "@/schema/records";
import { cardIn, storeGrade } from "./cards";
import { type Found, findItem } from "./items";
import { learnerIn, loadReachedCourse } from "./learner";
import { persist, userDb } from "./user-data";

type Undo = { run: ReviewRun; card: Card; log: ReviewLog };

type ReviewState = {
  run?: ReviewRun;
  failed: boolean;
  /** The next few cards' items, loaded ahead. */
  found: Record<string, Found>;
  undo?: Undo;
};

const CLOSED: ReviewState = { failed: false, found: {} };
const LOADED_AHEAD = 3;
const TRICKY_SITTING = 30;

export const useReview = create<ReviewState>(() => CLOSED);

export const closeReview = () => useReview.setState(CLOSED, true);

export async function openReview(kind: ReviewRun["kind"]): Promise<void> {
  closeReview();
  try {
    const [db, course, now] = [userDb(), await loadReachedCourse(), Date.now()];
    const { review } = planDay(learnerIn(db, course, now), now);
    const tricky = () => [...db.all("cards").values()].filter((card) => card.tricky).sort((a, b) => a.dueAt - b.dueAt);
    const run =
      kind === "review"
        ? startReview(createId(), kind, [...review.dueIds, ...review.refresherIds], review.limitSeconds)
        : startReview(
            createId(),
            kind,
            tricky()
              .slice(0, TRICKY_SITTING)
              .map(({ id }) => id),
            Number.POSITIVE_INFINITY,
          );
    useReview.setState({ run });
    await loadAhead();
    lap();
  } catch {
    useReview.setState({ failed: true });
  }
}

async function loadAhead(): Promise<void> {
  for (const [turn, id] of (useReview.getState().run?.queue.slice(0, LOADED_AHEAD) ?? []).entries()) {
    const found = useReview.getState().found[id] ?? (await findItem(id).catch(() => undefined));
    if (found?.chapter && turn < 2) preloadPack(found.chapter.id);
    useReview.setState((state) => {
      if (found?.item) return { found: { ...state.found, [id]: found } };
      // A card that cannot be shown, as when a browser is offline without its chapter, stays due for another time.
      const queue = state.run?.queue.filter((each) => each !== id) ?? [];
      return { run: state.run && { ...state.run, queue }, failed: queue.length === 0 && state.run?.asked === 0 };
    });
    if (!found?.item) return loadAhead();
  }
}

export function gradeCurrent(grade: Grade): void {
  const { run } = useReview.getState();
  const id = run?.queue[0];
  if (!run || !id) return;
  const [seconds, now] = [lap(), Date.now()];
  persist((db) => {
    const card = cardIn(db, id, now);
    const next = afterGrade(run, grade, seconds, !db.get("cards", id));
    const log = storeGrade(db, practiseCard(card, grade, now), grade, seconds, now);
    db.put("studyBlocks", blockOfReview(next, now));
    useReview.setState({ run: next, undo: { run, card, log } });
  });
  void loadAhead();
}

export function undoGrade(): void {
  const { undo } = useReview.getState();
  if (!undo) return;
  const now = Date.now();
  persist((db) => {
    db.put("reviewLogs", { ...undo.log, id: createId(), reviewedAt: now, undoes: undo.log.id });
    db.put("cards", undo.card);
    db.put("studyBlocks", blockOfReview(undo.run, now));
    useReview.setState({ run: undo.run, undo: undefined });
  });
  lap();
}
