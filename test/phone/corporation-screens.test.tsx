import { beforeEach, expect, test } from "@jest/globals";
import { Picker } from "@react-native-picker/picker";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { syncAccount } from "../../app/src/store";
import type { AppStore } from "../../app/src/store/createAppStore";
import { InMemoryApi } from "./in-memory-api";
import { createSyncedStore, launchApp, pressButton } from "./launch-app";

let api: InMemoryApi;
let store: AppStore;

beforeEach(async () => {
  api = new InMemoryApi();
  api.addCorporation("Maple Works Inc.", ["2027-05-14"]);
  await createSyncedStore(api);
  store = await launchApp(api);
  fireEvent.press(await screen.findByTestId("corporation-card"));
});

test("the horizon renders a row with its opening day", async () => {
  expect(await screen.findByTestId("horizon-row")).toHaveTextContent(/14 May.*Open from 15 Mar/);
});

test("a choice in the native picker reveals its follow-up question", async () => {
  fireEvent.press(await screen.findByRole("tab", { name: "Profile" }));
  await pressButton("Edit profile");
  // The iOS picker is mounted only while its sheet is open.
  if (Platform.OS === "ios") await pressButton("Head office");
  const picker = screen
    .UNSAFE_getAllByType(Picker)
    .find(({ props }) => props.accessibilityLabel === "Head office");

  await act(async () => picker.props.onValueChange("AB", 1));

  expect(screen.getByText("Does it pay Alberta income tax by instalments?")).toBeOnTheScreen();
});

test("a form keeps its text when a sync evicts its calendar", async () => {
  fireEvent.press(await screen.findByRole("tab", { name: "Profile" }));
  await pressButton("Edit profile");
  fireEvent.changeText(screen.getByLabelText("Legal name"), "Renamed Inc.");
  api.syncCalendarCount = 0;
  api.delayNextResponse(`GET /corporations/${api.calendars[0].corporation.id}`);

  await act(() => store.dispatch(syncAccount()));

  expect(screen.getByLabelText("Legal name")).toHaveDisplayValue("Renamed Inc.");
});
