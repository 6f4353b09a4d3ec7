import type { Ruby } from "@/schema/course";
import { lowest, narrow } from "../collections";
import { inFigures, leadingNumber } from "../japanese/numbers";
import { annotate, reading } from "../japanese/ruby";
import { hiragana, unvoiced } from "../japanese/script";
import { lookUp, readingsOf } from "../reference/dictionary";
import { withoutAffixMark } from "../reference/resolve-word";
import { dictionaryLexeme, exactly, isSuffix, type Lexeme, type Lexicon, type Match, spellingOf } from "./lexicon";

/** What may follow a counter without changing which word it is: 三日間, 二回目, 七時半. */
const TAILS: [RegExp, RegExp][] = [
  [/$/, /$/],
  [/間$/, /かん$/],
  [/目$/, /め$/],
  [/半$/, /はん$/],
];

function numberMatch(text: Ruby, figures: string): Match {
  const meaning = () => ({
    en: figures,
    id: figures.replace(/[,.]/g, (mark) => (mark === "," ? "." : ",")),
    my: figures,
  });
  return exactly({ ref: `number:${text}`, source: "number", text, meaning }, text);
}

function dictionaryCounters(spelling: string): Lexeme[] {
  return lookUp(spelling)
    .filter((entry) => entry.common || entry.classes.some((code) => ["ctr", "suf", "n-suf"].includes(code)))
    .flatMap((entry) =>
      readingsOf(entry, spelling).map((form) => dictionaryLexeme(entry, `〜${annotate(spelling, form.text)}`)),
    );
}

/** Links a number to itself, and a number with a counter to the counter. */
export function matchNumber(text: Ruby, lexicons: Lexicon[]): Match | undefined {
  const spelling = spellingOf(text);
  const number = leadingNumber(spelling);
  if (!number) return undefined;
  const rest = spelling.slice(number.length).replace(/^[ヶヵケカ](?=[月所国])/, "か");
  if (!rest) {
    const figures = inFigures(number) ?? inFigures(number.slice(1))?.replace(/^0$/, "");
    return figures ? numberMatch(text, /^[何数]/.test(number) ? `? × ${figures}` : figures) : undefined;
  }

  const found = TAILS.flatMap(([tail, tailReading]) => {
    if (!tail.test(rest)) return [];
    const counter = rest.replace(tail, "");
    const kana = reading(text).replace(tailReading, "");
    const soundsLike = (own: string) => unvoiced(kana.slice(-own.length)) === unvoiced(own);
    const fits = (lexeme: Lexeme) =>
      soundsLike(hiragana(reading(withoutAffixMark(lexeme.text)))) ||
      // 三日 and 二人 hide their counter's reading.
      (isSuffix(lexeme) && /^〜(日\[にち|人\[にん|歳\[さい)\]$/.test(lexeme.text));
    const listed = lexicons.flatMap((lexicon) => lexicon.spelled(counter));
    return [
      ...listed.filter(({ source }) => source === "course" || source === "gloss"),
      ...dictionaryCounters(counter),
    ].filter(fits);
  });
  const [best] = lowest(
    narrow(
      found,
      (lexeme) => lexeme.source === "gloss",
      (lexeme) => lexeme.source === "course",
      (lexeme) => lexeme.entry?.classes.includes("ctr") || (lexeme.source === "course" && isSuffix(lexeme)),
      (lexeme) => lexeme.entry?.classes.some((code) => code.endsWith("suf")),
    ),
    (lexeme) => -spellingOf(lexeme.text).length,
  );
  return best && exactly(best, text);
}
