import { join } from "node:path";
import { CONTENT, ROOT } from "../paths";

export const AUDIO = join(ROOT, "assets/audio");
export const FONTS = join(ROOT, "assets/fonts");
export const VIDEOS = join(ROOT, "server/videos");
export const RECORDINGS = join(CONTENT, "recordings");
export const PACK_TABLE = join(ROOT, "db/audio-packs.ts");
export const MEDIA_CACHE = join(ROOT, ".cache/course-media");
