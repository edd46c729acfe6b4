import { randomBytes } from "node:crypto";
import { MAX_CORPORATIONS, shiftDate, SYNC_CALENDAR_COUNT } from "@jalon/contract";
import { expect, test } from "@jest/globals";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { waitFor } from "@testing-library/react-native";
import type { Snapshot } from "../../app/src/services/syncService";
import { packSnapshot } from "../../app/src/store/cacheFormat";
import { MAX_EXTRA_CALENDAR_COUNT, snapshotReceived } from "../../app/src/store/cacheSlice";
import { chunkedStorage } from "../../app/src/store/chunkedStorage";
import { selectCorporations } from "../../app/src/store/selectors";
import { InMemoryApi } from "./in-memory-api";
import { createSyncedStore, readAsyncStorage, restoreStore } from "./launch-app";
import { ANNUAL_RETURN, createCalendar, createUser, omitDetails, START_TIME } from "./sample-data";

const CACHE_KEY = "jalon.cache";
const ANDROID_ENTRY_LIMIT_BYTES = 2_000_000;
/** Below Android's total of 6 MB. */
const BROWSER_TOTAL_LIMIT_BYTES = 5_000_000;

const TODAY = "2027-01-07";
const RULE_COUNT = 140;
const OBLIGATIONS_PER_YEAR = 150;
const OBLIGATIONS_PER_30_DAYS = 13;

/** Every corporation has the densest calendar, and rule text is random so that it compresses worse than prose. */
function createLargestSnapshot(): Snapshot {
  const user = createUser("bookkeeper@example.test");
  const rules = Array.from({ length: RULE_COUNT }, (_, index) => ({
    ...ANNUAL_RETURN,
    code: `sample.payroll-remittance-${index}`,
    consequence: { en: randomBytes(1_000).toString("hex"), fr: randomBytes(1_000).toString("hex") },
  }));
  const cachedCalendarCount = SYNC_CALENDAR_COUNT + MAX_EXTRA_CALENDAR_COUNT;
  const calendars = Array.from({ length: MAX_CORPORATIONS }, (_, corporationIndex) => {
    const rowCount = corporationIndex < cachedCalendarCount ? OBLIGATIONS_PER_YEAR : OBLIGATIONS_PER_30_DAYS;
    const dueDates = Array.from({ length: rowCount }, (_, rowIndex) =>
      shiftDate(TODAY, Math.floor((rowIndex * 365 + (corporationIndex % 300)) / OBLIGATIONS_PER_YEAR)),
    );
    const calendar = createCalendar(user, `Gestion ${randomBytes(10).toString("hex")} inc.`, dueDates);
    calendar.obligations.forEach((row, rowIndex) => {
      row.ruleCode = rules[(corporationIndex + (rowIndex % 20) * 7) % RULE_COUNT].code;
    });
    return calendar;
  });
  return {
    etag: "largest-snapshot",
    today: TODAY,
    user,
    rules,
    exclusions: [],
    corporations: calendars.map(({ corporation }) => corporation),
    upcoming: calendars.flatMap(({ obligations }) =>
      obligations.slice(0, OBLIGATIONS_PER_30_DAYS).map(omitDetails),
    ),
    calendars: calendars.slice(0, cachedCalendarCount),
  };
}

async function createApiWithStoredCache() {
  const api = new InMemoryApi();
  api.addCorporation("Maple Works Inc.", ["2027-01-17"]);
  await createSyncedStore(api);
  return { api, storedCache: (await chunkedStorage.getItem(CACHE_KEY))! };
}

async function listRestoredCalendarIds() {
  const store = await restoreStore(new InMemoryApi());
  return Object.keys(store.getState().cache.calendars);
}

test("the largest sync fits the storage limits of Android and of a browser", async () => {
  const store = await createSyncedStore(new InMemoryApi());
  const packedSnapshot = await packSnapshot(createLargestSnapshot());

  store.dispatch(snapshotReceived({ ...packedSnapshot, syncedAt: START_TIME.toISOString() }));
  await waitFor(async () => expect((await readAsyncStorage()).includes("largest-snapshot")).toBe(true));

  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const entrySizes = entries.map(([, value]) => Buffer.byteLength(value!));
  expect(Math.max(...entrySizes)).toBeLessThan(ANDROID_ENTRY_LIMIT_BYTES);
  expect(entrySizes.reduce((total, size) => total + size)).toBeLessThan(BROWSER_TOTAL_LIMIT_BYTES);
  expect(await listRestoredCalendarIds()).toEqual(Object.keys(packedSnapshot.calendars));
});

test("a cache above the storage limit keeps the calendars with the nearest deadlines", async () => {
  const store = await createSyncedStore(new InMemoryApi());
  const calendar = { packed: "A".repeat(2_000_000), idSuffixes: "", isStale: false };
  const calendars = { nearest: calendar, second: calendar, farthest: calendar };

  store.dispatch(snapshotReceived({ ...store.getState().cache, calendars }));
  await waitFor(async () => expect((await readAsyncStorage()).includes("nearest")).toBe(true));

  expect(await listRestoredCalendarIds()).toEqual(["nearest", "second"]);
});

test("a cache of another version is discarded", async () => {
  const { api, storedCache } = await createApiWithStoredCache();
  const otherVersion = { ...JSON.parse(storedCache), _persist: JSON.stringify({ version: 0 }) };
  await chunkedStorage.setItem(CACHE_KEY, JSON.stringify(otherVersion));

  const store = await restoreStore(api);

  expect(store.getState().cache).toMatchObject({ etag: null, syncedAt: null });
});

test("a truncated cache is discarded without ending the session", async () => {
  const { api, storedCache } = await createApiWithStoredCache();
  await chunkedStorage.setItem(CACHE_KEY, storedCache.slice(0, -10));

  const store = await restoreStore(api);

  expect(selectCorporations(store.getState())).toEqual([]);
  expect(store.getState().session.token).not.toBeNull();
});
