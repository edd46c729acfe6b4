import { expect, jest, test } from "@jest/globals";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as SecureStore from "expo-secure-store";
import { Linking } from "react-native";
import { InAppBrowser } from "react-native-inappbrowser-reborn";
import { InMemoryApi } from "./in-memory-api";
import {
  createSyncedStore,
  launchApp,
  pressButton,
  readAsyncStorage,
  SERVER_URL,
  submitCredentials,
} from "./launch-app";

const TOKEN_KEY = "jalon.token";

async function expectDeviceWiped(api: InMemoryApi) {
  await waitFor(async () => expect(await readAsyncStorage()).not.toContain(api.user.id));
  expect(await SecureStore.getItemAsync(TOKEN_KEY)).toBeNull();
}

test("signing in keeps the token in the secure store and out of AsyncStorage", async () => {
  const api = new InMemoryApi();
  await launchApp(api);

  await submitCredentials(api.user.email, api.password);
  await screen.findByText("Add your first corporation");

  const [token] = api.tokens;
  expect(await SecureStore.getItemAsync(TOKEN_KEY)).toBe(token);
  expect(await readAsyncStorage()).not.toContain(token);
});

test("a 401 returns to Sign in and wipes the token and the cache", async () => {
  const api = new InMemoryApi();
  await createSyncedStore(api);
  api.tokens.clear();

  await launchApp(api);

  expect(await screen.findByText("Your session has ended. Sign in again.")).toBeOnTheScreen();
  await expectDeviceWiped(api);
});

test("signing out revokes the token and wipes the device", async () => {
  const api = new InMemoryApi();
  await createSyncedStore(api);
  await launchApp(api);

  fireEvent.press(await screen.findByText("Settings"));
  await pressButton("Sign out");

  await expectDeviceWiped(api);
  expect(api.tokens.size).toBe(0);
});

test("a cache without a token is wiped at start", async () => {
  const api = new InMemoryApi();
  await createSyncedStore(api);
  await SecureStore.deleteItemAsync(TOKEN_KEY);

  await launchApp(api);

  await expectDeviceWiped(api);
});

test("an unreadable secure store leads to Sign in", async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error("Could not decrypt the value"));

  await launchApp(new InMemoryApi());

  expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
});

test.each([
  ["Forgot your password?", "/forgot-password"],
  ["Create an account", "/sign-up"],
])("“%s” opens the website's %s in the in-app browser", async (label, path) => {
  await launchApp(new InMemoryApi());

  await pressButton(label);

  expect(InAppBrowser.open).toHaveBeenCalledWith(SERVER_URL + path);
});

test("a link opens in the system browser when the in-app browser fails", async () => {
  jest.mocked(InAppBrowser.open).mockRejectedValueOnce(new Error("No Custom Tabs provider"));
  await launchApp(new InMemoryApi());

  await pressButton("Create an account");

  expect(Linking.openURL).toHaveBeenCalledWith(`${SERVER_URL}/sign-up`);
});
