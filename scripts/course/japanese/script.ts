const KANJI = /\p{Script=Han}/u;

/** Four jōyō kanji are usually typed, and listed in older dictionaries, in another shape. */
const COMMON_VARIANTS: Record<string, string> = { 𠮟: "叱", 塡: "填", 頰: "頬", 剝: "剥" };

export const commonVariant = (text: string) => text.replace(/[𠮟塡頰剝]/gu, (char) => COMMON_VARIANTS[char] ?? char);

/** The form in which spellings are compared: Ｔシャツ is Tシャツ, and 𠮟る is 叱る. */
export const spellingKey = (text: string) => commonVariant(text.normalize("NFKC"));

/** Unlike wanakana's, this keeps ー and leaves Latin letters alone. */
export const hiragana = (text: string) =>
  text.replace(/[ァ-ヴ]/g, (char) => String.fromCharCode(char.charCodeAt(0) - 0x60));

export const isKana = (text: string) => /^[ぁ-ゖァ-ヺー]+$/.test(text);
const hasKanji = (text: string) => KANJI.test(text);
export const kanjiIn = (text: string) => [...text].filter((char) => char !== "々" && hasKanji(char));
export const hasJapanese = (text: string) => /[ぁ-ゖァ-ヺ\p{Script=Han}]/u.test(text);
