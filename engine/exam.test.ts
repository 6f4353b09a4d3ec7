import { beginBlock, finishExam, mustWait, newExam, stageOf, weakSkillsOf, withAnswer } from "./exam";
import { completionOf, standingOf } from "./stations";
import { DAY_MS, MINUTE_MS } from "./study-day";

function sat(rightPerSkill, station = "N5") {
  let exam = newExam("exam", station, 1, 0);
  for (const right of rightPerSkill) {
    exam = beginBlock(exam, 0);
    for (let index = 0; index < 30; index++) exam = withAnswer(exam, index < right, 0);
  }
  return finishExam(exam, 0);
}

test.each([
  [[21, 21, 21, 21, 21], true],
  [[18, 18, 18, 21, 30], true],
  [[21, 21, 21, 21, 20], false],
  [[17, 30, 30, 30, 30], false],
])("%j right passes: %s", (counts, passed) => {
  expect(sat(counts)).toMatchObject({ passed, retakeAt: passed ? null : DAY_MS });
});

test("a fail names its weak skills, weakest first, and waits a day", () => {
  const exam = sat([20, 30, 12, 25, 21]);
  expect(weakSkillsOf(exam)).toEqual(["grammar", "vocab"]);
  expect([DAY_MS - 1, DAY_MS].map((now) => mustWait(exam, now))).toEqual([true, false]);
});

test("a block resumes until its deadline and takes no answer after it", () => {
  const exam = withAnswer(beginBlock(newExam("exam", "N5", 1, 0), 0), true, 1000);
  expect(stageOf(exam, 7 * MINUTE_MS)).toMatchObject({ kind: "question", skill: "vocab", index: 1 });
  expect(stageOf(exam, 8 * MINUTE_MS)).toEqual({ kind: "pause", skill: "kanji" });
  expect(withAnswer(exam, true, 8 * MINUTE_MS)).toBe(exam);
});

test("a pass opens the next station, and N1's the summit", () => {
  const full = [30, 30, 30, 30, 30];
  expect(standingOf([], [sat(full)])).toMatchObject({ current: "N4", summit: false });
  expect(standingOf([], [sat(full, "N1")])).toMatchObject({ current: "N1", summit: true });
});

test("79.9% of units does not open the exam", () => {
  const chapters = Array.from({ length: 1000 }, (_, id) => ({ id, lessons: [{ id, skill: "vocab" }] }));
  const opensAt = (done) =>
    completionOf({ id: "N5", chapters }, new Set(Array(done).keys()), standingOf([], [])).examOpen;
  expect([799, 800].map(opensAt)).toEqual([false, true]);
});
