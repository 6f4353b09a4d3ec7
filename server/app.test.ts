import { once } from "node:events";
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { request } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { text } from "node:stream/consumers";
import { brotliCompressSync } from "node:zlib";
import { MAX_BODY_BYTES } from "@/schema/wire";
import { newSigningKey, startAppleServer } from "@/tests/contract/apple-server";
import { record, savedItem, times } from "@/tests/fixtures/rows";
import { startBackend } from "@/tests/support/backend";
import { push, signIn, unwrap } from "@/tests/support/backend-calls";

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
const VIDEO_DIR = join(__dirname, "../tests/fixtures/videos");
const WEB_DIR = mkdtempSync(join(tmpdir(), "fujimichi-web-"));
const SCRIPT = `/js/entry-${"0a".repeat(16)}.js`;
const PAGE = "<!doctype html><script>start()</script>";

let backend;
let apple;
let api;

const get = (path, headers = {}) => fetch(new URL(path, backend.url), { headers });
const post = (path, body, headers = {}) => fetch(backend.url + path, { method: "POST", body, headers });
const failure = (error) => ({ ok: false, error });

beforeAll(async () => {
  mkdirSync(join(WEB_DIR, "js"));
  writeFileSync(join(WEB_DIR, "index.html"), PAGE);
  writeFileSync(join(WEB_DIR, SCRIPT), "script");
  writeFileSync(join(WEB_DIR, `${SCRIPT}.br`), brotliCompressSync("script"));
  apple = await startAppleServer();
  backend = await startBackend({ ...apple.settings, VIDEO_DIR, WEB_DIR, TRUSTED_PROXIES: "1" });
  api = backend.api;
});

afterAll(async () => {
  await backend?.stop();
  apple?.stop();
  rmSync(WEB_DIR, { recursive: true });
});

describe("email sign-in", () => {
  test.each([
    ["en", "sign-in code"],
    ["id", "Kode masuk"],
    ["my", "ကုဒ်"],
  ])("mails the code in %s and leaves it out of the reply", async (language, words) => {
    expect(unwrap(await api.startEmail("mail@example.com", language))).toEqual({ delivery: "email" });
    const inLanguage = expect.stringContaining(words);
    expect(backend.inbox.at(-1)).toMatchObject({ subject: inLanguage, text: inLanguage });
  });

  test("says when the mail server refuses the message", async () => {
    expect(await api.startEmail("bounce@example.com", "en")).toEqual(failure("mailFailed"));
  });

  test.each([
    [9, true],
    [10, false],
  ])("a code works after %i minutes: %s", async (minutes, ok) => {
    await api.startEmail("slow@example.com", "en");
    await backend.moveClock(minutes * MINUTE);
    expect((await api.verifyEmail("slow@example.com", backend.lastCode("slow@example.com"))).ok).toBe(ok);
  });

  test("an address gets 10 codes an hour and 20 a day", async () => {
    async function codesSent() {
      const replies = await Promise.all(times(12, () => api.startEmail("eager@example.com", "en")));
      expect(replies).toContainEqual(failure("rateLimited"));
      await backend.moveClock(61 * MINUTE);
      return replies.filter(({ ok }) => ok).length;
    }
    expect([await codesSent(), await codesSent(), await codesSent()]).toEqual([10, 10, 0]);
  });

  test("a session lasts while it is used, and ends after 180 idle days", async () => {
    const { token } = await signIn(api, backend, "idle@example.com");
    for (const [days, ok] of [
      [179, true],
      [179, true],
      [181, false],
    ]) {
      await backend.moveClock(days * DAY);
      expect((await api.sync(token, { cursor: null, records: [] })).ok).toBe(ok);
    }
    await backend.moveClock(-539 * DAY);
  });
});

describe("Sign in with Apple", () => {
  test.each([
    ["issuer", { iss: "https://other.test" }],
    ["audience", { aud: "another.app" }],
    ["expiry", { exp: 1_000_000_000 }],
    ["expiry, which is missing", { exp: undefined }],
    ["nonce", { nonce: "0".repeat(64) }],
    ["nonce, which is missing", { nonce: undefined }],
    ["signature", {}, newSigningKey()],
  ])("refuses a token for its %s", async (_, claims, key = undefined) => {
    expect(await api.signInWithApple(await apple.credential("001.x", claims, key))).toEqual(failure("appleFailed"));
  });

  test("refuses a replay, and a code that belongs to someone else", async () => {
    const credential = await apple.credential("001.ani", { email: "ani@privaterelay.example" });
    const { authorizationCode } = await apple.credential("001.other");
    expect(await api.signInWithApple({ ...credential, authorizationCode })).toEqual(failure("appleFailed"));
    expect(unwrap(await api.signInWithApple(credential)).user.email).toBe("ani@privaterelay.example");
    expect(await api.signInWithApple(credential)).toEqual(failure("appleFailed"));
  });

  test.each([false, true])("deletion revokes Apple's token, and stands if Apple is down (%s)", async (down) => {
    const { token } = unwrap(await api.signInWithApple(await apple.credential("001.leaving")));
    Object.assign(apple.state, { down, revoked: [] });
    unwrap(await api.deleteAccount(token));
    apple.state.down = false;
    expect(apple.state.revoked).toEqual(down ? [] : ["refresh-001.leaving"]);
    expect(await api.sync(token, { cursor: null, records: [] })).toEqual(failure("accountDeleted"));
  });
});

