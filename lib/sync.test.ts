import { LOGS_KEPT } from "@/db/outbox";
import { dueTest, gradeCard } from "@/engine/scheduler";
import { createDevice } from "@/tests/contract/device";
import { BROWSER_QUOTA } from "@/tests/fixtures/memory-storage";
import { card, NOW, profile, reviewLog, savedItem, times, twoYearsOfStudy, YEAR_MS } from "@/tests/fixtures/rows";
import { signIn, unwrap } from "@/tests/support/backend-calls";
import { StandInApi } from "@/tests/support/stand-in-api";
import { fail, succeed } from "./api";
import { retryDelay } from "./sync";

let api;
let token;
let phone;
let tablet;
beforeEach(async () => {
  api = new StandInApi();
  ({ token } = await signIn(api, api, "ani@example.com"));
  [phone, tablet] = times(2, () => createDevice(api, token));
});

test("an edit made while its earlier version is in flight is sent too", async () => {
  phone.db.put("profile", profile(5));
  const syncing = phone.sync();
  phone.db.put("profile", profile(20));
  api.failNext("timeout");
  await syncing;
  expect(phone.db.outbox.size).toBe(1);
  unwrap(await phone.sync());
  expect(api.storedRecords(token)).toMatchObject([{ data: profile(20) }]);
});

test("a card graded under a clock a year ahead is offered once the clock is right, and its new grade wins", async () => {
  const { id } = card(1);
  phone.clock = NOW + YEAR_MS;
  phone.db.put("cards", gradeCard(card(1), "good", phone.clock));
  for (const device of [phone, tablet]) unwrap(await device.sync());
  expect(dueTest(NOW)(tablet.db.get("cards", id))).toBe(true);
  tablet.db.put("cards", gradeCard(tablet.db.get("cards", id), "again", NOW));
  for (const device of [tablet, phone]) unwrap(await device.sync());
  expect(phone.db.get("cards", id)).toMatchObject({ seenAt: NOW, lapses: 1 });
});

test("no number of failures drops a record", async () => {
  phone.db.put("reviewLogs", reviewLog(1));
  api.online = false;
  for (let n = 0; n < 50; n++) expect(await phone.sync()).toEqual(fail("offline"));
  api.online = true;
  unwrap(await phone.sync());
  expect(api.storedRecords(token)).toHaveLength(1);
});

test("invalid and oversized records stay on the device, and the rest go", async () => {
  for (let n = 0; n < 600; n++) phone.db.put("cards", { ...card(n), ease: 0 });
  phone.db.put("savedItems", savedItem("x".repeat(5_000_000)));
  phone.db.put("profile", profile());
  expect(await phone.sync()).toEqual(fail("recordRejected"));
  expect(api.storedRecords(token)).toMatchObject([{ table: "profile" }]);
  expect([phone.db.outbox.size, phone.db.outbox.hasCaughtUp]).toEqual([601, true]);
});

test("each note that loses is kept until it is dismissed", async () => {
  const { id } = savedItem();
  for (const lost of ["first", "second"]) {
    phone.db.put("savedItems", { ...savedItem(lost), story: "shared" });
    tablet.clock += 1000;
    tablet.db.put("savedItems", { ...savedItem("newer"), story: "shared" });
    for (const device of [tablet, phone]) unwrap(await device.sync());
  }
  phone.restart();
  expect(phone.db.get("savedItems", id).note).toBe("newer");
  for (const note of ["first", "second"]) {
    expect(phone.db.lostNotes()).toEqual([{ itemId: id, note }]);
    phone.db.dismissLostNote(id);
  }
  expect(phone.db.lostNotes()).toEqual([]);
});

test("a pull into full storage fails clearly and finishes once there is room", async () => {
  for (let n = 0; n < 50; n++) phone.db.put("cards", card(n));
  unwrap(await phone.sync());
  tablet.storage.quota = 2000;
  expect(await tablet.sync()).toEqual(fail("storageFull"));
  expect(tablet.db.outbox.hasCaughtUp).toBe(false);
  tablet.storage.quota = BROWSER_QUOTA;
  unwrap(await tablet.sync());
  expect(tablet.contents()).toEqual(phone.contents());
});

test("full storage gives up acknowledged logs to make room for a pull", async () => {
  for (let n = 0; n < 50; n++) phone.db.put("reviewLogs", reviewLog(n));
  unwrap(await phone.sync());
  tablet.db.put("cards", card(1));
  unwrap(await tablet.sync());
  phone.storage.quota = phone.storage.used;
  unwrap(await phone.sync());
  expect([phone.db.all("cards").size, phone.db.all("reviewLogs").size]).toEqual([1, 0]);
});

test("two years of study fit a browser, with room to send them all again", async () => {
  const page = { historyLost: false, cursor: "1.1.tag", more: false, records: [], winners: [], rejected: [] };
  const acknowledging = { sync: async () => succeed(page) };
  phone.storage.quota = BROWSER_QUOTA;
  for (const [table, row] of twoYearsOfStudy()) {
    phone.clock++;
    phone.db.put(table, row);
    if (phone.db.outbox.size === 1000) unwrap(await phone.sync(acknowledging));
  }
  expect([phone.db.all("cards").size, phone.db.all("studyBlocks").size]).toEqual([10_000, 5000]);
  expect(phone.db.all("reviewLogs").size).toBeGreaterThanOrEqual(LOGS_KEPT);
  expect(phone.db.get("reviewLogs", reviewLog(99_000).id)).toBeDefined();
  expect(phone.storage.used).toBeLessThan(BROWSER_QUOTA * 0.7);
  phone.db.outbox.resendEverything();
  expect(phone.db.outbox.size).toBeGreaterThan(17_000);
});

test("retries back off from 2 seconds to 5 minutes", () => {
  expect([1, 2, 3, 9, 5000].map((failures) => retryDelay(failures, 0))).toEqual([2000, 4000, 8000, 300_000, 300_000]);
});
