import { createHmac, randomBytes } from "node:crypto";
import type { Database } from "./database";
import { secrets } from "./tables";

/** A keyed hash. The first part names its purpose, so that a hash made for one is useless for another. */
export type Hasher = (purpose: string, ...parts: (string | number)[]) => string;

export const randomText = (bytes: number): string => randomBytes(bytes).toString("base64url");

/** The key lives in the database, so that every process shares it and a backup carries it. */
export async function loadHasher(db: Database): Promise<Hasher> {
  const [key] = await db
    .insert(secrets)
    .values({ name: "hash-key", value: randomText(32) })
    .onConflictDoUpdate({ target: secrets.name, set: { name: "hash-key" } })
    .returning();
  if (!key) throw new Error("The hash key was not stored");
  return (...parts) => createHmac("sha256", key.value).update(JSON.stringify(parts)).digest("base64url");
}
