import { kanjiIn } from "@/engine/ruby";
import type { AlignedMora } from "./align";
import { isDependent } from "./sounds";
import type { AccentPhrase, Sound, SpeechToken } from "./types";
import { isInsideWord, lemmaMorae } from "./written";

/** The dictionary's accent for a token that is exactly its dictionary form. */
export type AccentOf = (token: SpeechToken) => number | undefined;

type SoundedMora = AlignedMora & { sound: Sound };

/** True where the draft ran a word written in kana into the one before it, or cut it in two. */
export function isMiscut({ token, index, kana, draft }: AlignedMora): boolean {
  const { gloss, text } = token;
  if (!draft || !gloss || gloss.kind === "function" || gloss.text.includes("〜") || kanjiIn(text).length > 0)
    return false;
  const isSetPhrase = gloss.kind === "word" && gloss.wordClass === "expression";
  if (index === 0) return isSetPhrase ? !draft.opensPhrase : !draft.opensMorpheme;
  // A set phrase may have several accent phrases, but none that is only its last mora.
  const lemma = lemmaMorae(token);
  return draft.opensPhrase && lemma[index] === kana && (!isSetPhrase || index === lemma.length - 1);
}

const isFreeNoun = ({ gloss }: SpeechToken) => gloss?.wordClass === "noun" && !gloss.text.includes("〜");

function opensPhrase(mora: SoundedMora, previous: SoundedMora): boolean {
  if (mora.index > 0 && isDependent(mora.sound, previous.sound)) return false;
  if (mora.sound === "cl" || mora.sound === "N") return false;
  if (previous.token.gloss?.kind === "function" && /^[おご]$/.test(previous.token.text)) return false;
  // A word that the draft took for a suffix, as it does 魚 in 毎日魚を.
  if (mora.index === 0 && mora.misread && isInsideWord(mora) && isFreeNoun(mora.token)) return true;
  return isMiscut(mora) ? mora.index === 0 : (mora.draft?.opensPhrase ?? false);
}

/** The draft's accent belongs to the word that it read, so a misread word takes the dictionary's. */
function accentOfPhrase(morae: SoundedMora[], accentOf: AccentOf): number {
  const [first] = morae;
  const word = morae.filter(({ token }) => token === first?.token);
  const isCompound = morae.some((mora) => mora.token !== first?.token && isInsideWord(mora));
  const listed = first?.index === 0 && !isCompound && word.some(({ misread }) => misread) && accentOf(first.token);
  if (listed) return Math.min(listed, morae.length);

  const drafted = morae.findIndex(
    (mora, index) => mora.draft?.accented && !isMiscut(mora) && (listed !== 0 || index >= word.length),
  );
  const [before, mora] = [morae[drafted - 1], morae[drafted]];
  // The draft can put the fall on ん or ー, where it belongs one mora earlier.
  const isOnTail = before && mora && mora.offset === undefined && isDependent(mora.sound, before.sound);
  return isOnTail || (before && mora && "んっー".includes(mora.kana)) ? drafted : drafted + 1;
}

function toPhrase(morae: SoundedMora[], accent: number): AccentPhrase {
  return {
    accent,
    morae: morae.map(({ sound, draft, misread }, index) => ({
      sound,
      devoiced: !misread && draft?.devoiced === true && index + 1 !== accent,
    })),
  };
}

const sounded = (morae: AlignedMora[], sounds: Sound[]): SoundedMora[] =>
  morae.map((mora, index) => ({ ...mora, sound: sounds[index] ?? mora.plain }));

/** A word said alone, with the dictionary's accent. */
export const singlePhrase = (morae: AlignedMora[], sounds: Sound[], accent: number): AccentPhrase =>
  toPhrase(sounded(morae, sounds), Math.min(accent, morae.length));

/** Pauses come from the course's punctuation, and phrases from the draft. */
export function breathsOf(morae: AlignedMora[], sounds: Sound[], accentOf: AccentOf): AccentPhrase[][] {
  const breaths: SoundedMora[][][] = [];
  sounded(morae, sounds).forEach((mora, index, all) => {
    const previous = all[index - 1];
    if (!previous || mora.afterPause) breaths.push([[]]);
    else if (opensPhrase(mora, previous)) breaths.at(-1)?.push([]);
    breaths.at(-1)?.at(-1)?.push(mora);
  });
  return breaths.map((phrases) => phrases.map((phrase) => toPhrase(phrase, accentOfPhrase(phrase, accentOf))));
}
