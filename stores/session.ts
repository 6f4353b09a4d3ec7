import { create } from "zustand";
import { deviceValues } from "@/db/device-values";
import { eraseUserDb, NewerFormatError, openUserDb, StorageFullError, type UserDb } from "@/db/user-db";
import { type ApiFailure, fail, type Result, succeed } from "@/lib/api";
import { api } from "@/lib/api-client";
import { askAppleForCredential, onAppleRevoked } from "@/lib/apple-sign-in";
import { clearToken, readToken, saveToken } from "@/lib/token";
import type { Language } from "@/schema/constants";
import type { CodeDelivery, SignInReply, User, VideoReply } from "@/schema/wire";
import { startSyncing, stopSyncing } from "./sync";

type SessionState = {
  /** "restoring" lasts until a first pull has finished; `useSync` has its failure and its retry. */
  status: "loading" | "signedOut" | "restoring" | "signedIn";
  user: User | null;
  db: UserDb | null;
  /** Why the learner was signed out, when they did not ask to be. */
  endedBy: ApiFailure | null;
  restore(): Promise<void>;
  requestCode(email: string, language: Language): Promise<Result<CodeDelivery>>;
  verifyCode(email: string, code: string): Promise<Result>;
  signInWithApple(): Promise<Result>;
  signOut(): Promise<void>;
  deleteAccount(): Promise<Result>;
  fetchVideo(id: string): Promise<Result<VideoReply>>;
};

type Account = { user: User; method: "email" | "apple" };

const ACCOUNT_KEY = "account";

let current: { token: string; db: UserDb; stopWatchingApple?: () => void } | undefined;

function failureOf(error: unknown): ApiFailure {
  if (error instanceof StorageFullError) return "storageFull";
  if (error instanceof NewerFormatError) return "updateNeeded";
  console.error(error);
  return "server";
}

function leave(endedBy: ApiFailure | null) {
  current?.stopWatchingApple?.();
  current = undefined;
  stopSyncing();
  useSession.setState({ status: "signedOut", user: null, db: null, endedBy });
}

/** Clears the token and keeps the learner's data, queue included, for their next sign-in. */
async function end(endedBy: ApiFailure | null) {
  deviceValues.remove(ACCOUNT_KEY);
  leave(endedBy);
  await clearToken();
}

async function endAndWipe(endedBy: ApiFailure | null) {
  const db = current?.db;
  const ending = end(endedBy);
  db?.wipe();
  await ending;
}

async function endIfRefused(token: string, failure: ApiFailure | null) {
  if (current?.token !== token) return;
  if (failure === "unauthorized") await end(failure);
  if (failure === "accountDeleted") await endAndWipe(failure);
}

function enter({ user, method }: Account, token: string, db: UserDb) {
  current?.stopWatchingApple?.();
  current = { token, db, stopWatchingApple: method === "apple" ? onAppleRevoked(signOut) : undefined };
  useSession.setState({ status: db.outbox.hasCaughtUp ? "signedIn" : "restoring", user, db, endedBy: null });
  startSyncing({
    db,
    token,
    async onFinished(failure) {
      await endIfRefused(token, failure);
      const { status } = useSession.getState();
      if (status === "restoring" && db.outbox.hasCaughtUp) useSession.setState({ status: "signedIn" });
    },
  });
}

async function finishSignIn(reply: Result<SignInReply>, method: Account["method"]): Promise<Result> {
  if (!reply.ok) return reply;
  const { token, user, deletedUserIds } = reply.value;
  try {
    for (const userId of deletedUserIds) eraseUserDb(userId);
    const db = openUserDb(user.id);
    // They may have onboarded on another device since this one last looked.
    if (!db.get("profile", "me")) db.outbox.forgetCatchingUp();
    await saveToken(token);
    deviceValues.set(ACCOUNT_KEY, { user, method });
    enter({ user, method }, token, db);
    return succeed(undefined);
  } catch (error) {
    return fail(failureOf(error));
  }
}

async function signOut() {
  // Not awaited: signing out works offline, and a session that is never used again expires.
  if (current) void api.sync(current.token, { cursor: null, records: [], endSession: true });
  await end(null);
}

export const useSession = create<SessionState>((_set, get) => ({
  status: "loading",
  user: null,
  db: null,
  endedBy: null,

  async restore() {
    try {
      const token = await readToken();
      const account = deviceValues.get<Account>(ACCOUNT_KEY);
      if (!token || !account) leave(get().endedBy);
      else if (token !== current?.token) enter(account, token, openUserDb(account.user.id));
    } catch (error) {
      leave(failureOf(error));
    }
  },

  requestCode: (email, language) => api.startEmail(email, language),

  verifyCode: async (email, code) => finishSignIn(await api.verifyEmail(email, code), "email"),

  async signInWithApple() {
    const credential = await askAppleForCredential();
    return credential.ok ? finishSignIn(await api.signInWithApple(credential.value), "apple") : credential;
  },

  signOut,

  async deleteAccount() {
    if (!current) return fail("unauthorized");
    const { token } = current;
    const reply = await api.deleteAccount(token);
    // "accountDeleted" answers a second try whose first reply was lost.
    if (!reply.ok && reply.error !== "accountDeleted") {
      await endIfRefused(token, reply.error);
      return reply;
    }
    if (current?.token === token) await endAndWipe(null);
    return succeed(undefined);
  },

  async fetchVideo(id) {
    if (!current) return fail("unauthorized");
    const { token } = current;
    const reply = await api.getVideo(token, id);
    if (!reply.ok) await endIfRefused(token, reply.error);
    return reply;
  },
}));
