import { createId } from "@paralleldrive/cuid2";
import type { UserDb } from "@/db/user-db";
import { setTricky, skippedCard } from "@/engine/scheduler";
import type { Grade } from "@/schema/constants";
import type { Card, ReviewLog } from "@/schema/records";
import { persist } from "./user-data";

/** An item that placement skipped has a card in all but storage. */
export const cardIn = (db: UserDb, id: string, now: number): Card => db.get("cards", id) ?? skippedCard(id, now);

export function storeGrade(db: UserDb, graded: Card, grade: Grade, seconds: number, now: number): ReviewLog {
  const log = { id: createId(), cardId: graded.id, grade, reviewedAt: now, msTaken: Math.round(seconds * 1000) };
  db.put("reviewLogs", log);
  db.put("cards", graded);
  return log;
}

export function markTricky(id: string, tricky: boolean): void {
  persist((db) => db.put("cards", setTricky(cardIn(db, id, Date.now()), tricky)));
}
