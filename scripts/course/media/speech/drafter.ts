import { execFile } from "node:child_process";
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { dirname } from "node:path";
import { promisify } from "node:util";
import { unique } from "../../collections";
import { writeFile } from "../../files";
import { cachePath } from "../files";
import { inParallel } from "../pool";
import { type Morpheme, parseDraft } from "./draft";
import { voiceFile } from "./voices";

const DICTIONARY = "/var/lib/mecab/dic/open-jtalk/naist-jdic";

/** Open JTalk reads one line of 1,024 bytes, and turns every character into three. */
const CHARACTERS_PER_RUN = 330;

const draftPath = (text: string) => `${cachePath("drafts", text)}.csv`;

function batches(texts: string[]): string[][] {
  const result: string[][] = [];
  let room = 0;
  for (const text of texts) {
    const size = Math.ceil(Buffer.byteLength(text.replace(/[ -~]/g, "＿")) / 3) + 1;
    if (size > room) {
      result.push([]);
      room = CHARACTERS_PER_RUN;
    }
    result.at(-1)?.push(text);
    room -= size;
  }
  return result;
}

/** Each text stands between two full stops, so its analysis does not depend on the rest of its batch. */
async function draftBatch(texts: string[]): Promise<void> {
  const scratch = `${cachePath("drafts", texts)}.${process.pid}`;
  mkdirSync(dirname(scratch), { recursive: true });
  writeFileSync(`${scratch}.txt`, `。${texts.join("。")}。\n`);
  // Open JTalk always synthesises; the fastest speed and shortest frame make that nearly free.
  const options = ["-x", DICTIONARY, "-m", voiceFile("female"), "-r", "100", "-p", "1", "-ot", `${scratch}.trace`];
  await promisify(execFile)("open_jtalk", [...options, `${scratch}.txt`]);
  const [analysis = ""] = readFileSync(`${scratch}.trace`, "utf8").split("\n\n", 1);
  for (const ending of ["txt", "trace"]) rmSync(`${scratch}.${ending}`);

  const drafts = analysis.split(/^。,.*$/m).slice(1, -1);
  if (drafts.length === texts.length) {
    for (const [index, text] of texts.entries()) writeFile(draftPath(text), drafts[index]?.trim() ?? "");
  } else if (texts.length > 1) {
    // The dictionary has a few entries that swallow a full stop.
    for (const text of texts) await draftBatch([text]);
  } else throw new Error(`Open JTalk cannot analyse ${texts[0]}`);
}

/** Analyses whatever is not cached yet, and returns a look-up for these texts. */
export async function draftAll(texts: string[], jobs: number): Promise<(text: string) => Morpheme[]> {
  await inParallel(jobs, batches(unique(texts).filter((text) => !existsSync(draftPath(text)))), draftBatch);
  return (text) => parseDraft(readFileSync(draftPath(text), "utf8").split("\n"));
}
