import type { Slip } from "@/schema/constants";
import { foldKatakana, spellOutLongMarks, withLargeY, withoutLongVowels, withoutVoicing } from "./kana";
import { kanaSpellings } from "./typing";

/** `spelling` is the right sound in the wrong letters, such as ず for づ. It earns no contrast lesson. */
export type TypedSlip = Slip | "spelling";

export type TypedMark = {
  correct: boolean;
  slip?: TypedSlip;
  /** What was typed, in kana. */
  given: string;
};

export const TYPED_LIMIT = 60;

const SOUND_ALIKE: Record<string, string> = { づ: "ず", ぢ: "じ", を: "お", は: "わ", へ: "え" };

/** Each fold erases one kind of difference. Two answers that it makes equal differ by that slip. */
const FOLDS: [TypedSlip, (kana: string) => string][] = [
  ["spelling", (kana) => kana.replace(/[づぢを]|[はへ]$/g, (letter) => SOUND_ALIKE[letter] ?? letter)],
  ["small-tsu", (kana) => kana.replace(/っ/g, "つ")],
  ["small-tsu", (kana) => kana.replace(/っ/g, "")],
  ["small-y", withLargeY],
  ["long-vowel", withoutLongVowels],
  ["voicing", withoutVoicing],
];

const bare = (text: string) => foldKatakana(text).replace(/[\s\u200b-\u200d\ufeff〜~。、・.,!?！？「」]/g, "");

function spellingsOf(typed: string): string[] {
  const cleaned = typed
    .slice(0, TYPED_LIMIT)
    .replace(/゛/g, "\u3099")
    .replace(/゜/g, "\u309a")
    .normalize("NFKC")
    .replace(/[‐-―−]/g, "-");
  return [...kanaSpellings(cleaned), cleaned.toLowerCase()].map(bare);
}

export function markTypedAnswer(typed: string, accepted: string[]): TypedMark {
  const spellings = spellingsOf(typed);
  const answers = accepted.map((answer) => bare(answer.normalize("NFKC").toLowerCase())).filter(Boolean);
  // Romaji has no ー, so "koohii" is a fair way to type コーヒー.
  const allowed = answers.flatMap((answer) => [answer, spellOutLongMarks(answer)]);
  const match = spellings.find((spelling) => allowed.includes(spelling));
  if (match) return { correct: true, given: match };

  for (const given of spellings) {
    for (const answer of answers) {
      const slip = slipBetween(given, answer);
      if (slip) return { correct: false, slip, given };
    }
  }
  return { correct: false, given: spellings[0] ?? "" };
}

/** The one kind of sound mistake that separates two hiragana spellings, or the first of two. */
function slipBetween(given: string, answer: string): TypedSlip | undefined {
  if (given === answer) return undefined;
  const single = FOLDS.find(([, fold]) => fold(given) === fold(answer));
  const double = () => FOLDS.find(([, first]) => FOLDS.some(([, then]) => then(first(given)) === then(first(answer))));
  return (single ?? double())?.[0];
}

/** Endings after the stem of a verb in る, as the godan and the ichidan group make them. */
const GROUP_ENDINGS: [godan: string, ichidan: string][] = [
  ["ろう", "よう"],
  ["らせ", "させ"],
  ["れ", "られ"],
  ["り", ""],
  ["ら", ""],
  ["っ", ""],
];
const TE_OR_TA_FORM = /^[っんいきぎしちにびみり]?[てでただ]$/;

/** Whether `given` is the verb conjugated by another group's rule. All three are in hiragana. */
export function isVerbGroupSlip(given: string, answer: string, dictionaryForm: string): boolean {
  const stem = dictionaryForm.slice(0, -1);
  if (!/[うくぐすつぬぶむる]$/.test(dictionaryForm) || !given.startsWith(stem) || !answer.startsWith(stem))
    return false;
  const [a, b] = [given.slice(stem.length), answer.slice(stem.length)];
  if (a === b) return false;
  if (TE_OR_TA_FORM.test(a) && TE_OR_TA_FORM.test(b)) return /[てで]$/.test(a) === /[てで]$/.test(b);
  const becomes = (from: string, to: string) =>
    GROUP_ENDINGS.some(([godan, ichidan]) => from.startsWith(godan) && ichidan + from.slice(godan.length) === to);
  return dictionaryForm.endsWith("る") && (becomes(a, b) || becomes(b, a));
}

/** Splits `text` around the stretch in which it differs from `other`. */
export function difference(text: string, other: string): { before: string; differing: string; after: string } {
  const [a, b] = [[...foldKatakana(text)], [...foldKatakana(other)]];
  let start = 0;
  while (start < a.length && a[start] === b[start]) start++;
  let tail = 0;
  while (tail < Math.min(a.length, b.length) - start && a[a.length - 1 - tail] === b[b.length - 1 - tail]) tail++;
  const part = (from: number, to?: number) => [...text].slice(from, to).join("");
  return { before: part(0, start), differing: part(start, a.length - tail), after: part(a.length - tail) };
}
