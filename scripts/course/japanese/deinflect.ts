import type { Ruby } from "@/schema/course";

/** How a dictionary word inflects. `suru-noun` and `na` are the bare 勉強 and 静か. */
export type Inflection = "ichidan" | "godan" | "kuru" | "suru" | "i" | "na" | "suru-noun" | "masu";

/** What a piece of text is taken to be, part of the way back to its dictionary form. */
export type Shape = Inflection | "whole" | "stem" | "negative-stem" | "adjective-stem" | "verb-te" | "te" | "past";

export type Derivation = {
  base: Ruby;
  /** How `base` must inflect; `whole` when the text is taken as it stands. */
  inflection: Inflection | "whole";
  /** The shapes passed through, outermost first. */
  path: Shape[];
  /** Set where the result may be a verb of its own, as 売れる is beside 売る. */
  voice?: "potential" | "other";
};

type Rule = { ending: string; becomes: string; from: Shape; to: Shape; voice?: Derivation["voice"] };

const rules = (from: Shape, to: Shape, table: string, voice?: Rule["voice"]): Rule[] =>
  table.split(" ").map((pair) => {
    const [ending = "", becomes = ""] = pair.split(">");
    return { ending, becomes, from, to, voice };
  });

const GODAN = {
  u: "うくぐすつぬぶむる",
  a: "わかがさたなばまら",
  i: "いきぎしちにびみり",
  e: "えけげせてねべめれ",
  o: "おこごそとのぼもろ",
};
const godan = (vowel: keyof typeof GODAN, ending = "") =>
  [...GODAN[vowel]].map((kana, row) => `${kana}${ending}>${GODAN.u[row]}`).join(" ");
const kuru = (kana: string, ending = "") => `${kana}${ending}>くる 来[${kana}]${ending}>来[く]る`;
const HONORIFIC_STEMS = "ください>くださる 下[くだ]さい>下[くだ]さる なさい>なさる っしゃい>っしゃる ござい>ござる";

