import { loadChapter, loadContrasts, loadCourseMap, loadKanjiDetails, loadKanjiIndex } from "@/db/course";
import { kanjiIn } from "@/engine/ruby";
import { SLIPS } from "@/schema/constants";
import type { Chapter, Explanation, Item, Localized, Ruby, Text } from "@/schema/course";
import { loadReachedCourse, useCourse } from "./learner";

/** Anything that can be saved, with whatever the course has on it. */
export type Found = {
  text?: Ruby;
  meaning: Localized;
  chapter?: Chapter;
  item?: Item;
  written?: Text;
  explanation?: Explanation;
};

export async function findItem(id: string): Promise<Found | undefined> {
  const slip = SLIPS.find((each) => id === `contrast:${each}`);
  if (slip) {
    const explanation = (await loadContrasts())[slip];
    return { meaning: explanation.title, explanation };
  }

  const reached = useCourse.getState().course ?? (await loadReachedCourse());
  const lesson = reached.lessonOf.get(id) ?? (await loadCourseMap()).lessonOf.get(id);
  if (!lesson) {
    const kanji = (await loadKanjiIndex()).kanji.find(({ char }) => id === `kanji:${char}`);
    return kanji && { text: kanji.char, meaning: kanji.meaning };
  }
  const chapter = await loadChapter(lesson.chapter.id);
  const item = chapter.items.find((each) => each.id === id);
  if (item) return { text: item.text, meaning: item.meaning, chapter, item };
  const written = chapter.texts.find((each) => each.id === id);
  return written && { meaning: written.title, chapter, written };
}

/** Any jōyō kanji, whether or not the learner has reached it. */
export async function findKanji(char: string) {
  const entry = (await loadKanjiIndex()).kanji.find((each) => each.char === char);
  const detail = entry && (await loadKanjiDetails(entry.shard))[char];
  return entry && detail && { ...entry, ...detail };
}

export async function findStrokes(char: string): Promise<string[] | undefined> {
  if (kanjiIn(char).length > 0) return (await findKanji(char))?.strokes;
  const item = (await findItem(`kana:${char}`))?.item;
  return item?.type === "kana" && item.strokes.length > 0 ? item.strokes : undefined;
}
