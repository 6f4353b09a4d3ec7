// Settles the only sounds that kana leave open: は and へ, and whether おう and えい are long vowels.
import type { AlignedMora } from "./align";
import { longSound, PARTICLE_SOUNDS, plainSound } from "./sounds";
import type { Sound } from "./types";
import { isInsideWord, lemmaMorae } from "./written";

const trustedDraft = ({ draft, misread }: AlignedMora) => (misread || draft?.role === "guess" ? undefined : draft);

function isParticle(mora: AlignedMora, previous: AlignedMora | undefined, next: AlignedMora | undefined): boolean {
  if (mora.script !== "hiragana" || isInsideWord(mora)) return false;
  const [first, last] = [mora.index === 0, next?.token !== mora.token];
  // は, では and こんにちは, but not あはは.
  if (last) return first || previous?.kana !== mora.kana;
  if (first && mora.token.gloss?.kind !== "function") return false;
  // ではありません against おはよう, and はもちろん against はず.
  const draft = trustedDraft(mora);
  if (draft) return draft.sound !== mora.plain;
  return !first && "でてにとく".includes(previous?.kana ?? "-");
}

function isLongVowel(mora: AlignedMora, previous: AlignedMora, next: AlignedMora | undefined): boolean {
  if (mora.token !== previous.token || mora.afterPause) return false;
  // Okurigana (思う, 稼いで) or the next kanji.
  if (mora.offset !== undefined && [mora.script, previous.script].includes("furigana")) return false;
  // The same endings in kana: おもう, かせいで.
  if (mora.token.gloss?.wordClass === "godan" && mora.index === lemmaMorae(mora.token).length - 1) return false;

  const draft = trustedDraft(mora);
  if (!draft) return mora.script !== "katakana";
  if (draft.sound !== mora.plain) return true;
  // The dictionary knows 子牛, ため息 and ソウル.
  if (mora.script !== "hiragana") return false;

  // It is often wrong about hiragana (ひょう, きれい), so there it is believed only for a plain reason.
  if (next?.token !== mora.token || previous.kana.length > 1) return true;
  if (!draft.opensMorpheme) return mora.kana === "い";
  // おうち, and set phrases such as ていく.
  return previous.draft?.role !== "prefix" && (previous.draft?.role !== "particle" || isInsideWord(mora));
}

export function pronounce(morae: AlignedMora[]): Sound[] {
  const sounds: Sound[] = [];
  morae.forEach((mora, index) => {
    const [previous, next] = [morae[index - 1], morae[index + 1]];
    const particle = PARTICLE_SOUNDS[mora.kana];
    const long = longSound(mora.kana, previous?.plain);
    if (particle && isParticle(mora, previous, next)) sounds.push(particle);
    else if (long && previous && isLongVowel(mora, previous, next)) sounds.push(long);
    else sounds.push(plainSound(mora.kana, sounds.at(-1)));
  });
  return sounds;
}
