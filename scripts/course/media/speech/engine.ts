import { execFileSync, spawn } from "node:child_process";
import { existsSync, mkdirSync, renameSync } from "node:fs";
import { dirname, join } from "node:path";
import { chunk } from "../../collections";
import { cachePath, hashOfSources } from "../files";
import type { Durations, PitchTarget } from "./prosody";
import type { Voice } from "./types";
import { voiceFile } from "./voices";

const VOICES: Voice[] = ["female", "male"];
const COMMAND = { states: 0, render: 1, encode: 2 };
const LENGTH_BYTES = 4;

export const bytesOf = (view: ArrayBufferView) => Buffer.from(view.buffer, view.byteOffset, view.byteLength);

/** Copies, because a Buffer may start at an address that a Float32Array cannot. */
export const samplesIn = (bytes: Uint8Array) => new Float32Array(new Uint8Array(bytes).buffer);

function compiledShim(): string {
  const program = cachePath("shim", hashOfSources(__dirname, "shim.c"));
  if (existsSync(program)) return program;
  mkdirSync(dirname(program), { recursive: true });
  const draft = `${program}.${process.pid}`;
  execFileSync("cc", ["-O2", join(__dirname, "shim.c"), "-lHTSEngine", "-lmp3lame", "-lm", "-o", draft]);
  renameSync(draft, program);
  return program;
}

/** One running shim, which serves one request at a time. shim.c describes the protocol. */
export class Engine {
  private readonly shim = spawn(compiledShim(), VOICES.map(voiceFile), { stdio: ["pipe", "pipe", "inherit"] });
  private readonly output: AsyncIterator<Buffer> = this.shim.stdout[Symbol.asyncIterator]();

  private async ask(command: number, argument: number, payload: Buffer): Promise<Buffer> {
    this.shim.stdin.write(Buffer.concat([bytesOf(Uint32Array.of(command, argument, payload.length)), payload]));
    let reply = Buffer.alloc(0);
    while (reply.length < LENGTH_BYTES || reply.length < LENGTH_BYTES + reply.readUInt32LE(0)) {
      const { done, value } = await this.output.next();
      if (done) throw new Error("The speech shim stopped");
      reply = Buffer.concat([reply, value]);
    }
    return reply.subarray(LENGTH_BYTES);
  }

  /** `shape` is given the voice's own durations and returns those to use, with a pitch target for each frame. */
  async speak(
    voice: Voice,
    labels: string[],
    shape: (natural: Durations) => { durations: Durations; pitch: PitchTarget[] },
  ): Promise<{ samples: Float32Array; durations: Durations }> {
    const states = await this.ask(COMMAND.states, VOICES.indexOf(voice), Buffer.from(labels.join("\n")));
    const frames = [...new Uint32Array(new Uint8Array(states).buffer)];
    const { durations, pitch } = shape(chunk(frames, frames.length / labels.length));
    const values = Float32Array.from([...durations.flat(), ...pitch.flatMap(({ logHz, weight }) => [logHz, weight])]);
    return { durations, samples: samplesIn(await this.ask(COMMAND.render, VOICES.indexOf(voice), bytesOf(values))) };
  }

  encode(samples: Float32Array, kbps: number): Promise<Buffer> {
    return this.ask(COMMAND.encode, kbps, bytesOf(samples));
  }

  close(): void {
    this.shim.stdin.end();
  }
}
