// From the course's tokens to exactly what the voice will say.
import { kanjiIn, parseRuby, readingOf, spellingOf } from "@/engine/ruby";
import { lowest } from "../../collections";
import { annotate } from "../../japanese/ruby";
import type { AccentEntry, Accents } from "./accents";
import { type AlignedMora, align } from "./align";
import type { Morpheme } from "./draft";
import { type AccentOf, breathsOf, isMiscut, singlePhrase } from "./phrasing";
import { pronounce } from "./pronounce";
import { longSound } from "./sounds";
import type { SpeechToken, Style, Utterance } from "./types";
import { type WrittenSentence, writtenSentences } from "./written";

export type Plan = {
  utterances: Utterance[];
  /** Open JTalk alone would have said another sound somewhere. */
  corrected: boolean;
  hasListedAccent: boolean;
};

const bare = (text: string) => spellingOf(text).replaceAll("〜", "");

const wordsOf = (english: string) => ` ${english.toLowerCase().replace(/\W+/g, " ").trim()} `;

function listedEntry({ gloss, spellings = [], english }: SpeechToken, accents: Accents): AccentEntry | undefined {
  if (!gloss) return undefined;
  const entries = accents(readingOf(gloss.text));
  const [bySpelling] = [bare(gloss.text), ...spellings].flatMap((spelling) =>
    entries.filter((entry) => entry.spelling === spelling),
  );
  const sense = english?.split(/;| \(/)[0];
  return bySpelling ?? entries.find((entry) => sense && wordsOf(entry.english).includes(wordsOf(sense)));
}

/** たべます becomes 食[た]べます when the token is known to be 食べる. */
function inKanji(token: SpeechToken, accents: Accents): SpeechToken {
  const spelling = listedEntry(token, accents)?.spelling;
  if (!spelling || !token.gloss) return token;
  const ruby = annotate(spelling, readingOf(token.gloss.text));
  const stem = ruby.slice(0, ruby.lastIndexOf("]") + 1);
  const fits = stem && parseRuby(stem).at(-1)?.reading && token.text.startsWith(readingOf(stem));
  return fits ? { ...token, text: stem + token.text.slice(readingOf(stem).length) } : token;
}

/** The ways to spell a text for drafting. Open JTalk is poor at all-kana text, so that is also tried in kanji. */
export function spellingsToDraft(tokens: SpeechToken[], style: Style, accents: Accents): WrittenSentence[][] {
  const written = writtenSentences(tokens);
  if (style === "letter" || tokens.some(({ text }) => kanjiIn(text).length > 0)) return [written];
  return [writtenSentences(tokens.map((token) => inKanji(token, accents))), written];
}

/** A letter needs no draft: は is "ha", and おう is long. */
export function planLetter([sentence]: WrittenSentence[]): Plan {
  const morae = (sentence?.morae ?? []).map(({ kana, plain }, index, all) => ({
    sound: longSound(kana, all[index - 1]?.plain) ?? plain,
    devoiced: false,
  }));
  const breaths = [[{ morae, accent: morae.length > 1 ? 1 : 0 }]];
  return { utterances: [{ breaths, rises: false }], corrected: false, hasListedAccent: false };
}

const faultsOf = (morae: AlignedMora[]) => morae.filter((mora) => mora.misread || isMiscut(mora)).length;

export function plan(
  spellings: WrittenSentence[][],
  style: Style,
  draftOf: (text: string) => Morpheme[],
  accents: Accents,
): Plan {
  const accentOf: AccentOf = (token) =>
    readingOf(token.text) === readingOf(token.gloss?.text ?? "") ? listedEntry(token, accents)?.accent : undefined;
  const candidates = spellings.map((sentences) =>
    sentences.map((sentence) => ({ rises: sentence.rises, morae: align(sentence, draftOf(sentence.text)) })),
  );
  const [best = []] = lowest(candidates, (sentences) => faultsOf(sentences.flatMap(({ morae }) => morae)));

  const result: Plan = { utterances: [], corrected: false, hasListedAccent: false };
  for (const { morae, rises } of best) {
    const sounds = pronounce(morae);
    const listed = style === "word" && morae[0] ? accentOf(morae[0].token) : undefined;
    const breaths = listed === undefined ? breathsOf(morae, sounds, accentOf) : [[singlePhrase(morae, sounds, listed)]];
    result.utterances.push({ breaths, rises });
    result.corrected ||= morae.some(({ misread, draft }, index) => misread || draft?.sound !== sounds[index]);
    result.hasListedAccent ||= listed !== undefined;
  }
  return result;
}
