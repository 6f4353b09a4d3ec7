import { AUDIO_PACKS } from "@/db/audio-packs";
import type { AudioIndex } from "@/schema/course";
import { readPack } from "./clip-files";

const PACKS_IN_MEMORY = 4;

type Pack = { bytes: Uint8Array<ArrayBuffer>; index: AudioIndex };

/** Least recently used first. */
const packs = new Map<string, Promise<Pack>>();

async function fetchPack(id: string): Promise<Pack> {
  const loader = AUDIO_PACKS[id];
  if (!loader) throw new Error(`No audio pack ${id}`);
  const [bytes, index] = await Promise.all([readPack(loader.asset()), loader.index()]);
  return { bytes, index: index.default as AudioIndex };
}

export async function loadPack(id: string): Promise<Pack> {
  const pack = packs.get(id) ?? fetchPack(id);
  packs.delete(id);
  packs.set(id, pack);
  for (const stale of [...packs.keys()].slice(0, -PACKS_IN_MEMORY)) packs.delete(stale);
  try {
    return await pack;
  } catch (error) {
    // Forgotten, so that the next tap tries again once the network is back.
    packs.delete(id);
    throw error;
  }
}

/** One whole MP3 file. */
export async function readClip(packId: string, clipId: string): Promise<Uint8Array<ArrayBuffer>> {
  const { bytes, index } = await loadPack(packId);
  const place = index[clipId];
  if (!place) throw new Error(`No clip ${clipId} in ${packId}`);
  const [offset, length] = place;
  return bytes.slice(offset, offset + length);
}
