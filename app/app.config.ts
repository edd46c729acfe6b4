import type { ExpoConfig } from "expo/config";

const APPLICATION_ID = "ca.jalon.app";
const BRAND_COLOR = "#2563EB";

/** `assetDirectory` is relative to the project root, which is different for `dev/mobile`. */
export function createConfig(assetDirectory: string): ExpoConfig {
  return {
    name: "Jalon",
    slug: "jalon",
    scheme: "jalon",
    version: "1.0.0",
    description: "What to file, where and by when, for small Canadian corporations.",
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    primaryColor: BRAND_COLOR,
    icon: `${assetDirectory}/icon.png`,
    ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true },
    android: {
      package: APPLICATION_ID,
      // A cloud backup would copy the offline cache out of the device.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetDirectory}/adaptive-icon.png`,
        backgroundColor: BRAND_COLOR,
      },
    },
    web: { output: "single", favicon: `${assetDirectory}/favicon.png`, themeColor: BRAND_COLOR },
    plugins: [
      ["expo-secure-store", { faceIDPermission: false }],
      ["expo-notifications", { icon: `${assetDirectory}/notification-icon.png`, color: BRAND_COLOR }],
      ["expo-localization", { supportedLocales: ["en", "fr"] }],
      [
        "expo-splash-screen",
        {
          image: `${assetDirectory}/logo.png`,
          imageWidth: 120,
          backgroundColor: "#F9FAFB",
          dark: { backgroundColor: "#0F172A" },
        },
      ],
    ],
    extra: { serverUrl: process.env.JALON_SERVER_URL },
  };
}

export default createConfig("./assets");
