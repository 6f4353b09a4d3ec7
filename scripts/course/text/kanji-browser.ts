import { STATIONS, type StationId } from "@/schema/constants";
import type { Chapter, KanjiDetail, KanjiIndex } from "@/schema/course";
import { chunk } from "../collections";
import { joyoKanji, radicals, strokePaths } from "../reference/kanji";
import type { Course } from "./course";
import { courseWordsWith, dictionaryWordsWith } from "./kanji-readings";

const KANJI_PER_SHARD = 100;
const WORDS_SHOWN = 6;
const FEWEST_WORDS = 3;

/** The index and detail shards for all jōyō kanji, in teaching order. */
export function kanjiBrowserShards(course: Course, chapters: Chapter[]): Record<string, unknown> {
  const items = new Map(chapters.flatMap((chapter) => chapter.items).map((item) => [item.id, item]));
  const stations = new Map<string, StationId>(
    course.syllabus.chapters.flatMap(({ kanji, station }) => kanji.map((char) => [char, station] as const)),
  );
  for (const [char, { level }] of joyoKanji()) if (!stations.has(char)) stations.set(char, level);
  const chars = STATIONS.flatMap((station) => [...stations.keys()].filter((char) => stations.get(char) === station));

  function wordsWith(char: string): KanjiDetail["words"] {
    const taught = courseWordsWith(char, course)
      .flatMap(({ ref }) => items.get(ref) ?? [])
      .slice(0, WORDS_SHOWN);
    const more = dictionaryWordsWith(char).filter(({ entry }) => !items.has(`word:${entry?.id}`));
    return [
      ...taught.map(({ id, text, meaning }) => ({ id, text, meaning })),
      ...more
        .slice(0, Math.max(0, FEWEST_WORDS - taught.length))
        .flatMap(({ text, meaning }) => (meaning ? [{ text, meaning }] : [])),
    ];
  }

  const index: KanjiIndex = { radicals: [...radicals().values()], kanji: [] };
  const shards: Record<string, unknown> = { "kanji-index": index };
  for (const [number, group] of chunk(chars, KANJI_PER_SHARD).entries()) {
    const shard = `kanji-${number + 1}`;
    const details: Record<string, KanjiDetail> = {};
    for (const char of group) {
      const { on = [], kun = [], meanings = [], radicalIds = [] } = joyoKanji().get(char) ?? {};
      const [item, strokes] = [items.get(`kanji:${char}`), strokePaths().get(char) ?? []];
      const meaning = item?.meaning ?? { en: meanings[0] ?? "" };
      const station = stations.get(char) ?? "N1";
      index.kanji.push({
        char,
        station,
        strokeCount: strokes.length,
        radicalIds,
        on,
        kun,
        meaning,
        dictionaryMeanings: meanings,
        shard,
      });
      details[char] = {
        strokes,
        parts: course.partsOf(char),
        story: item?.type === "kanji" ? item.story : undefined,
        words: wordsWith(char),
      };
    }
    shards[shard] = details;
  }
  return shards;
}
