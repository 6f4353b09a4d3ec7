// Takes one learner through the whole built course, in the planner's own order, and prints what went wrong.

import { existsSync, readFileSync } from "node:fs";
import { summarise } from "@/engine/history";
import { unknownWords } from "@/engine/lesson/context";
import { blockOf, cardsEarned } from "@/engine/lesson/outcome";
import { advance, answer, beginCheck, knowsDuring, offersCheck, startRun } from "@/engine/lesson/run";
import { sourcesOf } from "@/engine/lesson/sources";
import { isQuestion, parSecondsOf } from "@/engine/lesson/steps";
import { planDay } from "@/engine/plan";
import { seededRandom } from "@/engine/random";
import { knowledgeOf } from "@/engine/stations";
import { DAY_MS, studyDayOf } from "@/engine/study-day";
import { responseTo } from "@/scripts/simulate/answers";
import { readCourseOfSize } from "@/scripts/simulate/course";
import { faultsIn } from "./fairness";

const LEARNERS = {
  quick: { accuracy: 0.97, checks: 0.3, listens: 1, minutes: 60 },
  struggling: { accuracy: 0.7, checks: 0, listens: 1, minutes: 90 },
  silent: { accuracy: 0.88, checks: 0, listens: 0.3, minutes: 60 },
};
const { accuracy, checks, listens, minutes } = LEARNERS[process.argv[2]];
const random = seededRandom(process.argv[2]);
const { map, material } = readCourseOfSize(0);
const standing = { start: "FOOT", current: "N1", summit: false };
const [cards, blocks, faults, exercises, positions, audio] = [new Map(), [], new Set(), new Set(), [0, 0, 0, 0], {}];
const knows = knowledgeOf(map, cards, standing);

function checkAudio(step) {
  const clips = [step.prompt?.clip, step.reveal?.clip, step.item?.audio && { pack: step.pack, id: step.item.audio }];
  for (const { audio: id } of step.sentences ?? step.text?.lines ?? []) clips.push(id && { pack: step.pack, id });
  for (const { pack, id } of clips.filter(Boolean)) {
    const index = `assets/audio/${pack}.json`;
    audio[pack] ??= existsSync(index) ? JSON.parse(readFileSync(index, "utf8")) : {};
    if (!audio[pack][id]) faults.add(`${pack} has no clip ${id}`);
  }
}

function take(planned, learner, now) {
  const sources = sourcesOf(planned, learner, now, random);
  const surroundings = { material: material(sources.chapterIds), knows };
  const start = { ...sources, id: `${blocks.length}`, planned, pace: 1, canListen: learner.canListen };
  let run = startRun(start, surroundings);
  if (run.steps.length === 0) faults.add(`a ${planned.skill} ${planned.kind} in ${sources.chapterIds} is empty`);
  if (random() < 0.02 && JSON.stringify(startRun(start, surroundings)) !== JSON.stringify(run))
    faults.add(`${planned.lessonId} is not reproducible`);
  if (offersCheck(run) && random() < checks) run = beginCheck(run, surroundings);

  for (let step = run.steps[run.index]; step; step = run.steps[run.index]) {
    checkAudio(step);
    if (step.kind === "text") {
      const words = step.text.lines.flatMap((line) => line.tokens).filter(({ ref }) => ref);
      // A word of a chapter that is planned but not written is glossed, and cannot be taught yet.
      const isUntaught = ({ kind, id }) => kind === "extra" || map.lessonOf.has(id);
      const untaught = words.filter((token) =>
        unknownWords([token], surroundings.material.glossary, knows).some(isUntaught),
      );
      if (untaught.length > words.length * 0.05 + 1e-9) faults.add(`${step.itemId} is under 95% taught`);
    }
    if (isQuestion(step)) {
      exercises.add(step.exercise);
      if (step.options?.length === 4) positions[step.answer]++;
      if (step.retry > 2) faults.add(`${step.itemId} came back ${step.retry} times`);
      if (!learner.canListen && step.prompt.clip) faults.add(`${step.itemId} needs sound`);
      for (const fault of faultsIn(step, surroundings.material, knowsDuring(run, knows))) faults.add(fault);
      run = answer(run, responseTo(step, random() < accuracy), surroundings);
    }
    run = advance(run, parSecondsOf(step), surroundings);
  }
  // Nothing comes due, so that no backlog holds new lessons back.
  for (const card of cardsEarned(run, cards, now)) cards.set(card.id, { ...card, state: "suspended" });
  blocks.push(blockOf(run, 0, now));
}

const learnerAt = (now, canListen) => ({
  course: map,
  cards,
  history: summarise(blocks, studyDayOf(now)),
  standing,
  examWeakSkills: [],
  minutes,
  canListen,
});

let [now, done, idleDays] = [Date.UTC(2027, 0, 1, 12), 0, 0];
while (done < map.lessons.size && idleDays < 20) {
  now += DAY_MS;
  const canListen = random() < listens;
  for (const planned of planDay(learnerAt(now, canListen), now).lessons)
    take(planned, planned.kind === "practice" ? learnerAt(now, canListen) : { course: map, canListen }, now);
  const total = learnerAt(now).history.doneLessons.size;
  idleDays = total > done ? 0 : idleDays + 1;
  done = total;
}

const asked = positions.reduce((a, b) => a + b);
console.log(
  JSON.stringify({
    lessons: map.lessons.size,
    lessonsDone: done,
    faults: [...faults],
    exercises: [...exercises],
    positions: positions.map((count) => count / asked),
  }),
);
