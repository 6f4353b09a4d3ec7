import type { Ruby } from "@/schema/course";
import { annotations, rubyUnits } from "../japanese/ruby";

/** Every way to cut a token in two, longest head first. A cut inside a run of kanji shares out its reading. */
export function cutsOf(text: Ruby): [head: Ruby, tail: Ruby][] {
  const units = rubyUnits(text);
  const cuts = units.flatMap((unit, index): [Ruby, Ruby][] => {
    const before = units.slice(0, index).join("");
    const after = units.slice(index + 1).join("");
    const [run] = annotations(unit);
    const chars = [...(run?.base ?? "")];
    const kana = run?.kana ?? "";
    const inside: [Ruby, Ruby][] = [];
    for (let char = 1; char < chars.length; char++) {
      if (/[\d,.A-Za-z]/.test(chars[char] ?? "") && /[\d,.A-Za-z]/.test(chars[char - 1] ?? "")) continue;
      for (let sound = 1; sound < kana.length; sound++) {
        if (/[ゃゅょっんー]/.test(kana[sound] ?? "")) continue;
        const head = `${chars.slice(0, char).join("")}[${kana.slice(0, sound)}]`;
        inside.push([before + head, `${chars.slice(char).join("")}[${kana.slice(sound)}]${after}`]);
      }
    }
    return index === 0 ? inside : [[before, unit + after], ...inside];
  });
  return cuts.reverse();
}
