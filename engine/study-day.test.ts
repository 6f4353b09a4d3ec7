import { execFileSync } from "node:child_process";

/** The time zone is fixed when a process starts, so each zone gets its own. */
function inZone(zone, expression) {
  const program = `const { studyDayOf } = require("./engine/study-day"), { reminderTimes } = require("./engine/reminders");
    console.log(JSON.stringify(${expression}))`;
  return JSON.parse(
    execFileSync(process.execPath, ["--require", "tsx/cjs", "-e", program], { env: { ...process.env, TZ: zone } }),
  );
}

test("study at 00:20 counts for the day before, and Monday 06:00 in Yangon is Monday", () => {
  const times = ["2027-01-04T00:20", "2027-01-04T03:59", "2027-01-04T04:00", "2027-01-04T06:00", "2027-01-01T01:00"];
  const days = inZone("Asia/Yangon", `${JSON.stringify(times)}.map((time) => studyDayOf(Date.parse(time + "+06:30")))`);
  expect(days).toEqual(["2027-01-03", "2027-01-03", "2027-01-04", "2027-01-04", "2026-12-31"]);
});

test("a 20:00 reminder stays at 20:00 across summer time, and skips a finished day", () => {
  const reminders = inZone(
    "Europe/Berlin",
    `reminderTimes("20:00", "2027-03-20", Date.parse("2027-03-20T12:00Z")).map((time) => new Date(time)).map((date) => [date.getDate(), date.getHours()])`,
  );
  expect(reminders[0]).toEqual([21, 20]);
  expect(new Set(reminders.map(([, hour]) => hour))).toEqual(new Set([20]));
  expect(reminders.length).toBeGreaterThan(20);
});
