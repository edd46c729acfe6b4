import type { CorporationCalendar } from "@jalon/contract";
import { beforeEach, expect, test } from "@jest/globals";
import { waitFor } from "@testing-library/react-native";
import { deleteCorporation, signOut, startSession, syncAccount, updateObligation } from "../../app/src/store";
import { MAX_EXTRA_CALENDAR_COUNT } from "../../app/src/store/cacheSlice";
import type { AppStore } from "../../app/src/store/createAppStore";
import { selectCorporations, selectUpcomingWindow } from "../../app/src/store/selectors";
import { loadCalendar } from "../../app/src/store/syncThunks";
import { InMemoryApi } from "./in-memory-api";
import { createSyncedStore } from "./launch-app";
import { createUser } from "./sample-data";

let api: InMemoryApi;
let store: AppStore;
let calendar: CorporationCalendar;

beforeEach(async () => {
  api = new InMemoryApi();
  calendar = api.addCorporation("Maple Works Inc.", ["2027-01-17", "2027-02-06", "2027-02-07"]);
  store = await createSyncedStore(api);
  api.requestLog.length = 0;
});

function markFirstObligationDone() {
  return store.dispatch(updateObligation(calendar.obligations[0], { done: true }));
}

function listUpcomingDates() {
  return selectUpcomingWindow(store.getState(), "2027-02-06").obligations.map(({ dueDate }) => dueDate);
}

/** Starts a sync whose snapshot is taken now. The returned function delivers it and awaits the sync. */
async function startDelayedSync() {
  api.user.citationLang = "fr";
  const releaseResponse = api.delayNextResponse("GET /sync");
  const sync = store.dispatch(syncAccount());
  await waitFor(() => expect(api.requestLog).toHaveLength(1));
  return () => {
    releaseResponse();
    return sync;
  };
}

test("an unchanged account is confirmed by its ETag", async () => {
  await store.dispatch(syncAccount());

  expect(api.requestLog).toEqual(["GET /sync 304"]);
  expect(selectCorporations(store.getState())).toHaveLength(1);
});

test("concurrent syncs share one request", async () => {
  await Promise.all([store.dispatch(syncAccount()), store.dispatch(syncAccount())]);

  expect(api.requestLog).toHaveLength(1);
});

test("a write updates the list and Upcoming without a sync", async () => {
  await markFirstObligationDone();

  expect(selectCorporations(store.getState())).toMatchObject([{ nextObligation: { dueDate: "2027-02-06" } }]);
  expect(listUpcomingDates()).toEqual(["2027-02-06"]);
  expect(api.requestLog.join()).not.toContain("/sync");
});

test("a sync that started before a write does not overwrite it", async () => {
  const finishSync = await startDelayedSync();

  await markFirstObligationDone();
  await finishSync();

  expect(listUpcomingDates()).toEqual(["2027-02-06"]);
});

test("a sync that started before sign-out is discarded", async () => {
  const finishSync = await startDelayedSync();

  await store.dispatch(signOut());
  await finishSync();

  expect(store.getState().cache).toMatchObject({ user: null, syncedAt: null });
});

test("a late 401 from the previous session does not end the new one", async () => {
  api.tokens.clear();
  const finishSync = await startDelayedSync();
  const session = api.createSession();

  await store.dispatch(startSession(session));
  await finishSync();

  expect(store.getState().session.token).toBe(session.token);
});

test("a change of user wipes the cache", async () => {
  await store.dispatch(startSession({ token: "other-token", user: createUser("other@example.test") }));

  expect(selectCorporations(store.getState())).toEqual([]);
  expect(store.getState().cache.calendars).toEqual({});
});

test("deleting a corporation removes its Upcoming rows", async () => {
  await store.dispatch(deleteCorporation(calendar.corporation.id));

  expect(listUpcomingDates()).toEqual([]);
});

test("deleting an already deleted corporation succeeds", async () => {
  api.calendars = [];

  await store.dispatch(deleteCorporation(calendar.corporation.id));

  expect(selectCorporations(store.getState())).toEqual([]);
});

test("a write that cannot reach the API rejects as offline and leaves the cache unchanged", async () => {
  api.isReachable = false;

  await expect(markFirstObligationDone()).rejects.toMatchObject({ isOffline: true });
  expect(listUpcomingDates()).toEqual(["2027-01-17", "2027-02-06"]);
});

test("a 502 from a reverse proxy counts as offline", async () => {
  api.failureStatus = 502;

  await store.dispatch(syncAccount());

  expect(store.getState().network.isOnline).toBe(false);
});

test("calendars outside the snapshot are evicted oldest first", async () => {
  const extraIds = Array.from(
    { length: MAX_EXTRA_CALENDAR_COUNT + 1 },
    (_, index) => api.addCorporation(`Client ${index}`, []).corporation.id,
  );

  for (const id of extraIds) await store.dispatch(loadCalendar(id));

  expect(Object.keys(store.getState().cache.calendars)).toEqual([
    calendar.corporation.id,
    ...extraIds.slice(1),
  ]);
});
