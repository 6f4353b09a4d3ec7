import { timingSafeEqual } from "node:crypto";
import { existsSync } from "node:fs";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { serveStatic } from "@hono/node-server/serve-static";
import type { Context, MiddlewareHandler } from "hono";
import type { VideoReply } from "@/schema/wire";
import { authenticate } from "./accounts";
import { Refusal } from "./refusal";
import type { Services } from "./services";

const LINK_MINUTES = 30;
const VIDEO_ID = /^[\p{L}\p{N}_-][\p{L}\p{N}_.-]{0,99}$/u;

/** A browser's video element cannot send a bearer header, so it gets a signed link instead. */
export function videoRoute(services: Services): MiddlewareHandler {
  const { hash, settings } = services;

  function signedLink(id: string): string {
    const expires = String(Date.now() + LINK_MINUTES * 60_000);
    return `/videos/${encodeURIComponent(id)}?expires=${expires}&signature=${hash("video", id, expires)}`;
  }

  function isSigned(c: Context, id: string): boolean {
    const { expires = "", signature = "" } = c.req.query();
    const [given, expected] = [Buffer.from(signature), Buffer.from(hash("video", id, expires))];
    return Number(expires) > Date.now() && given.length === expected.length && timingSafeEqual(given, expected);
  }

  return async (c, next) => {
    const id = c.req.param("id") ?? "";
    const wantsJson = c.req.header("Accept")?.includes("application/json");
    if (wantsJson || !isSigned(c, id)) await authenticate(services, c.req.header("Authorization"));

    const file = (extension: string) => join(settings.VIDEO_DIR, `${id}.${extension}`);
    if (!VIDEO_ID.test(id) || !existsSync(file("mp4"))) throw new Refusal("notFound", "No such video");
    if (wantsJson) {
      const subtitles = JSON.parse(await readFile(file("json"), "utf8"));
      return c.json<VideoReply>({ url: signedLink(id), subtitles });
    }
    c.header("Accept-Ranges", "bytes");
    c.header("Cache-Control", `private, max-age=${LINK_MINUTES * 60}`);
    return serveStatic({ path: file("mp4") })(c, next);
  };
}
