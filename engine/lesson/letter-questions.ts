import { isKatakana, toKana } from "wanakana";
import type { KanaItem, KanjiItem } from "@/schema/course";
import { romajiOf } from "../annotation";
import { present, uniqueBy } from "../collections";
import { foldKatakana, soundOf } from "../kana";
import { pick, shuffled } from "../random";
import { readingOf } from "../ruby";
import { type Context, itemsOfType, type Shelved } from "./context";
import {
  type Candidate,
  choiceOf,
  distractorsFor,
  japaneseOption,
  japaneseOptions,
  meaningOptions,
  meaningsOverlap,
  WRONG_OPTIONS,
} from "./distractors";
import { type Misreading, onKunMisreadings, soundMisreadings } from "./misreadings";
import type { Option, Reveal, Teaching, TypedQuestion } from "./steps";

type Kana = Shelved<KanaItem>;
type Kanji = Shelved<KanjiItem>;

export const trace = ({ item }: Kana | Kanji): Teaching | undefined =>
  item.strokes.length > 0
    ? { kind: "trace", itemId: item.id, char: item.text, strokes: item.strokes, meaning: item.meaning }
    : undefined;

const markingLookAlikes = (options: Option[], lookAlikes: string[]): Option[] =>
  options.map((option) =>
    lookAlikes.includes(option.belongsTo?.text ?? "") ? { ...option, slip: "look-alike" } : option,
  );

const misreadingOptions = (misreadings: Misreading[]): Option[] =>
  misreadings.slice(0, WRONG_OPTIONS).map(({ answer, slip }) => ({ ...japaneseOption(answer), slip }));

const revealKana = ({ item, pack }: Kana): Reveal => ({
  glyph: item.sample ?? item.text,
  meaning: item.sample ? { en: romajiOf(item.sample) } : item.meaning,
  clip: { pack, id: item.audio },
  why: item.hint,
});

/** Known letters of the same script and length, look-alikes first, no two of which sound the same. */
function kanaDistractors({ item }: Kana, { material, knows, random }: Context): Candidate[] {
  const lookAlikes = item.lookAlikes.map((text) => ({ id: `kana:${text}`, text, meaning: { en: romajiOf(text) } }));
  const others = itemsOfType(material, "kana").flatMap((other) => (other.item.sample ? [] : [other.item]));
  const fitting = [
    ...lookAlikes.map((each) => others.find(({ id }) => id === each.id) ?? each),
    ...shuffled(others, random),
  ]
    .filter(({ id, text }) => knows(id) && isKatakana(text) === isKatakana(item.text))
    .filter(({ text }) => text.length === item.text.length && !/[っッー]/.test(text));
  const distinct = uniqueBy(
    uniqueBy([item, ...fitting], ({ text }) => soundOf(text)),
    ({ meaning }) => meaning.en,
  );
  return distinct.slice(1, WRONG_OPTIONS + 1);
}

export function kanaSound(kana: Kana, context: Context) {
  const { item } = kana;
  if (item.sample) return sampleSpelling(kana, item.sample, context, false);
  return choiceOf(
    {
      exercise: "kana-sound",
      itemId: item.id,
      prompt: { glyph: item.text },
      reveal: revealKana(kana),
      hidesReading: true,
    },
    { text: item.meaning },
    markingLookAlikes(meaningOptions(kanaDistractors(kana, context)), item.lookAlikes),
    context.random,
  );
}

export function hearKana(kana: Kana, context: Context) {
  const { item } = kana;
  if (!context.canListen) return undefined;
  if (item.sample) return sampleSpelling(kana, item.sample, context, true);
  const reveal = revealKana(kana);
  return choiceOf(
    { exercise: "hear-kana", itemId: item.id, prompt: { clip: reveal.clip }, reveal, hidesReading: true },
    japaneseOption(item.text),
    markingLookAlikes(japaneseOptions(kanaDistractors(kana, context)), item.lookAlikes),
    context.random,
  );
}

/** っ and ー have no sound alone, so they are asked inside their word. */
function sampleSpelling(kana: Kana, sample: string, { random }: Context, byEar: boolean) {
  const reveal = revealKana(kana);
  const slip = kana.item.text === "ー" ? "long-vowel" : "small-tsu";
  return choiceOf(
    {
      exercise: byEar ? "hear-spelling" : "meaning-word",
      itemId: kana.item.id,
      prompt: byEar ? { clip: reveal.clip } : { meaning: reveal.meaning },
      reveal,
      hidesReading: true,
    },
    japaneseOption(sample),
    misreadingOptions(soundMisreadings(sample).filter((misreading) => misreading.slip === slip)),
    random,
  );
}

