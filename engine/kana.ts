const KATAKANA_OFFSET = 0x60;
const MORA = /[ぁ-ゖァ-ヺー][ぁぃぅぇぉゃゅょァィゥェォャュョ]?/g;
const KANA_BY_VOWEL = {
  あ: "あかがさざただなはばぱまやらわゃぁ",
  い: "いきぎしじちぢにひびぴみりぃ",
  う: "うくぐすずつづぬふぶぷむゆるゅぅゔ",
  え: "えけげせぜてでねへべぺめれぇ",
  お: "おこごそぞとどのほぼぽもよろをょぉ",
};
const VOWEL_OF = new Map(
  Object.entries(KANA_BY_VOWEL).flatMap(([vowel, row]) => [...row].map((kana) => [kana, vowel])),
);

/** Unlike wanakana's, this keeps ー, whose loss is a mistake worth naming. */
export const foldKatakana = (text: string) =>
  text.replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_OFFSET));

export const moraeOf = (text: string): string[] => text.match(MORA) ?? [];

export const vowelOf = (kana: string | undefined) => VOWEL_OF.get(kana ?? "");

/** こーひー becomes こおひい. */
export const spellOutLongMarks = (hiragana: string) =>
  hiragana.replace(/(.)ー/g, (whole, kana) => (vowelOf(kana) ? kana + vowelOf(kana) : whole));

export function lengthens(previous: string | undefined, kana: string): boolean {
  const vowel = vowelOf(previous);
  return kana === "ー" || kana === vowel || (vowel === "お" && kana === "う") || (vowel === "え" && kana === "い");
}

export const withoutLongVowels = (hiragana: string) =>
  [...hiragana].filter((kana, index, all) => !lengthens(all[index - 1], kana)).join("");

export const withoutVoicing = (hiragana: string) => hiragana.normalize("NFD").replace(/[\u3099\u309a]/g, "");

export const withLargeY = (hiragana: string) =>
  hiragana.replace(/[ゃゅょ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) + 1));

/** What is heard: letters that sound alike and both ways to write a long vowel come out the same. */
export const soundOf = (kana: string) =>
  [...foldKatakana(kana).replace(/づ/g, "ず").replace(/ぢ/g, "じ").replace(/を/g, "お")]
    .map((letter, index, all) => (lengthens(all[index - 1], letter) ? "ー" : letter))
    .join("");
