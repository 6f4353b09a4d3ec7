import { toRomaji } from "wanakana";
import type { Ruby, Token } from "@/schema/course";
import { moraeOf } from "./kana";
import { kanjiIn, parseRuby, type RubyPart, readingOf, spellingOf } from "./ruby";
import type { Knows } from "./stations";

const FOREIGN_SOUNDS = {
  てぃ: "ti",
  でぃ: "di",
  とぅ: "tu",
  ふぁ: "fa",
  ふぃ: "fi",
  ふぇ: "fe",
  ふぉ: "fo",
  うぃ: "wi",
  うぇ: "we",
  うぉ: "wo",
  しぇ: "she",
  じぇ: "je",
  ちぇ: "che",
};
const PARTICLE_SOUNDS: Record<string, string> = { は: "わ", へ: "え", を: "お" };

export const romajiOf = (kana: string) => toRomaji(kana, { customRomajiMapping: FOREIGN_SOUNDS });

function spokenRomaji(text: Ruby, inSentence: boolean): string {
  const kana = moraeOf(readingOf(text)).join("");
  const particle = inSentence ? PARTICLE_SOUNDS[kana] : undefined;
  return romajiOf(particle ?? kana.replace(/^(こんにち|こんばん|で|に|それで)は/, "$1わ"));
}

/** What to draw over a token: romaji while it has unlearnt kana, furigana over unlearnt kanji, and in time nothing. */
export function annotate(text: Ruby, knows: Knows, inSentence: boolean): RubyPart[] {
  const parts = parseRuby(text).map((part) => {
    const kanji = kanjiIn(part.text);
    const isLearnt = kanji.length > 0 && kanji.every((char) => knows(`kanji:${char}`));
    return isLearnt ? { text: part.text } : part;
  });
  const shownKana = moraeOf(parts.map((part) => part.reading ?? part.text).join(" "));
  if (shownKana.every((mora) => knows(`kana:${mora}`))) return parts;
  return [{ text: spellingOf(text), reading: spokenRomaji(text, inSentence) }];
}

const CLOSES = /^[。、．，！？!?」』）)…ー・]/;
const LEANS = /^function:(?![おご]$).{1,3}$/;
const OPENS = /[「『（(]$/;

/** Groups each word with its particles, endings and punctuation, so that no line starts with one of them. */
export function unbreakableRuns(tokens: readonly Token[]): Token[][] {
  const runs: Token[][] = [];
  for (const token of tokens) {
    for (const text of token.text.split(" ").filter(Boolean)) {
      const last = runs.at(-1);
      const before = last?.at(-1);
      const leans =
        token.ref !== undefined && before?.ref !== undefined && (token.ref === before.ref || LEANS.test(token.ref));
      if (last && (leans || CLOSES.test(text) || OPENS.test(before?.text ?? ""))) last.push({ ...token, text });
      else runs.push([{ ...token, text }]);
    }
  }
  return runs;
}
