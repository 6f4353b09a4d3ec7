import type { ErrorBoundaryProps } from "expo-router";
import { Body, Frame } from "@/components/ui/screen";
import { Pending } from "@/components/ui/states";

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <Frame>
      <Body>
        <Pending failed retry={retry} />
      </Body>
    </Frame>
  );
}
