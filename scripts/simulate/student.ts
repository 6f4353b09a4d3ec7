import { sum } from "@/engine/collections";
import { addsCards } from "@/engine/course-map";
import { summarise } from "@/engine/history";
import { blockOf, cardsEarned, gradeEarned } from "@/engine/lesson/outcome";
import { advance, answer, beginCheck, type LessonRun, offersCheck, startRun } from "@/engine/lesson/run";
import { sourcesOf } from "@/engine/lesson/sources";
import { isQuestion, parSecondsOf, type Question } from "@/engine/lesson/steps";
import type { Learner, Plan } from "@/engine/plan";
import type { PlannedLesson } from "@/engine/plan-lessons";
import { type Random, seededRandom } from "@/engine/random";
import { SECONDS_PER_REVIEW } from "@/engine/review-queue";
import { afterGrade, blockOfReview, startReview } from "@/engine/review-run";
import { skippedCard } from "@/engine/scheduler";
import { isSkipped, knowledgeOf, type Standing } from "@/engine/stations";
import { studyDayOf } from "@/engine/study-day";
import type { Grade, StationId } from "@/schema/constants";
import type { Card, StudyBlock } from "@/schema/records";
import { responseTo } from "./answers";
import type { BuiltCourse } from "./course";
import { Memory } from "./memory";
import type { Planner } from "./planners";

/** `pace` multiplies every step's time, and `accuracy` is the share of lesson questions answered rightly. */
export const APTITUDES = {
  slow: { pace: 1.3, accuracy: 0.8, fade: 1.25 },
  average: { pace: 1, accuracy: 0.88, fade: 1 },
  fast: { pace: 0.75, accuracy: 0.95, fade: 0.8 },
};

export type Profile = {
  aptitude: keyof typeof APTITUDES;
  minutes: number;
  start: StationId;
  /** The share of items, picked at random, that they know before they begin. */
  knownShare: number;
};

const MOST_BLOCKS_A_DAY = 40;
/** Of a question's usual time: tapping "I don't know" in the quick check needs no thought. */
const GIVING_UP = 0.3;

/** A simulated learner who does whatever the planner offers, through the real engine. */
export class Student {
  readonly cards = new Map<string, Card>();
  readonly blocks: StudyBlock[] = [];
  readonly memory: Memory;
  /** First showings in review. */
  readonly reviews = { asked: 0, recalled: 0 };
  private readonly random: Random;
  private readonly standing: Standing;
  private now = 0;

  constructor(
    private readonly course: BuiltCourse,
    private readonly planner: Planner,
    private readonly profile: Profile,
  ) {
    this.random = seededRandom(JSON.stringify(profile));
    this.standing = { start: profile.start, current: "N1", summit: false };
    this.memory = new Memory(APTITUDES[profile.aptitude].fade, (id) => {
      const station = course.map.lessonOf.get(id)?.station;
      return (station && isSkipped(station, this.standing)) || seededRandom("known", id)() < profile.knownShare;
    });
  }

  learnerAt(now: number): Learner {
    const { cards, standing } = this;
    const history = summarise(this.blocks, studyDayOf(now));
    return {
      course: this.course.map,
      cards,
      history,
      standing,
      examWeakSkills: [],
      minutes: this.profile.minutes,
      canListen: true,
    };
  }

  /** Returns the day's blocks. */
  studyDay(start: number): StudyBlock[] {
    const before = this.blocks.length;
    this.now = start;
    while (this.blocks.length - before < MOST_BLOCKS_A_DAY) {
      const learner = this.learnerAt(this.now);
      const { review, lessons } = this.planner.plan(learner, this.now);
      if (review.seconds > 0) this.review(review);
      else if (lessons[0]) this.takeLesson(lessons[0], learner);
      else break;
    }
    return this.blocks.slice(before);
  }

  /** Steps vary by up to 40% either way. */
  private spend(par: number): number {
    const seconds = par * APTITUDES[this.profile.aptitude].pace * (0.6 + 0.8 * this.random());
    this.now += seconds * 1000;
    return seconds;
  }

  private grade(id: string, grade: Grade) {
    this.cards.set(id, this.planner.grade(this.cards.get(id) ?? skippedCard(id, this.now), grade, this.now));
    this.memory.study(id, grade, this.now);
  }

  private review({ dueIds, refresherIds, limitSeconds }: Plan["review"]) {
    let run = startReview(`${this.blocks.length}`, "review", [...dueIds, ...refresherIds], limitSeconds);
    for (let id = run.queue[0]; id; id = run.queue[0]) {
      const recall = this.memory.recall(id, this.now);
      const recalled = this.random() < recall;
      if ((this.cards.get(id)?.intervalDays ?? 1) >= 1) {
        this.reviews.asked++;
        this.reviews.recalled += Number(recalled);
      }
      const feel = this.random();
      const grade = !recalled ? "again" : feel < 0.1 ? "hard" : feel > 0.9 ? "easy" : "good";
      run = afterGrade(run, grade, this.spend(SECONDS_PER_REVIEW), !this.cards.has(id));
      this.grade(id, grade);
    }
    this.blocks.push(blockOfReview(run, this.now));
  }

  private takeLesson(planned: PlannedLesson, learner: Learner) {
    const id = `${this.blocks.length}`;
    const sources = sourcesOf(planned, learner, this.now, this.random);
    const surroundings = {
      material: this.course.material(sources.chapterIds),
      knows: knowledgeOf(learner.course, this.cards, this.standing),
    };
    let run = startRun({ ...sources, id, planned, pace: learner.history.pace, canListen: true }, surroundings);
    if (offersCheck(run) && run.itemIds.some((item) => this.memory.recall(item, this.now) > 0))
      run = beginCheck(run, surroundings);

    for (let step = run.steps[run.index]; step; step = run.steps[run.index]) {
      let par = parSecondsOf(step);
      if (isQuestion(step)) {
        const right = this.random() < this.chanceOf(step, run);
        if (run.phase === "check" && !right) par *= GIVING_UP;
        run = answer(run, responseTo(step, right), surroundings);
        const graded = gradeEarned(run);
        if (graded && this.cards.has(graded.itemId)) this.grade(graded.itemId, graded.grade);
      }
      run = advance(run, this.spend(par), surroundings);
    }

    const earned = cardsEarned(run, this.cards, this.now);
    for (const card of earned) {
      this.cards.set(card.id, card);
      this.memory.study(card.id, run.misses[card.id] ? "hard" : "good", this.now);
    }
    this.blocks.push(blockOf(run, earned.length, this.now));
  }

  private chanceOf(question: Question, { phase, planned }: LessonRun): number {
    const recall = this.memory.recall(question.itemId, this.now);
    const isFromMemory = phase === "check" || (planned.kind === "practice" && addsCards(planned.skill));
    return isFromMemory ? recall : Math.max(recall, APTITUDES[this.profile.aptitude].accuracy);
  }
}

export const secondsOf = (blocks: StudyBlock[]) => sum(blocks.map((block) => block.seconds));
