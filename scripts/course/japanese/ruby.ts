import type { Ruby } from "@/schema/course";
import { hiragana } from "./script";

/** Kanji, digits and Latin letters, with the separators of 1,000 and 36.5. */
const RUN = String.raw`(?:[\p{Script=Han}〆ヶヵA-Za-zＡ-Ｚａ-ｚ0-9０-９%％℃]|(?<=[0-9０-９])[,.，．:](?=[0-9０-９]))+`;
const ANNOTATED = new RegExp(String.raw`(${RUN})\[([^[\]]*)\]`, "gu");
const BARE_RUN = new RegExp(RUN, "gu");

export const plain = (ruby: Ruby) => ruby.replace(/\[[^\]]*\]/g, "");

/** In kana, with katakana left as it is written. */
export const spoken = (ruby: Ruby) => ruby.replace(ANNOTATED, "$2");

export const reading = (ruby: Ruby) => hiragana(spoken(ruby));

export const annotations = (ruby: Ruby) =>
  [...ruby.matchAll(ANNOTATED)].map(([, base = "", kana = ""]) => ({ base, kana }));

/** In a translation only kanji need readings. */
export function rubyFaults(ruby: Ruby, within: "japanese" | "translation" = "japanese"): string[] {
  const faults = annotations(ruby)
    .filter(({ kana }) => !/^[ぁ-ゖー]+$/.test(kana))
    .map(({ base, kana }) => `the reading of ${base}[${kana}] must be hiragana`);
  const rest = ruby.replace(ANNOTATED, " ");
  const bare = within === "japanese" ? rest.match(BARE_RUN) : rest.match(/\p{Script=Han}+/gu);
  const unread = bare?.filter((run) => !/^[ヶヵ]$/.test(run)) ?? [];
  if (unread.length > 0) faults.push(`no reading after ${unread.join(", ")}`);
  const stray = (within === "japanese" ? /.?[[\]][^\s\]]*\]?/u : /.?\[[ぁ-ゖー]+\]/u).exec(rest);
  if (stray) faults.push(`a reading must come straight after its kanji: ${stray[0].trim()}`);
  return faults;
}

/** Puts each part of a dictionary reading over its own kanji: 食べ物 and たべもの give 食[た]べ物[もの]. */
export function annotate(spelling: string, kana: string): Ruby {
  const pieces = spelling.split(new RegExp(`(${RUN})`, "u"));
  const isRun = (index: number) => index % 2 === 1;
  const literal = (text: string) => hiragana(text).replace(/[^ぁ-ゖー]/gu, ".?");
  const pattern = pieces.map((piece, index) => (isRun(index) ? "(.+?)" : `(${literal(piece)})`)).join("");
  const match = new RegExp(`^${pattern}$`, "u").exec(hiragana(kana));
  if (!match) return pieces.length === 1 ? spelling : `${spelling}[${hiragana(kana)}]`;
  return pieces.map((piece, index) => (isRun(index) ? `${piece}[${match[index + 1]}]` : piece)).join("");
}
