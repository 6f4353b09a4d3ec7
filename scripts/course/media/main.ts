// npm run course:media [-- <pack id>…] [--jobs N]
import { readFileSync, rmSync, statSync } from "node:fs";
import { availableParallelism } from "node:os";
import { basename, extname, join } from "node:path";
import { parseArgs } from "node:util";
import { parse as parseYaml } from "yaml";
import { readJson, writeFile } from "../files";
import { CONTENT, SHARDS } from "../paths";
import { buildClips, type Clip, planClips } from "./clips";
import { filesUnder } from "./files";
import { joinPack } from "./join-pack";
import { packTableSource } from "./pack-table";
import { type Cast, type Pack, packsOf } from "./packs";
import { AUDIO, PACK_TABLE, VIDEOS } from "./paths";
import { inParallel } from "./pool";
import { sum } from "./speech/prosody";
import { buildVideo, filmOf, videoName } from "./video/film";

const LIMITS_MB = [
  { name: "Audio", folder: AUDIO, limit: 100 },
  { name: "Video", folder: VIDEOS, limit: 60 },
];

const stem = (path: string) => basename(path, extname(path));
const share = (part: unknown[], whole: unknown[]) => `${part.length} of ${whole.length}`;

function writePack({ id }: Pack, clips: Clip[]): void {
  const { bytes, index } = joinPack(
    clips.map(({ request, path }) => ({ id: request.id, mp3: readFileSync(`${path}.mp3`) })),
  );
  writeFile(join(AUDIO, `${id}.mp3`), bytes);
  writeFile(join(AUDIO, `${id}.json`), `${JSON.stringify(index)}\n`);
}

function removeAllBut(folder: string, names: string[]): void {
  for (const path of filesUnder(folder, "")) if (!names.includes(stem(path))) rmSync(path);
}

function reportSpeech(clips: Clip[], built: number, seconds: number): void {
  console.log(`Clips: ${clips.length}, of which ${built} built in ${seconds.toFixed(1)} s`);
  for (const style of ["word", "sentence"]) {
    const all = clips.filter(({ request }) => request.style === style);
    console.log(
      `Drafts of ${style}s corrected: ${share(
        all.filter(({ plan }) => plan.corrected),
        all,
      )}`,
    );
    if (style === "word")
      console.log(
        `Kanjium accents: ${share(
          all.filter(({ plan }) => plan.hasListedAccent),
          all,
        )}`,
      );
  }
}

function sizeFaults(): string[] {
  return LIMITS_MB.flatMap(({ name, folder, limit }) => {
    const megabytes = sum(filesUnder(folder, "").map((path) => statSync(path).size)) / 1e6;
    console.log(`${name}: ${megabytes.toFixed(1)} MB of ${limit}`);
    return megabytes > limit ? [`${name} is over its limit of ${limit} MB`] : [];
  });
}

async function main(): Promise<string[]> {
  const { values, positionals } = parseArgs({ allowPositionals: true, options: { jobs: { type: "string" } } });
  const jobs = Number(values.jobs ?? availableParallelism());
  if (!Number.isInteger(jobs) || jobs < 1) return ["--jobs takes a whole number from 1"];

  const cast: Cast = parseYaml(readFileSync(join(CONTENT, "cast.yaml"), "utf8"));
  const course = packsOf(filesUnder(SHARDS, ".json").map(readJson<object>), cast);
  if (course.length === 0) return ["There is no built course: run `npm run course:text` first"];
  const unknown = positionals.filter((id) => !course.some((pack) => pack.id === id));
  if (unknown.length > 0) return [`The built course has no pack ${unknown.join(", ")}`];
  const chosen = course.filter(({ id }) => positionals.length === 0 || positionals.includes(id));

  const started = performance.now();
  const { clips, faults } = await planClips(
    chosen.flatMap((pack) => pack.clips),
    jobs,
  );
  // A pack with a clip that failed is left as it was.
  const packs = chosen
    .map((pack) => ({ pack, ready: pack.clips.flatMap((request) => clips.get(request) ?? []) }))
    .filter(({ pack, ready }) => ready.length === pack.clips.length);
  const films = packs.flatMap(({ pack, ready }) => pack.dialogues.map((dialogue) => filmOf(dialogue, ready)));
  const spoken = packs.flatMap(({ ready }) => ready);

  const built = await buildClips(
    spoken,
    films.flatMap(({ lines }) => lines.map(({ clip }) => clip)),
    jobs,
  );
  for (const { pack, ready } of packs) writePack(pack, ready);
  reportSpeech(spoken, built, (performance.now() - started) / 1000);
  removeAllBut(
    AUDIO,
    course.map(({ id }) => id),
  );
  writeFile(PACK_TABLE, packTableSource(filesUnder(AUDIO, ".mp3").map(stem)));

  const filming = performance.now();
  await inParallel(jobs, films, buildVideo);
  console.log(`Videos: ${films.length} in ${((performance.now() - filming) / 1000).toFixed(1)} s`);
  removeAllBut(
    VIDEOS,
    course.flatMap(({ dialogues }) => dialogues.map(videoName)),
  );

  return [...faults, ...sizeFaults()];
}

main().then((faults) => {
  for (const fault of faults) console.error(fault);
  if (faults.length > 0) process.exitCode = 1;
});
