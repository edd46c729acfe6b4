import type { ExpoConfig } from "expo/config";

const APPLICATION_ID = "ca.jalon.app";

const config: ExpoConfig = {
  name: "Jalon",
  slug: "jalon",
  scheme: "jalon",
  version: "1.0.0",
  description: "What to file, where and by when, for small Canadian corporations.",
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true },
  // A cloud backup would copy the offline cache out of the device.
  android: { package: APPLICATION_ID, allowBackup: false },
  web: { output: "single" },
  plugins: ["expo-secure-store", ["expo-localization", { supportedLocales: ["en", "fr"] }]],
  extra: { serverUrl: process.env.JALON_SERVER_URL },
};

export default config;
