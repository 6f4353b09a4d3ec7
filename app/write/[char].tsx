import { useLocalSearchParams } from "expo-router";
import { HandwritingScreen } from "@/components/kanji/handwriting-screen";

export default function HandwritingRoute() {
  const { char } = useLocalSearchParams<{ char: string }>();
  return <HandwritingScreen char={char} />;
}
