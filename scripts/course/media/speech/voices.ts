import { join } from "node:path";
import { SOURCES, unpack } from "../../sources/download";
import type { Voice } from "./types";

const FILES: Record<Voice, string> = {
  female: "mei/mei_normal.htsvoice",
  male: "hts_voice_nitech_jp_atr503_m001-1.05 2/nitech_jp_atr503_m001.htsvoice",
};

export const voiceFile = (voice: Voice): string => join(unpack(SOURCES.openJtalk), "voice", FILES[voice]);
