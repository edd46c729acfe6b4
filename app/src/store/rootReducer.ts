import AsyncStorage from "@react-native-async-storage/async-storage";
import { combineReducers } from "@reduxjs/toolkit";
import { type PersistedState, persistReducer } from "redux-persist";
import { CACHE_VERSION } from "./cacheFormat";
import { cacheSlice } from "./cacheSlice";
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

export const rootReducer = combineReducers({
  session: sessionSlice.reducer,
  network: networkSlice.reducer,
  preferences: persistReducer(
    { ...PERSIST_OPTIONS, key: "preferences", version: 1, storage: AsyncStorage },
    preferencesSlice.reducer,
  ),
  cache: persistReducer(
    {
      ...PERSIST_OPTIONS,
      key: "cache",
      version: CACHE_VERSION,
      storage: chunkedStorage,
      migrate: discardOtherVersion,
    },
    cacheSlice.reducer,
  ),
});

export type RootState = ReturnType<typeof rootReducer>;
