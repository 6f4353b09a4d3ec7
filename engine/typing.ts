import { toKana } from "wanakana";
import { foldKatakana } from "./kana";

/** Romaji that Hepburn and a Japanese keyboard read differently, with each reading. */
const READINGS: Record<string, string[]> = {
  ā: ["aa"],
  ī: ["ii"],
  ū: ["uu"],
  ē: ["ee", "ei"],
  ō: ["ou", "oo"],
  ti: ["chi", "thi"],
  di: ["ぢ", "dhi"],
  tu: ["tsu", "twu"],
  du: ["づ", "dwu"],
  wo: ["を", "who"],
};
// "nn" before a vowel is ん and a な-row sound in Hepburn (minna), but only ん on a keyboard (rennai).
const AMBIGUOUS = /nn(?=[aiueoyāīūēō])|[āīūēō]|[td]i|(?<![xl])tu|du|wo/;
const MAX_SPELLINGS = 32;
// These letters could still become ん or the start of the next sound.
const UNDECIDED_END = /n{1,3}y?$/i;

/** Every kana spelling that the romaji could mean, likeliest first. */
export function kanaSpellings(romaji: string): string[] {
  let spellings = [
    romaji
      .toLowerCase()
      .replace(/[’‘`´]/g, "'")
      .replace(/nnn(?=[aiueoyāīūēō])/g, "んn")
      .replace(/nn(?![aiueoyāīūēō])'?/g, "ん")
      .replace(/m(?=[bp])/g, "ん"),
  ];
  while (spellings.some((spelling) => AMBIGUOUS.test(spelling))) {
    spellings = spellings.flatMap(resolveFirstAmbiguity).slice(0, MAX_SPELLINGS);
  }
  return spellings.map((spelling) => toKana(spelling.replace(/tch/g, "っch")));
}

function resolveFirstAmbiguity(spelling: string): string[] {
  const found = AMBIGUOUS.exec(spelling);
  if (!found) return [spelling];
  const readings = READINGS[found[0]] ?? (spelling[found.index + 2] === "y" ? ["ん", "んn"] : ["んn", "ん"]);
  return readings.map((reading) => spelling.replace(AMBIGUOUS, reading));
}

/** Turns romaji into kana while it is typed. Where romaji is ambiguous, the spelling that can still be right wins. */
export function kanaAsTyped(text: string, accepted: string[]): string {
  const undecided = UNDECIDED_END.exec(text)?.[0] ?? "";
  const settled = text.slice(0, text.length - undecided.length);
  // Full-width letters belong to a Japanese keyboard that is still composing.
  if (!/[a-zāīūēō-]/i.test(settled) || /[ａ-ｚ]/.test(settled)) return text;
  const spellings = kanaSpellings(settled);
  const answers = accepted.map(foldKatakana);
  const fitting = spellings.find((spelling) => answers.some((answer) => answer.startsWith(foldKatakana(spelling))));
  return (fitting ?? spellings[0] ?? settled) + undecided;
}
