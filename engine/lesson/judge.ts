import type { Ruby } from "@/schema/course";
import { foldKatakana } from "../kana";
import { isVerbGroupSlip, markTypedAnswer, type TypedSlip } from "../marking";
import { readingOf } from "../ruby";
import { isAcceptedOrder } from "./grammar-questions";
import type { Question, Rival, TypedQuestion } from "./steps";

export type Response =
  | { kind: "choice"; index: number }
  | { kind: "typed"; text: string }
  | { kind: "order"; tiles: Ruby[] }
  | { kind: "match"; missedIds: string[] }
  | { kind: "unsure" };

export type Verdict = {
  correct: boolean;
  response: Response;
  missedIds: string[];
  slip?: TypedSlip;
  /** A typed answer in kana. */
  given?: string;
  /** A real answer to another question, which is neither right nor a miss. */
  anotherTry?: Rival["reason"];
};

export function judge(question: Question, response: Response): Verdict {
  const verdict = (correct: boolean, more: Partial<Verdict> = {}): Verdict => ({
    correct,
    response,
    missedIds: correct ? [] : [question.itemId],
    ...more,
  });
  if (question.kind === "choice" && response.kind === "choice") {
    return verdict(response.index === question.answer, { slip: question.options[response.index]?.slip });
  }
  if (question.kind === "order" && response.kind === "order") {
    return isAcceptedOrder(question.accepted, response.tiles) ? verdict(true) : verdict(false, { slip: "word-order" });
  }
  if (question.kind === "match" && response.kind === "match") {
    return verdict(response.missedIds.length === 0, { missedIds: response.missedIds });
  }
  if (question.kind === "typed" && response.kind === "typed") {
    const { correct, ...more } = judgeTyped(question, response.text);
    return verdict(correct, more);
  }
  return verdict(false);
}

function judgeTyped(question: TypedQuestion, text: string): Pick<Verdict, "correct" | "slip" | "given" | "anotherTry"> {
  const mark = markTypedAnswer(text, question.accepted);
  if (mark.correct) return mark;
  const isTyped = ({ answer }: { answer: string }) => markTypedAnswer(text, [answer]).correct;
  const rival = question.rivals.find(isTyped);
  if (rival) return { correct: false, given: mark.given, anotherTry: rival.reason };

  const { from } = question.prompt;
  const wrongGroup = from && isVerbGroupSlip(mark.given, foldKatakana(question.accepted[0] ?? ""), readingOf(from));
  const particle = question.slip === "particle" && mark.given.length <= 2 ? question.slip : undefined;
  return { ...mark, slip: wrongGroup ? "verb-group" : (question.traps.find(isTyped)?.slip ?? mark.slip ?? particle) };
}
