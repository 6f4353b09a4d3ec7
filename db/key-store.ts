import type { MMKV } from "react-native-mmkv";

export type RawStorage = Pick<MMKV, "getString" | "set" | "remove" | "getAllKeys" | "clearAll">;

export class StorageFullError extends Error {
  override name = "StorageFullError";
}

/** A key is a one-letter section followed by an id. An undefined value removes the key. */
export type Write = [section: string, id: string, value: string | undefined];

const isFull = (error: unknown) => /QuotaExceededError|Failed to set value/.test(String(error));

/** MMKV with all-or-nothing writes and an index of its keys, which are slow to list. */
export class KeyStore {
  private index: Map<string, Set<string>> | undefined;
  private wiped = false;

  constructor(private readonly storage: RawStorage) {}

  read(section: string, id: string): string | undefined {
    return this.storage.getString(section + id);
  }

  readJson<T>(section: string, id: string): T | undefined {
    const text = this.read(section, id);
    return text === undefined ? undefined : JSON.parse(text);
  }

  ids(section: string): ReadonlySet<string> {
    if (!this.index) {
      this.index = new Map();
      for (const key of this.storage.getAllKeys()) this.indexed(key.charAt(0))?.add(key.slice(1));
    }
    return this.index.get(section) ?? new Set();
  }

  /** Applies the writes in order, and takes them all back if one fails. */
  write(...writes: Write[]): void {
    // A screen that is closing, or a sync in flight, must not bring a deleted account's data back.
    if (this.wiped) return;
    const undo: Write[] = [];
    try {
      for (const write of writes) {
        const [section, id] = write;
        const before = this.read(section, id);
        this.apply(write);
        undo.unshift([section, id, before]);
      }
    } catch (error) {
      for (const write of undo) this.apply(write);
      throw isFull(error) ? new StorageFullError("The device's storage is full", { cause: error }) : error;
    }
  }

  forgetIndex(): void {
    this.index = undefined;
  }

  wipe(): void {
    this.wiped = true;
    this.storage.clearAll();
    this.forgetIndex();
  }

  private apply([section, id, value]: Write): void {
    if (value === undefined) {
      this.storage.remove(section + id);
      this.indexed(section)?.delete(id);
    } else {
      this.storage.set(section + id, value);
      this.indexed(section)?.add(id);
    }
  }

  private indexed(section: string): Set<string> | undefined {
    if (this.index && !this.index.has(section)) this.index.set(section, new Set());
    return this.index?.get(section);
  }
}

export type Values = {
  get<T>(key: string): T | undefined;
  set(key: string, value: unknown): void;
  remove(key: string): void;
};

export function valuesIn(store: KeyStore, section: string): Values {
  return {
    get: (key) => store.readJson(section, key),
    set: (key, value) => store.write([section, key, JSON.stringify(value)]),
    remove: (key) => store.write([section, key, undefined]),
  };
}
