import { unique } from "../collections";
import type { Problem } from "../content/field";

/** In file order. A line that YAML could not parse hides its other problems, which follow from that one. */
export function formatProblems(problems: Problem[]): string[] {
  const place = ({ file, line }: Problem) => `${file}:${line}`;
  const isSyntax = ({ message }: Problem) => message.startsWith("YAML");
  const unparsed = new Set(problems.filter(isSyntax).map(place));
  return unique(
    problems
      .filter((problem) => isSyntax(problem) || !unparsed.has(place(problem)))
      .sort((a, b) => a.file.localeCompare(b.file) || a.line - b.line)
      .map((problem) => `${place(problem)} ${problem.message}`),
  );
}

export function fail(message: string): never {
  console.error(message);
  process.exit(1);
}
