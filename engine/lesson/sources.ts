import { ranked, uniqueBy } from "../collections";
import { addsCards, type CourseMap, type MappedLesson, skillOfItem } from "../course-map";
import type { Learner } from "../plan";
import type { LessonChoice } from "../plan-lessons";
import { pick, type Random } from "../random";
import { byUrgency, dueCards } from "../review-queue";
import { recentMisses } from "../scheduler";
import { isSkipped } from "../stations";

/** What a lesson is about, and the chapters to load for it, its own first. */
export type Sources = { itemIds: string[]; chapterIds: string[] };

// Each chapter is a shard to load before the lesson opens, but too few leave a scattered backlog out of reach.
const MOST_CHAPTERS = 10;
const MOST_ITEMS = 30;
const LESSONS_RECALLED = 6;

export function sourcesOf(choice: LessonChoice, learner: Learner, now: number, random: Random): Sources {
  const { course, cards, history, standing } = learner;
  if (choice.kind === "contrast") return withinFewChapters(choice.itemIds, course);
  if (choice.kind === "lesson") {
    const lesson = course.lessons.get(choice.lessonId);
    return { itemIds: lesson?.items ?? [], chapterIds: lesson ? chaptersAround(lesson, course) : [] };
  }

  const { skill } = choice;
  const behind = course.bySkill[addsCards(skill) ? skill : "vocab"].filter(
    (lesson) => history.doneLessons.has(lesson.id) || isSkipped(lesson.station, standing),
  );
  if (!addsCards(skill)) {
    const latest = behind.at(-1);
    const earlier = pick(behind.slice(-100), random);
    const chapterIds = [...(latest ? chaptersAround(latest, course) : []), ...(earlier ? [earlier.chapter.id] : [])];
    return { itemIds: [], chapterIds: [...new Set(chapterIds)] };
  }
  const due = byUrgency(dueCards(cards, now).filter((card) => skillOfItem(card.id) === skill));
  const recent = behind.slice(-LESSONS_RECALLED).flatMap((lesson) => lesson.items);
  const shakiest = ranked(recent, (id) => {
    const card = cards.get(id);
    return (card ? recentMisses(card) : 0) + random();
  });
  return withinFewChapters([...due.map((card) => card.id), ...shakiest], course);
}

/** The chapter before supplies known words for wrong options. */
function chaptersAround(lesson: MappedLesson, course: CourseMap): string[] {
  const previous = course.stations.flatMap((station) => station.chapters)[lesson.chapterNumber - 2];
  return previous ? [lesson.chapter.id, previous.id] : [lesson.chapter.id];
}

/** Keeps the chapters that hold most of the wanted items, counting the earlier items for more. */
function withinFewChapters(wanted: string[], course: CourseMap): Sources {
  const chapterOf = (id: string) => course.lessonOf.get(id)?.chapter.id;
  const ids = uniqueBy(wanted, (id) => id).slice(0, MOST_ITEMS * 10);
  const weights = new Map<string, number>();
  ids.forEach((id, index) => {
    const chapter = chapterOf(id);
    if (chapter) weights.set(chapter, (weights.get(chapter) ?? 0) + 1 / (1 + index / MOST_ITEMS));
  });
  const chapterIds = ranked([...weights], ([, weight]) => weight)
    .slice(0, MOST_CHAPTERS)
    .map(([chapter]) => chapter);
  return { itemIds: ids.filter((id) => chapterIds.includes(chapterOf(id) ?? "")).slice(0, MOST_ITEMS), chapterIds };
}
