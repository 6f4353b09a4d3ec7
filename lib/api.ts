import type { Language } from "@/schema/constants";
import type {
  AppleRequest,
  CodeDelivery,
  ErrorCode,
  ErrorReply,
  SignInReply,
  SyncReply,
  SyncRequest,
  VideoReply,
} from "@/schema/wire";

export type ApiFailure =
  | ErrorCode
  | "offline"
  | "timeout"
  /** The learner closed Apple's sheet. */
  | "cancelled"
  | "storageFull"
  /** Everything synced but a record that the server calls invalid, which stays on the device. */
  | "recordRejected"
  /** A newer release of the app wrote the data on this device. */
  | "updateNeeded";

export type Result<T = void> = { ok: true; value: T } | { ok: false; error: ApiFailure };

export const succeed = <T>(value: T): Result<T> => ({ ok: true, value });
export const fail = (error: ApiFailure): Result<never> => ({ ok: false, error });

export type Api = {
  startEmail(email: string, language: Language): Promise<Result<CodeDelivery>>;
  verifyEmail(email: string, code: string): Promise<Result<SignInReply>>;
  signInWithApple(credential: AppleRequest): Promise<Result<SignInReply>>;
  sync(token: string, request: SyncRequest): Promise<Result<SyncReply>>;
  getVideo(token: string, id: string): Promise<Result<VideoReply>>;
  deleteAccount(token: string): Promise<Result<unknown>>;
};

export const REQUEST_TIMEOUT_MS = 10_000;

/** Anything else came from a proxy or a newer server, and has no translation. */
const KNOWN_ERRORS: Record<ErrorCode, true> = {
  badRequest: true,
  invalidEmail: true,
  wrongCode: true,
  codeExpired: true,
  appleFailed: true,
  unauthorized: true,
  notFound: true,
  accountDeleted: true,
  tooLarge: true,
  rateLimited: true,
  mailFailed: true,
  server: true,
};

function readReply<T>(status: number, text: string): Result<T> {
  if (status === 401) return fail("unauthorized");
  try {
    const body = JSON.parse(text);
    if (status === 200) return succeed(body);
    const { error }: ErrorReply = body;
    return fail(KNOWN_ERRORS[error] === true ? error : "server");
  } catch {
    // A proxy or a Wi-Fi sign-in page answered.
    return fail("server");
  }
}

export function createApi(baseUrl: string): Api {
  async function call<T>(method: string, path: string, token: string | null, body?: unknown): Promise<Result<T>> {
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), REQUEST_TIMEOUT_MS);
    try {
      const response = await fetch(baseUrl + path, {
        method,
        headers: {
          Accept: "application/json",
          ...(body !== undefined && { "Content-Type": "application/json" }),
          ...(token && { Authorization: `Bearer ${token}` }),
        },
        body: JSON.stringify(body),
        signal: timeout.signal,
      });
      return readReply(response.status, await response.text());
    } catch {
      return fail(timeout.signal.aborted ? "timeout" : "offline");
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    startEmail: (email, language) => call("POST", "/auth/email/start", null, { email, language }),
    verifyEmail: (email, code) => call("POST", "/auth/email/verify", null, { email, code }),
    signInWithApple: (credential) => call("POST", "/auth/apple", null, credential),
    sync: (token, request) => call("POST", "/sync", token, request),
    async getVideo(token, id) {
      const reply = await call<VideoReply>("GET", `/videos/${encodeURIComponent(id)}`, token);
      return reply.ok ? succeed({ ...reply.value, url: baseUrl + reply.value.url }) : reply;
    },
    deleteAccount: (token) => call("DELETE", "/account", token),
  };
}
