import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { rubyOf } from "@/engine/ruby";
import { writeFile } from "../files";
import { cachePath, hashOfSources, sha256 } from "./files";
import type { ClipRequest } from "./packs";
import { RECORDINGS } from "./paths";
import { shareOut } from "./pool";
import { kanjiumAccents } from "./speech/accents";
import { draftAll } from "./speech/drafter";
import { bytesOf, Engine, samplesIn } from "./speech/engine";
import { segmentsOf } from "./speech/labels";
import { normalise, SAMPLE_RATE } from "./speech/loudness";
import { type Plan, plan, planLetter, spellingsToDraft } from "./speech/plan";
import { drawPitch, FRAME_MS, holdLengths, sum } from "./speech/prosody";
import { verify } from "./speech/verify";

/** A clip whose words have been checked. Its files are `path` with `.mp3`, `.json` and perhaps `.f32` added. */
export type Clip = { request: ClipRequest; plan: Plan; path: string; recording?: string };

/** A recording has no phonemes. */
export type ClipTiming = { ms: number; phonemes: { phoneme: string; ms: number }[] };

const SOUND_CODE = hashOfSources(join(__dirname, "speech"), "shim.c", "labels.ts", "prosody.ts", "loudness.ts");

const recordingName = (clipId: string) => `${clipId.replace(/[^\p{L}\p{N}-]/gu, "_")}.wav`;

/** Returns the clips that can be said as written, and a message for each that cannot. */
export async function planClips(requests: ClipRequest[], jobs: number) {
  const accents = kanjiumAccents();
  const faults: string[] = [];
  const attempt = <T>(request: ClipRequest, step: () => T): T[] => {
    try {
      return [step()];
    } catch (error) {
      faults.push(`${request.id} (${rubyOf(request.tokens)}): ${(error as Error).message}`);
      return [];
    }
  };

  const spelled = requests.flatMap((request) =>
    attempt(request, () => ({ request, spellings: spellingsToDraft(request.tokens, request.style, accents) })),
  );
  const texts = spelled.flatMap(({ request, spellings }) => (request.style === "letter" ? [] : spellings.flat()));
  const draftOf = await draftAll(
    texts.map(({ text }) => text),
    jobs,
  );

  const clips = spelled.flatMap(({ request, spellings }) =>
    attempt(request, (): Clip => {
      const { id, tokens, style, voice, pace, kbps } = request;
      const planned = style === "letter" ? planLetter(spellings.flat()) : plan(spellings, style, draftOf, accents);
      verify(
        tokens,
        segmentsOf(planned.utterances).map(({ label }) => label),
      );
      const file = join(RECORDINGS, recordingName(id));
      const recording = existsSync(file) ? file : undefined;
      const source = recording ? sha256(readFileSync(recording)) : [planned.utterances, style, voice, pace];
      return { request, plan: planned, recording, path: cachePath("clips", SOUND_CODE, source, kbps) };
    }),
  );
  return { clips: new Map(clips.map((clip) => [clip.request, clip])), faults };
}

function readRecording(file: string) {
  const format = ["-f", "f32le", "-ac", "1", "-ar", `${SAMPLE_RATE}`];
  const bytes = execFileSync("ffmpeg", ["-v", "error", "-i", file, ...format, "-"], { maxBuffer: 2 ** 28 });
  return { samples: samplesIn(bytes), phonemes: [] };
}

async function synthesise({ request: { style, voice, pace }, plan }: Clip, engine: Engine) {
  const segments = segmentsOf(plan.utterances);
  const { samples, durations } = await engine.speak(
    voice,
    segments.map(({ label }) => label),
    (natural) => {
      const held = holdLengths(segments, natural, style, pace);
      return { durations: held, pitch: drawPitch(segments, held, style, voice) };
    },
  );
  const phonemes = segments.map(({ phoneme }, index) => ({ phoneme, ms: sum(durations[index] ?? []) * FRAME_MS }));
  return { samples, phonemes };
}

/** Builds the clips that the cache lacks and returns how many. Those in `filmed` also keep their samples. */
export async function buildClips(clips: Clip[], filmed: Clip[], jobs: number): Promise<number> {
  const keepsSamples = new Set(filmed.map(({ path }) => path));
  const missing = [...new Map(clips.map((clip) => [clip.path, clip])).values()].filter(
    ({ path }) => !existsSync(`${path}.mp3`) || (keepsSamples.has(path) && !existsSync(`${path}.f32`)),
  );
  const engines = missing.slice(0, jobs).map(() => new Engine());
  try {
    await shareOut(engines, missing, async (clip, engine) => {
      const { samples, phonemes } = clip.recording ? readRecording(clip.recording) : await synthesise(clip, engine);
      const level = normalise(samples);
      const timing: ClipTiming = { ms: (1000 * level.length) / SAMPLE_RATE, phonemes };
      writeFile(`${clip.path}.json`, JSON.stringify(timing));
      if (keepsSamples.has(clip.path)) writeFile(`${clip.path}.f32`, bytesOf(level));
      writeFile(`${clip.path}.mp3`, await engine.encode(level, clip.request.kbps));
    });
  } finally {
    for (const engine of engines) engine.close();
  }
  return missing.length;
}