export function typeKana(kana: Kana): TypedQuestion {
  const { item } = kana;
  const shown = item.sample ?? item.text;
  return {
    kind: "typed",
    exercise: "type-kana",
    itemId: item.id,
    prompt: { glyph: shown },
    reveal: revealKana(kana),
    hidesReading: true,
    // The sound is what is asked, so "o" is right for を and "ji" for ぢ.
    accepted: item.sample ? [shown] : [shown, toKana(item.meaning.en)],
    rivals: [],
    traps: item.lookAlikes.map((answer) => ({ answer, slip: "look-alike" })),
  };
}

const revealKanji = ({ item }: Kanji): Reveal => ({ glyph: item.text, meaning: item.meaning, why: item.story });

function kanjiDistractors({ item }: Kanji, { material, knows, random }: Context, knownOnly: boolean): Candidate[] {
  // A look-alike need not be learnt yet: the kanji's own card shows it.
  const lookAlikes = item.lookAlikes
    .map((char) => {
      const gloss = material.glossary[`kanji:${char}`];
      return gloss && { id: `kanji:${char}`, text: char, meaning: gloss.meaning };
    })
    .filter(present)
    .filter((other) => !meaningsOverlap(other.meaning, item.meaning))
    .slice(0, 2);
  const others = itemsOfType(material, "kanji")
    .map((other) => other.item)
    .filter((other) => !knownOnly || knows(other.id));
  const all = [...lookAlikes, ...distractorsFor(item, others, random)];
  return all
    .filter(
      (each, index) =>
        !all.slice(0, index).some((before) => before.id === each.id || meaningsOverlap(before.meaning, each.meaning)),
    )
    .slice(0, WRONG_OPTIONS);
}

export function kanjiMeaning(kanji: Kanji, context: Context) {
  const { item } = kanji;
  return choiceOf(
    { exercise: "kanji-meaning", itemId: item.id, prompt: { glyph: item.text }, reveal: revealKanji(kanji) },
    { text: item.meaning },
    markingLookAlikes(meaningOptions(kanjiDistractors(kanji, context, false)), item.lookAlikes),
    context.random,
  );
}

export function meaningKanji(kanji: Kanji, context: Context) {
  const { item } = kanji;
  return choiceOf(
    { exercise: "meaning-kanji", itemId: item.id, prompt: { meaning: item.meaning }, reveal: revealKanji(kanji) },
    japaneseOption(item.text),
    markingLookAlikes(japaneseOptions(kanjiDistractors(kanji, context, true)), item.lookAlikes),
    context.random,
  );
}

/** Asks for a word that the kanji's card shows, a known one where there is any. `turn` moves on to another reading. */
export function kanjiReading({ item }: Kanji, { material, knows, random }: Context, turn = 0) {
  const uses = item.readings.map((used) => ({ used, id: used.words.find(knows) ?? used.words[0] ?? "" }));
  const known = uses.filter(({ id }) => knows(id));
  const use = (known.length > 0 ? known : uses.slice(0, 1))[turn];
  const word = use && material.glossary[use.id];
  if (!use || !word) return undefined;

  const reading = readingOf(word.text);
  const real = [reading, ...(word.otherReadings ?? [])].map(soundOf);
  // The okurigana is on show, so an option that changed it would rule itself out.
  const okurigana = /[ぁ-ヺー]*$/.exec(word.text)?.[0] ?? "";
  const prefix = /^[ぁ-ヺー]*/.exec(word.text)?.[0] ?? "";
  const swapped = pick(onKunMisreadings(reading, item, use.used), random);
  const wrong = uniqueBy([swapped, ...shuffled(soundMisreadings(reading), random)].filter(present), ({ answer }) =>
    soundOf(answer),
  )
    .filter(({ answer }) => !real.includes(soundOf(answer)))
    .filter(
      ({ answer }) =>
        answer.startsWith(prefix) && answer.endsWith(okurigana) && answer !== foldKatakana(prefix + okurigana),
    );
  const shelved = material.items.get(use.id);
  return choiceOf(
    {
      exercise: "kanji-reading",
      itemId: item.id,
      prompt: { glyph: word.text, meaning: word.meaning },
      reveal: { glyph: word.text, meaning: word.meaning, clip: shelved && { pack: shelved.pack, id: use.id } },
      hidesReading: true,
    },
    japaneseOption(reading),
    misreadingOptions(wrong),
    random,
  );
}
