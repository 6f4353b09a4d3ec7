import type { Row, TableName } from "@/schema/records";
import type { SyncRecord } from "@/schema/wire";
import { decodeRecord, encodeRecord, TABLE_SECTIONS, TABLES } from "./format";
import type { KeyStore, Write } from "./key-store";

/** Stored records, with a cache of each table that has been listed and a signal when one changes. */
export class Tables {
  private readonly loaded = new Map<TableName, Map<string, unknown>>();
  private readonly versions = new Map<TableName, number>();
  private readonly listeners = new Set<() => void>();

  constructor(private readonly store: KeyStore) {}

  ids(table: TableName): ReadonlySet<string> {
    return this.store.ids(TABLE_SECTIONS[table]);
  }

  /** Reads past the cache, tombstones included. */
  record<Table extends TableName>(table: Table, id: string): SyncRecord<Table> | undefined {
    const text = this.store.read(TABLE_SECTIONS[table], id);
    return text === undefined ? undefined : decodeRecord(table, id, text);
  }

  row<Table extends TableName>(table: Table, id: string): Row<Table> | undefined {
    // The profile is one row; serving it from the cache keeps its identity stable between renders.
    if (table === "profile" || this.loaded.has(table)) return this.rows(table).get(id);
    return this.record(table, id)?.data ?? undefined;
  }

  rows<Table extends TableName>(table: Table): ReadonlyMap<string, Row<Table>> {
    let rows = this.loaded.get(table);
    if (!rows) {
      rows = new Map();
      for (const id of this.ids(table)) {
        const data = this.record(table, id)?.data;
        if (data) rows.set(id, data);
      }
      this.loaded.set(table, rows);
    }
    return rows as ReadonlyMap<string, Row<Table>>;
  }

  /** `first` is written before the record, so that a crash between them leaves the record as it was. */
  save(record: SyncRecord, ...first: Write[]): void {
    const { table, id, data } = record;
    this.store.write(...first, [TABLE_SECTIONS[table], id, encodeRecord(record)]);
    if (data) this.loaded.get(table)?.set(id, data);
    else this.loaded.get(table)?.delete(id);
    this.touch(table);
  }

  /** Drops the device's copy without leaving a tombstone. */
  evict(table: TableName, id: string): void {
    this.store.write([TABLE_SECTIONS[table], id, undefined]);
    this.loaded.get(table)?.delete(id);
    this.touch(table);
  }

  forgetCache(): void {
    this.loaded.clear();
    for (const table of TABLES) this.touch(table);
  }

  version(table: TableName): number {
    return this.versions.get(table) ?? 0;
  }

  touch(table: TableName): void {
    this.versions.set(table, this.version(table) + 1);
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  notify(): void {
    for (const listener of [...this.listeners]) listener();
  }
}
