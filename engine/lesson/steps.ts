import type { Slip } from "@/schema/constants";
import type { Explanation, Item, Line, Localized, Phrase, Ruby, Sentence, Text, Token } from "@/schema/course";
import { sum } from "../collections";
import { readingOf, rubyOf, spellingOf } from "../ruby";

/** Each kind of exercise, with the seconds that an average learner takes over it, feedback included. */
const EXERCISE_SECONDS = {
  "word-meaning": 4,
  "meaning-word": 4,
  "hear-word": 4,
  "type-word": 8,
  "fill-gap": 7,
  match: 12,
  "kana-sound": 3,
  "hear-kana": 4,
  "type-kana": 4,
  "hear-spelling": 5,
  trace: 3,
  "kanji-meaning": 4,
  "meaning-kanji": 5,
  "kanji-reading": 6,
  "choose-form": 10,
  order: 15,
  "type-form": 15,
  "spot-error": 12,
  "pick-correct": 8,
  "reading-question": 15,
  "listening-question": 12,
  "sentence-meaning": 9,
  "hear-sentence": 9,
  dictation: 12,
  "minimal-pair": 5,
};
type ExerciseType = keyof typeof EXERCISE_SECONDS;

export type Clip = { pack: string; id: string };

type Prompt = {
  glyph?: Ruby;
  meaning?: Localized;
  sentence?: Sentence;
  /** The sentence's focus is blanked out. */
  gap?: true;
  /** The word to conjugate. */
  from?: Ruby;
  /** Played when the question appears. */
  clip?: Clip;
  /** Lines to read, or with `pack` to hear. */
  lines?: Line[];
  pack?: string;
  ask?: Phrase;
};

/** What the feedback shows and plays. */
export type Reveal = {
  glyph?: Ruby;
  meaning?: Localized;
  sentence?: Sentence;
  clip?: Clip;
  why?: Localized;
  /** Index into the prompt's lines. */
  evidence?: number;
};

export type Option = ({ tokens: Token[] } | { text: Localized }) & {
  why?: Localized;
  slip?: Slip;
  /** The item that this wrong option belongs to, so that feedback can say what was chosen. */
  belongsTo?: { text: Ruby; meaning: Localized };
};

export type MatchPair = { id: string; text: Ruby; meaning: Localized; clip?: Clip };

export type Rival = { answer: string; reason: "synonym" | "other-reading" };

type Asked = {
  exercise: ExerciseType;
  itemId: string;
  prompt: Prompt;
  reveal: Reveal;
  /** The reading is what is asked, so neither furigana nor romaji may show. */
  hidesReading?: true;
  /** How many times this item has come back after a miss. */
  retry?: number;
};

export type ChoiceQuestion = Asked & { kind: "choice"; options: Option[]; answer: number };

export type TypedQuestion = Asked & {
  kind: "typed";
  /** The first is in kana, and is the one that feedback shows. */
  accepted: string[];
  /** Real answers to another question, which earn another try. */
  rivals: Rival[];
  /** Wrong answers that show a known slip. */
  traps: { answer: string; slip: Slip }[];
  slip?: Slip;
};

export type OrderQuestion = Asked & { kind: "order"; tiles: Ruby[]; accepted: Ruby[][] };
export type MatchQuestion = Asked & { kind: "match"; pairs: MatchPair[]; meaningOrder: number[] };
export type Question = ChoiceQuestion | TypedQuestion | OrderQuestion | MatchQuestion;

export type Teaching = { itemId: string } & (
  | { kind: "explain"; explanation: Explanation }
  | { kind: "meet"; item: Item; pack: string }
  | { kind: "examples"; sentences: Sentence[]; pack: string }
  | { kind: "text"; text: Text; pack: string }
  | { kind: "trace"; char: string; strokes: string[]; meaning: Localized }
);

export type Step = (Question | Teaching) & {
  /** Both are dropped when time is short; an `easy` one also when the learner is getting everything right. */
  spare?: "easy" | "extra";
};

export const isQuestion = (step: Step): step is Question & Step => "exercise" in step;

export const easy = <T extends Step>(step: T | undefined): T | undefined => step && { ...step, spare: "easy" };
export const extra = <T extends Step>(step: T | undefined): T | undefined => step && { ...step, spare: "extra" };

const MEET_SECONDS: Record<Item["type"], number> = { kana: 5, word: 9, kanji: 18, grammar: 35 };
const CHARACTERS_READ_PER_SECOND = 4;
const KANA_HEARD_PER_SECOND = 4.5;

export function parSecondsOf(step: Step): number {
  switch (step.kind) {
    case "explain":
      return 15;
    case "meet":
      return MEET_SECONDS[step.item.type];
    case "examples":
      return step.sentences.length * 7;
    case "trace":
      return EXERCISE_SECONDS.trace + step.strokes.length * 1.5;
    case "text": {
      const lines = step.text.lines.map((line) => rubyOf(line.tokens));
      return step.text.type === "passage"
        ? 8 + sum(lines.map((line) => spellingOf(line).length)) / CHARACTERS_READ_PER_SECOND
        : 8 + sum(lines.map((line) => readingOf(line).length)) / KANA_HEARD_PER_SECOND;
    }
    default:
      return EXERCISE_SECONDS[step.exercise];
  }
}
