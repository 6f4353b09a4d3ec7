import { foldKatakana, moraeOf } from "@/engine/kana";
import type { Sound } from "./types";

const ROWS = {
  "": "あ い う え お",
  k: "か き く け こ",
  g: "が ぎ ぐ げ ご",
  s: "さ すぃ す せ そ",
  z: "ざ ずぃ ず ぜ ぞ",
  t: "た てぃ とぅ て と",
  d: "だ でぃ どぅ で ど",
  n: "な に ぬ ね の",
  h: "は ひ - へ ほ",
  b: "ば び ぶ べ ぼ",
  p: "ぱ ぴ ぷ ぺ ぽ",
  m: "ま み む め も",
  y: "や - ゆ いぇ よ",
  r: "ら り る れ ろ",
  w: "わ うぃ - うぇ うぉ",
  f: "ふぁ ふぃ ふ ふぇ ふぉ",
  v: "ゔぁ ゔぃ ゔ ゔぇ ゔぉ",
  ts: "つぁ つぃ つ つぇ つぉ",
  sh: "しゃ し しゅ しぇ しょ",
  ch: "ちゃ ち ちゅ ちぇ ちょ",
  j: "じゃ じ じゅ じぇ じょ",
  ky: "きゃ - きゅ - きょ",
  gy: "ぎゃ - ぎゅ - ぎょ",
  ny: "にゃ - にゅ - にょ",
  hy: "ひゃ - ひゅ - ひょ",
  by: "びゃ - びゅ - びょ",
  py: "ぴゃ - ぴゅ - ぴょ",
  my: "みゃ - みゅ - みょ",
  ry: "りゃ - りゅ - りょ",
};
const OTHERS = "ん N,っ cl,を o,ゐ i,ゑ e,づ zu,ぢ ji,ぢゃ ja,ぢゅ ju,ぢょ jo,でゅ dyu,てゅ tyu,ふゅ hyu,ゔゅ byu";

const SOUNDS = new Map<string, Sound>([
  ...Object.entries(ROWS).flatMap(([consonant, row]) =>
    row.split(" ").map((kana, column) => [kana, consonant + "aiueo"[column]] as const),
  ),
  ...OTHERS.split(",").map((pair) => pair.split(" ") as [string, Sound]),
]);

const enlarged = (small: string) => String.fromCharCode(small.charCodeAt(0) + 1);

/** In hiragana. A small letter that forms no known mora, as in なぁ, counts as a full one. */
export function splitMorae(kana: string): string[] {
  return moraeOf(foldKatakana(kana)).flatMap((mora) =>
    SOUNDS.has(mora) ? [mora] : [...mora].map((letter) => letter.replace(/[ぁぃぅぇぉゃゅょゎ]/, enlarged)),
  );
}

export const phonemesOf = (sound: Sound): string[] => sound.split(/(?<=.)(?=[aiueo]$)/);

export const lastPhoneme = (sound: Sound | undefined): string | undefined => sound && phonemesOf(sound).at(-1);

/** How a mora sounds letter for letter; ー repeats the end of the sound before it. */
export function plainSound(mora: string, previous: Sound | undefined): Sound {
  const sound = mora === "ー" ? lastPhoneme(previous) : SOUNDS.get(mora);
  if (!sound) throw new Error(`cannot say ${mora} here`);
  return sound;
}

export const PARTICLE_SOUNDS: Record<string, Sound> = { は: "wa", へ: "e" };

/** The vowel that う has in おう and い in えい when the two make one long vowel. */
export function longSound(mora: string, previous: Sound | undefined): Sound | undefined {
  const vowel = lastPhoneme(previous);
  return (mora === "う" && vowel === "o") || (mora === "い" && vowel === "e") ? vowel : undefined;
}

/** っ, ん and the second half of a long vowel: morae that neither open a phrase nor carry its accent. */
export const isDependent = (sound: Sound, previous: Sound | undefined): boolean =>
  sound === "cl" || sound === "N" || sound === lastPhoneme(previous);
