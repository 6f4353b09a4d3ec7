// The session and sync stores, on real storage code and the stand-in.
import { MemoryStorage } from "../fixtures/memory-storage";
import { card, profile, reviewLog } from "../fixtures/rows";
import { signIn } from "../support/backend-calls";
import { StandInApi } from "../support/stand-in-api";
import { createDevice } from "./device";

const EMAIL = "ani@example.com";

let api;
let files;
let session;
let sync;
let revokeApple;

const settle = (milliseconds = 0) => jest.advanceTimersByTimeAsync(milliseconds);
const userKeys = () => [...files].flatMap(([id, storage]) => (id === "device" ? [] : storage.getAllKeys()));

/** Starts the app afresh over whatever is in `files`. */
async function launch() {
  jest.clearAllTimers();
  jest.resetModules();
  jest.doMock("react-native-mmkv", () => ({
    createMMKV: ({ id }) => files.get(id) ?? files.set(id, new MemoryStorage()).get(id),
  }));
  jest.doMock("@/lib/api-client", () => ({ api }));
  jest.doMock("@/lib/token", () => jest.requireActual("@/lib/token.web"));
  jest.doMock("@/lib/apple-sign-in", () => ({
    askAppleForCredential: async () => ({ ok: true, value: { identityToken: "001.ani" } }),
    onAppleRevoked(listener) {
      revokeApple = listener;
    },
  }));
  session = require("@/stores/session").useSession.getState;
  sync = require("@/stores/sync").useSync.getState;
  await session().restore();
  await settle();
}

async function enter(email = EMAIL, beforeFirstPull = () => {}) {
  await session().requestCode(email, "en");
  const verifying = session().verifyCode(email, api.lastCode(email));
  beforeFirstPull();
  const result = await verifying;
  await settle();
  return result;
}

async function otherDevice() {
  const { token } = await signIn(api, api, EMAIL);
  return { ...createDevice(api, token), token };
}

beforeEach(async () => {
  jest.useFakeTimers();
  api = new StandInApi();
  files = new Map();
  await launch();
});

test("a new learner is signed in with no profile, and is still signed in after an offline restart", async () => {
  expect(session().status).toBe("signedOut");
  expect((await enter()).ok).toBe(true);
  expect([session().status, session().db.get("profile", "me")]).toEqual(["signedIn", undefined]);
  session().db.put("profile", profile());
  api.online = false;
  await launch();
  expect(session()).toMatchObject({ status: "signedIn", user: { email: EMAIL } });
  expect(sync()).toMatchObject({ state: "failed", failure: "offline", pending: 1 });
});

test("a returning learner stays restoring through failures and a restart, until their data is here", async () => {
  const oldPhone = await otherDevice();
  oldPhone.db.put("profile", profile());
  for (let n = 0; n < 1500; n++) oldPhone.db.put("cards", card(n));
  await oldPhone.sync();

  await enter(EMAIL, () => api.failNext("timeout"));
  expect([session().status, sync().failure]).toEqual(["restoring", "timeout"]);
  api.online = false;
  await launch();
  expect(session().status).toBe("restoring");
  api.online = true;
  await settle(2000);
  expect([session().status, session().db.all("cards").size]).toEqual(["signedIn", 1500]);
});

test("a learner who onboarded elsewhere since their last visit is not onboarded again", async () => {
  await enter();
  await session().signOut();
  await enter(EMAIL, () => api.failNext("server"));
  expect(session().status).toBe("restoring");
});

test("study is sent once the learner pauses, and failures back off", async () => {
  await enter();
  const calls = jest.spyOn(api, "sync");
  for (let n = 0; n < 3; n++) {
    session().db.put("reviewLogs", reviewLog(n));
    await settle(1000);
  }
  expect([calls.mock.calls.length, sync().pending]).toEqual([0, 3]);
  api.online = false;
  await settle(600_000);
  expect(calls.mock.calls.length).toBeLessThan(11);
  api.online = true;
  await settle(300_000);
  expect(sync()).toMatchObject({ state: "idle", failure: null, pending: 0 });
});

test("only one sync runs at a time", async () => {
  await enter();
  const calls = jest.spyOn(api, "sync");
  await Promise.all([sync().syncNow(), sync().syncNow(), sync().syncNow()]);
  expect(calls).toHaveBeenCalledTimes(1);
});

test("a 401 clears the token and keeps the queue for that user alone", async () => {
  await enter();
  session().db.put("reviewLogs", reviewLog(1));
  api.failNext("unauthorized");
  await sync().syncNow();
  expect(session()).toMatchObject({ status: "signedOut", db: null, endedBy: "unauthorized" });
  await launch();
  expect(session().status).toBe("signedOut");

  await enter("budi@example.com");
  expect(session().db.all("reviewLogs").size).toBe(0);
  await session().signOut();
  await enter();
  expect(api.storedRecords((await otherDevice()).token)).toMatchObject([{ data: reviewLog(1) }]);
});

test("signing out revokes the session", async () => {
  await enter();
  const token = await require("@/lib/token").readToken();
  await session().signOut();
  expect(await api.getVideo(token, "gate")).toEqual({ ok: false, error: "unauthorized" });
  expect(await require("@/lib/token").readToken()).toBeNull();
});

test("withdrawing access in Apple's settings signs out", async () => {
  await session().signInWithApple();
  await settle();
  expect(session().status).toBe("signedIn");
  await revokeApple();
  expect(session().status).toBe("signedOut");
});

test("deletion wipes the device only once the server confirms, even if its first reply is lost", async () => {
  await enter();
  session().db.put("profile", profile());
  api.loseNextReply();
  expect(await session().deleteAccount()).toEqual({ ok: false, error: "timeout" });
  expect(session().db.get("profile", "me")).toBeDefined();
  expect((await session().deleteAccount()).ok).toBe(true);
  expect([session().status, userKeys()]).toEqual(["signedOut", []]);
  await enter();
  expect([session().status, session().db.get("profile", "me")]).toEqual(["signedIn", undefined]);
});

test("a deletion on another device wipes this one at its next sync", async () => {
  await enter();
  session().db.put("profile", profile());
  await api.deleteAccount((await otherDevice()).token);
  await sync().syncNow();
  expect([session().status, session().endedBy, userKeys()]).toEqual(["signedOut", "accountDeleted", []]);
});

test("a device that was signed out during a deletion is wiped at the next sign-in", async () => {
  await enter();
  session().db.put("cards", card(1));
  await session().signOut();
  await api.deleteAccount((await otherDevice()).token);
  await enter();
  expect(userKeys().join()).not.toContain(card(1).id);
});

test("signing in on a full device says so", async () => {
  files.get("device").quota = 0;
  expect(await enter()).toEqual({ ok: false, error: "storageFull" });
  expect(session().status).toBe("signedOut");
});
