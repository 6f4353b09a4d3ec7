import { create } from "zustand";
import { StorageFullError, type UserDb } from "@/db/user-db";
import { useSession } from "./session";

export const useStorage = create(() => ({ full: false }));

export function userDb(): UserDb {
  const { db } = useSession.getState();
  if (!db) throw new Error("Nobody is signed in");
  return db;
}

/** Returns whether the writes were stored. Full storage shows a banner until a write succeeds again. */
export function persist(write: (db: UserDb) => void): boolean {
  const { db } = useSession.getState();
  if (!db) return false;
  let full = false;
  try {
    write(db);
  } catch (error) {
    if (!(error instanceof StorageFullError)) throw error;
    full = true;
  }
  if (useStorage.getState().full !== full) useStorage.setState({ full });
  return !full;
}
