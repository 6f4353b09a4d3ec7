import { LANGUAGES } from "@/schema/constants";
import type { KanjiItem, Localized } from "@/schema/course";
import { entriesFor, type Field } from "./field";
import type { ChapterPlan } from "./syllabus";
import { readTranslation } from "./translation";
import type { Writing } from "./writing";

/** What a writer gives a kanji; the build adds its readings and strokes. */
export type WrittenKanji = Pick<KanjiItem, "text" | "meaning" | "story" | "parts">;

/** Lets a story say <trees> for tree, <carries> for carry and <shining> for shine. */
const stemOf = (name: string) => name.toLowerCase().replace(/(?<=\w{3})[eysf]$/, "");

function checkStory(field: Field, { story, parts, meaning }: WrittenKanji): void {
  for (const language of LANGUAGES) {
    const text = story[language];
    if (!text) continue;
    if (!/^[^<>]*(<[^<>]+>[^<>]*)*$/.test(text)) field.report(`${language}: < and > do not pair up`);
    const keywords = [...text.toLowerCase().matchAll(/<([^<>]+)>/g)].map(([, keyword = ""]) => keyword);
    const nameIn = (name: Localized) => name[language] ?? name.en;
    const missing = parts.filter(({ name }) => !keywords.some((keyword) => keyword.includes(stemOf(nameIn(name)))));
    if (missing.length > 0)
      field.report(
        `${language}: the story must name ${missing.map(({ part, name }) => `${part} <${nameIn(name)}>`).join(", ")}`,
      );
    const isMeaning = (keyword: string) =>
      nameIn(meaning).toLowerCase().includes(stemOf(keyword)) ||
      !parts.some(({ name }) => nameIn(name).toLowerCase() === keyword);
    if (!keywords.some(isMeaning)) field.report(`${language}: the story must land on <${nameIn(meaning)}>`);
  }
}

export function readKanji(plan: ChapterPlan, writing: Writing): WrittenKanji[] {
  return entriesFor(plan.kanji, writing.file.get("kanji")).map(([char, field]) => {
    const kanji = {
      text: char,
      meaning: readTranslation(field.get(0), "all"),
      story: writing.translation(field.get(1)),
      parts: writing.course.parts().of(char),
    };
    checkStory(field.get(1), kanji);
    return kanji;
  });
}
