import "./global.css";
import { Stack } from "expo-router";
import { AppShell } from "@/components/shell/app-shell";
import { useReducedMotion } from "@/hooks/use-reduced-motion";
import { useSession } from "@/stores/session";

export { CrashScreen as ErrorBoundary } from "@/components/shell/crash-screen";

const SIGNED_IN_ROUTES = [
  "index",
  "onboarding",
  "placement",
  "lesson",
  "review",
  "exam",
  "kanji/index",
  "kanji/[char]",
  "item/[id]",
  "listening/index",
  "listening/[id]",
  "tricky/index",
  "tricky/review",
  "saved",
  "settings",
  "credits",
  "delete-account",
];

export default function RootLayout() {
  const status = useSession((state) => state.status);
  const reducedMotion = useReducedMotion();
  return (
    <AppShell>
      <Stack
        screenOptions={{
          headerShown: false,
          animation: reducedMotion ? "none" : "default",
          fullScreenGestureEnabled: false,
        }}
      >
        <Stack.Protected guard={status === "signedIn"}>
          {SIGNED_IN_ROUTES.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
          {/* A stroke from left to right must not swipe the screen away. */}
          <Stack.Screen name="write/[char]" options={{ gestureEnabled: false }} />
        </Stack.Protected>
        <Stack.Protected guard={status === "restoring"}>
          <Stack.Screen name="restoring" />
        </Stack.Protected>
        <Stack.Protected guard={status === "signedOut"}>
          <Stack.Screen name="welcome" />
        </Stack.Protected>
      </Stack>
    </AppShell>
  );
}
