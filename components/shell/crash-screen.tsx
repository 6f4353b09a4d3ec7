import type { ErrorBoundaryProps } from "expo-router";
import { Platform } from "react-native";
import { Body, Frame } from "@/components/ui/screen";
import { Pending } from "@/components/ui/states";

/** A browser remembers that a screen's script failed to load, so there only a reload tries again. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <Frame>
      <Body>
        <Pending failed retry={Platform.OS === "web" ? () => location.reload() : retry} />
      </Body>
    </Frame>
  );
}
