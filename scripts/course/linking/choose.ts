import type { Ruby } from "@/schema/course";
import { lowest, narrow } from "../collections";
import type { Morpheme } from "../japanese/analyser";
import { plain } from "../japanese/ruby";
import { hasKanji, isKana } from "../japanese/script";
import { inflectsAs, isAffix, isSuffix, isVerb, type Lexeme, type Match } from "./lexicon";

/** A stretch of a sentence, with the word that it was linked to. */
export type Piece = { text: Ruby; start: number; match?: Match; problem?: string };

export type Surroundings = {
  text: Ruby;
  /** The clause so far, nearest first. */
  before: Piece[];
  /** The rest of the sentence, without readings. */
  after: string;
  morpheme?: Morpheme;
  focused: boolean;
  /** Position of the chapter being read. */
  order: number;
  /** In the Foot, any word may be written in kana, and the analyser is a poor guide. */
  kanaOnly: boolean;
  /** The ref of the word or grammar point that the sentence is about. */
  subject?: string;
};

const PARTICLE = /^(は|が|を|に|へ|で|と|の|も|や|か|から|まで|より|しか|だけ|って|[にでとへ][はも]|ね|よ)$/;
const AFTER_STEM = /^(すぎる|やすい|にくい|づらい|いたす|くださる|いただく)$/;
const MUST = /^な(らない|りません)$/;
const FOLLOWS: Partial<Record<string, RegExp>> = {
  "negative-stem": /^(な[いかくけき]|[ずざぬんれせ]|ねば|られ|させ|まい|よう)/,
  "adjective-stem": /^(そう|すぎ|過ぎ|[さげ]|が[るりっら]|め|っぽ)/,
};

export const isTaught = ({ source, order }: Lexeme, by: number) =>
  source !== "gloss" && source !== "dictionary" && (source !== "course" || (order ?? 0) <= by);

const from = (source: Lexeme["source"]) => (match: Match) => match.lexeme.source === source;
const isExact = (match: Match) => match.path.length === 0 && !match.polite;
const isTeForm = (piece?: Piece) => piece?.match?.path[0]?.endsWith("te") === true;

/** Whether the token hangs on the word before it, as a suffix or an ending does. */
function isAttached([previous]: Piece[]): boolean {
  if (!previous || PARTICLE.test(previous.text)) return false;
  const { wordClass, entry } = previous.match?.lexeme ?? {};
  return wordClass !== "adverb" && !entry?.mainClasses.some((code) => ["conj", "int", "adj-pn"].includes(code));
}

/** True or false for a function word that needs a certain form before it, and undefined for the rest. */
function standsAsHelper({ lexeme }: Match, { before }: Surroundings): boolean | undefined {
  const [previous, earlier] = before;
  const afterTe = isTeForm(previous) || (/^(は|も|ばかり|さえ)$/.test(previous?.text ?? "") && isTeForm(earlier));
  if (MUST.test(lexeme.text)) return afterTe || /(ば|きゃ|ちゃ|ては|ないと)$/.test(`${earlier?.text}${previous?.text}`);
  if (AFTER_STEM.test(lexeme.text)) return afterTe || isAttached(before);
  if (lexeme.text === "し") return isAttached(before) && !/^(noun|suru)$/.test(previous?.match?.lexeme.wordClass ?? "");
  return lexeme.text === "ほしい" || (isVerb(lexeme) && lexeme.text !== "である") ? afterTe : undefined;
}

/** Settles a token that is both a function word and a word of the course, as でも and そう are. */
function asFunctionWord(matches: Match[], at: Surroundings): Match | undefined {
  const words = matches.filter((match) => from("course")(match) && match.usual && isExact(match));
  const functions = matches.filter(from("function"));
  const placed = functions.filter((match) => standsAsHelper(match, at) !== false);
  const [best] = narrow(
    placed,
    (match) => at.text.startsWith("みた") && isVerb(match.lexeme),
    (match) => isExact(match),
  );
  if (!best) {
    const hasRival = matches.some(({ lexeme, usual }) => lexeme.source === "course" || (usual && lexeme.entry?.common));
    return hasRival ? undefined : functions[0];
  }
  if (standsAsHelper(best, at)) return best;
  const wordFits = ({ lexeme }: Match) => {
    if (lexeme.entry?.mainClasses.includes("conj")) return at.before.length === 0;
    if (lexeme.wordClass === "noun" || isSuffix(lexeme))
      return isTaught(lexeme, at.order) && !(at.focused && at.subject?.startsWith("grammar:"));
    return !isAttached(at.before) && (isTaught(lexeme, at.order) || at.before.length === 0 || at.text === "そう");
  };
  return words.some(wordFits) ? undefined : best;
}

/** Whether the analyser sees this word here. It lists いい as よい, and helper verbs apart from verbs. */
function analyserAgrees({ base, lexeme, polite }: Match, morpheme?: Morpheme): boolean {
  if (!morpheme || polite || morpheme.base.replace(/よい$/, "いい") !== plain(base).replace(/よい$/, "いい"))
    return false;
  if (morpheme.part === "助動詞") return true;
  return (morpheme.part === "動詞") === isVerb(lexeme) && (morpheme.part === "形容詞") === inflectsAs(lexeme, "i");
}

