// Length and pitch. Left alone, the voices make おじいさん barely longer than おじさん and often miss a word's accent.
import { fallOf, type Segment } from "./labels";
import { isDependent } from "./sounds";
import type { Style, Voice } from "./types";

export const FRAME_MS = 5;

/** The frames of each of a phoneme's states. */
export type Durations = number[][];

/** The pitch of a frame moves from the voice's own towards `logHz` by `weight`, from 0 to 1. */
export type PitchTarget = { logHz: number; weight: number };

const SHORTEST_MS: Record<Style, { mora: number; nasal: number; long: number }> = {
  letter: { mora: 240, nasal: 300, long: 240 },
  word: { mora: 140, nasal: 140, long: 170 },
  sentence: { mora: 0, nasal: 70, long: 105 },
};
const RISING_VOWEL_MS = 130;

/** The voices drawl a word's last vowel, which would make くろ sound like くろう. */
const LONGEST_SHORT_VOWEL_MS = 115;

/** The MP3 encoder adds about 70 ms of silence at each end. */
const EDGE_MS = 30;
const COMMA_MS = 220;
const FULL_STOP_MS = 420;

const MIDDLE_HZ: Record<Voice, number> = { female: 330, male: 118 };
const SEMITONE = Math.LN2 / 12;
const QUESTION_TOP_SEMITONES = 4;

export const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

/** Keeps the states' proportions and at least a frame for each. */
export function stretch(states: number[], frames: number): number[] {
  const spare = Math.max(0, Math.round(frames) - states.length);
  const shares = sum(states) > states.length ? states.map((state) => state - 1) : states;
  const upTo = (count: number) => Math.round((spare * sum(shares.slice(0, count))) / sum(shares));
  return states.map((_, index) => 1 + upTo(index + 1) - upTo(index));
}

function silenceMs(segments: Segment[], index: number): number {
  if (segments[index]?.phoneme === "pau") return COMMA_MS;
  // Two silences meet between sentences.
  return index === 0 || index === segments.length - 1 ? EDGE_MS : FULL_STOP_MS / 2;
}

/** `pace` below 1 is slower than the voice's own. */
export function holdLengths(segments: Segment[], natural: Durations, style: Style, pace: number): Durations {
  const shortest = SHORTEST_MS[style];
  const frames = natural.map((states) => sum(states) / pace);

  return segments.map(({ mora }, index) => {
    const [states = [], own = 0] = [natural[index], frames[index]];
    if (!mora) return stretch(states, silenceMs(segments, index) / FRAME_MS);

    const { sound } = mora.spoken;
    const isLong = isDependent(sound, mora.phrase.morae[mora.number - 2]?.sound);
    const wanted = (sound === "N" ? shortest.nasal : isLong ? shortest.long : shortest.mora) / FRAME_MS;
    const whole = sum(frames.filter((_, other) => segments[other]?.mora?.spoken === mora.spoken));
    const missing = Math.max(0, wanted - whole);
    const isVowel = segments[index + 1]?.mora?.spoken !== mora.spoken;
    // A letter's extra time all goes to its vowel, or た would sound like った.
    const extra = style === "letter" ? (isVowel ? missing : 0) : (missing * own) / whole;
    const isShortVowel = style === "word" && isVowel && !isLong && sound.length > 1;
    const held = Math.min(own + extra, isShortVowel ? LONGEST_SHORT_VOWEL_MS / FRAME_MS : Infinity);
    return stretch(states, Math.max(held, mora.rises && isVowel ? RISING_VOWEL_MS / FRAME_MS : 0));
  });
}

/** Tokyo pitch: low first unless it carries the accent, high up to the accent, low after it. */
function semitonesOf({ number, phrase, phraseIndex }: NonNullable<Segment["mora"]>): number {
  const fall = fallOf(phrase);
  const downstep = Math.min(phraseIndex, 2);
  if (number > fall) return Math.max(-6, -3.5 - 0.6 * (number - fall - 1) - downstep);
  if (number === 1 && fall > 1) return -2 - downstep;
  return (fall < phrase.morae.length ? 3 : 2) - 0.2 * (number - 1) - downstep;
}

function contourAt(points: { frame: number; semitones: number }[], frame: number): number {
  const nextIndex = points.findIndex((point) => point.frame > frame);
  const [from, to] = nextIndex < 0 ? [points.at(-1), undefined] : [points[nextIndex - 1], points[nextIndex]];
  if (!from) return to?.semitones ?? 0;
  if (!to) return from.semitones - (frame - from.frame) * 0.04;
  const eased = (1 - Math.cos((Math.PI * (frame - from.frame)) / (to.frame - from.frame))) / 2;
  return from.semitones + (to.semitones - from.semitones) * eased;
}

/** One target for each frame. Sentences keep the voice's own pitch but for the rise of a question. */
export function drawPitch(segments: Segment[], durations: Durations, style: Style, voice: Voice): PitchTarget[] {
  const logHz = (semitones: number) => Math.log(MIDDLE_HZ[voice]) + SEMITONE * semitones;
  let start = 0;
  const spans = segments.map(({ mora }, index) => {
    const length = sum(durations[index] ?? []);
    start += length;
    const vowelOf = segments[index + 1]?.mora?.spoken === mora?.spoken ? undefined : mora;
    return { start: start - length, length, vowelOf };
  });
  const points = spans.flatMap(({ start, length, vowelOf }) =>
    vowelOf ? [{ frame: start + length / 2, semitones: semitonesOf(vowelOf) }] : [],
  );

  return spans.flatMap(({ start, length, vowelOf }) =>
    Array.from({ length }, (_, step) => {
      const rise = vowelOf?.rises ? ((step + 1) / length) ** 1.5 : 0;
      if (style === "sentence") return { logHz: logHz(QUESTION_TOP_SEMITONES), weight: rise };
      return { logHz: logHz(contourAt(points, start + step) * (1 - rise) + QUESTION_TOP_SEMITONES * rise), weight: 1 };
    }),
  );
}
