import fc from "fast-check";
import { GRADES } from "@/schema/constants";
import { tableSchemas } from "@/schema/records";
import { holds } from "@/tests/support/properties";
import { dueTest, gradeCard, newCard, practiseCard, recentMisses, setTricky } from "./scheduler";
import { DAY_MS, MINUTE_MS } from "./study-day";

const NOON = new Date(2027, 0, 6, 12).getTime();
const inReview = (intervalDays) => ({
  ...newCard("word:1", NOON - 9 * DAY_MS),
  state: "review",
  intervalDays,
  dueAt: NOON,
});
const after = (card, grades) => grades.reduce((each, grade) => practiseCard(each, grade, NOON), card);

test("acceptance check 4: interval 4 and ease 2.5 graded Good is due 10 days later", () => {
  expect(gradeCard(inReview(4), "good", NOON)).toMatchObject({
    intervalDays: 10,
    ease: 2.5,
    dueAt: NOON + 10 * DAY_MS,
  });
});

test("Hard, Easy and Again follow the formula exactly", () => {
  expect(gradeCard(inReview(10), "hard", NOON)).toMatchObject({ intervalDays: 12, ease: 2.35 });
  expect(gradeCard(inReview(10), "easy", NOON)).toMatchObject({ intervalDays: 32.5, ease: 2.65 });
  const missed = gradeCard(inReview(10), "again", NOON);
  expect(missed).toMatchObject({ state: "learning", dueAt: NOON + 10 * MINUTE_MS, ease: 2.3, lapses: 1 });
  expect(recentMisses(missed)).toBe(1);
});

test("a new card is first due on the next study day, and graduates at 2, 4 or 6 days", () => {
  const card = newCard("word:1", NOON);
  expect([dueTest(NOON)(card), dueTest(NOON + DAY_MS)(card)]).toEqual([false, true]);
  expect(["hard", "good", "easy"].map((grade) => gradeCard(card, grade, NOON + DAY_MS).intervalDays)).toEqual([
    2, 4, 6,
  ]);
});

test("a lapse passed the same day waits for the next, and then keeps a quarter of its interval", () => {
  const relearnt = after(inReview(80), ["again", "good"]);
  expect(relearnt).toMatchObject({ state: "learning", intervalDays: 1 });
  expect(gradeCard(relearnt, "good", NOON + DAY_MS)).toMatchObject({ state: "review", intervalDays: 20 });
});

test("a card due in the evening is offered from the morning", () => {
  expect(dueTest(NOON - 7 * 60 * MINUTE_MS)({ ...inReview(4), dueAt: NOON + 9 * 60 * MINUTE_MS })).toBe(true);
});

test("a card graded under a clock a year ahead does not vanish once the clock is corrected", () => {
  expect(dueTest(NOON)(gradeCard(inReview(4), "good", NOON + 365 * DAY_MS))).toBe(true);
});

test("three misses within eight grades make a card tricky, and spread wider do not", () => {
  expect(after(inReview(4), ["again", "good", "good", "again", "good", "good", "hard", "again"]).tricky).toBe(true);
  expect(after(inReview(4), ["again", "good", "good", "again", "good", "good", "hard", "good", "again"]).tricky).toBe(
    false,
  );
});

test("three passes in a row clear a tricky card; Hard breaks the run; early passes leave the schedule alone", () => {
  const tricky = { ...setTricky(inReview(4), true), dueAt: NOON + 3 * DAY_MS };
  expect(after(tricky, ["good", "good", "hard", "easy", "good"]).tricky).toBe(true);
  expect(after(tricky, ["good", "easy", "good"])).toMatchObject({
    tricky: false,
    recentGrades: "",
    dueAt: tricky.dueAt,
  });
});

test("any history leaves a valid card that is due in the future", () => {
  const history = fc.array(fc.tuple(fc.constantFrom(...GRADES), fc.nat(60 * 24 * 400)), { maxLength: 60 });
  holds(
    fc.property(history, (grades) => {
      let [card, now] = [newCard("word:1", NOON), NOON];
      for (const [grade, minutes] of grades) {
        now += minutes * MINUTE_MS;
        card = gradeCard(card, grade, now);
        expect(card.dueAt).toBeGreaterThan(now);
        tableSchemas.cards.parse(card);
      }
    }),
  );
});
