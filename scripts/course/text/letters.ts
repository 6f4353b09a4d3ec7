import { romajiOf } from "@/engine/annotation";
import type { KanaItem, KanjiItem } from "@/schema/course";
import { unique } from "../collections";
import type { Field } from "../content/field";
import type { ChapterPlan } from "../content/syllabus";
import { readTranslation } from "../content/translation";
import { hiragana } from "../japanese/script";
import { joyoKanji, strokePaths } from "../reference/kanji";
import { type Course, isTrilingual } from "./course";
import { otherReadingsOf, readingsToTeach } from "./kanji-readings";
import type { Lexeme } from "./lexicon";
import type { SentenceReader } from "./sentence-reader";

const KANA_LOOK_ALIKES =
  "あおめ いりこ うら きさち くへ けはほ しつ すむ たなに ぬめね ねれわ まも るろそ シツ ソン ソリ ノソ クケタ ウワフ コユヨ スヌ チテ アマ ナメ ラヲ ルレ".split(
    " ",
  );
const SILENT = ["っ", "ッ", "ー"];
const MOST_LOOK_ALIKES = 3;

export function readKana(text: string, lesson: Field, reader: SentenceReader): KanaItem {
  const [hint, sample] = [lesson.get("letters").get(text), lesson.get("samples").get(text).text];
  if (!hint.exists) lesson.report(`${text} has no hint`);
  if (SILENT.includes(text) && !sample) lesson.report(`${text} needs a sample word`);
  const id = `kana:${text}`;
  const romaji = romajiOf(sample || text.replace(/[をヲ]/, "お"));
  return {
    type: "kana",
    id,
    text,
    meaning: { en: romaji, id: romaji, my: romaji },
    hint: reader.translation(hint),
    audio: id,
    sample: sample || undefined,
    strokes: strokePaths().get(text) ?? [],
    lookAlikes: unique(KANA_LOOK_ALIKES.filter((set) => [...set].includes(text)).join("")).filter(
      (other) => other !== text,
    ),
  };
}

export function readKanji(
  char: string,
  field: Field,
  plan: ChapterPlan,
  reader: SentenceReader,
  course: Course,
): KanjiItem {
  const story = reader.translation(field.get(1));
  const earlier = course.earlierUse(field.get(1).text, field.get(1));
  if (earlier) field.report(`this story is already at ${earlier}`);
  const parts = course.partsOf(char);
  // A name may take an ending in the story, as in "trees" or "standing".
  const unnamed = parts.filter(
    ({ name }) => !story.en.toLowerCase().includes(name.en.toLowerCase().replace(/(?<=...)[ey]$/, "")),
  );
  if (story.en && unnamed.length > 0)
    field.report(`${char}: the story must name ${unnamed.map(({ part, name }) => `${part} <${name.en}>`).join(", ")}`);

  const needsTranslation = isTrilingual(plan.station);
  const mayShow = ({ planned, ref }: Lexeme) =>
    !needsTranslation || (planned !== undefined && isTrilingual(planned.chapter.station) && course.meanings.has(ref));
  const readings = readingsToTeach(char, course, mayShow).map(({ words, ...use }) => ({
    ...use,
    words: words.map((word) => {
      const gloss = reader.glossary[reader.gloss(word)];
      if (gloss) gloss.otherReadings = otherReadingsOf(word.text);
      return word.ref;
    }),
  }));

  const { on = [], kun = [], lookAlikes: similar = [] } = joyoKanji().get(char) ?? {};
  const lookAlikes = similar.filter((other) => course.meanings.has(`kanji:${other}`)).slice(0, MOST_LOOK_ALIKES);
  for (const other of lookAlikes) reader.gloss({ ref: `kanji:${other}`, kind: "extra", text: other });
  const stems = (listed: string[]) => unique(listed.map((each) => hiragana(each).replace(/\..*|-/g, "")));
  return {
    type: "kanji",
    id: `kanji:${char}`,
    text: char,
    meaning: readTranslation(field.get(0), "all"),
    sourceRef: `kanjidic:${char.codePointAt(0)?.toString(16)}`,
    parts,
    story,
    readings,
    allReadings: { on: stems(on), kun: stems(kun) },
    strokes: strokePaths().get(char) ?? [],
    lookAlikes,
  };
}
