import type { SavedItem, TableName } from "@/schema/records";
import type { SyncPage, SyncRecord } from "@/schema/wire";
import { META, QUEUE, TABLE_SECTIONS, TABLES } from "./format";
import type { KeyStore, Write } from "./key-store";
import { keepLostText } from "./lost-notes";
import type { Tables } from "./tables";

/** Acknowledged logs stay for a while, so that the device can refill a server restored from a backup. */
export const LOGS_KEPT = 2000;
const LOGS_BEFORE_PRUNING = 2500;

const EDITED = "e";
const RESENT = "r";

type RecordKey = Pick<SyncRecord, "table" | "id">;

export const recordKey = ({ table, id }: RecordKey) => TABLE_SECTIONS[table] + id;

const TABLE_OF_SECTION = new Map(TABLES.map((table) => [TABLE_SECTIONS[table], table]));

/** The records that the server has yet to acknowledge, and how far this device has read the server. */
export class Outbox {
  constructor(
    private readonly store: KeyStore,
    private readonly tables: Tables,
  ) {}

  get size(): number {
    return this.store.ids(QUEUE).size;
  }

  get cursor(): string | null {
    return this.store.read(META, "cursor") ?? null;
  }

  /** Whether a pull has ever reached the end, so that a missing profile means a new learner. */
  get hasCaughtUp(): boolean {
    return this.store.read(META, "caughtUp") !== undefined;
  }

  forgetCatchingUp(): void {
    this.store.write([META, "caughtUp", undefined]);
  }

  add(record: SyncRecord): void {
    this.tables.save(record, [QUEUE, recordKey(record), EDITED]);
    this.tables.notify();
  }

  *queued(): Generator<SyncRecord> {
    for (const key of this.store.ids(QUEUE)) {
      const record = this.tables.record(TABLE_OF_SECTION.get(key.charAt(0)) as TableName, key.slice(1));
      if (record) yield record;
      // The app died between queueing a new record and writing it.
      else this.store.write([QUEUE, key, undefined]);
    }
  }

  /** Takes in the server's reply. Stopping anywhere in here is safe: the same exchange happens again. */
  settle(acknowledged: SyncRecord[], page: SyncPage): void {
    try {
      // A record edited since it was sent stays queued, and meets the server's version on the next push.
      const settled = acknowledged.filter((sent) => this.isCurrent(sent));
      const winners = new Map(page.winners.map((winner) => [recordKey(winner), winner]));
      for (const record of page.records) {
        if (!this.queueMark(record) && !this.isCurrent(record)) this.tables.save(record);
      }
      for (const sent of settled) {
        const winner = winners.get(recordKey(sent));
        if (winner) this.tables.save(winner, ...this.rescueText(sent, winner));
      }
      this.store.write([META, "cursor", page.cursor]);
      for (const sent of settled) this.store.write([QUEUE, recordKey(sent), undefined]);
      if (!page.more) this.store.write([META, "caughtUp", "1"]);
      if (this.tables.ids("reviewLogs").size - this.size > LOGS_BEFORE_PRUNING) this.pruneLogs(LOGS_KEPT);
    } finally {
      this.tables.notify();
    }
  }

  /** For a server that has lost history: offer it everything, and read it again from the start. */
  resendEverything(): void {
    for (const table of TABLES) {
      for (const id of this.tables.ids(table)) {
        if (!this.queueMark({ table, id })) this.store.write([QUEUE, recordKey({ table, id }), RESENT]);
      }
    }
    this.store.write([META, "cursor", undefined]);
    this.tables.notify();
  }

  /** Gives up the acknowledged logs when storage is full. Returns whether there were any. */
  makeRoom(): boolean {
    return this.pruneLogs(0);
  }

  private queueMark(key: RecordKey): string | undefined {
    return this.store.read(QUEUE, recordKey(key));
  }

  private isCurrent({ table, id, updatedAt, device }: SyncRecord): boolean {
    const stored = this.tables.record(table, id);
    return stored?.updatedAt === updatedAt && stored.device === device;
  }

  private rescueText(loser: SyncRecord, winner: SyncRecord): Write[] {
    if (loser.table !== "savedItems" || !loser.data || this.queueMark(loser) !== EDITED) return [];
    return keepLostText(this.store, loser.data as SavedItem, winner.data as SavedItem | null);
  }

  private pruneLogs(keep: number): boolean {
    const table = "reviewLogs";
    const newestFirst = [...this.tables.ids(table)]
      .filter((id) => !this.queueMark({ table, id }))
      .flatMap((id) => this.tables.record(table, id) ?? [])
      .sort((a, b) => b.updatedAt - a.updatedAt);
    for (const { id } of newestFirst.slice(keep)) this.tables.evict(table, id);
    return newestFirst.length > keep;
  }
}
