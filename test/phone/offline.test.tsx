import { beforeEach, expect, jest, test } from "@jest/globals";
import { act, screen } from "@testing-library/react-native";
import { InMemoryApi } from "./in-memory-api";
import { createSyncedStore, launchApp, openFirstUpcomingRow, pressButton } from "./launch-app";

let api: InMemoryApi;

beforeEach(() => {
  api = new InMemoryApi();
  api.addCorporation("Maple Works Inc.", ["2027-01-17", "2027-02-16"]);
});

async function launchOffline(launchTime?: string) {
  await createSyncedStore(api);
  api.isReachable = false;
  if (launchTime) jest.setSystemTime(new Date(launchTime));
  await launchApp(api);
}

test("a cold start offline shows the cached list under the offline banner", async () => {
  await launchOffline();

  expect(await screen.findByText("Maple Works Inc.")).toBeOnTheScreen();
  expect(screen.getByText(/^Offline, last updated \d+ Jan, /)).toBeOnTheScreen();
});

test("a detail that was never opened is readable offline, with Mark done disabled", async () => {
  await launchOffline();

  await openFirstUpcomingRow();

  expect(await screen.findByText("Sample consequence.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Mark done" })).toBeDisabled();
});

test("Mark done is enabled again when the API becomes reachable", async () => {
  await launchOffline();
  await openFirstUpcomingRow();

  api.isReachable = true;
  await act(() => jest.advanceTimersByTimeAsync(3_000));

  expect(screen.getByRole("button", { name: "Mark done" })).toBeEnabled();
});

test("a cached deadline becomes overdue as days pass offline", async () => {
  await launchOffline("2027-01-19T17:00:00Z");

  expect(await screen.findByTestId("corporation-card")).toHaveTextContent(/Overdue.*2 days late/);
});

test("days left decrease at midnight in Toronto while the app is open", async () => {
  await launchOffline("2027-01-08T04:59:00Z");
  await screen.findByText("10 days left");

  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(screen.getByText("9 days left")).toBeOnTheScreen();
});

test("a deadline enters Upcoming offline once it is within 30 days", async () => {
  await launchOffline("2027-01-17T17:00:00Z");

  await pressButton(/Next 30 days/);

  expect(await screen.findByText("16 February 2027")).toBeOnTheScreen();
});

test("Upcoming warns offline when its window extends beyond what is cached", async () => {
  api.syncCalendarCount = 0;
  await launchOffline("2027-01-17T17:00:00Z");

  await pressButton(/Next 30 days/);

  expect(await screen.findByText(/^Some deadlines after 6 Feb 2027 aren’t saved/)).toBeOnTheScreen();
});

test("Upcoming warns that it is incomplete until a new day's sync arrives", async () => {
  await createSyncedStore(api);
  await launchApp(api);
  await pressButton(/Next 30 days/);
  api.delayNextResponse("GET /sync");

  jest.setSystemTime(new Date("2027-01-08T17:00:00Z"));
  await act(() => jest.advanceTimersByTimeAsync(3_600_000));

  expect(screen.getByText(/^Some deadlines after 6 Feb 2027 aren’t saved/)).toBeOnTheScreen();
});

test("a detail outside the synced calendars is fetched when opened online", async () => {
  api.syncCalendarCount = 0;
  await createSyncedStore(api);
  await launchApp(api);

  await openFirstUpcomingRow();

  expect(await screen.findByText("Sample consequence.")).toBeOnTheScreen();
});

test("a failed sync keeps the cached list and says that it is not current", async () => {
  await createSyncedStore(api);
  api.failureStatus = 500;

  await launchApp(api);

  expect(await screen.findByText(/^Couldn’t refresh, last updated/)).toBeOnTheScreen();
  expect(screen.getByText("Maple Works Inc.")).toBeOnTheScreen();
});
