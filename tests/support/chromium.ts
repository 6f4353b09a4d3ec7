import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";
import { chromium } from "playwright-core";

const onPath = (process.env.PATH ?? "")
  .split(delimiter)
  .flatMap((folder) => ["chromium", "chromium-browser", "google-chrome"].map((name) => join(folder, name)));

const chromiumPath = process.env.CHROMIUM_PATH ?? onPath.find(existsSync);

export const launchChromium = () =>
  chromium.launch({
    executablePath: chromiumPath,
    args: ["--disable-quic", "--autoplay-policy=no-user-gesture-required"],
  });

/** Jest's `describe`, for suites that need a browser. Without one they are skipped loudly, and in CI they fail. */
export function describeInBrowser(name, suite) {
  if (chromiumPath) return describe(name, suite);
  const message = `SKIPPED "${name}": there is no Chromium on PATH. Install it, or set CHROMIUM_PATH.`;
  if (process.env.CI) throw new Error(message);
  process.stderr.write(`\n${"!".repeat(80)}\n${message}\n${"!".repeat(80)}\n`);
  return describe.skip(name, suite);
}
