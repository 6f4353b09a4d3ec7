import { createApi, fail, REQUEST_TIMEOUT_MS } from "./api";
import { apiAddress } from "./api-address";

describe("a call", () => {
  const call = () => createApi("https://fujimichi.invalid").sync("token", { cursor: null, records: [] });
  const answerWith = (answer) => jest.spyOn(globalThis, "fetch").mockImplementation(answer);
  afterEach(() => {
    jest.restoreAllMocks();
    jest.useRealTimers();
  });

  test("times out after 10 seconds", async () => {
    jest.useFakeTimers();
    answerWith((_, { signal }) => new Promise((_resolve, reject) => signal.addEventListener("abort", reject)));
    const reply = call();
    jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);
    expect([REQUEST_TIMEOUT_MS, await reply]).toEqual([10_000, fail("timeout")]);
  });

  test("that cannot connect is offline", async () => {
    answerWith(() => Promise.reject(new TypeError("Failed to fetch")));
    expect(await call()).toEqual(fail("offline"));
  });

  test.each([
    [200, "<html>Sign in to this Wi-Fi</html>", "server"],
    [502, "Bad Gateway", "server"],
    [410, "Gone", "server"],
    [503, '{"error":"Service Unavailable","message":"A proxy wrote this"}', "server"],
    [401, "", "unauthorized"],
    [429, '{"error":"rateLimited","message":"Wait"}', "rateLimited"],
  ])("answered %i %s fails as %s", async (status, body, failure) => {
    answerWith(async () => new Response(body, { status }));
    expect(await call()).toEqual(fail(failure));
  });
});

test.each([
  [{ origin: "http://localhost:3000", isRelease: true }, "http://localhost:3000"],
  [{ configuredUrl: "https://api.test/", origin: "https://app.test", isRelease: true }, "https://api.test"],
  [{ configuredUrl: "https://api.test", isRelease: true }, "https://api.test"],
  [{ expoHost: "laptop.test:8081", port: "4000", isRelease: false }, "http://laptop.test:4000"],
])("the backend for %j is %s", (sources, address) => {
  expect(apiAddress(sources)).toBe(address);
});

test.each([undefined, "http://api.test"])("a phone's release build refuses the address %s", (configuredUrl) => {
  expect(() => apiAddress({ configuredUrl, isRelease: true })).toThrow("https://");
});
