import { Linking, Platform } from "react-native";
import { InAppBrowser } from "react-native-inappbrowser-reborn";

/** Opens an http(s) `url` in the in-app browser on a phone, and in a new tab on the website. */
export async function openUrl(url: string): Promise<void> {
  if (Platform.OS === "web") return Linking.openURL(url);
  try {
    await InAppBrowser.open(url);
  } catch {
    // The native module rejects on a device with no Custom Tabs provider.
    await Linking.openURL(url);
  }
}
