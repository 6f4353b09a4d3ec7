// Drives the real engine and course with simulated learners. docs/figures.md gives the method.
import { execFile } from "node:child_process";
import { availableParallelism } from "node:os";
import { promisify } from "node:util";
import { sum } from "@/engine/collections";
import { DAILY_MINUTES, type StationId } from "@/schema/constants";
import { readCourseOfSize } from "./course";
import { compare, daysToHiragana, halfKnownShare } from "./scenarios";
import { APTITUDES, type Profile } from "./student";

type Result = ReturnType<typeof compare>;

const course = readCourseOfSize(10_000);
const aptitudes = Object.keys(APTITUDES) as Profile["aptitude"][];
const profiles: Profile[] = [
  ...aptitudes.flatMap((aptitude) => DAILY_MINUTES.map((minutes) => ({ aptitude, minutes, start: "FOOT" as const }))),
  ...(["N3", "N2", "N1"] as StationId[]).map((start) => ({ aptitude: "average" as const, minutes: 10, start })),
].map((profile) => ({ ...profile, knownShare: 0 }));

const percent = (share: number) => `${(share * 100).toFixed(1)}%`;

/** Each learner runs in a process of its own: this same file, given the profile. */
async function runLearner(profile: Profile): Promise<Result> {
  const { stdout } = await promisify(execFile)(process.execPath, [
    ...process.execArgv,
    __filename,
    JSON.stringify(profile),
  ]);
  const result: Result = JSON.parse(stdout);
  console.log(
    `${profile.start} ${profile.aptitude} ${profile.minutes} min:`.padEnd(22),
    `on time ${percent(result.onTime)}, five skills ${percent(result.allSkills)}, recall ${percent(result.recall)},`,
    `recovered in ${result.recoveryDays} d, retained ${result.retained} of ${result.cards},`,
    `${result.overNaive.toFixed(2)}× naive, ${result.overAnki.toFixed(2)}× uncapped`,
  );
  return result;
}

function check(name: string, shown: string, holds: boolean) {
  console.log(`${holds ? "ok  " : "MISS"} ${name}: ${shown}`);
  if (!holds) process.exitCode = 1;
}

async function main() {
  console.log(
    `${profiles.length} learners, two years each, on ${course.itemCount} items (${course.writtenCount} written)`,
  );
  const [waiting, results] = [[...profiles], [] as Result[]];
  const work = async () => {
    for (let profile = waiting.pop(); profile; profile = waiting.pop()) results.push(await runLearner(profile));
  };
  await Promise.all(Array.from({ length: availableParallelism() }, work));

  const all = (figure: keyof Result) => results.map((result) => result[figure]);
  const least = (figure: keyof Result) => Math.min(...all(figure));
  const mean = (figure: keyof Result) => sum(all(figure)) / results.length;
  const recovery = Math.max(...all("recoveryDays"));
  const halfKnown = halfKnownShare(course);
  const hiragana = aptitudes.map((aptitude) => daysToHiragana(course, aptitude));
  check("days on time, worst learner (90%)", percent(least("onTime")), least("onTime") >= 0.9);
  check(
    "five-day windows with all five skills, worst learner (100%)",
    percent(least("allSkills")),
    least("allSkills") === 1,
  );
  check("review recall, worst learner (85%)", percent(least("recall")), least("recall") >= 0.85);
  check("days until the backlog is normal after the break, worst learner (40)", `${recovery}`, recovery <= 40);
  check(
    "items retained against the naive planner, mean (1.15×)",
    `${mean("overNaive").toFixed(2)}×`,
    mean("overNaive") >= 1.15,
  );
  console.log(`     items retained against uncapped reviewing, mean: ${mean("overAnki").toFixed(2)}×`);
  check("minutes for a learner who knows half the items (65%)", percent(halfKnown), halfKnown <= 0.65);
  check(
    `study days to all basic hiragana: ${aptitudes.join(", ")} (7)`,
    hiragana.join(", "),
    Math.max(...hiragana) <= 7,
  );
}

const [profileJson] = process.argv.slice(2);
if (profileJson) console.log(JSON.stringify(compare(course, JSON.parse(profileJson))));
else void main();
