// Every release must open what the earlier ones stored. Never regenerate a fixture to make this pass.
import { execFileSync } from "node:child_process";
import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { MemoryStorage } from "../fixtures/memory-storage";
import { startBackend } from "../support/backend";
import { signIn, unwrap } from "../support/backend-calls";
import { createTestDatabase, query } from "../support/backend-postgres";
import { describePostgres } from "./databases";
import { createDevice } from "./device";

const FIXTURES = join(__dirname, "../fixtures");

describe.each(readdirSync(FIXTURES).filter((name) => name.startsWith("release-")))("data stored by %s", (release) => {
  const read = (name) => readFileSync(join(FIXTURES, release, name), "utf8");
  const expected = JSON.parse(read("expected.json"));
  const oldStorage = () => new MemoryStorage(Object.entries(JSON.parse(read("device.json"))));
  const cleanUps = [];
  afterEach(async () => {
    for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
  });

  async function expectServed(settings) {
    const backend = await startBackend(settings);
    cleanUps.push(backend.stop);
    const { token } = await signIn(backend.api, backend, "ani@example.com");
    const newPhone = createDevice(backend.api, token);
    unwrap(await newPhone.sync());
    expect(newPhone.contents()).toMatchObject(expected.synced);
    unwrap(await createDevice(backend.api, token, oldStorage()).sync());
    unwrap(await newPhone.sync());
    expect(newPhone.contents()).toMatchObject(expected.onDevice);
    expect(newPhone.db.get("savedItems", "word:removed")).toBeUndefined();
  }

  test("opens on the device", () => {
    const { db, contents } = createDevice(null, "", oldStorage());
    expect(contents()).toMatchObject(expected.onDevice);
    expect(db.lostNotes()).toEqual(expected.lostNotes);
    expect([db.outbox.size, db.outbox.hasCaughtUp, db.local.get("lesson")]).toEqual([1, true, { step: 3 }]);
  });

  test("opens in the embedded database", async () => {
    const DATA_DIR = mkdtempSync(join(tmpdir(), "fujimichi-fixture-"));
    cleanUps.push(() => rmSync(DATA_DIR, { recursive: true }));
    execFileSync("tar", ["-xzf", join(FIXTURES, release, "embedded.tar.gz"), "-C", DATA_DIR]);
    await expectServed({ DATA_DIR });
  });

  describePostgres("a stored PostgreSQL dump", () => {
    test("opens", async () => {
      const database = await createTestDatabase();
      cleanUps.push(database.drop);
      await query(database.url, read("postgres.sql"));
      await expectServed({ DATABASE_URL: database.url });
    });
  });
});
