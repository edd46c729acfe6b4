import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { expect } from "@jest/globals";
import { App } from "../../app/App";
import { httpClient } from "../../app/src/services/httpClient";
import type { PlatformServices } from "../../app/src/services/platformServices";
import { secureTokenStore } from "../../app/src/services/tokenStore";
import { syncAccount } from "../../app/src/store";
import { createAppStore } from "../../app/src/store/createAppStore";
import type { InMemoryApi } from "./in-memory-api";

export const SERVER_URL = "https://jalon.example.test";

const BASE_SERVICES: PlatformServices = { serverUrl: SERVER_URL, tokenStore: secureTokenStore };

/** Creates a store from the device's storage, as a cold start does. */
export async function restoreStore(api: InMemoryApi, services = BASE_SERVICES) {
  httpClient.defaults.adapter = api.adapter;
  const store = createAppStore(services);
  await waitFor(() => expect(store.getState().session.isRestored).toBe(true));
  return store;
}

/** Returns every AsyncStorage value, concatenated. */
export async function readAsyncStorage() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.map(([, value]) => value).join("");
}

/** Leaves a token and one completed sync in the device's storage. */
export async function createSyncedStore(api: InMemoryApi) {
  await secureTokenStore.writeToken(api.createSession().token);
  const store = await restoreStore(api);
  await store.dispatch(syncAccount());
  await waitFor(async () => expect(await readAsyncStorage()).toContain(api.user.id));
  return store;
}

/** Cold-starts the app and waits for its first sync to settle. */
export async function launchApp(api: InMemoryApi, overrides: Partial<PlatformServices> = {}) {
  const services = { ...BASE_SERVICES, ...overrides };
  const store = await restoreStore(api, services);
  render(<App services={services} store={store} />);
  await act(() => store.dispatch(syncAccount()));
  return store;
}

export async function submitCredentials(email: string, password: string) {
  fireEvent.changeText(await screen.findByLabelText("Email"), email);
  fireEvent.changeText(screen.getByLabelText("Password"), password);
  await pressButton("Sign in");
}

export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole("button", { name });
  await act(async () => fireEvent.press(button));
}

export async function openFirstUpcomingRow() {
  await pressButton(/Next 30 days/);
  const [firstRow] = await screen.findAllByTestId("deadline-row");
  fireEvent.press(firstRow);
}
