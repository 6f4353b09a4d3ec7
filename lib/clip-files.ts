import { Asset } from "expo-asset";
import { File, Paths } from "expo-file-system";

export type ClipFile = { uri: string; discard: () => void };

let clipsWritten = 0;

export async function readPack(assetModule: number): Promise<Uint8Array<ArrayBuffer>> {
  const asset = await Asset.fromModule(assetModule).downloadAsync();
  return new File(asset.localUri ?? asset.uri).bytes();
}

/** A fresh name each time, because the last player may still have its file open. */
export function createClipFile(bytes: Uint8Array<ArrayBuffer>): ClipFile {
  const file = new File(Paths.cache, `clip-${clipsWritten++}.mp3`);
  file.write(bytes);
  return {
    uri: file.uri,
    discard: () => {
      if (file.exists) file.delete();
    },
  };
}
