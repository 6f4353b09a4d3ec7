export type Script = "latin" | "burmese" | "japanese";

const JAPANESE = "\\u2e80-\\u30ff\\u3400-\\u9fff\\uf900-\\ufaff\\uff00-\\uffef\\u{20000}-\\u{2fa1f}";
const BURMESE = "\\u1000-\\u109f";
const SCRIPT_RUN = new RegExp(`([${JAPANESE}]+|[${BURMESE}][${BURMESE}\\s\\u200b]*)`, "u");
const HAS_BURMESE = new RegExp(`[${BURMESE}]`);
const HAS_JAPANESE = new RegExp(`[${JAPANESE}]`, "u");

export const scriptOf = (text: string): Script =>
  HAS_BURMESE.test(text) ? "burmese" : HAS_JAPANESE.test(text) ? "japanese" : "latin";

/** A phone's own fonts may draw kanji in Chinese shapes or Burmese as Zawgyi, so each run names a bundled one. */
export const scriptRuns = (text: string) => text.split(SCRIPT_RUN).filter(Boolean);

export function fontFamily(script: Script, bold = false): string {
  const family = bold && script !== "japanese" ? `${script}-bold` : script;
  // A browser shows the text while the font is still on its way, and would pick a serif.
  return process.env.EXPO_OS === "web" ? `${family}, sans-serif` : family;
}

/** Burmese stacks marks above and below its letters, and is clipped at a usual line height. */
export const lineHeightOf = (script: Script, fontSize: number) =>
  Math.round(fontSize * (script === "burmese" ? 1.95 : fontSize > 20 ? 1.3 : 1.45));
