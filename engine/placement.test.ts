import {
  afterPlacementAnswer,
  chanceOfKnowing,
  estimateStation,
  PLACEMENT_START,
  placementRetakeAt,
  stationForAbility,
} from "./placement";
import { seededRandom } from "./random";
import { heightOf, standingOf } from "./stations";
import { DAY_MS } from "./study-day";

function sit(answerAt) {
  let run = PLACEMENT_START;
  while (!run.over) run = afterPlacementAnswer(run, answerAt(run.level));
  return run.answers;
}

test("three right move up, two wrong move down, and two reversals at a level stop the test", () => {
  const answers = sit((level) => (level < 3 ? "right" : "wrong"));
  expect(answers.map(({ level }) => level).join("")).toBe("1112223322233");
  expect(estimateStation(answers)).toBe("N3");
});

test("knowing nothing gives the Foot, and knowing everything N1", () => {
  expect(["unsure", "wrong", "right"].map((result) => estimateStation(sit(() => result)))).toEqual([
    "FOOT",
    "FOOT",
    "N1",
  ]);
});

test("simulated learners are placed exactly 70% of the time and within one station 99%", () => {
  const random = seededRandom("placement");
  const errors = Array.from({ length: 6000 }, () => {
    const ability = -1 + random() * 6;
    const admits = random() < 0.5;
    const answers = sit((level) => {
      if (random() < chanceOfKnowing(ability, level)) return "right";
      if (admits && random() < 0.7) return "unsure";
      return random() < 0.25 ? "right" : "wrong";
    });
    expect(answers.length).toBeLessThanOrEqual(40);
    return Math.abs(heightOf(estimateStation(answers)) - heightOf(stationForAbility(ability)));
  });
  const within = (most) => errors.filter((error) => error <= most).length / errors.length;
  expect(within(0)).toBeGreaterThanOrEqual(0.7);
  expect(within(1)).toBeGreaterThanOrEqual(0.99);
});

test("a retake waits 30 days and never demotes", () => {
  const taken = [{ takenAt: 100 * DAY_MS, estimatedStation: "N3" }];
  expect([129, 130].map((day) => placementRetakeAt(taken, day * DAY_MS))).toEqual([130 * DAY_MS, undefined]);
  expect(placementRetakeAt([], 0)).toBeUndefined();
  expect(standingOf([...taken, { estimatedStation: "N5" }], []).current).toBe("N3");
});
