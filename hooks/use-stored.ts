import { useIsFocused } from "expo-router";
import { useCallback, useRef, useSyncExternalStore } from "react";
import type { UserDb } from "@/db/user-db";
import type { TableName } from "@/schema/records";
import { useSession } from "@/stores/session";

/**
 * Derives a value from stored tables, again whenever they or `inputs` change. A screen that is covered keeps its
 * last value, so that the Mountain does not replan behind every answer.
 */
export function useStored<T>(tables: TableName[], derive: (db: UserDb) => T, inputs: unknown[] = []): T | undefined {
  const db = useSession((state) => state.db);
  const focused = useIsFocused();
  const subscribe = useCallback(
    (notify: () => void) => (focused && db ? db.subscribe(notify) : () => {}),
    [db, focused],
  );
  const versions = useSyncExternalStore(subscribe, () => tables.map((table) => db?.version(table)).join());

  const cache = useRef<{ keys: unknown[]; value: T | undefined }>(undefined);
  const keys = [db, versions, ...inputs];
  if (!cache.current || (focused && cache.current.keys.some((key, index) => key !== keys[index]))) {
    cache.current = { keys, value: db ? derive(db) : undefined };
  }
  return cache.current.value;
}
