import { soundOf } from "@/engine/kana";
import { judge } from "@/engine/lesson/judge";
import { readingOf, rubyOf, spellingOf } from "@/engine/ruby";
import { LANGUAGES } from "@/schema/constants";
import { responseTo } from "@/scripts/simulate/answers";

const senses = (text) =>
  text
    .toLowerCase()
    .replace(/\(.*?\)/g, "")
    .split(/[;,၊]/)
    .map((sense) => sense.trim())
    .filter(Boolean);
const shown = (option, language) =>
  option.tokens ? rubyOf(option.tokens).replace(/ /g, "") : (option.text[language] ?? option.text.en);
const ABOUT_ONE_ITEM = [
  "word-meaning",
  "hear-word",
  "meaning-word",
  "fill-gap",
  "kana-sound",
  "hear-kana",
  "kanji-meaning",
  "meaning-kanji",
];

/** What is unfair about a question, judged without the composer's own tests of likeness. */
export function faultsIn(question, { items, glossary }, knows) {
  const faults = [];
  const check = (holds, fault) => holds || faults.push(`${question.itemId} ${question.exercise}: ${fault}`);
  check(judge(question, responseTo(question, true)).correct, "its right answer is refused");
  check(!judge(question, responseTo(question, false)).correct, "a wrong answer passes");

  const { sentence, lines, gap } = question.prompt;
  for (const { ref } of [...(sentence?.tokens ?? []), ...(lines ?? []).flatMap((line) => line.tokens)]) {
    check(!ref || glossary[ref]?.meaning.en, `${ref} has no gloss`);
  }
  check(!gap || sentence.tokens.some((token) => token.focus), "it has no gap");
  if (question.exercise === "hear-sentence") {
    check(
      question.reveal.sentence.tokens.every(({ ref }) => glossary[ref]?.kind !== "word" || knows(ref)) ||
        question.retry,
      "it says an untaught word",
    );
  }
  if (question.kind === "order")
    check(
      !judge(question, { kind: "order", tiles: question.tiles }).correct || question.accepted.length > 1,
      "its tiles come in order",
    );
  if (question.kind === "typed")
    check(/^[ぁ-ヺー]+$/.test(question.accepted[0].replace(/[、。]/g, "")), `${question.accepted[0]} cannot be typed`);
  if (["kana-sound", "kanji-reading", "type-word"].includes(question.exercise))
    check(question.hidesReading && !question.prompt.clip, "it gives the reading away");
  if (question.kind !== "choice") return faults;

  const { options, answer } = question;
  check(options.length >= 2, "it has one option");
  for (const language of LANGUAGES) {
    check(
      new Set(options.map((option) => shown(option, language))).size === options.length,
      `two options are the same in ${language}`,
    );
  }
  const item = items.get(question.itemId)?.item;
  for (const { belongsTo: other } of ABOUT_ONE_ITEM.includes(question.exercise) ? options : []) {
    if (!other || item.sample) continue;
    check(soundOf(readingOf(other.text)) !== soundOf(readingOf(item.text)), `${other.text} sounds the same`);
    for (const language of LANGUAGES.filter((each) => other.meaning[each])) {
      check(
        !senses(other.meaning[language]).some((sense) => senses(item.meaning[language]).includes(sense)),
        `${other.text} means the same in ${language}`,
      );
    }
    if (item.type === "kana") check(knows(`kana:${other.text}`), `${other.text} is untaught`);
    if (item.type === "word")
      check(
        Object.entries(glossary).some(([id, { text }]) => text === other.text && knows(id)),
        `${other.text} is untaught`,
      );
  }
  if (question.exercise === "kanji-reading") {
    const word = Object.values(glossary).find(
      ({ text, otherReadings }) => text === question.prompt.glyph && otherReadings,
    );
    check(
      !options.some((option, index) => index !== answer && word?.otherReadings.includes(spellingOf(shown(option)))),
      "another option is a real reading",
    );
  }
  return faults;
}
