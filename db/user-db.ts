import { createMMKV } from "react-native-mmkv";
import { createUserDb, type UserDb } from "./create-user-db";

export { NewerFormatError, type UserDb } from "./create-user-db";
export { StorageFullError } from "./key-store";

// The web repeats this name in every key, so it is short.
const storageOf = (userId: string) => createMMKV({ id: `u${userId}` });

export const openUserDb = (userId: string): UserDb => createUserDb(storageOf(userId));

export const eraseUserDb = (userId: string): void => storageOf(userId).clearAll();
