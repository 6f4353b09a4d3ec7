import { readFileSync } from "node:fs";
import { parseArgs } from "node:util";
import { grammarQuestion } from "@/engine/lesson/grammar-questions";
import { judge, type Response } from "@/engine/lesson/judge";
import type { Option, Question } from "@/engine/lesson/steps";
import { textQuestion } from "@/engine/lesson/text-questions";
import { seededRandom } from "@/engine/random";
import { replaceFocus, rubyOf, spellingOf, withoutReadings } from "@/engine/ruby";
import type { Chapter, ExamBank, Line, Phrase, Token } from "@/schema/course";
import { Course } from "../text/course";
import { sourcesOf } from "../text/sources";

const LETTERS = "abcd";

/** The questions exactly as the app asks them. */
function questionsIn(built: Chapter | ExamBank): Question[] {
  const random = seededRandom(built.id);
  const questions =
    "items" in built
      ? [
          ...built.items.flatMap((item) =>
            item.type === "grammar" ? item.exercises.map((exercise) => grammarQuestion(item, exercise, random)) : [],
          ),
          ...built.texts.flatMap(({ id, lines, questions: asked }) =>
            asked.map((question) => textQuestion(id, lines, question, random)),
          ),
        ]
      : [...built.reading, ...built.listening].map(({ id, lines, question }) =>
          textQuestion(id, lines, question, random),
        );
  return questions.flatMap((question) => question ?? []);
}

const written = (tokens: Token[]) => spellingOf(rubyOf(tokens));
const show = (value: Option | Phrase) =>
  "tokens" in value ? written(value.tokens) : withoutReadings("text" in value ? value.text.en : value.en);
const showLine = ({ speaker, tokens }: Line) => (speaker ? `(${speaker.replace("name:", "")})` : "") + written(tokens);

function describe(question: Question): string {
  const { sentence, gap, from, ask, meaning } = question.prompt;
  const shown = sentence && written((gap ? replaceFocus(sentence, "＿") : sentence).tokens);
  // Options that differ only in their readings need them.
  const options = question.kind === "choice" ? question.options : [];
  const alike = new Set(options.map(show)).size < options.length;
  const parts = [
    question.exercise === "spot-error" && "which part is wrong:",
    ask && show(ask),
    shown,
    (sentence?.translation ?? meaning)?.en,
    from && `type from ${spellingOf(from)}`,
    ...options.map(
      (option, index) => `${LETTERS[index]}) ${alike && "tokens" in option ? rubyOf(option.tokens) : show(option)}`,
    ),
    ...(question.kind === "order" ? question.tiles.map((tile, index) => `${index + 1}) ${spellingOf(tile)}`) : []),
  ];
  return parts.filter(Boolean).join(" ");
}

function responseOf(question: Question, text: string): Response {
  if (question.kind === "order")
    return { kind: "order", tiles: [...text].map((digit) => question.tiles[Number(digit) - 1] ?? "") };
  return question.kind === "choice" ? { kind: "choice", index: LETTERS.indexOf(text) } : { kind: "typed", text };
}

function keyOf(question: Question): string {
  if (question.kind === "choice") return LETTERS[question.answer] ?? "";
  return question.kind === "match"
    ? ""
    : question.accepted.map((each) => spellingOf([each].flat().join(""))).join(", ");
}

async function main() {
  const { values, positionals } = parseArgs({ allowPositionals: true, options: { answers: { type: "string" } } });
  const sources = sourcesOf(await Course.load());
  const questions = positionals.flatMap((name) => {
    const built = sources.get(name)?.().built;
    if (!built || !("glossary" in built)) throw new Error(`${name} is not a written chapter or exam`);
    return questionsIn(built as Chapter | ExamBank).map((question) => ({ name, question }));
  });

  if (!values.answers) {
    for (const [index, { question }] of questions.entries()) {
      const { lines } = question.prompt;
      if (lines && lines !== questions[index - 1]?.question.prompt.lines)
        console.log(`TEXT ${lines.map(showLine).join("")}`);
      console.log(index + 1, describe(question));
    }
    return;
  }

  const answers = new Map(
    [...readFileSync(values.answers, "utf8").matchAll(/(\d+)[ .:]+(\S+)/g)].map(([, number, given = ""]) => [
      Number(number),
      given.split(","),
    ]),
  );
  let differing = 0;
  for (const [index, { name, question }] of questions.entries()) {
    const given = answers.get(index + 1) ?? ["nothing"];
    if (given.every((text) => judge(question, responseOf(question, text)).correct)) continue;
    differing++;
    console.log(
      `${index + 1} ${name} ${question.itemId}: ${describe(question)}\n  you: ${given.join(", ")}; key: ${keyOf(question)}`,
    );
  }
  console.log(`${questions.length} questions, ${differing} differ`);
}

void main();
