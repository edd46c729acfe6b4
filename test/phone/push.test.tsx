import { expect, jest, test } from "@jest/globals";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Linking, Switch } from "react-native";
import { signOut, syncAccount, updateSettings } from "../../app/src/store";
import { LocalPushGateway } from "../../dev/mobile/local-push-gateway";
import { InMemoryApi } from "./in-memory-api";
import { createSyncedStore, launchApp, pressButton } from "./launch-app";

const NOTIFICATION = {
  sendAt: "2027-04-14T12:00:00.000Z",
  title: "Jalon",
  body: "3 deadlines",
  obligationId: null,
};

async function launchWithGateway({ isGranted = true, pushEnabled = false } = {}) {
  const api = new InMemoryApi();
  api.user.pushEnabled = pushEnabled;
  api.pushQueue = [NOTIFICATION];
  const push = new LocalPushGateway(() => isGranted);
  await createSyncedStore(api);
  const store = await launchApp(api, { push });
  if (pushEnabled) await waitFor(() => expect(push.notifications).toEqual([NOTIFICATION]));
  return { api, push, store };
}

/** Testing Library does not recognize Android's native switch by its role. */
function getToggle() {
  return screen.UNSAFE_getByType(Switch);
}

async function setToggle(isOn: boolean) {
  await act(async () => fireEvent.press(screen.getByText("Settings")));
  await act(async () => fireEvent(getToggle(), "valueChange", isOn));
}

test("a denied permission leaves push off and email on", async () => {
  const { api } = await launchWithGateway({ isGranted: false });

  await setToggle(true);

  expect(getToggle().props.value).toBe(false);
  expect(screen.getByText("Always on")).toBeOnTheScreen();
  expect(api.user.pushEnabled).toBe(false);
});

test("a denied permission offers the system settings", async () => {
  await launchWithGateway({ isGranted: false });
  await setToggle(true);

  await pressButton("Open system settings");

  expect(Linking.openSettings).toHaveBeenCalled();
});

test("a granted permission registers the device and schedules the queue", async () => {
  const { push } = await launchWithGateway();

  await setToggle(true);

  await waitFor(() => expect(push.notifications).toEqual([NOTIFICATION]));
  expect(push.registeredTokens).toEqual(["local-push-token"]);
});

test("turning push off clears the notifications", async () => {
  const { push } = await launchWithGateway({ pushEnabled: true });

  await setToggle(false);

  await waitFor(() => expect(push.notifications).toEqual([]));
});

test.each([
  ["sync", syncAccount()],
  ["write", updateSettings({ reminderLeadDays: [7] })],
])("a %s replaces the notifications with the server's queue", async (_name, thunk) => {
  const { api, push, store } = await launchWithGateway({ pushEnabled: true });
  api.pushQueue = [{ ...NOTIFICATION, body: "4 deadlines" }];

  await act(() => store.dispatch(thunk));

  await waitFor(() => expect(push.notifications).toEqual(api.pushQueue));
});

test("an offline sync keeps the notifications", async () => {
  const { api, push, store } = await launchWithGateway({ pushEnabled: true });
  api.isReachable = false;

  await act(() => store.dispatch(syncAccount()));

  expect(push.notifications).toEqual([NOTIFICATION]);
});

test("signing out clears the notifications, even with a queue request in flight", async () => {
  const { api, push, store } = await launchWithGateway({ pushEnabled: true });
  const releaseResponse = api.delayNextResponse("GET /push-queue");
  await act(() => store.dispatch(syncAccount()));

  await act(() => store.dispatch(signOut()));
  releaseResponse();
  await act(() => jest.runOnlyPendingTimersAsync());

  expect(push.notifications).toEqual([]);
});
