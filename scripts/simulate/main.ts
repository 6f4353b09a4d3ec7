// Drives the real engine and course with simulated learners. docs/figures.md gives the method.
import { sum } from "@/engine/collections";
import { DAILY_MINUTES, type StationId } from "@/schema/constants";
import { readBuiltCourse } from "./course";
import { daysToHiragana, halfKnownShare, twoYears } from "./scenarios";
import { APTITUDES, type Profile } from "./student";

const course = readBuiltCourse();
const aptitudes = Object.keys(APTITUDES) as Profile["aptitude"][];
const profiles: Profile[] = [
  ...aptitudes.flatMap((aptitude) => DAILY_MINUTES.map((minutes) => ({ aptitude, minutes, start: "FOOT" as const }))),
  ...(["N3", "N2", "N1"] as StationId[]).map((start) => ({ aptitude: "average" as const, minutes: 10, start })),
].map((profile) => ({ ...profile, knownShare: 0 }));

const percent = (share: number) => `${(share * 100).toFixed(1)}%`;
console.log(`${profiles.length} learners, two years each, on a course of ${course.itemCount} items`);

const results = profiles.map((profile) => {
  const ours = twoYears(course, "fujimichi", profile);
  const [naive, anki] = [twoYears(course, "naive", profile), twoYears(course, "anki", profile)];
  const result = { ...ours, overNaive: ours.retained / naive.retained, overAnki: ours.retained / anki.retained };
  console.log(
    `${profile.start} ${profile.aptitude} ${profile.minutes} min:`.padEnd(22),
    `on time ${percent(ours.onTime)}, five skills ${percent(ours.allSkills)}, recall ${percent(ours.recall)},`,
    `recovered in ${ours.recoveryDays} d, retained ${ours.retained} of ${ours.cards},`,
    `${result.overNaive.toFixed(2)}× naive, ${result.overAnki.toFixed(2)}× uncapped`,
  );
  return result;
});

type Figure = keyof (typeof results)[number];
const all = (figure: Figure) => results.map((result) => result[figure]);
const mean = (figure: Figure) => sum(all(figure)) / results.length;

function check(name: string, shown: string, holds: boolean) {
  console.log(`${holds ? "ok  " : "MISS"} ${name}: ${shown}`);
  if (!holds) process.exitCode = 1;
}

const [onTime = 0, allSkills = 0, recall = 0] = (["onTime", "allSkills", "recall"] as const).map((figure) =>
  Math.min(...all(figure)),
);
const recovery = Math.max(...all("recoveryDays"));
const halfKnown = halfKnownShare(course);
const hiragana = aptitudes.map((aptitude) => daysToHiragana(course, aptitude));
check("days on time, worst learner (90%)", percent(onTime), onTime >= 0.9);
check("five-day windows with all five skills, worst learner (100%)", percent(allSkills), allSkills === 1);
check("review recall, worst learner (85%)", percent(recall), recall >= 0.85);
check("days until the backlog is normal after the break, worst learner (40)", `${recovery}`, recovery <= 40);
check(
  "items retained against the naive planner, mean (1.15×)",
  `${mean("overNaive").toFixed(2)}×`,
  mean("overNaive") >= 1.15,
);
console.log(`     items retained against uncapped reviewing, mean: ${mean("overAnki").toFixed(2)}×`);
check("minutes for a learner who knows half the items (65%)", percent(halfKnown), halfKnown <= 0.65);
check(`study days to all basic hiragana, ${aptitudes.join(", ")} (7)`, hiragana.join(", "), Math.max(...hiragana) <= 7);
