import type { Gloss, Ruby } from "@/schema/course";

export type Voice = "female" | "male";

/** Letters and words get drawn pitch and even morae; sentences keep the voice's own. */
export type Style = "letter" | "word" | "sentence";

export type SpeechToken = {
  text: Ruby;
  gloss?: Pick<Gloss, "kind" | "text" | "wordClass">;
  /** The word's other dictionary spellings, which tell あめ (雨) from あめ (飴). */
  spellings?: string[];
  /** Tells them apart for a word that has no dictionary entry to give its spellings. */
  english?: string;
};

/** A consonant and vowel in the voices' alphabet (`ka`, `sho`), a vowel alone, `N` (ん) or `cl` (っ). */
export type Sound = string;

export type SpokenMora = { sound: Sound; devoiced: boolean };

/** `accent` is the mora after which the pitch falls, from 1, or 0 for none. */
export type AccentPhrase = { morae: SpokenMora[]; accent: number };

/** One sentence, as groups of phrases with a pause between groups. */
export type Utterance = { breaths: AccentPhrase[][]; rises: boolean };
