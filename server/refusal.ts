import type { ContentfulStatusCode } from "hono/utils/http-status";
import type { z } from "zod";
import type { ErrorCode } from "@/schema/wire";

const STATUS: Record<ErrorCode, ContentfulStatusCode> = {
  badRequest: 400,
  invalidEmail: 400,
  wrongCode: 400,
  codeExpired: 400,
  appleFailed: 400,
  unauthorized: 401,
  notFound: 404,
  accountDeleted: 410,
  tooLarge: 413,
  rateLimited: 429,
  server: 500,
  mailFailed: 502,
};

/** An answer that names why a request was not served. */
export class Refusal extends Error {
  readonly status: ContentfulStatusCode;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
    this.status = STATUS[code];
  }
}

export const firstIssue = ({ issues: [issue] }: z.ZodError): string =>
  `${issue?.path.join(".") || "value"}: ${issue?.message}`;

export function parseRequest<T>(schema: z.ZodType<T>, body: unknown): T {
  const parsed = schema.safeParse(body);
  if (parsed.success) return parsed.data;
  const [issue] = parsed.error.issues;
  const message = firstIssue(parsed.error);
  if (issue?.path[0] === "email") throw new Refusal("invalidEmail", message);
  throw new Refusal(issue?.code === "too_big" ? "tooLarge" : "badRequest", message);
}
