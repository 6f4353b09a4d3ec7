import { fontFamily, lineHeightOf, scriptOf, scriptRuns } from "@/lib/fonts";
import { annotate, unbreakableRuns } from "./annotation";
import { cleanNote, noteFits } from "./notes";

const knowing =
  (...ids) =>
  (id) =>
    id.startsWith("kana:") || ids.includes(id);
const shown = (text, knows, inSentence = true) =>
  annotate(text, knows, inSentence)
    .map(({ text: base, reading }) => (reading ? `${base}(${reading})` : base))
    .join("");

test("furigana sits over its own kanji, and only until they are learnt", () => {
  expect(["食[た]べ物[もの]", "大人[おとな]", "来[こ]ない"].map((text) => shown(text, knowing()))).toEqual([
    "食(た)べ物(もの)",
    "大人(おとな)",
    "来(こ)ない",
  ]);
  expect(shown("食[た]べ物[もの]", knowing("kanji:食"))).toBe("食べ物(もの)");
  expect(shown("大人[おとな]", knowing("kanji:大"))).toBe("大人(おとな)");
});

test("romaji stays until every kana of the word is learnt, and says particles as they sound", () => {
  const knowsNe = (id) => id === "kana:ね";
  expect(["ねこ", "ね", "は", "こんにちは", "パーティー"].map((text) => shown(text, knowsNe))).toEqual([
    "ねこ(neko)",
    "ね",
    "は(wa)",
    "こんにちは(konnichiwa)",
    "パーティー(paatii)",
  ]);
  expect(shown("は", knowsNe, false)).toBe("は(ha)");
});

test("no line can start with 。 or 、", () => {
  const runs = unbreakableRuns(["「", "はい", "、", "そう です", "。", "」"].map((text) => ({ text })));
  expect(runs.map((run) => run.map(({ text }) => text).join(""))).toEqual(["「はい、", "そう", "です。」"]);
});

test("each script in mixed text gets its bundled font, and Burmese room for its marks", () => {
  const runs = scriptRuns("ကျွန်ုပ် ကျောင်း 直𠮟 ok");
  expect(runs.map((run) => [run, fontFamily(scriptOf(run))])).toEqual([
    ["ကျွန်ုပ် ကျောင်း ", "burmese"],
    ["直𠮟", "japanese"],
    [" ok", "latin"],
  ]);
  expect(lineHeightOf("burmese", 16)).toBeGreaterThanOrEqual(31);
});

test("a note is trimmed, and 𠮟 is one of its 1,000 characters", () => {
  expect([` ${"𠮟".repeat(1000)}\n`, "a".repeat(1001)].map(noteFits)).toEqual([true, false]);
  expect([" hi ", " \n　"].map(cleanNote)).toEqual(["hi", undefined]);
});
