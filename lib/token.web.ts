// Browsers have no keychain.
import { deviceValues } from "@/db/device-values";

const KEY = "session-token";

export const readToken = async (): Promise<string | null> => deviceValues.get<string>(KEY) ?? null;

export const saveToken = async (token: string): Promise<void> => deviceValues.set(KEY, token);

export const clearToken = async (): Promise<void> => deviceValues.remove(KEY);
