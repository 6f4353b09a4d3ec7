import { fork } from "node:child_process";
import { createHash } from "node:crypto";
import { once } from "node:events";
import { existsSync, mkdirSync, renameSync, writeFileSync } from "node:fs";
import { join, resolve } from "node:path";
import { build } from "esbuild";

const ROOT = resolve(__dirname, "../..");

/** Bundled as the release is, which also starts much faster than compiling at each start. */
async function bundleServer(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [join(__dirname, "backend-entry.ts")],
    absWorkingDir: ROOT,
    bundle: true,
    platform: "node",
    packages: "external",
    write: false,
  });
  const code = outputFiles[0]?.text ?? "";
  const file = join(ROOT, ".cache", `test-server-${createHash("sha256").update(code).digest("hex").slice(0, 12)}.js`);
  if (!existsSync(file)) {
    mkdirSync(join(ROOT, ".cache"), { recursive: true });
    writeFileSync(`${file}.${process.pid}`, code);
    renameSync(`${file}.${process.pid}`, file);
  }
  return file;
}

let bundle: Promise<string> | undefined;

/** Runs the `fujimichi` command with these settings and none of the caller's own. */
export async function runServer(settings: Record<string, string | undefined>, args: string[] = []) {
  bundle ??= bundleServer();
  const env = { PATH: process.env.PATH, NODE_ENV: "test" as const, HOST: "127.0.0.1", PORT: "0", ...settings };
  const child = fork(await bundle, args, { env, execArgv: [], silent: true });
  const exited = once(child, "close").then(([code]) => code as number | null);
  let output = "";
  const address = new Promise<string>((found) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream?.on("data", (chunk) => {
        output += chunk;
        const url = /Fujimichi is at (\S+)\n/.exec(output)?.[1];
        if (url) found(url);
      });
    }
  });

  return {
    exited,
    output: () => output,
    url: () => Promise.race([address, exited.then(() => Promise.reject(new Error(`The server ended:\n${output}`)))]),
    async moveClock(milliseconds: number) {
      child.send(milliseconds);
      await once(child, "message");
    },
    async kill(signal: NodeJS.Signals) {
      child.kill(signal);
      await exited;
    },
  };
}
