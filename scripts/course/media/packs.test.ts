import { joinPack } from "./join-pack";
import { packsOf } from "./packs";

const cast = { min: { voice: "male" }, fuji: {} };
const line = (audio, more) => ({ tokens: [{ text: "はい" }], audio, ...more });
const chapter = (items, texts = []) => ({ id: "foot-01", items, texts, glossary: {} });

test("every audio id gets a clip, in its speaker's voice", () => {
  const items = [
    { type: "kana", text: "あ", audio: "letter" },
    { type: "kana", text: "っ", sample: "きって", audio: "sample" },
    { type: "word", id: "word:1", text: "駅[えき]", audio: "word", example: line("example") },
    { type: "grammar", examples: [line("grammar")], exercises: [{ sentence: line(undefined) }] },
  ];
  const [pack] = packsOf(
    [chapter(items, [{ type: "dialogue", lines: [line("line", { speaker: "name:min" })] }])],
    cast,
  );
  expect(pack.clips.map(({ id, style, voice, tokens }) => `${id} ${style} ${voice} ${tokens[0].text}`)).toEqual([
    "letter letter female あ",
    "sample word female きって",
    "word word female 駅[えき]",
    "example sentence female はい",
    "grammar sentence female はい",
    "line sentence male はい",
  ]);
});

test("exams and contrasts have packs, and shards with no audio have none", () => {
  const pair = ["ビル", "ビール"].map((text) => ({ text, audio: text, meaning: { en: "" } }));
  const shards = [
    { id: "n5-exam", listening: [{ lines: [line("one")] }], glossary: {} },
    { id: "n4-exam", listening: [], glossary: {} },
    { "long-vowel": { pairs: [pair] }, particle: { pairs: [] } },
    { id: "N5", chapters: [] },
  ];
  expect(packsOf(shards, cast).map(({ id, clips }) => `${id} ${clips.length}`)).toEqual(["n5-exam 1", "contrasts 2"]);
});

test("a word that the focus cuts in two is said as one", () => {
  const tokens = [
    { text: "行[い]こ", ref: "go" },
    { text: "う", ref: "go", focus: true },
  ];
  const [pack] = packsOf([chapter([{ type: "grammar", examples: [{ tokens, audio: "go" }] }])], cast);
  expect(pack.clips[0].tokens.map(({ text }) => text)).toEqual(["行[い]こう"]);
});

test("a speaker with no voice is refused", () => {
  const texts = [{ type: "dialogue", lines: [line("line", { speaker: "name:fuji" })] }];
  expect(() => packsOf([chapter([], texts)], cast)).toThrow("name:fuji has no voice");
});

test("a pack stores equal clips once, and refuses two sounds under one id", () => {
  const clip = (id, bytes) => ({ id, mp3: Buffer.from(bytes) });
  const { bytes, index } = joinPack([clip("あ", "aa"), clip("い", "iii"), clip("ア", "aa")]);
  expect(bytes.toString()).toBe("aaiii");
  expect(index).toEqual({ あ: [0, 2], い: [2, 3], ア: [0, 2] });
  expect(() => joinPack([clip("あ", "aa"), clip("あ", "ii")])).toThrow("different clips");
});
