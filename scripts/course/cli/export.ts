import { focusOf, readingOf, rubyOf, spellingOf, withoutReadings } from "@/engine/ruby";
import type { Chapter, Exercise, Item, Localized, Phrase, Sentence, Text } from "@/schema/course";
import { readOutlines, readShard } from "../built";

const japanese = (ruby: string) => ({ japanese: spellingOf(ruby), reading: readingOf(ruby) });
const sentence = ({ tokens, translation }: Sentence) => ({ ...japanese(rubyOf(tokens)), translation });
const phrase = (value: Phrase) => ("tokens" in value ? japanese(rubyOf(value.tokens)) : value);
const prose = (text: Localized) =>
  Object.fromEntries(
    Object.entries(text).map(([language, value]) => [language, withoutReadings(value).replace(/[<>]/g, "")]),
  );

const exercise = ({ sentence: whole, ...details }: Exercise) => ({
  ...details,
  ...sentence(whole),
  answer: spellingOf(focusOf(whole)),
});

function describeItem(item: Item) {
  const head = {
    front: spellingOf(item.text),
    reading: readingOf(item.text),
    sourceRef: null,
    meaning: item.meaning,
    examples: [],
    questions: [],
  };
  switch (item.type) {
    case "kana":
      return { ...head, reading: item.meaning.en, hint: prose(item.hint) };
    case "word":
      return { ...head, sourceRef: item.sourceRef, wordClass: item.wordClass, examples: [sentence(item.example)] };
    case "kanji":
      return {
        ...head,
        reading: item.readings.map(({ reading }) => reading).join("、"),
        sourceRef: item.sourceRef,
        parts: item.parts,
        story: prose(item.story),
      };
    case "grammar": {
      const { formation, explanation, mistake, neighbour } = item;
      return {
        ...head,
        formation,
        explanation,
        mistake,
        neighbour,
        examples: item.examples.map(sentence),
        questions: item.exercises.map(exercise),
      };
    }
  }
}

function describeText({ title, lines, questions }: Text) {
  const whole = lines.map(({ tokens }) => rubyOf(tokens)).join("");
  return {
    front: spellingOf(whole),
    reading: readingOf(whole),
    sourceRef: null,
    meaning: title,
    examples: lines.map((line) => ({ speaker: line.speaker, ...sentence(line) })),
    questions: questions.map(({ ask, right, wrong, evidence }) => ({
      ask: phrase(ask),
      right: phrase(right),
      wrong: wrong.map(phrase),
      evidence: evidence + 1,
    })),
  };
}

// A reader such as `head` may stop early.
process.stdout.on("error", () => process.exit());

for (const { id: station, chapters } of readOutlines()) {
  for (const { id: chapter, lessons } of chapters) {
    const { items, texts, glossary } = readShard<Chapter>(chapter);
    const entries = new Map([...items, ...texts].map((entry) => [entry.id, entry]));
    for (const entry of lessons.flatMap((lesson) => lesson.items.flatMap((id) => entries.get(id) ?? []))) {
      const words =
        entry.type === "kanji"
          ? entry.readings.flatMap((each) => each.words.flatMap((ref) => glossary[ref] ?? []))
          : undefined;
      const examples = words && {
        examples: words.map(({ text, meaning }) => ({ ...japanese(text), translation: meaning })),
      };
      const details = "lines" in entry ? describeText(entry) : describeItem(entry);
      console.log(JSON.stringify({ type: entry.type, id: entry.id, station, chapter, ...details, ...examples }));
    }
  }
}
