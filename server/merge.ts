// Which version of a record the server keeps. Devices take its word, so the rule lives only here.
import { type Card, tableSchemas } from "@/schema/records";
import { type Rejection, recordEnvelope, type SyncRecord } from "@/schema/wire";
import { firstIssue } from "./refusal";

const keyOf = ({ table, id }: SyncRecord) => `${table}/${id}`;

/** Returns the record, or the reason why it is invalid. */
function checkRecord(pushed: unknown): SyncRecord | string {
  const envelope = recordEnvelope.safeParse(pushed);
  if (!envelope.success) return firstIssue(envelope.error);
  const record = envelope.data;
  if (record.data === null) {
    return record.table === "reviewLogs" ? "review logs cannot be deleted" : { ...record, data: null };
  }
  const row = tableSchemas[record.table].safeParse(record.data);
  if (!row.success) return firstIssue(row.error);
  return row.data.id === record.id ? { ...record, data: row.data } : "data.id differs from id";
}

export function checkRecords(pushed: unknown[]): { valid: SyncRecord[]; rejected: Rejection[] } {
  const valid: SyncRecord[] = [];
  const rejected: Rejection[] = [];
  pushed.map(checkRecord).forEach((checked, index) => {
    if (typeof checked === "string") rejected.push({ index, reason: checked });
    else valid.push(checked);
  });
  return { valid, rejected };
}

const hasReviews = ({ data }: SyncRecord) => (data as Card).reps > 0;

function replaces(incoming: SyncRecord, stored: SyncRecord): boolean {
  if (incoming.table === "reviewLogs") return false;
  // A card goes back to no reviews only by an undo, on the device that graded it.
  const areRivalCards = incoming.table === "cards" && incoming.data && stored.data && incoming.device !== stored.device;
  if (areRivalCards && hasReviews(incoming) !== hasReviews(stored)) return hasReviews(incoming);
  if (incoming.updatedAt !== stored.updatedAt) return incoming.updatedAt > stored.updatedAt;
  return incoming.device > stored.device;
}

/** Splits a push into the records to store and the versions that the others lost to. A repeat is neither. */
export function merge(pushed: SyncRecord[], stored: SyncRecord[]): { accepted: SyncRecord[]; winners: SyncRecord[] } {
  const latest = new Map(stored.map((record) => [keyOf(record), record]));
  const accepted = new Map<string, SyncRecord>();
  const winners = new Map<string, SyncRecord>();
  for (const record of pushed) {
    const key = keyOf(record);
    const rival = latest.get(key);
    if (!rival || replaces(record, rival)) {
      latest.set(key, record);
      accepted.set(key, record);
      winners.delete(key);
    } else if (rival.updatedAt !== record.updatedAt || rival.device !== record.device) {
      winners.set(key, rival);
    }
  }
  return { accepted: [...accepted.values()], winners: [...winners.values()] };
}
