import type { Explanation, KanaItem } from "@/schema/course";
import { kanaLookAlikes, romajiOf, SILENT_KANA } from "../japanese/kana";
import { strokePaths } from "../reference/kanji";
import { entriesFor, type Field } from "./field";
import type { ChapterPlan } from "./syllabus";
import { readTranslation } from "./translation";
import { readMistake } from "./writing";

export type KanaLesson = { explanation: Explanation; letters: KanaItem[] };

export const readExplanation = (field: Field): Explanation => ({
  title: readTranslation(field.get("title"), "all"),
  body: readTranslation(field.get("explain"), "all"),
  mistake: readMistake(field.get("mistake"), "all"),
});

function readLetter(letter: string, hint: Field, sample: Field): KanaItem {
  if (SILENT_KANA.includes(letter) && !sample.text.includes(letter))
    hint.report(`${letter} needs a word with it in samples`);
  const id = `kana:${letter}`;
  const romaji = romajiOf(letter);
  return {
    type: "kana",
    id,
    text: letter,
    meaning: { en: romaji, id: romaji, my: romaji },
    hint: readTranslation(hint, "all"),
    audio: id,
    sample: sample.text || undefined,
    strokes: strokePaths().get(letter) ?? [],
    lookAlikes: kanaLookAlikes(letter),
  };
}

export function readKana(plan: ChapterPlan, section: Field): KanaLesson[] {
  if (section.items.length !== plan.kana.length)
    section.report(`kana needs ${plan.kana.length} entries, one for each line of the syllabus`);
  return section.items.map((field, n) => ({
    explanation: readExplanation(field),
    letters: entriesFor(plan.kana[n] ?? [], field.get("letters")).map(([letter, hint]) =>
      readLetter(letter, hint, field.get("samples").get(letter)),
    ),
  }));
}
