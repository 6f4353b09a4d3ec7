/** Dictionary classes, the stems that endings attach to, and `any` for a whole token. */
export type Shape = "any" | "v1" | "v5" | "vk" | "vs" | "adj" | "noun" | "masu" | "nai" | "te";

export type Deinflected = { kana: string; shape: Shape; steps: number };

type Rule = [ending: string, replacement: string, behavesAs: Shape, gives: Shape];

const ROWS = {
  u: "うくぐすつぬぶむる",
  a: "わかがさたなばまら",
  i: "いきぎしちにびみり",
  e: "えけげせてねべめれ",
  o: "おこごそとのぼもろ",
};

const rules = (endings: string, replacement: string, behavesAs: Shape, gives: Shape): Rule[] =>
  endings.split(" ").map((ending) => [ending, replacement, behavesAs, gives]);

const godan = (row: keyof typeof ROWS, tail: string, behavesAs: Shape): Rule[] =>
  [...ROWS[row]].map((kana, index) => [kana + tail, ROWS.u[index] ?? "", behavesAs, "v5"]);

/** The same ending on an ichidan verb, する and 来る. */
const others = (ichidan: string, suru: string, kuru: string, behavesAs: Shape): Rule[] => [
  ...rules(ichidan, "る", behavesAs, "v1"),
  ...rules(suru, "する", behavesAs, "vs"),
  ...rules(kuru, "くる", behavesAs, "vk"),
];

const teForms = (te: string, ta: string, cha: string, to: string): Rule[] => [
  ...rules(`${te} ${ta} ${ta}ら ${ta}り ${ta}って ${te}も ${te}は ${cha}`, te, "any", "te"),
  ...rules(`${te}る ${te}いる`, te, "v1", "te"),
  ...rules(`${te}く ${to}く ${cha}う`, te, "v5", "te"),
];

const RULES: Rule[] = [
  ...rules(
    " ます ません ました ませんでした ましょう まして ましたら ませ ながら なさい つつ そう がち っぱなし",
    "",
    "any",
    "masu",
  ),
  ...rules("たい やすい にくい づらい がたい", "", "adj", "masu"),
  ...rules("すぎる", "", "v1", "masu"),
  ...rules("たがる", "", "v5", "masu"),
  ...godan("i", "", "masu"),
  ...others("", "し", "き", "masu"),
  ...["さ", "ゃ", "ざ"].map((kana): Rule => [`${kana}い`, `${kana}る`, "masu", "v5"]),

  ...rules("ない", "", "adj", "nai"),
  ...rules("ず ずに ぬ ねば ざる ん ないで なきゃ なくちゃ まい", "", "any", "nai"),
  ...godan("a", "", "nai"),
  ...others("", "し せ さ", "こ", "nai"),

  ...teForms("て", "た", "ちゃ", "と"),
  ...teForms("で", "だ", "じゃ", "ど"),
  ...others("て", "して", "きて", "te"),
  ...[..."うつる"].map((kana): Rule => ["って", kana, "te", "v5"]),
  ...[..."むぶぬ"].map((kana): Rule => ["んで", kana, "te", "v5"]),
  ["いって", "いく", "te", "v5"],
  ["いて", "く", "te", "v5"],
  ["いで", "ぐ", "te", "v5"],
  ["して", "す", "te", "v5"],
  ["うて", "う", "te", "v5"],
  ["くて", "い", "te", "adj"],

  ...godan("e", "る", "v1"),
  ...godan("a", "れる", "v1"),
  ...godan("a", "せる", "v1"),
  ...godan("a", "される", "v1"),
  ...others("られる れる させる", "できる される させる せる", "こられる これる こさせる", "v1"),
  ...godan("o", "う", "any"),
  ...godan("e", "", "any"),
  ...godan("e", "ば", "any"),
  ...others("よう ろ よ れば", "しよう しろ せよ すれば す", "こよう こい くれば", "any"),

  ...rules(
    "く かった かったら かったり ければ かろう さ そう さそう き げ くありません くありませんでした",
    "い",
    "any",
    "adj",
  ),
  ...rules("くない", "い", "adj", "adj"),
  ...rules("すぎる", "い", "v1", "adj"),
  ...rules("がる", "い", "v5", "adj"),
  ["じる", "ずる", "v1", "vs"],
  ["する", "", "vs", "noun"],
  ...rules("さ そう", "", "any", "noun"),
  ["すぎる", "", "v1", "noun"],
];

const INFLECTS_AGAIN: Shape[] = ["v1", "v5", "vs", "adj"];
const MOST_STEPS = 7;
const cache = new Map<string, Deinflected[]>();

/** Every dictionary form that the hiragana could be, real or not. The lexicon decides. */
export function deinflect(token: string): Deinflected[] {
  const known = cache.get(token);
  if (known) return known;
  const found: Deinflected[] = [{ kana: token, shape: "any", steps: 0 }];
  const seen = new Set<string>();
  for (const { kana, shape, steps } of found) {
    if (steps >= MOST_STEPS) break;
    for (const [ending, replacement, behavesAs, gives] of RULES) {
      const applies = behavesAs === shape || (shape === "any" && INFLECTS_AGAIN.includes(behavesAs));
      if (!applies || !kana.endsWith(ending)) continue;
      const base = kana.slice(0, kana.length - ending.length) + replacement;
      // A bare stem is the least likely reading of a token.
      const cost = shape === "any" && ending === "" ? 3 : 1;
      if (base && seen.size < seen.add(base + gives).size)
        found.push({ kana: base, shape: gives, steps: steps + cost });
    }
  }
  const forms = found.filter(({ shape }) => shape !== "masu" && shape !== "nai" && shape !== "te");
  cache.set(token, forms);
  return forms;
}
