import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useTranslate } from "@/hooks/use-translate";
import { Button } from "./button";
import { Icon, type IconShape } from "./icon";
import { Surface } from "./surface";
import { Caption, Text } from "./text";

type EmptyProps = { icon: IconShape; title: string; detail?: string; children?: ReactNode };

export function EmptyState({ icon, title, detail, children }: EmptyProps) {
  return (
    <View className="grow items-center justify-center gap-3 py-6">
      <Surface fill="soft" className="rounded-full p-4">
        <Icon shape={icon} size={28} tone="faint" />
      </Surface>
      <Text size={18} bold className="text-center">
        {title}
      </Text>
      {detail ? <Caption className="text-center">{detail}</Caption> : null}
      {children}
    </View>
  );
}

/** Stands in for content that is on its way, as blocks of the given heights, or that failed to come. */
export function Pending({
  failed,
  retry,
  shape = [160, 56, 56, 56],
}: {
  failed?: boolean;
  retry?(): void;
  shape?: number[];
}) {
  const t = useTranslate();
  if (failed) {
    return (
      <EmptyState icon={CloudOff} title={t("common.loadFailed")} detail={t("common.loadFailedDetail")}>
        <Button label={t("common.retry")} variant="outline" onPress={retry} />
      </EmptyState>
    );
  }
  return (
    <View className="gap-4" aria-busy aria-label={t("common.loading")}>
      {shape.map((height, index) => (
        <Surface key={index} fill="soft" style={{ height }} />
      ))}
    </View>
  );
}
