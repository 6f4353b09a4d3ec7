import type { Slip } from "@/schema/constants";
import type { KanjiItem, KanjiReading } from "@/schema/course";
import { uniqueBy } from "../collections";
import { foldKatakana, lengthens, moraeOf, soundOf, vowelOf, withoutVoicing } from "../kana";

export type Misreading = { answer: string; slip: Slip };

const LENGTHENER: Record<string, string> = { う: "う", お: "う", え: "い" };

/** Ways that learners really get a reading wrong by one sound. Katakana stays katakana where it only loses a letter. */
export function soundMisreadings(reading: string): Misreading[] {
  const morae = moraeOf(reading);
  const found = morae.flatMap((mora, index): Misreading[] => {
    const swap = (replacement: string, slip: Slip) => ({
      answer: [...morae.slice(0, index), replacement, ...morae.slice(index + 1)].join(""),
      slip,
    });
    const [plain, previous, next] = [mora, morae[index - 1], morae[index + 1]].map((each) => foldKatakana(each ?? ""));
    const shift = (kana: string) => String.fromCharCode(kana.charCodeAt(0) + 1);
    if (plain === "っ") return [swap("", "small-tsu"), swap(shift(mora), "small-tsu")];
    if (lengthens(previous?.at(-1), plain ?? "")) return [swap("", "long-vowel")];

    const variants: Misreading[] = [];
    if (/[ゃゅょ]$/.test(plain ?? "")) variants.push(swap(mora[0] + shift(mora.slice(1)), "small-y"));
    const unvoiced = withoutVoicing(mora);
    if (unvoiced !== mora) variants.push(swap(unvoiced, "voicing"));
    else if (/^[かきくけこさしすせそたてとはひふへほ]/.test(plain ?? "") && previous !== "っ") {
      variants.push(swap(shift(mora) + mora.slice(1), "voicing"));
    }
    const lengthener = plain === mora ? LENGTHENER[vowelOf(mora.at(-1)) ?? ""] : undefined;
    if (lengthener && next !== "ん" && next !== "っ" && !lengthens(mora.at(-1), next || "x")) {
      variants.push(swap(mora + lengthener, "long-vowel"));
    }
    return variants;
  });
  return uniqueBy(found, ({ answer }) => soundOf(answer)).filter(({ answer }) => soundOf(answer) !== soundOf(reading));
}

export const stemOf = ({ reading }: KanjiReading) => foldKatakana(reading).replace(/\..*|-/g, "");

/** The word read with the kanji's on reading where it takes kun, or the other way round. */
export function onKunMisreadings(wordReading: string, kanji: KanjiItem, used: KanjiReading): Misreading[] {
  const stem = stemOf(used);
  const at = wordReading.indexOf(stem);
  if (at < 0 || at !== wordReading.lastIndexOf(stem)) return [];
  const others = kanji.readings.filter((reading) => reading.kind !== used.kind).map(stemOf);
  return [...new Set([...others, ...kanji.allReadings[used.kind === "on" ? "kun" : "on"].slice(0, 1)])]
    .filter((other) => other !== stem && !other.endsWith("っ"))
    .map((other) => ({
      answer: wordReading.slice(0, at) + other + wordReading.slice(at + stem.length),
      slip: "on-kun",
    }));
}
