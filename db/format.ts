// How a learner's data is laid out in MMKV. A change here needs a new FORMAT_VERSION and a migration.
import type { Row, TableName } from "@/schema/records";
import type { SyncRecord } from "@/schema/wire";

export const FORMAT_VERSION = 1;

export const TABLE_SECTIONS: Record<TableName, string> = {
  profile: "p",
  cards: "c",
  reviewLogs: "r",
  savedItems: "s",
  placements: "t",
  exams: "e",
  dailyPlans: "d",
  studyBlocks: "b",
};
export const META = "M";
export const LOCAL = "L";
export const QUEUE = "Q";
export const LOST_NOTES = "N";

export const TABLES = Object.keys(TABLE_SECTIONS) as TableName[];

/** The big tables store their required fields by position, so that years of study fit a browser's quota. */
const COLUMNS: { [Table in TableName]?: (keyof Row<Table> & string)[] } = {
  cards: ["state", "dueAt", "intervalDays", "ease", "reps", "lapses", "recentGrades", "tricky", "seenAt"],
  reviewLogs: ["cardId", "grade", "reviewedAt", "msTaken"],
  studyBlocks: ["day", "at", "kind", "finished", "seconds", "parSeconds", "asked", "right", "newCards", "xp"],
};

type Fields = Record<string, unknown>;
type Stored = [updatedAt: number, device: string, otherFields: Fields | null, ...columns: unknown[]];
const FIRST_COLUMN = 3;

export function encodeRecord({ table, updatedAt, device, data }: SyncRecord): string {
  if (!data) return JSON.stringify([updatedAt, device, null]);
  const others: Fields = { ...data, id: undefined };
  const columns = (COLUMNS[table] ?? []).map((name) => {
    const value = others[name];
    others[name] = undefined;
    return value;
  });
  return JSON.stringify([updatedAt, device, others, ...columns]);
}

export function decodeRecord<Table extends TableName>(table: Table, id: string, text: string): SyncRecord<Table> {
  const stored: Stored = JSON.parse(text);
  const data = stored[2];
  if (data) {
    data.id = id;
    COLUMNS[table]?.forEach((name, position) => {
      data[name] = stored[FIRST_COLUMN + position];
    });
  }
  return { table, id, updatedAt: stored[0], device: stored[1], data: data as Row<Table> | null };
}
