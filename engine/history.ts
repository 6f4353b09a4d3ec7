import { SKILLS, type Skill, type Slip } from "@/schema/constants";
import type { StudyBlock } from "@/schema/records";
import { clamp, ranked, recordOf, sum } from "./collections";
import { addDays, type StudyDay } from "./study-day";

/** What the planner and the Mountain need from all the study so far. */
export type History = {
  doneLessons: Set<string>;
  today: StudyBlock[];
  xp: number;
  streak: number;
  /** Seconds that the learner takes for each second that an average learner does. */
  pace: number;
  /** Study days since each skill was last studied: 0 is today, 1 the study day before. */
  gaps: Record<Skill, number>;
  accuracy: Record<Skill, number>;
  /** The kind of mistake that has earned a contrast lesson, with the items it was made on. */
  recurring?: { slip: Slip; itemIds: string[] };
};

const RECENT_STUDY_DAYS = 14;
const PACE_BLOCKS = 20;
// Both estimates start from an average learner, so that one odd lesson cannot swing them.
const PACE_PRIOR_SECONDS = 120;
const ACCURACY_PRIOR = { asked: 10, right: 8.5 };
const SLIP_STUDY_DAYS = 7;
const SLIPS_TO_EARN_CONTRAST = 3;

export function summarise(blocks: Iterable<StudyBlock>, today: StudyDay): History {
  const doneLessons = new Set<string>();
  const byDay = new Map<StudyDay, StudyBlock[]>();
  let xp = 0;
  for (const block of blocks) {
    xp += block.xp;
    if (block.finished && block.kind === "lesson" && block.subject) doneLessons.add(block.subject);
    const sameDay = byDay.get(block.day);
    if (sameDay) sameDay.push(block);
    else byDay.set(block.day, [block]);
  }

  const studied = (day: StudyDay) => byDay.get(day)?.some((block) => block.finished) ?? false;
  const pastDays = [...byDay.keys()].filter((day) => day < today && studied(day)).sort();
  const recentDays = [today, ...pastDays.slice(-RECENT_STUDY_DAYS).reverse()].map((day) =>
    ranked(byDay.get(day) ?? [], (block) => block.at),
  );
  const recent = recentDays.flat();

  return {
    doneLessons,
    today: recentDays[0] ?? [],
    xp,
    streak: (studied(today) ? 1 : 0) + runEndingOn(addDays(today, -1), pastDays),
    pace: paceOf(recent),
    gaps: recordOf(SKILLS, (skill) => {
      const gap = recentDays.findIndex((day) => day.some((block) => block.finished && block.skill === skill));
      return gap < 0 ? recentDays.length : gap;
    }),
    accuracy: recordOf(SKILLS, (skill) => accuracyOf(recent.filter((block) => block.skill === skill))),
    recurring: recurringSlip(recentDays.slice(0, SLIP_STUDY_DAYS + 1).flat()),
  };
}

function runEndingOn(last: StudyDay, sortedDays: StudyDay[]): number {
  const isUnbroken = (length: number) => sortedDays[sortedDays.length - length] === addDays(last, 1 - length);
  let [low, high] = [0, sortedDays.length];
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (isUnbroken(middle)) low = middle;
    else high = middle - 1;
  }
  return low;
}

function paceOf(newestFirst: StudyBlock[]): number {
  const lessons = newestFirst.filter((block) => block.skill).slice(0, PACE_BLOCKS);
  const taken = sum(lessons.map((block) => block.seconds)) + PACE_PRIOR_SECONDS;
  return clamp(taken / (sum(lessons.map((block) => block.parSeconds)) + PACE_PRIOR_SECONDS), 0.5, 2.5);
}

function accuracyOf(blocks: StudyBlock[]): number {
  const right = sum(blocks.map((block) => block.right)) + ACCURACY_PRIOR.right;
  return right / (sum(blocks.map((block) => block.asked)) + ACCURACY_PRIOR.asked);
}

function recurringSlip(newestFirst: StudyBlock[]): History["recurring"] {
  // A contrast lesson rests its slip for a week of study, or one stubborn slip would take a slot every day.
  const addressed = new Set(
    newestFirst.filter((block) => block.kind === "contrast" && block.finished).map((block) => block.subject),
  );
  const itemsBySlip = new Map<Slip, string[]>();
  for (const { slip, itemId } of newestFirst.flatMap((block) => block.slips ?? [])) {
    if (!addressed.has(slip)) itemsBySlip.set(slip, [...(itemsBySlip.get(slip) ?? []), itemId]);
  }
  const [worst] = ranked([...itemsBySlip], ([, itemIds]) => itemIds.length);
  return worst && worst[1].length >= SLIPS_TO_EARN_CONTRAST
    ? { slip: worst[0], itemIds: [...new Set(worst[1])] }
    : undefined;
}
