import { createHash } from "node:crypto";
import { existsSync, readFileSync } from "node:fs";
import { extname, join } from "node:path";
import { serveStatic } from "@hono/node-server/serve-static";
import { type Context, Hono, type MiddlewareHandler } from "hono";
import { secureHeaders } from "hono/secure-headers";

const CONTENT_HASH = /[.-][0-9a-f]{32}[.@]/;
const INLINE_SCRIPT = /<script\b[^>]*>([^<][\s\S]*?)<\/script>/g;

export const hasWebApp = (folder: string): boolean => existsSync(join(folder, "index.html"));

function inlineScriptHashes(folder: string): string[] {
  const page = hasWebApp(folder) ? readFileSync(join(folder, "index.html"), "utf8") : "";
  return [...page.matchAll(INLINE_SCRIPT)].map(
    ([, script = ""]) => `'sha256-${createHash("sha256").update(script).digest("base64")}'`,
  );
}

export function securityHeaders(folder: string): MiddlewareHandler {
  const ownOrMade = ["'self'", "blob:", "data:"];
  return secureHeaders({
    // The app may be served from another origin and still play this server's videos.
    crossOriginResourcePolicy: "cross-origin",
    strictTransportSecurity: "max-age=15552000",
    contentSecurityPolicy: {
      defaultSrc: ownOrMade,
      scriptSrc: ["'self'", ...inlineScriptHashes(folder)],
      // react-native-web writes its styles into the page.
      styleSrc: ["'self'", "'unsafe-inline'"],
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      frameAncestors: ["'none'"],
    },
  });
}

export function webApp(root: string): Hono {
  const onFound = (path: string, c: Context) => {
    const isHashed = CONTENT_HASH.test(path.slice(root.length));
    c.header("Cache-Control", isHashed ? "public, max-age=31536000, immutable" : "no-cache");
  };
  const page = serveStatic({ root, path: "index.html", precompressed: true, onFound });
  // A missing script must be a 404, or the browser would cache the page in its place.
  const isScreen = (c: Context) => c.req.header("Accept")?.includes("text/html") || !extname(c.req.path);
  return new Hono()
    .get("*", serveStatic({ root, precompressed: true, onFound }))
    .get("*", async (c, next) => (isScreen(c) ? page(c, next) : next()));
}
