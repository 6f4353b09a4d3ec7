// HTS full-context labels in the HTS_TTS_JPN format. The voices ask nothing about parts of speech.
import { phonemesOf } from "./sounds";
import type { AccentPhrase, SpokenMora, Utterance } from "./types";

export type Segment = {
  phoneme: string;
  label: string;
  /** Silences and pauses have none. `number` counts from 1 in the phrase, `phraseIndex` from 0 in the breath. */
  mora?: { spoken: SpokenMora; number: number; phrase: AccentPhrase; phraseIndex: number; rises: boolean };
};

type Breath = AccentPhrase[];

const NO_WORD = "/B:xx-xx_xx/C:xx_xx+xx/D:xx+xx_xx";

const moraCount = (phrases: AccentPhrase[]) => phrases.reduce((sum, { morae }) => sum + morae.length, 0);
const breathSize = (breath?: Breath) => (breath ? `${breath.length}_${moraCount(breath)}` : "xx_xx");

/** The format writes a phrase with no fall as falling after its last mora. */
export const fallOf = (phrase: AccentPhrase) => phrase.accent || phrase.morae.length;

function contextsOf({ breaths, rises }: Utterance): Segment[] {
  const phrases = breaths.flat();
  const total = moraCount(phrases);
  const question = (phrase: AccentPhrase) => Number(rises && phrase === phrases.at(-1));
  const shape = (phrase: AccentPhrase) => `${phrase.morae.length}_${fallOf(phrase)}`;
  const before = (phrase: AccentPhrase | undefined, joined: number | "xx") =>
    phrase ? `/E:${shape(phrase)}!${question(phrase)}_xx-${joined}` : "/E:xx_xx!xx_xx-xx";
  const after = (phrase: AccentPhrase | undefined, joined: number | "xx") =>
    phrase ? `/G:${shape(phrase)}%${question(phrase)}_xx_${joined}` : "/G:xx_xx%xx_xx_xx";
  const whole = `/K:${breaths.length}+${phrases.length}-${total}`;

  const gap = (last: Breath | undefined, next: Breath | undefined): Segment => ({
    phoneme: last && next ? "pau" : "sil",
    label: [
      `/A:xx+xx+xx${NO_WORD}${before(last?.at(-1), "xx")}/F:xx_xx#xx_xx@xx_xx|xx_xx${after(next?.[0], "xx")}`,
      `/H:${breathSize(last)}/I:xx-xx@xx+xx&xx-xx|xx+xx/J:${breathSize(next)}${whole}`,
    ].join(""),
  });

  const segments = breaths.flatMap((breath, breathIndex) => {
    const earlier = breaths.slice(0, breathIndex).flat();
    const breathContext = [
      `/H:${breathSize(breaths[breathIndex - 1])}`,
      `/I:${breath.length}-${moraCount(breath)}@${breathIndex + 1}+${breaths.length - breathIndex}`,
      `&${earlier.length + 1}-${phrases.length - earlier.length}`,
      `|${moraCount(earlier) + 1}+${total - moraCount(earlier)}`,
      `/J:${breathSize(breaths[breathIndex + 1])}${whole}`,
    ].join("");

    const spoken = breath.flatMap((phrase, phraseIndex) => {
      const said = moraCount(breath.slice(0, phraseIndex));
      const phraseContext = [
        before(phrases[earlier.length + phraseIndex - 1], Number(phraseIndex > 0)),
        `/F:${shape(phrase)}#${question(phrase)}_xx@${phraseIndex + 1}_${breath.length - phraseIndex}`,
        `|${said + 1}_${moraCount(breath) - said}`,
        after(phrases[earlier.length + phraseIndex + 1], Number(phraseIndex < breath.length - 1)),
      ].join("");

      return phrase.morae.flatMap((mora, index) => {
        const number = index + 1;
        const isRising = question(phrase) === 1 && number === phrase.morae.length;
        const moraContext = `/A:${number - fallOf(phrase)}+${number}+${phrase.morae.length - index}`;
        return phonemesOf(mora.sound).map((phoneme) => ({
          // A capital is a devoiced vowel, which could not carry a question's rise.
          phoneme: mora.devoiced && !isRising && /^[iu]$/.test(phoneme) ? phoneme.toUpperCase() : phoneme,
          label: moraContext + NO_WORD + phraseContext + breathContext,
          mora: { spoken: mora, number, phrase, phraseIndex, rises: isRising },
        }));
      });
    });
    return [gap(breaths[breathIndex - 1], breath), ...spoken];
  });
  return [...segments, gap(breaths.at(-1), undefined)];
}

/** Each sentence is labelled alone, so that it gets a whole sentence's melody. */
export const segmentsOf = (utterances: Utterance[]): Segment[] =>
  utterances.flatMap((utterance) =>
    contextsOf(utterance).map((segment, index, all) => {
      const at = (step: number) => all[index + step]?.phoneme ?? "xx";
      return { ...segment, label: `${at(-2)}^${at(-1)}-${at(0)}+${at(1)}=${at(2)}${segment.label}` };
    }),
  );
