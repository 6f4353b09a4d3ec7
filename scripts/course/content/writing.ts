import type { StationId } from "@/schema/constants";
import type { Glossary, Localized, Mistake, Phrase, Ruby, Sentence, Token } from "@/schema/course";
import { unique } from "../collections";
import type { Analyser } from "../japanese/analyser";
import { lengthOf, type Notation, parseNotation } from "../japanese/notation";
import { compact, plain, rubyFaults, rubyUnits } from "../japanese/ruby";
import { hasJapanese } from "../japanese/script";
import { isTaught, type Piece } from "../linking/choose";
import { findInDictionary, glossOf, type Lexeme, Lexicon } from "../linking/lexicon";
import { Linker } from "../linking/linker";
import { disputedReadings } from "../linking/readings";
import { withoutAffixMark } from "../reference/resolve-word";
import type { Course } from "./course";
import type { Field } from "./field";
import { readWordNotation } from "./syllabus";
import { hasAllLanguages, type Languages, readTranslation } from "./translation";

export type Linked = { tokens: Token[]; pieces: Piece[]; focus: Notation["focus"] };

/** Cuts the pieces again wherever the focus starts or ends inside one. */
export function tokensOf(pieces: Piece[], focus: Notation["focus"]): Token[] {
  return pieces.flatMap(({ text, start, match }) => {
    const tokens: Token[] = [];
    let offset = start;
    for (const unit of rubyUnits(text)) {
      const focused = focus.some(([from, to]) => from <= offset && offset < to) || undefined;
      const last = tokens.at(-1);
      if (last && last.focus === focused) last.text += unit;
      else tokens.push({ text: unit, ref: match?.lexeme.ref, focus: focused });
      offset += lengthOf(unit);
    }
    return tokens;
  });
}

/** Reads the Japanese and the translations of one file, and gathers the glossary that they need. */
export class Writing {
  readonly glossary: Glossary = {};
  readonly languages: Languages;
  /** How many untaught words one sentence may have. */
  readonly allowance: number;
  private readonly linker: Linker;
  private readonly checked: Set<string>;
  private readonly disputes = new Map<Ruby, { line: number; heard: string }>();

  constructor(
    readonly course: Course,
    private readonly analyse: Analyser,
    readonly file: Field,
    station: StationId,
    readonly order: number,
  ) {
    const isEarly = hasAllLanguages(station);
    this.languages = isEarly ? "all" : "english";
    this.allowance = isEarly ? 1 : 2;
    this.checked = new Set(file.get("checked").words);
    const lexicons = [course.lexicon(), new Lexicon(this.readGlosses())];
    this.linker = new Linker({ lexicons, order, kanaOnly: station === "FOOT", mayUseDictionary: !isEarly });
  }

  private readGlosses(): Lexeme[] {
    return this.file.get("glosses").entries.map(([written, field]) => {
      const { text, wordClass } = readWordNotation(compact(written), field);
      const meaning = this.translation(field);
      const [only, other] = findInDictionary(withoutAffixMark(text));
      const entry = other ? undefined : only?.lexeme.entry;
      return {
        ref: `extra:${text}`,
        source: "gloss",
        text,
        wordClass: wordClass ?? (entry && only?.lexeme.wordClass),
        entry,
        meaning: () => meaning,
      };
    });
  }

  translation(field: Field): Localized {
    return readTranslation(field, this.languages);
  }

  use(lexeme: Lexeme): string {
    this.glossary[lexeme.ref] ??= glossOf(lexeme);
    return lexeme.ref;
  }

  /** Japanese that is shown but not linked, such as a wrong option. */
  ruby(field: Field, text = field.text): Ruby {
    for (const fault of rubyFaults(text, "translation")) field.report(fault);
    return compact(text);
  }

  private pieces(field: Field, notation: Notation, subject?: Lexeme): Piece[] {
    const morphemes = this.analyse(notation.tokens.map(({ text }) => plain(text)).join(""));
    const pieces = this.linker.link(notation, morphemes, subject);
    for (const { piece, heard } of disputedReadings(pieces, morphemes)) {
      const written = notation.tokens.filter((token) => token.start <= piece.start).at(-1)?.text;
      const isChecked = [piece.text, piece.match?.base, written].some((text) => text && this.checked.has(text));
      if (!isChecked && !this.disputes.has(piece.text)) this.disputes.set(piece.text, { line: field.line, heard });
    }
    return pieces;
  }