const RULES: Rule[] = [
  ...rules("stem", "ichidan", ">る"),
  ...rules("stem", "godan", `${godan("i")} ${HONORIFIC_STEMS}`),
  ...rules("stem", "kuru", kuru("き")),
  ...rules("stem", "suru", "し>する じ>ずる"),
  ...rules("negative-stem", "ichidan", ">る"),
  ...rules("negative-stem", "godan", godan("a")),
  ...rules("negative-stem", "kuru", kuru("こ")),
  ...rules("negative-stem", "suru", "し>する せ>する さ>する じ>ずる ぜ>ずる"),
  ...rules("adjective-stem", "i", ">い なさ>ない よさ>よい 良[よ]さ>良[よ]い"),

  ...rules("verb-te", "ichidan", "て>る"),
  ...rules("verb-te", "godan", "って>う って>つ って>る いて>く いで>ぐ して>す んで>ぬ んで>ぶ んで>む うて>う"),
  ...rules("verb-te", "godan", "いって>いく 行[い]って>行[い]く"),
  ...rules("verb-te", "kuru", kuru("き", "て")),
  ...rules("verb-te", "suru", "して>する じて>ずる"),
  ...rules("verb-te", "masu", "まして>ます"),
  ...rules("te", "i", "くて>い くって>い ないで>ない"),
  ...rules("past", "verb-te", "た>て だ>で"),
  ...rules("past", "i", "かった>い"),
  ...rules("past", "masu", "ませんでした>ます"),
  ...rules("whole", "past", "たら>た だら>だ たり>た だり>だ たろう>た たって>た だって>だ"),
  ...rules("whole", "verb-te", "ちゃ>て じゃ>で"),

  ...rules("masu", "stem", "ます>"),
  ...rules("whole", "masu", "ません>ます ましょう>ます ませ>ます"),
  ...rules("whole", "stem", "ながら> つつ> なさい>"),
  ...rules("i", "stem", "たい> やすい> にくい> づらい> がたい>"),
  ...rules("i", "negative-stem", "ない>"),
  ...rules("whole", "negative-stem", "ず> ずに> ぬ> ん> ねば> ざる> まい>"),

  ...rules("whole", "ichidan", "れば>る りゃ>る よう>る ろ>る よ>る"),
  ...rules("whole", "godan", `${godan("e", "ば")} ${godan("o", "う")} ${godan("e")} ${godan("u", "まい")}`),
  ...rules("whole", "kuru", `${kuru("く", "れば")} ${kuru("こ", "よう")} ${kuru("こ", "い")} ${kuru("く", "るまい")}`),
  ...rules(
    "whole",
    "suru",
    "すれば>する しよう>する しろ>する せよ>する するまい>する すまい>する すべき>する すべく>する",
  ),
  ...rules("whole", "ichidan", "るまい>る"),

  ...rules("ichidan", "godan", godan("e", "る"), "potential"),
  ...rules("ichidan", "ichidan", "れる>る", "potential"),
  ...rules("ichidan", "kuru", `${kuru("こ", "れる")} ${kuru("こ", "られる")} ${kuru("こ", "させる")}`, "other"),
  ...rules("ichidan", "godan", `${godan("a", "れる")} ${godan("a", "せる")} ${godan("a", "される")}`, "other"),
  ...rules("ichidan", "ichidan", "られる>る させる>る", "other"),
  ...rules("ichidan", "suru", "される>する させる>する せられる>する じられる>ずる じさせる>ずる", "other"),
  ...rules("ichidan", "suru", "せる>する", "potential"),

  ...rules("ichidan", "verb-te", "てる>て でる>で"),
  ...rules("godan", "verb-te", "ちゃう>て じゃう>で ちまう>て とく>て どく>で てく>て"),

  ...rules("whole", "i", "く>い ければ>い けりゃ>い かろう>い かれ>い さ>い なきゃ>ない なくちゃ>ない くありません>い"),
  ...rules("past", "i", "くありませんでした>い"),
  ...rules("i", "i", "くない>い"),
  ...rules("godan", "adjective-stem", "がる>"),
  ...rules("na", "adjective-stem", "そう> げ>"),
  ...rules("na", "stem", "そう>"),
  ...rules("na", "na", "そう> げ>"),
  ...(["stem", "adjective-stem", "na"] as const).flatMap((to) => rules("ichidan", to, "すぎる> 過[す]ぎる>")),
  ...rules("whole", "na", "な> に> さ>"),
  ...rules("suru", "suru-noun", "する>"),
  ...rules("ichidan", "suru-noun", "できる> 出来[でき]る>"),
  ...rules("godan", "suru-noun", "いたす> なさる>"),
];

const INFLECTIONS = new Set<Shape>(["ichidan", "godan", "kuru", "suru", "i", "na", "suru-noun", "masu"]);
const isInflection = (shape: Shape): shape is Inflection => INFLECTIONS.has(shape);
const LONGEST_PATH = 8;

function undo(text: Ruby, shape: Shape, path: Shape[], voice: Derivation["voice"], found: Derivation[]): void {
  if (path.length > 0 && isInflection(shape)) {
    // いい inflects as よい does.
    if (text !== "いい") found.push({ base: text, inflection: shape, path, voice });
    if (shape === "i" && text.endsWith("よい"))
      found.push({ base: text.replace(/よい$/, "いい"), inflection: shape, path, voice });
  }
  if (path.length === LONGEST_PATH) return;
  for (const rule of RULES) {
    if (rule.from !== shape || !text.endsWith(rule.ending)) continue;
    const rest = text.slice(0, text.length - rule.ending.length) + rule.becomes;
    if (rest) undo(rest, rule.to, [...path, shape], rule.voice ?? voice, found);
  }
}

const SHAPES = [...new Set(RULES.map((rule) => rule.from))];
const cache = new Map<Ruby, Derivation[]>();

/** Every dictionary form that the text could come from, shortest path first. Most are not words. */
export function deinflect(text: Ruby): Derivation[] {
  const cached = cache.get(text);
  if (cached) return cached;
  const found: Derivation[] = [{ base: text, inflection: "whole", path: [] }];
  for (const shape of SHAPES) undo(text, shape, [], undefined, found);
  found.sort((a, b) => a.path.length - b.path.length);
  cache.set(text, found);
  return found;
}
