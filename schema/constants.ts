// Kept apart from the zod schemas so that the app can import values without bundling zod.

export const STATIONS = ["FOOT", "N5", "N4", "N3", "N2", "N1"] as const;
export type StationId = (typeof STATIONS)[number];

export const SKILLS = ["vocab", "kanji", "grammar", "reading", "listening"] as const;
export type Skill = (typeof SKILLS)[number];

export const LANGUAGES = ["en", "id", "my"] as const;
export type Language = (typeof LANGUAGES)[number];

export const GRADES = ["again", "hard", "good", "easy"] as const;
export type Grade = (typeof GRADES)[number];

/** The kinds of mistake that feedback names and that can earn a contrast lesson. */
export const SLIPS = [
  "long-vowel",
  "small-tsu",
  "small-y",
  "voicing",
  "look-alike",
  "on-kun",
  "particle",
  "verb-group",
  "word-order",
] as const;
export type Slip = (typeof SLIPS)[number];

export const DAILY_MINUTES = [5, 10, 15, 20] as const;

/** "Five more minutes" can be asked for up to this. */
export const LONGEST_DAY_MINUTES = 720;

/** In code points, after trimming. */
export const NOTE_LIMIT = 1000;
