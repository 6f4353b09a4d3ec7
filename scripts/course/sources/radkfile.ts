import type { Radical } from "../reference/kanji";

/** RADKFILE has no code for some radicals and writes a kanji that contains each instead. */
const STAND_INS: Record<string, string> = {
  ...{ 化: "亻", 个: "𠆢", 并: "丷", 刈: "刂", 込: "辶", 尚: "⺌", 忙: "忄", 扎: "扌", 汁: "氵", 犯: "犭", 艾: "艹" },
  ...{ 邦: "阝", 阡: "阝", 老: "耂", 杰: "灬", 礼: "礻", 疔: "疒", 禹: "禸", 初: "衤", 買: "罒", 滴: "啇" },
  ...{ "｜": "丨", ノ: "丿", ハ: "八" },
};

/** Shapes of one radical, which a search treats as the same. */
const VARIANTS = ["水氵氺", "人亻𠆢", "刀刂", "心忄", "手扌", "火灬", "犬犭", "示礻", "衣衤", "小⺌", "八丷", "食飠"];

export function readRadicals(radkfile: string): (Radical & { kanji: Set<string> })[] {
  const radicals = new Map<string, Omit<Radical, "id"> & { kanji: Set<string> }>();
  for (const block of radkfile.split(/^\$ /m).slice(1)) {
    const [heading = "", ...lines] = block.split("\n");
    const [written = "", strokes] = heading.split(" ");
    const shape = STAND_INS[written] ?? written;
    const forms = [...(VARIANTS.find((shapes) => shapes.includes(shape)) ?? shape)];
    const radical = radicals.get(forms.join("")) ?? { forms, strokeCount: 0, kanji: new Set() };
    if (shape === forms[0]) radical.strokeCount = Number(strokes);
    for (const char of lines.join("")) radical.kanji.add(char);
    radicals.set(forms.join(""), radical);
  }
  return [...radicals.values()]
    .sort((a, b) => a.strokeCount - b.strokeCount)
    .map((radical, index) => ({ id: index + 1, ...radical }));
}
