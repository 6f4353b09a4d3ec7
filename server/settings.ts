import { homedir } from "node:os";
import { join, resolve } from "node:path";
import { z } from "zod";

/** Both server/ and the bundle's dist/ sit directly under it. */
export const PACKAGE_ROOT = resolve(__dirname, "..");

function userDataFolder(): string {
  if (process.platform === "win32") return process.env.LOCALAPPDATA || join(homedir(), "AppData", "Local");
  if (process.platform === "darwin") return join(homedir(), "Library", "Application Support");
  return process.env.XDG_DATA_HOME || join(homedir(), ".local", "share");
}

const optional = z.string().optional();
const folder = (fallback: string) =>
  z
    .string()
    .default(fallback)
    .transform((path) => resolve(path));

const variables = z.object({
  PORT: z.coerce.number().int().min(0).max(65535).default(3000).describe("Port to listen on (3000)"),
  HOST: z.string().default("127.0.0.1").describe("Address to listen on (127.0.0.1)"),
  DATA_DIR: folder(join(userDataFolder(), "fujimichi")).describe("Embedded database (your user data folder)"),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "must start with postgres://")
    .optional()
    .describe("PostgreSQL, in place of the embedded database"),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/ })
    .optional()
    .describe("Mail server; without it, sign-in codes are printed here"),
  MAIL_FROM: optional.describe("Sender of sign-in mail; needed with SMTP_URL"),
  TRUSTED_PROXIES: z.coerce.number().int().min(0).default(0).describe("Number of reverse proxies in front (0)"),
  WEB_DIR: folder(join(PACKAGE_ROOT, "dist", "web")).describe("Built web app (dist/web)"),
  VIDEO_DIR: folder(join(PACKAGE_ROOT, "server", "videos")).describe("Listening videos (server/videos)"),
  APPLE_CLIENT_ID: optional.describe("Sign in with Apple: the app's bundle identifier"),
  APPLE_TEAM_ID: optional.describe("Sign in with Apple: the developer team's id"),
  APPLE_KEY_ID: optional.describe("Sign in with Apple: the key's id"),
  APPLE_PRIVATE_KEY: optional.describe("Sign in with Apple: the text of the key's .p8 file"),
  APPLE_URL: z.url().default("https://appleid.apple.com").describe("Apple's server, moved only by tests"),
});

export type Settings = z.infer<typeof variables>;

const SET_TOGETHER = [
  ["SMTP_URL", "MAIL_FROM"],
  ["APPLE_CLIENT_ID", "APPLE_TEAM_ID", "APPLE_KEY_ID", "APPLE_PRIVATE_KEY"],
] as const;

export const describeSettings = (): string =>
  Object.entries(variables.shape)
    .map(([name, schema]) => `  ${name.padEnd(19)}${schema.description}`)
    .join("\n");

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const parsed = variables.safeParse(Object.fromEntries(Object.entries(environment).filter(([, value]) => value)));
  if (!parsed.success) {
    throw new Error(parsed.error.issues.map(({ path, message }) => `${path.join(".")}: ${message}`).join("\n"));
  }
  for (const [first, ...others] of SET_TOGETHER) {
    const missing = others.filter((name) => !parsed.data[name]);
    if (parsed.data[first] && missing.length > 0) throw new Error(`${first} also needs ${missing.join(", ")}`);
  }
  return parsed.data;
}
