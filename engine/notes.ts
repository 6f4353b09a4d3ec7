import { NOTE_LIMIT } from "@/schema/constants";

/** In code points after trimming, so 𠮟 counts once. */
export const noteLength = (text: string) => [...text.trim()].length;

export const noteFits = (text: string) => noteLength(text) <= NOTE_LIMIT;

/** A blank note is no note. */
export const cleanNote = (text: string) => text.trim() || undefined;
