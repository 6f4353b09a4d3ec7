import { eq, lt } from "drizzle-orm";
import type { SignInReply } from "@/schema/wire";
import type { Database } from "./database";
import { randomText } from "./keys";
import { logError } from "./log";
import { Refusal } from "./refusal";
import type { Services } from "./services";
import { deletedUsers, rateWindows, sessions, signInCodes, users } from "./tables";

const DAY_MS = 86_400_000;
const SESSION_IDLE_MS = 180 * DAY_MS;
const USER_ID_LENGTH = 16;
const BEARER = /^Bearer (([\w-]+)\.[\w-]+)$/i;

type Identity = { authId: string; email: string | null; appleRefreshToken?: string };
export type Session = { userId: string; tokenHash: string };

const wasDeleted = async (db: Database, userId: string) =>
  (await db.$count(deletedUsers, eq(deletedUsers.id, userId))) > 0;

export const accountDeleted = () => new Refusal("accountDeleted", "This account has been deleted");

/**
 * Ids derive from who signed in. If a restored backup predates an account, signing in makes it again
 * under the same id, and the learner's devices refill it.
 */
async function deriveUserId({ db, hash }: Services, authId: string) {
  const deletedUserIds: string[] = [];
  for (;;) {
    const id = hash("user", authId, deletedUserIds.length).slice(0, USER_ID_LENGTH);
    if (!(await wasDeleted(db, id))) return { id, deletedUserIds };
    deletedUserIds.push(id);
  }
}

export async function signIn(services: Services, identity: Identity): Promise<SignInReply> {
  const { db, hash } = services;
  const { id, deletedUserIds } = await deriveUserId(services, identity.authId);
  const token = `${id}.${randomText(32)}`;
  await db.transaction(async (tx) => {
    await tx
      .insert(users)
      .values({ id, ...identity, createdAt: Date.now() })
      .onConflictDoUpdate({ target: users.id, set: identity });
    await tx
      .insert(sessions)
      .values({ tokenHash: hash("session", token), userId: id, expiresAt: Date.now() + SESSION_IDLE_MS });
  });
  return { token, user: { id, email: identity.email }, deletedUserIds };
}

export async function authenticate({ db, hash }: Services, authorization = ""): Promise<Session> {
  const [, token = "", userId = ""] = BEARER.exec(authorization) ?? [];
  const ofToken = eq(sessions.tokenHash, hash("session", token));
  const [session] = await db.select().from(sessions).where(ofToken);
  const now = Date.now();
  if (!session || session.expiresAt <= now) {
    throw (await wasDeleted(db, userId)) ? accountDeleted() : new Refusal("unauthorized", "Sign in again");
  }
  const expiresAt = now + SESSION_IDLE_MS;
  if (expiresAt - session.expiresAt > DAY_MS) await db.update(sessions).set({ expiresAt }).where(ofToken);
  return session;
}

export async function revokeSession({ db }: Services, { tokenHash }: Session): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

export async function deleteAccount({ db, hash, apple }: Services, userId: string): Promise<void> {
  const user = await db.transaction(async (tx) => {
    // Sessions, records and commits cascade.
    const [deleted] = await tx.delete(users).where(eq(users.id, userId)).returning();
    await tx.insert(deletedUsers).values({ id: userId }).onConflictDoNothing();
    if (deleted?.email) await tx.delete(signInCodes).where(eq(signInCodes.addressHash, hash("address", deleted.email)));
    return deleted;
  });
  // The deletion stands even when Apple cannot be reached.
  if (user?.appleRefreshToken) {
    await apple?.revoke(user.appleRefreshToken).catch((error) => logError("revoking an Apple token", error));
  }
}

export async function sweepExpired({ db }: Services): Promise<void> {
  for (const table of [sessions, signInCodes, rateWindows]) {
    await db.delete(table).where(lt(table.expiresAt, Date.now()));
  }
}
