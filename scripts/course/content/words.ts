import type { StationId } from "@/schema/constants";
import type { WordItem } from "@/schema/course";
import { unique } from "../collections";
import { lengthOf } from "../japanese/notation";
import { leadingNumber } from "../japanese/numbers";
import { plain, reading } from "../japanese/ruby";
import { hasKanji, hiragana, isKana } from "../japanese/script";
import type { Piece } from "../linking/choose";
import { spellingOf } from "../linking/lexicon";
import { readingsOf } from "../reference/dictionary";
import { withoutAffixMark } from "../reference/resolve-word";
import type { ChapterPlan, PlannedWord } from "./syllabus";
import { readTranslation } from "./translation";
import { tokensOf, type Writing } from "./writing";

/** Above these, recordings of word examples would pass the size limit for audio. */
const VOICED_EXAMPLES: StationId[] = ["FOOT", "N5", "N4", "N3"];

/** The first use of the word; failing that, the number or compound that holds it, as 三時 holds 三. */
function findUse(pieces: Piece[], word: PlannedWord): Piece[] {
  const first = pieces.find(({ match }) => match?.lexeme.ref === word.id);
  if (first)
    return pieces.filter(
      (piece, n) => piece === first || (piece.match === first.match && piece.match === pieces[n - 1]?.match),
    );
  const spelling = spellingOf(word.text);
  const kana = reading(withoutAffixMark(word.text));
  const holds = ({ text }: Piece) =>
    (hasKanji(spelling) || spelling.length > 2 || word.text.includes("〜")) &&
    spellingOf(text).includes(spelling) &&
    (reading(text).includes(kana.slice(1, -1) || kana) || leadingNumber(spellingOf(text)) !== undefined);
  return pieces.filter(holds).slice(0, 1);
}

function readWord(word: PlannedWord, writing: Writing): WordItem {
  const field = writing.course.wordField(word);
  const lexeme = writing.course.wordLexeme(word);
  writing.use(lexeme);
  const { source, translation } = writing.pair(field.get(1));
  const { pieces, focus } = writing.example(field.get(1), source, lexeme);
  const use = findUse(pieces, word);
  if (source && use.length === 0 && pieces.some(({ match }) => match) && !pieces.some(({ problem }) => problem))
    field.get(1).report(`the example does not use ${word.text}; if it does, write token=#${word.entry.id}`);

  const spelling = spellingOf(word.text);
  const kana = reading(withoutAffixMark(word.text));
  const readings = isKana(spelling) ? [] : readingsOf(word.entry, spelling);
  const spellings = word.entry.spellings.filter(({ text, odd }) => !odd && text !== spelling);
  return {
    type: "word",
    id: word.id,
    text: word.text,
    meaning: readTranslation(field.get(0), "all"),
    wordClass: word.wordClass,
    sourceRef: `jmdict:${word.entry.id}`,
    spellings: spellings.map(({ text }) => text),
    otherReadings: unique(readings.filter(({ odd }) => !odd).map(({ text }) => hiragana(text))).filter(
      (other) => other !== kana,
    ),
    audio: word.id,
    example: {
      tokens: tokensOf(
        pieces,
        focus.length > 0 ? focus : use.map(({ start, text }) => [start, start + lengthOf(text)]),
      ),
      translation,
      audio: VOICED_EXAMPLES.includes(word.chapter.station) ? `${word.id}/example` : undefined,
    },
  };
}

export function readWords(plan: ChapterPlan, writing: Writing): WordItem[] {
  const section = writing.file.get("words");
  const owners = new Map<number, PlannedWord>();
  for (const word of plan.words) {
    const field = writing.course.wordField(word);
    const twin = owners.get(field.line);
    if (!field.exists) section.report(`${plain(word.text)} is in the syllabus but has no entry`);
    else if (twin)
      field.report(
        `two words share this key; use ${[twin, word].map((each) => `${plain(each.text)}#${each.entry.id}`).join(" and ")}`,
      );
    else owners.set(field.line, word);
  }
  for (const [key, field] of section.entries)
    if (!owners.has(field.line) && !plan.unresolved.includes(key))
      field.report(`${key} is not in this chapter's syllabus`);
  return [...owners.values()].map((word) => readWord(word, writing));
}
