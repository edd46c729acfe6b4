import { expect, jest, test } from "@jest/globals";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { obligation as obligationText } from "../../app/src/locales/en";
import { InMemoryApi } from "./in-memory-api";
import { createSyncedStore, launchApp, openFirstUpcomingRow, pressButton } from "./launch-app";

/** Returns the props of the open picker: a system dialog on Android and an inline wheel on iOS. */
function getPickerProps() {
  return Platform.OS === "android"
    ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0]
    : screen.UNSAFE_getByType(DateTimePicker).props;
}

test.each([
  ["just after midnight", new Date(2027, 0, 4, 0, 1)],
  ["just before midnight", new Date(2027, 0, 4, 23, 59)],
])("a date that the native picker reports %s is saved as that calendar day", async (_time, pickerDate) => {
  const api = new InMemoryApi();
  const { obligations } = api.addCorporation("Maple Works Inc.", ["2027-01-17"]);
  await createSyncedStore(api);
  await launchApp(api);
  await openFirstUpcomingRow();
  await pressButton("Mark done");

  await pressButton(obligationText.markDone.date);
  await act(async () => getPickerProps().onValueChange({}, pickerDate));
  await pressButton(obligationText.markDone.confirm);

  expect(obligations).toMatchObject([{ status: "done", filedDate: "2027-01-04" }]);
});
