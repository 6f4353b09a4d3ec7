import * as SecureStore from "expo-secure-store";

const KEY = "session-token";

export const readToken = (): Promise<string | null> => SecureStore.getItemAsync(KEY);

export const saveToken = (token: string): Promise<void> =>
  SecureStore.setItemAsync(KEY, token, { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY });

export const clearToken = (): Promise<void> => SecureStore.deleteItemAsync(KEY);
