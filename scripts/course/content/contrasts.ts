import { SLIPS } from "@/schema/constants";
import type { Contrasts, PairWord } from "@/schema/course";
import { contrastsFile } from "@/schema/course-source";
import { plain, reading, rubyFaults } from "../japanese/ruby";
import type { Field } from "./field";
import { readExplanation } from "./kana";
import { readTranslation } from "./translation";

function readPair(field: Field): [PairWord, PairWord][] {
  const [first, second] = field.entries.map(([text, meaning]): PairWord => {
    for (const fault of rubyFaults(text)) meaning.report(fault);
    return { text, meaning: readTranslation(meaning, "all"), audio: `pair:${plain(text)}` };
  });
  if (!first || !second) return [];
  if (reading(first.text) === reading(second.text)) field.report("the two words sound the same");
  return [[first, second]];
}

export function readContrasts(file: Field): Contrasts {
  file.expect(contrastsFile);
  const lessons = SLIPS.map((slip) => {
    const field = file.get(slip);
    return [slip, { ...readExplanation(field), pairs: field.get("pairs").items.flatMap(readPair) }];
  });
  return Object.fromEntries(lessons);
}
