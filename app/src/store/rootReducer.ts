import AsyncStorage from "@react-native-async-storage/async-storage";
import { combineReducers } from "@reduxjs/toolkit";
import { createTransform, type PersistedState, persistReducer } from "redux-persist";
import { CACHE_VERSION } from "./cacheFormat";
import { cacheSlice, type CacheState } from "./cacheSlice";
import { chunkedStorage } from "./chunkedStorage";
import { networkSlice } from "./networkSlice";
import { preferencesSlice } from "./preferencesSlice";
import { sessionSlice } from "./sessionSlice";

// With a timeout, redux-persist overwrites the stored state with the initial one after a slow read.
const PERSIST_OPTIONS = { keyPrefix: "jalon.", timeout: 0 };

/** The server holds everything in the cache, so another version is discarded and synced again. */
async function discardOtherVersion(state: PersistedState): Promise<PersistedState> {
  return state?._persist.version === CACHE_VERSION ? state : undefined;
}

/** Leaves room for the token and the preferences within a browser's 5 MB. Android allows 6 MB. */
const MAX_STORED_CACHE_LENGTH = 4_900_000;

/** Returns the leading calendars, which have the nearest deadlines, that fit beside the rest of the cache. */
function selectStorableCalendars({ calendars, ...otherFields }: CacheState): CacheState["calendars"] {
  const storableCalendars: CacheState["calendars"] = {};
  let storedLength = JSON.stringify(otherFields).length;
  for (const [id, calendar] of Object.entries(calendars)) {
    storedLength += JSON.stringify({ [id]: calendar }).length;
    if (storedLength > MAX_STORED_CACHE_LENGTH) break;
    storableCalendars[id] = calendar;
  }
  return storableCalendars;
}

const storageLimitTransform = createTransform(
  (_calendars, _key, cache: CacheState) => selectStorableCalendars(cache),
  null,
  { whitelist: ["calendars"] },
);

export const rootReducer = combineReducers({
  session: sessionSlice.reducer,
  network: networkSlice.reducer,
  preferences: persistReducer(
    { ...PERSIST_OPTIONS, key: "preferences", version: 1, storage: AsyncStorage },
    preferencesSlice.reducer,
  ),
  cache: persistReducer<CacheState>(
    {
      ...PERSIST_OPTIONS,
      key: "cache",
      version: CACHE_VERSION,
      storage: chunkedStorage,
      migrate: discardOtherVersion,
      transforms: [storageLimitTransform],
    },
    cacheSlice.reducer,
  ),
});

export type RootState = ReturnType<typeof rootReducer>;
