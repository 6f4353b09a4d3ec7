import { useLocalSearchParams } from "expo-router";
import { ExplanationCard } from "@/components/item/explanation-card";
import { Examples, ItemCard, WriteButton } from "@/components/item/item-card";
import { ItemPage } from "@/components/item/item-page";
import { TextCard } from "@/components/item/text-card";
import { useLoaded } from "@/hooks/use-loaded";
import { findItem } from "@/stores/items";

export function ItemScreen() {
  const itemId = useLocalSearchParams<{ id: string }>().id;
  const loaded = useLoaded(itemId, () => findItem(itemId));
  const { item, written, explanation, chapter } = loaded.value ?? {};
  const pack = chapter?.id ?? "";
  const footer = item?.type === "kana" && item.strokes.length > 0 && <WriteButton char={item.text} />;
  return (
    <ItemPage itemId={itemId} loaded={loaded} glossary={chapter?.glossary} footer={footer}>
      {item && <ItemCard item={item} pack={pack} />}
      {item?.type === "grammar" && <Examples sentences={item.examples} pack={pack} />}
      {written && <TextCard text={written} pack={pack} />}
      {explanation && <ExplanationCard explanation={explanation} />}
    </ItemPage>
  );
}
