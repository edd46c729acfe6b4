import { afterEach, beforeEach, jest } from "@jest/globals";
import AsyncStorage from "@react-native-async-storage/async-storage";
import "react-native-gesture-handler/jestSetup";
import { START_TIME } from "./sample-data";

const mockKeychain = new Map<string, string>();

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual<{ default: object }>("react-native-safe-area-context/jest/mock").default,
);

jest.mock("expo-secure-store", () => ({
  getItemAsync: jest.fn(async (key: string) => mockKeychain.get(key) ?? null),
  setItemAsync: async (key: string, value: string) => void mockKeychain.set(key, value),
  deleteItemAsync: async (key: string) => void mockKeychain.delete(key),
}));

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock("react-native-inappbrowser-reborn", () => ({ InAppBrowser: { open: jest.fn() } }));

// The real component loads its font asynchronously and updates outside `act`.
jest.mock("@expo/vector-icons/Ionicons", () => "Ionicons");

beforeEach(async () => {
  jest.useFakeTimers({ now: START_TIME });
  jest.clearAllMocks();
  mockKeychain.clear();
  await AsyncStorage.clear();
});

afterEach(() => {
  jest.clearAllTimers();
});
