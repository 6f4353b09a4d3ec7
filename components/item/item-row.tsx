import type { ReactNode } from "react";
import { View } from "react-native";
import { Divider, Surface, Touchable } from "@/components/ui/surface";
import { Caption, Text } from "@/components/ui/text";
import { skillOfItem } from "@/engine/course-map";
import { useLoaded } from "@/hooks/use-loaded";
import { useTranslate } from "@/hooks/use-translate";
import { openItem } from "@/lib/navigation";
import { findItem } from "@/stores/items";
import { Japanese } from "./japanese";
import { Prose } from "./prose";

/** A line of a list. It loads its own item, so a long list loads only the chapters on screen. */
export function ItemRow({ itemId, detail, children }: { itemId: string; detail?: string; children?: ReactNode }) {
  const t = useTranslate();
  const { value: found, ready, failed } = useLoaded(itemId, () => findItem(itemId));
  return (
    <View>
      <View className="flex-row items-center py-2">
        <Touchable fill="none" className="min-h-14 flex-1 flex-row gap-3" onPress={() => openItem(itemId)}>
          <Surface fill={skillOfItem(itemId)} className="w-1.5 rounded-full" />
          <View className="flex-1 justify-center">
            {found?.text && <Japanese text={found.text} inert />}
            {found ? (
              <Prose text={found.meaning} size={14} tone="faint" untagged />
            ) : (
              <Caption>{t(ready || failed ? "common.loadFailed" : "common.loading")}</Caption>
            )}
            {detail ? <Text size={14}>{detail}</Text> : null}
          </View>
        </Touchable>
        {children}
      </View>
      <Divider />
    </View>
  );
}
