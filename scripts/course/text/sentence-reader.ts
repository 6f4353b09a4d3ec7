import type { StationId } from "@/schema/constants";
import type { Glossary, Localized, Sentence, Token } from "@/schema/course";
import type { Field } from "../content/field";
import { readWordNotation } from "../content/syllabus";
import { readTranslation } from "../content/translation";
import { annotations, plain, reading, rubyFaults } from "../japanese/ruby";
import { hiragana, isKana } from "../japanese/script";
import { lookUp, readingsOf, wordClassOf } from "../reference/dictionary";
import { type Morpheme, readingBetween } from "./analyser";
import { type Course, isTrilingual } from "./course";
import { type Lexeme, Lexicon, type Match, shortSense } from "./lexicon";
import { linkToken, type Piece } from "./linker";
import { type Atom, bareRuby, splitTokens, textOf } from "./notation";

/** Reads the Japanese of one file: links each token, checks its reading, and gathers the glossary. */
export class SentenceReader {
  readonly glossary: Glossary = {};
  private readonly local = new Lexicon();
  private readonly checked: Set<string>;
  private readonly disputed = new Map<string, string>();
  private readonly trilingual: boolean;

  constructor(
    private readonly course: Course,
    private readonly file: Field,
    station: StationId,
    private readonly order: number,
  ) {
    this.trilingual = isTrilingual(station);
    this.checked = new Set(file.get("checked").words);
    for (const [written, field] of file.get("glosses").entries) {
      const { text, wordClass } = readWordNotation(written, field);
      const entry = lookUp(plain(text)).find((each) =>
        each.readings.some((form) => hiragana(form.text) === reading(text)),
      );
      this.local.add({
        ref: `gloss:${text}`,
        kind: "extra",
        text,
        wordClass: wordClass ?? (entry && wordClassOf(entry)),
        meaning: this.translation(field),
      });
    }
  }

  translation(field: Field): Localized {
    return readTranslation(field, this.trilingual ? "all" : "english");
  }

  /** Japanese that is shown as written and not linked. */
  ruby(field: Field, source = field.text): string {
    for (const fault of rubyFaults(bareRuby(source).replace(/\b[A-Z]\b/g, ""))) field.report(fault);
    return bareRuby(source);
  }

  /** Adds the lexeme to the glossary and returns its key. */
  gloss({ ref, kind, text, wordClass, meaning, entry }: Lexeme): string {
    const fallback = { en: entry ? shortSense(entry) : "" };
    this.glossary[ref] ??= { kind, text, meaning: meaning ?? this.course.meanings.get(ref) ?? fallback, wordClass };
    return ref;
  }

  /** The words among the tokens that this chapter has not reached. */
  untaught(tokens: Token[]): string[] {
    return tokens.flatMap(({ ref = "", text }, index) => {
      const later = (this.course.lexemes.get(ref)?.planned?.chapter.order ?? 0) > this.order;
      return (later || this.glossary[ref]?.kind === "extra") && tokens[index - 1]?.ref !== ref ? [plain(text)] : [];
    });
  }

  /** Reads the one `Japanese: translation` of a field. */
  pair(field: Field, subjectId?: string): Sentence {
    const [source = "", translation = field] = field.entries[0] ?? [];
    const earlier = source && this.course.earlierUse(source, translation);
    if (earlier) translation.report(`this sentence is already at ${earlier}`);
    const tokens = this.tokens(source, translation, subjectId);
    const untaught = [...new Set(this.untaught(tokens))];
    const most = this.trilingual ? 2 : 3;
    if (untaught.length > most) translation.report(`more than ${most} untaught words: ${untaught.join(" ")}`);
    return { tokens, translation: this.translation(translation) };
  }

