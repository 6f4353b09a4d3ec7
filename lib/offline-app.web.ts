import { AUDIO_PACKS } from "@/db/audio-packs";
import { readPack } from "./clip-files";

// Starting later leaves a slow connection and a slow processor to the first screen.
const SETTLE_MS = 3000;

const kept = new Set<string>();

/** Installs the service worker, which stores all scripts and text, then draws this audio through its cache. */
export function keepForOffline(packIds: string[]): void {
  if (__DEV__ || !("serviceWorker" in navigator)) return;
  setTimeout(() => void keep(packIds).catch(() => {}), SETTLE_MS);
}

async function keep(packIds: string[]) {
  const { serviceWorker } = navigator;
  await serviceWorker.register("/sw.js");
  if (!serviceWorker.controller) {
    await new Promise((resolve) => serviceWorker.addEventListener("controllerchange", resolve, { once: true }));
  }
  for (const id of packIds.filter((each) => !kept.has(each))) {
    const pack = AUDIO_PACKS[id];
    if (pack) await readPack(pack.asset());
    kept.add(id);
  }
}
