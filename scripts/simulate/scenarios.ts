import { sum } from "@/engine/collections";
import { seededRandom } from "@/engine/random";
import { dueCards, reviewQuota } from "@/engine/review-queue";
import { addDays, timeOnDay } from "@/engine/study-day";
import { SKILLS } from "@/schema/constants";
import type { BuiltCourse } from "./course";
import { PLANNERS } from "./planners";
import { type Profile, Student, secondsOf } from "./student";

const DAYS = 730;
const MISSED_SHARE = 0.15;
const BREAK = { from: 300, to: 321 };
const BASIC_HIRAGANA = [
  ..."あいうえおかきくけこさしすせそたちつてとなにぬねのはひふへほまみむめもやゆよらりるれろわをん",
];

const eveningOf = (day: number) => timeOnDay(addDays("2027-01-04", day), "20:00");

/** Two years with missed days and a three-week break. Every planner gets the same calendar. */
function twoYears(course: BuiltCourse, planner: keyof typeof PLANNERS, profile: Profile) {
  const student = new Student(course, PLANNERS[planner], profile);
  const calendar = seededRandom("calendar", JSON.stringify(profile));
  const budget = profile.minutes * 60;
  const days: { day: number; onTime: boolean; skills: Set<unknown>; backlog: number }[] = [];
  for (let day = 0; day < DAYS; day++) {
    if (calendar() < MISSED_SHARE || (day >= BREAK.from && day < BREAK.to)) continue;
    const blocks = student.studyDay(eveningOf(day));
    days.push({
      day,
      onTime: Math.abs(secondsOf(blocks) - budget) <= Math.max(60, budget * 0.15),
      skills: new Set(blocks.map((block) => block.skill)),
      backlog: dueCards(student.cards, eveningOf(day) + budget * 1000).length,
    });
  }

  const windows = days.slice(4).map((_, start) => days.slice(start, start + 5));
  const monthBefore = days
    .filter(({ day }) => day < BREAK.from && day >= BREAK.from - 30)
    .map(({ backlog }) => backlog);
  // Normal is within a day's quota of the month before the break.
  const normal = sum(monthBefore) / monthBefore.length + reviewQuota(profile.minutes);
  const recovered = days.find(({ day, backlog }) => day >= BREAK.to && backlog <= normal);
  return {
    onTime: days.filter((day) => day.onTime).length / days.length,
    allSkills:
      windows.filter((five) => SKILLS.every((skill) => five.some((day) => day.skills.has(skill)))).length /
      windows.length,
    recall: student.reviews.recalled / student.reviews.asked,
    recoveryDays: (recovered?.day ?? DAYS) - BREAK.to + 1,
    cards: student.cards.size,
    retained: student.memory.retained(eveningOf(DAYS + 30), 0.8),
  };
}

export function compare(course: BuiltCourse, profile: Profile) {
  const ours = twoYears(course, "fujimichi", profile);
  const over = (planner: keyof typeof PLANNERS) => ours.retained / twoYears(course, planner, profile).retained;
  return { ...ours, overNaive: over("naive"), overAnki: over("anki") };
}

/** Studies every day until `isDone`, and returns the days and minutes that it took. */
function studyUntil(course: BuiltCourse, profile: Profile, isDone: (student: Student) => boolean) {
  const student = new Student(course, PLANNERS.fujimichi, profile);
  let days = 0;
  while (!isDone(student) && days < DAYS * 2) student.studyDay(eveningOf(days++));
  return { days, minutes: secondsOf(student.blocks) / 60 };
}

export const daysToHiragana = (course: BuiltCourse, aptitude: Profile["aptitude"]) =>
  studyUntil(course, { aptitude, minutes: 10, start: "FOOT", knownShare: 0 }, ({ cards }) =>
    BASIC_HIRAGANA.every((letter) => cards.has(`kana:${letter}`)),
  ).days;

/** The minutes that a learner who knows half the items takes over the first 1,000, against a beginner's. */
export function halfKnownShare(course: BuiltCourse): number {
  const minutesAt = (knownShare: number) =>
    studyUntil(
      course,
      { aptitude: "average", minutes: 10, start: "FOOT", knownShare },
      ({ cards }) => cards.size >= 1000,
    ).minutes;
  return minutesAt(0.5) / minutesAt(0);
}
