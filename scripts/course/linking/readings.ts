import type { Morpheme } from "../japanese/analyser";
import { lengthOf } from "../japanese/notation";
import { annotations, reading } from "../japanese/ruby";
import { hiragana } from "../japanese/script";
import { lookUp, readingsOf } from "../reference/dictionary";
import type { Piece } from "./choose";
import { spellingOf } from "./lexicon";

function hasOneReading({ match, text }: Piece): boolean {
  if (match?.lexeme.source === "name") return true;
  const base = match?.base ?? text;
  const spelling = spellingOf(base);
  const readings = lookUp(spelling).flatMap((entry) => readingsOf(entry, spelling).filter((form) => !form.odd));
  return readings.length > 0 && readings.every((form) => hiragana(form.text) === reading(base));
}

/** The pieces whose reading neither the analyser nor the dictionary confirms, each with the analyser's. */
export function disputedReadings(pieces: Piece[], morphemes: Morpheme[]): { piece: Piece; heard: string }[] {
  const disputed: { piece: Piece; heard: string }[] = [];
  let group: Piece[] = [];
  // The two cut a sentence in different places, so they are compared between the cuts that they share.
  for (const piece of pieces) {
    group.push(piece);
    const end = piece.start + lengthOf(piece.text);
    if (!morphemes.some((morpheme) => morpheme.end === end)) continue;
    const start = group[0]?.start ?? 0;
    const heard = morphemes
      .filter((morpheme) => morpheme.start >= start && morpheme.end <= end)
      .map((morpheme) => morpheme.reading)
      .join("");
    if (heard !== group.map(({ text }) => reading(text)).join("")) {
      const doubtful = group.filter((each) => annotations(each.text).length > 0 && !hasOneReading(each));
      disputed.push(...doubtful.map((each) => ({ piece: each, heard })));
    }
    group = [];
  }
  return disputed;
}
