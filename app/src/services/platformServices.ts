import Constants from "expo-constants";
import { Platform } from "react-native";
import type { PushGateway } from "./pushGateway";
import { browserTokenStore, secureTokenStore, type TokenStore } from "./tokenStore";

/** The external dependencies that an entry point passes to `start`. */
export interface PlatformServices {
  /** Origin of the API and the website, with no trailing slash. */
  serverUrl: string;
  tokenStore: TokenStore;
  push?: PushGateway;
}

function getConfiguredServerUrl(): string {
  const serverUrl: unknown = Constants.expoConfig?.extra?.serverUrl;
  if (typeof serverUrl !== "string") {
    throw new Error(
      "JALON_SERVER_URL must be set when the app is built, for example https://jalon.example.ca",
    );
  }
  return new URL(serverUrl).origin;
}

export function createPlatformServices(): PlatformServices {
  return Platform.OS === "web"
    ? { serverUrl: window.location.origin, tokenStore: browserTokenStore }
    : { serverUrl: getConfiguredServerUrl(), tokenStore: secureTokenStore };
}
