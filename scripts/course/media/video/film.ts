import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { existsSync, readFileSync, renameSync, rmSync } from "node:fs";
import { basename, join } from "node:path";
import { promisify } from "node:util";
import type { SubtitleTimes, Text } from "@/schema/course";
import { unique } from "../../collections";
import { readJson, writeFile } from "../../files";
import type { Clip, ClipTiming } from "../clips";
import { cachePath, hashOfSources } from "../files";
import { castId } from "../packs";
import { VIDEOS } from "../paths";
import { bytesOf, samplesIn } from "../speech/engine";
import { SAMPLE_RATE } from "../speech/loudness";
import { lookOf } from "./looks";
import { drawSheet, type Staging } from "./stage";
import { FRAMES_PER_SECOND, type Side, timelineOf } from "./timeline";

export type Film = { name: string; staging: Staging; lines: { side: Side; clip: Clip }[] };

const FILM_CODE = hashOfSources(__dirname, "film.ts");

/** A frame is nearly always an exact copy of a recent one, so many reference frames make it almost free. */
const PICTURE_OPTIONS = `-c:v libx264 -preset veryfast -profile:v high -level 3.1 -qp 27 -threads 1
  -x264-params ref=8:bframes=0:keyint=200:scenecut=0:ipratio=1.4 -colorspace bt709 -color_primaries bt709 -color_trc bt709`;
const SOUND_OPTIONS = "-c:a aac -b:a 24k";
const FILE_OPTIONS = "-movflags +faststart -fflags +bitexact -flags +bitexact -map_metadata -1 -chunk_duration 2000000";

const run = promisify(execFile);

export const videoName = (dialogue: Text) => dialogue.id.replace(/^dialogue:/, "");

/** Whoever speaks first stands on the left. */
export function filmOf(dialogue: Text, clips: Clip[]): Film {
  const cast = dialogue.lines.map(({ audio, speaker }) => {
    const clip = clips.find(({ request }) => request.id === audio);
    if (!clip || !speaker) throw new Error(`A line of ${dialogue.id} has no audio or no speaker`);
    return { clip, look: lookOf(castId(speaker), clip.request.voice) };
  });
  const [left, right, ...others] = unique(cast.map(({ look }) => look));
  if (!left || !right || others.length > 0) throw new Error(`${dialogue.id} must have two speakers`);
  return {
    name: videoName(dialogue),
    staging: { scene: dialogue.scene ?? "", left, right },
    lines: cast.map(({ clip, look }) => ({ clip, side: look === left ? "left" : "right" })),
  };
}

function soundtrack(film: Film, subtitles: SubtitleTimes, ms: number): Buffer {
  const track = new Float32Array((ms * SAMPLE_RATE) / 1000);
  film.lines.forEach(({ clip }, index) => {
    track.set(samplesIn(readFileSync(`${clip.path}.f32`)), ((subtitles[index]?.startMs ?? 0) * SAMPLE_RATE) / 1000);
  });
  return bytesOf(track);
}

/** Draws each distinct frame once, on one tall sheet, and has ffmpeg deal them out in order. */
async function encode(path: string, sheet: string, distinct: number, order: number[], sound: Buffer): Promise<void> {
  const scratch = `${path}.${randomUUID()}`;
  writeFile(`${scratch}.svg`, sheet);
  writeFile(`${scratch}.f32`, sound);
  await run("rsvg-convert", ["-o", `${scratch}.png`, `${scratch}.svg`]);
  const filters = [
    "scale=out_color_matrix=bt709:flags=bicubic+bitexact+accurate_rnd,format=yuv420p",
    `untile=1x${distinct}`,
    `loop=loop=-1:size=${distinct},trim=end_frame=${order.length}`,
    `shuffleframes=${order.join(" ")}`,
    `settb=1/${FRAMES_PER_SECOND},setpts=N`,
  ];
  await run("ffmpeg", [
    ...["-v", "error", "-y", "-filter_threads", "1", "-i", `${scratch}.png`],
    ...["-f", "f32le", "-ar", `${SAMPLE_RATE}`, "-ac", "1", "-i", `${scratch}.f32`],
    ...["-vf", filters.join(","), "-r", `${FRAMES_PER_SECOND}`],
    ...`${PICTURE_OPTIONS} ${SOUND_OPTIONS} ${FILE_OPTIONS}`.split(/\s+/),
    `${scratch}.mp4`,
  ]);
  renameSync(`${scratch}.mp4`, path);
  for (const ending of ["svg", "png", "f32"]) rmSync(`${scratch}.${ending}`);
}

export async function buildVideo(film: Film): Promise<void> {
  const timedLines = film.lines.map(({ side, clip }) => ({ side, ...readJson<ClipTiming>(`${clip.path}.json`) }));
  const { subtitles, poses, ms } = timelineOf(timedLines);
  const keys = poses.map((pose) => JSON.stringify(pose));
  const distinct = unique(keys);
  const sheet = drawSheet(
    film.staging,
    distinct.map((key) => JSON.parse(key)),
  );
  const order = keys.map((key) => distinct.indexOf(key));

  const clipKeys = film.lines.map(({ clip }) => basename(clip.path));
  const path = `${cachePath("videos", FILM_CODE, sheet, order, subtitles, clipKeys)}.mp4`;
  if (!existsSync(path)) await encode(path, sheet, distinct.length, order, soundtrack(film, subtitles, ms));
  writeFile(join(VIDEOS, `${film.name}.mp4`), readFileSync(path));
  writeFile(join(VIDEOS, `${film.name}.json`), `${JSON.stringify(subtitles)}\n`);
}
