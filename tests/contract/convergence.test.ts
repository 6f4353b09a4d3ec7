import fc from "fast-check";
import { fail } from "@/lib/api";
import { card, NOW, reviewLog, savedItem, studyBlock, times, YEAR_MS } from "../fixtures/rows";
import { pullAll, signIn } from "../support/backend-calls";
import { StandInApi } from "../support/stand-in-api";
import { onEachDatabase } from "./databases";
import { createDevice } from "./device";

const WEIGHTS = {
  review: 5,
  learn: 2,
  undo: 2,
  note: 4,
  unsave: 3,
  sync: 6,
  dropRequest: 1,
  dropReply: 3,
  repeatOldRequest: 3,
  editInFlight: 2,
  dieWhileSaving: 3,
  restart: 1,
  skewClock: 2,
  backUp: 1,
  restoreBackup: 1,
};

const steps = fc.array(
  fc.record({
    action: fc.constantFrom(...Object.entries(WEIGHTS).flatMap(([action, weight]) => Array(weight).fill(action))),
    on: fc.nat(2),
    n: fc.nat(11),
  }),
  { minLength: 10, maxLength: 80, size: "max" },
);

const SKEWS = [-YEAR_MS, -5000, 0, YEAR_MS];

/** Plays the steps on three devices, then lets them sync in peace and checks what they hold. */
async function play(api, token, script) {
  const devices = times(3, () => createDevice(api, token));
  const skews = [0, 0, 0];
  const requests = [];
  const gradedCards = new Set();
  const undoneCards = new Set();
  const lastGraded = new Map();
  const noteEdits = new Map();
  let reviews = 0;
  let restore;

  const recording = {
    sync(_, request) {
      requests.push(request);
      return api.sync(token, request);
    },
  };

  function editNote(device, n, note) {
    const id = `word:${n % 2}`;
    if (note) device.db.put("savedItems", savedItem(note, id));
    else device.db.remove("savedItems", id);
    const edit = [...device.db.outbox.queued()].find((queued) => queued.id === id);
    if (edit) noteEdits.set(id, [...(noteEdits.get(id) ?? []), edit]);
  }

  const actions = {
    review(device, n) {
      const before = device.db.get("cards", card(n % 3).id) ?? card(n % 3, 0);
      device.db.put("cards", card(n % 3, before.reps + 1));
      device.db.put("reviewLogs", reviewLog(reviews));
      device.db.put("studyBlocks", studyBlock(reviews++));
      gradedCards.add(before.id);
      lastGraded.set(device, before);
    },
    learn(device, n) {
      if (!device.db.get("cards", card(n % 3).id)) device.db.put("cards", card(n % 3, 0));
    },
    undo(device) {
      const before = lastGraded.get(device);
      if (!before) return;
      device.db.put("cards", before);
      undoneCards.add(before.id);
    },
    note: (device, n) => editNote(device, n, `note ${n} at ${device.clock}`),
    unsave: (device, n) => editNote(device, n),
    sync: (device) => device.sync(recording),
    dropRequest: (device) => device.sync({ sync: async (_, request) => requests.push(request) && fail("offline") }),
    dropReply: (device) => device.sync({ sync: (...call) => recording.sync(...call).then(() => fail("timeout")) }),
    repeatOldRequest: (_, n) => requests.length > 0 && api.sync(token, requests[n % requests.length]),
    async editInFlight(device, n) {
      const syncing = device.sync(recording);
      actions.review(device, n);
      actions.note(device, n);
      await syncing;
    },
    async dieWhileSaving(device, n) {
      // Only the first n writes outlive the app.
      const { storage } = device;
      let writesLeft = n;
      let survivor;
      for (const method of ["set", "remove"]) {
        storage[method] = (...write) => {
          if (writesLeft-- === 0) survivor = [...storage.entries];
          return Object.getPrototypeOf(storage)[method].apply(storage, write);
        };
      }
      await device.sync(recording);
      for (const method of ["set", "remove"]) delete storage[method];
      if (survivor) storage.clearAll();
      for (const entry of survivor ?? []) storage.set(...entry);
      device.restart();
    },
    restart: (device) => device.restart(),
    skewClock(device, n) {
      skews[devices.indexOf(device)] = SKEWS[n % SKEWS.length];
    },
    backUp() {
      restore = api.backUp?.(token);
    },
    restoreBackup: () => restore?.(),
  };

  for (const [index, { action, on, n }] of script.entries()) {
    // The clock ticks every other step, so that ties happen.
    devices[on].clock = NOW + skews[on] + Math.floor(index / 2);
    await actions[action](devices[on], n);
  }
  for (const device of [...devices, ...devices]) expect((await device.sync()).ok).toBe(true);

  const newPhone = createDevice(api, token);
  await newPhone.sync();
  const agreed = newPhone.contents();
  for (const device of devices) {
    expect(device.contents()).toEqual(agreed);
    expect(device.db.outbox.size).toBe(0);
  }
  expect((await pullAll(api, token)).filter(({ table }) => table === "reviewLogs")).toHaveLength(reviews);
  expect(Object.keys(agreed.studyBlocks)).toHaveLength(reviews);
  for (const id of gradedCards) if (!undoneCards.has(id)) expect(agreed.cards[id].reps).toBeGreaterThan(0);
  for (const [id, edits] of noteEdits) {
    const latest = edits.sort((a, b) => a.updatedAt - b.updatedAt || (a.device > b.device ? 1 : -1)).at(-1);
    expect(agreed.savedItems[id] ?? null).toEqual(latest.data);
  }
}

function converges(numRuns, connect) {
  test("three devices converge with no lost review and no revived deletion", async () => {
    let learners = 0;
    const property = fc.asyncProperty(steps, async (script) => {
      const { api, mailbox } = connect();
      const { token } = await signIn(api, mailbox, `learner${++learners}@example.com`);
      await play(api, token, script);
    });
    await fc.assert(property, { seed: 3776, numRuns });
  });
}

describe("a bad network on the stand-in, with restored backups", () => {
  converges(400, () => {
    const api = new StandInApi();
    return { api, mailbox: api };
  });
});

onEachDatabase("a bad network", (startBackend) => {
  let backend;
  beforeAll(async () => {
    backend = await startBackend();
  });
  afterAll(() => backend?.stop());
  converges(10, () => ({ api: backend.api, mailbox: backend }));
});
