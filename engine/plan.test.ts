import fc from "fast-check";
import { SKILLS } from "@/schema/constants";
import { holds } from "@/tests/support/properties";
import { sum } from "./collections";
import { mapCourse } from "./course-map";
import { summarise } from "./history";
import { planDay } from "./plan";
import { newCard } from "./scheduler";
import { addDays, DAY_MS, studyDayOf } from "./study-day";

const NOW = new Date(2027, 0, 20, 20).getTime();
const TODAY = studyDayOf(NOW);
const PREFIX = { vocab: "word", kanji: "kanji", grammar: "grammar", reading: "passage", listening: "dialogue" };

const stationOf = (id, seconds) => ({
  id,
  chapters: Array.from({ length: 40 }, (_, number) => ({
    id: `${id}-${number}`,
    lessons: SKILLS.map((skill) => ({
      id: `${id}-${number}/${skill}`,
      skill,
      items: [`${PREFIX[skill]}:${id}-${number}`],
      seconds,
      after: [],
    })),
  })),
});

const block = (daysAgo, fields = {}) => ({
  day: addDays(TODAY, -daysAgo),
  at: NOW - daysAgo * DAY_MS,
  kind: "practice",
  finished: true,
  seconds: 100,
  parSeconds: 100,
  asked: 10,
  right: 9,
  newCards: 0,
  xp: 10,
  ...fields,
});
const firstLessons = SKILLS.map((skill) => block(1, { kind: "lesson", skill, subject: `FOOT-0/${skill}` }));

function learner({ due = 0, blocks = firstLessons, seconds = 120, today = TODAY, ...fields } = {}) {
  const cards = Array.from({ length: due }, (_, index) => ({
    ...newCard(`word:${index}`, NOW - 30 * DAY_MS),
    state: "review",
    intervalDays: 9,
  }));
  return {
    course: mapCourse([stationOf("FOOT", seconds), stationOf("N5", seconds)]),
    cards: new Map(cards.map((card) => [card.id, card])),
    history: summarise(blocks, today),
    standing: { start: "FOOT", current: "N5", summit: false },
    examWeakSkills: [],
    minutes: 10,
    canListen: true,
    ...fields,
  };
}
const plan = (fields) => planDay(learner(fields), NOW);
const lessonSeconds = ({ lessons }) => sum(lessons.map((lesson) => lesson.seconds));

test("acceptance check 3: 10 minutes and 30 due cards give a 4-minute review and at most 6 minutes of lessons", () => {
  const today = plan({ due: 30 });
  expect(today.review.seconds).toBe(240);
  expect(lessonSeconds(today)).toBe(360);
  expect(plan({ due: 30, seconds: 600 }).lessons).toMatchObject([{ overPlan: true }]);
});

test("back after three weeks with 600 due, the tile says 37 and nothing adds cards", () => {
  const today = plan({ due: 600 });
  expect(today.review.dueIds).toHaveLength(37);
  expect(today.review.seconds + lessonSeconds(today)).toBeLessThanOrEqual(600);
  expect(today.lessons.map(({ kind, reason }) => [kind, reason])).toEqual(
    today.lessons.map(() => ["practice", "backlog"]),
  );
});

test("yesterday's new card comes before an old backlog", () => {
  const behind = learner({ due: 600 });
  behind.cards.set("word:new", newCard("word:new", NOW - DAY_MS));
  expect(planDay(behind, NOW).review.dueIds[0]).toBe("word:new");
});

test("the plan is redone from the time really spent", () => {
  const slowStart = [...firstLessons, block(0, { skill: "vocab", seconds: 480, parSeconds: 480 })];
  expect(lessonSeconds(plan({ blocks: slowStart }))).toBe(120);
  expect(plan({ blocks: [...slowStart, block(0, { skill: "kanji" })] }).complete).toBe(true);
});

