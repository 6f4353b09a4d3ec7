// The built course as the app reads it. docs/course.md describes the files it is built from.
import type { Skill, Slip, StationId } from "./constants";

/** English is always present; a missing language shows the English with a tag. */
export type Localized = { en: string; id?: string; my?: string };

/** Japanese with a reading in brackets after each run of kanji or digits: `食[た]べ物[もの]`. */
export type Ruby = string;

export type Token = {
  text: Ruby;
  /** Key into the shard's glossary. Punctuation has none. */
  ref?: string;
  /** Part of the word or pattern that the sentence is about. */
  focus?: true;
};

export type Sentence = {
  tokens: Token[];
  translation?: Localized;
  /** Clip id in the shard's audio pack. */
  audio?: string;
};

export type WordClass =
  | "noun"
  | "suru"
  | "godan"
  | "ichidan"
  | "irregular"
  | "i-adjective"
  | "na-adjective"
  | "adverb"
  | "pronoun"
  | "counter"
  | "expression"
  | "other";

export type Gloss = {
  /**
   * `word` is a course word, keyed by its item id. `extra` is a word that the course does not teach.
   * `function` (particles, endings, grammar patterns), `name` and `number` never count as unknown.
   */
  kind: "word" | "extra" | "function" | "name" | "number";
  text: Ruby;
  meaning: Localized;
  wordClass?: WordClass;
  /** For a word that shows a kanji's reading: every other dictionary reading of its spelling. */
  otherReadings?: string[];
};

type ItemBase = {
  /** Never changes. The prefix gives the type: `kana:あ`, `word:1358280`, `kanji:食`, `grammar:topic-wa`. */
  id: string;
  text: Ruby;
  /** Senses are separated by "; ". A kana's meaning is its romaji. */
  meaning: Localized;
};

export type KanaItem = ItemBase & {
  type: "kana";
  hint: Localized;
  audio: string;
  /** The word that the clip says, for っ, ッ and ー, which have no sound alone. */
  sample?: Ruby;
  /** SVG paths on a 109 by 109 grid, in order. Empty for combinations such as きゃ. */
  strokes: string[];
  lookAlikes: string[];
};

export type WordItem = ItemBase & {
  type: "word";
  wordClass: WordClass;
  sourceRef: string;
  /** The entry's other dictionary spellings and readings, which a typed answer may use. */
  spellings: string[];
  otherReadings: string[];
  audio: string;
  example: Sentence;
};

export type KanjiReading = {
  kind: "on" | "kun";
  /** Katakana for on; hiragana for kun, with a dot before the okurigana. */
  reading: string;
  /** Glossary keys of words that use this reading, earliest taught first. Never empty. */
  words: string[];
};

export type KanjiPart = { part: string; name: Localized };

export type KanjiItem = ItemBase & {
  type: "kanji";
  sourceRef: string;
  parts: KanjiPart[];
  /** Keywords are wrapped in `<` and `>`. */
  story: Localized;
  readings: KanjiReading[];
  /** Every dictionary reading, in hiragana, without okurigana. */
  allReadings: { on: string[]; kun: string[] };
  strokes: string[];
  lookAlikes: string[];
};

export type Mistake = { wrong: Ruby; right: Ruby; why: Localized };

/** The sentence is always the correct one, and its focus tokens are the answer. */
export type Exercise = { sentence: Sentence; slip?: Slip } & (
  | { kind: "choose"; wrong: { text: Ruby; why: Localized }[] }
  | {
      kind: "order";
      tiles: Ruby[];
      /** Every accepted order as indexes into `tiles`, the written one first. */
      orders: number[][];
    }
  | { kind: "type"; from: Ruby /** In kana. */; accepted: string[]; why: Localized }
  | { kind: "spot" /** Shown in place of the focus. */; error: Ruby; why: Localized }
);

export type GrammarItem = ItemBase & {
  type: "grammar";
  formation: Localized;
  explanation: Localized;
  mistake: Mistake;
  neighbour: { text: Ruby; difference: Localized };
  examples: Sentence[];
  exercises: Exercise[];
};

