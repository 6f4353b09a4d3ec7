import { sum } from "@/engine/collections";
import { parSecondsOf } from "@/engine/lesson/steps";
import type { Skill } from "@/schema/constants";
import type { Chapter, ChapterOutline, KanaItem, KanjiItem, LessonOutline, Text } from "@/schema/course";
import { chunk } from "../collections";
import { type ChapterPlan, lettersOf } from "../content/syllabus";
import { plain } from "../japanese/ruby";
import { kanaLessonId } from "./chapter";

const WORDS_PER_LESSON = 5;
const KANJI_PER_LESSON = 2;
const SECONDS = {
  word: 26,
  kanji: 50,
  grammar: 115,
  kanaExplanation: 15,
  newKana: 18,
  derivedKana: 12,
  question: 15,
  afterText: 15,
};
const LONGEST = { kana: 150, text: 300 };

const kanaSeconds = (letters: KanaItem[]) =>
  Math.min(
    LONGEST.kana,
    SECONDS.kanaExplanation +
      sum(letters.map(({ text }) => (text.normalize("NFD").length === 1 ? SECONDS.newKana : SECONDS.derivedKana))),
  );

const textSeconds = (text: Text) =>
  Math.min(
    LONGEST.text,
    Math.round(parSecondsOf({ kind: "text", itemId: text.id, text, pack: "" })) +
      text.questions.length * SECONDS.question +
      SECONDS.afterText,
  );

/** Cuts one station's chapters into lessons, and works out which must come before which. */
export class StationOutliner {
  readonly chapters: ChapterOutline[] = [];
  /** The lesson that teaches each item so far, with its place in teaching order. */
  private readonly teaches = new Map<string, { lesson: LessonOutline; place: number }>();

  add(plan: ChapterPlan, chapter: Chapter): void {
    const lessons: LessonOutline[] = [];
    const teach = (lesson: Omit<LessonOutline, "after">, needs: (string | undefined)[]) => {
      const outline = { ...lesson, after: this.latestOfEachSkill(needs, lesson.skill) };
      lessons.push(outline);
      for (const id of lesson.items) this.teaches.set(id, { lesson: outline, place: this.teaches.size });
    };
    const ofType = <Type extends string>(type: Type) =>
      chapter.items.filter((item): item is typeof item & { type: Type } => item.type === type);
    const group = (id: string, skill: Skill, items: { id: string; text: string }[], seconds: number) => ({
      id,
      skill,
      items: items.map((item) => item.id),
      label: items.map(({ text }) => plain(text).replace(/ /g, "")).join(skill === "vocab" ? "、" : " "),
      seconds,
    });

    for (const [index, row] of plan.kana.entries()) {
      const letters = ofType("kana").filter(({ text }) => row.includes(text));
      teach(group(kanaLessonId(plan.id, index), "kanji", letters, kanaSeconds(letters)), []);
    }
    // Words wait for grammar and kanji that have fallen chapters behind, so that no skill runs away from the rest.
    const stragglers = [this.lastItem(2, "grammar"), plan.station === "FOOT" ? undefined : this.lastItem(3, "kanji")];
    for (const [index, words] of chunk(ofType("word"), WORDS_PER_LESSON).entries()) {
      const letters = words.flatMap(({ text }) => lettersOf(text)).map((letter) => `kana:${letter}`);
      teach(group(`${plan.id}/vocab/${index + 1}`, "vocab", words, words.length * SECONDS.word), [
        ...letters,
        ...(index === 0 ? stragglers : []),
      ]);
    }
    const firstWord = ({ readings }: KanjiItem) => readings[0]?.words[0];
    const placeOf = (kanji: KanjiItem) => this.teaches.get(firstWord(kanji) ?? "")?.place ?? -1;
    for (const [index, pair] of chunk(
      ofType("kanji").sort((a, b) => placeOf(a) - placeOf(b)),
      KANJI_PER_LESSON,
    ).entries()) {
      teach(group(`${plan.id}/kanji/${index + 1}`, "kanji", pair, pair.length * SECONDS.kanji), pair.map(firstWord));
    }
    for (const point of ofType("grammar"))
      teach(group(point.id, "grammar", [point], SECONDS.grammar), [this.lastItem(1, "vocab")]);
    for (const text of chapter.texts) {
      const words = text.lines.flatMap((line) => line.tokens.map((token) => token.ref));
      const skill = text.type === "passage" ? "reading" : "listening";
      const needs = [...words, ofType("grammar").at(-1)?.id, ofType("kana").at(-1)?.id];
      teach({ id: text.id, skill, items: [text.id], label: text.title, seconds: textSeconds(text) }, needs);
    }
    this.chapters.push({ id: plan.id, title: plan.title, goal: plan.goal, lessons });
  }

  private lastItem(chaptersBack: number, skill: Skill): string | undefined {
    return this.chapters
      .at(-chaptersBack)
      ?.lessons.filter((lesson) => lesson.skill === skill)
      .at(-1)?.items[0];
  }

  private latestOfEachSkill(itemIds: (string | undefined)[], own: Skill): string[] {
    const needed = itemIds.flatMap((id) => this.teaches.get(id ?? "") ?? []).sort((a, b) => a.place - b.place);
    const latest = new Map(needed.map(({ lesson }) => [lesson.skill, lesson.id]));
    latest.delete(own);
    return [...latest.values()];
  }
}
