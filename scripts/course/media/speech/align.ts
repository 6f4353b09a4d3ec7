import type { DraftMora, Morpheme } from "./draft";
import { longSound, PARTICLE_SOUNDS } from "./sounds";
import type { WrittenMora, WrittenSentence } from "./written";

/** `misread` covers the whole word in which the draft has any other reading than the furigana. */
export type AlignedMora = WrittenMora & { draft?: DraftMora; misread: boolean };

/** For each of `count` things, the index of its partner among `others` in the cheapest edit, if it has one. */
function pairUp(count: number, others: number, alike: (one: number, other: number) => boolean) {
  const table = new Uint16Array((count + 1) * (others + 1));
  const cost = (one: number, other: number) => table[one * (others + 1) + other] ?? 0;
  const paired = (one: number, other: number) => cost(one + 1, other + 1) + (alike(one, other) ? 0 : 3);
  for (let one = count; one >= 0; one--) {
    for (let other = others; other >= 0; other--) {
      table[one * (others + 1) + other] =
        one === count || other === others
          ? 2 * (count - one + others - other)
          : Math.min(paired(one, other), cost(one + 1, other) + 2, cost(one, other + 1) + 2);
    }
  }
  const partners: (number | undefined)[] = [];
  for (let other = 0; partners.length < count; ) {
    const one = partners.length;
    if (other < others && cost(one, other) === paired(one, other)) partners.push(other++);
    else if (cost(one, other) === cost(one + 1, other) + 2) partners.push(undefined);
    else other++;
  }
  return partners;
}

/**
 * Where each morpheme begins in the text. Open JTalk rewrites 2025 as 二千二十五, so a boundary is known only
 * beside a character that both spell alike.
 */
function morphemeOffsets(text: string, morphemes: Morpheme[]): (number | undefined)[] {
  const surface = morphemes.map((morpheme) => morpheme.surface).join("");
  const same = (at: number, inText: number) => surface[at]?.normalize("NFKC") === text[inText]?.normalize("NFKC");
  const places = pairUp(surface.length, text.length, same).map((place, at) =>
    place !== undefined && same(at, place) ? place : undefined,
  );
  let at = 0;
  return morphemes.map((morpheme) => {
    const [before, here] = [places[at - 1], places[at]];
    at += morpheme.surface.length;
    return here ?? (before === undefined ? undefined : before + 1);
  });
}

function alignStretch(morae: WrittenMora[], from: number, to: number, drafted: DraftMora[]): AlignedMora[] {
  const alike = (one: number, other: number) => {
    const { plain, kana = "" } = morae[from + one] ?? {};
    const heard = [plain, PARTICLE_SOUNDS[kana], longSound(kana, morae[from + one - 1]?.plain)];
    return heard.includes(drafted[other]?.sound ?? "");
  };
  const stretch = morae.slice(from, to);
  const misread = stretch.length !== drafted.length || stretch.some((_, index) => !alike(index, index));
  const partners = misread ? pairUp(stretch.length, drafted.length, alike) : [...stretch.keys()];
  const drafts = partners.map((partner) => (partner === undefined ? undefined : drafted[partner]));

  // A phrase that opens or falls on a mora with no partner does so on the nearest one.
  drafted.forEach((lost, position) => {
    if (partners.includes(position) || !lost.accented) return;
    const nearest = Math.min(position, stretch.length - 1);
    drafts[nearest] = { ...(drafts[nearest] ?? lost), accented: true };
  });
  const [first] = drafted;
  if (misread && first) {
    for (const [index, draft] of drafts.entries())
      if (draft === first) drafts[index] = { ...first, opensPhrase: false };
    drafts[0] = {
      ...(drafts[0] ?? { ...first, accented: false }),
      opensPhrase: first.opensPhrase,
      opensMorpheme: true,
    };
  }
  return stretch.map((mora, index) => ({ ...mora, draft: drafts[index], misread }));
}

/** Cuts sentence and draft wherever both have a boundary, then pairs the morae of each stretch. */
export function align({ text, morae }: WrittenSentence, morphemes: Morpheme[]): AlignedMora[] {
  const offsets = morphemeOffsets(text, morphemes);
  const aligned: AlignedMora[] = [];
  let drafted: DraftMora[] = [];
  morphemes.forEach((morpheme, index) => {
    const cut = morae.findIndex(({ offset }) => offset !== undefined && offset === offsets[index]);
    if (cut > aligned.length) {
      aligned.push(...alignStretch(morae, aligned.length, cut, drafted));
      drafted = [];
    }
    drafted.push(...morpheme.morae);
  });
  return [...aligned, ...alignStretch(morae, aligned.length, morae.length, drafted)];
}