/** 読める is 読む to a learner who knows 読む, and 早く is 早い; but 届ける is not 届く, nor お守り 守る. */
function explains(known: Match, other: Match): boolean {
  if (!known.usual || known.path.length + Number(known.polite) <= other.path.length) return false;
  if (known.voice === "potential" && !other.voice && isVerb(other.lexeme)) {
    const only = ({ entry }: Lexeme, code: string, not: string) =>
      entry?.mainClasses.includes(code) && !entry.mainClasses.includes(not);
    return !(only(other.lexeme, "vt", "vi") && only(known.lexeme, "vi", "vt"));
  }
  if (other.lexeme.source !== "dictionary" || known.voice) return false;
  if (!other.lexeme.entry?.common) return true;
  if (known.path[0] === "stem") return !known.polite && hasKanji(known.base);
  return !isVerb(known.lexeme) || other.lexeme.entry.mainClasses.includes("exp");
}

function asGrammar(matches: Match[], at: Surroundings): Match | undefined {
  const isWord = (match: Match) => from("course")(match) && match.usual && isTaught(match.lexeme, at.order);
  const previous = plain(at.before[0]?.text ?? "");
  const completesPattern = ({ lexeme }: Match) => plain(lexeme.text).includes(previous + plain(at.text));
  const points = matches.filter((match) => {
    if (!from("grammar")(match) && !from("pattern")(match)) return false;
    if (at.before.length === 0 && /^[〜～]/.test(match.lexeme.text)) return false;
    // A pattern such as 〜に よって claims よって only after に, and one such as 〜かけ only straight after a word.
    const opensPattern = plain(match.lexeme.text)
      .split("・")
      .some((variant) => variant.startsWith(`〜${plain(at.text)[0]}`));
    const placed =
      (previous !== "" && completesPattern(match)) || (opensPattern && (isAttached(at.before) || previous === "の"));
    const taught = (match.lexeme.order ?? 0) <= at.order;
    if (from("pattern")(match)) return taught && placed && !matches.some(isWord);
    if (matches.some((other) => isWord(other) && isExact(other))) return false;
    return placed || !matches.some((other) => other.usual && (from("course")(other) || other.lexeme.entry?.common));
  });
  const likely = narrow(points, completesPattern, (match) => (match.lexeme.order ?? 0) <= at.order, from("grammar"));
  return likely[0];
}

function amongWords(matches: Match[], at: Surroundings): Match[] {
  const taught = (match: Match) => isTaught(match.lexeme, at.order);
  const words = matches.filter(
    (match) =>
      (from("course")(match) || from("dictionary")(match)) &&
      (taught(match) || !matches.some((known) => from("course")(known) && taught(known) && explains(known, match))),
  );
  const likely = narrow(
    words,
    (match) => at.kanaOnly && taught(match),
    (match) => match.usual && (from("course")(match) || match.lexeme.entry?.common),
    (match) => from("course")(match) && (hasKanji(at.text) || isExact(match) || analyserAgrees(match, at.morpheme)),
    (match) => match.usual,
    (match) => from("course")(match) || match.lexeme.entry?.common,
    (match) => !at.kanaOnly && analyserAgrees(match, at.morpheme),
    from("course"),
  );
  const shortest = narrow(
    lowest(likely, (match) => match.path.length + (match.polite ? 1 : 0) + (match.voice ? 1 : 0)),
    (match) => isSuffix(match.lexeme) && isAttached(at.before) && !at.before[0]?.match?.path.includes("past"),
    (match) => !isAffix(match.lexeme),
    taught,
  );
  if (isKana(plain(at.text))) return shortest;
  // Words with the same kanji and reading are senses of one word, so the likelier one will do.
  const own = narrow(shortest, (match) => match.lexeme.order === at.order);
  return lowest(own, ({ lexeme }) => lexeme.order ?? lexeme.entry?.priority ?? 0).slice(0, 1);
}

/** The best reading of a token among its matches: one, none, or several that only the writer can tell apart. */
export function choose(all: Match[], at: Surroundings): Match[] {
  const matches = all.filter(({ path }) => FOLLOWS[path[0] ?? ""]?.test(at.after) ?? true);
  const isFunction = matches.some((match) => from("function")(match) && isExact(match));
  const isSubject = (match: Match) => {
    if (match.lexeme.ref !== at.subject || from("pattern")(match)) return false;
    if (from("grammar")(match)) return at.focused || !isFunction;
    return match.usual
      ? isExact(match) || !isFunction
      : !matches.some((other) => other.usual && from("course")(other)) && !isFunction;
  };
  const settled =
    matches.find(isSubject) ??
    matches.find((match) => from("gloss")(match) && match.usual && (isExact(match) || !isFunction)) ??
    matches.find(from("name")) ??
    asFunctionWord(matches, at) ??
    asGrammar(matches, at);
  if (settled) return [settled];

  const words = amongWords(matches, at);
  const gloss = matches.find(from("gloss"));
  return gloss && !words.some((match) => from("course")(match) && match.usual) ? [gloss] : words;
}
