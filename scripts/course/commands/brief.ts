// Prints what the writer of a chapter needs to know.
import { parseArgs } from "node:util";
import type { Localized } from "@/schema/course";
import { Course } from "../content/course";
import type { ChapterPlan, PlannedWord } from "../content/syllabus";
import { hasAllLanguages } from "../content/translation";
import { plain } from "../japanese/ruby";
import { commonVariant } from "../japanese/script";
import { CONTENT } from "../paths";
import { joyoKanji } from "../reference/kanji";
import { fail } from "./report";

const { positionals, values } = parseArgs({ allowPositionals: true, options: { known: { type: "boolean" } } });
const course = new Course(CONTENT);
const { chapters } = course.syllabus;
const plan = chapters.find(({ id }) => id === positionals[0]) ?? fail("Usage: course:brief -- <chapter id> [--known]");

const show = (name: Localized) => (hasAllLanguages(plan.station) ? `${name.en} | ${name.id} | ${name.my}` : name.en);

function describeWord({ text, wordClass, entry }: PlannedWord): string {
  const classes = [wordClass, ...entry.mainClasses.filter((code) => code === "vt" || code === "vi")];
  const senses = entry.senses.slice(0, 3).map((sense) => sense.split("; ").slice(0, 2).join(", "));
  return `${text} (${classes.join(" ")}) ${senses.join(" / ")}`;
}

function describeKanji(char: string): string {
  const parts = course.parts().of(char);
  const ownName = course.parts().nameOf(char);
  const word = course.syllabus.words.find(({ text }) => commonVariant(text).includes(commonVariant(char)));
  return [
    `${char} ${joyoKanji().get(char)?.meanings.slice(0, 3).join(", ")}`,
    word && `in ${plain(word.text)}`,
    ownName && `named <${show(ownName)}>`,
    parts.length > 0 ? parts.map(({ part, name }) => `${part} <${show(name)}>`).join(" ") : "a picture with no parts",
  ]
    .filter(Boolean)
    .join("; ");
}

const describeKnown = ({ id, words, grammar }: ChapterPlan) =>
  `${id} ${words.map(({ text }) => plain(text)).join(" ")} | ${grammar.map(({ pattern }) => plain(pattern)).join("; ")}`;

const sections: [string, string[]][] = [
  ["Taught earlier", values.known ? chapters.slice(0, plan.order).map(describeKnown) : []],
  [plan.id, [plan.title.en, plan.goal.en]],
  ["Kana", plan.kana.map((row) => row.join(" "))],
  ["Words", plan.words.map(describeWord)],
  ["Words that the syllabus must fix", plan.unresolved],
  ["Kanji", plan.kanji.map(describeKanji)],
  ["Grammar", plan.grammar.map(({ key, pattern }) => `${key}: ${pattern}`)],
];
for (const [heading, lines] of sections) if (lines.length > 0) console.log([`# ${heading}`, ...lines].join("\n"));
