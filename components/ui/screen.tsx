import { clsx } from "clsx";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactNode } from "react";
import { KeyboardAvoidingView, Platform, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTranslate } from "@/hooks/use-translate";
import { goBack } from "@/lib/navigation";
import { IconButton } from "./button";
import { Heading } from "./text";

type BodyProps = {
  children: ReactNode;
  /** Stays in thumb reach and above the keyboard. */
  footer?: ReactNode;
  /** Off for a body that is a list or a canvas. */
  scroll?: boolean;
  className?: string;
};

export function Body({ children, footer, scroll = true, className }: BodyProps) {
  const layout = clsx("gap-4 px-4 pb-4 pt-2", className);
  return (
    <>
      {scroll ? (
        <ScrollView
          className="flex-1"
          contentContainerClassName={clsx("grow", layout)}
          keyboardShouldPersistTaps="handled"
        >
          {children}
        </ScrollView>
      ) : (
        <View className={clsx("flex-1", layout)}>{children}</View>
      )}
      {footer ? <View className="max-h-[65%] gap-2 px-4 pb-3 pt-2">{footer}</View> : null}
    </>
  );
}

/** Keeps its children clear of the system bars and the keyboard. */
export function Frame({ children }: { children: ReactNode }) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-page dark:bg-page-dark" style={{ paddingTop: top, paddingBottom: bottom }}>
      {/* Android draws edge to edge, so it no longer resizes the window for the keyboard. */}
      <KeyboardAvoidingView behavior={Platform.OS === "web" ? undefined : "padding"} style={{ flex: 1 }}>
        <View className="w-full max-w-xl flex-1 self-center">{children}</View>
      </KeyboardAvoidingView>
    </View>
  );
}

type ScreenProps = BodyProps & { title: string; actions?: ReactNode; onBack?(): void };

export function Screen({ title, actions, onBack = goBack, ...body }: ScreenProps) {
  const t = useTranslate();
  return (
    <Frame>
      <View className="min-h-14 flex-row items-center gap-1 px-2">
        <IconButton icon={ChevronLeft} label={t("common.back")} onPress={onBack} />
        <Heading size={18} className="flex-1">
          {title}
        </Heading>
        {actions}
      </View>
      <Body {...body} />
    </Frame>
  );
}
