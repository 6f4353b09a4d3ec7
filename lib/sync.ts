import { StorageFullError } from "@/db/key-store";
import { type Outbox, recordKey } from "@/db/outbox";
import type { SyncRecord } from "@/schema/wire";
import { type Api, fail, type Result, succeed } from "./api";

// Both stay within the server's limits, and keep a push quick on a slow connection.
const BATCH_RECORDS = 500;
const BATCH_CHARACTERS = 250_000;

const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 300_000;

/** Doubles with each failure; the random part keeps devices from returning to a server all at once. */
export function retryDelay(failures: number, random: number): number {
  return Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS) * (1 - random / 4);
}

/** Adds to `refused` any record too big to send at all. */
function nextBatch(outbox: Outbox, refused: Set<string>): SyncRecord[] {
  const batch: SyncRecord[] = [];
  let characters = 0;
  for (const record of outbox.queued()) {
    if (refused.has(recordKey(record))) continue;
    const { length } = JSON.stringify(record);
    if (length > BATCH_CHARACTERS) {
      refused.add(recordKey(record));
      continue;
    }
    characters += length;
    if (characters > BATCH_CHARACTERS || batch.length === BATCH_RECORDS) break;
    batch.push(record);
  }
  return batch;
}

async function exchangeUntilLevel(outbox: Outbox, api: Api, token: string, isWanted: () => boolean): Promise<Result> {
  const refused = new Set<string>();
  let batch = nextBatch(outbox, refused);
  let more = true;
  while (more || batch.length > 0) {
    const { cursor } = outbox;
    const reply = await api.sync(token, { cursor, records: batch });
    if (!isWanted()) return fail("cancelled");
    if (!reply.ok) return reply;
    const page = reply.value;
    // If the cursor has moved, another browser tab synced meanwhile and this reply may be the staler one.
    if (outbox.cursor !== cursor) more = true;
    else if (page.historyLost) {
      outbox.resendEverything();
      more = true;
    } else {
      for (const { index } of page.rejected) refused.add(recordKey(batch[index] as SyncRecord));
      outbox.settle(
        batch.filter((record) => !refused.has(recordKey(record))),
        page,
      );
      more = page.more;
    }
    batch = nextBatch(outbox, refused);
  }
  return refused.size > 0 ? fail("recordRejected") : succeed(undefined);
}

/** Pushes and pulls until the device and the server agree. After a failure, call it again. */
export async function syncOutbox(
  outbox: Outbox,
  api: Api,
  token: string,
  isWanted = () => true,
  mayMakeRoom = true,
): Promise<Result> {
  try {
    return await exchangeUntilLevel(outbox, api, token, isWanted);
  } catch (error) {
    if (error instanceof StorageFullError) {
      // Once only: the pull may bring the same logs back.
      if (mayMakeRoom && outbox.makeRoom()) return syncOutbox(outbox, api, token, isWanted, false);
      return fail("storageFull");
    }
    // A reply of the wrong shape; the queue is intact.
    console.error(error);
    return fail("server");
  }
}
