import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { colorScheme } from "nativewind";
import { type ReactNode, useEffect, useLayoutEffect } from "react";
import { Platform, useColorScheme } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Surface } from "@/components/ui/surface";
import { Text } from "@/components/ui/text";
import { useFontsReady } from "@/hooks/use-fonts";
import { PaletteContext } from "@/hooks/use-palette";
import { useReminderUpkeep } from "@/hooks/use-reminder-upkeep";
import { useSyncTriggers } from "@/hooks/use-sync-triggers";
import { useLanguage, useTranslate } from "@/hooks/use-translate";
import { DARK, LIGHT } from "@/lib/palette";
import { loadReachedCourse } from "@/stores/learner";
import { useSession } from "@/stores/session";
import { useStorage } from "@/stores/user-data";

const navigationTheme = (base: typeof DefaultTheme, background: string) => ({
  ...base,
  colors: { ...base.colors, background },
});
const THEMES = { light: navigationTheme(DefaultTheme, LIGHT.page), dark: navigationTheme(DarkTheme, DARK.page) };

async function start() {
  await useSession.getState().restore();
  // The outlines arrive while the navigator is first drawn. The screen that needs them reports a failure.
  if (useSession.getState().db) await loadReachedCourse().catch(() => {});
}

/** What every screen stands on: theme, fonts, the session, sync and reminders. */
export function AppShell({ children }: { children: ReactNode }) {
  const scheme = useColorScheme() === "dark" ? "dark" : "light";
  const language = useLanguage();
  const fontsReady = useFontsReady();
  const restored = useSession((state) => state.status !== "loading");
  useSyncTriggers();
  useReminderUpkeep();
  useEffect(() => void start(), []);
  useLayoutEffect(() => {
    if (Platform.OS !== "web") return;
    // NativeWind follows the system by itself only on a phone.
    colorScheme.set(scheme);
    document.documentElement.lang = language;
  }, [scheme, language]);

  if (!restored || !fontsReady) return null;
  return (
    <PaletteContext value={scheme === "dark" ? DARK : LIGHT}>
      <ThemeProvider value={THEMES[scheme]}>
        <StatusBar style="auto" />
        {children}
        <StorageBanner />
      </ThemeProvider>
    </PaletteContext>
  );
}

function StorageBanner() {
  const [t, full, { top }] = [useTranslate(), useStorage((state) => state.full), useSafeAreaInsets()];
  if (!full) return null;
  return (
    <Surface
      fill="wrong"
      role="alert"
      pointerEvents="none"
      className="absolute left-4 right-4 p-3"
      style={{ top: top + 56 }}
    >
      <Text size={14}>{t("error.storageFull")}</Text>
    </Surface>
  );
}
