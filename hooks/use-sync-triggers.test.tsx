import NetInfo from "@react-native-community/netinfo";
import { renderHook } from "@testing-library/react-native";
import { AppState } from "react-native";
import { useSync } from "@/stores/sync";
import { useSyncTriggers } from "./use-sync-triggers";

jest.mock("react-native-nitro-modules", () => ({}));
jest.mock("@react-native-community/netinfo", () => require("@react-native-community/netinfo/jest/netinfo-mock"));

test("syncs on reconnecting, on returning, and on leaving with unsent work", () => {
  const syncNow = jest.fn();
  useSync.setState({ syncNow });
  const appStates = jest.spyOn(AppState, "addEventListener").mockReturnValue({ remove() {} });
  renderHook(useSyncTriggers);
  const [onConnection] = NetInfo.addEventListener.mock.lastCall;
  const [, onAppState] = appStates.mock.lastCall;
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);

  onConnection({ isConnected: null });
  expect(useSync.getState().online).toBe(true);
  onConnection({ isConnected: false });
  onAppState("background");
  expect([useSync.getState().online, syncNow.mock.calls.length]).toEqual([false, 0]);

  onConnection({ isConnected: true });
  onAppState("active");
  useSync.setState({ pending: 1 });
  onAppState("background");
  expect(syncNow).toHaveBeenCalledTimes(3);
});
