import { execFileSync } from "node:child_process";
import { join } from "node:path";
import { append } from "../../collections";
import { hiragana } from "../../japanese/script";
import { SOURCES, unpack } from "../../sources/download";

/** `accent` is the mora after which the pitch falls, or 0 for none. */
export type AccentEntry = { spelling: string; accent: number; english: string };

/** The words that have a reading. */
export type Accents = (reading: string) => AccentEntry[];

const QUERY = `
  select spelling, reading, cast(acc_pos as integer) as accent, meaning as english from (
    select okurigana as spelling, reading, acc_pos, meaning from edict
    union all select jukugo, reading, acc_pos, meaning from jukugo
    union all select compverb, reading, acc_pos, meaning from compverbs
    union all select jukugo, reading, acc_pos, meaning from yojijukugo
  ) where acc_pos <> ''`;

export function kanjiumAccents(): Accents {
  const database = join(unpack(SOURCES.kanjium), "data/kanjidb.sqlite");
  const rows: (AccentEntry & { reading: string })[] = JSON.parse(
    execFileSync("sqlite3", ["-json", database, QUERY], { encoding: "utf8", maxBuffer: 2 ** 26 }),
  );
  const byReading = new Map<string, AccentEntry[]>();
  for (const row of rows) append(byReading, hiragana(row.reading), row);
  return (reading) => byReading.get(hiragana(reading)) ?? [];
}
