import { useIsFocused } from "expo-router";
import { useEffect, useReducer } from "react";
import { AppState } from "react-native";

/** The time at this render. It renders again on every tick and on returning to the foreground. */
export function useNow(tickMs: number): number {
  const [, tick] = useReducer((count: number) => count + 1, 0);
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused) return;
    const timer = setInterval(tick, tickMs);
    const subscription = AppState.addEventListener("change", tick);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [focused, tickMs]);
  return Date.now();
}
