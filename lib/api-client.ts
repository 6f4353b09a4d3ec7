import Constants from "expo-constants";
import { Platform } from "react-native";
import { createApi } from "./api";
import { apiAddress } from "./api-address";

export const api = createApi(
  apiAddress({
    configuredUrl: process.env.EXPO_PUBLIC_API_URL,
    origin: Platform.OS === "web" ? location.origin : undefined,
    expoHost: Constants.expoConfig?.hostUri,
    port: process.env.EXPO_PUBLIC_API_PORT,
    isRelease: !__DEV__,
  }),
);
