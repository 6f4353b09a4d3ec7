import type { ReactNode } from "react";
import type { Response, Verdict } from "@/engine/lesson/judge";

export type StepProps<Question> = {
  question: Question;
  verdict?: Verdict;
  /** The feedback and Continue, once there is an answer. */
  answered?: ReactNode;
  /** Ways out of the question: "I don't know" and "Can't listen now". */
  escapes: ReactNode;
  onRespond(response: Response): void;
};
