import { Asset } from "expo-asset";
import type { ClipFile } from "./clip-files";

// expo-audio drops the promise of `media.play()`, which rejects when a clip is cut short or autoplay is
// refused. `playClip` reports both through its result.
globalThis.addEventListener?.("unhandledrejection", (event) => {
  if (event.reason instanceof DOMException && event.reason.message.includes("play()")) event.preventDefault();
});

export async function readPack(assetModule: number): Promise<Uint8Array<ArrayBuffer>> {
  const response = await fetch(Asset.fromModule(assetModule).uri);
  if (!response.ok) throw new Error(`Audio pack request failed with ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}

export function createClipFile(bytes: Uint8Array<ArrayBuffer>): ClipFile {
  const uri = URL.createObjectURL(new Blob([bytes], { type: "audio/mpeg" }));
  return { uri, discard: () => URL.revokeObjectURL(uri) };
}
