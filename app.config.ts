import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";

const APP_ID = process.env.APP_ID ?? "app.fujimichi";

const config: ExpoConfig = {
  name: "Fujimichi",
  slug: "fujimichi",
  scheme: "fujimichi",
  version,
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/images/icon.png",
  ios: { bundleIdentifier: APP_ID, usesAppleSignIn: true, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: "./assets/images/adaptive-icon.png", backgroundColor: "#fbe3dc" },
    blockedPermissions: ["READ_EXTERNAL_STORAGE", "WRITE_EXTERNAL_STORAGE", "SYSTEM_ALERT_WINDOW"].map(
      (name) => `android.permission.${name}`,
    ),
  },
  web: { bundler: "metro", output: "single", favicon: "./public/icon-192.png" },
  plugins: [
    "expo-router",
    ["expo-audio", { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-localization", { supportedLocales: ["en", "id", "my"] }],
    [
      "expo-splash-screen",
      {
        image: "./assets/images/adaptive-icon.png",
        imageWidth: 240,
        backgroundColor: "#ffffff",
        dark: { backgroundColor: "#0a0a0b" },
      },
    ],
    "expo-apple-authentication",
    "expo-notifications",
    "@react-native-community/datetimepicker",
  ],
};

export default config;