test("a slow learner is given fewer, longer lessons", () => {
  const slow = plan({ blocks: firstLessons.map((each) => ({ ...each, seconds: 200 })) });
  expect(slow.lessons[0].seconds).toBeGreaterThan(200);
  expect(slow.lessons.length).toBeLessThan(plan().lessons.length);
});

test("a weak skill, by accuracy or by exam, gets more slots and says why", () => {
  const grammarIn = ({ lessons }) => lessons.filter(({ skill }) => skill === "grammar").map(({ reason }) => reason);
  const weak = [...firstLessons, block(1, { skill: "grammar", asked: 40, right: 15 })];
  expect(grammarIn(plan())).toHaveLength(1);
  expect(grammarIn(plan({ blocks: weak })).slice(0, 2)).toEqual(["weak", "weak"]);
  expect(grammarIn(plan({ examWeakSkills: ["grammar"] })).slice(0, 2)).toEqual(["exam", "exam"]);
});

test("a slip that recurs earns one contrast lesson", () => {
  const slipping = [
    ...firstLessons,
    block(1, { slips: ["a", "b", "a"].map((itemId) => ({ slip: "long-vowel", itemId })) }),
  ];
  const contrasts = (blocks) => plan({ blocks }).lessons.filter(({ kind }) => kind === "contrast");
  expect(contrasts(slipping)).toMatchObject([{ slip: "long-vowel", itemIds: ["a", "b"] }]);
  expect(contrasts([...slipping, block(0, { kind: "contrast", subject: "long-vowel" })])).toEqual([]);
});

test("someone who cannot listen gets a full day without listening", () => {
  const today = plan({ canListen: false, minutes: 20 });
  expect(today.lessons.map(({ skill }) => skill)).not.toContain("listening");
  expect(lessonSeconds(today)).toBeGreaterThan(1150);
});

test("skipped items fill spare quota only, five a day", () => {
  const placed = { standing: { start: "N5", current: "N5", summit: false } };
  expect(plan(placed).review.refresherIds).toHaveLength(5);
  expect(plan({ ...placed, due: 35 }).review.refresherIds).toHaveLength(2);
  expect(
    plan({ ...placed, blocks: [block(0, { kind: "review", seconds: 40, asked: 5, newCards: 5 })] }).review.refresherIds,
  ).toEqual([]);
  expect(plan(placed).lessons.filter(({ lessonId }) => lessonId?.startsWith("FOOT"))).toEqual([]);
});

test("the streak counts stored days, so travel changes nothing, and ignores days that have not come", () => {
  const streakOf = (daysAgo) =>
    summarise(
      daysAgo.map((each) => block(each)),
      TODAY,
    ).streak;
  expect([[], [0], [1, 2], [0, 1, 2, 4], [2, 3], [1, -365]].map(streakOf)).toEqual([0, 1, 2, 3, 0, 1]);
});

test("whatever the minutes and backlog, a day fits its time and any five study days hold all five skills", () => {
  const days = fc.array(
    fc.record({ minutes: fc.constantFrom(5, 10, 15, 20), due: fc.nat(200), gap: fc.integer({ min: 1, max: 9 }) }),
    { minLength: 5, maxLength: 14 },
  );
  holds(
    fc.property(days, (schedule) => {
      const [blocks, skillsByDay] = [[], []];
      let ahead = 0;
      for (const { gap, ...fields } of schedule) {
        ahead += gap;
        const today = plan({ ...fields, blocks, today: addDays(TODAY, ahead) });
        expect(today.review.seconds).toBeLessThanOrEqual(fields.minutes * 30);
        expect(today.review.seconds + lessonSeconds(today)).toBeLessThanOrEqual(fields.minutes * 60);
        blocks.push(
          ...today.lessons.map(({ kind, skill, lessonId }) => block(-ahead, { kind, skill, subject: lessonId })),
        );
        skillsByDay.push(today.lessons.map(({ skill }) => skill));
        if (skillsByDay.length >= 5) expect(new Set(skillsByDay.slice(-5).flat()).size).toBe(5);
      }
    }),
    60,
  );
});
