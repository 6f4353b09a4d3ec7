import { useState } from "react";
import { Modal } from "react-native";
import { Button } from "@/components/ui/button";
import { Field } from "@/components/ui/field";
import { Screen } from "@/components/ui/screen";
import { Caption, Text } from "@/components/ui/text";
import { noteFits, noteLength } from "@/engine/notes";
import { useTranslate } from "@/hooks/use-translate";
import { NOTE_LIMIT } from "@/schema/constants";
import { saveItem } from "@/stores/saved";

type Props = { itemId: string; field: "note" | "story"; initial?: string; onClose(): void };

/** A page of its own, so that the keyboard has nothing to hide. */
export function NoteEditor({ itemId, field, initial = "", onClose }: Props) {
  const t = useTranslate();
  const [text, setText] = useState(initial);
  const [leaving, setLeaving] = useState(false);
  const [saveFailed, setSaveFailed] = useState(false);
  const title = t(field === "note" ? "note.title" : "item.ownStory");
  const tooLong = noteFits(text) ? undefined : t("note.tooLong", { limit: NOTE_LIMIT });

  const save = () => (saveItem(itemId, field, text) ? onClose() : setSaveFailed(true));
  const leave = () => (text.trim() === initial ? onClose() : setLeaving(true));

  const footer = (
    <>
      {leaving && <Text role="alert">{t("note.unsaved")}</Text>}
      <Button label={t("common.save")} disabled={!!tooLong} onPress={save} />
      {leaving && <Button label={t("note.discard")} variant="outline" onPress={onClose} />}
    </>
  );
  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={leave}>
      <Screen title={title} onBack={leave} footer={footer}>
        <Field
          label={title}
          hideLabel
          multiline
          autoFocus
          textAlignVertical="top"
          className="min-h-32"
          placeholder={t(`${field}.placeholder`)}
          value={text}
          onChangeText={setText}
          error={tooLong ?? (saveFailed ? t("error.storageFull") : undefined)}
        />
        <Caption>{`${noteLength(text)} / ${NOTE_LIMIT}`}</Caption>
      </Screen>
    </Modal>
  );
}
