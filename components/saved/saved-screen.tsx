import { FlashList } from "@shopify/flash-list";
import Bookmark from "lucide-react-native/icons/bookmark";
import { useState } from "react";
import { View } from "react-native";
import { ItemRow } from "@/components/item/item-row";
import { SaveActions } from "@/components/item/save-actions";
import { Button } from "@/components/ui/button";
import { Choices } from "@/components/ui/choices";
import { Screen } from "@/components/ui/screen";
import { EmptyState } from "@/components/ui/states";
import { Surface } from "@/components/ui/surface";
import { Caption } from "@/components/ui/text";
import type { LostNote } from "@/db/lost-notes";
import { ranked } from "@/engine/collections";
import { skillOfItem } from "@/engine/course-map";
import { useStored } from "@/hooks/use-stored";
import { useTranslate } from "@/hooks/use-translate";
import { SKILLS } from "@/schema/constants";
import { dismissLostNote, restoreLostNote } from "@/stores/saved";

const FILTERS = ["all", ...SKILLS] as const;

export function SavedScreen() {
  const t = useTranslate();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>("all");
  const { saved = [], lost = [] } =
    useStored(["savedItems"], (db) => ({
      saved: ranked([...db.all("savedItems").values()], (item) => item.savedAt),
      lost: db.lostNotes(),
    })) ?? {};

  const header = (
    <View className="gap-3 pb-2">
      <Choices
        pills
        label={t("saved.filter")}
        options={FILTERS}
        value={filter}
        nameOf={(each) => t(each === "all" ? "saved.all" : `skill.${each}`)}
        onChange={setFilter}
      />
      {lost.map((note) => (
        <Recovered key={note.itemId} lost={note} />
      ))}
    </View>
  );
  return (
    <Screen title={t("saved.title")} scroll={false} className="pb-0">
      <FlashList
        data={saved.filter(({ id }) => filter === "all" || skillOfItem(id) === filter)}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        ListEmptyComponent={<EmptyState icon={Bookmark} title={t("saved.empty")} detail={t("saved.emptyDetail")} />}
        renderItem={({ item: { id, note, story } }) => (
          <ItemRow itemId={id} detail={note ?? story}>
            <SaveActions key={id} itemId={id} />
          </ItemRow>
        )}
      />
    </Screen>
  );
}

/** Text written here that lost to a newer version from another device. */
function Recovered({ lost }: { lost: LostNote }) {
  const t = useTranslate();
  return (
    <Surface className="gap-2 p-3">
      <Caption>{t("saved.lost")}</Caption>
      <ItemRow itemId={lost.itemId} detail={[lost.note, lost.story].filter(Boolean).join("\n")} />
      <Button variant="outline" label={t("saved.restore")} onPress={() => restoreLostNote(lost)} />
      <Button variant="quiet" label={t("note.discard")} onPress={() => dismissLostNote(lost.itemId)} />
    </Surface>
  );
}