describe("limits", () => {
  test.each([
    ["/auth/email/start", " ".repeat(20_000), 413, /over 16384 bytes/],
    ["/sync", JSON.stringify({ cursor: null, records: Array(501).fill(0) }), 413, /records.*500/],
    ["/sync", "{", 400, /not JSON/],
    ["/sync", JSON.stringify({ cursor: "x", records: [] }), 400, /cursor/],
    ["/auth/email/verify", "null", 400, /expected object/],
  ])("%s names what is wrong with body %#", async (path, body, status, cause) => {
    const { token } = await signIn(api, backend, "limits@example.com");
    const response = await post(path, body, { Authorization: `Bearer ${token}` });
    expect([response.status, (await response.json()).message]).toEqual([status, expect.stringMatching(cause)]);
  });

  test("a sync of over 4 MB is refused before its body is sent", async () => {
    const headers = { "Content-Length": MAX_BODY_BYTES + 1 };
    const call = request(`${backend.url}/sync`, { method: "POST", headers, agent: false });
    call.flushHeaders();
    const [response] = await once(call, "response");
    expect([response.statusCode, await text(response)]).toEqual([413, expect.stringContaining("over 4194304 bytes")]);
    call.destroy();
  });

  test("a network address gets 600 sign-in calls an hour, whatever it claims to be", async () => {
    const call = (hops) => post("/auth/email/start", "{}", { "X-Forwarded-For": hops });
    for (let n = 0; n < 600; n++) expect((await call(`claim-${n}, first-caller`)).status).toBe(400);
    const refused = await call("another-claim, first-caller");
    expect(refused.status).toBe(429);
    expect(Number(refused.headers.get("Retry-After"))).toBeGreaterThan(0);
    expect((await call("second-caller")).status).toBe(400);
  });

  test("the log holds no address, code, token or note", async () => {
    const { token } = await signIn(api, backend, "quiet@example.com");
    await push(api, token, [record("savedItems", savedItem("private".repeat(200)))]);
    for (const secret of ["example.com", backend.lastCode("quiet@example.com"), token, "private", "eyJ"]) {
      expect(backend.output()).not.toContain(secret);
    }
  });
});

describe("videos", () => {
  const video = readFileSync(join(VIDEO_DIR, "gate.mp4"));
  let bearer;
  let link;
  beforeAll(async () => {
    const { token } = await signIn(api, backend, "watcher@example.com");
    bearer = { Authorization: `Bearer ${token}` };
    link = unwrap(await api.getVideo(token, "gate")).url;
  });

  test("stream whole for a bearer, and in ranges for a signed link", async () => {
    const whole = await get("/videos/gate", bearer);
    expect(whole.headers.get("Content-Type")).toBe("video/mp4");
    expect(video.equals(Buffer.from(await whole.arrayBuffer()))).toBe(true);
    const part = await get(link, { Range: "bytes=4-11" });
    expect([part.status, part.headers.get("Content-Range")]).toEqual([206, `bytes 4-11/${video.length}`]);
    expect(await part.text()).toBe("ftypisom");
    expect((await get(link, { Range: "bytes=9999999-" })).status).toBe(416);
  });

  test("an id cannot name a file outside the folder", async () => {
    expect((await get("/videos/..%2Fvideos%2Fgate", bearer)).status).toBe(404);
  });

  test("a link is for one video, cannot be extended or renewed, and expires", async () => {
    expect((await get("/videos/gate")).status).toBe(401);
    expect((await get(link.replace("gate", "other"))).status).toBe(401);
    expect((await get(link.replace("expires=", "expires=9"))).status).toBe(401);
    expect((await get(link, { Accept: "application/json" })).status).toBe(401);
    await backend.moveClock(30 * MINUTE);
    expect((await get(link)).status).toBe(401);
  });
});

describe("the web app", () => {
  test.each(["/", "/kanji/%E6%B0%B4"])("%s is the page, never cached blindly", async (path) => {
    const page = await get(path, { Accept: "text/html" });
    expect(await page.text()).toBe(PAGE);
    expect(page.headers.get("Cache-Control")).toBe("no-cache");
    expect(page.headers.get("X-Content-Type-Options")).toBe("nosniff");
    expect(page.headers.get("Content-Security-Policy")).toMatch(/script-src 'self' 'sha256-[^']+';/);
  });

  test.each([
    ["gzip, br", "br"],
    ["identity", null],
  ])("a hashed file is immutable, and precompressed for %s as %s", async (accepted, encoding) => {
    const script = await get(SCRIPT, { "Accept-Encoding": accepted });
    expect([script.headers.get("Content-Encoding"), await script.text()]).toEqual([encoding, "script"]);
    expect(script.headers.get("Cache-Control")).toContain("immutable");
  });

  test("a missing file is a 404 and not the page", async () => {
    expect((await get("/js/old.js")).status).toBe(404);
  });
});
