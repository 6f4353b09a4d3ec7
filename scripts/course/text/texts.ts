import type { Line, Phrase, Text, TextQuestion } from "@/schema/course";
import type { Field } from "../content/field";
import { plain } from "../japanese/ruby";
import { hasJapanese } from "../japanese/script";
import type { Course } from "./course";
import type { SentenceReader } from "./sentence-reader";

const TAUGHT_SHARE = 0.95;
/** Shorter lines, such as はい、そうです, are bound to recur. */
const UNIQUE_FROM_LENGTH = 16;

function readPhrase(field: Field, reader: SentenceReader): Phrase {
  const isJapanese = hasJapanese(field.text) && !field.text.includes("|") && !/[a-z]{2,}(?![a-z]*\[)/.test(field.text);
  return isJapanese ? { tokens: reader.tokens(field.text, field) } : reader.translation(field);
}

export function readQuestion(field: Field, lineCount: number, reader: SentenceReader): TextQuestion {
  const options = [field.get("right"), ...field.get("wrong").items];
  if (new Set(options.map(({ text }) => text)).size < options.length) field.report("two options are the same");
  const evidence = Number(field.get("evidence").text) - 1;
  if (!Number.isInteger(evidence) || evidence < 0 || evidence >= lineCount)
    field.get("evidence").report(`evidence is one line number, from 1 to ${lineCount}`);
  const [right, wrong] = [
    readPhrase(field.get("right"), reader),
    field.get("wrong").items.map((option) => readPhrase(option, reader)),
  ];
  if (wrong.some((option) => "tokens" in option !== "tokens" in right))
    field.report("options are all Japanese or all translated");
  return { ask: readPhrase(field.get("ask"), reader), right, wrong, evidence };
}

/** Lines are `Japanese: translation`, or in an exam Japanese alone. Heard lines begin with a speaker. */
export function readLines(field: Field, id: string, isHeard: boolean, reader: SentenceReader, course: Course): Line[] {
  const voices = new Map<string, string>();
  const lines = field.items.map((item, index): Line => {
    const [written = item.text, translation] = item.entries[0] ?? [];
    const [, pilcrow, speaker, source = ""] = /^(¶\s*)?(?:\(([a-z-]+)\)\s*)?(.*)$/s.exec(written) ?? [];
    const earlier = plain(source).replace(/\s/g, "").length >= UNIQUE_FROM_LENGTH && course.earlierUse(source, item);
    if (earlier) item.report(`this sentence is already at ${earlier}`);
    const line = { tokens: reader.tokens(source, item), translation: translation && reader.translation(translation) };
    if (!isHeard) return { ...line, opensParagraph: pilcrow ? true : undefined };

    const [voice, member] = [course.cast.get(speaker ?? "").get("voice").text, course.lexemes.get(`name:${speaker}`)];
    if (!voice || !member) item.report("a spoken line starts with a voiced (speaker) from cast.yaml");
    else if ((voices.get(voice) ?? speaker) !== speaker)
      item.report(`${speaker} and ${voices.get(voice)} have the same voice`);
    else voices.set(voice, speaker ?? "");
    return { ...line, speaker: member && reader.gloss(member), audio: `${id}/${index}` };
  });
  if (isHeard && id.startsWith("dialogue:") && voices.size < 2)
    field.report("a dialogue has one female and one male speaker");
  return lines;
}

export function readText(type: Text["type"], id: string, field: Field, reader: SentenceReader, course: Course): Text {
  const lines = readLines(field.get("lines"), id, type === "dialogue", reader, course);
  const tokens = lines.flatMap((line) => line.tokens).filter((token) => token.ref);
  const untaught = reader.untaught(tokens);
  const allowed = Math.floor(tokens.length * (1 - TAUGHT_SHARE) + 1e-9);
  if (untaught.length > allowed)
    field.report(
      `under 95% taught: ${untaught.length} of ${tokens.length} words are not, and ${allowed} may be: ${untaught.join(" ")}`,
    );
  return {
    type,
    id,
    title: reader.translation(field.get("title")),
    scene: field.get("scene").text || undefined,
    lines,
    questions: field.get("questions").items.map((question) => readQuestion(question, lines.length, reader)),
  };
}
