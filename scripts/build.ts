// Builds dist/: the web app, its service worker and the `fujimichi` command. It does nothing if they are current.
import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { gzipSync } from "node:zlib";
import { runExpo } from "./expo";

const WEB = "dist/web";
const STAMP = "dist/sources.sha256";
const SOURCES = [
  ...["app", "assets", "components", "db", "engine", "hooks", "lib", "public", "schema", "server", "stores"],
  ...[
    "app.config.ts",
    "babel.config.js",
    "metro.config.js",
    "tailwind.config.ts",
    "package-lock.json",
    "scripts/build.ts",
  ],
];

const filesIn = (path: string): string[] =>
  statSync(path).isDirectory() ? readdirSync(path).flatMap((name) => filesIn(join(path, name))) : [path];

function fingerprint(): string {
  const hash = createHash("sha256").update(process.env.EXPO_PUBLIC_API_URL ?? "");
  for (const file of SOURCES.flatMap(filesIn).filter((name) => !name.includes(".test."))) {
    const { size, mtimeMs } = statSync(file);
    hash.update(`${file} ${size} ${mtimeMs}`);
  }
  return hash.digest("hex");
}

async function writeServiceWorker() {
  const { generateSW } = await import("workbox-build");
  await generateSW({
    globDirectory: WEB,
    swDest: join(WEB, "sw.js"),
    globPatterns: ["**/*.{js,css,html,ttf,png,ico,webmanifest}"],
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 5_000_000,
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    navigateFallback: "/index.html",
    navigateFallbackDenylist: [/^\/videos\//],
    inlineWorkboxRuntime: true,
    clientsClaim: true,
    sourcemap: false,
    // All the audio is too much for a cheap phone, so packs are kept as they are used or come near.
    runtimeCaching: [
      { urlPattern: /\.mp3$/, handler: "CacheFirst", options: { cacheName: "audio", expiration: { maxEntries: 60 } } },
    ],
  });
}

async function bundleServer() {
  const { build } = await import("esbuild");
  await build({
    entryPoints: ["server/main.ts"],
    outfile: "dist/server.js",
    bundle: true,
    platform: "node",
    packages: "external",
  });
}

async function main() {
  const sources = fingerprint();
  if (existsSync(STAMP) && readFileSync(STAMP, "utf8") === sources) return;
  rmSync(STAMP, { force: true });
  console.log("[1/3] Building the web app. The first build takes a few minutes.");
  await runExpo(["export", "--platform", "web", "--output-dir", WEB]);
  console.log("[2/3] Preparing it for offline use");
  await writeServiceWorker();
  for (const file of filesIn(WEB).filter((name) => /\.(js|css|html|ttf)$/.test(name))) {
    writeFileSync(`${file}.gz`, gzipSync(readFileSync(file), { level: 9 }));
  }
  console.log("[3/3] Bundling the server");
  await bundleServer();
  writeFileSync(STAMP, sources);
}

void main();
