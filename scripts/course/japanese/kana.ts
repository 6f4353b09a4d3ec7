import { toRomaji } from "wanakana";
import { hiragana } from "./script";

/** Letters that have no sound alone, so their clip says a sample word. */
export const SILENT_KANA = ["っ", "ッ", "ー"];

/** Hepburn, where wanakana gives the keys to type instead. The silent letters show what they do. */
const ROMAJI: Record<string, string> = {
  ...{ を: "o", ぢ: "ji", づ: "zu", ゔ: "vu", っ: "(pause)", ー: "(long)" },
  ...{ ふぁ: "fa", ふぃ: "fi", ふぇ: "fe", ふぉ: "fo", てぃ: "ti", でぃ: "di", とぅ: "tu", どぅ: "du" },
  ...{ しぇ: "she", じぇ: "je", ちぇ: "che", うぃ: "wi", うぇ: "we", うぉ: "wo" },
};

export const romajiOf = (letter: string) => ROMAJI[hiragana(letter)] ?? toRomaji(hiragana(letter));

const LOOK_ALIKES = [
  ..."あお あめぬ いり いこ うつら きさち くへ けはほ こにた しつ すむ そて たな ちら ぬね ねれわ はほま まも よま るろ のめ".split(
    " ",
  ),
  ..."アマヤ イト ウワフ エユコ オホ カヤ クケタ クワ コロヨ サセ シツミ ソンリ ソノツ シン スヌ スフ チテ ナメ ニエ ノメ ハル マム ヨヲ ラヲフ ルレ".split(
    " ",
  ),
  ..."つっ ツッ ばぱ びぴ ぶぷ べぺ ぼぽ バパ ビピ ブプ ベペ ボポ ジヅ ゾヅ グダ ぎざ".split(" "),
];

export const kanaLookAlikes = (letter: string) => [
  ...new Set(
    LOOK_ALIKES.flatMap((group) => ([...group].includes(letter) ? [...group] : [])).filter((other) => other !== letter),
  ),
];
