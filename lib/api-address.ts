type AddressSources = {
  configuredUrl?: string;
  /** The page's origin, on the web. */
  origin?: string;
  /** Expo's development server, as `host:port`. */
  expoHost?: string;
  port?: string;
  isRelease: boolean;
};

export function apiAddress({ configuredUrl, origin, expoHost, port, isRelease }: AddressSources): string {
  const configured = configuredUrl?.replace(/\/+$/, "");
  if (origin) return configured || origin;
  if (isRelease && !configured?.startsWith("https://")) {
    throw new Error("A release build needs EXPO_PUBLIC_API_URL to be an https:// address");
  }
  return configured || `http://${expoHost?.replace(/:\d+$/, "") ?? "localhost"}:${port || 3000}`;
}
