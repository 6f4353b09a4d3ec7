import Check from "lucide-react-native/icons/check";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import X from "lucide-react-native/icons/x";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Surface } from "@/components/ui/surface";
import { Text } from "@/components/ui/text";
import { useTranslate } from "@/hooks/use-translate";
import type { Explanation, Mistake } from "@/schema/course";
import { Japanese } from "./japanese";
import { Prose } from "./prose";

export function MistakeCallout({ mistake }: { mistake: Mistake }) {
  const t = useTranslate();
  return (
    <Surface fill="soft" className="gap-2 p-3">
      <View className="flex-row items-center gap-2">
        <Icon shape={TriangleAlert} size={16} />
        <Text size={14} bold>
          {t("item.mistake")}
        </Text>
      </View>
      {(["wrong", "right"] as const).map((side) => (
        <View key={side} className="flex-row items-end gap-2">
          <View className="pb-0.5" accessible aria-label={t(`item.${side}`)}>
            <Icon shape={side === "right" ? Check : X} tone={side === "right" ? "good" : "wrong"} />
          </View>
          <Japanese text={mistake[side]} size={18} />
        </View>
      ))}
      <Prose text={mistake.why} size={14} />
    </Surface>
  );
}

export function ExplanationCard({ explanation }: { explanation: Explanation }) {
  return (
    <>
      <Prose text={explanation.title} size={24} bold />
      <Prose text={explanation.body} />
      <MistakeCallout mistake={explanation.mistake} />
    </>
  );
}
