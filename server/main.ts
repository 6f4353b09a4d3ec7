#!/usr/bin/env node
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { parseArgs } from "node:util";
import { describeSettings, PACKAGE_ROOT, readSettings } from "./settings";
import { startServer } from "./start";
import { hasWebApp } from "./web-app";

const HELP = `Usage: fujimichi [--help] [--version]

Serves the Fujimichi web app and its backend. Settings are environment variables:

${describeSettings()}`;

async function serve() {
  const settings = readSettings(process.env);
  const { port, stop } = await startServer(settings);
  let stopping = false;
  for (const signal of ["SIGINT", "SIGTERM"]) {
    // Under npm, one Ctrl+C arrives twice.
    process.on(signal, () => {
      if (!stopping) void stop().then(() => process.exit(0));
      stopping = true;
    });
  }

  const host = ["0.0.0.0", "::"].includes(settings.HOST) ? "localhost" : settings.HOST;
  console.log(settings.DATABASE_URL ? "Data is kept in PostgreSQL." : `Data is kept in ${settings.DATA_DIR}`);
  if (!settings.SMTP_URL) console.log("SMTP_URL is not set, so sign-in codes will be printed here.");
  if (!hasWebApp(settings.WEB_DIR))
    console.log(`There is no web app in ${settings.WEB_DIR}; serving the backend only.`);
  console.log(`Fujimichi is at http://${host.includes(":") ? `[${host}]` : host}:${port}`);
}

async function main() {
  const { values } = parseArgs({
    options: { help: { type: "boolean", short: "h" }, version: { type: "boolean", short: "v" } },
  });
  if (values.help) console.log(HELP);
  else if (values.version) console.log(JSON.parse(readFileSync(join(PACKAGE_ROOT, "package.json"), "utf8")).version);
  else await serve();
}

main().catch((error) => {
  // A failed query's own message quotes its parameters; its cause says what went wrong.
  const { message, code } = error.cause ?? error;
  console.error(`fujimichi: ${message || code}`);
  process.exit(1);
});
