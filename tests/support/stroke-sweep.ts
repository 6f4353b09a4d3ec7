import { readFileSync } from "node:fs";
import { strokeOfPath } from "@/engine/stroke-paths";
import { lastStrokePasses } from "@/engine/strokes";

const characters = Object.entries(JSON.parse(readFileSync("data/strokes.json", "utf8")));
const faults = characters.flatMap(([char, paths]) => {
  const reference = paths.map(strokeOfPath);
  return reference.flatMap((stroke, index) => {
    const passes = (drawn) => lastStrokePasses([...reference.slice(0, index), drawn], reference);
    const wrong = [[...stroke].reverse(), ...reference.slice(index + 1)];
    return passes(stroke) && !wrong.some(passes) ? [] : [`${char} ${index + 1}`];
  });
});
console.log(JSON.stringify({ characters: characters.length, faults }));
