// Goes from the finished labels back to the course's text, past every step that drafted, aligned or phrased it.
import { parseRuby } from "@/engine/ruby";
import { lastPhoneme, longSound, PARTICLE_SOUNDS, plainSound, splitMorae } from "./sounds";
import type { Sound, SpeechToken } from "./types";

function soundsInLabels(labels: string[]): Sound[] {
  const phonemes = labels.map((label) => /-(.+?)\+/.exec(label)?.[1] ?? "?");
  const spoken = phonemes.filter((phoneme) => phoneme !== "sil" && phoneme !== "pau").join("");
  return spoken.replace(/[IU]/g, (vowel) => vowel.toLowerCase()).match(/N|cl|[^aiueoN]*[aiueo]|.+/g) ?? [];
}

/** Every sound that the furigana allow at each mora. */
function allowedSounds(tokens: SpeechToken[]): { kana: string; sounds: (Sound | undefined)[] }[] {
  let previous: Sound | undefined;
  return tokens.flatMap(({ text, gloss }) => {
    let isFirst = true;
    return parseRuby(text).flatMap((part) =>
      splitMorae(part.reading ?? part.text).map((kana) => {
        const particle = !part.reading && part.text.includes(kana) ? PARTICLE_SOUNDS[kana] : undefined;
        const long = isFirst ? undefined : longSound(kana, previous);
        previous = plainSound(kana, previous);
        isFirst = false;
        const mustBeParticle = particle && text === kana && gloss?.kind === "function";
        return { kana, sounds: mustBeParticle ? [particle] : [previous, particle, long] };
      }),
    );
  });
}

/** Throws unless the labels say the tokens' furigana, mora for mora. */
export function verify(tokens: SpeechToken[], labels: string[]): void {
  const said = soundsInLabels(labels);
  const allowed = allowedSounds(tokens);
  const matches = allowed.every(({ kana, sounds }, index) =>
    kana === "ー" ? said[index] === lastPhoneme(said[index - 1]) : sounds.includes(said[index] ?? ""),
  );
  if (!matches || said.length !== allowed.length) {
    throw new Error(`would say "${said.join(" ")}" for ${allowed.map(({ kana }) => kana).join("")}`);
  }
}
