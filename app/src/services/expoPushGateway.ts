import type { PushNotification } from "@jalon/contract";
import AsyncStorage from "@react-native-async-storage/async-storage";
import * as Notifications from "expo-notifications";
import { getI18n } from "react-i18next";
import { Platform } from "react-native";
import uuid from "react-native-uuid";
import type { PushGateway, PushTapListener } from "./pushGateway";
import { pushService } from "./pushService";

const CHANNEL_ID = "reminders";
const INSTALLATION_ID_KEY = "jalon.installationId";

/** iOS neither resolves nor rejects the token request while it cannot reach Apple's push service. */
const TOKEN_TIMEOUT_MS = 3_000;

async function getInstallationId(): Promise<string> {
  const storedId = await AsyncStorage.getItem(INSTALLATION_ID_KEY);
  if (storedId !== null) return storedId;
  const installationId = uuid.v4();
  await AsyncStorage.setItem(INSTALLATION_ID_KEY, installationId);
  return installationId;
}

/** Resolves with null where the system gives no token, as on Android without Firebase. */
function getSystemToken(): Promise<string | null> {
  return Promise.race([
    Notifications.getDevicePushTokenAsync().then(
      (token) => String(token.data),
      () => null,
    ),
    new Promise<null>((resolve) => setTimeout(() => resolve(null), TOKEN_TIMEOUT_MS)),
  ]);
}

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: getI18n().t("settings.reminders.title"),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function replaceScheduledNotifications(notifications: PushNotification[]): Promise<void> {
  await createAndroidChannel();
  await Notifications.cancelAllScheduledNotificationsAsync();
  for (const { sendAt, title, body, obligationId } of notifications) {
    const date = new Date(sendAt);
    // The phone's clock can be ahead of the server's, and iOS rejects a past date.
    if (date <= new Date()) continue;
    await Notifications.scheduleNotificationAsync({
      content: { title, body, data: obligationId === null ? {} : { obligationId } },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
    });
  }
}

function subscribeToTaps(listener: PushTapListener): () => void {
  function handleResponse(response: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    const obligationId = response.notification.request.content.data?.obligationId;
    listener(typeof obligationId === "string" ? obligationId : null);
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

/** Schedules the server's push queue as local notifications, so no push vendor is involved. */
export function createExpoPushGateway(): PushGateway {
  let latestReplacement = Promise.resolve();

  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,
    async requestPermission() {
      // Android 13 shows its prompt only once a channel exists.
      await createAndroidChannel();
      return (await Notifications.requestPermissionsAsync()).granted ? "granted" : "denied";
    },
    getToken: async () => (await getSystemToken()) ?? getInstallationId(),
    async registerDevice(pushToken) {
      const platform = Platform.OS === "android" ? "android" : "ios";
      await pushService.registerDevice({ pushToken, platform, endpointId: await getInstallationId() });
    },
    replaceNotifications(notifications) {
      const runReplacement = (): Promise<void> => replaceScheduledNotifications(notifications);
      latestReplacement = latestReplacement.then(runReplacement, runReplacement);
      return latestReplacement;
    },
    subscribeToTaps,
  };
}
