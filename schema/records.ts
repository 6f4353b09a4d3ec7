// What a learner stores, on the device and the server. Times are epoch milliseconds.
import { z } from "zod";
import { GRADES, LANGUAGES, LONGEST_DAY_MINUTES, NOTE_LIMIT, SKILLS, SLIPS, STATIONS } from "./constants";

const id = z.string().min(1).max(100);
const time = z.int().nonnegative();
const count = z.int().nonnegative();
const studyDay = z.iso.date();
const skill = z.enum(SKILLS);
const station = z.enum(STATIONS);
const minutes = z.int().min(5).max(20);
const ownText = z.string().refine((text) => [...text].length <= NOTE_LIMIT, `over ${NOTE_LIMIT} characters`);

const profile = z.object({
  id: z.literal("me"),
  uiLanguage: z.enum(LANGUAGES),
  dailyMinutes: minutes,
  reminderOn: z.boolean(),
  reminderTime: z.iso.time({ precision: -1 }),
  createdAt: time,
});

const card = z.object({
  /** The item's id, so that two devices make the same card. */
  id,
  state: z.enum(["new", "learning", "review", "suspended"]),
  dueAt: time,
  intervalDays: z.number().nonnegative(),
  ease: z.number().min(1.3),
  /** Grades given in review; zero marks a fresh card. */
  reps: count,
  lapses: count,
  /** The initials of the last eight grades, oldest first. `recentMisses` is its count of "a". */
  recentGrades: z.string().regex(/^[ahge]{0,8}$/),
  tricky: z.boolean(),
  /** When the card was last scheduled. */
  seenAt: time,
  /** The interval it had before the lapse that put it in `learning`. */
  lapsedFromDays: z.number().nonnegative().optional(),
});

const reviewLog = z.object({
  id,
  cardId: id,
  grade: z.enum(GRADES),
  reviewedAt: time,
  msTaken: count,
  /** Logs only append, so an undo is a log that names the one it cancels. */
  undoes: id.optional(),
});

const savedItem = z.object({ id, note: ownText.optional(), story: ownText.optional(), savedAt: time });

const placement = z.object({
  id,
  takenAt: time,
  answered: count,
  /** Where study starts. Every unit below it is skipped. */
  estimatedStation: station,
  skippedUnitIds: z.array(id).max(2000),
});

const exam = z.object({
  id,
  stationId: station,
  /** Draws the paper. */
  seed: count,
  startedAt: time,
  /** Whether each answer so far was right, for each block begun. */
  blocks: z.array(z.object({ skill, deadline: time, answers: z.array(z.boolean()).max(30) })).max(5),
  finishedAt: time.nullable(),
  scores: z.partialRecord(skill, z.int().min(0).max(100)),
  passed: z.boolean().nullable(),
  retakeAt: time.nullable(),
});

/** The learner's choices for one day. Its blocks are derived from these and the study done. */
const dailyPlan = z.object({
  id: studyDay,
  minutes: z.int().min(5).max(LONGEST_DAY_MINUTES),
  cannotListen: z.boolean(),
});

/** One sitting. Progress, XP, the streak and pace are sums of these, so two devices' work adds up. */
const studyBlock = z.object({
  id,
  day: studyDay,
  at: time,
  kind: z.enum(["review", "lesson", "practice", "contrast", "tricky"]),
  skill: skill.optional(),
  /** The course lesson, or the slip of a contrast lesson. */
  subject: id.optional(),
  /** False while it is under way or if it was left. */
  finished: z.boolean(),
  seconds: count,
  /** What the same steps take an average learner. */
  parSeconds: count,
  asked: count,
  right: count,
  newCards: count,
  xp: count,
  slips: z
    .array(z.object({ slip: z.enum(SLIPS), itemId: id }))
    .max(50)
    .optional(),
});

export const tableSchemas = {
  profile,
  cards: card,
  reviewLogs: reviewLog,
  savedItems: savedItem,
  placements: placement,
  exams: exam,
  dailyPlans: dailyPlan,
  studyBlocks: studyBlock,
};

export type TableName = keyof typeof tableSchemas;
export type Row<Table extends TableName> = z.infer<(typeof tableSchemas)[Table]>;

export type Profile = Row<"profile">;
export type Card = Row<"cards">;
export type ReviewLog = Row<"reviewLogs">;
export type SavedItem = Row<"savedItems">;
export type Placement = Row<"placements">;
export type Exam = Row<"exams">;
export type DailyPlan = Row<"dailyPlans">;
export type StudyBlock = Row<"studyBlocks">;
