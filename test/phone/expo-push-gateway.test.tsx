import { beforeEach, describe, expect, jest, test } from "@jest/globals";
import { act, screen } from "@testing-library/react-native";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { createExpoPushGateway } from "../../app/src/services/expoPushGateway";
import { InMemoryApi } from "./in-memory-api";
import { createSyncedStore, launchApp, submitCredentials } from "./launch-app";

// The package's functions call native code, so they are mocked; its enums are the real ones.
jest.mock("expo-notifications", () => ({
  ...jest.requireActual<object>("expo-notifications/build/Notifications.types"),
  ...jest.requireActual<object>("expo-notifications/build/NotificationChannelManager.types"),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  cancelAllScheduledNotificationsAsync: async () => void mockScheduled.splice(0),
  clearLastNotificationResponse: () => (mockLastResponse = null),
  getDevicePushTokenAsync: jest.fn(async () => ({ data: "system-token" })),
  getLastNotificationResponse: () => mockLastResponse,
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: async (request) => mockScheduled.push(request),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const NOTIFICATION = { sendAt: "2027-04-14T12:00:00.000Z", title: "Title", body: "Body", obligationId: "id" };
const mockScheduled: Notifications.NotificationRequestInput[] = [];
let mockLastResponse = null;

function createResponse(data) {
  return { notification: { request: { content: { data } } } };
}

beforeEach(() => {
  mockScheduled.length = 0;
});

test.each([
  [true, "granted"],
  [false, "denied"],
])("requestPermission maps granted=%s to %s", async (granted, expected) => {
  jest.mocked(Notifications.requestPermissionsAsync).mockResolvedValueOnce({ granted });

  expect(await createExpoPushGateway().requestPermission()).toBe(expected);
});

describe("the token", () => {
  test("is registered with the platform and an installation id", async () => {
    const api = new InMemoryApi();
    await createSyncedStore(api);
    const push = createExpoPushGateway();

    await push.registerDevice(await push.getToken());

    expect(api.devices).toEqual([
      { pushToken: "system-token", platform: Platform.OS, endpointId: expect.any(String) },
    ]);
  });

  test("is the same installation id whether the system fails or never answers", async () => {
    jest
      .mocked(Notifications.getDevicePushTokenAsync)
      .mockRejectedValueOnce(new Error("Firebase is not configured"))
      .mockReturnValueOnce(new Promise(() => {}));

    const tokenAfterFailure = await createExpoPushGateway().getToken();
    const tokenAfterTimeout = createExpoPushGateway().getToken();
    await jest.runOnlyPendingTimersAsync();

    expect(tokenAfterFailure).toHaveLength(36);
    expect(await tokenAfterTimeout).toBe(tokenAfterFailure);
  });
});

describe("replaceNotifications", () => {
  test("schedules each future notification at its instant", async () => {
    await createExpoPushGateway().replaceNotifications([
      { ...NOTIFICATION, sendAt: "2020-01-01T13:00:00Z" },
      NOTIFICATION,
    ]);

    expect(mockScheduled).toEqual([
      {
        content: { title: "Title", body: "Body", data: { obligationId: "id" } },
        trigger: { type: "date", date: new Date(NOTIFICATION.sendAt), channelId: "reminders" },
      },
    ]);
  });

  test("keeps only the last of two overlapping calls", async () => {
    const push = createExpoPushGateway();

    await Promise.all([
      push.replaceNotifications([NOTIFICATION, NOTIFICATION]),
      push.replaceNotifications([{ ...NOTIFICATION, title: "Last" }]),
    ]);

    expect(mockScheduled.map(({ content }) => content.title)).toEqual(["Last"]);
  });
});

describe("a tap", () => {
  function createApi() {
    const api = new InMemoryApi();
    const { obligations } = api.addCorporation("Maple Works Inc.", ["2027-05-14"]);
    return { api, obligationId: obligations[0].id };
  }

  async function tapWhileRunning(api, data) {
    await createSyncedStore(api);
    await launchApp(api, { push: createExpoPushGateway() });
    const [listener] = jest.mocked(Notifications.addNotificationResponseReceivedListener).mock.lastCall;
    await act(async () => listener(createResponse(data)));
  }

  test("opens the obligation", async () => {
    const { api, obligationId } = createApi();

    await tapWhileRunning(api, { obligationId });

    expect(await screen.findByRole("button", { name: "Mark done" })).toBeOnTheScreen();
  });

  test("on a summary opens Upcoming", async () => {
    await tapWhileRunning(createApi().api, {});

    expect(await screen.findByText("Nothing due in the next 30 days.")).toBeOnTheScreen();
  });

  test("that launches the app opens the obligation", async () => {
    const { api, obligationId } = createApi();
    await createSyncedStore(api);
    mockLastResponse = createResponse({ obligationId });

    await launchApp(api, { push: createExpoPushGateway() });

    expect(await screen.findByRole("button", { name: "Mark done" })).toBeOnTheScreen();
  });

  test("while signed out opens the obligation after sign-in", async () => {
    const { api, obligationId } = createApi();
    mockLastResponse = createResponse({ obligationId });
    await launchApp(api, { push: createExpoPushGateway() });

    await submitCredentials(api.user.email, api.password);

    expect(await screen.findByRole("button", { name: "Mark done" })).toBeOnTheScreen();
  });
});
