import type { LostNote } from "@/db/lost-notes";
import { cleanNote } from "@/engine/notes";
import { persist } from "./user-data";

/** Saves the item, and with `field` its note or personal story. Blank text removes that text and keeps the item. */
export function saveItem(id: string, field?: "note" | "story", text = ""): boolean {
  return persist((db) => {
    const saved = db.get("savedItems", id) ?? { id, savedAt: Date.now() };
    db.put("savedItems", field ? { ...saved, [field]: cleanNote(text) } : saved);
  });
}

export const removeSavedItem = (id: string) => persist((db) => db.remove("savedItems", id));

export const dismissLostNote = (id: string) => persist((db) => db.dismissLostNote(id));

export function restoreLostNote(lost: LostNote): void {
  const restored = (["note", "story"] as const).every(
    (field) => !lost[field] || saveItem(lost.itemId, field, lost[field]),
  );
  if (restored) dismissLostNote(lost.itemId);
}
