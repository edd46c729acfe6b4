import { expect, jest, test } from "@jest/globals";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { chunkedStorage } from "./chunkedStorage";

const LONG_VALUE = "abcdefg".repeat(400_000);

test("a value that spans several chunks is read back whole", async () => {
  await chunkedStorage.setItem("key", LONG_VALUE);

  expect((await chunkedStorage.getItem("key")) === LONG_VALUE).toBe(true);
});

test("the last of two overlapping writes leaves no chunk of the first", async () => {
  await Promise.all([chunkedStorage.setItem("key", LONG_VALUE), chunkedStorage.setItem("key", "short")]);

  expect(await chunkedStorage.getItem("key")).toBe("short");
});

test("a removed value reads as null", async () => {
  await chunkedStorage.setItem("key", LONG_VALUE);

  await chunkedStorage.removeItem("key");

  expect(await chunkedStorage.getItem("key")).toBeNull();
});

test("a write that is interrupted after its first chunk reads as null", async () => {
  await chunkedStorage.setItem("key", LONG_VALUE);
  jest
    .mocked(AsyncStorage.multiSet)
    .mockImplementationOnce((chunks) => AsyncStorage.multiSet(chunks.slice(0, 1)));

  await chunkedStorage.setItem("key", LONG_VALUE.toUpperCase());

  expect(await chunkedStorage.getItem("key")).toBeNull();
});

test("a rejected write removes the previous value", async () => {
  await chunkedStorage.setItem("key", "previous");
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error("Quota exceeded"));

  await expect(chunkedStorage.setItem("key", LONG_VALUE)).rejects.toThrow("Quota exceeded");

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
