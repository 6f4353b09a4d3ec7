import { MemoryStorage } from "@/tests/fixtures/memory-storage";
import { card, NOW, ONE_OF_EACH, profile, reviewLog, savedItem } from "@/tests/fixtures/rows";
import { createUserDb, NewerFormatError } from "./create-user-db";
import { FORMAT_VERSION, TABLE_SECTIONS } from "./format";
import { StorageFullError } from "./key-store";

let storage;
let db;
beforeEach(() => {
  storage = new MemoryStorage();
  db = createUserDb(storage, () => NOW);
});

test.each(Object.entries(ONE_OF_EACH))("a row of %s and its place in the queue survive a restart", (table, row) => {
  db.put(table, row);
  const reopened = createUserDb(storage);
  expect(reopened.get(table, row.id)).toStrictEqual(row);
  expect([...reopened.all(table).values()]).toStrictEqual([row]);
  expect([...reopened.outbox.queued()]).toMatchObject([{ table, id: row.id, updatedAt: NOW }]);
});

test("a removal hides the row and queues a tombstone that outranks it", () => {
  const item = savedItem("note");
  db.put("savedItems", item);
  expect(db.all("savedItems").size).toBe(1);
  db.remove("savedItems", item.id);
  for (const view of [db, createUserDb(storage)]) {
    expect([view.get("savedItems", item.id), view.all("savedItems").size]).toEqual([undefined, 0]);
    expect([...view.outbox.queued()]).toMatchObject([{ data: null, updatedAt: NOW + 1 }]);
  }
});

test("a change moves its own table's version and tells subscribers", () => {
  const listener = jest.fn();
  const unsubscribe = db.subscribe(listener);
  db.put("cards", card(1));
  expect([db.version("cards"), db.version("profile")]).toEqual([1, 0]);
  unsubscribe();
  db.put("cards", card(2));
  expect(listener).toHaveBeenCalledTimes(1);
});

test("local values persist and are never queued", () => {
  db.local.set("lesson", { step: 3 });
  expect(createUserDb(storage).local.get("lesson")).toEqual({ step: 3 });
  db.local.remove("lesson");
  expect([db.local.get("lesson"), db.outbox.size]).toEqual([undefined, 0]);
});

test("opening and studying read no earlier log, and a save touches only its own keys", () => {
  db.put("reviewLogs", reviewLog(1));
  db.put("cards", card(1));
  const reads = jest.spyOn(storage, "getString");
  const reopened = createUserDb(storage);
  reopened.all("cards");
  const [lists, writes] = [jest.spyOn(storage, "getAllKeys"), jest.spyOn(storage, "set")];
  reopened.put("reviewLogs", reviewLog(2));
  expect(reopened.outbox.size).toBe(3);
  expect(reads).not.toHaveBeenCalledWith(TABLE_SECTIONS.reviewLogs + reviewLog(1).id);
  expect([lists.mock.calls.length, writes.mock.calls.length]).toEqual([0, 2]);
});

test.each([0, 60])("a write with room for %i characters throws and changes nothing", (room) => {
  db.put("savedItems", savedItem("short"));
  const before = { entries: [...storage.entries], rows: [...db.all("savedItems")], version: db.version("savedItems") };
  storage.quota = storage.used + room;
  const long = "long".repeat(100);
  expect(() => db.put("savedItems", savedItem(long))).toThrow(StorageFullError);
  expect(() => db.put("savedItems", savedItem(long, "new"))).toThrow(StorageFullError);
  expect(() => db.local.set("lesson", long)).toThrow(StorageFullError);
  expect({ entries: [...storage.entries], rows: [...db.all("savedItems")], version: db.version("savedItems") }).toEqual(
    before,
  );
  expect(db.outbox.size).toBe(1);
});

test("a wiped database is empty and stays so", () => {
  db.put("profile", profile());
  db.wipe();
  db.local.set("lesson", 1);
  db.put("cards", card(1));
  expect([storage.entries.size, db.get("profile", "me")]).toEqual([0, undefined]);
});

test("a reload shows what another tab wrote", () => {
  expect(db.all("cards").size).toBe(0);
  createUserDb(storage).put("cards", card(1));
  db.reload();
  expect([db.all("cards").size, db.outbox.size]).toEqual([1, 1]);
});

test("data from a newer release is left alone", () => {
  storage.set("Mheader", JSON.stringify({ format: FORMAT_VERSION + 1 }));
  expect(() => createUserDb(storage)).toThrow(NewerFormatError);
});
