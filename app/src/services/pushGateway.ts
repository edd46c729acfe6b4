import type { PushNotification } from "@jalon/contract";

export type PushPermission = "granted" | "denied";

export type PushTapListener = (obligationId: PushNotification["obligationId"]) => void;

/** The phone's notification service. The website has none. */
export interface PushGateway {
  /** Never prompts. */
  hasPermission: () => Promise<boolean>;
  /** Shows the system prompt, unless the user has already answered it. */
  requestPermission: () => Promise<PushPermission>;
  getToken: () => Promise<string>;
  /** Registers this device for the current session. */
  registerDevice: (token: string) => Promise<void>;
  /** Replaces every scheduled notification. Calls take effect in order. */
  replaceNotifications: (notifications: PushNotification[]) => Promise<void>;
  /** Also reports the tap that launched the app. Returns a function that unsubscribes. */
  subscribeToTaps: (listener: PushTapListener) => () => void;
}
