import fc from "fast-check";
import { parseDraft } from "./draft";
import { segmentsOf } from "./labels";
import { plan, planLetter, spellingsToDraft } from "./plan";
import { verify } from "./verify";
import { writtenSentences } from "./written";

const noAccents = () => [];
const word = (text, wordClass = "noun", lemma = text) => ({ text, gloss: { kind: "word", text: lemma, wordClass } });
const particle = (text) => ({ text, gloss: { kind: "function", text } });

/** A draft in short: `surface:PRONUNCIATION[:accent[:part of speech]]`, with + to join the phrase before. */
const draft = (short) =>
  parseDraft(
    short.split(" ").map((morpheme) => {
      const [surface, said, accent = 0, part = "名詞"] = morpheme.replace("+", "").split(":");
      return `${surface},${part},*,*,*,*,*,*,*,${said},${accent}/0,*,${morpheme.startsWith("+") ? 1 : 0}`;
    }),
  );

const showPhrase = ({ morae, accent }) => morae.map(({ sound }, at) => sound + (at + 1 === accent ? "'" : "")).join("");
const show = ({ utterances }) =>
  utterances.map(({ breaths }) => breaths.map((breath) => breath.map(showPhrase).join(" ")).join(", ")).join(". ");
const labelsOf = ({ utterances }) => segmentsOf(utterances).map(({ label }) => label);

function say(tokens, short, style = "sentence", accents = noAccents) {
  const planned = plan([writtenSentences(tokens)], style, () => draft(short), accents);
  verify(tokens, labelsOf(planned));
  return show(planned);
}

describe("the furigana win over the draft", () => {
  test("辛い is からい when it means spicy", () => {
    expect(say([word("辛[から]い", "i-adjective")], "辛い:ツライ:2")).toBe("kara'i");
  });

  test("a counter keeps its reading, and its phrase, after Open JTalk has rewritten the digits", () => {
    const tokens = [word("朝[あさ]"), { text: "9時[くじ]" }, particle("に")];
    expect(say(tokens, "朝:アサ:1 九:キュー:1 +時:ジ +に:ニ")).toBe("a'sa ku'jini");
  });

  test("a misread word takes the dictionary's accent", () => {
    const accents = () => [{ spelling: "日本", accent: 2, english: "Japan" }];
    expect(say([word("日本[にほん]"), particle("に")], "日本:ニッポン:3 +に:ニ", "sentence", accents)).toBe("niho'Nni");
  });

  test("whatever the draft says, the labels say the furigana", () => {
    const kana = (letters) => fc.array(fc.constantFrom(...letters.split(" ")), { minLength: 1, maxLength: 5 });
    const tokens = fc.array(fc.tuple(kana("は へ お う え い きょ っ ん と"), fc.boolean()), {
      minLength: 1,
      maxLength: 5,
    });
    const guesses = fc.array(fc.tuple(fc.constantFrom("字", "は", "う"), kana("ワ エ オー ウ カ ン"), fc.nat(6)), {
      minLength: 1,
    });
    fc.assert(
      fc.property(tokens, guesses, (written, guessed) => {
        const sentence = written.map(([morae, ruby]) => word(ruby ? `字[${morae.join("")}]` : morae.join("")));
        const short = guessed.map(([surface, morae, accent]) => `${surface}:${morae.join("")}:${accent}`).join(" ");
        expect(() => say(sentence, short)).not.toThrow();
      }),
      { seed: 7, numRuns: 300 },
    );
  });
});

test.each([
  ["hahawa", [word("母[はは]"), particle("は")], "母:ハハ +は:ワ"],
  ["hahawa", [word("はは"), particle("は")], "ははは:ハハハ:0:フィラー"],
  ["heyae", [word("へや"), particle("へ")], "へ:エ +や:ヤ +へ:ヘ"],
  ["ha", [word("は")], "は:ワ"],
  ["koNnichiwa", [word("こんにちは", "expression")], "こんにちは:コンニチハ"],
  ["dewaarimaseN", [particle("ではありません")], "で:デ +は:ワ +ありません:アリマセン"],
  ["ohayoo", [word("おはよう", "expression")], "おはよう:オハヨー"],
  ["seNsee", [word("先生[せんせい]")], "先生:センセー"],
  ["omou", [word("思[おも]う", "godan")], "思う:オモー"],
  ["omou", [word("おもう", "godan")], "おもう:オモー"],
  ["ikoo", [word("行[い]こう", "godan", "行[い]く")], "行こ:イコ +う:ー"],
  ["koushi", [word("子牛[こうし]")], "子牛:コウシ"],
  ["hyoo", [word("ひょう")], "ひょう:ヒョウ"],
  ["kiree", [word("きれい", "na-adjective")], "きれい:キレイ"],
  ["souru", [word("ソウル")], "ソウル:ソウル"],
  ["nouchi", [particle("の"), particle("うち")], "のう:ノー +ち:チ"],
  ["niN", [word("〜人[にん]", "counter")], "人:ヒト"],
])("says %s", (expected, tokens, short) => {
  expect(say(tokens, short)).toBe(expected);
});

test.each([
  ["は", "ha"],
  ["を", "o"],
  ["おう", "o'o"],
  ["えい", "e'e"],
  ["ティ", "ti"],
])("the letter %s is %s", (text, expected) => {
  expect(show(planLetter(writtenSentences([{ text }])))).toBe(expected);
});

describe("a word in kana", () => {
  const accents = () => [
    { spelling: "飴", accent: 0, english: "candy" },
    { spelling: "雨", accent: 1, english: "rain" },
  ];

  test("finds its accent by its other spellings or by its meaning", () => {
    expect(say([{ ...word("あめ"), spellings: ["雨"] }], "あめ:アメ:0", "word", accents)).toBe("a'me");
    expect(say([{ ...word("あめ"), english: "candy" }], "あめ:アメ:1", "word", accents)).toBe("ame");
  });

  test("is also drafted in kanji", () => {
    const spellings = spellingsToDraft([{ ...word("あめ"), spellings: ["雨"] }, particle("です")], "sentence", accents);
    expect(spellings.flat().map(({ text }) => text)).toEqual(["雨です", "あめです"]);
  });
});

test("phrases follow the tokens where the draft cuts kana in the wrong place", () => {
  const tokens = [word("いちど", "adverb"), word("おねがい", "expression")];
  expect(say(tokens, "いち:イチ どお:ドー:2 +ねがい:ネガイ")).toBe("ichido onegai");
});

test("punctuation gives sentences, pauses and the rise of a question", () => {
  const sentences = writtenSentences([{ text: "ああ、そうですか。「いつ」ですか。ほんと？" }]);
  expect(sentences.map(({ text, rises }) => [text, rises])).toEqual([
    ["ああ、そうですか", false],
    ["いつですか", true],
    ["ほんと", true],
  ]);
});

test("a kanji with no reading is refused", () => {
  expect(() => writtenSentences([{ text: "駅です" }])).toThrow("駅 has no reading");
});

test.each([
  ["another mora", [word("からい")], "つらい"],
  ["a lost long vowel", [word("ビール")], "ビル"],
  ["an extra mora", [word("きて")], "きてね"],
  ["は said ha as a particle", [particle("は")], "は"],
  ["は said wa in furigana", [word("歯[は]")], "わ"],
  ["a long vowel across tokens", [particle("の"), word("うち")], "のおち"],
])("verification catches %s", (_fault, tokens, said) => {
  expect(() => verify(tokens, labelsOf(planLetter(writtenSentences([{ text: said }]))))).toThrow("would say");
});
