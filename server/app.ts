import { getConnInfo } from "@hono/node-server/conninfo";
import { type Context, Hono } from "hono";
import { bodyLimit } from "hono/body-limit";
import { compress } from "hono/compress";
import { cors } from "hono/cors";
import type { z } from "zod";
import {
  appleRequest,
  type ErrorReply,
  emailStartRequest,
  emailVerifyRequest,
  MAX_BODY_BYTES,
  syncRequest,
} from "@/schema/wire";
import { authenticate, deleteAccount, revokeSession, signIn } from "./accounts";
import { redeemCode, sendCode } from "./email-codes";
import { logError } from "./log";
import { countAgainstRate } from "./rate-limit";
import { parseRequest, Refusal } from "./refusal";
import type { Services } from "./services";
import { sync } from "./sync";
import { videoRoute } from "./video-route";
import { hasWebApp, securityHeaders, webApp } from "./web-app";

const MAX_SIGN_IN_BYTES = 16 * 1024;

const limitBody = (maxSize: number) =>
  bodyLimit({
    maxSize,
    onError() {
      // The rest of the body is never read, so the connection cannot serve another request.
      throw new Refusal("tooLarge", `The body is over ${maxSize} bytes`, { Connection: "close" });
    },
  });

async function readBody<T>(c: Context, schema: z.ZodType<T>): Promise<T> {
  const body = await c.req.json().catch(() => {
    throw new Refusal("badRequest", "The body is not JSON");
  });
  return parseRequest(schema, body);
}

/** Each trusted proxy appends the address it saw; anything further left is the caller's own claim. */
function callerAddress(c: Context, trustedProxies: number): string {
  const hops = [...(c.req.header("X-Forwarded-For")?.split(",") ?? []), getConnInfo(c).remote.address];
  return (hops.at(-1 - trustedProxies) ?? hops[0] ?? "").trim();
}

function refuse(c: Context, { code, message, status, headers }: Refusal) {
  return c.json<ErrorReply>({ error: code, message }, status, headers);
}

export function createApp(services: Services): Hono {
  const { settings, db, apple } = services;
  const app = new Hono();

  async function sessionOf(c: Context) {
    const session = await authenticate(services, c.req.header("Authorization"));
    await countAgainstRate(services, "calls by one account", session.userId);
    return session;
  }

  app.use(securityHeaders(settings.WEB_DIR));
  for (const path of ["/auth/*", "/sync", "/videos/*", "/account"]) {
    // Any origin may call: nothing is sent but a bearer header that the caller already holds.
    app.use(path, cors({ maxAge: 7200 }), (c, next) => {
      c.header("Cache-Control", "no-store");
      return next();
    });
  }

  app.post("/auth/*", limitBody(MAX_SIGN_IN_BYTES), async (c, next) => {
    const caller = callerAddress(c, settings.TRUSTED_PROXIES);
    await countAgainstRate(services, "sign-in calls from one network address", caller);
    await next();
  });

  app.post("/auth/email/start", async (c) => {
    const { email, language } = await readBody(c, emailStartRequest);
    return c.json(await sendCode(services, email, language));
  });

  app.post("/auth/email/verify", async (c) => {
    const { email, code } = await readBody(c, emailVerifyRequest);
    await redeemCode(services, email, code);
    return c.json(await signIn(services, { authId: `email:${email}`, email }));
  });

  app.post("/auth/apple", async (c) => {
    if (!apple) throw new Refusal("appleFailed", "Sign in with Apple is not set up on this server");
    const { subject, email, refreshToken } = await apple.identify(await readBody(c, appleRequest));
    return c.json(await signIn(services, { authId: `apple:${subject}`, email, appleRefreshToken: refreshToken }));
  });

  app.post("/sync", limitBody(MAX_BODY_BYTES), compress(), async (c) => {
    const session = await sessionOf(c);
    const { cursor, records, endSession } = await readBody(c, syncRequest);
    const reply = await sync(db, session.userId, cursor, records);
    if (endSession) await revokeSession(services, session);
    return c.json(reply);
  });

  app.get("/videos/:id", videoRoute(services));

  app.delete("/account", async (c) => {
    await deleteAccount(services, (await sessionOf(c)).userId);
    return c.json({});
  });

  if (hasWebApp(settings.WEB_DIR)) app.route("/", webApp(settings.WEB_DIR));

  app.notFound((c) => refuse(c, new Refusal("notFound", "Nothing is at this address")));
  app.onError((error, c) => {
    if (error instanceof Refusal) return refuse(c, error);
    logError(`${c.req.method} ${c.req.path}`, error);
    return refuse(c, new Refusal("server", "Something went wrong on the server"));
  });
  return app;
}
