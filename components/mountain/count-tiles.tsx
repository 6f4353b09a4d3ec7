import { router } from "expo-router";
import GraduationCap from "lucide-react-native/icons/graduation-cap";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { View } from "react-native";
import { Icon, type IconShape } from "@/components/ui/icon";
import { type Fill, Touchable } from "@/components/ui/surface";
import { Text } from "@/components/ui/text";
import { useTranslate } from "@/hooks/use-translate";

type TileProps = { count: number; label: string; icon: IconShape; fill: Fill; route: "/review" | "/lesson" };

function Tile({ count, label, icon, fill, route }: TileProps) {
  const tone = count > 0 ? "white" : "faint";
  return (
    <Touchable
      fill={count > 0 ? fill : "soft"}
      aria-label={`${label}: ${count}`}
      className="flex-1 px-4 py-1.5"
      onPress={() => router.push(route)}
    >
      <View className="flex-row items-center justify-between">
        <Text size={36} bold tone={tone} maxFontSizeMultiplier={1.3}>
          {count}
        </Text>
        <Icon shape={icon} size={24} tone={tone} />
      </View>
      <Text size={14} tone={tone}>
        {label}
      </Text>
    </Touchable>
  );
}

export function CountTiles({ reviews, lessons }: { reviews: number; lessons: number }) {
  const t = useTranslate();
  return (
    <View className="flex-row gap-4">
      <Tile count={reviews} label={t("mountain.reviews")} icon={RotateCcw} fill="kanji" route="/review" />
      <Tile count={lessons} label={t("mountain.lessons")} icon={GraduationCap} fill="grammar" route="/lesson" />
    </View>
  );
}
