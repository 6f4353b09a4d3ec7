import type { Ruby } from "@/schema/course";
import { lowest } from "../collections";
import { plain } from "../japanese/ruby";
import { isKana } from "../japanese/script";
import type { Morpheme } from "./analyser";
import { inflects, type Lexeme, type Lexicon, type Match, matchDictionary } from "./lexicon";
import { type Atom, textOf } from "./notation";

export type Scope = {
  lexicons: Lexicon[];
  /** The chapter's place in the course. */
  order: number;
  /** From N3 up, a word that the course lacks is glossed from the dictionary. */
  usesDictionary: boolean;
  /** The word or grammar point that the sentence is about. */
  subjectId?: string;
};

export type Surroundings = { previous?: Ruby; morpheme?: Morpheme; hint?: string };

export type Piece = { atoms: Atom[]; match: Match };

const NUMERAL = "[0-9０-９〇一二三四五六七八九十百千万億何数,.，．:]";
const NUMBER = new RegExp(`^第?(${NUMERAL}+)(.*)$`);
const UNITS =
  /^(つ|[ヶかカ]?[年月所国]|[時分秒日週人円歳才個本枚台回階度名件番号割倍杯匹冊点歩%％℃代位室畳泊軒錠食部社着足通頭羽組袋箱種周行段]|時間|週間|種類|番線|キロ|メートル|センチ|ミリ|グラム|リットル|パーセント|ページ|トン)?(半|間|目|前|後|中|分|頃|以上|以下|以内)?$/;
const NUMBER_MEANING = { en: "a number or amount", id: "bilangan atau jumlah", my: "ဂဏန်း သို့မဟုတ် ပမာဏ" };

/** Lower is likelier. */
function costOf({ lexeme, steps, oddness, base }: Match, atoms: Atom[], scope: Scope, around: Surroundings): number {
  let cost = oddness + (steps > 0 ? 1.5 + steps / 4 : 0);
  if (steps > 0 && around.morpheme?.base === base.spelling) cost -= oddness < 3 ? 3 : 1.5;
  if (lexeme.ref === scope.subjectId) cost -= lexeme.grammarId && !atoms.some(({ focus }) => focus) ? 0 : 4;
  else if (lexeme.grammarId) cost += 2.5;
  else if (lexeme.kind === "function" && inflects(lexeme)) cost += /.[てで]$/.test(around.previous ?? "") ? -2.5 : 1.2;
  else if (lexeme.kind === "function") cost += around.previous ? -2 : 0.7;
  if (lexeme.planned && lexeme.planned.chapter.order > scope.order) cost += 1;
  // An affix needs something to attach to, and a bare word is likelier where there is nothing.
  if (lexeme.planned?.text.startsWith("〜"))
    cost += around.previous && !/[ぁ-ゖ]$/.test(plain(around.previous)) ? -0.5 : 1.5;
  if (lexeme.kind === "extra") cost -= 0.25;
  return cost;
}

function best(matches: Match[], atoms: Atom[], scope: Scope, around: Surroundings): Match[] {
  const { hint } = around;
  const named = matches.filter(
    ({ lexeme: { text, entry } }) =>
      hint && [plain(text), ...(entry?.spellings.map((form) => form.text) ?? [])].includes(plain(hint)),
  );
  const winners = lowest(named.length > 0 ? named : matches, (match) => costOf(match, atoms, scope, around));
  return winners.filter((match, index) => winners.findIndex(({ lexeme }) => lexeme.ref === match.lexeme.ref) === index);
}

function asNumber(text: Ruby, scope: Scope): Match | undefined {
  const [, , unit] = NUMBER.exec(plain(text)) ?? [];
  if (unit === undefined) return undefined;
  const base = { spelling: plain(text), kana: "" };
  const counter = scope.lexicons
    .flatMap((lexicon) => lexicon.spelt(unit))
    .find(({ planned }) => planned?.text.startsWith("〜"));
  if (counter && (counter.ref === scope.subjectId || (counter.planned?.chapter.order ?? 0) <= scope.order))
    return { lexeme: counter, steps: 0, oddness: 0, base };
  const isCompound = new RegExp(`^(${NUMERAL}+[年月日時分])+半?$`).test(plain(text));
  if (!counter && !UNITS.test(unit) && !isCompound) return undefined;
  const lexeme: Lexeme = { ref: `number:${text}`, kind: "number", text, meaning: NUMBER_MEANING };
  return { lexeme, steps: 0, oddness: 0, base };
}

