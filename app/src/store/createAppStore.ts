import { configureStore, createListenerMiddleware, type Store } from "@reduxjs/toolkit";
import { FLUSH, PERSIST, persistStore, REHYDRATE } from "redux-persist";
import { getCurrentLanguage } from "../locales/i18n";
import { configureHttpClient } from "../services/httpClient";
import type { PlatformServices } from "../services/platformServices";
import { connectionChanged } from "./networkSlice";
import { startPushListener } from "./pushListener";
import { rootReducer, type RootState } from "./rootReducer";
import { endSession, restoreSession } from "./sessionThunks";
import type { AppDispatch, ThunkContext } from "./thunk";

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** Creates the store, connects the HTTP client to it and starts restoring the persisted state. */
export function createAppStore(services: PlatformServices): AppStore {
  const context: ThunkContext = { services, activeSync: null };
  const listener = createListenerMiddleware<RootState>();
  const store = configureStore({
    reducer: rootReducer,
    // The state holds the session token.
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        serializableCheck: { ignoredActions: [FLUSH, PERSIST, REHYDRATE] },
      }).prepend(listener.middleware),
  });

  configureHttpClient({
    serverUrl: services.serverUrl,
    getToken: () => store.getState().session.token,
    getLanguage: getCurrentLanguage,
    onConnectionResult: (isOnline) => store.dispatch(connectionChanged(isOnline)),
    onUnauthorized: () => void store.dispatch(endSession("expired")),
  });

  const persistor = persistStore(store, null, () => void store.dispatch(restoreSession()));
  // redux-persist serializes one key per timer tick, and timers stop when the app is suspended.
  listener.startListening({
    predicate: (action, state, previousState) =>
      action.type !== FLUSH &&
      (state.cache !== previousState.cache || state.preferences !== previousState.preferences),
    effect: () => void persistor.flush(),
  });
  if (services.push) startPushListener(listener.startListening, services.push);
  return store;
}
