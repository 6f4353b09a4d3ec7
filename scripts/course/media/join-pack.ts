import type { AudioIndex } from "@/schema/course";

/** Joins whole MP3 files. Clips that sound the same share their bytes. */
export function joinPack(clips: { id: string; mp3: Buffer }[]): { bytes: Buffer; index: AudioIndex } {
  const stored: { mp3: Buffer; offset: number }[] = [];
  const index: AudioIndex = {};
  let size = 0;
  for (const { id, mp3 } of clips) {
    let offset = stored.find((other) => other.mp3.equals(mp3))?.offset;
    if (offset === undefined) {
      offset = size;
      stored.push({ mp3, offset });
      size += mp3.length;
    }
    if (index[id] && index[id][0] !== offset) throw new Error(`Two different clips have the id ${id}`);
    index[id] = [offset, mp3.length];
  }
  return { bytes: Buffer.concat(stored.map(({ mp3 }) => mp3)), index };
}
