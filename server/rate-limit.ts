import { sql } from "drizzle-orm";
import { Refusal } from "./refusal";
import type { Services } from "./services";
import { rateWindows } from "./tables";

const RATES = {
  "sign-in calls from one network address": { most: 600, minutes: 60 },
  "codes in an hour for one email address": { most: 10, minutes: 60 },
  "codes in a day for one email address": { most: 20, minutes: 24 * 60 },
  "calls by one account": { most: 600, minutes: 1 },
};

/** Counts in the database, so that the limit holds across processes. */
export async function countAgainstRate({ db, hash }: Services, rate: keyof typeof RATES, who: string): Promise<void> {
  const { most, minutes } = RATES[rate];
  const now = Date.now();
  const expiresAt = now + minutes * 60_000;
  const isOver = sql`${rateWindows.expiresAt} <= ${now}`;
  const [window] = await db
    .insert(rateWindows)
    .values({ keyHash: hash("rate", rate, who), count: 1, expiresAt })
    .onConflictDoUpdate({
      target: rateWindows.keyHash,
      set: {
        count: sql`CASE WHEN ${isOver} THEN 1 ELSE ${rateWindows.count} + 1 END`,
        expiresAt: sql`CASE WHEN ${isOver} THEN ${expiresAt} ELSE ${rateWindows.expiresAt} END`,
      },
    })
    .returning();
  if (window && window.count > most) {
    const seconds = Math.ceil((window.expiresAt - now) / 1000);
    throw new Refusal("rateLimited", `More than ${most} ${rate}; try again in ${seconds} s`, {
      "Retry-After": String(seconds),
    });
  }
}
