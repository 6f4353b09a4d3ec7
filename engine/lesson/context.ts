import type { Chapter, Contrasts, Gloss, Glossary, Item, Token } from "@/schema/course";
import { memoised, uniqueBy } from "../collections";
import type { Random } from "../random";
import type { Knows } from "../stations";

export type Shelved<T = Item> = { item: T; pack: string };

/** The loaded chapters that a lesson draws on. */
export type Material = {
  chapters: Chapter[];
  contrasts?: Contrasts;
  glossary: Glossary;
  items: Map<string, Shelved>;
  /** Every course word that the chapters mention. */
  words: (Pick<Gloss, "text" | "meaning" | "wordClass"> & { id: string })[];
};

export type Context = { material: Material; knows: Knows; canListen: boolean; random: Random };

const wordsIn = memoised(({ glossary }: Chapter) =>
  Object.keys(glossary).flatMap((id) => {
    const gloss = glossary[id];
    return gloss?.kind === "word" ? [{ id, text: gloss.text, meaning: gloss.meaning, wordClass: gloss.wordClass }] : [];
  }),
);

export function materialOf(chapters: Chapter[], contrasts?: Contrasts): Material {
  // The first chapter is the lesson's own, so its glosses win.
  const glossary: Glossary = Object.assign({}, ...chapters.map((chapter) => chapter.glossary).reverse());
  const items = new Map<string, Shelved>();
  for (const chapter of chapters) for (const item of chapter.items) items.set(item.id, { item, pack: chapter.id });
  return { chapters, contrasts, glossary, items, words: uniqueBy(chapters.flatMap(wordsIn), ({ id }) => id) };
}

export function itemsOfType<Type extends Item["type"]>(material: Material, type: Type) {
  return [...material.items.values()].filter(
    (shelved): shelved is Shelved<Extract<Item, { type: Type }>> => shelved.item.type === type,
  );
}

/** The words among `tokens` that the learner has not met, which the screen glosses without being asked. */
export function unknownWords(tokens: readonly Token[], glossary: Glossary, knows: Knows): (Gloss & { id: string })[] {
  const unknown = tokens.flatMap(({ ref }) => {
    const gloss = ref ? glossary[ref] : undefined;
    if (!ref || !gloss) return [];
    return gloss.kind === "extra" || (gloss.kind === "word" && !knows(ref)) ? [{ ...gloss, id: ref }] : [];
  });
  return uniqueBy(unknown, (word) => word.id);
}
