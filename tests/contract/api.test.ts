import { join } from "node:path";
import { StandInApi } from "../support/stand-in-api";
import { startAppleServer } from "./apple-server";
import { onEachDatabase } from "./databases";
import { signInContract } from "./sign-in-contract";
import { syncContract } from "./sync-contract";

function contract(start) {
  const target = {};
  beforeAll(async () => {
    Object.assign(target, await start());
  });
  afterAll(() => target.stop?.());
  describe("accounts", () => signInContract(target));
  describe("sync", () => syncContract(target));
}

describe("the contract on the stand-in", () => {
  contract(() => {
    const api = new StandInApi();
    api.videos.set("gate", [{ startMs: 0, endMs: 1500 }]);
    return {
      api,
      lastCode: (email) => api.lastCode(email),
      appleCredential: (subject) => ({ identityToken: subject, authorizationCode: "", nonce: "" }),
    };
  });
});

onEachDatabase("the contract", (startBackend) => {
  contract(async () => {
    const apple = await startAppleServer();
    const backend = await startBackend({ ...apple.settings, VIDEO_DIR: join(__dirname, "../fixtures/videos") });
    return { ...backend, appleCredential: apple.credential, stop: () => backend.stop().then(apple.stop) };
  });
});
