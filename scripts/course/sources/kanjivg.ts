import { readFileSync } from "node:fs";
import { join } from "node:path";
import { unique } from "../collections";

type Group = { element?: string; children: Group[] };

const partsOf = (group: Group): string[] => group.children.flatMap((child) => child.element ?? partsOf(child));

/** A part drawn in two goes, such as the 囗 of 国, is listed once. */
function topLevelParts(svg: string): string[] {
  const root: Group = { children: [] };
  const open = [root];
  for (const [tag] of svg.matchAll(/<g [^>]*>|<\/g>/g)) {
    if (tag === "</g>") open.pop();
    else {
      const group: Group = { element: /kvg:element="(.)"/u.exec(tag)?.[1], children: [] };
      open.at(-1)?.children.push(group);
      open.push(group);
    }
  }
  const character = root.children[0]?.children[0];
  return character ? unique(partsOf(character)).filter((part) => part !== character.element) : [];
}

export function readKanjiVg(folder: string, char: string): { strokes: string[]; parts: string[] } {
  const name = char.codePointAt(0)?.toString(16).padStart(5, "0");
  const svg = readFileSync(join(folder, `kanji/${name}.svg`), "utf8");
  return {
    strokes: [...svg.matchAll(/<path [^>]*?\sd="([^"]+)"/g)].map(([, path = ""]) => path.trim()),
    parts: topLevelParts(svg),
  };
}
