import type { Response } from "@/engine/lesson/judge";
import type { Question } from "@/engine/lesson/steps";

/** A right answer to the question, or a wrong one. */
export function responseTo(question: Question, right: boolean): Response {
  switch (question.kind) {
    case "choice":
      return { kind: "choice", index: (question.answer + Number(!right)) % question.options.length };
    case "match":
      return { kind: "match", missedIds: right ? [] : [question.itemId] };
    case "typed":
      return right ? { kind: "typed", text: question.accepted[0] ?? "" } : { kind: "unsure" };
    case "order":
      return right ? { kind: "order", tiles: question.accepted[0] ?? [] } : { kind: "unsure" };
  }
}
