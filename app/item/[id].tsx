import { useLocalSearchParams } from "expo-router";
import { ItemScreen } from "@/components/saved/item-screen";

export default function ItemRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ItemScreen itemId={id} />;
}