/** The likeliest links for a whole token. More than one is a tie between homonyms. */
function linkWhole(atoms: Atom[], scope: Scope, around: Surroundings): Match[] {
  const text = textOf(atoms);
  const found = best(
    scope.lexicons.flatMap((lexicon) => lexicon.match(text)),
    atoms,
    scope,
    around,
  );
  const number = asNumber(text, scope);
  // 三日 is a word of its own, once it has been taught and unless the sentence is teaching its counter.
  const isLater = (found[0]?.lexeme.planned?.chapter.order ?? 0) > scope.order;
  return number && (found.length === 0 || isLater || number.lexeme.ref === scope.subjectId) ? [number] : found;
}

/** A token written too coarsely, such as 静かな or お名前, parts into words that each link. */
function linkSplit(atoms: Atom[], scope: Scope, around: Surroundings, piecesLeft: number): Piece[] | undefined {
  for (let cut = atoms.length - 1; cut > 0 && piecesLeft > 1; cut--) {
    const [head, tail] = [atoms.slice(0, cut), atoms.slice(cut)];
    const first = /^[おご]$/.test(textOf(head))
      ? linkWhole(head, scope, { previous: "、" })[0]
      : sound(linkWhole(head, scope, around), head, false);
    if (!first) continue;
    const after = { previous: textOf(head) };
    const last = sound(linkWhole(tail, scope, after), tail, true);
    const rest = last ? [{ atoms: tail, match: last }] : linkSplit(tail, scope, after, piecesLeft - 1);
    if (rest) return [{ atoms: head, match: first }, ...rest];
  }
  return undefined;
}

/** Short runs of kana match words by accident, so a piece of them must be spelt as its word is. */
function sound([match]: Match[], atoms: Atom[], isTail: boolean): Match | undefined {
  const text = textOf(atoms);
  if (!match || !isKana(text)) return match;
  if (match.lexeme.kind === "function") return isTail || text.length > 1 ? match : undefined;
  return match.oddness < 3 && text.length > 1 ? match : undefined;
}

export function linkToken(atoms: Atom[], scope: Scope, around: Surroundings): { pieces?: Piece[]; rivals: Match[] } {
  const whole = (match: Match | undefined) => match && [{ atoms, match }];
  const text = textOf(atoms);
  // The second half of に ついて or と して is not the verb that it looks like.
  const compound =
    /^[にとを]$/.test(around.previous ?? "") && text.length > 2 && !around.hint
      ? scope.lexicons.flatMap((lexicon) => lexicon.match(around.previous + text))
      : [];
  const pattern = compound.find(({ lexeme, steps }) => lexeme.kind === "function" && steps === 0);
  const [match, ...rivals] = linkWhole(atoms, scope, around);
  if (pattern && match?.lexeme.ref !== scope.subjectId) return { pieces: whole(pattern), rivals: [] };
  const inDictionary = () =>
    best(
      [...matchDictionary(text), ...(/^[おご][^ぁ-ゖ]/.test(text) ? matchDictionary(text.slice(1)) : [])],
      atoms,
      scope,
      around,
    ).sort((a, b) => (a.lexeme.entry?.priority ?? 0) - (b.lexeme.entry?.priority ?? 0))[0];
  if (match) {
    // A kana word that the course lacks must not pass for a course word that only sounds the same.
    const isDoubtful =
      !around.hint &&
      match.lexeme.ref !== scope.subjectId &&
      match.lexeme.planned &&
      (match.oddness >= 3 || match.steps >= 4);
    const other = isDoubtful && scope.usesDictionary ? inDictionary() : undefined;
    const isBetter = other && other.steps === 0 && other.oddness === 0 && other.lexeme.entry !== match.lexeme.entry;
    return {
      pieces: whole(isBetter ? other : match),
      rivals: rivals.filter(({ lexeme }) => lexeme.planned && match.lexeme.planned),
    };
  }

  const split = linkSplit(atoms, scope, around, 3);
  const onlyEndings = split?.filter(({ match: each }) => each.lexeme.kind !== "function").length === 1;
  const entry = scope.usesDictionary ? inDictionary() : undefined;
  const prefersEntry = entry && (!split || !onlyEndings || (entry.steps === 0 && entry.oddness === 0 && isKana(text)));
  return { pieces: prefersEntry ? whole(entry) : split, rivals: [] };
}
