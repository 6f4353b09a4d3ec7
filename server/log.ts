/** Logs an error's kind and place, never its message: drivers quote queries, addresses and notes in theirs. */
export function logError(activity: string, error: unknown): void {
  const kinds: string[] = [];
  for (let link = error; link instanceof Error; link = link.cause) {
    kinds.push([link.name, (link as NodeJS.ErrnoException).code].filter(Boolean).join(" "));
  }
  const frames =
    error instanceof Error
      ? error.stack
          ?.split(error.message)
          .pop()
          ?.match(/^ {4}at .*$/gm)
      : null;
  console.error([`${activity} failed: ${kinds.join(", caused by ")}`, ...(frames ?? [])].join("\n"));
}
