// Finds everything in the built course that must be heard.
import type { Chapter, Contrasts, ExamBank, Glossary, Item, Line, Text } from "@/schema/course";
import type { SpeechToken, Style, Voice } from "./speech/types";

export type ClipRequest = {
  id: string;
  tokens: SpeechToken[];
  style: Style;
  voice: Voice;
  /** 1 is the voice's own speed. */
  pace: number;
  kbps: number;
};

export type Pack = { id: string; clips: ClipRequest[]; dialogues: Text[] };

export type Cast = Record<string, { voice?: Voice }>;

/** Beginners are still learning to hear the sounds, so they get the slower pace and the bytes. */
const DELIVERY = {
  beginner: { pace: 0.9, wordKbps: 24, sentenceKbps: 24 },
  later: { pace: 1, wordKbps: 24, sentenceKbps: 16 },
};
const BEGINNER_PACK = /^(foot|n5|contrasts)/i;

const isChapter = (shard: object): shard is Chapter => "items" in shard && "texts" in shard;
const isExamBank = (shard: object): shard is ExamBank => "listening" in shard && "glossary" in shard;
const isContrasts = (shard: object): shard is Contrasts => "long-vowel" in shard;

export const castId = (speaker: string) => speaker.replace(/^name:/, "");

function voiceOf(speaker: string | undefined, cast: Cast): Voice {
  const voice = speaker === undefined ? "female" : cast[castId(speaker)]?.voice;
  if (!voice) throw new Error(`${speaker} has no voice in cast.yaml`);
  return voice;
}

function linesIn(value: unknown): Line[] {
  if (typeof value !== "object" || value === null) return [];
  return "tokens" in value ? [value as Line] : Object.values(value).flatMap(linesIn);
}

/** Joins again the tokens that a focus cut in two, as in 行こ<う>. */
function speechTokens({ tokens }: Line, glossary: Glossary, spellings: Map<string, string[]>): SpeechToken[] {
  const joined: SpeechToken[] = [];
  tokens.forEach(({ text, ref, focus }, index) => {
    const [previous, open] = [tokens[index - 1], joined.at(-1)];
    if (open && ref && previous?.ref === ref && previous.focus !== focus) open.text += text;
    else joined.push({ text, gloss: glossary[ref ?? ""], spellings: spellings.get(ref ?? "") });
  });
  return joined;
}

type Unvoiced = Pick<ClipRequest, "id" | "tokens" | "style">;

const wordClip = (id: string, text: string, more?: Partial<SpeechToken>): Unvoiced => ({
  id,
  style: "word",
  tokens: [{ text, gloss: { kind: "word", text }, ...more }],
});

function itemClips(item: Item): Unvoiced[] {
  if (item.type === "word") {
    const { audio, text, wordClass, spellings } = item;
    return [wordClip(audio, text, { gloss: { kind: "word", text, wordClass }, spellings })];
  }
  if (item.type !== "kana") return [];
  return [
    item.sample
      ? wordClip(item.audio, item.sample)
      : { id: item.audio, style: "letter", tokens: [{ text: item.text }] },
  ];
}

/** Shards that hold no audio, such as outlines and unwritten exams, give no pack. */
export function packsOf(shards: object[], cast: Cast): Pack[] {
  const words = shards.filter(isChapter).flatMap(({ items }) => items.filter((item) => item.type === "word"));
  const spellings = new Map(words.map((word) => [word.id, word.spellings]));

  const pack = (id: string, spoken: Unvoiced[], lines: Line[], glossary: Glossary, dialogues: Text[] = []): Pack => {
    const { pace, wordKbps, sentenceKbps } = DELIVERY[BEGINNER_PACK.test(id) ? "beginner" : "later"];
    const clips = spoken.map((clip): ClipRequest => ({ ...clip, voice: "female", pace: 1, kbps: wordKbps }));
    for (const line of lines) {
      if (!line.audio) continue;
      const [tokens, voice] = [speechTokens(line, glossary, spellings), voiceOf(line.speaker, cast)];
      clips.push({ id: line.audio, tokens, style: "sentence", voice, pace, kbps: sentenceKbps });
    }
    return { id, clips, dialogues };
  };

  const packs = shards.flatMap((shard) => {
    if (isChapter(shard)) {
      const dialogues = shard.texts.filter(({ type }) => type === "dialogue");
      return [pack(shard.id, shard.items.flatMap(itemClips), linesIn(shard), shard.glossary, dialogues)];
    }
    if (isExamBank(shard)) return [pack(shard.id, [], linesIn(shard), shard.glossary)];
    if (!isContrasts(shard)) return [];
    const pairWords = Object.values(shard).flatMap(({ pairs }) => pairs.flat());
    return [
      pack(
        "contrasts",
        pairWords.map(({ audio, text, meaning }) => wordClip(audio, text, { english: meaning.en })),
        [],
        {},
      ),
    ];
  });
  return packs.filter(({ clips }) => clips.length > 0);
}
