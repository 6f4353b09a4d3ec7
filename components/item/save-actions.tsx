import Bookmark from "lucide-react-native/icons/bookmark";
import Flame from "lucide-react-native/icons/flame";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import { useState } from "react";
import { IconButton } from "@/components/ui/button";
import { Section } from "@/components/ui/section";
import { ConfirmSheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useStored } from "@/hooks/use-stored";
import { useTranslate } from "@/hooks/use-translate";
import { markTricky } from "@/stores/cards";
import { removeSavedItem, saveItem } from "@/stores/saved";
import { NoteEditor } from "./note-editor";

export const useSavedItem = (itemId: string) =>
  useStored(["savedItems"], (db) => db.get("savedItems", itemId), [itemId]);

export function SaveActions({ itemId }: { itemId: string }) {
  const t = useTranslate();
  const saved = useSavedItem(itemId);
  const [open, setOpen] = useState<"note" | "remove">();
  const close = () => setOpen(undefined);

  function toggle() {
    if (!saved) saveItem(itemId);
    else if (saved.note || saved.story) setOpen("remove");
    else removeSavedItem(itemId);
  }

  function remove() {
    close();
    removeSavedItem(itemId);
  }

  return (
    <>
      <IconButton icon={Bookmark} on={!!saved} label={t(saved ? "saved.remove" : "saved.add")} onPress={toggle} />
      <IconButton
        icon={NotebookPen}
        tone={saved?.note ? "accent" : "ink"}
        label={t(saved?.note ? "note.edit" : "note.add")}
        onPress={() => setOpen("note")}
      />
      {open === "note" && <NoteEditor itemId={itemId} field="note" initial={saved?.note} onClose={close} />}
      {open === "remove" && (
        <ConfirmSheet
          title={t("saved.remove")}
          detail={t("saved.removeDetail")}
          action={t("common.delete")}
          onConfirm={remove}
          onClose={close}
        />
      )}
    </>
  );
}

export function OwnNote({ itemId }: { itemId: string }) {
  const t = useTranslate();
  const note = useSavedItem(itemId)?.note;
  if (!note) return null;
  return (
    <Section title={t("note.title")}>
      <Text>{note}</Text>
    </Section>
  );
}

export function TrickyToggle({ itemId }: { itemId: string }) {
  const t = useTranslate();
  const tricky = useStored(["cards"], (db) => db.get("cards", itemId)?.tricky, [itemId]);
  return (
    <IconButton
      icon={Flame}
      on={tricky}
      label={t(tricky ? "tricky.remove" : "tricky.add")}
      onPress={() => markTricky(itemId, !tricky)}
    />
  );
}
