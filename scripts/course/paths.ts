import { join } from "node:path";

export const ROOT = join(__dirname, "../..");
export const DATA = join(ROOT, "data");
export const CONTENT = join(ROOT, "content");
export const SHARDS = join(ROOT, "assets/course");
export const CACHE = join(ROOT, ".cache/course-text");
