// npm run course:fonts
import { readFileSync } from "node:fs";
import { join } from "node:path";
import subsetFont from "subset-font";
import { readJson, writeFile } from "../files";
import { ROOT, SHARDS } from "../paths";
import { SOURCES, unpack } from "../sources/download";
import { filesUnder } from "./files";
import { FONTS } from "./paths";

const range = (first: number, last: number) =>
  String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, step) => first + step));

const LATIN = range(0x20, 0x7e) + range(0xa0, 0x17f) + range(0x2010, 0x2027);
const SYMBOLS = `${range(0x2190, 0x2199)}\u200b\u2009\u202f‰′″‹›※€℃№™⇒⇔−≈≠≤≥■□▲△▶▼▽◆◇○◎●★☆✓✗`;
const KANA_AND_PUNCTUATION = range(0x3000, 0x30ff) + range(0xff01, 0xff9f) + range(0xffe0, 0xffe5);
const BURMESE = `${range(0x1000, 0x109f)}${range(0xa9e0, 0xa9ff)}${range(0xaa60, 0xaa7f)}\u200c\u200d\u25cc\ufe00`;

/** KANJIDIC2 gives the jōyō kanji grades 1 to 8. */
function joyoKanji(): string {
  const entries = readJson<{ literal: string; grade?: number }[]>(join(unpack(SOURCES.kanjidic), "KANJIS.json"));
  return entries.flatMap(({ literal, grade }) => (grade && grade <= 8 ? [literal] : [])).join("");
}

function courseCharacters(): string {
  const characters = new Set<string>();
  for (const path of filesUnder(SHARDS, ".json")) {
    for (const character of readFileSync(path, "utf8")) if (character >= " ") characters.add(character);
  }
  return [...characters].sort().join("");
}

async function main() {
  const { Blob, Face } = await import("harfbuzzjs");
  const course = courseCharacters();
  const joyo = joyoKanji();
  const western = LATIN + SYMBOLS + course;
  const fonts = [
    ["japanese", "noto-sans-jp", "400Regular/NotoSansJP_400Regular", western + KANA_AND_PUNCTUATION + joyo],
    ["burmese", "noto-sans-myanmar", "400Regular/NotoSansMyanmar_400Regular", western + BURMESE],
    ["burmese-bold", "noto-sans-myanmar", "600SemiBold/NotoSansMyanmar_600SemiBold", western + BURMESE],
    ["inter", "inter", "400Regular/Inter_400Regular", western],
    ["inter-bold", "inter", "600SemiBold/Inter_600SemiBold", western],
  ] as const;

  const lacking = new Set(course + joyo);
  for (const [name, family, file, characters] of fonts) {
    const folder = join(ROOT, "node_modules/@expo-google-fonts", family);
    const font = await subsetFont(readFileSync(join(folder, `${file}.ttf`)), characters, { targetFormat: "truetype" });
    writeFile(join(FONTS, `${name}.ttf`), font);
    writeFile(join(FONTS, `${family}-licence.txt`), readFileSync(join(folder, "LICENSE_FONT")));
    const covered = new Face(new Blob(new Uint8Array(font).buffer)).collectUnicodes();
    for (const codePoint of covered) lacking.delete(String.fromCodePoint(codePoint));
    console.log(`${name}.ttf: ${covered.length} characters, ${Math.round(font.length / 1000)} KB`);
  }
  if (lacking.size > 0) console.warn(`No bundled font has these ${lacking.size}: ${[...lacking].join(" ")}`);
}

main();
