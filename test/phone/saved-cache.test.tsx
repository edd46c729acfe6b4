import { expect, test } from "@jest/globals";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import { secureTokenStore } from "../../app/src/services/tokenStore";
import { InMemoryApi } from "./in-memory-api";
import { launchApp, openFirstUpcomingRow } from "./launch-app";
import savedEntries from "./saved-cache-v1.json";

test("a cache that release 1.0.0 saved opens offline", async () => {
  const api = new InMemoryApi();
  api.isReachable = false;
  await secureTokenStore.writeToken(api.createSession().token);
  await AsyncStorage.multiSet(Object.entries(savedEntries));

  await launchApp(api);
  await openFirstUpcomingRow();

  expect(await screen.findByText("Sample consequence.")).toBeOnTheScreen();
});
