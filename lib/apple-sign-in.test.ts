import { createHash } from "node:crypto";
import { signInAsync } from "expo-apple-authentication";
import { askAppleForCredential } from "./apple-sign-in.ios";

jest.mock("expo-apple-authentication", () => ({ AppleAuthenticationScope: { EMAIL: 1 }, signInAsync: jest.fn() }));
jest.mock("expo-crypto", () => {
  const crypto = require("node:crypto");
  return {
    CryptoDigestAlgorithm: { SHA256: "sha256" },
    randomUUID: crypto.randomUUID,
    digestStringAsync: async (algorithm, text) => crypto.createHash(algorithm).update(text).digest("hex"),
  };
});

test("Apple gets the nonce's hash and the backend gets the nonce", async () => {
  signInAsync.mockResolvedValue({ identityToken: "token", authorizationCode: "code" });
  const { value } = await askAppleForCredential();
  expect(value).toMatchObject({ identityToken: "token", authorizationCode: "code" });
  expect(signInAsync.mock.lastCall[0].nonce).toBe(createHash("sha256").update(value.nonce).digest("hex"));
});

test.each([
  ["ERR_REQUEST_CANCELED", "cancelled"],
  ["ERR_REQUEST_FAILED", "appleFailed"],
])("%s is %s", async (code, error) => {
  signInAsync.mockRejectedValue({ code });
  expect(await askAppleForCredential()).toEqual({ ok: false, error });
});
