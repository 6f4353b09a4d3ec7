import type { Ruby } from "@/schema/course";
import { lowest, unique } from "../collections";
import type { Morpheme } from "../japanese/analyser";
import { deinflect } from "../japanese/deinflect";
import { lengthOf, type Notation, type Written } from "../japanese/notation";
import { leadingNumber } from "../japanese/numbers";
import { annotate, plain } from "../japanese/ruby";
import { hasKanji, isKana, kanjiIn, unvoiced } from "../japanese/script";
import { describeEntry, lookUp, readingsOf } from "../reference/dictionary";
import { choose, isTaught, type Piece, type Surroundings } from "./choose";
import { matchNumber } from "./counters";
import { exactly, isAffix, isSuffix, type Lexeme, type Lexicon, type Match, matchesOf, spellingOf } from "./lexicon";
import { cutsOf } from "./split";

export type Scope = { lexicons: Lexicon[]; order: number; kanaOnly: boolean; mayUseDictionary: boolean };

const MOST_JOINED = 4;
const MOST_PIECES = 4;
const COPULA_START = /^(じゃ|では|で)$/;
const NUMERIC_SENSE = /^(one|once|first|January|1)\b/;

const describe = ({ lexeme }: Match) => (lexeme.entry ? describeEntry(lexeme.entry) : lexeme.text);

/** Links the tokens of a file's sentences to words. */
export class Linker {
  private readonly cache = new Map<Ruby, Match[]>();

  constructor(private readonly scope: Scope) {}

