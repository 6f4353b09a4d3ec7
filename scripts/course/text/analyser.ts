import { dirname, join } from "node:path";
import kuromoji from "kuromoji";
import { hiragana } from "../japanese/script";

/** `start` counts UTF-16 units. */
export type Morpheme = { start: number; surface: string; base: string; kana: string };

export type Analyser = (text: string) => Morpheme[];

export function loadAnalyser(): Promise<Analyser> {
  const dicPath = join(dirname(require.resolve("kuromoji/package.json")), "dict");
  return new Promise((resolve, reject) => {
    kuromoji.builder({ dicPath }).build((error, tokenizer) => {
      if (error) return reject(error);
      resolve((text) => {
        let end = 0;
        return tokenizer.tokenize(text).map(({ surface_form: surface, basic_form: base, reading }) => {
          end += surface.length;
          return { start: end - surface.length, surface, base, kana: hiragana(reading ?? surface) };
        });
      });
    });
  });
}

/** How the analyser reads a stretch of its text, if kanji do not straddle either end. */
export function readingBetween(morphemes: Morpheme[], from: number, to: number): string | undefined {
  let kana = "";
  for (const { start, surface, kana: whole } of morphemes) {
    if (start >= to || start + surface.length <= from) continue;
    const [before, after] = [surface.slice(0, Math.max(0, from - start)), surface.slice(to - start)];
    if (!whole.startsWith(hiragana(before)) || !whole.endsWith(hiragana(after))) return undefined;
    kana += whole.slice(before.length, whole.length - after.length);
  }
  return kana;
}
