import type { BankQuestion, Line, Phrase, Text, TextQuestion } from "@/schema/course";
import { unique } from "../collections";
import type { Piece } from "../linking/choose";
import type { Field } from "./field";
import { readTranslation } from "./translation";
import { Writing } from "./writing";

const UNTAUGHT_SHARE = 0.05;

export const phraseText = (phrase: Phrase) =>
  "tokens" in phrase ? phrase.tokens.map(({ text }) => text).join("") : phrase.en;

type ReadLine = { line: Line; pieces: Piece[]; voice?: string };

function readLine(field: Field, writing: Writing, audio?: string): ReadLine {
  const { source, translation } = field.text ? { source: field.text, translation: undefined } : writing.pair(field);
  const [, paragraph, name, japanese = ""] = /^(¶)?\s*(?:\(([a-z-]+)\))?(.*)$/s.exec(source) ?? [];
  const speaker = name ? writing.course.cast().get(name) : undefined;
  if (audio && !speaker?.voice) field.report("start the line with a (speaker) who has a voice in cast.yaml");
  if (!audio && name) field.report("only dialogues and listening questions have speakers");
  const { tokens, pieces } = writing.link(field, japanese);
  const opensParagraph = (paragraph && !audio) || undefined;
  return {
    line: { tokens, translation, audio, speaker: speaker && writing.use(speaker.lexeme), opensParagraph },
    pieces,
    voice: speaker?.voice,
  };
}

/** `grace` is how many untaught words are let through however short the text is. */
function readLines(field: Field, id: string, writing: Writing, spoken: boolean, grace: number): ReadLine[] {
  const lines = field.get("lines").items.map((line, n) => readLine(line, writing, spoken ? `${id}/${n}` : undefined));
  const pieces = lines.flatMap((line) => line.pieces);
  const total = Writing.uses(pieces).length;
  const untaught = writing.untaught(pieces);
  const allowed = Math.max(grace, Math.floor(total * UNTAUGHT_SHARE));
  if (untaught.length > allowed)
    field.report(
      `${untaught.length} of ${total} tokens are untaught, and ${allowed} may be: ${writing.listWords(untaught)}`,
    );
  return lines;
}

/** The voice of each speaker, in alphabetical order. */
const voicesOf = (lines: ReadLine[]) =>
  [...new Map(lines.filter(({ voice }) => voice).map(({ line, voice }) => [line.speaker, voice])).values()].sort();

function readQuestion(field: Field, lineCount: number, writing: Writing): TextQuestion {
  const right = writing.phrase(field.get("right"));
  const wrong = field.get("wrong").items.map((option) => writing.phrase(option));
  const options = [right, ...wrong];
  for (const language of ["en", "id", "my"] as const) {
    const shown = options.map((option) => ("tokens" in option ? phraseText(option) : (option[language] ?? option.en)));
    if (unique(shown).length < shown.length) field.report("two options are the same");
  }
  if (unique(options.map((option) => "tokens" in option)).length > 1)
    field.report("the options mix Japanese with translations");
  const evidence = field.get("evidence");
  const line = Number(evidence.text);
  if (evidence.text && !(Number.isInteger(line) && line >= 1 && line <= lineCount))
    evidence.report(`evidence is one line number from 1 to ${lineCount}`);
  return { ask: writing.phrase(field.get("ask")), right, wrong, evidence: line - 1 };
}

export function readTexts(chapterId: string, type: Text["type"], writing: Writing): Text[] {
  return writing.file.get(`${type}s`).entries.map(([key, field]) => {
    const id = `${type}:${chapterId}-${key}`;
    const lines = readLines(field, id, writing, type === "dialogue", 0);
    if (type === "dialogue" && voicesOf(lines).join() !== "female,male")
      field.report("a dialogue has one female and one male speaker");
    return {
      type,
      id,
      title: readTranslation(field.get("title"), "all"),
      scene: field.get("scene").text || undefined,
      lines: lines.map(({ line }) => line),
      questions: field.get("questions").items.map((question) => readQuestion(question, lines.length, writing)),
    };
  });
}

export function readBank(station: string, skill: "reading" | "listening", writing: Writing): BankQuestion[] {
  return writing.file.get(skill).items.map((field, n) => {
    const id = `exam:${station}-${skill}-${n + 1}`;
    const lines = readLines(field, id, writing, skill === "listening", writing.allowance);
    const voices = voicesOf(lines);
    if (unique(voices).length < voices.length) field.report("two speakers have the same voice");
    return { id, lines: lines.map(({ line }) => line), question: readQuestion(field, lines.length, writing) };
  });
}
