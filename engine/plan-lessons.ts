import { SKILLS, type Skill, type Slip, STATIONS } from "@/schema/constants";
import { clamp, ranked, recordOf, sum } from "./collections";
import { addsCards, type MappedLesson } from "./course-map";
import type { Learner } from "./plan";
import { SECONDS_PER_REVIEW } from "./review-queue";
import { isSkipped } from "./stations";

type Reason = "rotation" | "next" | "kana" | "weak" | "exam" | "backlog" | "slip" | "keep-fresh";

export type LessonChoice = { skill: Skill } & (
  | { kind: "lesson"; lessonId: string }
  | { kind: "practice" }
  | { kind: "contrast"; slip: Slip; itemIds: string[] }
);

export type PlannedLesson = LessonChoice & {
  reason: Reason;
  /** At this learner's pace. */
  seconds: number;
  /** Past this, the lesson drops its optional steps. */
  limitSeconds: number;
  overPlan: boolean;
};

type Room = { seconds: number; overdue: Record<Skill, number>; quota: number };

const ROTATION_DAYS = 5;
const PRACTICE_SECONDS = 100;
const CONTRAST_SECONDS = 80;
const SHORTEST_PRACTICE_SECONDS = 40;
/** Without its optional steps a lesson takes this share of its time; with all of them, the other. */
const TRIMMED = 0.75;
const STRETCHED = 1.3;
const WEAK_BELOW_ACCURACY = 0.78;
/** Every other skill waits for the letters. */
const KANA_URGENCY = 6;

const SKILL_OF_SLIP: Record<Slip, Skill> = {
  "long-vowel": "listening",
  "small-tsu": "listening",
  "small-y": "listening",
  voicing: "listening",
  "look-alike": "kanji",
  "on-kun": "kanji",
  particle: "grammar",
  "verb-group": "grammar",
  "word-order": "grammar",
};

/** Fills the time: first whatever keeps all five skills in rotation, then what has most left and is weakest. */
export function planLessons(learner: Learner, room: Room): PlannedLesson[] {
  const day = new DayDraft(learner, room);
  while (day.addRotation() || day.addContrast() || day.addNeediest() || day.addFiller());
  return day.planned;
}

class DayDraft {
  readonly planned: PlannedLesson[] = [];
  private secondsLeft: number;
  private contrast: (LessonChoice & { kind: "contrast" }) | undefined;
  private readonly skills: Skill[];
  /** Each skill's lessons that are neither done, skipped nor planned, in order. */
  private readonly waiting: Record<Skill, MappedLesson[]>;
  private readonly workLeft: Record<Skill, number>;
  private readonly gaps: Record<Skill, number>;
  private readonly timesToday: Record<Skill, number>;
  private readonly overdue: Record<Skill, number>;

  constructor(
    private readonly learner: Learner,
    private readonly room: Room,
  ) {
    const { course, history, canListen } = learner;
    this.secondsLeft = room.seconds;
    this.skills = SKILLS.filter((skill) => canListen || skill !== "listening");
    const isSkippedAt = recordOf(STATIONS, (station) => isSkipped(station, learner.standing));
    this.waiting = recordOf(SKILLS, (skill) =>
      course.bySkill[skill].filter((lesson) => !isSkippedAt[lesson.station] && !history.doneLessons.has(lesson.id)),
    );
    this.workLeft = recordOf(SKILLS, (skill) => sum(this.waiting[skill].map((lesson) => lesson.seconds)));
    this.gaps = { ...history.gaps };
    this.overdue = { ...room.overdue };
    const finished = history.today.filter((block) => block.finished);
    this.timesToday = recordOf(SKILLS, (skill) => finished.filter((block) => block.skill === skill).length);
    if (history.recurring && !finished.some((block) => block.kind === "contrast")) {
      const skill = SKILL_OF_SLIP[history.recurring.slip];
      if (this.skills.includes(skill)) this.contrast = { kind: "contrast", skill, ...history.recurring };
    }
  }

  addRotation(): boolean {
    const oldestFirst = ranked(this.skills, (skill) => this.gaps[skill] + (this.teachesKana(skill) ? 0.5 : 0));
    const isFirst = this.skills.every((skill) => this.timesToday[skill] === 0);
    // Later days are sure of only one slot each, so a skill that they could not reach in time goes today.
    const pressing = oldestFirst.some((skill, turn) => this.gaps[skill] + turn + 1 > ROTATION_DAYS);
    if (!isFirst && !pressing) return false;

    for (const skill of oldestFirst.filter((candidate) => this.gaps[candidate] > 0)) {
      const choice = this.contrast?.skill === skill ? this.contrast : this.choiceFor(skill, true);
      if (!choice) continue;
      const reason = this.reasonFor(choice, true);
      // The day's first lesson is offered even when it does not fit, unless the day is already used up.
      return this.add(choice, reason, isFirst && this.secondsLeft > 0);
    }
    return false;
  }

  addContrast(): boolean {
    return this.contrast !== undefined && this.add(this.contrast, "slip");
  }

  addNeediest(): boolean {
    return ranked(this.skills, (skill) => this.needOf(skill)).some((skill) => {
      const choice = this.choiceFor(skill, false);
      return choice !== undefined && this.add(choice, this.reasonFor(choice, false));
    });
  }

