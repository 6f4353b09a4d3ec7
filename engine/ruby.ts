import type { Ruby, Sentence, Token } from "@/schema/course";

export type RubyPart = { text: string; reading?: string };

const KANJI = "\\u3400-\\u9fff\\uf900-\\ufaff\\u{20000}-\\u{2fa1f}";
const LETTER = `[${KANJI}々〆ヶヵ0-9０-９A-Za-zＡ-Ｚａ-ｚ%％]`;
const ANNOTATED = new RegExp(`((?:${LETTER}|[.,](?=\\d))+)\\[([^\\]]+)\\]`, "gu");
const ANY_KANJI = new RegExp(`[${KANJI}]`, "gu");

export function parseRuby(ruby: Ruby): RubyPart[] {
  const pieces = ruby.split(ANNOTATED);
  const parts: RubyPart[] = [];
  for (let index = 0; index < pieces.length; index += 3) {
    const [bare, text, reading] = pieces.slice(index, index + 3);
    if (bare) parts.push({ text: bare });
    if (text) parts.push({ text, reading });
  }
  return parts;
}

export const withoutReadings = (ruby: Ruby) => ruby.replace(ANNOTATED, "$1");

/** `食[た]べ物[もの]` is written 食べ物. */
export const spellingOf = (ruby: Ruby) => withoutReadings(ruby).replace(/ /g, "");

/** `食[た]べ物[もの]` is read たべもの. */
export const readingOf = (ruby: Ruby) => ruby.replace(ANNOTATED, "$2").replace(/[ 〜]/g, "");

export const kanjiIn = (text: string): string[] => text.match(ANY_KANJI) ?? [];

export const rubyOf = (tokens: readonly Token[]): Ruby => tokens.map((token) => token.text).join(" ");

export const focusOf = (sentence: Sentence): Ruby => rubyOf(sentence.tokens.filter((token) => token.focus));

/** The sentence with `text` as its whole focus. */
export function replaceFocus(sentence: Sentence, text: Ruby): Sentence {
  const first = sentence.tokens.findIndex((token) => token.focus);
  const tokens = sentence.tokens.flatMap((token, index): Token[] => {
    if (index === first) return [{ text, focus: true }];
    return token.focus ? [] : [token];
  });
  return { tokens, translation: sentence.translation };
}
