import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { MEDIA_CACHE } from "./paths";

export const sha256 = (data: string | Uint8Array): string => createHash("sha256").update(data).digest("hex");

/** Every file under a folder with the given ending, in a stable order. */
export function filesUnder(folder: string, ending: string): string[] {
  if (!existsSync(folder)) return [];
  return readdirSync(folder, { recursive: true, encoding: "utf8" })
    .filter((name) => name.endsWith(ending))
    .sort()
    .map((name) => join(folder, name));
}

/** Puts the code that shapes an output into its cache key, so that editing the code rebuilds the output. */
export const hashOfSources = (folder: string, ...names: string[]): string =>
  sha256(Buffer.concat(names.map((name) => readFileSync(join(folder, name)))));

/** Where the result of these inputs is kept, without a file ending. */
export const cachePath = (kind: string, ...inputs: unknown[]): string =>
  join(MEDIA_CACHE, kind, sha256(JSON.stringify(inputs)).slice(0, 32));
