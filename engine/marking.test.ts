import fc from "fast-check";
import { toKatakana, toRomaji } from "wanakana";
import { holds } from "@/tests/support/properties";
import { soundMisreadings } from "./lesson/misreadings";
import { difference, isVerbGroupSlip, markTypedAnswer } from "./marking";
import { kanaAsTyped } from "./typing";

const RIGHT = [
  ["みんな", "minna"],
  ["みんな", "minnna"],
  ["ほんや", "hon'ya"],
  ["ほんや", "hon’ya"],
  ["ほんや", "honnya"],
  ["ほん", "hon"],
  ["ほん", "honn"],
  ["まっちゃ", "matcha"],
  ["まっちゃ", "maccha"],
  ["きっぷ", "ｋｉｐｐｕ"],
  ["きっぷ", "キップ"],
  ["コーヒー", "ko-hi-"],
  ["コーヒー", "こーひー"],
  ["コーヒー", "ｺｰﾋｰ"],
  ["コーヒー", "koohii"],
  ["ビール", "bi-ru"],
  ["ねこ", "Neko "],
  ["つづく", "tsuduku"],
  ["びょういん", "byouin"],
  ["がっこう", "gakkou"],
  ["がっこう", "gakkō"],
  ["れんあい", "rennai"],
  ["こんにゃく", "konnyaku"],
  ["しんぶん", "shimbun"],
  ["パーティー", "pa-ti-"],
  ["おんな", "onna"],
];

test.each(RIGHT)("%s may be typed as %s", (expected, typed) => {
  expect(markTypedAnswer(typed, [expected])).toMatchObject({ correct: true });
});

test.each(RIGHT)("%s typed as %s a key at a time is still right", (expected, typed) => {
  const field = [...typed].reduce((text, key) => kanaAsTyped(text + key, [expected]), "");
  expect(markTypedAnswer(field, [expected]).correct).toBe(true);
});

test.each([
  ["みんな", "mina", undefined],
  ["ほんや", "honya", undefined],
  ["ねこ", "", undefined],
  ["ねこ", "inu", undefined],
  ["きっぷ", "きぷ", "small-tsu"],
  ["きっぷ", "きつぷ", "small-tsu"],
  ["きて", "kitte", "small-tsu"],
  ["コーヒー", "こひ", "long-vowel"],
  ["ビール", "びる", "long-vowel"],
  ["おじさん", "ojiisan", "long-vowel"],
  ["おおきい", "oukii", "long-vowel"],
  ["つづく", "tsuzuku", "spelling"],
  ["こんにちは", "konnichiwa", "spelling"],
  ["びょういん", "びよういん", "small-y"],
  ["がっこう", "かっこう", "voicing"],
  ["がっこう", "gako", "small-tsu"],
])("%s typed as '%s' is a miss named %s", (expected, typed, slip) => {
  const mark = markTypedAnswer(typed, [expected]);
  expect([mark.correct, mark.slip]).toEqual([false, slip]);
});

test("every accepted spelling is right", () => {
  for (const typed of ["友達", "友だち", "tomodachi"])
    expect(markTypedAnswer(typed, ["ともだち", "友達", "友だち"]).correct).toBe(true);
});

test("romaji turns into kana as it is typed, and text being composed is left alone", () => {
  expect(["ne", "ねk", "ねko", "hon", "ねｋ", "日本"].map((text) => kanaAsTyped(text, ["ねこ"]))).toEqual([
    "ね",
    "ねk",
    "ねこ",
    "ほn",
    "ねｋ",
    "日本",
  ]);
});

const word = fc
  .array(fc.constantFrom(..."あ か が し ず て ぬ は ぼ む よ り きゃ じょ った こう せい んと".split(" ")), {
    minLength: 1,
    maxLength: 5,
  })
  .map((morae) => `さ${morae.join("")}`);

test("a word is right in romaji and in either kana", () => {
  holds(
    fc.property(word, (kana) =>
      [kana, toKatakana(kana), toRomaji(kana).toUpperCase()].every((typed) => markTypedAnswer(typed, [kana]).correct),
    ),
  );
});

test("a reading that is one sound off is never right, and the slip is named", () => {
  holds(
    fc.property(word, (kana) =>
      soundMisreadings(kana).every(({ answer }) => {
        const mark = markTypedAnswer(answer, [kana]);
        return !mark.correct && mark.slip !== undefined;
      }),
    ),
  );
});

test.each([
  ["かえます", "かえります", "かえる", true],
  ["たべりない", "たべない", "たべる", true],
  ["たべって", "たべて", "たべる", true],
  ["のみて", "のんで", "のむ", true],
  ["たべました", "たべます", "たべる", false],
  ["のんだ", "のんで", "のむ", false],
])("%s for %s (%s) is a verb-group slip: %s", (given, answer, verb, expected) => {
  expect(isVerbGroupSlip(given, answer, verb)).toBe(expected);
});

test("the difference is the stretch that was missed", () => {
  expect(difference("ビール", "びる")).toEqual({ before: "ビ", differing: "ー", after: "ル" });
});