  link(field: Field, source: string, subject?: Lexeme): Linked {
    const notation = parseNotation(source);
    for (const fault of notation.faults) field.report(fault);
    // Without its readings a sentence would raise the same fault again for every word.
    const pieces: Piece[] = notation.faults.length > 0 ? notation.tokens : this.pieces(field, notation, subject);
    for (const { match, problem } of pieces) {
      if (problem) field.report(problem);
      if (match) this.use(match.lexeme);
    }
    return { tokens: tokensOf(pieces, notation.focus), pieces, focus: notation.focus };
  }

  /** One piece for each use of a word, although the word may have been written as several tokens. */
  static uses(pieces: Piece[]): Lexeme[] {
    return pieces.flatMap(({ match }, n) => (match && match !== pieces[n - 1]?.match ? [match.lexeme] : []));
  }

  untaught(pieces: Piece[]): Lexeme[] {
    return Writing.uses(pieces).filter((lexeme) => !isTaught(lexeme, this.order));
  }

  listWords(lexemes: Lexeme[]): string {
    const { chapters } = this.course.syllabus;
    const label = ({ text, order }: Lexeme) => plain(text) + (order === undefined ? "" : `(${chapters[order]?.id})`);
    return unique(lexemes.map(label)).join(" ");
  }

  /** A sentence that stands alone, which may have only a few words that are not taught yet. */
  example(field: Field, source: string, subject?: Lexeme): Linked {
    const linked = this.link(field, source, subject);
    const untaught = this.untaught(linked.pieces);
    if (unique(untaught.map(({ ref }) => ref)).length > this.allowance)
      field.report(`at most ${this.allowance} of these may be untaught: ${this.listWords(untaught)}`);
    return linked;
  }

  /** Reads `Japanese: translation`. */
  pair(field: Field): { source: string; translation: Localized } {
    const [source = "", translation = field.get("")] = field.entries[0] ?? [];
    return { source, translation: this.translation(translation) };
  }

  phrase(field: Field): Phrase {
    const outsideReadings = field.text.replace(/[^\s[\]]*\[[^\]]*\]/g, "あ");
    if (!field.text.includes("|") && !/[A-Za-z]{2}/.test(outsideReadings)) {
      if (hasJapanese(outsideReadings)) return { tokens: this.example(field, field.text).tokens } satisfies Sentence;
      return { en: field.text, id: field.text, my: field.text };
    }
    return this.translation(field);
  }

  mistake(field: Field): Mistake {
    const right = parseNotation(field.get("right").text);
    if (right.faults.length === 0) this.pieces(field.get("right"), right);
    return readMistake(field, this.languages);
  }

  /** Reports what can be known only when the whole file has been read. */
  finish(): void {
    for (const { field, other } of this.course.repeats())
      if (field.file === this.file.file) field.report(`repeats ${other.place}`);
    if (this.disputes.size === 0) return;
    const doubts = [...this.disputes].map(([text, { line, heard }]) => `${text} ${heard} :${line}`);
    this.file.problems.push({
      file: this.file.file,
      line: Math.min(...[...this.disputes.values()].map(({ line }) => line)),
      message: `the analyser reads these otherwise: ${doubts.join(", ")}\n  add those that are right to checked: ${[...this.disputes.keys()].join(" ")}`,
    });
  }
}

export function readMistake(field: Field, languages: Languages): Mistake {
  const [wrong = "", right = ""] = ["wrong", "right"].map((key) => {
    for (const fault of rubyFaults(field.get(key).text, "translation")) field.get(key).report(fault);
    return compact(field.get(key).text.replace(/=[#\p{Script=Han}][^\s。、>]*/gu, ""));
  });
  if (wrong && wrong === right) field.report("the wrong and right forms are the same");
  return { wrong, right, why: readTranslation(field.get("why"), languages) };
}
