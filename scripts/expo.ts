import { spawn } from "node:child_process";

/** Runs the Expo CLI with its output shown, and without its calls to Expo's own servers. */
export function runExpo(args: string[], settings: Record<string, string> = {}): Promise<void> {
  const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...settings };
  const child = spawn(process.execPath, [require.resolve("expo/bin/cli"), ...args], { env, stdio: "inherit" });
  return new Promise((resolve, reject) => {
    child.on("error", reject);
    child.on("exit", (code) => (code === 0 ? resolve() : reject(new Error(`expo ${args[0]} ended with code ${code}`))));
  });
}
