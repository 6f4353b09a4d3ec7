import { execFileSync } from "node:child_process";

// Both sweeps run outside Jest's sandbox, where they are several times faster.
const run = (script, ...args) =>
  JSON.parse(
    execFileSync(process.execPath, ["--require", "tsx/cjs", `tests/course/${script}`, ...args], { maxBuffer: 2 ** 26 }),
  );

test.each(["quick", "struggling", "silent"])(
  "a %s learner walks every lesson to the summit, and every question is fair",
  (learner) => {
    const walk = run("walk.ts", learner);
    expect(walk.faults.slice(0, 20)).toEqual([]);
    expect(walk.lessonsDone).toBe(walk.lessons);
    expect(walk.exercises.length).toBeGreaterThanOrEqual(learner === "silent" ? 12 : 22);
    // With four options, each position should hold a quarter of the right answers.
    for (const share of walk.positions) expect(Math.abs(share - 0.25)).toBeLessThan(0.02);
  },
  900_000,
);

test("every station gives full, fair and differing exam papers", () => {
  expect(run("papers.ts")).toEqual([]);
});
