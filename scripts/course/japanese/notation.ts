import type { Ruby } from "@/schema/course";
import { unique } from "../collections";
import { plain, rubyFaults } from "./ruby";

/** A token or a punctuation mark as the writer typed it. Offsets count characters without readings. */
export type Written = { text: Ruby; start: number; punctuation: boolean; hint?: string };

export type Notation = { tokens: Written[]; focus: [start: number, end: number][]; faults: string[] };

const LETTER = String.raw`[\p{L}\p{N}\p{M}%％℃[\]<>]|(?<=\p{Nd})[,.，．:](?=\p{Nd})`;
const PIECE = new RegExp(String.raw`((?:${LETTER})+)(?:=([#〜\p{L}\p{N}[\]]+)(>?))?|\S`, "gu");

export const lengthOf = (text: Ruby) => [...plain(text)].length;

/** Reads the notation for Japanese that docs/course.md describes. */
export function parseNotation(source: string): Notation {
  const tokens: Written[] = [];
  const faults: string[] = [];
  const marks: { mark: string; at: number }[] = [];
  let offset = 0;

  for (const [whole, word, hint, closing = ""] of source.matchAll(PIECE)) {
    const start = offset;
    const segments = (word === undefined ? whole : word + closing).split(/([<>])/);
    for (const segment of segments) {
      if (segment === "<" || segment === ">") marks.push({ mark: segment, at: offset });
      else {
        offset += lengthOf(segment);
        faults.push(...rubyFaults(segment));
      }
    }
    const text = segments.join("").replace(/[<>]/g, "");
    if (text) tokens.push({ text, start, punctuation: word === undefined || /^[ーっッ]$/.test(text), hint });
  }

  if (!/^(<>)*$/.test(marks.map(({ mark }) => mark).join(""))) faults.push("< and > do not pair up");
  const focus = marks.flatMap(({ mark, at }, n): Notation["focus"] =>
    mark === "<" ? [[at, marks[n + 1]?.at ?? at]] : [],
  );
  return { tokens, focus, faults: unique(faults) };
}
