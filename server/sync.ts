import { and, eq, gt, lte, ne, or, sql } from "drizzle-orm";
import type { SyncRecord, SyncReply } from "@/schema/wire";
import { accountDeleted } from "./accounts";
import { LOG_WINDOW, PAGE_SIZE, readCursor, writeCursor } from "./cursor";
import type { Database } from "./database";
import { randomText } from "./keys";
import { checkRecords, merge } from "./merge";
import { commits, records, users } from "./tables";

function toRecord({ table, id, updatedAt, device, data }: typeof records.$inferSelect): SyncRecord {
  return { table, id, updatedAt, device, data: data === null ? null : JSON.parse(data) };
}

/** One array parameter for a whole column, which is far cheaper to build and plan than one per value. */
const column = <T>(rows: T[], pick: (row: T, index: number) => unknown) => sql.param(rows.map(pick));

async function tagAt(tx: Database, userId: string, head: number): Promise<string | undefined> {
  if (head === 0) return "";
  const [commit] = await tx
    .select({ tag: commits.tag })
    .from(commits)
    .where(and(eq(commits.userId, userId), eq(commits.head, head)));
  return commit?.tag;
}

async function storedVersions(tx: Database, userId: string, pushed: SyncRecord[]): Promise<SyncRecord[]> {
  if (pushed.length === 0) return [];
  // The limit holds the planner to one index look-up per key, even before it has statistics.
  const stored = tx
    .select()
    .from(records)
    .where(and(eq(records.userId, userId), eq(records.table, sql`pushed.name`), eq(records.id, sql`pushed.key`)))
    .limit(1)
    .as("stored");
  const tables = column(pushed, (record) => record.table);
  const ids = column(pushed, (record) => record.id);
  const rows = await tx
    .select()
    .from(sql`unnest(${tables}::text[], ${ids}::text[]) AS pushed(name, key)`)
    .crossJoinLateral(stored);
  return rows.map((row) => toRecord(row.stored));
}

/** Stores the records as the changes that follow `headBefore`. */
async function commit(tx: Database, userId: string, headBefore: number, accepted: SyncRecord[]): Promise<void> {
  await tx.execute(sql`
    INSERT INTO ${records} (user_id, table_name, id, seq, updated_at, device, data)
    SELECT ${userId}, * FROM unnest(
      ${column(accepted, (record) => record.table)}::text[],
      ${column(accepted, (record) => record.id)}::text[],
      ${column(accepted, (_, index) => headBefore + index + 1)}::bigint[],
      ${column(accepted, (record) => record.updatedAt)}::bigint[],
      ${column(accepted, (record) => record.device)}::text[],
      ${column(accepted, (record) => record.data && JSON.stringify(record.data))}::text[])
    ON CONFLICT (user_id, table_name, id) DO UPDATE
    SET seq = excluded.seq, updated_at = excluded.updated_at, device = excluded.device, data = excluded.data`);
  const head = headBefore + accepted.length;
  await tx.update(users).set({ head }).where(eq(users.id, userId));
  await tx.insert(commits).values({ userId, head, tag: randomText(9) });
}

async function changesBetween(tx: Database, userId: string, after: number, head: number) {
  if (after >= head) return [];
  const isWanted = or(ne(records.table, "reviewLogs"), gt(records.seq, head - LOG_WINDOW));
  return tx
    .select()
    .from(records)
    .where(and(eq(records.userId, userId), gt(records.seq, after), lte(records.seq, head), isWanted))
    .orderBy(records.seq)
    .limit(PAGE_SIZE);
}

export function sync(db: Database, userId: string, cursorText: string | null, pushed: unknown[]): Promise<SyncReply> {
  const cursor = readCursor(cursorText);
  const { valid, rejected } = checkRecords(pushed);

  return db.transaction(async (tx) => {
    // The lock makes one learner's changes commit in the order of their numbers, so no cursor skips one.
    const [user] = await tx.select({ head: users.head }).from(users).where(eq(users.id, userId)).for("no key update");
    if (!user) throw accountDeleted();
    if ((await tagAt(tx, userId, cursor.head)) !== cursor.tag) return { historyLost: true };

    const { accepted, winners } = merge(valid, await storedVersions(tx, userId, valid));
    if (accepted.length > 0) await commit(tx, userId, user.head, accepted);
    const head = user.head + accepted.length;
    const tag = head === cursor.head ? cursor.tag : ((await tagAt(tx, userId, head)) ?? "");

    // Reading up to the earlier head leaves out what this very call pushed.
    const changes = await changesBetween(tx, userId, cursor.after, user.head);
    const pageEnd = changes[PAGE_SIZE - 1];
    return {
      historyLost: false,
      cursor: writeCursor({ after: pageEnd?.seq ?? head, head, tag }),
      more: pageEnd !== undefined,
      records: changes.map(toRecord),
      winners,
      rejected,
    };
  });
}
