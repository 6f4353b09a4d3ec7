import NetInfo from "@react-native-community/netinfo";
import { useEffect } from "react";
import { AppState } from "react-native";
import { onBrowserConnectionChange, onOtherTabWrite } from "@/lib/sync-browser";
import { useSession } from "@/stores/session";
import { useSync } from "@/stores/sync";

function setOnline(online: boolean) {
  const { online: wasOnline, syncNow } = useSync.getState();
  useSync.setState({ online });
  if (online && !wasOnline) void syncNow();
}

function followConnection() {
  // By default NetInfo probes a Google host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false));
}

function followForeground() {
  const subscription = AppState.addEventListener("change", (appState) => {
    const { pending, syncNow } = useSync.getState();
    if (appState === "active" || (appState === "background" && pending > 0)) void syncNow();
  });
  return () => subscription.remove();
}

function followOtherTabs() {
  return onOtherTabWrite(async () => {
    await useSession.getState().restore();
    useSession.getState().db?.reload();
  });
}

/** Syncs on reconnecting, and on entering or leaving the foreground. The stores cover launch and study. */
export function useSyncTriggers(): void {
  useEffect(followConnection, []);
  useEffect(() => onBrowserConnectionChange(NetInfo.refresh), []);
  useEffect(followForeground, []);
  useEffect(followOtherTabs, []);
}
