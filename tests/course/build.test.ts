import { execFileSync } from "node:child_process";
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { searchableKanji, searchKanji } from "@/engine/kanji-search";
import { readShard } from "@/scripts/course/built";
import { deinflect } from "@/scripts/course/text/deinflect";
import { useIn } from "@/scripts/course/text/kanji-readings";

const run = (...args) =>
  execFileSync(process.execPath, ["--require", "tsx/cjs", ...args], { maxBuffer: 2 ** 28, encoding: "utf8" });
const exported = run("scripts/course/cli/export.ts")
  .trim()
  .split("\n")
  .map((line) => JSON.parse(line));

test("the course's source has no problem, and the committed shards are built from it", () => {
  const program = `
    const { Course } = require("./scripts/course/text/course"), { buildShards } = require("./scripts/course/text/shards");
    Course.load().then(buildShards).then(({ shards, problems }) => {
      const stale = Object.keys(shards).filter((name) => JSON.stringify(shards[name]) !== fs.readFileSync("assets/course/" + name + ".json", "utf8"));
      console.log(JSON.stringify({ problems, stale }));
    });`;
  expect(JSON.parse(run("-e", program))).toEqual({ problems: [], stale: [] });
}, 600_000);

test("bad entries are each reported with file, line and cause", () => {
  const folder = mkdtempSync(join(tmpdir(), "fujimichi-content-"));
  for (const name of ["foot", "cast.yaml", "function-words.yaml", "parts.yaml"])
    cpSync(join("content", name), join(folder, name), { recursive: true });
  const path = join(folder, "foot/foot-01.yaml");
  const lines = readFileSync(path, "utf8").split("\n");
  const at = lines.indexOf("  えき:") + 1;
  lines.splice(at, 2, "    - station | stasiun", "    - 駅[やま] と 犬 です。: A | B | က");
  lines.splice(at + 4, 1, "    - ここ は 山[かわ] です。: A | B | က");
  writeFileSync(path, lines.join("\n"));
  const program = `
    const { Course } = require("./scripts/course/text/course"), { sourcesOf, describeProblems } = require("./scripts/course/text/sources");
    Course.load(${JSON.stringify(folder)}).then((course) => console.log(describeProblems(sourcesOf(course).get("foot-01")().file).join("\\n")));`;
  const report = run("-e", program);
  rmSync(folder, { recursive: true });
  expect(report).toContain(`foot-01.yaml:${at + 1} needs English | Indonesian | Burmese`);
  expect(report).toContain(`foot-01.yaml:${at + 2} no reading after 犬`);
  expect(report).toContain(`foot-01.yaml:${at + 5} 山[かわ] links to nothing`);
  expect(report).toMatch(/analysers disagree.*山\[かわ\]/);
});

test.each([
  ["FOOT", { kana: 200, word: 100, kanji: 10, grammar: 8, passage: 10, dialogue: 10 }],
  ["N5", { word: 700, kanji: 90, grammar: 110, passage: 40, dialogue: 40 }],
  ["N4", { word: 700, kanji: 180, grammar: 140, passage: 40, dialogue: 40 }],
])("%s is complete, in three languages", (station, least) => {
  const rows = exported.filter((row) => row.station === station);
  for (const [type, count] of Object.entries(least))
    expect(rows.filter((row) => row.type === type).length).toBeGreaterThanOrEqual(count);
  const shards = [...new Set(rows.map((row) => row.chapter)), `${station.toLowerCase()}-exam`].map((name) =>
    JSON.stringify(readShard(name)),
  );
  expect(shards.flatMap((shard) => shard.match(/\{"en":"(?:[^"\\]|\\.)*"\}/g) ?? [])).toEqual([]);
});

test("every dialogue has a video with a time for each line", () => {
  for (const { id, examples } of exported.filter(({ type }) => type === "dialogue")) {
    const path = `server/videos/${id.replace("dialogue:", "")}`;
    expect([id, existsSync(`${path}.mp4`), JSON.parse(readFileSync(`${path}.json`, "utf8")).length]).toEqual([
      id,
      true,
      examples.length,
    ]);
  }
});

test("every id of release 0.1 is still in the course", () => {
  const current = new Set(
    ["foot", "n5", "n4", "n3", "n2", "n1"].flatMap((station) =>
      readShard(`outline-${station}`).chapters.flatMap(({ lessons }) =>
        lessons.flatMap(({ id, items }) => [id, ...items]),
      ),
    ),
  );
  const released = readFileSync("tests/fixtures/release-0.1/course-ids.txt", "utf8").trim().split("\n");
  expect(released.filter((id) => !current.has(id))).toEqual([]);
});

test.each([
  ["たべさせられませんでした", "たべる", "v1"],
  ["いかなければ", "いく", "v5"],
  ["いって", "いく", "v5"],
  ["こない", "くる", "vk"],
  ["たかくなかった", "たかい", "adj"],
  ["よんじゃった", "よむ", "v5"],
  ["べんきょうしたい", "べんきょう", "noun"],
  ["くださいます", "くださる", "v5"],
])("%s is a form of %s", (token, kana, shape) => {
  expect(deinflect(token)).toContainEqual(expect.objectContaining({ kana, shape }));
});

test.each([
  ["学校[がっこう]", "学", "ガク"],
  ["手紙[てがみ]", "紙", "かみ"],
  ["食[た]べ物[もの]", "食", "た.べる"],
  ["受付[うけつけ]", "受", "う.ける"],
  ["今日[きょう]", "日", undefined],
])("in %s, %s is read %s", (word, char, reading) => {
  expect(useIn(word, char)?.reading).toBe(reading);
});

describe("kanji search", () => {
  const { kanji } = readShard("kanji-index");
  const found = (query, language = "en") =>
    searchKanji(searchableKanji(kanji, language), query, []).map(({ char }) => char);

  test("covers the 2,136 jōyō kanji", () => expect(found("")).toHaveLength(2136));

  test.each([
    ["water", "en"],
    ["Water ", "en"],
    ["mizu", "en"],
    ["みず", "en"],
    ["ミズ", "en"],
    ["スイ", "en"],
    ["ｍｉｚｕ", "en"],
    ["水", "en"],
    ["air", "id"],
    ["ရေ", "my"],
  ])("finds 水 first by '%s'", (query, language) => {
    expect(found(query, language).slice(0, 2)).toContain("水");
  });

  test("takes 𠮟 as one character, and patterns as plain text", () => {
    expect([found("𠮟"), found("叱る"), found("[a-z]*")]).toEqual([["𠮟"], ["𠮟"], []]);
  });
});