  /** Practice stretches to any length, so it takes up a remainder that no lesson fits. */
  addFiller(): boolean {
    const practisable = this.skills.filter((skill) => this.canPractise(skill));
    const [skill] = ranked(practisable, (each) => this.overdue[each] + this.gaps[each] - this.timesToday[each]);
    return skill !== undefined && this.add({ kind: "practice", skill }, "keep-fresh");
  }

  private add(choice: LessonChoice, reason: Reason, evenIfOver = false): boolean {
    const { skill } = choice;
    const { wanted, shortest } = this.lengthOf(choice);
    const overPlan = shortest > this.secondsLeft;
    if (overPlan && !evenIfOver) return false;

    const within = (seconds: number) => Math.round(Math.max(shortest, Math.min(seconds, this.secondsLeft)));
    const seconds = within(wanted);
    const limitSeconds = choice.kind === "practice" ? seconds : within(wanted * STRETCHED);
    this.planned.push({ ...choice, reason, seconds, limitSeconds, overPlan });
    this.secondsLeft -= seconds;
    this.gaps[skill] = 0;
    this.timesToday[skill]++;
    if (choice.kind === "lesson") this.waiting[skill].shift();
    if (choice.kind === "contrast") this.contrast = undefined;
    if (choice.kind === "practice") {
      this.overdue[skill] = Math.max(0, this.overdue[skill] - Math.floor(seconds / SECONDS_PER_REVIEW));
    }
    return true;
  }

  private lengthOf(choice: LessonChoice): { wanted: number; shortest: number } {
    if (choice.kind === "practice") return { wanted: PRACTICE_SECONDS, shortest: SHORTEST_PRACTICE_SECONDS };
    const par = choice.kind === "lesson" ? (this.waiting[choice.skill][0]?.seconds ?? 0) : CONTRAST_SECONDS;
    const wanted = par * this.learner.history.pace;
    return { wanted, shortest: Math.ceil(wanted * TRIMMED) };
  }

  private choiceFor(skill: Skill, isItsTurn: boolean): LessonChoice | undefined {
    const practice = this.canPractise(skill) ? ({ kind: "practice", skill } as const) : undefined;
    if (this.isCatchingUp() && addsCards(skill) && practice) {
      return isItsTurn || this.overdue[skill] > 0 ? practice : undefined;
    }
    const next = this.waiting[skill][0];
    const lesson = next && ({ kind: "lesson", skill, lessonId: next.id } as const);
    if (next && this.isReady(next)) return lesson;
    if (!isItsTurn) return this.weaknessOf(skill) > 0 && this.timesToday[skill] === 0 ? practice : undefined;
    // Kanji and grammar cards gloss their own words, so a first lesson need not wait for them.
    return practice ?? (skill === "kanji" || skill === "grammar" ? lesson : undefined);
  }

  private reasonFor(choice: LessonChoice, isItsTurn: boolean): Reason {
    const { skill } = choice;
    if (choice.kind === "contrast") return "slip";
    if (choice.kind === "practice" && this.isCatchingUp() && this.overdue[skill] > 0) return "backlog";
    if (this.learner.examWeakSkills.includes(skill)) return "exam";
    if (this.weaknessOf(skill) > 0) return "weak";
    if (choice.kind === "lesson" && this.teachesKana(skill)) return "kana";
    if (isItsTurn && this.gaps[skill] > 1) return "rotation";
    return choice.kind === "lesson" ? "next" : "keep-fresh";
  }

  private needOf(skill: Skill): number {
    const previous = this.planned.at(-1) ?? this.learner.history.today.find((block) => block.finished);
    const monotony = 1 + this.timesToday[skill] + Number(previous?.skill === skill);
    // The root keeps a large backlog of words from filling the whole day with one kind of practice.
    if (this.isCatchingUp()) return Math.sqrt(this.overdue[skill]) / monotony;
    const share = this.workLeft[skill] / (sum(Object.values(this.workLeft)) || 1);
    const chapterOf = (each: Skill) => this.waiting[each][0]?.chapterNumber ?? Number.POSITIVE_INFINITY;
    const chaptersAhead = this.waiting[skill][0] ? chapterOf(skill) - Math.min(...SKILLS.map(chapterOf)) : 0;
    // After two kana lessons, a beginner should get to read words with them.
    const wordsAreOwed = this.timesToday.kanji >= 2 && !this.canPractise("vocab");
    const boost = this.teachesKana(skill) ? (wordsAreOwed ? 0 : KANA_URGENCY) : 1;
    const urge = share * boost + this.weaknessOf(skill);
    return urge / monotony / (1 + chaptersAhead / 2);
  }

  private weaknessOf(skill: Skill): number {
    if (this.learner.examWeakSkills.includes(skill)) return 1;
    return clamp((WEAK_BELOW_ACCURACY - this.learner.history.accuracy[skill]) * 4, 0, 1);
  }

  /** More than a day's quota stays overdue, so new cards would only deepen the hole. */
  private isCatchingUp = () => sum(Object.values(this.overdue)) > this.room.quota;

  private teachesKana = (skill: Skill) => this.waiting[skill][0]?.items[0]?.startsWith("kana:") ?? false;

  /** Reading and listening practice are made from the examples of known words. */
  private canPractise(skill: Skill): boolean {
    const source = addsCards(skill) ? skill : "vocab";
    return this.waiting[source].length < this.learner.course.bySkill[source].length;
  }

  private isReady(lesson: MappedLesson): boolean {
    return lesson.after.every((id) => {
      const needed = this.learner.course.lessons.get(id);
      return !needed || !this.waiting[needed.skill].includes(needed);
    });
  }
}
