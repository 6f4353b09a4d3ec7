import { cpSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { card, profile, record, reviewLog, savedItem, times } from "../fixtures/rows";
import { startBackend } from "../support/backend";
import { pullAll, push, signIn, unwrap } from "../support/backend-calls";
import { createTestDatabase, query } from "../support/backend-postgres";
import { runServer } from "../support/backend-process";
import { describePostgres, onEachDatabase, startPostgresBackend } from "./databases";
import { createDevice } from "./device";

const KILLS = 20;
const BATCH = 50;

onEachDatabase("SIGKILL in mid-sync", (start) => {
  let backend;
  afterAll(() => backend?.stop());

  test(`${KILLS} times loses no acknowledged record and leaves no push half done`, async () => {
    backend = await start();
    const { api } = backend;
    const { token } = await signIn(api, backend, "ani@example.com");
    const acknowledged = [];
    let cursor = null;
    let sent = 0;

    async function pushBatch() {
      const records = times(BATCH, () => record("cards", card(sent++)));
      const reply = await api.sync(token, { cursor, records });
      if (!reply.ok) return false;
      expect(reply.value).toMatchObject({ historyLost: false, rejected: [] });
      acknowledged.push(...records.map(({ id }) => id));
      cursor = reply.value.cursor;
      return true;
    }

    for (let kill = 0; kill < KILLS; kill++) {
      expect(await pushBatch()).toBe(true);
      const pushers = times(3, async () => {
        while (await pushBatch());
      });
      await sleep(5 + kill * 4);
      await backend.kill("SIGKILL");
      await Promise.all(pushers);
      await backend.restart();
    }

    const stored = new Set((await pullAll(api, token)).map(({ id }) => id));
    expect(acknowledged.filter((id) => !stored.has(id))).toEqual([]);
    expect(stored.size % BATCH).toBe(0);
  }, 600_000);
});

describe("the embedded database", () => {
  let backend;
  const backup = mkdtempSync(join(tmpdir(), "fujimichi-backup-"));
  beforeAll(async () => {
    backend = await startBackend();
  });
  afterAll(async () => {
    await backend?.stop();
    rmSync(backup, { recursive: true });
  });

  async function copyWhileStopped(from, to) {
    await backend.kill("SIGTERM");
    rmSync(to, { recursive: true });
    cpSync(from, to, { recursive: true });
    await backend.restart();
  }

  test("refuses a second process on its folder", async () => {
    const second = await runServer({ DATA_DIR: backend.dataDir });
    expect(await second.exited).toBe(1);
    expect(second.output()).toContain(`Another Fujimichi server is using ${backend.dataDir}`);
    expect((await backend.api.startEmail("still@example.com", "en")).ok).toBe(true);
  });

  test("is refilled by its devices after a backup is restored", async () => {
    const { api } = backend;
    const { token } = await signIn(api, backend, "ani@example.com");
    const [phone, tablet] = times(2, () => createDevice(api, token));
    phone.db.put("savedItems", savedItem("before"));
    unwrap(await phone.sync());
    await copyWhileStopped(backend.dataDir, backup);

    phone.db.put("savedItems", savedItem("after"));
    phone.db.put("reviewLogs", reviewLog(1));
    unwrap(await phone.sync());
    const newcomer = await signIn(api, backend, "newcomer@example.com");
    const newcomersPhone = createDevice(api, newcomer.token);
    newcomersPhone.db.put("profile", profile());
    unwrap(await newcomersPhone.sync());
    await copyWhileStopped(backup, backend.dataDir);

    // The tablet brings the server back to the very change number that the phone last saw.
    for (const n of [1, 2]) tablet.db.put("cards", card(n));
    for (const device of [tablet, phone, tablet]) unwrap(await device.sync());
    expect(tablet.contents()).toEqual(phone.contents());
    expect(tablet.db.get("savedItems", savedItem().id).note).toBe("after");
    expect(tablet.db.all("reviewLogs").size).toBe(1);

    expect(await newcomersPhone.sync()).toEqual({ ok: false, error: "unauthorized" });
    const again = await signIn(api, backend, "newcomer@example.com");
    expect(again.user).toEqual(newcomer.user);
    unwrap(await createDevice(api, again.token, newcomersPhone.storage).sync());
    expect(await pullAll(api, again.token)).toMatchObject([{ data: profile() }]);
  });
});

describePostgres("PostgreSQL", () => {
  const stops = [];
  afterEach(async () => {
    for (const stop of stops.splice(0).reverse()) await stop();
  });

  test("is shared by several processes that start at once", async () => {
    const database = await createTestDatabase();
    const servers = await Promise.all(times(3, () => startBackend({ DATABASE_URL: database.url })));
    stops.push(database.drop, ...servers.map(({ stop }) => stop));
    const [first, second, third] = servers;
    unwrap(await first.api.startEmail("ani@example.com", "en"));
    const { token } = unwrap(await second.api.verifyEmail("ani@example.com", first.lastCode("ani@example.com")));

    const reader = createDevice(third.api, token);
    const pushes = times(60, (n) => push(servers[n % 3].api, token, [record("cards", card(n))]));
    for (const pushed of pushes) {
      unwrap(await reader.sync());
      await pushed;
    }
    unwrap(await reader.sync());
    expect(reader.db.all("cards").size).toBe(60);
  });

  test("may drop its connections without ending the server", async () => {
    const backend = await startPostgresBackend();
    stops.push(backend.stop);
    const { token } = await signIn(backend.api, backend, "ani@example.com");
    await query(
      backend.database.url,
      "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = current_database() AND pid <> pg_backend_pid()",
    );
    expect(await pullAll(backend.api, token)).toEqual([]);
  });

  test("holds no code or token in the clear, and only an id after a deletion", async () => {
    const backend = await startPostgresBackend();
    stops.push(backend.stop);
    const { api, database } = backend;
    const { token, user } = await signIn(api, backend, "ani@example.com");
    await push(api, token, [record("savedItems", savedItem("private"))]);
    await api.startEmail("ani@example.com", "en");
    async function everything() {
      const tables = await query(database.url, "SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
      const rowsOf = async ({ tablename }) => [tablename, await query(database.url, `SELECT * FROM ${tablename}`)];
      return (await Promise.all(tables.map(rowsOf))).filter(([, rows]) => rows.length > 0);
    }

    const stored = JSON.stringify(await everything());
    expect(stored).not.toContain(token.split(".")[1]);
    expect(stored).not.toContain(`"${backend.lastCode("ani@example.com")}"`);

    unwrap(await api.deleteAccount(token));
    const { secrets, rate_windows, ...left } = Object.fromEntries(await everything());
    expect(left).toEqual({ deleted_users: [{ id: user.id }] });
    expect(JSON.stringify([secrets, rate_windows])).not.toMatch(new RegExp(`example|${user.id}`));
  });

  test("logs a failed query without the note that it carried", async () => {
    const backend = await startPostgresBackend();
    stops.push(backend.stop);
    const { token } = await signIn(backend.api, backend, "ani@example.com");
    await query(backend.database.url, "ALTER TABLE records ADD CHECK (data IS NULL)");
    const records = [record("savedItems", savedItem("private\n    at home"))];
    expect(await backend.api.sync(token, { cursor: null, records })).toEqual({ ok: false, error: "server" });
    await backend.kill("SIGTERM");
    expect(backend.output()).toMatch(/POST \/sync failed: .*23514/);
    expect(backend.output()).not.toMatch(/private|at home/);
  });
});
