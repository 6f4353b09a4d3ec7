import { randomInt } from "node:crypto";
import { and, eq, gt, lt, sql } from "drizzle-orm";
import type { Language } from "@/schema/constants";
import type { CodeDelivery } from "@/schema/wire";
import { CODE_MINUTES } from "./mail";
import { countAgainstRate } from "./rate-limit";
import { Refusal } from "./refusal";
import type { Services } from "./services";
import { signInCodes } from "./tables";

const CODE_TRIES = 5;

/** Never looks at accounts, so neither the reply nor its timing shows whether the address has one. */
export async function sendCode(services: Services, email: string, language: Language): Promise<CodeDelivery> {
  const { db, hash, mailer } = services;
  await countAgainstRate(services, "codes in an hour for one email address", email);
  await countAgainstRate(services, "codes in a day for one email address", email);
  const code = String(randomInt(1_000_000)).padStart(6, "0");
  const fresh = { codeHash: hash("code", email, code), tries: 0, expiresAt: Date.now() + CODE_MINUTES * 60_000 };
  await db
    .insert(signInCodes)
    .values({ addressHash: hash("address", email), ...fresh })
    .onConflictDoUpdate({ target: signInCodes.addressHash, set: fresh });
  return mailer(email, code, language);
}

/** Each step is one statement, so that parallel guesses get no extra tries and a code works once. */
export async function redeemCode({ db, hash }: Services, email: string, code: string): Promise<void> {
  const ofAddress = eq(signInCodes.addressHash, hash("address", email));
  const live = await db
    .update(signInCodes)
    .set({ tries: sql`${signInCodes.tries} + 1` })
    .where(and(ofAddress, lt(signInCodes.tries, CODE_TRIES), gt(signInCodes.expiresAt, Date.now())))
    .returning();
  if (live.length === 0) throw new Refusal("codeExpired", "That code is no longer valid; ask for a new one");
  const redeemed = await db
    .delete(signInCodes)
    .where(and(ofAddress, eq(signInCodes.codeHash, hash("code", email, code))))
    .returning();
  if (redeemed.length === 0) throw new Refusal("wrongCode", "That is not the code that was sent");
}
