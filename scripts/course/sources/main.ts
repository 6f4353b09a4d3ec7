// Rebuilds the snapshots in data/ from the pinned open sources. Needs Debian's apt-get, xz and sqlite3.
import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { gzipSync } from "node:zlib";
import type { StationId } from "@/schema/constants";
import { readJson, writeFile } from "../files";
import { commonVariant } from "../japanese/script";
import { DATA } from "../paths";
import type { KanjiFacts } from "../reference/kanji";
import { SOURCES, unpack } from "./download";
import { jmdictTable } from "./jmdict";
import { readKanjiVg } from "./kanjivg";
import { readRadicals } from "./radkfile";

type KanjidicEntry = {
  literal: string;
  grade?: number;
  readings: { ja_on?: string[]; ja_kun?: string[] };
  meanings: { en: string[] };
};
type KanjiumRow = { kanji: string; jlpt: string | null; similar: string | null };

const LAST_JOYO_GRADE = 8;
const range = (first: number, last: number) =>
  Array.from({ length: last - first + 1 }, (_, n) => String.fromCodePoint(first + n));
const KANA = [...range(0x3041, 0x3093), ...range(0x30a1, 0x30f4), "ー"];

const read = (source: keyof typeof SOURCES, path: string) => readFileSync(join(unpack(SOURCES[source]), path), "utf8");

/** An entry on each line keeps the diff of an update readable. */
function writeTable(name: string, entries: [string, unknown][]): void {
  const lines = entries.map(([key, value]) => `${JSON.stringify(key)}:${JSON.stringify(value)}`);
  writeFile(join(DATA, name), `{\n${lines.join(",\n")}\n}\n`);
}

function readKanjium(): Map<string, KanjiumRow> {
  const database = join(unpack(SOURCES.kanjium), "data/kanjidb.sqlite");
  const query = "select kanji, jlpt, similar from kanjidict left join lookalikes using (kanji)";
  const rows: KanjiumRow[] = JSON.parse(execFileSync("sqlite3", ["-json", database, query], { encoding: "utf8" }));
  return new Map(rows.map((row) => [row.kanji, row]));
}

function writeKanji(): void {
  const joyo = readJson<KanjidicEntry[]>(join(unpack(SOURCES.kanjidic), "KANJIS.json")).filter(
    ({ grade }) => grade !== undefined && grade <= LAST_JOYO_GRADE,
  );
  const chars = joyo.map((entry) => entry.literal);
  const kanjium = readKanjium();
  const kanjiVg = unpack(SOURCES.kanjivg);
  const radicals = readRadicals(read("radkfile", "usr/share/gjiten/radkfile.utf8")).filter(({ kanji }) =>
    chars.some((char) => kanji.has(char)),
  );

  const facts = joyo.map(({ literal, readings, meanings }): [string, KanjiFacts] => [
    literal,
    {
      level: (kanjium.get(literal)?.jlpt?.slice(0, 2) ?? "N1") as StationId,
      on: readings.ja_on ?? [],
      kun: readings.ja_kun ?? [],
      meanings: meanings.en,
      parts: readKanjiVg(kanjiVg, literal).parts,
      lookAlikes: (kanjium.get(literal)?.similar?.split(",") ?? []).filter((char) => chars.includes(char)),
      radicalIds: radicals.filter(({ kanji }) => kanji.has(commonVariant(literal))).map(({ id }) => id),
    },
  ]);
  writeTable("kanji.json", facts);
  writeTable(
    "strokes.json",
    [...KANA, ...chars].map((char) => [char, readKanjiVg(kanjiVg, char).strokes]),
  );
  writeTable(
    "radicals.json",
    radicals.map(({ id, forms, strokeCount }) => [String(id), { id, forms, strokeCount }]),
  );
}

function writeLicences(): void {
  const standard = (id: string): string => JSON.parse(read("licences", `licenses/${id}.json`)).licenseText;
  const jtalk = "deps/open_jtalk-1.08";
  const texts = {
    edrdg: read("edict", "usr/share/doc/edict/copyright"),
    "cc-by-3.0": standard("CC-BY-3.0"),
    "cc-by-sa-3.0": standard("CC-BY-SA-3.0"),
    "cc-by-sa-4.0": standard("CC-BY-SA-4.0"),
    "voice-mei": read("openJtalk", "voice/mei/COPYRIGHT.txt"),
    "voice-nitech": read("openJtalk", "voice/hts_voice_nitech_jp_atr503_m001-1.05 2/COPYING"),
    "open-jtalk": read("openJtalk", `${jtalk}/COPYING`),
    "naist-jdic": read("openJtalk", `${jtalk}/mecab-naist-jdic/COPYING`),
    "hts-engine": read("openJtalk", "deps/hts_engine_API-1.09/COPYING"),
  };
  for (const [name, text] of Object.entries(texts)) writeFile(join(DATA, `licences/${name}.txt`), text);
}

writeFile(join(DATA, "jmdict.tsv.gz"), gzipSync(jmdictTable(read("jmdict", "jpn-eng.tei")), { level: 9 }));
writeKanji();
writeLicences();
console.log("Wrote data/");
