import type { ReactNode } from "react";
import { Pressable, ScrollView, View } from "react-native";
import { Surface } from "./surface";

/** The phone's draggable sheet would bring Reanimated and Gesture Handler into the web bundle. */
export function SheetPanel({ onClose, children }: { onClose(): void; children: ReactNode }) {
  return (
    <View className="flex-1 bg-black/50">
      <Pressable aria-hidden tabIndex={-1} className="min-h-12 flex-1" onPress={onClose} />
      <Surface className="w-full max-w-xl shrink self-center rounded-b-none rounded-t-2xl pt-2">
        <ScrollView>{children}</ScrollView>
      </Surface>
    </View>
  );
}
