import { fail } from "@/lib/api";
import { LOG_WINDOW } from "@/server/cursor";
import { card, NOW, ONE_OF_EACH, profile, record, reviewLog, savedItem, times, YEAR_MS } from "../fixtures/rows";
import { pullAll, push, signIn } from "../support/backend-calls";
import { createDevice } from "./device";

export function syncContract(target) {
  let learners = 0;
  let api;
  let token;
  let phone;
  let tablet;

  beforeEach(async () => {
    api = target.api;
    ({ token } = await signIn(api, target, `learner${++learners}@example.com`));
    [phone, tablet] = times(2, () => createDevice(api, token));
  });

  async function syncInTurn(...devices) {
    for (const device of devices) expect((await device.sync()).ok).toBe(true);
  }

  test("a new phone receives a row of every table exactly as it was saved", async () => {
    for (const [table, row] of Object.entries(ONE_OF_EACH)) phone.db.put(table, row);
    await syncInTurn(phone, tablet);
    for (const [table, row] of Object.entries(ONE_OF_EACH)) expect(tablet.db.get(table, row.id)).toEqual(row);
    expect([phone.db.outbox.size, tablet.db.outbox.size]).toEqual([0, 0]);
  });

  test("20 reviews on one phone and 5 on another make 25 logs, also when a reply is lost", async () => {
    for (let n = 0; n < 25; n++) (n < 20 ? phone : tablet).db.put("reviewLogs", reviewLog(n));
    const losingReplies = { sync: (...call) => api.sync(...call).then(() => fail("timeout")) };
    expect(await phone.sync(losingReplies)).toEqual(fail("timeout"));
    expect(phone.db.outbox.size).toBe(20);
    await syncInTurn(tablet, phone, tablet);
    expect(await pullAll(api, token)).toHaveLength(25);
    expect([phone, tablet].map(({ db }) => db.all("reviewLogs").size)).toEqual([25, 25]);
  });

  test("the later write wins in either order, and a tie goes by device", async () => {
    const versions = [record("profile", profile(5), 1, "z"), record("profile", profile(10), 2, "a")];
    const winner = record("profile", profile(15), 2, "b");
    for (const version of [...versions, winner]) expect((await push(api, token, [version])).winners).toEqual([]);
    for (const version of versions) expect((await push(api, token, [version])).winners).toEqual([winner]);
    expect(await pullAll(api, token)).toEqual([winner]);
  });

  test("a repeated push changes nothing, and one push may hold two versions of a record", async () => {
    const records = [record("profile", profile(5), 1), record("profile", profile(20), 2)];
    const { cursor } = await push(api, token, records);
    expect(await push(api, token, records, cursor)).toMatchObject({ cursor, records: [] });
    expect(await pullAll(api, token)).toEqual([records[1]]);
  });

  test("after a clock was a year ahead and is corrected, later edits still win", async () => {
    phone.clock = NOW + YEAR_MS;
    phone.db.put("profile", profile(5));
    await syncInTurn(phone, tablet);
    phone.clock = NOW;
    tablet.db.put("profile", profile(15));
    await syncInTurn(tablet, phone);
    expect(phone.db.get("profile", "me").dailyMinutes).toBe(15);
    phone.db.put("profile", profile(20));
    await syncInTurn(phone, tablet);
    expect(tablet.db.get("profile", "me").dailyMinutes).toBe(20);
  });

  test.each(["reviewed", "fresh"])("a newer fresh card never replaces one with reviews (%s first)", async (first) => {
    phone.db.put("cards", card(1, 3));
    tablet.clock += 1000;
    tablet.db.put("cards", card(1, 0));
    await syncInTurn(...(first === "fresh" ? [tablet] : []), phone, tablet, phone);
    for (const { db } of [phone, tablet]) expect(db.get("cards", card(1).id)).toEqual(card(1, 3));
  });

  test("undoing a card's first review reaches the other device", async () => {
    phone.db.put("cards", card(1, 1));
    await syncInTurn(phone, tablet);
    phone.db.put("cards", card(1, 0));
    await syncInTurn(phone, tablet);
    for (const { db } of [phone, tablet]) expect(db.get("cards", card(1).id)).toEqual(card(1, 0));
  });

  test("an older offline edit does not revive a deletion, and its note stays recoverable", async () => {
    const { id } = savedItem();
    phone.db.put("savedItems", savedItem("first"));
    await syncInTurn(phone, tablet);
    tablet.db.put("savedItems", savedItem("written on the train"));
    phone.clock += 1000;
    phone.db.remove("savedItems", id);
    await syncInTurn(phone, tablet, phone);
    expect([phone, tablet].map(({ db }) => db.all("savedItems").size)).toEqual([0, 0]);
    expect(tablet.db.lostNotes()).toEqual([{ itemId: id, note: "written on the train" }]);
    expect(phone.db.lostNotes()).toEqual([]);
  });

  test("review logs can be neither changed nor deleted", async () => {
    const log = record("reviewLogs", reviewLog(1));
    await push(api, token, [log]);
    const changed = record("reviewLogs", { ...reviewLog(1), grade: "easy" }, NOW + 1);
    const reply = await push(api, token, [changed, { ...changed, data: null }]);
    expect(reply).toMatchObject({ winners: [log], rejected: [{ index: 1 }] });
    expect(await pullAll(api, token)).toEqual([log]);
  });

  test("invalid records are reported with their cause and block nothing", async () => {
    const longest = record("savedItems", savedItem("𠮟".repeat(1000)));
    const { rejected } = await push(api, token, [
      record("savedItems", savedItem("あ".repeat(1001), "long")),
      longest,
      { ...longest, table: "users" },
      { ...longest, id: "another" },
      record("savedItems", savedItem("", "nul\u0000")),
      null,
    ]);
    expect(rejected.map(({ index }) => index)).toEqual([0, 2, 3, 4, 5]);
    expect(rejected[0].reason).toBe("note: over 1000 characters");
    expect(await pullAll(api, token)).toEqual([longest]);
  });

  test("a push of more than 500 records is refused whole", async () => {
    const records = times(501, (n) => record("cards", card(n)));
    expect(await api.sync(token, { cursor: null, records })).toEqual(fail("tooLarge"));
    expect(await pullAll(api, token)).toEqual([]);
  });

  test("a long history comes in pages, without its old logs", async () => {
    for (let n = 0; n < 1200; n++) phone.db.put("cards", card(n));
    for (let n = 0; n < LOG_WINDOW + 100; n++) phone.db.put("reviewLogs", reviewLog(n));
    await syncInTurn(phone, tablet);
    expect((await push(api, token, [])).more).toBe(true);
    expect(tablet.contents().cards).toEqual(phone.contents().cards);
    expect(tablet.db.all("reviewLogs").size).toBe(LOG_WINDOW);
  });

  test("a device that pulls while others push misses nothing", async () => {
    const writers = times(6, async (writer) => {
      for (let n = 0; n < 10; n++) await push(api, token, [record("cards", card(writer * 10 + n))]);
    });
    let writing = true;
    const written = Promise.all(writers).finally(() => {
      writing = false;
    });
    for (let pulls = 0; writing && pulls < 100; pulls++) await syncInTurn(tablet);
    await written;
    await syncInTurn(tablet);
    expect(tablet.db.all("cards").size).toBe(60);
  });
}
