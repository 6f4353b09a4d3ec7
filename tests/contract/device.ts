import { createUserDb } from "@/db/create-user-db";
import { TABLES } from "@/db/format";
import { syncOutbox } from "@/lib/sync";
import { MemoryStorage } from "../fixtures/memory-storage";
import { NOW } from "../fixtures/rows";

/** The app's real storage and sync, with a clock of its own. */
export function createDevice(api, token, storage = new MemoryStorage()) {
  const open = () => createUserDb(storage, () => device.clock);
  const device = {
    clock: NOW,
    storage,
    db: open(),
    sync: (through = api) => syncOutbox(device.db.outbox, through, token),
    restart() {
      device.db = open();
    },
    contents: () => Object.fromEntries(TABLES.map((table) => [table, Object.fromEntries(device.db.all(table))])),
  };
  return device;
}
