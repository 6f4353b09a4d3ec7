import { useLocalSearchParams } from "expo-router";
import { PlayerScreen } from "@/components/listening/player-screen";

export default function PlayerRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PlayerScreen itemId={`dialogue:${id}`} />;
}