  tokens(source: string, field: Field, subjectId?: string): Token[] {
    const faults = rubyFaults(bareRuby(source));
    for (const fault of faults) field.report(fault);
    if (faults.length > 0) return [];
    const written = splitTokens(source);
    const morphemes = this.course.analyse(written.map(({ atoms }) => plain(textOf(atoms))).join(""));
    const scope = {
      lexicons: [this.local, this.course.lexicon],
      order: this.order,
      usesDictionary: !this.trilingual,
      subjectId,
    };
    let start = 0;
    return written.flatMap(({ atoms, isPunctuation, hint }, index): Token[] => {
      const [text, from] = [textOf(atoms), start];
      start += plain(text).length;
      if (isPunctuation) return builtTokens(atoms);
      const before = written[index - 1];
      const previous = before && !before.isPunctuation ? textOf(before.atoms) : undefined;
      const { pieces, rivals } = linkToken(atoms, scope, {
        previous,
        hint,
        morpheme: morphemes.find((each) => each.start === from),
      });
      if (rivals.length > 0)
        field.report(
          `${text} is ambiguous: write ${[pieces?.[0]?.match, ...rivals].map((each) => `${text}=${spellingFor(each)}`).join(" or ")}`,
        );
      this.checkReading(text, pieces, morphemes, from, field);
      const point = this.course.lexemes.get(subjectId ?? "");
      // Kana inside a grammar pattern that only sound like a word, as たび sounds like 旅, belong to the pattern.
      const isSoundAlike = pieces?.some(
        ({ match }) => match.oddness >= 3 || (match.lexeme.kind === "extra" && isKana(text)),
      );
      const isPattern =
        point?.grammarId &&
        atoms.some(({ focus }) => focus) &&
        (!pieces || (isSoundAlike && plain(point.text).includes(text)));
      if (isPattern) return builtTokens(atoms, this.gloss(point));
      if (pieces)
        return pieces.flatMap((piece) => builtTokens(piece.atoms, this.glossIn(piece.match.lexeme, text, field)));
      field.report(`${text} links to nothing: split it, reword, or add it to glosses`);
      return builtTokens(atoms);
    });
  }

  /** Reports every disputed reading on one line, ready to paste into `checked`. */
  reportDisputes(): void {
    if (this.disputed.size === 0) return;
    const list = [...this.disputed].map(([text, note]) => `${text} (${note})`).join(", ");
    this.file.get("checked").report(`the analysers disagree; fix each, or add it to checked: ${list}`);
  }

  private glossIn(lexeme: Lexeme, text: string, field: Field): string {
    const isAbove = lexeme.planned && !isTrilingual(lexeme.planned.chapter.station);
    if (this.trilingual && isAbove && !this.course.meanings.has(lexeme.ref))
      field.report(`${text} has no translation yet: reword, or add it to glosses`);
    return this.gloss(lexeme);
  }

  private checkReading(
    text: string,
    pieces: Piece[] | undefined,
    morphemes: Morpheme[],
    from: number,
    field: Field,
  ): void {
    const runs = annotations(text).map(({ base, kana }) => `${base}[${kana}]`);
    if (runs.length === 0 || this.checked.has(text) || runs.every((run) => this.checked.has(run))) return;
    const analysed = readingBetween(morphemes, from, from + plain(text).length);
    if (analysed === reading(text)) return;
    if (pieces?.every(({ atoms, match }) => annotations(textOf(atoms)).length === 0 || isBeyondDoubt(match))) return;
    if (!this.disputed.has(text)) this.disputed.set(text, `line ${field.line}, ${analysed ?? "?"}`);
  }
}

const spellingFor = (match: Match | undefined) =>
  match?.lexeme.entry?.spellings[0]?.text ?? plain(match?.lexeme.text ?? "");

/** A cast name, or a spelling that JMdict usually reads in only this way. */
function isBeyondDoubt({ lexeme, base }: Match): boolean {
  if (lexeme.kind === "name") return true;
  const entries = lookUp(base.spelling);
  const common = entries.filter((entry) => entry.spellings.some((form) => form.common && form.text === base.spelling));
  const usual = (common.length > 0 ? common : entries).map((entry) =>
    hiragana(readingsOf(entry, base.spelling)[0]?.text ?? ""),
  );
  return usual.length > 0 && usual.every((kana) => kana === base.kana);
}

/** One token, or two or three with the same link where the focus begins or ends inside it. */
function builtTokens(atoms: Atom[], ref?: string): Token[] {
  const tokens: Token[] = [];
  for (const { text, focus } of atoms) {
    const last = tokens.at(-1);
    if (last && !!last.focus === focus) last.text += text;
    else tokens.push({ text, ref, focus: focus || undefined });
  }
  return tokens;
}
