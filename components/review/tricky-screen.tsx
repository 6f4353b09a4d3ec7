import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import Flame from "lucide-react-native/icons/flame";
import { ItemRow } from "@/components/item/item-row";
import { TrickyToggle } from "@/components/item/save-actions";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { EmptyState } from "@/components/ui/states";
import { useStored } from "@/hooks/use-stored";
import { useTranslate } from "@/hooks/use-translate";

export function TrickyScreen() {
  const t = useTranslate();
  const cards = useStored(["cards"], (db) => [...db.all("cards").values()].filter((card) => card.tricky)) ?? [];
  const footer = cards.length > 0 && (
    <Button label={t("tricky.review")} onPress={() => router.push("/tricky/review")} />
  );
  return (
    <Screen title={t("tricky.title")} scroll={cards.length === 0} footer={footer}>
      {cards.length === 0 ? (
        <EmptyState icon={Flame} title={t("tricky.empty")} detail={t("tricky.emptyDetail")} />
      ) : (
        <FlashList
          data={cards}
          keyExtractor={({ id }) => id}
          renderItem={({ item: { id } }) => (
            <ItemRow itemId={id}>
              <TrickyToggle itemId={id} />
            </ItemRow>
          )}
        />
      )}
    </Screen>
  );
}
