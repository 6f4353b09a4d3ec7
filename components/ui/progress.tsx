import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useTranslate } from "@/hooks/use-translate";
import { IconButton } from "./button";
import { type Fill, Surface } from "./surface";
import { Caption } from "./text";

export function ProgressBar({ share, label, fill = "primary" }: { share: number; label: string; fill?: Fill }) {
  const percent = Math.round(Math.min(1, share) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-line dark:bg-line-dark"
    >
      <Surface fill={fill} className="h-2 rounded-full border-0" style={{ width: `${percent}%` }} />
    </View>
  );
}

type Props = {
  share: number;
  counter: string;
  fill?: Fill;
  closeLabel?: string;
  onClose(): void;
  children?: ReactNode;
};

/** The top of a lesson, a review or a test. */
export function ProgressHeader({ share, counter, fill, closeLabel, onClose, children }: Props) {
  const t = useTranslate();
  return (
    <View className="min-h-14 flex-row items-center px-2">
      <IconButton icon={X} label={closeLabel ?? t("common.close")} onPress={onClose} />
      <View className="flex-1 px-1">
        <ProgressBar share={share} fill={fill} label={t("common.progress")} />
      </View>
      <Caption className="px-2" testID="counter" maxFontSizeMultiplier={1.3}>
        {counter}
      </Caption>
      {children}
    </View>
  );
}
