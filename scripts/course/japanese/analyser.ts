import { dirname, join } from "node:path";
import kuromoji from "kuromoji";
import { commonVariant, hiragana } from "./script";

export type Morpheme = {
  /** In characters of the sentence without its readings. */
  start: number;
  end: number;
  base: string;
  /** IPADIC's part of speech, such as 名詞 or 動詞. */
  part: string;
  reading: string;
};

export type Analyser = (text: string) => Morpheme[];

function morphemes(tokens: kuromoji.IpadicFeatures[]): Morpheme[] {
  let end = 0;
  return tokens.map((token) => {
    const start = end;
    end += [...token.surface_form].length;
    const reading = hiragana(token.reading ?? token.surface_form);
    return { start, end, base: token.basic_form, part: token.pos, reading };
  });
}

export function loadAnalyser(): Promise<Analyser> {
  const dicPath = join(dirname(require.resolve("kuromoji/package.json")), "dict");
  return new Promise((resolve, reject) =>
    kuromoji.builder({ dicPath }).build((error, tokenizer) => {
      if (error) reject(error);
      else resolve((text) => morphemes(tokenizer.tokenize(commonVariant(text))));
    }),
  );
}
