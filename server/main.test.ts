import { version } from "@/package.json";
import { startBackend } from "@/tests/support/backend";
import { unwrap } from "@/tests/support/backend-calls";
import { runServer } from "@/tests/support/backend-process";
import { PACKAGE_ROOT, readSettings } from "./settings";

test.each([
  ["--version", 0, `${version}\n`],
  ["--help", 0, "DATABASE_URL"],
  ["--prot", 1, "Unknown option '--prot'"],
])("fujimichi %s", async (flag, exitCode, text) => {
  const command = await runServer({}, [flag]);
  expect([await command.exited, command.output()]).toEqual([exitCode, expect.stringContaining(text)]);
});

test("by default it listens on loopback and keeps data outside the install", () => {
  const settings = readSettings({ PORT: "" });
  expect(settings).toMatchObject({ HOST: "127.0.0.1", PORT: 3000 });
  expect(settings.DATA_DIR.startsWith(PACKAGE_ROOT)).toBe(false);
});

test.each([
  [{ PORT: "eighty" }, /^PORT/],
  [{ DATABASE_URL: "mysql://user:hunter2@localhost" }, /^DATABASE_URL: must start with postgres:\/\/$/],
  [{ SMTP_URL: "smtp://127.0.0.1" }, /SMTP_URL also needs MAIL_FROM/],
  [{ APPLE_CLIENT_ID: "app", APPLE_KEY_ID: "key" }, /also needs APPLE_TEAM_ID, APPLE_PRIVATE_KEY/],
])("%j is refused by name", (environment, message) => {
  expect(() => readSettings(environment)).toThrow(message);
});

test("with no SMTP, the code is printed in the terminal and never in the reply", async () => {
  const backend = await startBackend({ SMTP_URL: undefined });
  try {
    expect(unwrap(await backend.api.startEmail("ani@example.com", "en"))).toEqual({ delivery: "terminal" });
    await backend.moveClock(0);
    const [, code] = /Sign-in code for ani@example.com: (\d{6})/.exec(backend.output());
    expect((await backend.api.verifyEmail("ani@example.com", code)).ok).toBe(true);
  } finally {
    await backend.stop();
  }
});
