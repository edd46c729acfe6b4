import type { CorporationCalendar } from "@jalon/contract";
import { beforeEach, expect, test } from "@jest/globals";
import { act, screen } from "@testing-library/react-native";
import { syncAccount } from "../../app/src/store";
import type { AppStore } from "../../app/src/store/createAppStore";
import { InMemoryApi } from "./in-memory-api";
import { createSyncedStore, launchApp, openFirstUpcomingRow } from "./launch-app";
import { ANNUAL_RETURN } from "./sample-data";

let store: AppStore;
let calendar: CorporationCalendar;

beforeEach(async () => {
  const api = new InMemoryApi();
  calendar = api.addCorporation("Maple Works Inc.", ["2027-01-17"]);
  await createSyncedStore(api);
  store = await launchApp(api);
  await openFirstUpcomingRow();
});

test("an open detail reports that its obligation was removed", async () => {
  calendar.obligations = [];

  await act(() => store.dispatch(syncAccount()));

  expect(screen.getByText(/^This no longer exists/)).toBeOnTheScreen();
});

test("an open detail stays readable when its rule is delegated", async () => {
  calendar.obligations = [];
  calendar.corporation.delegatedRules = [ANNUAL_RETURN.code];

  await act(() => store.dispatch(syncAccount()));

  expect(screen.getByText("Sample consequence.")).toBeOnTheScreen();
});