  /** `subject` is the word or grammar point that the sentence is about. Punctuation gets a piece with no match. */
  link({ tokens, focus }: Notation, morphemes: Morpheme[], subject?: Lexeme): Piece[] {
    const sentence = [...tokens.map(({ text }) => plain(text)).join("")];
    const locate = (text: Ruby, start: number, before: Piece[]): Surroundings => {
      const end = start + lengthOf(text);
      return {
        ...this.scope,
        text,
        before,
        after: sentence.slice(end).join(""),
        morpheme: morphemes.find((morpheme) => morpheme.start === start),
        focused: focus.some(([from, to]) => from < end && start < to),
        subject: subject?.ref,
      };
    };

    const pieces: Piece[] = [];
    let clause: Piece[] = [];
    for (let index = 0; index < tokens.length; ) {
      const token = tokens[index] as Written;
      const joined = token.punctuation ? undefined : this.join(tokens.slice(index), clause, locate);
      const linked = joined ?? (token.punctuation ? [token] : this.linkToken(token, clause, locate, subject));
      pieces.push(...linked.map(({ text, start, match, problem }: Piece) => ({ text, start, match, problem })));
      // A quotation goes on into its と, but any other mark starts a clause.
      if (!token.punctuation) clause = [...linked].reverse().concat(clause);
      else if (!/[」』）)]/.test(token.text)) clause = [];
      index += joined?.length ?? 1;
    }
    return pieces;
  }

  private matches(text: Ruby): Match[] {
    const matches = this.cache.get(text) ?? matchesOf(text, this.scope.lexicons);
    this.cache.set(text, matches);
    return matches;
  }

  private isKnown = (match?: Match) => match !== undefined && isTaught(match.lexeme, this.scope.order);

  private best(at: Surroundings): Match[] {
    const chosen = choose(this.matches(at.text), at);
    const number = matchNumber(at.text, this.scope.lexicons);
    const [word] = chosen;
    if (!number || !word) return number ? [number] : chosen;
    if (word.lexeme.ref === at.subject) return chosen;
    if (number.lexeme.ref === at.subject) return [number];
    const counts =
      number.lexeme.source === "number" || (number.lexeme.source !== "dictionary" && isSuffix(number.lexeme));
    // 一部 and 一体 are words of their own, whereas 三部 is a count.
    const isCount = !at.text.startsWith("一") || NUMERIC_SENSE.test(word.lexeme.entry?.senses[0] ?? "");
    if (word.lexeme.source === "dictionary") return counts && isCount ? [number] : chosen;
    const plainer = !word.usual || (isCount && !this.isKnown(word) && word.lexeme.source === "course");
    return counts && this.isKnown(number) && plainer ? [number] : chosen;
  }

  /** Finds one word that was written as several tokens, such as 気[き] を つけて or じゃ ありません. */
  private join(tokens: Written[], before: Piece[], locate: Locate): Piece[] | undefined {
    for (let count = MOST_JOINED; count > 1; count--) {
      const run = tokens.slice(0, count);
      const [first, second] = run;
      if (!first || run.length < count || run.some((token) => token.punctuation || token.hint)) continue;
      const at = locate(run.map(({ text }) => text).join(""), first.start, before);
      const listed = this.matches(at.text).filter((match) => match.usual && match.lexeme.source !== "dictionary");
      const [match] = listed.length > 0 ? choose(listed, at) : [];
      if (!match) continue;

      const { source, ref } = match.lexeme;
      const pieces = run.map(({ text, start }) => ({ text, start, match }));
      const alone = run.map(
        (token, n) => this.best(locate(token.text, token.start, pieces.slice(0, n).reverse().concat(before)))[0],
      );
      const isCopula =
        source === "function" &&
        COPULA_START.test(first.text) &&
        /^(は|あ[りるっろ])/.test(second?.text ?? "") &&
        at.text.includes("あ");
      const isSubject = source === "course" && ref === at.subject && !alone.some((own) => own?.lexeme.ref === ref);
      const isStray = (own?: Match) => !own || !own.usual || own.lexeme.source === "dictionary";
      const rescues = this.isKnown(match)
        ? !alone.every((own) => this.isKnown(own) && !isStray(own))
        : alone.some(isStray);
      const opensWithParticle =
        alone[0]?.lexeme.source === "function" && before.length > 0 && !/^[おご]$/.test(first.text);
      if (
        isCopula ||
        isSubject ||
        source === "gloss" ||
        (rescues && source !== "pattern" && !(opensWithParticle && source === "course"))
      )
        return pieces;
    }
  }

  /** Cuts a token that holds several words, such as 食[た]べています or 日本人[にほんじん]. */
  private split(text: Ruby, start: number, before: Piece[], locate: Locate, room: number): Piece[][] {
    const solid = (own: Ruby, offset: number, earlier: Piece[]): Piece[] => {
      const sounds = unique([
        own,
        own.replace(
          /^([^[]+\[)(.)/u,
          (_, head, kana) => head + (earlier === before && room === MOST_PIECES ? kana : unvoiced(kana)),
        ),
      ]);
      const [match, rival] =
        sounds.map((sound) => this.best(locate(sound, offset, earlier))).find((found) => found.length > 0) ?? [];
      if (!match || rival || (!match.usual && !hasKanji(own))) return [];
      const { source, entry } = match.lexeme;
      const reliable =
        source !== "dictionary" ||
        (this.scope.mayUseDictionary && (hasKanji(own) || (entry?.common && own.length > 2)));
      return reliable ? [{ text: own, start: offset, match }] : [];
    };
    return cutsOf(text).flatMap(([headText, tailText]) => {
      const [head] = solid(headText, start, before);
      if (!head) return [];
      const offset = start + lengthOf(headText);
      const earlier = [head, ...before];
      const whole = solid(tailText, offset, earlier);
      const tails = whole.length > 0 ? [whole] : [];
      if (room > 2 && !this.isKnown(whole[0]?.match))
        tails.push(...this.split(tailText, offset, earlier, locate, room - 1));
      return tails.map((tail) => [head, ...tail]);
    });
  }

  private bestSplit(at: Surroundings, start: number, whole: Match | undefined, locate: Locate): Piece[] | undefined {
    const isSubject = (piece: Piece) => piece.match?.lexeme.ref === at.subject;
    const isBound = ({ match }: Piece) =>
      match !== undefined &&
      (match.lexeme.source === "course" ? isAffix(match.lexeme) : match.lexeme.source !== "dictionary");
    const allKnown = (pieces: Piece[]) => pieces.every((piece) => this.isKnown(piece.match));
    const entry = whole?.lexeme.entry;
    const splits = this.split(at.text, start, at.before, locate, MOST_PIECES).filter((pieces) => {
      const [head] = pieces;
      const startsWithWord =
        head?.match?.lexeme.source !== "function" || /^[おご]$/.test(head.text) || head.text.length > 1;
      if (!entry) return startsWithWord || (at.before.length > 0 && pieces.every(isBound));
      // A word that the dictionary knows is cut only where its parts plainly add up to it.
      if (!allKnown(pieces) || !startsWithWord) return false;
      if (pieces.some((piece) => isSubject(piece) && (hasKanji(piece.text) || piece.text.length > 2))) return true;
      const isPhrase = !entry.common && !this.scope.mayUseDictionary;
      const hasAffix = pieces.some((piece) => isBound(piece) && piece.match?.lexeme.source !== "function");
      const isInflected = pieces
        .slice(1)
        .every(
          (piece) =>
            piece.match?.lexeme.source === "function" && (piece.text.length > 1 || entry.mainClasses.includes("exp")),
        );
      return (
        isPhrase ||
        (hasKanji(at.text) && hasAffix) ||
        (isInflected && (hasKanji(at.text) || !entry.common || entry.mainClasses.includes("exp")))
      );
    });
    const cost = (pieces: Piece[]) =>
      pieces.length * 2 +
      pieces.filter((piece) => !this.isKnown(piece.match)).length * 3 -
      (pieces.some(isSubject) ? 4 : 0);
    return lowest(splits, cost)[0];
  }

  private linkToken({ text, start, hint }: Written, before: Piece[], locate: Locate, subject?: Lexeme): Piece[] {
    const at = locate(text, start, before);
    const chosen = hint ? this.named(text, hint) : this.best(at);
    const [match] = chosen;
    const inDictionary = match?.lexeme.source === "dictionary";
    const settled = chosen.length === 1 && (!inDictionary || this.scope.mayUseDictionary);
    if (settled && (hint || (this.isKnown(match) && match?.usual))) return [{ text, start, match }];
    if (hint && !match) return [{ text, start, problem: `${text}=${hint}: no such word` }];

    const point = subject?.source === "grammar" && !(settled && this.isKnown(match)) ? subject : undefined;
    if (point && inPattern(text, point) && match?.lexeme.source !== "gloss")
      return [{ text, start, match: exactly(point, text) }];
    const pieces = !match || inDictionary ? this.bestSplit(at, start, match, locate) : undefined;
    if (pieces) return pieces;
    if (settled) return [{ text, start, match }];
    if (point && at.focused && !match?.usual && /^[ぁ-ゖ]+$/.test(text))
      return [{ text, start, match: exactly(point, text) }];

    const isAmbiguous = chosen.length > 1 && (!inDictionary || this.scope.mayUseDictionary);
    const problem = isAmbiguous
      ? `${text} is ambiguous; write ${text}=#id for ${chosen.slice(0, 4).map(describe).join(" or ")}`
      : explainMiss(text, match);
    return [{ text, start, problem }];
  }

  /** The word that the writer named after `=`, even if no rule derives the token from it. */
  private named(text: Ruby, hint: string): Match[] {
    const spelling = spellingOf(hint);
    const isNamed = ({ entry, text: own }: Lexeme) =>
      `#${entry?.id}` === hint ||
      spellingOf(own) === spelling ||
      entry?.spellings.some((form) => form.text === spelling);
    const derived = this.matches(text).filter(({ lexeme }) => isNamed(lexeme));
    const forced = this.scope.lexicons
      .flatMap((lexicon) => lexicon.spelled(spelling))
      .map((lexeme) => exactly(lexeme, text));
    const rank = ({ lexeme }: Match) =>
      ["gloss", "course", "name", "function", "grammar", "pattern", "dictionary"].indexOf(lexeme.source) * 1000 +
      (lexeme.text === hint || plain(lexeme.text) === hint ? 0 : 100) +
      (lexeme.entry?.priority ?? 0);
    return lowest(derived.length > 0 ? derived : forced, rank).slice(0, 1);
  }
}

type Locate = (text: Ruby, start: number, before: Piece[]) => Surroundings;

/** Whether a token is, or is a form of, one of the words of a grammar point's pattern. */
function inPattern(text: Ruby, point: Lexeme): boolean {
  const pattern = plain([point.text, ...(point.forms ?? [])].join(" "));
  const [kanji] = kanjiIn(text);
  if (kanji)
    return deinflect(text).some(({ base }) => pattern.includes(plain(base).replace(/(?<=.)[るいうくすつむ]$/, "")));
  return text.length > 1 && deinflect(text).some(({ base }) => base.length > 1 && pattern.includes(base));
}

function explainMiss(text: Ruby, inDictionary?: Match): string {
  if (inDictionary) return `${text} is not in the course; reword, or add ${inDictionary.lexeme.text} to glosses`;
  for (const { base } of isKana(plain(text)) ? [] : deinflect(text)) {
    const spelling = spellingOf(base);
    const known = lookUp(spelling).flatMap((entry) => readingsOf(entry, spelling).filter((form) => !form.odd));
    if (known.length > 0)
      return `${text} is unknown; JMdict has ${unique(known.map((form) => annotate(spelling, form.text)))
        .slice(0, 3)
        .join(" ")}`;
  }
  const advice = leadingNumber(spellingOf(text))
    ? "add its counter to glosses, with 〜"
    : "check its spaces, or add it to glosses";
  return `${text} is unknown; ${advice}`;
}
