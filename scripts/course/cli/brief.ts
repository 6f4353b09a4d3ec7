import { parseArgs } from "node:util";
import { plain } from "../japanese/ruby";
import { joyoKanji } from "../reference/kanji";
import { Course } from "../text/course";

async function main() {
  const { values, positionals } = parseArgs({ allowPositionals: true, options: { known: { type: "boolean" } } });
  const course = await Course.load();
  const { chapters } = course.syllabus;
  const plans = chapters.filter(({ id }) => positionals.includes(id));
  if (plans.length < Math.max(1, positionals.length)) throw new Error("Name chapters of the syllabus, such as n5-03");

  for (const earlier of values.known ? chapters.slice(0, plans[0]?.order) : []) {
    console.log(
      earlier.id,
      earlier.words.map(({ text }) => plain(text)).join(" "),
      "|",
      earlier.grammar.map(({ pattern }) => plain(pattern)).join(", "),
    );
  }
  for (const { id, title, goal, kana, words, kanji, grammar } of plans) {
    console.log(`\n# ${id} ${title.en}: ${goal.en}`);
    if (course.chapterFiles.has(id)) {
      console.log("This chapter already has a file. Do not write over it.");
    }
    for (const letters of kana) console.log("kana", letters.join(" "));
    for (const { text, wordClass, entry } of words)
      console.log(text, wordClass, entry.senses.slice(0, 2).join(" / ").slice(0, 60));
    for (const char of kanji) {
      const parts = course.partsOf(char).map(({ part, name }) => `${part} ${Object.values(name).join("|")}`);
      console.log(char, joyoKanji().get(char)?.meanings.slice(0, 3).join(", "), "=", parts.join(" + ") || "a picture");
    }
    for (const { key, pattern } of grammar) console.log(key, pattern);
  }
}

void main();
