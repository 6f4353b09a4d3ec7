// Reads Open JTalk's analysis of a sentence: its guess at the readings, phrases and accents.
import { plainSound, splitMorae } from "./sounds";
import type { Sound } from "./types";

export type DraftMora = {
  sound: Sound;
  devoiced: boolean;
  opensMorpheme: boolean;
  opensPhrase: boolean;
  /** The pitch falls after it. */
  accented: boolean;
  /** `guess` is kana that the dictionary does not know, read letter for letter. */
  role: "prefix" | "particle" | "guess" | "other";
};

export type Morpheme = { surface: string; morae: DraftMora[] };

const COLUMN = { surface: 0, partOfSpeech: 1, pronunciation: 9, accent: 10, chained: 12 };
const ROLES: Record<string, DraftMora["role"]> = { 接頭詞: "prefix", 助詞: "particle", フィラー: "guess" };

/** A row is `母,名詞,一般,*,*,*,*,母,ハハ,ハハ,1/2,C3,-1`. A phrase's first row has the accent of all of it. */
export function parseDraft(rows: string[]): Morpheme[] {
  let previous: Sound | undefined;
  let untilAccent = 0;
  let opensPhrase = true;

  return rows.map((row) => {
    const cell = (column: number) => row.split(",")[column] ?? "";
    if (cell(COLUMN.chained) !== "1") {
      opensPhrase = true;
      untilAccent = Number.parseInt(cell(COLUMN.accent), 10);
    }
    const morae: DraftMora[] = [];
    // A ’ follows each devoiced mora.
    for (const stretch of cell(COLUMN.pronunciation).split(/(?<=’)/)) {
      splitMorae(stretch).forEach((kana, index, all) => {
        previous = plainSound(kana, previous);
        morae.push({
          sound: previous,
          devoiced: stretch.endsWith("’") && index === all.length - 1,
          opensMorpheme: morae.length === 0,
          opensPhrase,
          accented: --untilAccent === 0,
          role: ROLES[cell(COLUMN.partOfSpeech)] ?? "other",
        });
        opensPhrase = false;
      });
    }
    return { surface: cell(COLUMN.surface), morae };
  });
}
