import type { Row, TableName } from "@/schema/records";
import { FORMAT_VERSION, LOCAL, META } from "./format";
import { KeyStore, type RawStorage, type Values, valuesIn } from "./key-store";
import { dismissLostNote, type LostNote, listLostNotes } from "./lost-notes";
import { Outbox } from "./outbox";
import { Tables } from "./tables";

export type UserDb = {
  /** The same map is updated in place; watch `version` to know when. */
  all<Table extends TableName>(table: Table): ReadonlyMap<string, Row<Table>>;
  get<Table extends TableName>(table: Table, id: string): Row<Table> | undefined;
  put<Table extends TableName>(table: Table, row: Row<Table>): void;
  /** Review logs only append. */
  remove(table: Exclude<TableName, "reviewLogs">, id: string): void;
  version(table: TableName): number;
  subscribe(listener: () => void): () => void;
  /** This learner's values that stay on this device. */
  local: Values;
  /** Changes to these count as changes to `savedItems`. */
  lostNotes(): LostNote[];
  dismissLostNote(itemId: string): void;
  outbox: Outbox;
  /** Forgets what is cached, after another browser tab has written. */
  reload(): void;
  /** Erases everything. Later writes through this object are ignored. */
  wipe(): void;
};

export class NewerFormatError extends Error {
  override name = "NewerFormatError";
}

type Header = { format: number; device: string };

function openHeader(meta: Values): Header {
  const stored = meta.get<Header>("header");
  if (stored && stored.format > FORMAT_VERSION) throw new NewerFormatError("A newer release wrote this data");
  if (stored) return stored;
  const header = { format: FORMAT_VERSION, device: Math.floor(Math.random() * 36 ** 7).toString(36) };
  meta.set("header", header);
  return header;
}

export function createUserDb(storage: RawStorage, now = () => Date.now()): UserDb {
  const store = new KeyStore(storage);
  const { device } = openHeader(valuesIn(store, META));
  const tables = new Tables(store);
  const outbox = new Outbox(store, tables);

  function edit(table: TableName, id: string, data: Row<TableName> | null) {
    // An edit always outranks the version it was made from, whatever either clock said.
    const updatedAt = Math.max(now(), (tables.record(table, id)?.updatedAt ?? 0) + 1);
    outbox.add({ table, id, updatedAt, device, data });
  }

  function reload() {
    store.forgetIndex();
    tables.forgetCache();
    tables.notify();
  }

  return {
    all: (table) => tables.rows(table),
    get: (table, id) => tables.row(table, id),
    put: (table, row) => edit(table, row.id, row),
    remove(table, id) {
      if (tables.row(table, id)) edit(table, id, null);
    },
    version: (table) => tables.version(table),
    subscribe: (listener) => tables.subscribe(listener),
    local: valuesIn(store, LOCAL),
    lostNotes: () => listLostNotes(store),
    dismissLostNote(itemId) {
      dismissLostNote(store, itemId);
      tables.touch("savedItems");
      tables.notify();
    },
    outbox,
    reload,
    wipe() {
      store.wipe();
      reload();
    },
  };
}
