import { knowsIn, loadReachedCourse, standingIn, useCourse } from "@/stores/learner";
import { useLoaded } from "./use-loaded";
import { useStored } from "./use-stored";

export function useReachedCourse() {
  const top = useStored(["placements", "exams"], (db) => standingIn(db).current);
  const { failed, retry } = useLoaded(top ?? "", loadReachedCourse);
  const course = useCourse((state) => (state.course?.stations.at(-1)?.id === top ? state.course : undefined));
  return { course, failed, retry };
}

const KNOWS_ONLY_KANA = (id: string) => id.startsWith("kana:");

/** Decides which furigana and romaji to show. */
export function useKnows() {
  const { course } = useReachedCourse();
  return useStored(["placements"], (db) => course && knowsIn(db, course), [course]) ?? KNOWS_ONLY_KANA;
}
