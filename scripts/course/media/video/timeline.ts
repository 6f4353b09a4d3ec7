import type { SubtitleTimes } from "@/schema/course";

export const FRAMES_PER_SECOND = 10;
const FRAME_MS = 1000 / FRAMES_PER_SECOND;
const LEAD_MS = 600;
const GAP_MS = 500;
const TAIL_MS = 700;
const BLINK_EVERY_FRAMES = 37;

export type Side = "left" | "right";
export type Mouth = "closed" | "open" | "wide" | "round";

/** All that changes from frame to frame. Only someone who is not speaking blinks. */
export type Pose = { speaker?: Side; mouth: Mouth; blink: boolean };

export type TimedLine = { side: Side; ms: number; phonemes: { phoneme: string; ms: number }[] };

const VOWEL_MOUTHS: Record<string, Mouth> = { a: "open", i: "wide", e: "wide", u: "round", o: "round" };
const LIPS_SHUT = /^(sil|pau|N|cl|[mbp]y?)$/;

/** A recording has no phonemes, so its speaker goes through these. */
const BABBLE: Mouth[] = ["open", "wide", "round", "open", "closed"];

/** Another consonant already has the shape of its vowel. */
function mouthAt({ phonemes }: TimedLine, ms: number): Mouth {
  if (phonemes.length === 0) return BABBLE[Math.floor(ms / FRAME_MS) % BABBLE.length] ?? "closed";
  let end = 0;
  const index = phonemes.findIndex((phoneme) => {
    end += phoneme.ms;
    return end > ms;
  });
  const [now = "sil", next = ""] = [phonemes[index]?.phoneme, phonemes[index + 1]?.phoneme];
  if (LIPS_SHUT.test(now)) return "closed";
  return VOWEL_MOUTHS[now.toLowerCase()] ?? VOWEL_MOUTHS[next.toLowerCase()] ?? "closed";
}

export function timelineOf(lines: TimedLine[]): { subtitles: SubtitleTimes; poses: Pose[]; ms: number } {
  const subtitles: SubtitleTimes = [];
  for (const { ms } of lines) {
    const last = subtitles.at(-1);
    const startMs = last ? last.endMs + GAP_MS : LEAD_MS;
    subtitles.push({ startMs, endMs: startMs + Math.ceil(ms) });
  }
  const frames = Math.ceil(((subtitles.at(-1)?.endMs ?? 0) + TAIL_MS) / FRAME_MS);

  const poses = Array.from({ length: frames }, (_, frame): Pose => {
    const ms = (frame + 0.5) * FRAME_MS;
    const index = subtitles.findIndex(({ startMs, endMs }) => startMs <= ms && ms < endMs);
    const [line, times] = [lines[index], subtitles[index]];
    if (!line || !times) return { mouth: "closed", blink: false };
    const blink = frame % BLINK_EVERY_FRAMES === BLINK_EVERY_FRAMES - 1;
    return { speaker: line.side, mouth: mouthAt(line, ms - times.startMs), blink };
  });
  return { subtitles, poses, ms: frames * FRAME_MS };
}
