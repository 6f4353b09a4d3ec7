import { useLocalSearchParams } from "expo-router";
import { KanjiDetailScreen } from "@/components/kanji/detail-screen";

export default function KanjiRoute() {
  const { char } = useLocalSearchParams<{ char: string }>();
  return <KanjiDetailScreen char={char} />;
}
