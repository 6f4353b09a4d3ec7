import { SKILLS, type Skill, type StationId } from "@/schema/constants";
import type { Placement } from "@/schema/records";
import { clamp, sum } from "./collections";
import { stationAt } from "./stations";
import { DAY_MS } from "./study-day";

/** `level` is a station's height: 1 is N5 and 5 is N1. */
export type PlacementAnswer = { level: number; result: "right" | "wrong" | "unsure" };

export type PlacementRun = {
  answers: PlacementAnswer[];
  level: number;
  rightInARow: number;
  wrongAtLevel: number;
  direction: -1 | 0 | 1;
  reversals: Record<number, number>;
  over: boolean;
};

export const MOST_PLACEMENT_ITEMS = 40;
const RIGHT_TO_RISE = 3;
const WRONG_TO_FALL = 2;
const REVERSALS_TO_STOP = 2;
const RETAKE_DAYS = 30;

export const PLACEMENT_START: PlacementRun = {
  answers: [],
  level: 1,
  rightInARow: 0,
  wrongAtLevel: 0,
  direction: 0,
  reversals: {},
  over: false,
};

export function afterPlacementAnswer(run: PlacementRun, result: PlacementAnswer["result"]): PlacementRun {
  const answers = [...run.answers, { level: run.level, result }];
  const rightInARow = result === "right" ? run.rightInARow + 1 : 0;
  const wrongAtLevel = run.wrongAtLevel + Number(result !== "right");
  const full = answers.length >= MOST_PLACEMENT_ITEMS;
  const direction = rightInARow >= RIGHT_TO_RISE ? 1 : wrongAtLevel >= WRONG_TO_FALL ? -1 : 0;
  if (direction === 0) return { ...run, answers, rightInARow, wrongAtLevel, over: full };

  const level = clamp(run.level + direction, 1, 5);
  // A move that is blocked at either end has to count, or the test would run to 40 there. Counting it whole
  // stops after four early slips, which placed some learners two stations low.
  const reversal = level === run.level ? 0.5 : Number(direction === -run.direction);
  const here = (run.reversals[run.level] ?? 0) + reversal;
  const reversals = { ...run.reversals, [run.level]: here };
  return {
    answers,
    level,
    rightInARow: 0,
    wrongAtLevel: 0,
    direction,
    reversals,
    over: full || here >= REVERSALS_TO_STOP,
  };
}

/** Skills take turns. `index` counts what has been asked of this skill at this level, so nothing repeats. */
export function nextPlacementItem({ answers, level }: PlacementRun): {
  station: StationId;
  skill: Skill;
  index: number;
} {
  const turn = answers.length % SKILLS.length;
  const index = answers.filter((answer, at) => answer.level === level && at % SKILLS.length === turn).length;
  return { station: stationAt(level), skill: SKILLS[turn] ?? "vocab", index };
}

/** The chance that a learner of this ability knows an item of this level. */
export const chanceOfKnowing = (ability: number, level: number) => 0.95 / (1 + Math.exp(-2.5 * (ability - level)));

/** An ability from 0 to 1 starts at N5; one below 0 starts at the Foot. */
export const stationForAbility = (ability: number) => stationAt(Math.floor(ability) + 1);

const ABILITIES = Array.from({ length: 140 }, (_, step) => -1 + (step + 0.5) / 20);

/** Where study starts: the median of the posterior over ability, which uses every answer. */
export function estimateStation(answers: PlacementAnswer[]): StationId {
  // Someone who admits to not knowing guesses less.
  const guess = answers.some(({ result }) => result === "unsure") ? 0.08 : 0.25;
  const weights = ABILITIES.map((ability) =>
    answers.reduce((weight, { level, result }) => {
      const knows = chanceOfKnowing(ability, level);
      const right = knows + (1 - knows) * guess;
      return weight * (result === "right" ? right : 1 - right);
    }, 1),
  );
  let below = sum(weights) / 2;
  const median = ABILITIES.find((_, index) => {
    below -= weights[index] ?? 0;
    return below <= 0;
  });
  return stationForAbility(median ?? -1);
}

/** When the test may be taken again, if not yet. */
export function placementRetakeAt(placements: Iterable<Placement>, now: number): number | undefined {
  // A test dated ahead of now was taken under a wrong clock.
  const taken = [...placements].map(({ takenAt }) => takenAt).filter((time) => time <= now + DAY_MS);
  const at = Math.max(...taken) + RETAKE_DAYS * DAY_MS;
  return at > now ? at : undefined;
}