export type Item = KanaItem | WordItem | KanjiItem | GrammarItem;

/** Japanese, or text in the learner's language. */
export type Phrase = Sentence | Localized;

export type TextQuestion = {
  ask: Phrase;
  right: Phrase;
  wrong: Phrase[];
  /** Index of the line that holds the answer. */
  evidence: number;
};

export type Line = Sentence & {
  /** Key into the glossary, such as `name:ani`. Dialogues only. */
  speaker?: string;
  /** Starts a new paragraph. Passages only. */
  opensParagraph?: true;
};

export type Text = {
  type: "passage" | "dialogue";
  /** `passage:n5-01-letter`, `dialogue:n5-01-gate`. */
  id: string;
  title: Localized;
  /** Where a dialogue's video is set. */
  scene?: string;
  lines: Line[];
  questions: TextQuestion[];
};

/** What a kana lesson or a contrast lesson says before it asks anything. */
export type Explanation = { title: Localized; body: Localized; mistake: Mistake };

export type Glossary = Record<string, Gloss>;

/** One shard, complete in itself. Its audio pack has the same id. */
export type Chapter = {
  id: string;
  station: StationId;
  items: Item[];
  texts: Text[];
  /** By lesson id. */
  explanations: Record<string, Explanation>;
  glossary: Glossary;
};

export type LessonOutline = {
  /** `n5-01/vocab/2`; for a grammar point or a text, its own id. */
  id: string;
  skill: Skill;
  /** Item ids, or the id of the one passage or dialogue. */
  items: string[];
  /** Plain Japanese that stands for the lesson in a list; texts have a title instead. */
  label: string | Localized;
  /** For an average learner. */
  seconds: number;
  /** Lessons of this station and of other skills that must come first: the latest of each skill. */
  after: string[];
};

export type ChapterOutline = {
  id: string;
  title: Localized;
  goal: Localized;
  /** In teaching order. The lessons of one skill make up the unit `<chapter id>/<skill>`. */
  lessons: LessonOutline[];
};

/** All that the planner needs to know about a station. */
export type StationOutline = { id: StationId; chapters: ChapterOutline[] };

export type BankQuestion = { id: string; lines: Line[]; question: TextQuestion };

/** Reading and listening questions that no lesson shows. Its audio pack is `<station>-exam`. */
export type ExamBank = {
  id: string;
  reading: BankQuestion[];
  listening: BankQuestion[];
  glossary: Glossary;
};

export type PairWord = { text: Ruby; meaning: Localized; audio: string };

/** Its audio pack is `contrasts`. Only the four slips of sound have pairs. */
export type Contrasts = Record<Slip, Explanation & { pairs: [PairWord, PairWord][] }>;

/** A row of the kanji browser, which covers all jōyō kanji. */
export type KanjiIndexEntry = {
  char: string;
  station: StationId;
  strokeCount: number;
  /** Ids into `KanjiIndex.radicals`. */
  radicalIds: number[];
  on: string[];
  kun: string[];
  /** The course's meaning; the dictionary's first until its chapter is written. */
  meaning: Localized;
  dictionaryMeanings: string[];
  /** The shard that holds its `KanjiDetail`. */
  shard: string;
};

export type KanjiIndex = {
  radicals: { id: number; forms: string[]; strokeCount: number }[];
  kanji: KanjiIndexEntry[];
};

export type KanjiDetail = {
  strokes: string[];
  parts: KanjiPart[];
  story?: Localized;
  words: { id?: string; text: Ruby; meaning: Localized }[];
};

/** Clip id to byte offset and length in the pack. */
export type AudioIndex = Record<string, [offset: number, length: number]>;

/** When each line of a dialogue is spoken in its video. */
export type SubtitleTimes = { startMs: number; endMs: number }[];

export type Credit = { name: string; use: Localized; url: string; date: string; licence: string; licenceText: string };
