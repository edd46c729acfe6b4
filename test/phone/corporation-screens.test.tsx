import { beforeEach, expect, test } from "@jest/globals";
import { Picker } from "@react-native-picker/picker";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { InMemoryApi } from "./in-memory-api";
import { createSyncedStore, launchApp, pressButton } from "./launch-app";

beforeEach(async () => {
  const api = new InMemoryApi();
  api.addCorporation("Maple Works Inc.", ["2027-05-14"]);
  await createSyncedStore(api);
  await launchApp(api);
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
