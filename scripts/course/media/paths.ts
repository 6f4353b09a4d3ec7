// npm runs scripts from the project root, so every path is relative to it.
export const COURSE_DIR = "assets/course";
export const AUDIO_DIR = "assets/audio";
export const FONT_DIR = "assets/fonts";
export const VIDEO_DIR = "server/videos";
export const RECORDING_DIR = "content/recordings";
export const CAST_FILE = "content/cast.yaml";
export const PACK_TABLE_FILE = "db/audio-packs.ts";
export const CACHE_DIR = ".cache/media";
