import { useEffect } from "react";
import { AppState } from "react-native";
import { refreshReminders, useReminders } from "@/stores/reminders";
import { useSession } from "@/stores/session";
import { useSettings } from "@/stores/settings";

/** Tops reminders up on opening, and follows the settings, the day's plan and sign-out. */
export function useReminderUpkeep(): void {
  const restored = useSession((state) => state.status !== "loading");
  useEffect(() => {
    if (!restored) return;
    void refreshReminders();
    const foreground = AppState.addEventListener("change", (state) => state === "active" && void refreshReminders());
    const stops = [
      () => foreground.remove(),
      useSettings.subscribe(refreshReminders),
      useReminders.subscribe((state, previous) => state.doneOn !== previous.doneOn && void refreshReminders()),
    ];
    return () => {
      for (const stop of stops) stop();
    };
  }, [restored]);
}
