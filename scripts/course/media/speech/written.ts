// What the course wrote, mora by mora: the only authority on what is said.
import { parseRuby, readingOf } from "@/engine/ruby";
import { plainSound, splitMorae } from "./sounds";
import type { Sound, SpeechToken } from "./types";

export type WrittenMora = {
  /** In hiragana. */
  kana: string;
  plain: Sound;
  script: "furigana" | "hiragana" | "katakana";
  token: SpeechToken;
  /** Position in its token. */
  index: number;
  /** Where it begins in the sentence's text. Inside a run of furigana only the first mora has one. */
  offset?: number;
  afterPause: boolean;
};

export type WrittenSentence = {
  /** Spelled as in the course, with 、 for every pause and no other punctuation. */
  text: string;
  morae: WrittenMora[];
  rises: boolean;
};

const KANA_OR_OTHER = /[ぁ-ゖァ-ヶー][ぁぃぅぇぉゃゅょァィゥェォャュョ]?|./gu;
const KANA = /^[ぁ-ゖァ-ヶー]/;
const SENTENCE_END = /[。？?！!]/;
const PAUSE = /[、，,…‥：:；;（）()―—–／/→]/;
const SILENT = /[\s「」『』【】〈〉《》“”"・〜～－-]/;

/** そうですか and でしょうか fall, although they end in か. */
const POLITE_QUESTION = /(?<!そう)(です|でした|ます|ました|ません)か$/;

/** Throws on a character that has no reading. */
export function writtenSentences(tokens: SpeechToken[]): WrittenSentence[] {
  const sentences: WrittenSentence[] = [];
  let text = "";
  let morae: WrittenMora[] = [];
  let afterPause = false;

  const close = (mark: string) => {
    const rises = /[？?]/.test(mark) || POLITE_QUESTION.test(morae.map(({ kana }) => kana).join(""));
    if (morae.length > 0) sentences.push({ text, morae, rises });
    [text, morae, afterPause] = ["", [], false];
  };

  for (const original of tokens) {
    // A copy, so that two uses of one word are different tokens.
    const token = { ...original };
    let index = 0;
    const add = (spelling: string, reading: string, script: WrittenMora["script"]) => {
      if (afterPause) text += "、";
      splitMorae(reading).forEach((kana, step) => {
        const plain = plainSound(kana, morae.at(-1)?.plain);
        morae.push({ kana, plain, script, token, index: index++, afterPause, offset: step ? undefined : text.length });
        afterPause = false;
      });
      text += spelling;
    };
    for (const part of parseRuby(token.text)) {
      if (part.reading) add(part.text, part.reading, "furigana");
      else {
        for (const letters of part.text.match(KANA_OR_OTHER) ?? []) {
          if (KANA.test(letters)) add(letters, letters, /[ァ-ヶ]/.test(letters) ? "katakana" : "hiragana");
          else if (SENTENCE_END.test(letters)) close(letters);
          else if (PAUSE.test(letters)) afterPause = morae.length > 0;
          else if (!SILENT.test(letters)) throw new Error(`${letters} has no reading`);
        }
      }
    }
  }
  close("");
  if (sentences.length === 0) throw new Error("there is nothing to say");
  return sentences;
}

/** The morae of the token's dictionary form. */
export const lemmaMorae = (token: SpeechToken): string[] => splitMorae(readingOf(token.gloss?.text ?? ""));

/** True inside a noun, verb, adjective or name, as opposed to its ending, a particle or a set phrase. */
export function isInsideWord({ token, index, kana }: WrittenMora): boolean {
  const { kind, wordClass = "noun" } = token.gloss ?? { kind: "function" };
  if (kind === "function" || ["expression", "adverb", "other"].includes(wordClass)) return false;
  return lemmaMorae(token)[index] === kana;
}
