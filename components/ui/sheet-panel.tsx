import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { usePalette } from "@/hooks/use-palette";

const Backdrop = (props: BottomSheetBackdropProps) => (
  <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />
);

export function SheetPanel({ onClose, children }: { onClose(): void; children: ReactNode }) {
  const palette = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  // A modal is a window of its own on Android, so it needs its own gesture root.
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <BottomSheet
        enablePanDownToClose
        accessible={false}
        topInset={top}
        onClose={onClose}
        backdropComponent={Backdrop}
        backgroundStyle={{ backgroundColor: palette.page }}
        handleIndicatorStyle={{ backgroundColor: palette.faint }}
      >
        <BottomSheetScrollView contentContainerStyle={{ paddingBottom: bottom }}>{children}</BottomSheetScrollView>
      </BottomSheet>
    </GestureHandlerRootView>
  );
}
