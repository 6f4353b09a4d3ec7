import { AppState } from "react-native";

let banked = 0;
let runningSince: number | undefined = Date.now();

const runningMs = () => (runningSince === undefined ? 0 : Math.max(0, Date.now() - runningSince));

AppState.addEventListener("change", (state) => {
  banked += runningMs();
  runningSince = state === "active" ? Date.now() : undefined;
});

/** Foreground seconds since the last lap. */
export function lap(): number {
  const seconds = (banked + runningMs()) / 1000;
  banked = 0;
  runningSince = Date.now();
  return seconds;
}
