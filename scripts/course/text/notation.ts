import type { Ruby } from "@/schema/course";

/** A character, or a run of kanji with its reading: the smallest piece that focus or a split can fall on. */
export type Atom = { text: Ruby; focus: boolean };

export type Written = { atoms: Atom[]; isPunctuation: boolean /** What follows `=`. */; hint?: string };

const ATOM =
  /(?:[\p{Script=Han}〆ヶヵA-Za-zＡ-Ｚａ-ｚ0-9０-９%％℃]|(?<=[0-9０-９])[,.，．:](?=[0-9０-９]))+\[[^\]]*\]|=[^\s<>。、？！」/]+|./gu;
const WORD_ATOM = /^[\p{L}\p{N}%％℃]/u;

export const textOf = (atoms: Atom[]): Ruby => atoms.map(({ text }) => text).join("");

/** Splits a sentence at spaces and punctuation. Slashes, which part an ordering's tiles, count as spaces. */
export function splitTokens(source: string): Written[] {
  const tokens: Written[] = [];
  let focus = false;
  let open: Written | undefined;
  for (const text of source.match(ATOM) ?? []) {
    if (text === "<" || text === ">") focus = text === "<";
    else if (/^[\s/]$/.test(text)) open = undefined;
    else if (text.startsWith("=") && open) open.hint = text.slice(1);
    else if (WORD_ATOM.test(text) && open) open.atoms.push({ text, focus });
    else {
      const token = { atoms: [{ text, focus }], isPunctuation: !WORD_ATOM.test(text) };
      tokens.push(token);
      open = token.isPunctuation ? undefined : token;
    }
  }
  return tokens;
}

const withoutHints = (source: string) => source.replace(/=[^\s<>。、？！」/]+/g, "");

/** For Japanese that is shown but not linked, such as a wrong option. */
export const bareRuby = (source: string): Ruby => withoutHints(source).replace(/[<>]/g, "").trim();
