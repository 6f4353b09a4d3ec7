import { loadChapter, loadContrasts } from "@/db/course";
import { sourcesOf } from "@/engine/lesson/sources";
import type { Learner, Plan } from "@/engine/plan";
import { seededRandom } from "@/engine/random";

// The first screen has the processor and the connection to itself for this long.
const SETTLE_MS = 300;

/** Loads what the next review and lesson will open with. Returns a function that calls it off. */
export function warmUp(learner: Learner, { lessons: [lesson], review }: Plan): () => void {
  const timer = setTimeout(() => {
    const first = learner.course.lessonOf.get(review.dueIds[0] ?? review.refresherIds[0] ?? "");
    const chapterIds = lesson ? sourcesOf(lesson, learner, Date.now(), seededRandom()).chapterIds : [];
    // Opening the lesson reports any failure.
    void Promise.allSettled([loadContrasts(), ...chapterIds.map(loadChapter), first && loadChapter(first.chapter.id)]);
  }, SETTLE_MS);
  return () => clearTimeout(timer);
}
