import type { SavedItem } from "@/schema/records";
import { LOST_NOTES } from "./format";
import type { KeyStore, Write } from "./key-store";

export type LostNote = { itemId: string; note?: string; story?: string };

const lostFor = (store: KeyStore, itemId: string) => store.readJson<LostNote[]>(LOST_NOTES, itemId) ?? [];

/** The write, if any is needed, that keeps the text of an edit which lost to a newer one. */
export function keepLostText(store: KeyStore, loser: SavedItem, winner: SavedItem | null): Write[] {
  const note = loser.note === winner?.note ? undefined : loser.note;
  const story = loser.story === winner?.story ? undefined : loser.story;
  const kept = lostFor(store, loser.id);
  if (!(note || story) || kept.some((lost) => lost.note === note && lost.story === story)) return [];
  return [[LOST_NOTES, loser.id, JSON.stringify([...kept, { itemId: loser.id, note, story }])]];
}

/** One per item, oldest first; dismissing it brings up the item's next. */
export function listLostNotes(store: KeyStore): LostNote[] {
  return [...store.ids(LOST_NOTES)].flatMap((itemId) => lostFor(store, itemId).slice(0, 1));
}

export function dismissLostNote(store: KeyStore, itemId: string): void {
  const rest = lostFor(store, itemId).slice(1);
  store.write([LOST_NOTES, itemId, rest.length > 0 ? JSON.stringify(rest) : undefined]);
}
